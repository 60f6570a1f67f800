import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { ScreenProps } from '@/app/navigation/routes';
import { PartialListBanner } from '@/components/patients/PartialListBanner';
import { FirstSyncGate } from '@/components/sync/FirstSyncGate';
import { CompleteTaskButton } from '@/components/tasks/CompleteTaskButton';
import { TaskRow } from '@/components/tasks/TaskRow';
import { EmptyState } from '@/components/ui/EmptyState';
import { FilterChips } from '@/components/ui/FilterChips';
import { FloatingButton } from '@/components/ui/FloatingButton';
import type { Option } from '@/components/ui/option';
import { QueryList } from '@/components/ui/QueryList';
import { StackScreen } from '@/components/ui/StackScreen';
import { useAccount, useIsAdmin } from '@/hooks/account';
import { useMemberName } from '@/hooks/members';
import { useTaskList } from '@/hooks/tasks';
import { useToday } from '@/hooks/today';
import { TASK_STATUSES } from '@/lib/records';
import type { TaskItem, TaskView } from '@/lib/tasks/queries';

const CHW_VIEWS = ['due', 'upcoming', 'finished'] as const;

/** A CHW's own tasks, or the whole organization's for an admin. */
export function TaskListScreen({ navigation, route }: ScreenProps<'TaskList'>): ReactElement {
  const { t } = useTranslation();
  const { user } = useAccount();
  const isAdmin = useIsAdmin();
  const getMemberName = useMemberName();
  const [view, setView] = useState<TaskView>(route.params?.view ?? (isAdmin ? 'pending' : 'due'));
  const assigneeId = isAdmin ? route.params?.assigneeId : user.id;
  const list = useTaskList({ view, today: useToday(), assigneeId });

  const viewOptions: Option<TaskView>[] = isAdmin
    ? TASK_STATUSES.map((value) => ({ value, label: t(`tasks.statuses.${value}`) }))
    : CHW_VIEWS.map((value) => ({ value, label: t(`tasks.views.${value}`) }));

  function renderTask(task: TaskItem): ReactElement {
    return (
      <TaskRow
        task={task}
        details={[
          task.patientName,
          isAdmin && t('tasks.assignedTo', { name: getMemberName(task.assigneeId) }),
        ]}
        action={!isAdmin && task.status === 'pending' && <CompleteTaskButton task={task} />}
      />
    );
  }

  return (
    <StackScreen
      title={t('tasks.title')}
      subtitle={isAdmin && assigneeId ? getMemberName(assigneeId) : undefined}
      isScrollable={false}
      floatingButton={
        <FloatingButton
          icon="plus"
          label={t('tasks.new')}
          onPress={() => navigation.navigate('TaskForm', { assigneeId })}
        />
      }
    >
      <View className="gap-2 px-4 pb-2 pt-3">
        <FilterChips options={viewOptions} value={view} onChange={setView} />
        <PartialListBanner />
      </View>
      <QueryList
        key={view}
        query={list}
        renderItem={renderTask}
        empty={
          <FirstSyncGate>
            <EmptyState icon="check-square" title={t('tasks.empty')} message={t('tasks.emptyHint')} />
          </FirstSyncGate>
        }
      />
    </StackScreen>
  );
}
