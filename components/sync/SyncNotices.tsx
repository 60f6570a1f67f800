import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PinOffer } from '@/components/lock/PinOffer';
import { Banner } from '@/components/ui/Banner';
import { useSyncStatus } from '@/hooks/sync';

import { ClockWarning } from './ClockWarning';

/** What a home screen must tell the user about this phone. */
export function SyncNotices(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { needsAttentionCount: count } = useSyncStatus();
  return (
    <>
      <ClockWarning />
      {count > 0 && (
        <Banner
          tone="warning"
          icon="alert-circle"
          title={t('sync.attentionCount', { count })}
          onPress={() => navigation.navigate('Sync')}
        />
      )}
      <PinOffer />
    </>
  );
}
