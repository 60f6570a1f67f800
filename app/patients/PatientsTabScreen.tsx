import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PatientBrowser } from '@/components/patients/PatientBrowser';
import { RegisterButton } from '@/components/patients/RegisterButton';
import { SyncChip } from '@/components/sync/SyncChip';
import { TabScreen } from '@/components/ui/TabScreen';

export function PatientsTabScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openRegistration = (): void => navigation.navigate('PatientForm');
  return (
    <TabScreen
      title={t('navigation.patients')}
      action={<SyncChip isShort />}
      isScrollable={false}
      floatingButton={<RegisterButton onPress={openRegistration} />}
    >
      <PatientBrowser
        hasStatusFilter
        onSelect={({ id }) => navigation.navigate('PatientDetail', { patientId: id })}
        onRegister={openRegistration}
      />
    </TabScreen>
  );
}
