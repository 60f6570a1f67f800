import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { ScreenProps } from '@/app/navigation/routes';
import { ChwFigureRow, rankUsers } from '@/components/dashboard/ChwFigureRow';
import { MetricChips } from '@/components/dashboard/MetricChart';
import { CardList } from '@/components/ui/CardList';
import { QueryFallback } from '@/components/ui/QueryView';
import { StackScreen } from '@/components/ui/StackScreen';
import { useDashboard } from '@/hooks/dashboard';

export function ChwFiguresScreen({ route }: ScreenProps<'ChwFigures'>): ReactElement {
  const { t } = useTranslation();
  const { rangeDays } = route.params;
  const [metric, setMetric] = useState(route.params.metric);
  const query = useDashboard(rangeDays);
  const users = rankUsers(query.data?.users ?? [], metric);
  return (
    <StackScreen
      title={t('dashboard.byChw')}
      subtitle={t('common.dayCount', { count: rangeDays })}
      isScrollable={false}
    >
      <CardList
        header={
          <View className="py-3">
            <MetricChips metric={metric} onMetricChange={setMetric} />
          </View>
        }
        items={users}
        getKey={(figures) => figures.userId}
        renderItem={(figures) => (
          <ChwFigureRow figures={figures} metric={metric} maxValue={users[0]?.[metric] ?? 0} />
        )}
        empty={<QueryFallback query={query} />}
      />
    </StackScreen>
  );
}
