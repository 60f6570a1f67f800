import { outbox } from '@/lib/db/schema';
import type { EntityType, RecordsByType, SyncedRecord } from '@/lib/records';
import type { Workspace } from '@/lib/workspace';
import { readPhoneRecordsOfType } from '@/test/integration/support/records';

import { getOriginId, type Ledger } from './ledger';
import type { Random } from './random';

/** Favours the records that many users hold, which are the oldest, and those with an outbox item. */
export async function pickPhoneRecord<Type extends EntityType>(
  { database }: Workspace,
  entityType: Type,
  random: Random,
  ledger: Ledger,
): Promise<RecordsByType[Type] | undefined> {
  const records = await readPhoneRecordsOfType(database, entityType);
  if (records.length === 0) return undefined;
  const queuedIds = (await database.select({ id: outbox.entityId }).from(outbox)).map(({ id }) => id);

  // IDs are random, so a seed is repeatable only when it picks by order of creation.
  const knownIds = [...ledger.orgIdsByRecordId.keys()];
  const getCreationIndex = (record: SyncedRecord) => knownIds.indexOf(getOriginId(record));
  records.sort((first, second) => getCreationIndex(first) - getCreationIndex(second));
  return random.pickWeighted(
    records.map((value, index) => ({
      value,
      weight: (index < 2 ? 3 : 1) * (queuedIds.includes(value.id) ? 3 : 1),
    })),
  );
}
