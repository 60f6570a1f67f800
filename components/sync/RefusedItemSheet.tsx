import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { useConfirm } from '@/components/ui/ConfirmDialog';
import { Sheet } from '@/components/ui/Sheet';
import { useLocalWrite } from '@/hooks/localData';
import type { RefusedEntry } from '@/lib/sync/outboxQueries';
import { discardItem, retryItem } from '@/lib/sync/refusedItems';

import { describeRefusal, getEntryTitle } from './OutboxRow';

/** Offers the ways out for an item that the server refused: fix, retry or discard. */
export function RefusedItemSheet({
  entry,
  onClose,
}: {
  entry: RefusedEntry;
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const retry = useLocalWrite(retryItem);
  const discard = useLocalWrite(discardItem);

  function openRecord(): void {
    const { id } = entry.record;
    onClose();
    switch (entry.entityType) {
      case 'patient':
        return navigation.navigate('PatientDetail', { patientId: id });
      case 'screening':
        return navigation.navigate('ScreeningDetail', { screeningId: id });
      case 'referral':
        return navigation.navigate('ReferralDetail', { referralId: id });
      case 'task':
        return navigation.navigate('TaskDetail', { taskId: id });
      case 'facility':
        return navigation.navigate('FacilityForm', { facilityId: id });
    }
  }

  async function confirmDiscard(): Promise<void> {
    const count = entry.dependentCount;
    const isConfirmed = await confirm({
      title: t('sync.discardTitle'),
      message: count > 0 ? t('sync.discardDependents', { count }) : t('sync.discardMessage'),
      confirmLabel: t('common.discard'),
      isDestructive: true,
    });
    if (isConfirmed) discard.save(entry.itemId, onClose);
  }

  return (
    <Sheet isOpen title={getEntryTitle(t, entry)} onClose={onClose}>
      <Banner tone="warning" icon="alert-circle" title={describeRefusal(t, entry)} />
      {entry.action !== 'delete' && (
        <Button label={t('sync.openRecord')} icon="edit-2" onPress={openRecord} />
      )}
      {entry.kind === 'refused' && (
        <Button
          label={t('common.retry')}
          icon="refresh-cw"
          variant="secondary"
          onPress={() => retry.save(entry.itemId, onClose)}
        />
      )}
      <Button label={t('common.discard')} variant="dangerText" onPress={confirmDiscard} />
    </Sheet>
  );
}
