import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useToast } from '@/components/ui/Toast';
import { useLocalWrite } from '@/hooks/localData';
import { useTimeline } from '@/hooks/patients';
import { deactivatePatient } from '@/lib/patients/commands';
import { getFullName } from '@/lib/patients/labels';
import { isPendingTask } from '@/lib/patients/timeline';
import type { Patient } from '@/lib/records';

/** Confirms a deactivation, and asks what to do with any pending tasks. Open while mounted. */
export function DeactivateSheet({
  patient,
  onClose,
}: {
  patient: Patient;
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const showToast = useToast();
  const pendingCount = useTimeline(patient.id).data?.filter(isPendingTask).length ?? 0;
  const { save } = useLocalWrite((workspace, pendingTasks: 'cancel' | 'keep') =>
    deactivatePatient(workspace, patient.id, { pendingTasks }),
  );

  function saveDeactivation(pendingTasks: 'cancel' | 'keep'): void {
    save(pendingTasks, () => {
      onClose();
      showToast({ message: t('patients.deactivated') });
    });
  }

  return (
    <Sheet isOpen title={t('patients.deactivateTitle', { name: getFullName(patient) })} onClose={onClose}>
      <Text color="text-muted">{t('patients.deactivateMessage')}</Text>
      {pendingCount > 0 ? (
        <>
          <Banner
            tone="warning"
            icon="check-square"
            title={t('patients.pendingTasks', { count: pendingCount })}
          />
          <Button
            label={t('patients.cancelTasks')}
            variant="danger"
            onPress={() => saveDeactivation('cancel')}
          />
          <Button
            label={t('patients.keepTasks')}
            variant="dangerOutline"
            onPress={() => saveDeactivation('keep')}
          />
        </>
      ) : (
        <Button label={t('patients.deactivate')} variant="danger" onPress={() => saveDeactivation('keep')} />
      )}
      <Button label={t('common.notNow')} variant="secondary" onPress={onClose} />
    </Sheet>
  );
}
