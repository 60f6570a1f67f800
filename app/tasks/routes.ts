import type { TaskView } from '@/lib/tasks/queries';

import { TaskDetailScreen } from './TaskDetailScreen';
import { TaskFormScreen } from './TaskFormScreen';
import { TaskListScreen } from './TaskListScreen';

export type TaskParamList = {
  TaskList: { view?: TaskView; assigneeId?: string } | undefined;
  TaskForm: { taskId?: string; patientId?: string; assigneeId?: string } | undefined;
  /** With `patientId`, a task that a large organization's admin does not hold yet is downloaded. */
  TaskDetail: { taskId: string; patientId?: string };
};

export const TASK_SCREENS = {
  TaskList: TaskListScreen,
  TaskForm: TaskFormScreen,
  TaskDetail: TaskDetailScreen,
};
