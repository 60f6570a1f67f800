import type { Reader } from '@/lib/db/database';
import { members } from '@/lib/db/schema';
import type { Member } from '@/lib/records';

export function listMembers(reader: Reader): Promise<Member[]> {
  return reader.select().from(members).orderBy(members.fullName);
}
