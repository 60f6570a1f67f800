import { eq } from 'drizzle-orm';

import type { Database, Reader } from './database';
import { localValues } from './schema';

/** Reads a JSON value that stays on this phone, such as a draft. Returns null for an unknown `key`. */
export async function readLocalValue<Value>(reader: Reader, key: string): Promise<Value | null> {
  const row = await reader.select().from(localValues).where(eq(localValues.key, key)).get();
  return row ? (row.value as Value) : null;
}

export async function writeLocalValue(
  database: Database,
  key: string,
  value: NonNullable<unknown>,
): Promise<void> {
  await database.runTransaction((transaction) =>
    transaction
      .insert(localValues)
      .values({ key, value })
      .onConflictDoUpdate({ target: localValues.key, set: { value } }),
  );
}

export async function removeLocalValue(database: Database, key: string): Promise<void> {
  await database.runTransaction((transaction) =>
    transaction.delete(localValues).where(eq(localValues.key, key)),
  );
}
