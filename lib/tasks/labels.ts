import type { TFunction } from 'i18next';

import type { Task } from '@/lib/records';

/** An empty `title` is rendered from the type, so that each reader sees it in their own language. */
export function getTaskTitle(t: TFunction, task: Pick<Task, 'title' | 'type' | 'referralId'>): string {
  if (task.title) return task.title;
  if (task.referralId) return t('tasks.referralFollowUp');
  if (task.type === 'visit') return t('tasks.homeVisit');
  return task.type === 'follow_up' ? t('tasks.types.follow_up') : t('tasks.task');
}
