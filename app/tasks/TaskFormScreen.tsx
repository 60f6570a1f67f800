import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ScreenProps } from '@/app/navigation/routes';
import { TaskForm } from '@/components/tasks/TaskForm';
import { QueryView } from '@/components/ui/QueryView';
import { StackScreen } from '@/components/ui/StackScreen';
import { useAccount, useIsAdmin } from '@/hooks/account';
import { useMembers } from '@/hooks/members';
import { usePatient } from '@/hooks/patients';
import { useTaskSnapshot } from '@/hooks/tasks';
import { useToday } from '@/hooks/today';
import { getActiveMemberId } from '@/lib/members/rules';

export function TaskFormScreen({ route }: ScreenProps<'TaskForm'>): ReactElement {
  const { taskId, patientId = null, assigneeId } = route.params ?? {};
  return taskId ? <EditTask taskId={taskId} /> : <NewTask patientId={patientId} assigneeId={assigneeId} />;
}

function NewTask({ patientId, assigneeId }: { patientId: string | null; assigneeId?: string }): ReactElement {
  const { user } = useAccount();
  const isAdmin = useIsAdmin();
  const today = useToday();
  const { data: patient } = usePatient(patientId);
  const { data: members } = useMembers();
  const defaultAssigneeId = isAdmin
    ? getActiveMemberId(members ?? [], assigneeId ?? patient?.assignedChwId)
    : user.id;
  return (
    <TaskForm
      initialValues={{
        type: 'visit',
        title: '',
        dueDate: today,
        patientId,
        assigneeId: defaultAssigneeId,
        notes: '',
      }}
    />
  );
}

function EditTask({ taskId }: { taskId: string }): ReactElement {
  const { t } = useTranslation();
  const query = useTaskSnapshot(taskId);
  if (!query.data) {
    return (
      <StackScreen title={t('tasks.edit')}>
        <QueryView query={query}>{() => null}</QueryView>
      </StackScreen>
    );
  }
  const { type, title, dueDate, patientId, assigneeId, notes } = query.data;
  return (
    <TaskForm
      task={query.data}
      initialValues={{ type, title, dueDate, patientId, assigneeId, notes: notes ?? '' }}
    />
  );
}
