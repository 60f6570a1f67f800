import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconCircle, type IconName } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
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
  /** Lines under the title, such as the patient's name. With them, the status moves under the text. */
  details?: (string | null | false)[];
  action?: ReactNode;
  /** Replaces opening the task. */
  onPress?: () => void;
}

export function TaskRow({ task, details, action, onPress }: TaskRowProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDate } = useFormat();
  const dueText = t('tasks.dueOn', { date: formatDate(task.dueDate) });
  const rowProps = {
    title: getTaskTitle(t, task),
    leading: <TaskIcon task={task} />,
    action,
    onPress: onPress ?? (() => navigation.navigate('TaskDetail', { taskId: task.id })),
  };

  if (!details) return <ListRow {...rowProps} details={[dueText]} status={<TaskStatusChip task={task} />} />;
  return (
    <ListRow {...rowProps} details={details}>
      <View className="mt-1 flex-row flex-wrap items-center gap-x-2 gap-y-1">
        <TaskStatusChip task={task} />
        <Text variant="secondary" className="max-w-full">
          {formatDate(task.dueDate)}
        </Text>
      </View>
    </ListRow>
  );
}
