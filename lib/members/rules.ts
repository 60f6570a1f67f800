import type { Member } from '@/lib/records';

/** Returns `userId` if that user can be given work, and otherwise the empty value of a form field. */
export function getActiveMemberId(members: Member[], userId: string | undefined): string {
  return members.find(({ id, status }) => id === userId && status === 'active')?.id ?? '';
}
