import { sql } from 'drizzle-orm';

import { registerPatient } from '@/lib/patients/commands';
import { countUnsyncedRecords } from '@/lib/sync/status';
import { createTask } from '@/lib/tasks/commands';
import { ADMIN_ID, buildPatient, buildPatientDetails, buildTask, CHW_ID } from '@/test/factories';
import { createTestDriver, createTestWorkspace } from '@/test/workspace';

import { deleteUserDatabase, openUserDatabase } from './database';
import { StorageFullError } from './errors';
import { readLocalValue, removeLocalValue, writeLocalValue } from './localValues';
import { writeRecords } from './recordStore';
import { outbox, patients, tasks } from './schema';

describe('a transaction', () => {
  it('is invisible to a concurrent read until it commits', async () => {
    const { database } = await createTestWorkspace();
    let concurrentCount: PromiseLike<number> | undefined;
    const failedTransaction = database.runTransaction(async (transaction) => {
      await writeRecords(transaction, 'patient', [buildPatient()]);
      concurrentCount = database.$count(patients).then((count) => count);
      await transaction.$count(patients);
      throw new Error('Interrupted.');
    });
    await expect(failedTransaction).rejects.toThrow('Interrupted.');
    expect(await concurrentCount).toBe(0);
  });

  it("does not put the record's values in its error message", async () => {
    const { database } = await createTestWorkspace();
    const patient = buildPatient({ area: null as never });
    const write = database.runTransaction((transaction) => writeRecords(transaction, 'patient', [patient]));
    await expect(write).rejects.toMatchObject({ message: expect.not.stringContaining(patient.givenName) });
  });
});

describe('a full disk', () => {
  async function setUpFullDisk() {
    const workspace = await createTestWorkspace();
    const setMaxPageCount = (pageCount: number) =>
      workspace.database.runTransaction((transaction) =>
        transaction.run(sql.raw(`PRAGMA max_page_count = ${pageCount}`)),
      );
    // SQLite raises the limit to the current size.
    await setMaxPageCount(1);
    // The row fits in its table's first page, but the outbox item does not.
    const saveTask = () => createTask(workspace, buildTask({ notes: 'x'.repeat(3_700) }));
    return { ...workspace, setMaxPageCount, saveTask };
  }

  it('rejects a save with StorageFullError and stores no part of it', async () => {
    const { database, saveTask } = await setUpFullDisk();
    await expect(saveTask()).rejects.toThrow(StorageFullError);
    expect([await database.$count(tasks), await database.$count(outbox)]).toEqual([0, 0]);
  });

  it('accepts the save once there is space', async () => {
    const { database, saveTask, setMaxPageCount } = await setUpFullDisk();
    await expect(saveTask()).rejects.toThrow(StorageFullError);
    await setMaxPageCount(10_000);
    await saveTask();
    expect(await database.$count(tasks)).toBe(1);
  });
});

describe("a user's database", () => {
  async function setUpClosedDatabase() {
    const driver = await createTestDriver();
    const workspace = await createTestWorkspace({ driver });
    await registerPatient(workspace, buildPatientDetails());
    await registerPatient(workspace, buildPatientDetails());
    await workspace.database.close();
    return driver;
  }

  it('still holds the unsent records when it is opened again', async () => {
    const driver = await setUpClosedDatabase();
    expect(await countUnsyncedRecords(await openUserDatabase(driver, CHW_ID))).toBe(2);
  });

  it('shares nothing with the next user of the phone', async () => {
    const database = await openUserDatabase(await setUpClosedDatabase(), ADMIN_ID);
    expect([await database.$count(patients), await database.$count(outbox)]).toEqual([0, 0]);
  });

  it('is empty after it has been deleted', async () => {
    const driver = await setUpClosedDatabase();
    await deleteUserDatabase(driver, CHW_ID);
    expect(await (await openUserDatabase(driver, CHW_ID)).$count(patients)).toBe(0);
  });
});

describe('a local value', () => {
  it('is the last one written', async () => {
    const { database } = await createTestWorkspace();
    await writeLocalValue(database, 'draft', { weightKg: '70' });
    await writeLocalValue(database, 'draft', { weightKg: '70,5' });
    expect(await readLocalValue(database, 'draft')).toEqual({ weightKg: '70,5' });
  });

  it('is null after its removal', async () => {
    const { database } = await createTestWorkspace();
    await writeLocalValue(database, 'draft', true);
    await removeLocalValue(database, 'draft');
    expect(await readLocalValue(database, 'draft')).toBeNull();
  });
});
