import type { ParseKeys, TFunction } from 'i18next';

import type { components } from '@/lib/api/schema.generated';

export type ActivityEntry = components['schemas']['ActivityEntry'];
export type ActivityAction = ActivityEntry['action'];

export const ACTIVITY_ACTIONS: ActivityAction[] = [
  'created',
  'updated',
  'status_changed',
  'deleted',
  'reassigned',
  'exported',
  'invited',
  'invite_revoked',
  'joined',
  'signed_in',
  'role_changed',
  'password_changed',
  'reset_code_issued',
  'sessions_revoked',
];

/** An entry's status, role or dataset is more specific than its action, so it picks the sentence. */
export function describeActivity(t: TFunction, entry: ActivityEntry): string {
  const values = { user: entry.userName, subject: entry.subjectName ?? t('activity.deletedRecord') };
  const key = `activity.sentences.${entry.entityType}.${entry.status ?? entry.action}` as ParseKeys;
  return t(key, { ...values, defaultValue: t('activity.otherSentence', values) });
}
