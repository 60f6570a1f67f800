import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { PartialListBanner } from '@/components/patients/PartialListBanner';
import { FirstSyncGate } from '@/components/sync/FirstSyncGate';
import { EmptyState } from '@/components/ui/EmptyState';
import { FilterChips } from '@/components/ui/FilterChips';
import { FloatingButton } from '@/components/ui/FloatingButton';
import { QueryList } from '@/components/ui/QueryList';
import { useAccount } from '@/hooks/account';
import { useFacilities } from '@/hooks/facilities';
import { useFormat } from '@/hooks/format';
import { useOpenReferralCount, useReferralList } from '@/hooks/referrals';
import { joinDetails } from '@/lib/i18n/format';
import type { ReferralState } from '@/lib/referrals/queries';

import { ReferralRow } from './ReferralRow';

/** The Open and Closed lists. Its screen sets `isScrollable={false}`. */
export function ReferralBrowser(): ReactElement {
  const { t } = useTranslation();
  const { user } = useAccount();
  const { formatNumber } = useFormat();
  const [state, setState] = useState<ReferralState>('open');
  const list = useReferralList(state);
  const openCount = useOpenReferralCount();
  const { data: facilities = [] } = useFacilities();
  const receivingFacilityIds = facilities
    .filter(({ receiverIds }) => receiverIds.includes(user.id))
    .map(({ id }) => id);

  const emptyState =
    state === 'open' ? (
      <EmptyState icon="send" title={t('referrals.emptyOpen')} message={t('referrals.emptyOpenHint')} />
    ) : (
      <EmptyState
        icon="archive"
        title={t('referrals.emptyClosed')}
        message={t('referrals.emptyClosedHint')}
      />
    );

  return (
    <>
      <View className="gap-2 px-4 pb-2 pt-3">
        <FilterChips<ReferralState>
          options={[
            {
              value: 'open',
              label: joinDetails(t('referrals.statuses.open'), openCount ? formatNumber(openCount) : null),
            },
            { value: 'closed', label: t('referrals.closed') },
          ]}
          value={state}
          onChange={setState}
        />
        <PartialListBanner />
      </View>
      <QueryList
        key={state}
        query={list}
        renderItem={(referral) => (
          <ReferralRow
            referral={referral}
            patientName={referral.patientName ?? t('common.patient')}
            isIncoming={receivingFacilityIds.includes(referral.facilityId)}
          />
        )}
        empty={<FirstSyncGate>{emptyState}</FirstSyncGate>}
      />
    </>
  );
}

export function NewReferralButton(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <FloatingButton
      icon="plus"
      label={t('referrals.new')}
      onPress={() => navigation.navigate('PatientPicker', { next: 'ReferralForm' })}
    />
  );
}
