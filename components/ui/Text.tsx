import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

const VARIANT_CLASSES = {
  display: 'font-heading text-display',
  title: 'font-heading text-title',
  header: 'font-heading text-header',
  measurement: 'font-heading text-measurement',
  section: 'font-heading text-section',
  strong: 'font-strong text-body',
  body: 'font-regular text-body',
  label: 'font-strong text-secondary',
  secondary: 'font-regular text-secondary',
  chip: 'font-strong text-chip',
  caption: 'font-strong text-caption',
};

const COLOR_CLASSES = {
  text: 'text-text',
  'text-muted': 'text-text-muted',
  surface: 'text-surface',
  border: 'text-border',
  primary: 'text-primary',
  'primary-text': 'text-primary-text',
  danger: 'text-danger',
  warning: 'text-warning',
  info: 'text-info',
  neutral: 'text-neutral',
};

export type TextColor = keyof typeof COLOR_CLASSES;

interface TextProps extends NativeTextProps {
  variant?: keyof typeof VARIANT_CLASSES;
  color?: TextColor;
}

export function Text({ variant = 'body', color, className, ...props }: TextProps): ReactElement {
  const defaultColor = variant === 'secondary' ? 'text-muted' : 'text';
  return (
    <NativeText
      className={clsx(VARIANT_CLASSES[variant], COLOR_CLASSES[color ?? defaultColor], className)}
      {...props}
    />
  );
}
