import { generateCaseload } from '@/test/caseload/generateCaseload';
import { definePhoneQueries } from '@/test/caseload/phoneQueries';
import { CHW_ID } from '@/test/factories';
import { createTestDriver, createTestWorkspace, seedDatabase } from '@/test/workspace';

import type { SqlDriver } from './driver';

const TABLE_SCAN = /^SCAN (patients|screenings|referrals|tasks|outbox)$/;

/** Returns, for each query, the plan steps of each statement that it runs. */
async function explainQueries(patientCount: number) {
  const sqlDriver = await createTestDriver();
  let plans: string[][] = [];
  const driver: SqlDriver = {
    ...sqlDriver,
    async openDatabase(name) {
      const connection = await sqlDriver.openDatabase(name);
      async function execute(...[sql, params]: Parameters<typeof connection.execute>) {
        if (/^\s*select/.test(sql)) {
          const rows = await connection.execute(`explain query plan ${sql}`, params);
          plans.push(rows.map((row) => String(row.at(-1))));
        }
        return connection.execute(sql, params);
      }
      return { ...connection, execute };
    },
  };
  const workspace = await createTestWorkspace({ driver, clock: { now: () => new Date() } });
  const caseload = generateCaseload({
    chwId: CHW_ID,
    facilityIds: ['facility'],
    patientCount,
    dayCount: 365,
  });
  await seedDatabase(workspace.database, caseload);

  const plansByQuery: [name: string, plans: string[][]][] = [];
  for (const [name, runQuery] of Object.entries(definePhoneQueries(workspace, caseload))) {
    plans = [];
    await runQuery();
    plansByQuery.push([name, plans]);
  }
  return plansByQuery;
}

test('only the duplicate warning, which compares every patient, scans a table of records', async () => {
  const plansByQuery = await explainQueries(5);

  const scanningQueries = plansByQuery.filter(([, plans]) =>
    plans.flat().some((step) => TABLE_SCAN.test(step)),
  );

  expect(scanningQueries.map(([name]) => name)).toEqual(['Duplicate warning']);
});

test('no query runs a statement for each of 100 patients', async () => {
  const plansByQuery = await explainQueries(100);

  const statementCounts = plansByQuery.map(([, plans]) => plans.length);

  expect(Math.max(...statementCounts)).toBeLessThan(10);
});
