import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { TONE_BACKGROUNDS, TONE_FOREGROUNDS, type Tone } from './tones';

export interface StatusChipProps {
  label: string;
  tone: Tone;
  icon?: IconName;
}

export function StatusChip({ label, tone, icon }: StatusChipProps): ReactElement {
  const color = TONE_FOREGROUNDS[tone];
  return (
    <View
      className={clsx(
        'max-w-full shrink flex-row items-center gap-1 rounded-full px-2.5 py-1',
        TONE_BACKGROUNDS[tone],
      )}
    >
      {icon && <Icon name={icon} size={14} color={color} />}
      <Text variant="chip" color={color} className="shrink">
        {label}
      </Text>
    </View>
  );
}
