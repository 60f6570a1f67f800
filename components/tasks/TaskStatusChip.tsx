import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { StatusChip } from '@/components/ui/StatusChip';
import { useToday } from '@/hooks/today';
import type { Task } from '@/lib/records';
import { countOverdueDays } from '@/lib/tasks/rules';

export function TaskStatusChip({ task }: { task: Pick<Task, 'status' | 'dueDate'> }): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const overdueDayCount = countOverdueDays(task, today);

  if (task.status === 'done')
    return <StatusChip label={t('tasks.statuses.done')} tone="primary" icon="check" />;
  if (task.status === 'cancelled') {
    return <StatusChip label={t('tasks.statuses.cancelled')} tone="neutral" icon="x" />;
  }
  if (overdueDayCount > 0) {
    return (
      <StatusChip label={t('tasks.daysLate', { count: overdueDayCount })} tone="danger" icon="alert-circle" />
    );
  }
  if (task.dueDate === today) return <StatusChip label={t('tasks.dueToday')} tone="warning" icon="clock" />;
  return <StatusChip label={t('tasks.statuses.pending')} tone="info" icon="calendar" />;
}
