import type { ColorName } from '@/lib/theme';

export type Tone = 'primary' | 'danger' | 'warning' | 'info' | 'neutral';

export const TONE_BACKGROUNDS: Record<Tone, string> = {
  primary: 'bg-primary-subtle',
  danger: 'bg-danger-subtle',
  warning: 'bg-warning-subtle',
  info: 'bg-info-subtle',
  neutral: 'bg-neutral-subtle',
};

export const TONE_FOREGROUNDS = {
  primary: 'primary-text',
  danger: 'danger',
  warning: 'warning',
  info: 'info',
  neutral: 'neutral',
} as const satisfies Record<Tone, ColorName>;
