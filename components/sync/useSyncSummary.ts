import { useTranslation } from 'react-i18next';

import type { StatusChipProps } from '@/components/ui/StatusChip';
import { useIsOnline } from '@/hooks/network';
import { useSyncStatus } from '@/hooks/sync';
import { VISIBLE_FAILURE_COUNT } from '@/lib/sync/status';

/** The sync status as one colour, icon and phrase. `isShort` leaves out the counts. */
export function useSyncSummary(isShort = false): Required<StatusChipProps> {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { phase, waitingCount: count, needsAttentionCount, failureCount, lastSyncAt } = useSyncStatus();

  if (needsAttentionCount > 0)
    return { tone: 'warning', icon: 'alert-circle', label: t('sync.needsAttention') };
  if (!isOnline) {
    const label = count > 0 && !isShort ? t('sync.offlineSaved', { count }) : t('sync.offline');
    return { tone: 'neutral', icon: 'cloud-off', label };
  }
  if (failureCount >= VISIBLE_FAILURE_COUNT)
    return { tone: 'warning', icon: 'alert-circle', label: t('sync.failed') };
  if (phase === 'syncing') return { tone: 'info', icon: 'refresh-cw', label: t('sync.syncing') };
  if (count > 0) return { tone: 'neutral', icon: 'upload-cloud', label: t('sync.waitingCount', { count }) };
  if (lastSyncAt === null || phase === 'failed')
    return { tone: 'neutral', icon: 'cloud', label: t('sync.notSynced') };
  return { tone: 'primary', icon: 'check', label: t('sync.synced') };
}
