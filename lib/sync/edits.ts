// The one path by which a user's edit reaches the database: the row and its outbox item, in one transaction.
import type { Instant } from '@/lib/dates';
import type { Transaction } from '@/lib/db/database';
import { readRecord, removeRecords, writeRecords } from '@/lib/db/recordStore';
import { RuleViolationError } from '@/lib/errors';
import type { EntityType, RecordsByType } from '@/lib/records';
import type { Workspace } from '@/lib/workspace';

import {
  deleteOutboxItem,
  insertOutboxItem,
  readPendingEdits,
  reissueOutboxItem,
  type NewOutboxItem,
} from './outbox';
import { readSyncState } from './syncState';

export interface Editor {
  transaction: Transaction;
  /** The device time, but never earlier than the last server time seen. */
  now: Instant;
  /** Throws `record_not_found` when this phone does not hold the record. */
  requireRecord<Type extends EntityType>(entityType: Type, id: string): Promise<RecordsByType[Type]>;
  /** Creates or replaces the record, sets its `updatedAt`, and returns it. */
  saveRecord<Type extends EntityType>(
    entityType: Type,
    values: Omit<RecordsByType[Type], 'updatedAt'>,
  ): Promise<RecordsByType[Type]>;
  deleteRecord(entityType: 'patient' | 'task', id: string): Promise<void>;
}

function getLaterTimestamp(now: Instant, previousUpdatedAt: Instant | undefined): Instant {
  if (previousUpdatedAt === undefined || now > previousUpdatedAt) return now;
  return new Date(Date.parse(previousUpdatedAt) + 1).toISOString();
}

/** Merges `edit` into the record's unsent or refused item, or else appends it. */
async function enqueueEdit(transaction: Transaction, edit: NewOutboxItem): Promise<void> {
  const lastItem = (await readPendingEdits(transaction, edit.entityType, edit.payload.id)).at(-1);
  if (lastItem === undefined || lastItem.state === 'sent') {
    await insertOutboxItem(transaction, edit);
  } else if (edit.op === 'delete' && lastItem.baseRecord === null) {
    await deleteOutboxItem(transaction, lastItem);
  } else {
    await reissueOutboxItem(transaction, lastItem, edit.id, { ...edit, baseRecord: lastItem.baseRecord });
  }
}

async function createEditor(workspace: Workspace, transaction: Transaction): Promise<Editor> {
  const { lastServerTime } = await readSyncState(transaction);
  const deviceTime = workspace.clock.now().toISOString();
  const now = lastServerTime !== null && lastServerTime > deviceTime ? lastServerTime : deviceTime;

  const editor: Editor = {
    transaction,
    now,
    async requireRecord(entityType, id) {
      const record = await readRecord(transaction, entityType, id);
      if (record === null) throw new RuleViolationError('record_not_found', `No ${entityType} has id ${id}.`);
      return record;
    },
    async saveRecord(entityType, values) {
      const baseRecord = await readRecord(transaction, entityType, values.id);
      const updatedAt = getLaterTimestamp(now, baseRecord?.updatedAt);
      const payload = { ...values, updatedAt } as RecordsByType[typeof entityType];
      await writeRecords(transaction, entityType, [payload]);
      await enqueueEdit(transaction, {
        id: workspace.createId(),
        entityType,
        op: 'upsert',
        payload,
        baseRecord,
        updatedAt,
      });
      return payload;
    },
    async deleteRecord(entityType, id) {
      const record = await editor.requireRecord(entityType, id);
      await removeRecords(transaction, entityType, [id]);
      await enqueueEdit(transaction, {
        id: workspace.createId(),
        entityType,
        op: 'delete',
        payload: record,
        baseRecord: record,
        updatedAt: getLaterTimestamp(now, record.updatedAt),
      });
    },
  };
  return editor;
}

/** Runs `work` in one transaction. Rejects with `StorageFullError` when the disk is full. */
export function runEdit<Result>(
  workspace: Workspace,
  work: (editor: Editor) => Promise<Result>,
): Promise<Result> {
  return workspace.database.runTransaction(async (transaction) =>
    work(await createEditor(workspace, transaction)),
  );
}

export function assertPermitted(isPermitted: boolean, action: string): void {
  if (!isPermitted) throw new RuleViolationError('not_permitted', `The signed-in user may not ${action}.`);
}
