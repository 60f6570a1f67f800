import { createPatientAgedDays, createPatientAgedMonths, getFindingLevels } from '@/test/screeningCases';
import { CHILD_TEMPLATE } from '@/test/templates';

import type { ScreeningInputs } from './types';

const toddler = createPatientAgedMonths(18);

test.each([
  'convulsions',
  'unableToFeed',
  'lethargicOrUnconscious',
  'chestIndrawing',
  'stiffNeck',
  'severePalmarPallor',
])('%s is emergency', (key) => {
  expect(getFindingLevels(CHILD_TEMPLATE, toddler, { [key]: true })).toEqual({ [key]: 'emergency' });
});

test.each<[ScreeningInputs, object]>([
  [
    { bilateralOedema: true, muacCm: '14' },
    { bilateralOedema: 'emergency', severeMalnutrition: 'emergency' },
  ],
  [{ muacCm: '11.4' }, { severeMalnutrition: 'urgent' }],
  [{ muacCm: '11,4' }, { severeMalnutrition: 'urgent' }],
  [{ muacCm: '11.5' }, { moderateMalnutrition: 'advisory' }],
  [{ muacCm: '12.4' }, { moderateMalnutrition: 'advisory' }],
  [{ muacCm: '12.5' }, {}],
  [
    { muacCm: '11.4', respiratoryRate: '40' },
    { severeMalnutrition: 'emergency', fastBreathing: 'urgent' },
  ],
  [
    { muacCm: '11.4', diarrhoea: 'bloody' },
    { severeMalnutrition: 'emergency', bloodyDiarrhoea: 'urgent' },
  ],
  [
    { muacCm: '11.4', diarrhoea: 'atLeast14Days' },
    { severeMalnutrition: 'emergency', persistentDiarrhoea: 'urgent' },
  ],
  [{ muacCm: '11.4', diarrhoea: 'under14Days' }, { severeMalnutrition: 'urgent' }],
  [
    { muacCm: '11.4', malariaRdt: 'positive' },
    { severeMalnutrition: 'emergency', malariaPositive: 'urgent' },
  ],
  [{ diarrhoea: 'withDehydration' }, { dehydration: 'emergency' }],
  [{ cough: true, coughDays: '13' }, {}],
  [{ cough: true, coughDays: '14' }, { prolongedCough: 'urgent' }],
  [{ fever: true, feverDays: '1' }, { untestedFever: 'urgent' }],
  [{ fever: true, feverDays: '1', malariaRdt: 'notDone' }, { untestedFever: 'urgent' }],
  [{ fever: true, feverDays: '1', malariaRdt: 'invalid' }, { untestedFever: 'urgent' }],
  [{ fever: true, feverDays: '1', malariaRdt: 'positive' }, { malariaPositive: 'urgent' }],
  [{ fever: true, feverDays: '6', malariaRdt: 'negative' }, {}],
  [{ fever: true, feverDays: '7', malariaRdt: 'negative' }, { prolongedFever: 'urgent' }],
  [{ temperatureC: '35.4' }, { lowTemperature: 'urgent' }],
  [{ temperatureC: '35.5' }, {}],
  [{ temperatureC: '37.4' }, {}],
  [{ temperatureC: '37.5' }, { testForMalaria: 'advisory' }],
  [{ temperatureC: '38.4' }, { testForMalaria: 'advisory' }],
  [{ temperatureC: '38.5' }, { testForMalaria: 'advisory', highFever: 'urgent' }],
])('%j gives %j', (inputs, expected) => {
  expect(getFindingLevels(CHILD_TEMPLATE, toddler, inputs)).toEqual(expected);
});

test.each<[number, ScreeningInputs, object]>([
  [1, { respiratoryRate: '59' }, {}],
  [1, { respiratoryRate: '60' }, { fastBreathing: 'urgent' }],
  [2, { respiratoryRate: '49' }, {}],
  [2, { respiratoryRate: '50' }, { fastBreathing: 'urgent' }],
  [11, { respiratoryRate: '49' }, {}],
  [12, { respiratoryRate: '39' }, {}],
  [12, { respiratoryRate: '40' }, { fastBreathing: 'urgent' }],
  [59, { respiratoryRate: '40' }, { fastBreathing: 'urgent' }],
  [1, { temperatureC: '35.4' }, { lowTemperature: 'emergency' }],
  [1, { temperatureC: '35.5' }, {}],
  [1, { temperatureC: '37.9' }, {}],
  [1, { temperatureC: '38' }, { youngInfantFever: 'emergency' }],
  [2, { temperatureC: '38' }, { testForMalaria: 'advisory' }],
  [2, { temperatureC: '35.4' }, { lowTemperature: 'urgent' }],
  [1, { fever: true, malariaRdt: 'negative' }, { youngInfantFever: 'emergency' }],
  [2, { fever: true, malariaRdt: 'negative' }, {}],
  [1, { youngInfantSign: 'none' }, {}],
  [1, { youngInfantSign: 'skinPustules' }, { skinPustules: 'urgent' }],
  [1, { youngInfantSign: 'umbilicalInfection' }, { umbilicalInfection: 'urgent' }],
  [1, { youngInfantSign: 'severeJaundice' }, { jaundice: 'emergency' }],
  [2, { youngInfantSign: 'severeJaundice' }, {}],
  [5, { muacCm: '11' }, {}],
  [6, { muacCm: '11' }, { severeMalnutrition: 'urgent' }],
  [59, { muacCm: '11' }, { severeMalnutrition: 'urgent' }],
  [60, { muacCm: '11' }, {}],
])('at %i months, %j gives %j', (age, inputs, expected) => {
  expect(getFindingLevels(CHILD_TEMPLATE, createPatientAgedMonths(age), inputs)).toEqual(expected);
});

test.each<[number, ScreeningInputs, object]>([
  [6, { respiratoryRate: '59' }, {}],
  [6, { respiratoryRate: '60' }, { fastBreathing: 'emergency' }],
  [7, { respiratoryRate: '60' }, { fastBreathing: 'urgent' }],
  [1, { youngInfantSign: 'jaundice' }, { jaundice: 'emergency' }],
  [2, { youngInfantSign: 'jaundice' }, { jaundice: 'urgent' }],
  [6, { weightKg: '1.99' }, { lowWeightForAge: 'emergency' }],
  [6, { weightKg: '2' }, { lowWeightForAge: 'urgent' }],
  [7, { weightKg: '1.99' }, { lowWeightForAge: 'urgent' }],
])('at %i days, %j gives %j', (age, inputs, expected) => {
  expect(getFindingLevels(CHILD_TEMPLATE, createPatientAgedDays(age), inputs)).toEqual(expected);
});

// WHO's lines for girls: -2 SD and -3 SD of weight are 3.2 and 2.7 kg at 1 month; -3 SD is 6.1 kg at 11 months.
test.each<[number, ScreeningInputs, object]>([
  [1, { weightKg: '3.2' }, {}],
  [1, { weightKg: '3.1' }, { lowWeightForAge: 'routine' }],
  [1, { weightKg: '2.8' }, { lowWeightForAge: 'routine' }],
  [1, { weightKg: '2.7' }, { lowWeightForAge: 'urgent' }],
  [2, { weightKg: '3.7' }, {}],
  [11, { weightKg: '6.2' }, {}],
  [11, { weightKg: '6' }, { lowWeightForAge: 'urgent' }],
  [12, { weightKg: '6' }, {}],
])('growth at %i months, %j gives %j', (age, inputs, expected) => {
  expect(getFindingLevels(CHILD_TEMPLATE, createPatientAgedMonths(age), inputs)).toEqual(expected);
});

// For girls, -2 SD of length is 74.9 cm at 18 months; at 80 cm, -2 SD and -3 SD of weight are 8.5 and 7.8 kg.
test.each<[ScreeningInputs, object]>([
  [{ lengthHeightCm: '75' }, {}],
  [{ lengthHeightCm: '74.8' }, { stunting: 'advisory' }],
  [{ lengthHeightCm: '80', weightKg: '8.6' }, {}],
  [{ lengthHeightCm: '80', weightKg: '8.4' }, { moderateMalnutrition: 'advisory' }],
  [{ lengthHeightCm: '80', weightKg: '7.9' }, { moderateMalnutrition: 'advisory' }],
  [{ lengthHeightCm: '80', weightKg: '7.7' }, { severeMalnutrition: 'urgent' }],
])('growth with %j gives %j', (inputs, expected) => {
  expect(getFindingLevels(CHILD_TEMPLATE, toddler, inputs)).toEqual(expected);
});
