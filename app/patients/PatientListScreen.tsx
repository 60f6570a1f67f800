import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ScreenProps } from '@/app/navigation/routes';
import { PatientBrowser } from '@/components/patients/PatientBrowser';
import { RegisterButton } from '@/components/patients/RegisterButton';
import { StackScreen } from '@/components/ui/StackScreen';
import { useMemberName } from '@/hooks/members';

/** The admin's list: the whole organization, or one CHW's patients. */
export function PatientListScreen({ navigation, route }: ScreenProps<'PatientList'>): ReactElement {
  const { t } = useTranslation();
  const getMemberName = useMemberName();
  const assignedChwId = route.params?.assignedChwId;
  const openRegistration = (): void => navigation.navigate('PatientForm', { assignedChwId });
  return (
    <StackScreen
      title={t('navigation.patients')}
      subtitle={assignedChwId && getMemberName(assignedChwId)}
      isScrollable={false}
      floatingButton={<RegisterButton assignedChwId={assignedChwId} onPress={openRegistration} />}
    >
      <PatientBrowser
        hasStatusFilter
        assignedChwId={assignedChwId}
        onSelect={({ id }) => navigation.navigate('PatientDetail', { patientId: id })}
        onRegister={openRegistration}
      />
    </StackScreen>
  );
}
