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

  function openReassignment(): void {
    navigation.navigate('ReassignPatients', { userId: patient.assignedChwId, patientIds: [patient.id] });
  }

  function closeMenuAndRun(action: () => void): void {
    setOpenSheet(null);
    action();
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
          <MenuRow icon="edit-2" title={t('patients.editTitle')} onPress={() => closeMenuAndRun(onEdit)} />
          {isAdmin && (
            <MenuRow
              icon="repeat"
              title={t('patients.reassign')}
              onPress={() => closeMenuAndRun(openReassignment)}
            />
          )}
          {patient.active && (
            <MenuRow
              icon="user-x"
              title={t('patients.deactivate')}
              isDestructive
              onPress={() => setOpenSheet('deactivate')}
            />
          )}
          {isAdmin && !hasRecords && (
            <MenuRow
              icon="trash-2"
              title={t('common.delete')}
              isDestructive
              onPress={() => closeMenuAndRun(confirmDeletion)}
            />
          )}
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

interface MenuRowProps {
  icon: IconName;
  title: string;
  isDestructive?: boolean;
  onPress: () => void;
}

function MenuRow({ icon, title, isDestructive, onPress }: MenuRowProps): ReactElement {
  return (
    <ListRow
      title={title}
      titleColor={isDestructive ? 'danger' : undefined}
      leading={<IconCircle name={icon} tone={isDestructive ? 'danger' : 'primary'} />}
      onPress={onPress}
    />
  );
}
