import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { ScreenProps } from '@/app/navigation/routes';
import { UrgencyChip } from '@/components/referrals/ReferralChips';
import { Avatar } from '@/components/ui/Avatar';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListRow } from '@/components/ui/ListRow';
import { QueryList } from '@/components/ui/QueryList';
import { StackScreen } from '@/components/ui/StackScreen';
import { useOverdueReferrals, useUnreferredScreenings, useUnsyncedChws } from '@/hooks/dashboard';
import { useFormat } from '@/hooks/format';
import { useScreeningLink } from '@/hooks/recordLinks';
import { joinDetails } from '@/lib/i18n/format';
import { getFindingLabel } from '@/lib/screenings/labels';
import { describeLastSync } from '@/lib/users/labels';

interface NeedsActionListProps<Item> {
  subtitle: string;
  query: UseInfiniteQueryResult<Item[]>;
  renderItem: (item: Item) => ReactElement;
}

function NeedsActionList<Item extends { id: string }>({
  subtitle,
  ...listProps
}: NeedsActionListProps<Item>): ReactElement {
  const { t } = useTranslation();
  return (
    <StackScreen title={t('dashboard.needsAction')} subtitle={subtitle} isScrollable={false}>
      <QueryList
        {...listProps}
        header={<View className="h-4" />}
        empty={<EmptyState icon="check-circle" title={t('dashboard.allClear')} />}
      />
    </StackScreen>
  );
}

export function OverdueReferralsScreen({ navigation }: ScreenProps<'OverdueReferrals'>): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  return (
    <NeedsActionList
      subtitle={t('dashboard.overdueReferrals')}
      query={useOverdueReferrals()}
      renderItem={({ id, patientId, patientName, facilityName, chwName, urgency, followUpDate }) => (
        <ListRow
          title={patientName}
          details={[facilityName, chwName, t('dashboard.followUpWas', { date: formatDate(followUpDate) })]}
          leading={<Avatar name={patientName} />}
          onPress={() => navigation.navigate('ReferralDetail', { referralId: id, patientId })}
        >
          <View className="mt-1 flex-row">
            <UrgencyChip urgency={urgency} />
          </View>
        </ListRow>
      )}
    />
  );
}

export function UnreferredScreeningsScreen(): ReactElement {
  const { t } = useTranslation();
  const { formatDay } = useFormat();
  const openScreening = useScreeningLink();
  return (
    <NeedsActionList
      subtitle={t('dashboard.unreferredScreenings')}
      query={useUnreferredScreenings()}
      renderItem={({ id, patientId, patientName, chwName, urgency, redFlags, performedAt }) => (
        <ListRow
          title={patientName}
          details={[
            joinDetails(...redFlags.map((flag) => getFindingLabel(t, flag))),
            formatDay(performedAt),
            chwName,
          ]}
          leading={<Avatar name={patientName} />}
          onPress={() => openScreening(id, patientId)}
        >
          <View className="mt-1 flex-row">
            <UrgencyChip urgency={urgency} />
          </View>
        </ListRow>
      )}
    />
  );
}

export function UnsyncedChwsScreen({ navigation }: ScreenProps<'UnsyncedChws'>): ReactElement {
  const { t } = useTranslation();
  const { formatTimeAgo } = useFormat();
  return (
    <NeedsActionList
      subtitle={t('dashboard.unsyncedChws')}
      query={useUnsyncedChws()}
      renderItem={({ id, fullName, area, lastSyncedAt }) => (
        <ListRow
          title={fullName}
          details={[area, describeLastSync(t, formatTimeAgo, lastSyncedAt)]}
          leading={<Avatar name={fullName} />}
          onPress={() => navigation.navigate('ChwDetail', { userId: id })}
        />
      )}
    />
  );
}
