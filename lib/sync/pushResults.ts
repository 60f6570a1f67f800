import { and, eq } from 'drizzle-orm';

import type { PushResult } from '@/lib/api/syncApi';
import { isInList } from '@/lib/db/bulk';
import type { Transaction } from '@/lib/db/database';
import { readRecord, writeRecords } from '@/lib/db/recordStore';
import { deferredChanges, outbox, type Refusal } from '@/lib/db/schema';
import { findDifferentDetails } from '@/lib/patients/details';
import type { Patient, SyncedRecord } from '@/lib/records';

import {
  deleteOutboxItem,
  getReferencedIds,
  readUncreatedIds,
  reissueOutboxItem,
  replacePendingEdits,
  updateOutboxItem,
  type OutboxItem,
} from './outbox';
import { applyDeferredChanges, deleteDeferredChanges, isOlderCopy, type ServerChange } from './serverChanges';

/** A sent item with everything that its result affects. */
interface Outcome {
  item: OutboxItem;
  result: PushResult;
  /** The edit that the user made to the same record after `item` was sent. */
  nextItem: OutboxItem | undefined;
  deferredChange: ServerChange | undefined;
}

function toRefusal(result: PushResult): Refusal {
  return { status: result.status, code: result.code ?? null, fields: result.fields ?? {} };
}

async function handleAcceptance(
  transaction: Transaction,
  { item, result, nextItem, deferredChange }: Outcome,
): Promise<void> {
  const { record: serverCopy, version, shortCode = null } = result;
  const assignedFields = typeof version === 'number' ? { version, shortCode } : null;
  const acceptedRecord = serverCopy ?? { ...item.payload, ...assignedFields };

  if (nextItem) {
    const payload = { ...nextItem.payload, ...assignedFields };
    await updateOutboxItem(transaction, nextItem, { payload, baseRecord: acceptedRecord });
    if (nextItem.op === 'upsert') await writeRecords(transaction, item.entityType, [payload]);
  } else if (serverCopy || assignedFields) {
    await writeRecords(transaction, item.entityType, [acceptedRecord]);
  }

  const deferredRecord = deferredChange?.record;
  const isSuperseded =
    deferredRecord && (item.op === 'delete' || isOlderCopy(deferredRecord, acceptedRecord));
  if (isSuperseded || (deferredChange && serverCopy)) {
    await deleteDeferredChanges(transaction, item.entityType, [item.entityId]);
  }
}

/** The row takes the server's copy, and the user's latest values stay in the outbox for review. */
async function handleConflict(
  transaction: Transaction,
  { item, result, nextItem }: Outcome,
  serverCopy: SyncedRecord,
): Promise<void> {
  const latestItem = nextItem ?? item;
  if (nextItem) await deleteOutboxItem(transaction, item);
  await writeRecords(transaction, item.entityType, [serverCopy]);
  await deleteDeferredChanges(transaction, item.entityType, [item.entityId]);

  const isPatientEdit = item.entityType === 'patient' && latestItem.op === 'upsert';
  if (
    isPatientEdit &&
    findDifferentDetails(latestItem.payload as Patient, serverCopy as Patient).length === 0
  ) {
    await deleteOutboxItem(transaction, latestItem);
  } else {
    await updateOutboxItem(transaction, latestItem, {
      state: 'conflict',
      refusal: toRefusal(result),
      baseRecord: item.baseRecord,
    });
  }
}

async function handleRefusal(transaction: Transaction, outcome: Outcome): Promise<void> {
  const { item, result, nextItem } = outcome;
  if (result.record && nextItem?.op !== 'delete') {
    await handleConflict(transaction, outcome, result.record);
  } else if (nextItem) {
    // The later edit contains this one and may have fixed it.
    await deleteOutboxItem(transaction, item);
    await updateOutboxItem(transaction, nextItem, { baseRecord: item.baseRecord });
  } else if (item.op === 'delete') {
    await writeRecords(transaction, item.entityType, [item.baseRecord ?? item.payload]);
    await updateOutboxItem(transaction, item, { state: 'conflict', refusal: toRefusal(result) });
  } else {
    await updateOutboxItem(transaction, item, { state: 'refused', refusal: toRefusal(result) });
  }
}

/** Queues the patient of a screening or referral again, as inactive, after an admin deleted the patient. */
async function resendDeletedPatient(
  transaction: Transaction,
  patientId: string,
  newId: string,
): Promise<void> {
  const patient = await readRecord(transaction, 'patient', patientId);
  if (patient === null) return;
  const payload = { ...patient, active: false };
  await writeRecords(transaction, 'patient', [payload]);
  await replacePendingEdits(transaction, {
    id: newId,
    entityType: 'patient',
    op: 'upsert',
    payload,
    baseRecord: null,
    updatedAt: payload.updatedAt,
  });
}

/** An item that was refused for lack of another record is not the user's problem: it waits for that record. */
async function requeueDependentItems(
  transaction: Transaction,
  refusals: Outcome[],
  createId: () => string,
): Promise<void> {
  const orphanedPatientIds = refusals
    .filter(
      ({ item, result }) =>
        result.code === 'patient_deleted' && ['screening', 'referral'].includes(item.entityType),
    )
    .flatMap(({ item }) => item.patientId ?? []);
  for (const patientId of new Set(orphanedPatientIds))
    await resendDeletedPatient(transaction, patientId, createId());

  const uncreatedIds = await readUncreatedIds(transaction);
  const refusedItems = await transaction
    .select()
    .from(outbox)
    .where(
      and(
        eq(outbox.state, 'refused'),
        isInList(
          outbox.id,
          refusals.map(({ item }) => item.id),
        ),
      ),
    );
  for (const item of refusedItems) {
    if (getReferencedIds(item.payload).some((id) => uncreatedIds.has(id))) {
      await reissueOutboxItem(transaction, item, createId());
    }
  }
}

async function readOutcomes(
  transaction: Transaction,
  batch: OutboxItem[],
  results: PushResult[],
): Promise<Outcome[]> {
  const entityIds = batch.map((item) => item.entityId);
  const nextItems = await transaction
    .select()
    .from(outbox)
    .where(and(eq(outbox.state, 'unsent'), isInList(outbox.entityId, entityIds)));
  const changes = await transaction
    .select()
    .from(deferredChanges)
    .where(isInList(deferredChanges.entityId, entityIds));
  const resultsById = new Map(results.map((result) => [result.id, result]));

  return batch.map((item) => {
    const result = resultsById.get(item.id);
    if (result === undefined) throw new Error(`The push response has no result for item ${item.id}.`);
    return {
      item,
      result,
      nextItem: nextItems.find((nextItem) => nextItem.entityId === item.entityId),
      deferredChange: changes.find((change) => change.entityId === item.entityId),
    };
  });
}

export async function applyPushResults(
  transaction: Transaction,
  batch: OutboxItem[],
  results: PushResult[],
  createId: () => string,
): Promise<void> {
  const outcomes = await readOutcomes(transaction, batch, results);
  const acceptances = outcomes.filter(({ result }) => result.status === 200);
  const refusals = outcomes.filter(({ result }) => result.status !== 200);

  await transaction.delete(outbox).where(
    isInList(
      outbox.id,
      acceptances.map(({ item }) => item.id),
    ),
  );
  for (const outcome of acceptances) await handleAcceptance(transaction, outcome);
  for (const outcome of refusals) await handleRefusal(transaction, outcome);
  if (refusals.length > 0) await requeueDependentItems(transaction, refusals, createId);
  await applyDeferredChanges(transaction);
}
