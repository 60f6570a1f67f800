import type { UseQueryResult } from '@tanstack/react-query';
import { useCallback } from 'react';

import { listMembers } from '@/lib/members/queries';
import type { Member } from '@/lib/records';

import { useLocalQuery } from './localData';

/** Every user of the organization, of either role and any status, by name. */
export function useMembers(): UseQueryResult<Member[]> {
  return useLocalQuery(['members'], listMembers);
}

/** The returned function gives an empty name for a user whom this phone has not downloaded yet. */
export function useMemberName(): (userId: string) => string {
  const { data: members } = useMembers();
  return useCallback((userId) => members?.find(({ id }) => id === userId)?.fullName ?? '', [members]);
}
