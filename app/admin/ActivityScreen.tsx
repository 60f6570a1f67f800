import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ActivityFilters } from '@/components/activity/ActivityFilters';
import { ActivityRow } from '@/components/activity/ActivityRow';
import { EmptyState } from '@/components/ui/EmptyState';
import { QueryList } from '@/components/ui/QueryList';
import { StaleDataChip } from '@/components/ui/StaleDataChip';
import { TabScreen } from '@/components/ui/TabScreen';
import { useActivity, type ActivityFilter } from '@/hooks/activity';

export function ActivityScreen(): ReactElement {
  const { t } = useTranslation();
  const [filter, setFilter] = useState<ActivityFilter>({});
  const query = useActivity(filter);
  return (
    <TabScreen title={t('navigation.activity')} isScrollable={false}>
      <QueryList
        query={query}
        header={
          <View className="gap-2 py-3">
            <ActivityFilters filter={filter} onChange={setFilter} />
            <StaleDataChip staleSince={query.staleSince} />
          </View>
        }
        renderItem={(entry) => <ActivityRow entry={entry} />}
        empty={
          <EmptyState icon="search" title={t('common.noMatches')} message={t('activity.noMatchesHint')} />
        }
      />
    </TabScreen>
  );
}
