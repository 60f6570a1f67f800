import { clsx } from 'clsx';
import type { ReactElement, ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { TONE_BACKGROUNDS, TONE_FOREGROUNDS, type Tone } from './tones';
import { useAnnouncement } from './useAnnouncement';

const TONE_BORDERS: Record<Tone, string> = {
  primary: 'border-primary',
  danger: 'border-danger',
  warning: 'border-warning',
  info: 'border-info',
  neutral: 'border-text-muted',
};

interface BannerProps {
  tone: Tone;
  title: string;
  icon?: IconName;
  message?: string;
  onPress?: () => void;
  /** Buttons under the message. Not combined with `onPress`. */
  children?: ReactNode;
}

/** A `danger` banner is announced to the screen reader. */
export function Banner({ tone, title, icon, message, onPress, children }: BannerProps): ReactElement {
  const isAlert = tone === 'danger';
  const color = TONE_FOREGROUNDS[tone];
  const className = clsx('gap-2.5 rounded-input border-l-4 p-3', TONE_BACKGROUNDS[tone], TONE_BORDERS[tone]);
  useAnnouncement(isAlert ? title : undefined);

  const content = (
    <View className="min-h-6 flex-row items-center gap-2.5">
      <Icon name={icon ?? (isAlert ? 'alert-triangle' : 'info')} color={color} />
      <View className="flex-1">
        <Text variant="strong" color={color}>
          {title}
        </Text>
        {message ? (
          <Text variant="secondary" color={color}>
            {message}
          </Text>
        ) : null}
      </View>
      {onPress && <Icon name="chevron-right" color={color} />}
    </View>
  );

  if (onPress) {
    return (
      <Pressable
        role="button"
        onPress={() => void onPress()}
        className={clsx(className, 'active:opacity-70')}
      >
        {content}
      </Pressable>
    );
  }
  return (
    <View role={isAlert ? 'alert' : undefined} className={className}>
      {content}
      {children}
    </View>
  );
}
