import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from './Text';
import { TONE_BACKGROUNDS, TONE_FOREGROUNDS, type Tone } from './tones';

function getInitials(name: string): string {
  const initials = name
    .trim()
    .split(/\s+/)
    .map(([initial]) => initial);
  return [initials[0], initials.slice(1).at(-1)].join('').toUpperCase();
}

export function Avatar({ name, tone = 'primary' }: { name: string; tone?: Tone }): ReactElement {
  return (
    <View
      aria-hidden
      className={clsx('h-10 w-10 items-center justify-center rounded-full', TONE_BACKGROUNDS[tone])}
    >
      <Text variant="label" color={TONE_FOREGROUNDS[tone]} allowFontScaling={false}>
        {getInitials(name)}
      </Text>
    </View>
  );
}
