import type { UseQueryResult } from '@tanstack/react-query';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import type { Option } from '@/components/ui/option';
import { describeMember } from '@/lib/members/labels';
import { listMembers } from '@/lib/members/queries';
import type { Member } from '@/lib/records';

import { useLocalQuery } from './localData';

/** Every user of the organization, of either role and any status, by name. */
export function useMembers(): UseQueryResult<Member[]> {
  return useLocalQuery(['members'], listMembers);
}

/** The members who match `isOffered`, as the options of a picker. */
export function useMemberOptions(isOffered: (member: Member) => boolean): Option<string>[] {
  const { t } = useTranslation();
  const { data: members = [] } = useMembers();
  return members
    .filter(isOffered)
    .map((member) => ({ value: member.id, label: member.fullName, description: describeMember(t, member) }));
}

/** The returned function gives an empty name for a user whom this phone has not downloaded yet. */
export function useMemberName(): (userId: string) => string {
  const { data: members } = useMembers();
  return useCallback((userId) => members?.find(({ id }) => id === userId)?.fullName ?? '', [members]);
}
