import type { Referral, Task } from '@/lib/records';
import fixture from '@/server/tests/fixtures/figures.json';
import { buildPatient, buildReferral, buildScreening, buildTask } from '@/test/factories';
import { createTestWorkspace, seedDatabase } from '@/test/workspace';

import { readProgress } from './queries';
import { createZonedDateResolver, listDayStarts } from './zonedDates';

async function readFixtureProgress(userId: string, rangeDays: number) {
  const { database } = await createTestWorkspace();
  await seedDatabase(database, {
    patient: fixture.patients.map((patient) => buildPatient(patient)),
    screening: fixture.screenings.map((screening) => buildScreening(screening)),
    referral: fixture.referrals.map((referral) => buildReferral(referral as Partial<Referral>)),
    task: fixture.tasks.map((task) => buildTask(task as Partial<Task>)),
  });
  return readProgress(database, {
    userId,
    rangeDays,
    timeZone: fixture.timeZone,
    now: new Date(fixture.now),
  });
}

describe.each(fixture.expectedFigures.filter(({ userId }) => userId))(
  '$rangeDays days of user $userId',
  (expected) => {
    test("the figures equal the admin's dashboard", async () => {
      const progress = await readFixtureProgress(expected.userId!, expected.rangeDays);
      expect(progress).toMatchObject({ totals: expected.totals, previousTotals: expected.previousTotals });
    });

    test("the days span the dashboard's period", async () => {
      const { days } = await readFixtureProgress(expected.userId!, expected.rangeDays);
      expect([days[0]?.date, days.at(-1)?.date]).toEqual([expected.startDate, expected.endDate]);
    });
  },
);

test.each([
  ['Africa/Nairobi', '2027-01-12T20:59:59.999Z', '2027-01-12'],
  ['Africa/Nairobi', '2027-01-12T21:00:00.000Z', '2027-01-13'],
  ['Atlantic/Cape_Verde', '2027-01-01T00:30:00.000Z', '2026-12-31'],
  ['Asia/Kathmandu', '2027-01-12T18:15:00.000Z', '2027-01-13'],
])('in %s, %s is on %s', (timeZone, instant, expectedDate) => {
  expect(createZonedDateResolver(timeZone)(instant)).toBe(expectedDate);
});

test.each([
  ['Africa/Nairobi', ['2027-01-12', '2027-01-13'], ['2027-01-11T21:00:00.000Z', '2027-01-12T21:00:00.000Z']],
  ['Atlantic/Cape_Verde', ['2027-01-01'], ['2027-01-01T01:00:00.000Z']],
  ['Africa/Cairo', ['2024-04-26', '2024-04-27'], ['2024-04-25T22:00:00.000Z', '2024-04-26T21:00:00.000Z']],
  ['Africa/Cairo', ['2024-10-31', '2024-11-01'], ['2024-10-30T21:00:00.000Z', '2024-10-31T22:00:00.000Z']],
])('in %s, the days %j start at %j', (timeZone, dates, expectedStarts) => {
  expect(listDayStarts(dates, timeZone)).toEqual(expectedStarts);
});
