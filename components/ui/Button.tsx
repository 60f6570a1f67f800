import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { ActivityIndicator, Pressable } from 'react-native';

import { COLORS } from '@/lib/theme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';

const VARIANTS = {
  primary: { className: 'min-h-13 bg-primary', color: 'surface' },
  secondary: { className: 'min-h-13 border-2 border-border bg-surface', color: 'text' },
  danger: { className: 'min-h-13 bg-danger', color: 'surface' },
  dangerOutline: { className: 'min-h-12 border-2 border-danger bg-surface', color: 'danger' },
  text: { className: 'min-h-12', color: 'primary' },
  dangerText: { className: 'min-h-12', color: 'danger' },
} as const;

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  trailingIcon?: IconName;
  isBusy?: boolean;
  isDisabled?: boolean;
  className?: string;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  trailingIcon,
  isBusy = false,
  isDisabled = false,
  className,
}: ButtonProps): ReactElement {
  const { className: variantClassName, color } = VARIANTS[variant];
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={() => void onPress()}
      className={clsx(
        'flex-row items-center justify-center gap-2 rounded-full px-5 py-2 active:opacity-70',
        variantClassName,
        isDisabled && 'opacity-50',
        className,
      )}
    >
      {isBusy ? (
        <ActivityIndicator aria-hidden color={COLORS[color]} />
      ) : (
        icon && <Icon name={icon} color={color} />
      )}
      <Text variant="section" color={color} className="shrink text-center">
        {label}
      </Text>
      {trailingIcon && <Icon name={trailingIcon} color={color} />}
    </Pressable>
  );
}
