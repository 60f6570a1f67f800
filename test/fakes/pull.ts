import type { PullResponse } from '@/lib/api/syncApi';
import { ENTITY_TYPES, type EntityType } from '@/lib/records';
import { TEMPLATES } from '@/test/templates';

import { createApiError, getOrganization, type FakeOrganization, type FakeStore, type User } from './store';
import { getVisibleCopy } from './visibility';

type ChangeType = keyof PullResponse['changes'];

/** What a cursor stands for: the JSON of every record that the phone has received, by `<type>/<id>`. */
interface Snapshot {
  epoch: number;
  visibilityKey: string;
  jsonByKey: Map<string, string>;
}

export type Snapshots = Map<string, Snapshot>;

export function assertCurrentEpoch(organization: FakeOrganization, snapshot: Snapshot | undefined): void {
  if (snapshot && snapshot.epoch !== organization.epoch) throw createApiError(410, 'server_restored');
}

function listVisibleJson(store: FakeStore, user: User): Map<string, string> {
  const organization = getOrganization(store, user);
  const jsonByKey = new Map<string, string>();
  for (const template of TEMPLATES) jsonByKey.set(`template/${template.id}`, JSON.stringify(template));
  for (const { orgId, id, fullName, role, area, status } of store.users.values()) {
    if (orgId === user.orgId)
      jsonByKey.set(`user/${id}`, JSON.stringify({ id, fullName, role, area, status }));
  }
  const viewer = organization.scope === 'own' ? { id: user.id, role: 'chw' as const } : user;
  for (const entityType of ENTITY_TYPES) {
    for (const record of organization.records[entityType].values()) {
      const copy = getVisibleCopy(organization, viewer, entityType, record);
      if (copy) jsonByKey.set(`${entityType}/${record.id}`, JSON.stringify(copy));
    }
  }
  return jsonByKey;
}

/** Answers with the difference between the cursor's snapshot and what `user` may see now. */
export function readPullPage(
  store: FakeStore,
  snapshots: Snapshots,
  user: User,
  cursor: string | null,
  pageSize: number,
): Omit<PullResponse, 'serverTime'> {
  const organization = getOrganization(store, user);
  const visibilityKey = `${user.id}/${user.role}/${organization.visibilityVersion}`;
  const snapshot = snapshots.get(cursor ?? '');
  assertCurrentEpoch(organization, snapshot);
  if (cursor !== null && snapshot?.visibilityKey !== visibilityKey)
    throw createApiError(410, 'visibility_changed');

  const visibleJson = listVisibleJson(store, user);
  const jsonByKey = new Map(snapshot?.jsonByKey);
  const removedKeys = [...jsonByKey.keys()].filter((key) => !visibleJson.has(key));
  const changedEntries = [...visibleJson].filter(([key, json]) => jsonByKey.get(key) !== json);
  const changes: Partial<Record<ChangeType, never[]>> = {};
  for (const key of removedKeys) jsonByKey.delete(key);
  for (const [key, json] of changedEntries.slice(0, pageSize)) {
    jsonByKey.set(key, json);
    (changes[key.split('/')[0] as ChangeType] ??= []).push(JSON.parse(json) as never);
  }

  const nextCursor = `cursor-${snapshots.size}`;
  snapshots.set(nextCursor, { epoch: organization.epoch, visibilityKey, jsonByKey });
  const remainingCount = changedEntries.length - pageSize;
  return {
    cursor: nextCursor,
    hasMore: remainingCount > 0,
    ...(remainingCount > 0 && { remainingCount }),
    scope: user.role === 'admin' ? organization.scope : 'own',
    changes,
    removals: removedKeys
      .map((key) => key.split('/'))
      .map(([entityType, id]) => ({ entityType: entityType as EntityType, id: id! })),
  };
}
