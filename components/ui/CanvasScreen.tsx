import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ScreenBody, type ScreenBodyProps } from './ScreenBody';

/** A full screen with no header or tab bar, such as Welcome and the lock screen. */
export function CanvasScreen(props: ScreenBodyProps): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <View className="flex-1 overflow-hidden bg-background" style={{ paddingTop: insets.top }}>
      <View className="absolute -right-20 -top-20 h-64 w-64 rounded-full bg-primary-subtle" />
      <ScreenBody {...props} bottomInset={insets.bottom} />
    </View>
  );
}
