import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ScreenProps } from '@/app/navigation/routes';
import { AccountSection } from '@/components/chws/AccountSection';
import { UserStatusChip } from '@/components/chws/RosterRow';
import { MetricChart } from '@/components/dashboard/MetricChart';
import type { Metric } from '@/components/dashboard/metrics';
import { FigureTiles } from '@/components/progress/FigureTiles';
import { RangeChips } from '@/components/progress/RangeChips';
import { ActionTiles } from '@/components/ui/ActionTiles';
import { ListCard } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListRow } from '@/components/ui/ListRow';
import { QueryView } from '@/components/ui/QueryView';
import { StackScreen } from '@/components/ui/StackScreen';
import { useDashboard } from '@/hooks/dashboard';
import { useFormat } from '@/hooks/format';
import { useMemberName } from '@/hooks/members';
import { useManagedUser } from '@/hooks/users';
import { describeMember } from '@/lib/members/labels';
import { hasActivity, type RangeDays } from '@/lib/progress/figures';
import { describeLastSync } from '@/lib/users/labels';

export function ChwDetailScreen({ navigation, route }: ScreenProps<'ChwDetail'>): ReactElement {
  const { t } = useTranslation();
  const { formatTimeAgo } = useFormat();
  const { userId } = route.params;
  const query = useManagedUser(userId);
  const storedName = useMemberName()(userId);

  return (
    <StackScreen
      title={query.data?.fullName ?? storedName}
      subtitle={query.data && describeMember(t, query.data)}
    >
      <QueryView query={query}>
        {(user) => (
          <>
            <ListCard>
              <ListRow
                title={t('chws.patientCount', { count: user.activePatientCount })}
                details={[describeLastSync(t, formatTimeAgo, user.lastSyncedAt)]}
                status={<UserStatusChip user={user} />}
              />
              <ListRow title={t('auth.email')} details={[user.email]} />
            </ListCard>
            <ActionTiles
              actions={[
                {
                  icon: 'users',
                  label: t('navigation.patients'),
                  onPress: () => navigation.navigate('PatientList', { assignedChwId: userId }),
                },
                {
                  icon: 'check-square',
                  label: t('settings.tasks'),
                  onPress: () => navigation.navigate('TaskList', { assigneeId: userId }),
                },
                {
                  icon: 'repeat',
                  label: t('chws.reassign'),
                  onPress: () => navigation.navigate('ReassignPatients', { userId }),
                },
              ]}
            />
            <ChwFigures userId={userId} />
            <AccountSection user={user} />
          </>
        )}
      </QueryView>
    </StackScreen>
  );
}

function ChwFigures({ userId }: { userId: string }): ReactElement {
  const { t } = useTranslation();
  const [rangeDays, setRangeDays] = useState<RangeDays>(30);
  const [metric, setMetric] = useState<Metric>('screeningsDone');
  return (
    <>
      <RangeChips value={rangeDays} onChange={setRangeDays} />
      <QueryView query={useDashboard(rangeDays, userId)}>
        {({ totals, previousTotals, days }) =>
          hasActivity(totals) ? (
            <>
              <FigureTiles totals={totals} previousTotals={previousTotals} />
              <MetricChart days={days} metric={metric} onMetricChange={setMetric} />
            </>
          ) : (
            <EmptyState icon="bar-chart-2" title={t('progress.empty')} />
          )
        }
      </QueryView>
    </>
  );
}
