import type { TFunction } from 'i18next';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ScreenProps } from '@/app/navigation/routes';
import { ClockWarning } from '@/components/sync/ClockWarning';
import { FirstSyncGate } from '@/components/sync/FirstSyncGate';
import { OutboxRow } from '@/components/sync/OutboxRow';
import { RefusedItemSheet } from '@/components/sync/RefusedItemSheet';
import { useSyncSummary } from '@/components/sync/useSyncSummary';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { ListCard } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconCircle } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { QueryView } from '@/components/ui/QueryView';
import { Section } from '@/components/ui/Section';
import { StackScreen } from '@/components/ui/StackScreen';
import { useFormat } from '@/hooks/format';
import { useIsOnline } from '@/hooks/network';
import { useUserSession } from '@/hooks/session';
import { useOutbox, useSyncStatus } from '@/hooks/sync';
import { describeErrorCode } from '@/lib/i18n/errors';
import { joinDetails } from '@/lib/i18n/format';
import type { RefusedEntry } from '@/lib/sync/outboxQueries';
import { VISIBLE_FAILURE_COUNT, type SyncErrorCode } from '@/lib/sync/status';

function describeSyncError(t: TFunction, code: SyncErrorCode): string {
  if (code === 'unreachable' || code === 'timeout') return t('errors.network');
  return code === 'unexpected_response' ? t('sync.captivePortal') : describeErrorCode(t, code);
}

export function SyncScreen({ navigation }: ScreenProps<'Sync'>): ReactElement {
  const { t } = useTranslation();
  const { formatTimeAgo } = useFormat();
  const { syncEngine } = useUserSession();
  const isOnline = useIsOnline();
  const { phase, failureCount, lastError, lastSyncAt, waitingCount } = useSyncStatus();
  const summary = useSyncSummary();
  const outbox = useOutbox();
  const [selectedEntry, setSelectedEntry] = useState<RefusedEntry>();
  const [hasRequestedSync, setHasRequestedSync] = useState(false);
  const isErrorShown = isOnline && (hasRequestedSync || failureCount >= VISIBLE_FAILURE_COUNT);

  function openEntry(entry: RefusedEntry): void {
    if (entry.kind === 'patient_conflict')
      navigation.navigate('PatientConflict', { patientId: entry.record.id });
    else setSelectedEntry(entry);
  }

  async function syncNow(): Promise<void> {
    await syncEngine.syncNow();
    setHasRequestedSync(true);
  }

  return (
    <StackScreen
      title={t('sync.title')}
      footer={
        <Button
          label={t('sync.syncNow')}
          icon="refresh-cw"
          isBusy={phase === 'syncing'}
          isDisabled={!isOnline}
          onPress={syncNow}
        />
      }
    >
      <ListCard>
        <ListRow
          title={summary.label}
          details={[
            lastSyncAt && t('sync.lastSync', { time: formatTimeAgo(lastSyncAt) }),
            !isOnline && t('sync.keepWorking'),
          ]}
          leading={<IconCircle name={summary.icon} tone={summary.tone} />}
        />
      </ListCard>
      {isErrorShown && lastError && (
        <Banner
          tone="warning"
          icon="alert-circle"
          title={describeSyncError(t, lastError)}
          message={t('common.crashMessage')}
        />
      )}
      <ClockWarning />
      <QueryView query={outbox}>
        {({ waiting, refused }) => (
          <>
            {refused.length > 0 && (
              <Section title={t('sync.needsAttention')}>
                <ListCard>
                  {refused.map((entry) => (
                    <OutboxRow key={entry.itemId} entry={entry} onPress={() => openEntry(entry)} />
                  ))}
                </ListCard>
              </Section>
            )}
            {waiting.length > 0 && (
              <Section title={joinDetails(t('sync.waiting'), String(waitingCount))}>
                <ListCard>
                  {waiting.map((entry) => (
                    <OutboxRow key={entry.itemId} entry={entry} />
                  ))}
                </ListCard>
              </Section>
            )}
            {refused.length + waiting.length === 0 && (
              <FirstSyncGate>
                <EmptyState icon="check-circle" title={t('sync.allSent')} />
              </FirstSyncGate>
            )}
          </>
        )}
      </QueryView>
      {selectedEntry && (
        <RefusedItemSheet entry={selectedEntry} onClose={() => setSelectedEntry(undefined)} />
      )}
    </StackScreen>
  );
}
