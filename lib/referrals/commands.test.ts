import { referrals, tasks } from '@/lib/db/schema';
import { ADMIN_ID, buildIncomingSummary, buildPatient, buildReferral, CHW_ID } from '@/test/factories';
import { createTestClock, createTestWorkspace, seedDatabase } from '@/test/workspace';

import { changeReferralStatus, createReferral } from './commands';
import { getAllowedStatuses } from './rules';

async function setUp(options: Parameters<typeof createTestWorkspace>[0] = {}) {
  const workspace = await createTestWorkspace(options);
  const patient = buildPatient();
  await seedDatabase(workspace.database, { patient: [patient] });
  return {
    workspace,
    input: buildReferral({ patientId: patient.id }),
    readTasks: () => workspace.database.select().from(tasks),
  };
}

describe('createReferral', () => {
  it.each([
    ['routine', 12, '2026-01-19'],
    ['urgent', 0, '2026-01-14'],
    ['urgent', 17, '2026-01-14'],
    ['urgent', 23, '2026-01-14'],
    ['emergency', 12, '2026-01-13'],
  ] as const)(
    'makes the task of a %s referral at local hour %d on 12 January due on %s',
    async (urgency, hour, dueDate) => {
      const { workspace, input, readTasks } = await setUp({
        clock: createTestClock(new Date(2026, 0, 12, hour, 30).toISOString()),
      });
      await createReferral(workspace, { ...input, urgency });
      expect(await readTasks()).toMatchObject([{ type: 'follow_up', referralId: input.id, dueDate }]);
    },
  );

  it('makes one referral and one task of three concurrent calls', async () => {
    const { workspace, input, readTasks } = await setUp();
    await Promise.all([1, 2, 3].map(() => createReferral(workspace, input)));
    expect(await workspace.database.$count(referrals)).toBe(1);
    expect(await readTasks()).toHaveLength(1);
  });

  it("assigns an admin's follow-up task to the patient's CHW", async () => {
    const { workspace, input, readTasks } = await setUp({ user: { id: ADMIN_ID, role: 'admin' } });
    await createReferral(workspace, input);
    expect(await readTasks()).toMatchObject([{ assigneeId: CHW_ID }]);
  });
});

describe('changeReferralStatus', () => {
  it.each([
    ['received', 'pending'],
    ['completed', 'done'],
    ['cancelled', 'cancelled'],
  ] as const)('to %s leaves the follow-up task %s', async (status, taskStatus) => {
    const { workspace, input, readTasks } = await setUp();
    await createReferral(workspace, input);
    await changeReferralStatus(workspace, input.id, 'received');
    await changeReferralStatus(workspace, input.id, status, 'By phone');
    expect(await readTasks()).toMatchObject([{ status: taskStatus }]);
  });

  it('appends the step to the history', async () => {
    const { workspace, input } = await setUp();
    await createReferral(workspace, input);
    const { history } = await changeReferralStatus(workspace, input.id, 'cancelled', ' Moved away ');
    expect(history).toMatchObject([
      { status: 'open' },
      { status: 'cancelled', by: CHW_ID, note: 'Moved away' },
    ]);
  });

  it.each([
    ['cancelled', 'note_required'],
    ['completed', 'invalid_transition'],
  ] as const)('from open to %s with a blank note is refused as %s', async (status, code) => {
    const { workspace, input } = await setUp();
    await createReferral(workspace, input);
    await expect(changeReferralStatus(workspace, input.id, status, ' ')).rejects.toMatchObject({ code });
  });
});

describe('getAllowedStatuses', () => {
  it.each([
    ['open', ['received', 'cancelled']],
    ['received', ['completed', 'cancelled']],
    ['completed', []],
    ['cancelled', []],
  ] as const)('from %s is %j', (status, expected) =>
    expect(getAllowedStatuses({ status, incoming: null }, { hasPatientRecord: true })).toEqual(expected),
  );

  it.each([
    [false, ['received']],
    [true, ['received', 'cancelled']],
  ])('for a receiver with hasPatientRecord = %s is %j', (hasPatientRecord, expected) => {
    expect(
      getAllowedStatuses({ status: 'open', incoming: buildIncomingSummary() }, { hasPatientRecord }),
    ).toEqual(expected);
  });
});
