import type { TFunction } from 'i18next';

import type { Instant } from '@/lib/dates';

export function describeLastSync(
  t: TFunction,
  formatTimeAgo: (instant: Instant) => string,
  lastSyncedAt: Instant | null,
): string {
  return lastSyncedAt === null
    ? t('chws.neverSynced')
    : t('chws.synced', { time: formatTimeAgo(lastSyncedAt) });
}
