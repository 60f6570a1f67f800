import type { UseMutationResult } from '@tanstack/react-query';
import { useEffect } from 'react';

import type { components } from '@/lib/api/schema.generated';
import type { Account } from '@/lib/session/account';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { updateUser } from '@/store/sessionSlice';

import { useAccount } from './account';
import { useMembers } from './members';
import { useRemoteWrite } from './remoteData';
import { useUserSession } from './session';
import { useSyncStatus } from './sync';

type ProfileChanges = components['schemas']['ProfileUpdateRequest'];

export function useProfileUpdate(): UseMutationResult<Account['user'], Error, ProfileChanges> {
  const dispatch = useAppDispatch();
  return useRemoteWrite(async (api, body: ProfileChanges) => {
    const user = await api.request((client) => client.PATCH('/me', { body }));
    dispatch(updateUser(user));
    return user;
  });
}

/** Saves a language chosen offline to the profile, and takes over a role or name changed on the server. */
export function useProfileSync(): void {
  const { user } = useAccount();
  const { api } = useUserSession();
  const dispatch = useAppDispatch();
  const { lastSyncAt, phase } = useSyncStatus();
  const language = useAppSelector((state) => state.language.chosen) ?? user.language;
  const member = useMembers().data?.find(({ id }) => id === user.id);

  const isLanguageUnsaved = language !== user.language;
  const isAccountStale =
    member !== undefined && (member.role !== user.role || member.fullName !== user.fullName);
  const isConnected = phase === 'idle' && lastSyncAt !== null;

  useEffect(() => {
    if (!isConnected || !(isLanguageUnsaved || isAccountStale)) return;
    api
      .request((client) =>
        isLanguageUnsaved ? client.PATCH('/me', { body: { language } }) : client.GET('/me'),
      )
      .then((currentUser) => dispatch(updateUser(currentUser)))
      // The effect runs again after the next sync.
      .catch(() => undefined);
  }, [api, dispatch, language, isConnected, isLanguageUnsaved, isAccountStale]);
}
