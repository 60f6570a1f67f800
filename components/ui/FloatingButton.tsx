import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { Pressable } from 'react-native';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';

/** Bottom padding, in dp, that keeps the last row of a list clear of the floating button. */
export const FLOATING_BUTTON_CLEARANCE = 96;

const SHADOW = { boxShadow: '0 6px 14px rgba(15, 61, 36, 0.3)' };

interface FloatingButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  isIconOnly?: boolean;
}

export function FloatingButton({ icon, label, onPress, isIconOnly }: FloatingButtonProps): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={() => void onPress()}
      style={SHADOW}
      className={clsx(
        'min-h-14 min-w-14 flex-row items-center justify-center gap-2 rounded-full bg-primary active:bg-primary-text',
        !isIconOnly && 'px-5 py-2',
      )}
    >
      <Icon name={icon} size={24} color="surface" />
      {!isIconOnly && (
        <Text variant="section" color="surface" className="shrink">
          {label}
        </Text>
      )}
    </Pressable>
  );
}
