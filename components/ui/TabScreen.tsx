import { clsx } from 'clsx';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ScreenBody, type ScreenBodyProps } from './ScreenBody';
import { Text } from './Text';

interface TabScreenProps extends ScreenBodyProps {
  title?: string;
  /** A line above the title. */
  overline?: string;
  action?: ReactNode;
}

/** A tab's root screen: a large title on the canvas. The tab bar covers the bottom inset. */
export function TabScreen({ title, overline, action, ...bodyProps }: TabScreenProps): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <View className="flex-1 bg-background" style={{ paddingTop: insets.top }}>
      {title ? (
        <View className="flex-row flex-wrap items-center justify-between gap-x-3 px-4 pt-4">
          <View className={clsx('min-h-12 max-w-full grow justify-center', overline && 'basis-44')}>
            {overline ? <Text variant="secondary">{overline}</Text> : null}
            <Text variant="title" role="heading" maxFontSizeMultiplier={1.3}>
              {title}
            </Text>
          </View>
          {action}
        </View>
      ) : null}
      <ScreenBody {...bodyProps} bottomInset={0} />
    </View>
  );
}
