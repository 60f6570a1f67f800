import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ListCard } from '@/components/ui/Card';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { useIsAdmin } from '@/hooks/account';
import { useFormat } from '@/hooks/format';
import { useMemberName } from '@/hooks/members';
import type { Patient } from '@/lib/records';

/** The details that the header and the contact line do not show. */
export function DemographicsSection({
  patient,
  onEdit,
}: {
  patient: Patient;
  onEdit: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const { formatFullDate } = useFormat();
  const getMemberName = useMemberName();
  const isAdmin = useIsAdmin();
  const { dob, dobApproximate, householdHead } = patient;
  return (
    <Section title={t('patients.details')} action={{ label: t('common.edit'), onPress: onEdit }}>
      <ListCard>
        {isAdmin && (
          <DetailRow label={t('patients.assignedChw')} value={getMemberName(patient.assignedChwId)} />
        )}
        {dob !== null && !dobApproximate && (
          <DetailRow label={t('patients.ageUnits.date')} value={formatFullDate(dob)} />
        )}
        {householdHead !== null && <DetailRow label={t('patients.householdHead')} value={householdHead} />}
        <DetailRow label={t('patients.registeredOn')} value={formatFullDate(patient.createdAt)} />
      </ListCard>
    </Section>
  );
}

function DetailRow({ label, value }: { label: string; value: string }): ReactElement {
  return (
    <View accessible className="flex-row flex-wrap items-center justify-between gap-x-3 px-3.5 py-3">
      <Text variant="secondary" className="max-w-full">
        {label}
      </Text>
      <Text variant="strong" className="max-w-full">
        {value}
      </Text>
    </View>
  );
}
