import { createMemoryStorage } from '@/test/memoryStorage';

import { checkPin, FREE_ATTEMPT_COUNT, MAX_ATTEMPT_COUNT, savePin, shouldLockAfterBackground } from './pin';

const START = new Date('2026-01-12T09:00:00Z');
const DAY_MS = 86_400_000;

function addMilliseconds(durationMs: number) {
  return new Date(START.getTime() + durationMs);
}

/** The last failure is at START, and the earlier ones are a day apart. */
async function createStorageAfterFailures(failureCount: number) {
  const storage = createMemoryStorage();
  await savePin(storage, 'user', '2468', 'salt');
  for (let index = failureCount - 1; index >= 0; index--) {
    await checkPin(storage, 'user', '0000', addMilliseconds(-index * DAY_MS));
  }
  return storage;
}

test.each([
  ['the right PIN is accepted', 0, '2468', 0, 'correct'],
  ['another PIN is refused', 0, '2469', 0, 'wrong'],
  ['four failures cause no delay', FREE_ATTEMPT_COUNT - 1, '2468', 0, 'correct'],
  ['five failures delay even the right PIN', FREE_ATTEMPT_COUNT, '2468', 29_999, 'delayed'],
  ['the first delay ends after 30 seconds', FREE_ATTEMPT_COUNT, '2468', 30_000, 'correct'],
  ['the sixth failure doubles the delay', FREE_ATTEMPT_COUNT + 1, '2468', 59_999, 'delayed'],
  ['a clock reset to the past does not extend the delay', FREE_ATTEMPT_COUNT, '2468', -DAY_MS, 'correct'],
  ['ten failures block the right PIN for good', MAX_ATTEMPT_COUNT, '2468', DAY_MS, 'blocked'],
])('%s', async (_title, failureCount, pin, elapsedMs, expectedOutcome) => {
  const storage = await createStorageAfterFailures(failureCount);
  expect(await checkPin(storage, 'user', pin, addMilliseconds(elapsedMs))).toMatchObject({
    outcome: expectedOutcome,
  });
});

test('the right PIN resets the failure count', async () => {
  const storage = await createStorageAfterFailures(FREE_ATTEMPT_COUNT - 1);
  await checkPin(storage, 'user', '2468', START);
  await checkPin(storage, 'user', '0000', START);
  expect(await checkPin(storage, 'user', '2468', START)).toEqual({ outcome: 'correct' });
});

test.each([
  [299_999, false],
  [300_000, true],
  [-1, true],
])('after %i ms in the background, locking is %s', (elapsedMs, expected) => {
  expect(shouldLockAfterBackground(START, addMilliseconds(elapsedMs))).toBe(expected);
});
