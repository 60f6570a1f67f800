import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { FirstSyncGate } from '@/components/sync/FirstSyncGate';
import { ListCard } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconCircle } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { useFormat } from '@/hooks/format';
import { joinDetails } from '@/lib/i18n/format';
import { countDueTasks, type DayPlan, type TaskGroup } from '@/lib/tasks/queries';

import { DueTaskRow } from './DueTaskRow';

export function DayTasks({ plan }: { plan: DayPlan }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatNumber } = useFormat();
  const { overdue, dueToday, doneTodayCount, upcomingCount } = plan;
  const hasDoneTasks = doneTodayCount > 0;
  return (
    <>
      <TaskGroupSection title={t('tasks.overdue')} group={overdue} />
      <TaskGroupSection title={t('common.today')} group={dueToday} />
      {countDueTasks(plan) === 0 && (
        <FirstSyncGate>
          <EmptyState
            icon={hasDoneTasks ? 'check-circle' : 'sun'}
            title={t(hasDoneTasks ? 'today.allDone' : 'today.empty')}
            message={t('today.emptyHint')}
            action={{
              label: t('today.addTask'),
              icon: 'plus',
              onPress: () => navigation.navigate('TaskForm'),
            }}
          />
        </FirstSyncGate>
      )}
      <ListCard>
        <ListRow
          title={joinDetails(t('tasks.views.upcoming'), upcomingCount > 0 && formatNumber(upcomingCount))}
          leading={<IconCircle name="calendar" />}
          onPress={() => navigation.navigate('TaskList', { view: 'upcoming' })}
        />
        <ListRow
          title={t('tasks.views.finished')}
          leading={<IconCircle name="check-circle" />}
          onPress={() => navigation.navigate('TaskList', { view: 'finished' })}
        />
      </ListCard>
    </>
  );
}

function TaskGroupSection({ title, group }: { title: string; group: TaskGroup }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatNumber } = useFormat();
  if (group.totalCount === 0) return null;
  const seeAll = {
    label: t('common.seeAll'),
    onPress: () => navigation.navigate('TaskList', { view: 'due' }),
  };
  return (
    <Section
      title={joinDetails(title, formatNumber(group.totalCount))}
      action={group.totalCount > group.items.length ? seeAll : undefined}
    >
      <ListCard>
        {group.items.map((task) => (
          <DueTaskRow key={task.id} task={task} />
        ))}
      </ListCard>
    </Section>
  );
}
