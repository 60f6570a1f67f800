import { createI18n } from '@/lib/i18n/createI18n';
import { buildIncomingSummary, buildPatient } from '@/test/factories';

import { toAgeFields, type AgeInput } from './age';
import { describeAge, describePatient } from './labels';
import { formatPhone } from './phone';

const { t } = createI18n('en');
const TODAY = '2026-01-12';

it.each<[AgeInput, string]>([
  [{ unit: 'date', dob: '2026-01-03' }, '9 days'],
  [{ unit: 'date', dob: '2024-01-13' }, '23 months'],
  [{ unit: 'date', dob: '2024-01-12' }, '2 years'],
  [{ unit: 'months', monthCount: 0 }, 'under 1 month'],
  [{ unit: 'months', monthCount: 14 }, 'about 14 months'],
  [{ unit: 'years', yearCount: 26 }, 'about 26 years'],
])('the age %j reads "%s"', (input, expected) => {
  expect(describeAge(t, toAgeFields(input, TODAY), TODAY)).toBe(expected);
});

it('a patient with no ID yet is described with when it will come', () => {
  expect(describePatient(t, buildPatient({ shortCode: null }), TODAY)).toBe(
    'Female · 35 years · ID after next sync',
  );
});

it("an incoming referral's summary is described like a patient", () => {
  expect(describePatient(t, buildIncomingSummary(), TODAY)).toBe('Female · 35 years · PT-00042');
});

it.each([
  ['+254700000042', '+254 700 000 042'],
  ['0700000042', '0700 000 042'],
  ['1234567', '1234 567'],
])('the phone %s is shown as %s', (phone, expected) => {
  expect(formatPhone(phone)).toBe(expected);
});
