import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ScreenProps } from '@/app/navigation/routes';
import { RescheduleSheet } from '@/components/tasks/RescheduleSheet';
import { TaskSummary } from '@/components/tasks/TaskSummary';
import { Button } from '@/components/ui/Button';
import { ListCard } from '@/components/ui/Card';
import { useConfirm } from '@/components/ui/ConfirmDialog';
import { IconCircle } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { ListRow } from '@/components/ui/ListRow';
import { QueryView } from '@/components/ui/QueryView';
import { StackScreen } from '@/components/ui/StackScreen';
import { useToast } from '@/components/ui/Toast';
import { useAccount } from '@/hooks/account';
import { useLocalWrite } from '@/hooks/localData';
import { usePatient } from '@/hooks/patients';
import { useTask, useTaskStatusActions } from '@/hooks/tasks';
import { getFullName } from '@/lib/patients/labels';
import { canEditTask, deleteTask } from '@/lib/tasks/commands';

export function TaskDetailScreen({ navigation, route }: ScreenProps<'TaskDetail'>): ReactElement {
  const { taskId, patientId } = route.params;
  const { t } = useTranslation();
  const { user } = useAccount();
  const confirm = useConfirm();
  const showToast = useToast();
  const taskQuery = useTask(taskId);
  const task = taskQuery.data;
  const patientQuery = usePatient(task?.patientId ?? patientId ?? null);
  const patient = patientQuery.data;
  const { closeTask, reopenTask, isSaving } = useTaskStatusActions(taskId);
  const deletion = useLocalWrite(deleteTask);
  const [isRescheduling, setIsRescheduling] = useState(false);

  const isEditable = task ? canEditTask(user, task) : false;
  const isPending = task?.status === 'pending';
  const isDownloading = task === null && patient === undefined;

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('tasks.delete'),
      message: t('tasks.deleteMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    navigation.goBack();
    deletion.save(taskId, () => showToast({ message: t('tasks.deleted') }));
  }

  const statusButton = isPending ? (
    <Button
      label={t('tasks.markDone')}
      icon="check"
      isBusy={isSaving}
      onPress={() => closeTask('done', navigation.goBack)}
    />
  ) : (
    <Button
      label={t('tasks.reopen')}
      icon="rotate-ccw"
      variant="secondary"
      isBusy={isSaving}
      onPress={reopenTask}
    />
  );

  return (
    <StackScreen
      title={t('tasks.task')}
      subtitle={patient ? getFullName(patient) : undefined}
      action={
        isEditable && (
          <IconButton
            icon="edit-2"
            label={t('tasks.edit')}
            variant="header"
            onPress={() => navigation.navigate('TaskForm', { taskId })}
          />
        )
      }
      footer={isEditable && statusButton}
    >
      <QueryView query={isDownloading ? { ...patientQuery, data: undefined } : taskQuery}>
        {(loadedTask) => <TaskSummary task={loadedTask} patient={patient} />}
      </QueryView>
      {isEditable && (
        <ListCard>
          {isPending && (
            <ListRow
              title={t('tasks.reschedule')}
              leading={<IconCircle name="clock" />}
              onPress={() => setIsRescheduling(true)}
            />
          )}
          {isPending && (
            <ListRow
              title={t('tasks.cancel')}
              leading={<IconCircle name="x" tone="neutral" />}
              onPress={() => closeTask('cancelled', navigation.goBack)}
            />
          )}
          <ListRow
            title={t('tasks.delete')}
            titleColor="danger"
            leading={<IconCircle name="trash-2" tone="danger" />}
            onPress={() => void confirmDeletion()}
          />
        </ListCard>
      )}
      {task && isRescheduling && <RescheduleSheet task={task} onClose={() => setIsRescheduling(false)} />}
    </StackScreen>
  );
}
