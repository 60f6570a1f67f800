import { randomUUID } from 'node:crypto';

import { NetworkError } from '@/lib/api/errors';
import type { PushItem, PushRequest, SyncApi } from '@/lib/api/syncApi';
import { ENTITY_TYPES, type EntityType, type RecordsByType, type SyncedRecord } from '@/lib/records';
import type { Clock } from '@/lib/services/clock';
import type { RecordLists } from '@/lib/sync/serverChanges';
import { ADMIN_ID, CHW_ID } from '@/test/factories';

import { addUser, createFakeAuthApi, createSession, normalizeCode, revokeSessions } from './authApi';
import { createFakeFetch } from './http';
import { assertCurrentEpoch, readPullPage, type Snapshots } from './pull';
import { pushItem, type Verdict } from './push';
import { addOrganization, cloneJson, createApiError, createStore, getOrganization, type User } from './store';

export const FAKE_PASSWORD = 'correct horse battery';

/** `lost_response` applies the request and then times out. The others reject it before it has any effect. */
export type SyncFault = 'timeout' | 'unreachable' | 'server_error' | 'lost_response';

export type FakeBackend = ReturnType<typeof createFakeBackend>;

/** An in-memory server with one organization, its `admin` and its `chw`. */
export function createFakeBackend({ clock = { now: () => new Date() } }: { clock?: Clock } = {}) {
  const store = createStore();
  const snapshots: Snapshots = new Map();
  const organization = addOrganization(store, {
    id: randomUUID(),
    name: 'Afya Mtaani',
    country: 'KE',
    timeZone: 'Africa/Nairobi',
  });
  const orgId = organization.profile.id;

  function createUser(overrides: Partial<User> = {}): User {
    const id = overrides.id ?? randomUUID();
    const defaults = {
      id,
      orgId,
      role: 'chw',
      fullName: 'Peter Otieno',
      email: `${id}@example.org`,
      area: 'Kibera',
      status: 'active',
      language: 'en',
    } as const;
    return addUser(store, { ...defaults, ...overrides }, FAKE_PASSWORD);
  }

  /** Tests assign to these. */
  const controls = {
    /** Applies to every sync request until it is set back to null. */
    fault: null as SyncFault | null,
    pageSize: 2_000,
    /** Returns a result to use in place of the item's own, such as a 409. */
    overrideResult: null as ((item: PushItem) => Verdict | undefined) | null,
  };
  const requests: { userId: string; push?: PushRequest }[] = [];

  async function respond<Body>(userId: string, handle: (user: User, serverTime: string) => Body) {
    const { fault } = controls;
    const user = store.users.get(userId)!;
    if (fault === 'timeout' || fault === 'unreachable') throw new NetworkError(fault);
    if (fault === 'server_error') throw createApiError(500, 'server_error');
    if (user.status === 'inactive') throw createApiError(403, 'account_deactivated');
    const serverTime = clock.now().toISOString();
    const body = cloneJson({ ...handle(user, serverTime), serverTime });
    if (fault === 'lost_response') throw new NetworkError('timeout');
    return body;
  }

  function createSyncApi(userId: string): SyncApi {
    return {
      push(request) {
        const { cursor, items } = cloneJson(request);
        requests.push({ userId, push: request });
        return respond(userId, (user, serverTime) => {
          assertCurrentEpoch(getOrganization(store, user), snapshots.get(cursor ?? ''));
          const results = items.map((item) => {
            const verdict = controls.overrideResult?.(item);
            return verdict ? { ...verdict, id: item.id } : pushItem(store, user, item, serverTime);
          });
          return { results };
        });
      },
      pull(cursor) {
        requests.push({ userId });
        return respond(userId, (user) => readPullPage(store, snapshots, user, cursor, controls.pageSize));
      },
    };
  }

  const createAuthApi = (userId?: string) => createFakeAuthApi(store, userId);

  return {
    store,
    organization,
    controls,
    /** Every sync request received, including the failed ones. */
    requests,
    admin: createUser({
      id: ADMIN_ID,
      role: 'admin',
      fullName: 'Naomi Achieng',
      email: 'naomi@example.org',
      area: null,
    }),
    chw: createUser({ id: CHW_ID, fullName: 'Grace Wanjiru', email: 'grace@example.org' }),
    createUser,
    createAuthApi,
    createSyncApi,
    fetch: createFakeFetch(store, { createAuthApi, createSyncApi }),
    createSession: (userId: string) => createSession(store, userId),
    revokeSessions: (userId: string) => revokeSessions(store, userId),
    expireAccessTokens: () => store.accessTokens.clear(),

    /** Returns the invite's code. */
    createInvite(email: string, inviteOrgId = orgId): string {
      const code = normalizeCode(randomUUID()).slice(0, 12);
      store.invites.set(code, { orgId: inviteOrgId, email, area: null });
      return code;
    },
    /** Adds or replaces records, as another phone's sync would. */
    seedRecords(recordLists: RecordLists): void {
      for (const entityType of ENTITY_TYPES) {
        const records: Map<string, SyncedRecord> = organization.records[entityType];
        for (const record of recordLists[entityType] ?? []) records.set(record.id, cloneJson(record));
      }
    },
    listRecords<Type extends EntityType>(entityType: Type): RecordsByType[Type][] {
      return [...organization.records[entityType].values()];
    },
    reassignPatient(patientId: string, toChwId: string): void {
      const { records, formerChwIds } = [...store.organizations.values()].find((each) =>
        each.records.patient.has(patientId),
      )!;
      const patient = records.patient.get(patientId)!;
      formerChwIds.set(patientId, [...(formerChwIds.get(patientId) ?? []), patient.assignedChwId]);
      records.patient.set(patientId, { ...patient, assignedChwId: toChwId });
      for (const task of records.task.values()) {
        if (
          task.patientId === patientId &&
          task.assigneeId === patient.assignedChwId &&
          task.status === 'pending'
        ) {
          records.task.set(task.id, { ...task, assigneeId: toChwId });
        }
      }
    },
    /** Returns the function that restores the backup and changes the epoch. */
    createBackup(): () => void {
      const { records, receipts, deletedIds } = organization;
      const backup = {
        records: Object.fromEntries(
          ENTITY_TYPES.map((type) => [type, new Map<string, SyncedRecord>(records[type])]),
        ),
        receipts: new Map(receipts),
        deletedIds: new Set(deletedIds),
      };
      return () => void Object.assign(organization, backup, { epoch: organization.epoch + 1 });
    },
  };
}
