import type { UseInfiniteQueryResult, UseQueryResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useToast } from '@/components/ui/Toast';
import { readRecord } from '@/lib/db/recordStore';
import type { Task, TaskStatus } from '@/lib/records';
import { setTaskStatus } from '@/lib/tasks/commands';
import { fetchTaskPage } from '@/lib/tasks/directory';
import { listTasks, readDayPlan, type DayPlan, type TaskFilter, type TaskItem } from '@/lib/tasks/queries';

import { useAccount } from './account';
import { useDirectoryList } from './directory';
import { useLocalQuery, useLocalWrite } from './localData';
import { useLocalSnapshot } from './localSnapshot';
import { useServices } from './services';
import { useToday } from './today';

export function useDayPlan(): UseQueryResult<DayPlan> {
  const { user } = useAccount();
  const today = useToday();
  return useLocalQuery(['tasks', 'dayPlan', today], (database) => readDayPlan(database, user.id, today));
}

export function useTaskList(filter: TaskFilter): UseInfiniteQueryResult<TaskItem[]> {
  return useDirectoryList<TaskItem>(
    ['tasks', 'list', filter],
    (database, page) => listTasks(database, filter, page),
    ({ api, workspace }, cursor) => fetchTaskPage(api, workspace, filter, cursor),
  );
}

export function useTask(taskId: string): UseQueryResult<Task | null> {
  return useLocalQuery(['tasks', 'record', taskId], (database) => readRecord(database, 'task', taskId));
}

export function useTaskSnapshot(taskId: string): UseQueryResult<Task | null> {
  return useLocalSnapshot(['task', taskId], (database) => readRecord(database, 'task', taskId));
}

interface TaskStatusActions {
  /** Shows a toast with Undo. */
  closeTask(status: 'done' | 'cancelled', onSaved?: () => void): void;
  reopenTask(): void;
  isSaving: boolean;
}

export function useTaskStatusActions(taskId: string): TaskStatusActions {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const showToast = useToast();
  const { save, isSaving } = useLocalWrite((workspace, input: { taskId: string; status: TaskStatus }) =>
    setTaskStatus(workspace, input.taskId, input.status),
  );
  // `taskId` is part of the input because a recycled list row can show another task by the time of Undo.
  const reopenTask = (): void => save({ taskId, status: 'pending' });

  return {
    isSaving,
    reopenTask,
    closeTask(status, onSaved) {
      save({ taskId, status }, () => {
        if (status === 'done') haptics.notifySuccess();
        showToast({
          message: t(status === 'done' ? 'tasks.markedDone' : 'tasks.cancelled'),
          action: { label: t('common.undo'), onPress: reopenTask },
        });
        onSaved?.();
      });
    },
  };
}
