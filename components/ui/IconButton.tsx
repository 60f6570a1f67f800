import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { Pressable } from 'react-native';

import { Icon, type IconName } from './Icon';

const VARIANTS = {
  subtle: { className: 'bg-primary-subtle', color: 'primary-text' },
  header: { className: 'bg-white/20', color: 'surface' },
  plain: { className: '', color: 'text-muted' },
} as const;

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
}

export function IconButton({ icon, label, onPress, variant = 'subtle' }: IconButtonProps): ReactElement {
  const { className, color } = VARIANTS[variant];
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={() => void onPress()}
      className={clsx('h-12 w-12 items-center justify-center rounded-full active:opacity-60', className)}
    >
      <Icon name={icon} size={22} color={color} />
    </Pressable>
  );
}
