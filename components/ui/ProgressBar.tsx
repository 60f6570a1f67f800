import type { ReactElement } from 'react';
import { View } from 'react-native';

/** `fraction` runs from 0 to 1. */
export function ProgressBar({ fraction, label }: { fraction: number; label: string }): ReactElement {
  const percent = Math.round(Math.min(Math.max(fraction, 0), 1) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      className="h-2 overflow-hidden rounded-full bg-primary-subtle"
    >
      <View className="h-2 rounded-full bg-chart" style={{ width: `${percent}%` }} />
    </View>
  );
}
