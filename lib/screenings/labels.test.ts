import { createI18n } from '@/lib/i18n/createI18n';
import { formatNumber } from '@/lib/i18n/format';
import type { Language } from '@/lib/i18n/languages';
import { ADULT_TEMPLATE, TEMPLATES } from '@/test/templates';

import {
  buildReferralReason,
  describeFieldError,
  describeFindingValues,
  getFieldHint,
  getFieldLabel,
  getFindingLabel,
  getOptionLabel,
  summarizeScreening,
} from './labels';

function createLocalizer(language: Language) {
  return {
    t: createI18n(language).t,
    formatNumber: (value: number, fractionDigits?: number) => formatNumber(language, value, fractionDigits),
  };
}

const english = createLocalizer('en');
const { t } = english;
const fields = TEMPLATES.flatMap((template) => template.fields);
const findingIds = TEMPLATES.flatMap((template) => template.rules.map((rule) => rule.finding));

test('every finding has a label', () => {
  expect(findingIds.filter((id) => getFindingLabel(t, id) === id)).toEqual([]);
});

test('every field has a label', () => {
  expect(fields.filter((field) => getFieldLabel(t, field) === field.labelKey)).toEqual([]);
});

test('every hint has a text', () => {
  expect(fields.filter((field) => field.hintKey && getFieldHint(t, field) === field.hintKey)).toEqual([]);
});

test('every option but a unit symbol has a label', () => {
  const options = new Set(fields.flatMap((field) => field.options ?? []));
  expect([...options].filter((option) => getOptionLabel(t, option) === option)).toEqual(['mmol/L', 'mg/dL']);
});

test('a finding from a newer template displays as its id', () => {
  expect(getFindingLabel(t, 'futureFinding')).toBe('futureFinding');
});

test.each([
  [
    { systolicBp: 170, diastolicBp: 96, weightKg: 70, temperatureC: 37 },
    22.9,
    '170/96\u00a0mmHg · BMI\u00a022.9',
  ],
  [{ systolicBp: 170 }, null, '170/–\u00a0mmHg'],
  [{ muacCm: 11.4, weightKg: 8 }, null, 'MUAC\u00a011.4\u00a0cm · 8\u00a0kg'],
  [{ muacCm: null, convulsions: true }, null, ''],
])('%j with BMI %s is summarized as %j', (values, bmi, expected) => {
  expect(summarizeScreening(english, { values, bmi })).toBe(expected);
});

test('a French summary uses a decimal comma', () => {
  expect(summarizeScreening(createLocalizer('fr'), { values: {}, bmi: 22.9 })).toContain('22,9');
});

test('a referral reason lists the red flags, then the measurements', () => {
  const screening = {
    values: { systolicBp: 170, diastolicBp: 96 },
    bmi: null,
    redFlags: ['strokeSigns', 'veryHighBloodPressure'],
  };
  expect(buildReferralReason(english, screening)).toBe(
    'Signs of a stroke; Very high blood pressure\n170/96 mmHg',
  );
});

test('a referral reason is cut to 500 characters', () => {
  expect(buildReferralReason(english, { values: {}, bmi: null, redFlags: findingIds })).toHaveLength(500);
});

test('a glucose finding shows the unit that was typed', () => {
  const finding = { id: 'lowGlucose', level: 'emergency' as const, fieldKeys: ['bloodGlucose'] };
  const values = { bloodGlucose: 2.22, glucoseUnit: 'mg/dL' };
  expect(describeFindingValues(english, ADULT_TEMPLATE, finding, values)).toBe('40 mg/dL');
});

test('a wrong-unit message names the unit and the likely value', () => {
  expect(describeFieldError(english, { code: 'wrongUnit', suggestion: 11.5, unit: 'cm' })).toBe(
    'Enter this in cm. Did you mean 11.5 cm?',
  );
});
