import { setTaskStatus, updateTask } from '@/lib/tasks/commands';
import { buildTask } from '@/test/factories';
import { createSyncScenario } from '@/test/syncScenario';

import { readStoredSyncStatus } from './status';

const MINUTE_MS = 60_000;

async function setUp() {
  const scenario = createSyncScenario();
  const task = buildTask();
  scenario.backend.seedRecords({ task: [task] });
  const phone = await scenario.createPhone();
  await phone.sync();
  return { ...scenario, phone, task };
}

describe('a phone whose clock fell back to 1970', () => {
  it('warns without a connection', async () => {
    const { phone } = await setUp();
    phone.clock.set(0);
    expect((await readStoredSyncStatus(phone)).hasClockWarning).toBe(true);
  });

  it('stamps a completion with the last server time and keeps it', async () => {
    const { phone, backend, task, serverClock } = await setUp();
    phone.clock.set(0);
    await setTaskStatus(phone, task.id, 'done');
    await phone.sync();
    expect(backend.listRecords('task')).toMatchObject([
      { status: 'done', completedAt: serverClock.now().toISOString() },
    ]);
  });

  it('stamps each edit later than the one before', async () => {
    const { phone, task } = await setUp();
    phone.clock.set(0);
    const firstEdit = await updateTask(phone, task.id, { title: 'First' });
    const secondEdit = await updateTask(phone, task.id, { title: 'Second' });
    expect(secondEdit.updatedAt > firstEdit.updatedAt).toBe(true);
  });
});

it.each([
  [5, false],
  [6, true],
  [-5, false],
  [-6, true],
])('a clock %d minutes from the server has hasClockWarning = %s', async (minuteCount, expected) => {
  const { phone } = await setUp();
  phone.clock.advance(minuteCount * MINUTE_MS);
  await phone.sync();
  expect((await readStoredSyncStatus(phone)).hasClockWarning).toBe(expected);
});
