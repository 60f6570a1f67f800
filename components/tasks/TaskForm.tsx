import { yupResolver } from '@hookform/resolvers/yup';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { PatientField } from '@/components/patients/PatientField';
import { Button } from '@/components/ui/Button';
import { ChoiceField } from '@/components/ui/ChoiceField';
import { DateField } from '@/components/ui/DateField';
import { FormField } from '@/components/ui/FormField';
import { SelectField } from '@/components/ui/SelectField';
import { StackScreen } from '@/components/ui/StackScreen';
import { TextField } from '@/components/ui/TextField';
import { useToast } from '@/components/ui/Toast';
import { useDiscardGuard } from '@/components/ui/useDiscardGuard';
import { useIsAdmin } from '@/hooks/account';
import { useLocalWrite } from '@/hooks/localData';
import { useMemberOptions } from '@/hooks/members';
import { useServices } from '@/hooks/services';
import { useToday } from '@/hooks/today';
import { TASK_TYPES, type Task } from '@/lib/records';
import { createTask, updateTask } from '@/lib/tasks/commands';
import { getTaskTitle } from '@/lib/tasks/labels';
import { createTaskSchema, isTitleRequired, type TaskFormValues } from '@/lib/tasks/schema';

interface TaskFormProps {
  /** The task to edit; absent for a new one. */
  task?: Task;
  /** A change updates the fields that the user has not edited. */
  initialValues: TaskFormValues;
}

export function TaskForm({ task, initialValues }: TaskFormProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const showToast = useToast();
  const isAdmin = useIsAdmin();
  const today = useToday();
  const assigneeOptions = useMemberOptions(
    ({ id, status }) => status === 'active' || id === task?.assigneeId,
  );
  const [newTaskId] = useState(useServices().createId);
  const { control, handleSubmit, formState } = useForm({
    resolver: yupResolver(createTaskSchema(t)),
    values: initialValues,
    resetOptions: { keepDirtyValues: true },
  });
  const allowLeaving = useDiscardGuard(formState.isDirty);
  const type = useWatch({ control, name: 'type' });
  const referralId = task?.referralId ?? null;

  const { save, isSaving } = useLocalWrite((workspace, values: TaskFormValues) => {
    const details = { ...values, notes: values.notes || null };
    return task
      ? updateTask(workspace, task.id, details)
      : createTask(workspace, { ...details, id: newTaskId });
  });
  const submitForm = handleSubmit((values) =>
    save(values, () => {
      allowLeaving();
      showToast({ message: t('common.saved') });
      navigation.goBack();
    }),
  );

  const typeOptions = TASK_TYPES.map((value) => ({ value, label: t(`tasks.types.${value}`) }));

  return (
    <StackScreen
      title={t(task ? 'tasks.edit' : 'tasks.new')}
      footer={<Button label={t('common.save')} icon="check" isBusy={isSaving} onPress={submitForm} />}
    >
      {referralId === null && (
        <FormField
          control={control}
          name="type"
          render={(field) => <ChoiceField label={t('tasks.type')} options={typeOptions} {...field} />}
        />
      )}
      <FormField
        control={control}
        name="title"
        render={(field) => (
          <TextField
            label={t('tasks.titleField')}
            isOptional={!isTitleRequired(type)}
            placeholder={isTitleRequired(type) ? undefined : getTaskTitle(t, { title: '', type, referralId })}
            {...field}
          />
        )}
      />
      {referralId === null && (
        <FormField
          control={control}
          name="patientId"
          render={(field) => <PatientField label={t('common.patient')} isOptional {...field} />}
        />
      )}
      {isAdmin && (
        <FormField
          control={control}
          name="assigneeId"
          render={(field) => <SelectField label={t('tasks.assignee')} options={assigneeOptions} {...field} />}
        />
      )}
      <FormField
        control={control}
        name="dueDate"
        render={(field) => <DateField label={t('tasks.dueDate')} minDate={today} {...field} />}
      />
      <FormField
        control={control}
        name="notes"
        render={(field) => <TextField label={t('common.notes')} isOptional multiline {...field} />}
      />
    </StackScreen>
  );
}
