import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ScreenProps } from '@/app/navigation/routes';
import { NoFacilityNotice } from '@/components/referrals/NoFacilityNotice';
import { ReferralForm } from '@/components/referrals/ReferralForm';
import { QueryView } from '@/components/ui/QueryView';
import { StackScreen } from '@/components/ui/StackScreen';
import { useFacilities } from '@/hooks/facilities';
import { usePatient } from '@/hooks/patients';
import { useReferralFormData } from '@/hooks/referrals';
import { getFullName } from '@/lib/patients/labels';

export function ReferralFormScreen({ navigation, route }: ScreenProps<'ReferralForm'>): ReactElement {
  const { patientId, screeningId } = route.params;
  const { t } = useTranslation();
  const patientQuery = usePatient(patientId);
  const query = useReferralFormData(patientId, Boolean(patientQuery.data));
  const facilityQuery = useFacilities();
  const facilities = facilityQuery.data?.filter((facility) => !facility.archived);

  if (query.data && facilities?.length) {
    return (
      <ReferralForm
        {...query.data}
        facilities={facilities}
        screeningId={screeningId}
        onCreated={(referralId) => navigation.replace('ReferralDetail', { referralId })}
      />
    );
  }
  return (
    <StackScreen
      title={t('referrals.new')}
      subtitle={patientQuery.data ? getFullName(patientQuery.data) : undefined}
    >
      <QueryView query={patientQuery}>
        {() => (
          <QueryView query={query}>
            {() => (
              <QueryView query={facilityQuery}>
                {() => <NoFacilityNotice hasScreening={Boolean(screeningId)} />}
              </QueryView>
            )}
          </QueryView>
        )}
      </QueryView>
    </StackScreen>
  );
}
