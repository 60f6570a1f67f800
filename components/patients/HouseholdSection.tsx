import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListCard } from '@/components/ui/Card';
import { IconCircle } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { QueryView } from '@/components/ui/QueryView';
import { Section } from '@/components/ui/Section';
import { useFormat } from '@/hooks/format';
import { useHouseholdMembers } from '@/hooks/patients';
import type { Patient } from '@/lib/records';

import { PatientRow } from './PatientRow';

interface HouseholdSectionProps {
  patient: Patient;
  onOpenMember: (patientId: string) => void;
  onAddMember: () => void;
}

export function HouseholdSection({
  patient,
  onOpenMember,
  onAddMember,
}: HouseholdSectionProps): ReactElement {
  const { t } = useTranslation();
  const { formatDay } = useFormat();
  return (
    <Section title={t('patients.household')}>
      <QueryView query={useHouseholdMembers(patient)}>
        {(members) => (
          <ListCard>
            {members.map((member) => (
              <PatientRow
                key={member.id}
                patient={member}
                detail={
                  member.lastVisitAt
                    ? t('patients.lastVisit', { date: formatDay(member.lastVisitAt) })
                    : t('patients.noVisit')
                }
                onPress={() => onOpenMember(member.id)}
              />
            ))}
            <ListRow
              title={t('patients.addMember')}
              titleColor="primary"
              leading={<IconCircle name="user-plus" />}
              onPress={onAddMember}
            />
          </ListCard>
        )}
      </QueryView>
    </Section>
  );
}
