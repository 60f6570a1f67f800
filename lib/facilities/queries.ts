import { sql } from 'drizzle-orm';

import type { Reader } from '@/lib/db/database';
import { facilities } from '@/lib/db/schema';
import type { Facility } from '@/lib/records';

/** Includes archived facilities. Ordered by name. */
export async function listFacilities(reader: Reader): Promise<Facility[]> {
  return reader
    .select()
    .from(facilities)
    .orderBy(sql`${facilities.name} collate nocase`);
}
