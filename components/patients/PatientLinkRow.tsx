import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Avatar } from '@/components/ui/Avatar';
import { IconButton } from '@/components/ui/IconButton';
import { ListRow } from '@/components/ui/ListRow';
import { usePhoneCall } from '@/hooks/phoneCall';
import { useToday } from '@/hooks/today';
import { describeSexAndAge, getFullName } from '@/lib/patients/labels';
import type { Patient } from '@/lib/records';

/** The patient of a task or referral: opens the record, and has a call button when there is a phone number. */
export function PatientLinkRow({ patient }: { patient: Patient }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const callPhone = usePhoneCall();
  const { id, phone, area } = patient;
  const name = getFullName(patient);
  return (
    <ListRow
      title={name}
      details={[describeSexAndAge(t, patient, today), area]}
      leading={<Avatar name={name} />}
      action={
        phone && (
          <View className="pr-2">
            <IconButton icon="phone" label={t('patients.call')} onPress={() => callPhone(phone)} />
          </View>
        )
      }
      onPress={() => navigation.navigate('PatientDetail', { patientId: id })}
    />
  );
}
