import type { Session } from '@/lib/api/authApi';
import { ApiError, type ErrorCode } from '@/lib/api/errors';
import type { PushResult } from '@/lib/api/syncApi';
import type { EntityType, RecordsByType } from '@/lib/records';

export type User = Session['user'];

export interface FakeOrganization {
  profile: Session['organization'];
  records: { [Type in EntityType]: Map<string, RecordsByType[Type]> };
  /** Who a patient was assigned to before, by patient ID. */
  formerChwIds: Map<string, string[]>;
  deletedIds: Set<string>;
  receipts: Map<string, PushResult>;
  lastPatientNumber: number;
  epoch: number;
  visibilityVersion: number;
  scope: 'full' | 'own';
}

export interface FakeStore {
  organizations: Map<string, FakeOrganization>;
  users: Map<string, User>;
  passwords: Map<string, string>;
  /** User IDs by token. */
  accessTokens: Map<string, string>;
  refreshTokens: Map<string, string>;
  invites: Map<string, Pick<User, 'orgId' | 'email' | 'area'>>;
  /** User IDs by code. */
  resetCodes: Map<string, string>;
}

export function createStore(): FakeStore {
  return {
    organizations: new Map(),
    users: new Map(),
    passwords: new Map(),
    accessTokens: new Map(),
    refreshTokens: new Map(),
    invites: new Map(),
    resetCodes: new Map(),
  };
}

export function addOrganization(store: FakeStore, profile: FakeOrganization['profile']): FakeOrganization {
  const organization: FakeOrganization = {
    profile,
    records: {
      facility: new Map(),
      patient: new Map(),
      screening: new Map(),
      referral: new Map(),
      task: new Map(),
    },
    formerChwIds: new Map(),
    deletedIds: new Set(),
    receipts: new Map(),
    lastPatientNumber: 0,
    epoch: 0,
    visibilityVersion: 0,
    scope: 'full',
  };
  store.organizations.set(profile.id, organization);
  return organization;
}

export function getOrganization(store: FakeStore, user: Pick<User, 'orgId'>): FakeOrganization {
  return store.organizations.get(user.orgId)!;
}

export function createApiError(
  status: number,
  code: ErrorCode,
  fields?: Record<string, ErrorCode>,
): ApiError {
  return new ApiError(status, { code, message: `The fake backend answered ${code}.`, fields });
}

/** Copies a value as the network would, so that the fake and the app share no object. */
export function cloneJson<Value>(value: Value): Value {
  return JSON.parse(JSON.stringify(value));
}
