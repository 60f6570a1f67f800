import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFormat } from '@/hooks/format';
import type { Instant } from '@/lib/dates';

import { StatusChip } from './StatusChip';

export function StaleDataChip({ staleSince }: { staleSince: Instant | null }): ReactNode {
  const { t } = useTranslation();
  const { formatTimeAgo } = useFormat();
  if (staleSince === null) return null;
  return (
    <View className="flex-row">
      <StatusChip
        tone="neutral"
        icon="cloud-off"
        label={t('dashboard.savedCopy', { time: formatTimeAgo(staleSince) })}
      />
    </View>
  );
}
