import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ScreenProps } from '@/app/navigation/routes';
import { PatientBrowser } from '@/components/patients/PatientBrowser';
import { RegisterButton } from '@/components/patients/RegisterButton';
import { StackScreen } from '@/components/ui/StackScreen';
import { useIsLargeOrganization } from '@/hooks/directory';

const SUBTITLE_KEYS = { ScreeningForm: 'screenings.new', ReferralForm: 'referrals.new' } as const;

export function PatientPickerScreen({ navigation, route }: ScreenProps<'PatientPicker'>): ReactElement {
  const { t } = useTranslation();
  const { next } = route.params;
  // The forms read the phone's tables, which the patient screen fills for a patient found on the server.
  const selectionRoute = useIsLargeOrganization() ? 'PatientDetail' : next;
  const openRegistration = (): void => navigation.replace('PatientForm', { next });
  return (
    <StackScreen
      title={t('patients.choose')}
      subtitle={next === 'PatientDetail' ? undefined : t(SUBTITLE_KEYS[next])}
      isScrollable={false}
      floatingButton={<RegisterButton onPress={openRegistration} />}
    >
      <PatientBrowser
        autoFocus
        hasStatusFilter={next === 'PatientDetail'}
        onSelect={({ id }) => navigation.replace(selectionRoute, { patientId: id })}
        onRegister={openRegistration}
      />
    </StackScreen>
  );
}
