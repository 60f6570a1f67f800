// What the user can do about an item under "Needs attention". Each function ignores an item that is no longer there.
import { and, eq, inArray } from 'drizzle-orm';

import type { Instant } from '@/lib/dates';
import type { Reader, Transaction } from '@/lib/db/database';
import { readRecord, removeRecords, writeRecords } from '@/lib/db/recordStore';
import { outbox } from '@/lib/db/schema';
import { copyDetails, findDifferentDetails, type PatientDetailName } from '@/lib/patients/details';
import type { Patient } from '@/lib/records';
import type { Workspace } from '@/lib/workspace';

import { runEdit } from './edits';
import { deleteOutboxItem, reissueOutboxItem, type OutboxItem } from './outbox';
import { isPatientConflict, readDependentItems } from './outboxQueries';
import { applyDeferredChanges } from './serverChanges';

export interface PatientConflict {
  itemId: string;
  /** The values that the user saved. */
  mine: Patient;
  /** The values that the patient has now. */
  current: Patient;
  editedAt: Instant;
  differentDetails: PatientDetailName[];
  /** Those of `differentDetails` that the user changed: the default selection to apply again. */
  editedDetails: PatientDetailName[];
}

function readRefusedItem(reader: Reader, itemId: string): Promise<OutboxItem | undefined> {
  return reader
    .select()
    .from(outbox)
    .where(and(eq(outbox.id, itemId), inArray(outbox.state, ['refused', 'conflict'])))
    .get();
}

export function retryItem({ database, createId }: Workspace, itemId: string): Promise<void> {
  return database.runTransaction(async (transaction) => {
    const item = await readRefusedItem(transaction, itemId);
    if (item?.state === 'refused') await reissueOutboxItem(transaction, item, createId());
  });
}

async function revertEdit(transaction: Transaction, item: OutboxItem): Promise<void> {
  await deleteOutboxItem(transaction, item);
  if (item.baseRecord === null) await removeRecords(transaction, item.entityType, [item.entityId]);
  else await writeRecords(transaction, item.entityType, [item.baseRecord]);
}

/**
 * Drops the edit and returns the row to the server's copy. Discarding a new patient or referral also discards
 * the unsynced records that belong to it. A referral outlives its discarded screening, without the link.
 */
export function discardItem(workspace: Workspace, itemId: string): Promise<void> {
  return runEdit(workspace, async (editor) => {
    const { transaction } = editor;
    const item = await readRefusedItem(transaction, itemId);
    if (item === undefined) return;

    for (const dependentItem of await readDependentItems(transaction, item)) {
      if (item.entityType === 'screening') {
        const referral = await editor.requireRecord('referral', dependentItem.entityId);
        await editor.saveRecord('referral', { ...referral, screeningId: null });
      } else {
        await revertEdit(transaction, dependentItem);
      }
    }
    await (item.state === 'conflict' ? deleteOutboxItem(transaction, item) : revertEdit(transaction, item));
    await applyDeferredChanges(transaction);
  });
}

export async function readPatientConflict(reader: Reader, itemId: string): Promise<PatientConflict | null> {
  const item = await readRefusedItem(reader, itemId);
  const current = item && isPatientConflict(item) ? await readRecord(reader, 'patient', item.entityId) : null;
  if (!item || !current) return null;

  const mine = item.payload as Patient;
  const differentDetails = findDifferentDetails(mine, current);
  const changedDetails = item.baseRecord
    ? findDifferentDetails(item.baseRecord as Patient, mine)
    : differentDetails;
  const editedDetails = differentDetails.filter((name) => changedDetails.includes(name));
  return { itemId, mine, current, editedAt: item.updatedAt, differentDetails, editedDetails };
}

/** Applies the user's values for `detailNames` as a new edit. An empty list keeps the current values. */
export function resolvePatientConflict(
  workspace: Workspace,
  itemId: string,
  detailNames: PatientDetailName[],
): Promise<void> {
  return runEdit(workspace, async (editor) => {
    const conflict = await readPatientConflict(editor.transaction, itemId);
    if (conflict === null) return;
    await editor.transaction.delete(outbox).where(eq(outbox.id, itemId));
    if (detailNames.length > 0)
      await editor.saveRecord('patient', copyDetails(conflict.current, conflict.mine, detailNames));
    await applyDeferredChanges(editor.transaction);
  });
}
