import {
  createPatientAgedMonths,
  createPatientAgedYears,
  createScreenedPatient,
  VISIT_DATE,
} from '@/test/screeningCases';
import { ADULT_TEMPLATE } from '@/test/templates';

import { findTemplate, findTemplateMismatch, suggestTemplateId } from './templateChoice';

const woman = createPatientAgedYears(26);
const pregnancy = {
  templateId: 'maternal',
  values: { maternalStage: 'pregnant', gestationalAgeWeeks: 30 },
  performedAt: '2026-12-12T12:00:00.000Z',
};

test.each([
  [59, 'child_under_5'],
  [60, 'general_adult'],
])('at %i months the suggestion is %s', (ageMonths, expected) => {
  expect(suggestTemplateId(createPatientAgedMonths(ageMonths), VISIT_DATE)).toBe(expected);
});

test.each([
  [VISIT_DATE, 'child_under_5'],
  ['2028-01-12', 'general_adult'],
])('for an estimated age of 4, the suggestion on %s is %s', (visitDate, expected) => {
  expect(suggestTemplateId(createScreenedPatient({ unit: 'years', yearCount: 4 }), visitDate)).toBe(expected);
});

test('an ongoing pregnancy suggests Maternal', () => {
  expect(suggestTemplateId(woman, VISIT_DATE, [pregnancy])).toBe('maternal');
});

test('a pregnancy that must have ended over 6 weeks ago suggests General adult', () => {
  expect(suggestTemplateId(woman, '2027-05-01', [pregnancy])).toBe('general_adult');
});

test('a later "not pregnant" answer suggests General adult', () => {
  const denial = { ...pregnancy, templateId: 'general_adult', values: { pregnantOrPostpartum: false } };
  expect(suggestTemplateId(woman, VISIT_DATE, [denial, pregnancy])).toBe('general_adult');
});

test.each([
  ['general_adult', 3, 'female', 'underFive'],
  ['child_under_5', 5, 'female', 'fiveOrOlder'],
  ['maternal', 26, 'male', 'notMaternal'],
  ['maternal', 70, 'female', 'notMaternal'],
  ['maternal', 26, 'female', null],
  ['general_adult', 26, 'female', null],
] as const)('%s at %i years, %s, has mismatch %s', (templateId, ageYears, sex, expected) => {
  expect(findTemplateMismatch(templateId, createPatientAgedYears(ageYears, sex), VISIT_DATE)).toBe(expected);
});

test('General adult during a pregnancy is a mismatch', () => {
  expect(findTemplateMismatch('general_adult', woman, VISIT_DATE, [pregnancy])).toBe('recentPregnancy');
});

test.each([
  [undefined, 2],
  [1, 1],
])('requesting version %s finds version %i', (version, expected) => {
  const templates = [ADULT_TEMPLATE, { ...ADULT_TEMPLATE, version: 2 }];
  expect(findTemplate(templates, 'general_adult', version)?.version).toBe(expected);
});
