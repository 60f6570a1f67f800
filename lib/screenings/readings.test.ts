import { VISIT_DATE } from '@/test/screeningCases';
import { ADULT_TEMPLATE } from '@/test/templates';

import { findPreviousReading, isImplausibleJump } from './readings';

const weightField = ADULT_TEMPLATE.fields.find((field) => field.key === 'weightKg')!;
const createReading = (date: string, weightKg: number | null) => ({
  performedAt: `${date}T12:00:00.000Z`,
  values: { weightKg },
});

test('the previous reading skips a visit that could not measure', () => {
  const history = [createReading('2027-01-05', null), createReading('2026-12-01', 70)];
  expect(findPreviousReading(weightField, history, VISIT_DATE)).toBe(history[1]);
});

test('the previous reading of a back-dated visit precedes it', () => {
  const history = [createReading('2027-01-05', 71), createReading('2026-12-01', 70)];
  expect(findPreviousReading(weightField, history, '2026-12-20')).toBe(history[1]);
});

test.each([
  ['2027-01-05', 80, false],
  ['2027-01-05', 80.1, true],
  ['2027-01-05', 59.9, true],
  ['2026-06-01', 90, false],
])('from 70 kg on %s to %d kg is a jump: %s', (date, weightKg, expected) => {
  expect(isImplausibleJump(weightField, { weightKg }, createReading(date, 70), VISIT_DATE)).toBe(expected);
});
