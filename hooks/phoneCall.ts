import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

import { useToast } from '@/components/ui/Toast';

/** Returns a function that opens the dialer with a number. */
export function usePhoneCall(): (phone: string) => void {
  const { t } = useTranslation();
  const showToast = useToast();
  return (phone) => {
    Linking.openURL(`tel:${phone}`).catch(() =>
      showToast({ message: t('patients.callFailed'), isError: true }),
    );
  };
}
