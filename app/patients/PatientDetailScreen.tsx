import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ScreenProps } from '@/app/navigation/routes';
import { ContactLine } from '@/components/patients/ContactLine';
import { DemographicsSection } from '@/components/patients/DemographicsSection';
import { HouseholdSection } from '@/components/patients/HouseholdSection';
import { InactiveBanner } from '@/components/patients/InactiveBanner';
import { PatientMenu } from '@/components/patients/PatientMenu';
import { PatientTimeline } from '@/components/patients/PatientTimeline';
import { PatientTrends } from '@/components/trends/PatientTrends';
import { ActionTiles } from '@/components/ui/ActionTiles';
import { Banner } from '@/components/ui/Banner';
import { QueryView } from '@/components/ui/QueryView';
import { StackScreen } from '@/components/ui/StackScreen';
import { usePatient } from '@/hooks/patients';
import { usePatientConflict } from '@/hooks/sync';
import { useToday } from '@/hooks/today';
import { describeSexAndAge, getFullName, getPatientIdLabel } from '@/lib/patients/labels';

export function PatientDetailScreen({ navigation, route }: ScreenProps<'PatientDetail'>): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const { patientId } = route.params;
  const query = usePatient(patientId);
  const { data: conflict } = usePatientConflict(patientId);
  const patient = query.data;

  if (!patient) {
    return (
      <StackScreen title={t('common.patient')}>
        <QueryView query={query}>{() => null}</QueryView>
      </StackScreen>
    );
  }

  const openEditForm = (): void => navigation.navigate('PatientForm', { patientId });
  return (
    <StackScreen
      title={getFullName(patient)}
      // The ID has its own line, so that it does not wrap at its hyphen.
      subtitle={`${describeSexAndAge(t, patient, today)}\n${getPatientIdLabel(t, patient)}`}
      action={<PatientMenu patient={patient} onEdit={openEditForm} />}
    >
      <ContactLine patient={patient} />
      {conflict && (
        <Banner
          tone="warning"
          icon="edit-3"
          title={t('errors.version_conflict')}
          onPress={() => navigation.navigate('PatientConflict', { patientId })}
        />
      )}
      {patient.active ? (
        <ActionTiles
          actions={[
            {
              icon: 'clipboard',
              label: t('screenings.new'),
              onPress: () => navigation.navigate('ScreeningForm', { patientId }),
            },
            {
              icon: 'send',
              label: t('referrals.new'),
              onPress: () => navigation.navigate('ReferralForm', { patientId }),
            },
            {
              icon: 'check-square',
              label: t('tasks.new'),
              onPress: () => navigation.navigate('TaskForm', { patientId }),
            },
          ]}
        />
      ) : (
        <InactiveBanner patientId={patientId} />
      )}
      <PatientTrends patient={patient} />
      <PatientTimeline patientId={patientId} />
      <HouseholdSection
        patient={patient}
        onOpenMember={(memberId) => navigation.push('PatientDetail', { patientId: memberId })}
        onAddMember={() => navigation.navigate('PatientForm', { relativeId: patientId })}
      />
      <DemographicsSection patient={patient} onEdit={openEditForm} />
    </StackScreen>
  );
}
