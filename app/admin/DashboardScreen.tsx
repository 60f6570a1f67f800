import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ChwFigureRow, rankUsers } from '@/components/dashboard/ChwFigureRow';
import { MetricChart } from '@/components/dashboard/MetricChart';
import type { Metric } from '@/components/dashboard/metrics';
import { NeedsActionCard } from '@/components/dashboard/NeedsActionCard';
import { SetupSteps } from '@/components/dashboard/SetupSteps';
import { FigureTiles } from '@/components/progress/FigureTiles';
import { RangeChips } from '@/components/progress/RangeChips';
import { SyncNotices } from '@/components/sync/SyncNotices';
import { ListCard } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { QueryView } from '@/components/ui/QueryView';
import { Section } from '@/components/ui/Section';
import { StaleDataChip } from '@/components/ui/StaleDataChip';
import { TabScreen } from '@/components/ui/TabScreen';
import { useAccount } from '@/hooks/account';
import { useDashboard } from '@/hooks/dashboard';
import type { Dashboard } from '@/lib/dashboard/types';
import { hasActivity, type RangeDays } from '@/lib/progress/figures';

const TOP_CHW_COUNT = 5;

export function DashboardScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { organization } = useAccount();
  const [rangeDays, setRangeDays] = useState<RangeDays>(30);
  const [metric, setMetric] = useState<Metric>('screeningsDone');
  const query = useDashboard(rangeDays);

  function renderTrends({ days, users }: Dashboard): ReactElement {
    const topUsers = rankUsers(users, metric).slice(0, TOP_CHW_COUNT);
    return (
      <>
        <MetricChart days={days} metric={metric} onMetricChange={setMetric} />
        <Section
          title={t('dashboard.byChw')}
          action={{
            label: t('common.seeAll'),
            onPress: () => navigation.navigate('ChwFigures', { rangeDays, metric }),
          }}
        >
          <ListCard>
            {topUsers.map((figures) => (
              <ChwFigureRow
                key={figures.userId}
                figures={figures}
                metric={metric}
                maxValue={topUsers[0]?.[metric] ?? 0}
              />
            ))}
          </ListCard>
        </Section>
      </>
    );
  }

  return (
    <TabScreen
      title={t('navigation.dashboard')}
      overline={organization.name}
      action={
        <IconButton
          icon="download"
          label={t('settings.export')}
          onPress={() => navigation.navigate('Export')}
        />
      }
    >
      <RangeChips value={rangeDays} onChange={setRangeDays} />
      <StaleDataChip staleSince={query.staleSince} />
      <QueryView query={query}>
        {(dashboard) => (
          <>
            {hasActivity(dashboard.totals) ? (
              <FigureTiles totals={dashboard.totals} previousTotals={dashboard.previousTotals} />
            ) : (
              <EmptyState icon="bar-chart-2" title={t('progress.empty')} message={t('dashboard.emptyHint')} />
            )}
            <SetupSteps />
            <NeedsActionCard counts={dashboard.needsAction} />
          </>
        )}
      </QueryView>
      <SyncNotices />
      {query.data && hasActivity(query.data.totals) && renderTrends(query.data)}
    </TabScreen>
  );
}
