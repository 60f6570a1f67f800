import { createI18n } from '@/lib/i18n/createI18n';
import type { Patient } from '@/lib/records';
import { buildPatient } from '@/test/factories';

import { toAgeFields, type AgeInput } from './age';
import { suggestAreas, toFormValues, toPatientDetails } from './formValues';
import { createPatientSchema, type PatientFormValues } from './schema';

const TODAY = '2026-01-12';
const schema = createPatientSchema(createI18n('en').t, TODAY);
const PHONE_MESSAGE = 'Enter 7 to 15 digits. You can start with +.';
const YEARS_MESSAGE = 'Enter a whole number from 2 to 120.';

function submitForm(overrides: Partial<PatientFormValues>, original?: Patient) {
  const values = { ...toFormValues(original ?? buildPatient(), TODAY), ...overrides };
  return toPatientDetails(schema.validateSync(values), TODAY, original);
}

it.each<[Partial<PatientFormValues>, Partial<Patient>]>([
  [{ givenName: ' Mary\u00a0 Akinyi ' }, { givenName: 'Mary Akinyi' }],
  [{ givenName: 'E\u0301mile' }, { givenName: 'Émile' }],
  [{ familyName: 'a'.repeat(60) }, { familyName: 'a'.repeat(60) }],
  [{ phone: '+254 (700) 000-042' }, { phone: '+254700000042' }],
  [{ phone: '\u202a0700\u00a0000.042\u202c' }, { phone: '0700000042' }],
  [{ phone: '1234567' }, { phone: '1234567' }],
  [{ phone: '1'.repeat(15) }, { phone: '1'.repeat(15) }],
  [
    { phone: ' ', householdHead: ' ' },
    { phone: null, householdHead: null },
  ],
  [
    { ageUnit: 'years', years: ' 2 ' },
    { dob: null, estimatedAgeYears: 2, ageEstimatedOn: TODAY },
  ],
  [{ ageUnit: 'years', years: '120' }, { estimatedAgeYears: 120 }],
  [
    { ageUnit: 'months', months: '0' },
    { dob: TODAY, dobApproximate: true },
  ],
  [
    { ageUnit: 'date', date: TODAY, years: 'unused' },
    { dob: TODAY, estimatedAgeYears: null },
  ],
])('the input %j is saved as %j', (input, expected) => {
  expect(submitForm(input)).toMatchObject(expected);
});

it.each<[Partial<PatientFormValues>, string]>([
  [{ givenName: ' ' }, 'Fill this in.'],
  [{ familyName: 'a'.repeat(61) }, 'Use at most 60 characters.'],
  [{ sex: null }, 'Choose one.'],
  [{ area: '' }, 'Fill this in.'],
  [{ phone: '123456' }, PHONE_MESSAGE],
  [{ phone: '1'.repeat(16) }, PHONE_MESSAGE],
  [{ phone: '0700+000042' }, PHONE_MESSAGE],
  [{ ageUnit: 'years', years: '' }, 'Fill this in.'],
  [{ ageUnit: 'years', years: '121' }, YEARS_MESSAGE],
  [{ ageUnit: 'years', years: '2,5' }, YEARS_MESSAGE],
  [{ ageUnit: 'years', years: '1' }, 'For a child under 2 years, choose Months.'],
  [{ ageUnit: 'months', months: '60' }, 'Enter a whole number from 0 to 59.'],
  [{ date: '' }, 'Fill this in.'],
  [{ date: '2026-01-13' }, 'This date cannot be in the future.'],
  [{ date: '1905-01-12' }, 'Check the year. The oldest age is 120.'],
  [{ consent: false }, 'The patient must give consent before you save.'],
])('the input %j is refused with "%s"', (input, message) => {
  expect(() => submitForm(input)).toThrow(message);
});

it.each<AgeInput>([
  { unit: 'years', yearCount: 30 },
  { unit: 'years', yearCount: 0 },
  { unit: 'months', monthCount: 5 },
  { unit: 'months', monthCount: 59 },
])('an edit of another field keeps the earlier estimate %j', (input) => {
  const ageFields = toAgeFields(input, '2024-11-20');
  expect(submitForm({ area: 'Ahero' }, buildPatient(ageFields))).toMatchObject(ageFields);
});

it.each([
  ['', ['Rabuor', 'Ahero', 'Ségou']],
  ['seg', ['Ségou']],
  ['rabuor', ['Rabuor']],
  ['Rabuor', ['Ahero', 'Ségou', 'Kanyadet']],
])('the area "%s" gets the suggestions %j', (text, expected) => {
  expect(suggestAreas(['Rabuor', 'Ahero', 'Ségou', 'Kanyadet'], text)).toEqual(expected);
});
