import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListCard } from '@/components/ui/Card';
import { useConfirm } from '@/components/ui/ConfirmDialog';
import { IconCircle, type IconName } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';
import { useToast } from '@/components/ui/Toast';
import { useIsAdmin } from '@/hooks/account';
import { useLocalWrite } from '@/hooks/localData';
import { useHasClinicalRecords } from '@/hooks/patients';
import { deletePatient } from '@/lib/patients/commands';
import { getFullName } from '@/lib/patients/labels';
import type { Patient } from '@/lib/records';

import { DeactivateSheet } from './DeactivateSheet';

interface PatientMenuProps {
  patient: Patient;
  onEdit: () => void;
}

/** The header button of the patient screen, and the sheets that it opens. */
export function PatientMenu({ patient, onEdit }: PatientMenuProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const showToast = useToast();
  const isAdmin = useIsAdmin();
  const hasRecords = useHasClinicalRecords(patient.id);
  const deletion = useLocalWrite(deletePatient);
  const [openSheet, setOpenSheet] = useState<'menu' | 'deactivate' | null>(null);
  const name = getFullName(patient);

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('patients.deleteTitle', { name }),
      message: t('patients.deleteMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    deletion.save(patient.id, () => {
      navigation.goBack();
      showToast({ message: t('patients.deleted') });
    });
  }

  function renderAction(
    icon: IconName,
    title: string,
    onPress: () => void,
    isDestructive = false,
  ): ReactElement {
    return (
      <ListRow
        title={title}
        titleColor={isDestructive ? 'danger' : undefined}
        leading={<IconCircle name={icon} tone={isDestructive ? 'danger' : 'primary'} />}
        onPress={() => {
          setOpenSheet(null);
          onPress();
        }}
      />
    );
  }

  return (
    <>
      <IconButton
        icon="more-vertical"
        label={t('common.moreActions')}
        variant="header"
        onPress={() => setOpenSheet('menu')}
      />
      <Sheet isOpen={openSheet === 'menu'} title={name} onClose={() => setOpenSheet(null)}>
        <ListCard>
          {renderAction('edit-2', t('patients.editTitle'), onEdit)}
          {isAdmin &&
            renderAction('repeat', t('patients.reassign'), () =>
              navigation.navigate('ReassignPatients', {
                userId: patient.assignedChwId,
                patientIds: [patient.id],
              }),
            )}
          {patient.active &&
            renderAction('user-x', t('patients.deactivate'), () => setOpenSheet('deactivate'), true)}
          {isAdmin && !hasRecords && renderAction('trash-2', t('common.delete'), confirmDeletion, true)}
          {isAdmin && hasRecords && (
            <ListRow
              title={t('common.delete')}
              titleColor="text-muted"
              details={[t('errors.patient_has_records')]}
              leading={<IconCircle name="trash-2" tone="neutral" />}
            />
          )}
        </ListCard>
      </Sheet>
      {openSheet === 'deactivate' && <DeactivateSheet patient={patient} onClose={() => setOpenSheet(null)} />}
    </>
  );
}
