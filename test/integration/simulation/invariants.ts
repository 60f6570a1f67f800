// Each check returns its violations, as sentences.
import { isDeepStrictEqual } from 'node:util';

import { deferredChanges, outbox } from '@/lib/db/schema';
import { ENTITY_TYPES, type SyncedRecord } from '@/lib/records';
import { getPatientId, getReferencedIds, type OutboxItem } from '@/lib/sync/outbox';
import type { FakeOrganization } from '@/test/fakes/store';
import { getVisibleCopy } from '@/test/fakes/visibility';
import { readPhoneRecords, type Records } from '@/test/integration/support/records';

import { listMarkers, type Ledger, type Save } from './ledger';
import type { SimulatedPhone } from './SimulatedPhone';

/** The refusals that concurrent work can cause. Any other needs a record that was made invalid on purpose. */
const CONFLICT_CODES = ['version_conflict', 'patient_has_records', 'patient_deleted'];

export function indexRecords(records: Records): Map<string, SyncedRecord> {
  return new Map(
    Object.values(records)
      .flat()
      .map((record) => [record.id, record]),
  );
}

export function readOutbox({ workspace }: SimulatedPhone): Promise<OutboxItem[]> {
  return Promise.resolve(workspace.database.select().from(outbox));
}

/** After a sync without faults, an item may remain only under "Needs attention", or waiting for one that is. */
export function checkOutbox(items: OutboxItem[], ledger: Ledger): string[] {
  const uncreatedIds = items.filter((item) => item.baseRecord === null).map((item) => item.entityId);
  return items.flatMap(({ entityType, entityId, state, refusal, payload }) => {
    const isFromFormerReceiver =
      refusal?.code === 'forbidden' && 'incoming' in payload && payload.incoming !== null;
    const isExplained = refusal
      ? CONFLICT_CODES.includes(refusal.code!) || ledger.invalidIds.has(entityId) || isFromFormerReceiver
      : getReferencedIds(payload).some((id) => uncreatedIds.includes(id));
    return isExplained ? [] : [`The ${entityType} ${entityId} is ${state} with ${JSON.stringify(refusal)}.`];
  });
}

/** Last write wins: the save reached the server, and so did another user's edit that had not seen it. */
function isSupersededByRule(save: Save, ledger: Ledger): boolean {
  const writes = ledger.listAcceptedWrites(save.recordId);
  const saveIndex = writes.findIndex(({ record }) => listMarkers(record).includes(save.marker));
  if (saveIndex === -1) return false;

  const isDeleted = (id: string | null) => id !== null && ledger.deletedIds.has(id);
  if (isDeleted(save.recordId)) return true;
  if (save.entityType === 'task' && writes.some(({ record }) => isDeleted(getPatientId(record)))) return true;
  if (save.entityType === 'patient' || save.entityType === 'referral') return false;
  // The server sends no copy to a loser who may no longer see the record, so other users' edits count too.
  const hasRivalEdit = writes
    .slice(1)
    .some(({ userId, record }) => userId !== save.userId && !listMarkers(record).includes(save.marker));
  return writes[saveIndex]!.hasLost || hasRivalEdit;
}

export type Fate = 'stored' | 'needsAttention' | 'withdrawn' | 'superseded' | 'lost';

export function getFate(
  save: Save,
  ledger: Ledger,
  serverRecords: Map<string, SyncedRecord>,
  items: OutboxItem[],
): Fate {
  const serverRecord = serverRecords.get(save.recordId);
  if (serverRecord && listMarkers(serverRecord).includes(save.marker)) return 'stored';
  if (items.some(({ payload }) => listMarkers(payload).includes(save.marker))) return 'needsAttention';
  if (save.isWithdrawn) return 'withdrawn';
  return isSupersededByRule(save, ledger) ? 'superseded' : 'lost';
}

export function checkNothingIsDoubled(records: Records, createdIds: string[], ledger: Ledger): string[] {
  return [...indexRecords(records).values()].flatMap((record) => {
    const markers = listMarkers(record);
    const writes = ledger.listAcceptedWrites(record.id);
    const wasDeleted = [record, ...writes.map((write) => write.record)].some(
      (copy) => ledger.deletedIds.has(copy.id) || ledger.deletedIds.has(getPatientId(copy) ?? ''),
    );
    const creationCount = createdIds.filter((id) => id === record.id).length;
    return [
      new Set(markers).size !== markers.length && `${record.id} repeats a marker.`,
      !wasDeleted && creationCount !== 1 && `${record.id} has ${creationCount} "created" activity entries.`,
      'version' in record &&
        record.version !== writes.length &&
        `${record.id} has version ${record.version} after ${writes.length} edits.`,
    ].filter((violation) => violation !== false);
  });
}

/** Compares the phone with its organization's records, filtered by the visibility rules as the fakes state them. */
export async function checkPhoneMatchesServer(
  phone: SimulatedPhone,
  organizationRecords: Records,
): Promise<string[]> {
  const { database, user } = phone.workspace;
  const records = Object.fromEntries(
    ENTITY_TYPES.map((entityType) => [
      entityType,
      new Map(organizationRecords[entityType].map((record) => [record.id, record])),
    ]),
  ) as FakeOrganization['records'];
  const expectedRecords = new Map<string, SyncedRecord>();
  for (const entityType of ENTITY_TYPES) {
    for (const record of organizationRecords[entityType]) {
      const copy = getVisibleCopy(
        { records },
        user,
        entityType,
        'incoming' in record ? { ...record, incoming: null } : record,
      );
      if (copy) expectedRecords.set(record.id, copy);
    }
  }

  const phoneRecords = indexRecords(await readPhoneRecords(database));
  const violations = [...new Set([...expectedRecords.keys(), ...phoneRecords.keys()])]
    .map((id) =>
      [phoneRecords.get(id), expectedRecords.get(id)].map((record) =>
        JSON.parse(JSON.stringify(record ?? null)),
      ),
    )
    .filter(([actual, expected]) => !isDeepStrictEqual(actual, expected))
    .map(
      ([actual, expected]) =>
        `${user.id} holds ${JSON.stringify(actual)} instead of ${JSON.stringify(expected)}.`,
    );
  return (await database.$count(deferredChanges)) === 0
    ? violations
    : [...violations, `${user.id} has deferred changes.`];
}
