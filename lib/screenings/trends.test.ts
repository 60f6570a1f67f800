import { buildScreening } from '@/test/factories';
import {
  createPatientAgedMonths,
  createPatientAgedYears,
  createScreenedPatient,
} from '@/test/screeningCases';
import { TEMPLATES } from '@/test/templates';

import { buildWeightCurve, listReadings } from './trends';

const adult = createPatientAgedYears(58);
const PERFORMED_AT = '2027-01-12T12:00:00.000Z';
const childVisit = buildScreening({
  templateId: 'child_under_5',
  values: { weightKg: 10 },
  performedAt: PERFORMED_AT,
});

test('readings are the latest five, oldest first', () => {
  const history = [76, 75, 74, 73, 72, 71].map((weightKg) => buildScreening({ values: { weightKg } }));
  expect(listReadings(adult, TEMPLATES, history, ['weightKg']).map((reading) => reading.value)).toEqual([
    72, 73, 74, 75, 76,
  ]);
});

test('a visit that could not measure gives no reading', () => {
  expect(
    listReadings(adult, TEMPLATES, [buildScreening({ values: { weightKg: null } })], ['weightKg']),
  ).toEqual([]);
});

test('a flagged diastolic marks the blood pressure reading', () => {
  const history = [buildScreening({ values: { systolicBp: 135, diastolicBp: 105 } })];
  const [reading] = listReadings(adult, TEMPLATES, history, ['systolicBp', 'diastolicBp']);
  expect(reading?.finding?.id).toBe('veryHighBloodPressure');
});

test('a child with a birth date is placed on the WHO curves', () => {
  const [reading] = listReadings(createPatientAgedMonths(18), TEMPLATES, [childVisit], ['weightKg']);
  expect(reading?.ageMonths).toBeCloseTo(18, 0);
});

test('a child aged in whole years is not placed on the WHO curves', () => {
  const child = createScreenedPatient({ unit: 'years', yearCount: 3 });
  expect(listReadings(child, TEMPLATES, [childVisit], ['weightKg'])[0]?.ageMonths).toBeNull();
});

test("the median curve runs from WHO's birth weight to 60 months", () => {
  const curve = buildWeightCurve('female', 0, 0, 60);
  expect([curve[0], curve.at(-1)?.x]).toEqual([{ x: 0, y: 3.2322 }, 60]);
});
