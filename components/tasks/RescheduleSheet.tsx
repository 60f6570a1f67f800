import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListCard } from '@/components/ui/Card';
import { IconCircle } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';
import { useToast } from '@/components/ui/Toast';
import { useFormat } from '@/hooks/format';
import { useLocalWrite } from '@/hooks/localData';
import { useServices } from '@/hooks/services';
import { useToday } from '@/hooks/today';
import { addCalendarDays, type CalendarDate } from '@/lib/dates';
import type { Task } from '@/lib/records';
import { updateTask } from '@/lib/tasks/commands';

/** Open while mounted. */
export function RescheduleSheet({ task, onClose }: { task: Task; onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const { DatePicker } = useServices();
  const { formatDate, formatWeekdayDate } = useFormat();
  const showToast = useToast();
  const today = useToday();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const { save } = useLocalWrite((workspace, dueDate: CalendarDate) =>
    updateTask(workspace, task.id, { dueDate }),
  );

  function rescheduleTask(dueDate: CalendarDate): void {
    onClose();
    save(dueDate, () =>
      showToast({
        message: t('tasks.rescheduled', { date: formatDate(dueDate) }),
        action: { label: t('common.undo'), onPress: () => save(task.dueDate) },
      }),
    );
  }

  if (isPickerOpen) {
    return (
      <DatePicker
        title={t('tasks.dueDate')}
        value={task.dueDate < today ? today : task.dueDate}
        minDate={today}
        onSelect={rescheduleTask}
        onCancel={onClose}
      />
    );
  }

  const shortcuts = [
    { label: t('common.today'), date: today },
    { label: t('common.tomorrow'), date: addCalendarDays(today, 1) },
    { label: t('tasks.nextWeek'), date: addCalendarDays(today, 7) },
  ].filter(({ date }) => date !== task.dueDate);

  return (
    <Sheet isOpen title={t('tasks.reschedule')} onClose={onClose}>
      <ListCard>
        {shortcuts.map(({ label, date }) => (
          <ListRow
            key={date}
            title={label}
            details={[formatWeekdayDate(date)]}
            leading={<IconCircle name="clock" />}
            onPress={() => rescheduleTask(date)}
          />
        ))}
        <ListRow
          title={t('tasks.otherDate')}
          leading={<IconCircle name="calendar" />}
          onPress={() => setIsPickerOpen(true)}
        />
      </ListCard>
    </Sheet>
  );
}
