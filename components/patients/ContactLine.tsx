import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { usePhoneCall } from '@/hooks/phoneCall';
import { formatPhone } from '@/lib/patients/phone';
import type { Patient } from '@/lib/records';

/** The patient's area, and their phone number, which starts a call. */
export function ContactLine({ patient: { area, phone } }: { patient: Patient }): ReactElement {
  const { t } = useTranslation();
  const callPhone = usePhoneCall();
  return (
    <View className="-my-2 min-h-12 flex-row flex-wrap content-center items-center justify-between gap-x-4">
      <View className="max-w-full flex-row items-center gap-1.5 py-2">
        <Icon name="map-pin" size={16} color="text-muted" />
        <Text variant="secondary" className="shrink">
          {area}
        </Text>
      </View>
      {phone !== null && (
        <Pressable
          role="button"
          aria-label={`${t('patients.call')}, ${formatPhone(phone)}`}
          onPress={() => callPhone(phone)}
          className="min-h-12 flex-row items-center gap-1.5 active:opacity-60"
        >
          <Icon name="phone" size={16} color="primary" />
          <Text variant="label" color="primary">
            {formatPhone(phone)}
          </Text>
        </Pressable>
      )}
    </View>
  );
}
