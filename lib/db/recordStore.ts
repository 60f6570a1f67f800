import { getTableColumns } from 'drizzle-orm';

import { getSearchColumns } from '@/lib/patients/search';
import type { EntityType, Patient, RecordsByType } from '@/lib/records';

import { isInList, replaceRows } from './bulk';
import type { Reader, Transaction } from './database';
import { facilities, patientColumns, patients, referrals, screenings, tasks } from './schema';

export const RECORD_TABLES = {
  facility: facilities,
  patient: patients,
  screening: screenings,
  referral: referrals,
  task: tasks,
};

export async function readRecords<Type extends EntityType>(
  reader: Reader,
  entityType: Type,
  ids: readonly string[],
): Promise<RecordsByType[Type][]> {
  if (ids.length === 0) return [];
  const table = RECORD_TABLES[entityType as EntityType];
  const columns = entityType === 'patient' ? patientColumns : getTableColumns(table);
  const rows = await reader.select(columns).from(table).where(isInList(table.id, ids));
  return rows as RecordsByType[Type][];
}

/** Returns null when this phone does not hold the record. */
export async function readRecord<Type extends EntityType>(
  reader: Reader,
  entityType: Type,
  id: string,
): Promise<RecordsByType[Type] | null> {
  const [record] = await readRecords(reader, entityType, [id]);
  return record ?? null;
}

/** Writes rows without outbox items. A user's edit goes through `saveRecord` instead. */
export async function writeRecords<Type extends EntityType>(
  transaction: Transaction,
  entityType: Type,
  records: RecordsByType[Type][],
): Promise<void> {
  const rows =
    entityType === 'patient'
      ? (records as Patient[]).map((patient) => ({ ...patient, ...getSearchColumns(patient) }))
      : records;
  const table = RECORD_TABLES[entityType as EntityType];
  await replaceRows(transaction, table, rows as (typeof table.$inferSelect)[]);
}

export async function removeRecords(
  transaction: Transaction,
  entityType: EntityType,
  ids: readonly string[],
): Promise<void> {
  if (ids.length === 0) return;
  const table = RECORD_TABLES[entityType];
  await transaction.delete(table).where(isInList(table.id, ids));
}
