import { useIsFocused, useNavigation } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from './IconButton';
import { ScreenBody, type ScreenBodyProps } from './ScreenBody';
import { Text } from './Text';

/** A longer title takes three lines at 320 dp, so it is set in smaller type. */
const MAX_LARGE_TITLE_LENGTH = 24;

interface StackScreenProps extends ScreenBodyProps {
  title: string;
  subtitle?: string;
  /** An `IconButton` with `variant="header"`. */
  action?: ReactNode;
  /** Replaces going back a screen, for a form with steps. */
  onBack?: () => void;
}

/** A pushed screen: the deep green header above a rounded sheet. */
export function StackScreen({
  title,
  subtitle,
  action,
  onBack,
  ...bodyProps
}: StackScreenProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const insets = useSafeAreaInsets();
  const { fontScale } = useWindowDimensions();
  const titleVariant = title.length * fontScale > MAX_LARGE_TITLE_LENGTH ? 'section' : 'header';
  return (
    <View className="flex-1 bg-primary-strong" style={{ paddingTop: insets.top }}>
      {isFocused && <StatusBar style="light" />}
      <View className="absolute inset-0 overflow-hidden">
        <View className="absolute -right-10 -top-16 h-44 w-44 rounded-full bg-primary/50" />
      </View>
      <View className="flex-row items-center gap-3 px-4 py-4">
        <IconButton
          icon="arrow-left"
          label={t('common.back')}
          variant="header"
          onPress={onBack ?? navigation.goBack}
        />
        <View className="flex-1">
          <Text variant={titleVariant} color="surface" role="heading" maxFontSizeMultiplier={1.3}>
            {title}
          </Text>
          {subtitle ? (
            <Text variant="secondary" color="border">
              {subtitle}
            </Text>
          ) : null}
        </View>
        {action}
      </View>
      <View className="flex-1 overflow-hidden rounded-t-sheet bg-background">
        <ScreenBody {...bodyProps} bottomInset={insets.bottom} />
      </View>
    </View>
  );
}
