import { toCalendarDate } from '@/lib/dates';
import type { Task } from '@/lib/records';
import { createReferral } from '@/lib/referrals/commands';
import { ADMIN_ID, buildReferral, buildTask, CHW_ID } from '@/test/factories';
import { createTestClock, createTestWorkspace, seedDatabase } from '@/test/workspace';

import { listTasks, readDayPlan, TASK_GROUP_LIMIT, type TaskItem, type TaskView } from './queries';

const TODAY = '2026-01-12';
const getTitles = (tasks: Task[]) => tasks.map(({ title }) => title);

async function createDatabase(records: Parameters<typeof seedDatabase>[1]) {
  const { database } = await createTestWorkspace();
  await seedDatabase(database, records);
  return database;
}

describe('readDayPlan', () => {
  test.each([
    ['13 January 23:59', new Date(2026, 0, 13, 23, 59), { dueToday: 0, overdue: 0 }],
    ['14 January 00:00', new Date(2026, 0, 14, 0, 0), { dueToday: 2, overdue: 0 }],
    ['14 January 23:59', new Date(2026, 0, 14, 23, 59), { dueToday: 2, overdue: 0 }],
    ['15 January 00:00', new Date(2026, 0, 15, 0, 0), { dueToday: 0, overdue: 2 }],
  ])('groups urgent referrals of 12 January 00:30 and 17:30 alike on %s', async (_, now, expected) => {
    const clock = createTestClock();
    const workspace = await createTestWorkspace({ clock });
    for (const hour of [0, 17]) {
      clock.set(new Date(2026, 0, 12, hour, 30).getTime());
      await createReferral(workspace, buildReferral({ urgency: 'urgent' }));
    }
    const { dueToday, overdue } = await readDayPlan(workspace.database, CHW_ID, toCalendarDate(now));
    expect({ dueToday: dueToday.items.length, overdue: overdue.items.length }).toEqual(expected);
  });

  test('puts an emergency follow-up before an older task', async () => {
    const referral = buildReferral({ urgency: 'emergency' });
    const database = await createDatabase({
      referral: [referral],
      task: [
        buildTask({ title: 'older', dueDate: '2026-01-02' }),
        buildTask({ title: 'emergency', dueDate: '2026-01-11', referralId: referral.id }),
      ],
    });
    expect(getTitles((await readDayPlan(database, CHW_ID, TODAY)).overdue.items)).toEqual([
      'emergency',
      'older',
    ]);
  });

  test("omits another user's task", async () => {
    const database = await createDatabase({ task: [buildTask({ assigneeId: ADMIN_ID })] });
    expect((await readDayPlan(database, CHW_ID, TODAY)).dueToday.totalCount).toBe(0);
  });

  test('counts a task as done today from local midnight', async () => {
    const completionTimes = [new Date(2026, 0, 11, 23, 59), new Date(2026, 0, 12, 0, 0)];
    const database = await createDatabase({
      task: completionTimes.map((time) => buildTask({ status: 'done', completedAt: time.toISOString() })),
    });
    expect((await readDayPlan(database, CHW_ID, TODAY)).doneTodayCount).toBe(1);
  });

  test('counts the tasks beyond the group limit', async () => {
    const database = await createDatabase({
      task: Array.from({ length: TASK_GROUP_LIMIT + 1 }, () => buildTask()),
    });
    const { items, totalCount } = (await readDayPlan(database, CHW_ID, TODAY)).dueToday;
    expect([items.length, totalCount]).toEqual([TASK_GROUP_LIMIT, TASK_GROUP_LIMIT + 1]);
  });
});

describe('listTasks', () => {
  const task = [
    buildTask({ title: 'tomorrow', dueDate: '2026-01-13' }),
    buildTask({ title: 'today' }),
    buildTask({ title: 'overdue', dueDate: '2026-01-11' }),
    buildTask({ title: 'done', status: 'done', updatedAt: '2026-01-10T09:00:00.000Z' }),
    buildTask({ title: 'cancelled', status: 'cancelled', updatedAt: '2026-01-11T09:00:00.000Z' }),
  ];

  test.each<[TaskView, string[]]>([
    ['due', ['overdue', 'today']],
    ['upcoming', ['tomorrow']],
    ['pending', ['overdue', 'today', 'tomorrow']],
    ['finished', ['cancelled', 'done']],
    ['done', ['done']],
  ])('pages through the view %s as %j', async (view, expectedTitles) => {
    const database = await createDatabase({ task });
    const items: TaskItem[] = [];
    for (let pageIndex = 0; pageIndex < task.length; pageIndex++) {
      items.push(
        ...(await listTasks(database, { view, today: TODAY }, { after: items.at(-1) ?? null, limit: 1 })),
      );
    }
    expect(getTitles(items)).toEqual(expectedTitles);
  });
});
