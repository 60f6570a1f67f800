import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Avatar } from '@/components/ui/Avatar';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { StatusChip, type StatusChipProps } from '@/components/ui/StatusChip';
import { useToday } from '@/hooks/today';
import { joinDetails } from '@/lib/i18n/format';
import { describeSexAndAge, getFullName, getPatientIdLabel } from '@/lib/patients/labels';
import type { PatientListItem } from '@/lib/patients/queries';

interface PatientRowProps {
  patient: PatientListItem;
  /** Replaces the line with the area and the ID. */
  detail?: string;
  onPress?: () => void;
  isSelected?: boolean;
  isMultiSelect?: boolean;
}

/** A row has room for one chip, so the most important state comes first. */
function getChip(t: TFunction, patient: PatientListItem): StatusChipProps | null {
  if (!patient.active) return { label: t('common.inactive'), tone: 'neutral', icon: 'user-x' };
  if (patient.hasRedFlag) return { label: t('common.redFlag'), tone: 'danger', icon: 'alert-triangle' };
  if (patient.hasConflict) return { label: t('patients.review'), tone: 'warning', icon: 'edit-3' };
  if (patient.isReferred) return { label: t('patients.referred'), tone: 'info', icon: 'send' };
  return null;
}

export function PatientRow({ patient, detail, ...rowProps }: PatientRowProps): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const name = getFullName(patient);
  const chip = getChip(t, patient);
  const hasUnsyncedMark = patient.isUnsynced && rowProps.isSelected === undefined;
  return (
    <ListRow
      {...rowProps}
      title={name}
      details={[
        describeSexAndAge(t, patient, today),
        detail ?? joinDetails(patient.area, getPatientIdLabel(t, patient)),
      ]}
      leading={<Avatar name={name} tone={patient.active ? 'primary' : 'neutral'} />}
      status={chip && <StatusChip {...chip} />}
      trailing={
        hasUnsyncedMark ? (
          <View accessible role="img" aria-label={t('patients.notSynced')}>
            <Icon name="upload-cloud" color="text-muted" />
          </View>
        ) : undefined
      }
    />
  );
}
