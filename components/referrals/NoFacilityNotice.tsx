import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FirstSyncGate } from '@/components/sync/FirstSyncGate';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { useIsAdmin } from '@/hooks/account';

export function NoFacilityNotice({ hasScreening }: { hasScreening: boolean }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isAdmin = useIsAdmin();
  return (
    <>
      {hasScreening && <Banner tone="primary" icon="check-circle" title={t('referrals.screeningKept')} />}
      <FirstSyncGate>
        <EmptyState
          icon="map-pin"
          title={t('referrals.noFacility')}
          message={t(isAdmin ? 'referrals.noFacilityAdminHint' : 'referrals.noFacilityChwHint')}
          action={
            isAdmin
              ? {
                  label: t('referrals.addFacility'),
                  icon: 'plus',
                  onPress: () => navigation.navigate('FacilityForm'),
                }
              : undefined
          }
        />
      </FirstSyncGate>
      <Button label={t('common.close')} variant="secondary" onPress={navigation.goBack} />
    </>
  );
}
