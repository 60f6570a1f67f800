import Feather from '@expo/vector-icons/Feather';
import { clsx } from 'clsx';
import type { ComponentProps, ReactElement } from 'react';
import { View } from 'react-native';

import { COLORS, type ColorName } from '@/lib/theme';

import { TONE_BACKGROUNDS, TONE_FOREGROUNDS, type Tone } from './tones';

export type IconName = ComponentProps<typeof Feather>['name'];

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Decorative: the text or label beside an icon carries its meaning. */
export function Icon({ name, size = 20, color = 'text' }: IconProps): ReactElement {
  return <Feather name={name} size={size} color={COLORS[color]} aria-hidden />;
}

interface IconCircleProps {
  name: IconName;
  tone?: Tone | 'solid';
}

export function IconCircle({ name, tone = 'primary' }: IconCircleProps): ReactElement {
  const isSolid = tone === 'solid';
  return (
    <View
      className={clsx(
        'h-10 w-10 items-center justify-center rounded-full',
        isSolid ? 'bg-primary' : TONE_BACKGROUNDS[tone],
      )}
    >
      <Icon name={name} color={isSolid ? 'surface' : TONE_FOREGROUNDS[tone]} />
    </View>
  );
}
