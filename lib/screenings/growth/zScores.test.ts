import { findLms } from './whoTables';
import { computeMeasurementAt, computeZScores, isPlausibleZScore, type GrowthMeasurements } from './zScores';

const computeForGirl = (measurements: Omit<GrowthMeasurements, 'sex'>) =>
  computeZScores({ sex: 'female', ...measurements });

test("the first row decodes to WHO's values", () => {
  expect(findLms('weightForAge', 'female', 0)).toEqual({ l: 0.3809, m: 3.2322, s: 0.14171 });
});

test('a length between two rows is interpolated', () => {
  expect(findLms('weightForLength', 'female', 45.05)?.m).toBeCloseTo((2.4607 + 2.4777) / 2, 6);
});

test.each([
  [44.9, false],
  [45, true],
  [110, true],
  [110.1, false],
])('length %d cm has a weight-for-length: %s', (lengthHeightCm, expected) => {
  expect(computeForGirl({ ageDays: 300, weightKg: 8, lengthHeightCm }).whz !== null).toBe(expected);
});

test.each([
  [1826, true],
  [1827, false],
])('day %i has a weight-for-age: %s', (ageDays, expected) => {
  expect(computeForGirl({ ageDays, weightKg: 18 }).waz !== null).toBe(expected);
});

test('the median birth weight and length score zero', () => {
  const { waz, haz } = computeForGirl({ ageDays: 0, weightKg: 3.2322, lengthHeightCm: 49.1477 });
  expect([waz, haz]).toEqual([0, 0]);
});

test.each([1, -1])('beyond 3 SD on side %i, one more 2-to-3 SD distance scores 4', (sign) => {
  const lms = findLms('weightForAge', 'female', 365)!;
  const weightKg = 2 * computeMeasurementAt(lms, 3 * sign) - computeMeasurementAt(lms, 2 * sign);
  expect(computeForGirl({ ageDays: 365, weightKg }).waz).toBe(4 * sign);
});

test.each([
  [273, 'standing', 80],
  [274, 'standing', 80.7],
  [730, 'standing', 80.7],
  [730, 'lying', 80],
  [731, 'lying', 79.3],
  [731, 'standing', 80],
])('on day %i, 80 cm %s counts as %d cm', (ageDays, position, adjustedCm) => {
  expect(computeForGirl({ ageDays, position, lengthHeightCm: 80 })).toEqual(
    computeForGirl({ ageDays, lengthHeightCm: adjustedCm }),
  );
});

test('oedema leaves only height-for-age', () => {
  const scores = computeForGirl({ ageDays: 500, weightKg: 9, lengthHeightCm: 80, hasOedema: true });
  expect(scores).toEqual({ waz: null, haz: expect.any(Number), whz: null });
});

test.each([
  ['waz', -6.01, false],
  ['waz', -6, true],
  ['waz', 5, true],
  ['waz', 5.01, false],
  ['haz', -6.01, false],
  ['haz', 6, true],
  ['haz', 6.01, false],
  ['whz', -5, true],
  ['whz', -5.01, false],
  ['whz', 5.01, false],
] as const)('%s of %d is plausible: %s', (name, zScore, expected) => {
  expect(isPlausibleZScore(name, zScore)).toBe(expected);
});
