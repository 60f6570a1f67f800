import type { UseMutationResult, UseQueryResult } from '@tanstack/react-query';

import type { components } from '@/lib/api/schema.generated';
import type { Role } from '@/lib/records';
import { buildRoster, type IssuedInvite, type ManagedUser, type RosterEntry } from '@/lib/users/roster';

import { useOfflineCopy, type QueryWithOfflineCopy } from './offlineCopy';
import { useRemoteQuery, useRemoteWrite } from './remoteData';

type Schemas = components['schemas'];
type Write<Input, Result> = UseMutationResult<Result, Error, Input>;

export function useRoster(): QueryWithOfflineCopy<RosterEntry[]> {
  const query = useRemoteQuery(['roster'], async (api) => {
    const [{ users }, { invites }] = await Promise.all([
      api.request((client) => client.GET('/users')),
      api.request((client) => client.GET('/invites')),
    ]);
    return buildRoster(users, invites);
  });
  return useOfflineCopy('roster', query);
}

export function useManagedUser(id: string): UseQueryResult<ManagedUser> {
  return useRemoteQuery(['user', id], (api) =>
    api.request((client) => client.GET('/users/{id}', { params: { path: { id } } })),
  );
}

export function useInviteCreation(): Write<Schemas['InviteRequest'], IssuedInvite> {
  return useRemoteWrite((api, body) => api.request((client) => client.POST('/invites', { body })));
}

export function useInviteActions(id: string): {
  resend: Write<void, IssuedInvite>;
  revoke: Write<void, void>;
} {
  const params = { path: { id } };
  return {
    resend: useRemoteWrite((api) => api.request((client) => client.POST('/invites/{id}/resend', { params }))),
    revoke: useRemoteWrite((api) => api.request((client) => client.POST('/invites/{id}/revoke', { params }))),
  };
}

export type AccountChange = 'deactivate' | 'reactivate' | 'revoke-sessions' | Role;

/** A role as the change makes that the user's role. */
export function useAccountChange(id: string): Write<AccountChange, unknown> {
  const params = { path: { id } };
  return useRemoteWrite((api, change) =>
    api.request<unknown>((client) =>
      change === 'admin' || change === 'chw'
        ? client.POST('/users/{id}/change-role', { params, body: { role: change } })
        : client.POST(`/users/{id}/${change}`, { params }),
    ),
  );
}

export function useResetCodeCreation(id: string): Write<void, Schemas['ResetCode']> {
  return useRemoteWrite((api) =>
    api.request((client) => client.POST('/users/{id}/reset-code', { params: { path: { id } } })),
  );
}

export function useReassignment(
  id: string,
): Write<Schemas['ReassignPatientsRequest'], Schemas['ReassignPatientsResponse']> {
  return useRemoteWrite((api, body) =>
    api.request((client) => client.POST('/users/{id}/reassign-patients', { params: { path: { id } }, body })),
  );
}
