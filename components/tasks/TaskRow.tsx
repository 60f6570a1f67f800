import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconCircle, type IconName } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { useFormat } from '@/hooks/format';
import { useToday } from '@/hooks/today';
import type { Task, TaskType } from '@/lib/records';
import { getTaskTitle } from '@/lib/tasks/labels';
import { countOverdueDays } from '@/lib/tasks/rules';

import { TaskStatusChip } from './TaskStatusChip';

const TYPE_ICONS: Record<TaskType, IconName> = { visit: 'home', follow_up: 'send', other: 'check-square' };

export function TaskIcon({ task }: { task: Task }): ReactElement {
  const isOverdue = countOverdueDays(task, useToday()) > 0;
  return <IconCircle name={TYPE_ICONS[task.type]} tone={isOverdue ? 'danger' : 'primary'} />;
}

interface TaskRowProps {
  task: Task;
  /** Lines above the due date, such as the patient's name. */
  details?: (string | null | false)[];
  action?: ReactNode;
  /** Replaces opening the task. */
  onPress?: () => void;
}

export function TaskRow({ task, details = [], action, onPress }: TaskRowProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDate } = useFormat();
  return (
    <ListRow
      title={getTaskTitle(t, task)}
      details={[...details, t('tasks.dueOn', { date: formatDate(task.dueDate) })]}
      leading={<TaskIcon task={task} />}
      status={<TaskStatusChip task={task} />}
      action={action}
      onPress={onPress ?? (() => navigation.navigate('TaskDetail', { taskId: task.id }))}
    />
  );
}
