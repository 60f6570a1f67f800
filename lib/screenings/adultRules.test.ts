import { createPatientAgedMonths, createPatientAgedYears, getFindingLevels } from '@/test/screeningCases';
import { ADULT_TEMPLATE } from '@/test/templates';

import type { ScreeningInputs } from './types';

const adult = createPatientAgedYears(58);

test.each(['chestPainOrBreathlessness', 'strokeSigns', 'convulsionsOrConfusion'])(
  '%s is emergency',
  (key) => {
    expect(getFindingLevels(ADULT_TEMPLATE, adult, { [key]: true })).toEqual({ [key]: 'emergency' });
  },
);

test.each<[ScreeningInputs, object]>([
  [{ systolicBp: '79' }, { lowBloodPressure: 'emergency' }],
  [{ systolicBp: '80' }, { lowBloodPressure: 'urgent' }],
  [{ systolicBp: '89' }, { lowBloodPressure: 'urgent' }],
  [{ systolicBp: '90' }, {}],
  [{ systolicBp: '139' }, {}],
  [{ systolicBp: '140' }, { raisedBloodPressure: 'advisory' }],
  [{ systolicBp: '159' }, { raisedBloodPressure: 'advisory' }],
  [{ systolicBp: '160' }, { veryHighBloodPressure: 'urgent' }],
  [{ systolicBp: '200' }, { veryHighBloodPressure: 'urgent' }],
  [{ systolicBp: '201' }, { veryHighBloodPressure: 'emergency' }],
  [{ diastolicBp: '89' }, {}],
  [{ diastolicBp: '90' }, { raisedBloodPressure: 'advisory' }],
  [{ diastolicBp: '99' }, { raisedBloodPressure: 'advisory' }],
  [{ diastolicBp: '100' }, { veryHighBloodPressure: 'urgent' }],
  [{ diastolicBp: '110' }, { veryHighBloodPressure: 'urgent' }],
  [{ diastolicBp: '111' }, { veryHighBloodPressure: 'emergency' }],
  [{ systolicBp: '170', diastolicBp: '96' }, { veryHighBloodPressure: 'urgent' }],
])('blood pressure %j gives %j', (inputs, expected) => {
  expect(getFindingLevels(ADULT_TEMPLATE, adult, inputs)).toEqual(expected);
});

test.each<[ScreeningInputs, string]>([
  [{}, 'urgent'],
  [{ systolicBp: '180' }, 'urgent'],
  [{ systolicBp: '181' }, 'emergency'],
  [{ diastolicBp: '110' }, 'urgent'],
  [{ diastolicBp: '111' }, 'emergency'],
])('a severe headache with %j is %s', (inputs, expected) => {
  const levels = getFindingLevels(ADULT_TEMPLATE, adult, { severeHeadacheOrBlurredVision: true, ...inputs });
  expect(levels.severeHeadacheOrBlurredVision).toBe(expected);
});

test.each<[ScreeningInputs, object]>([
  [{ weightKg: '63.6', heightM: '2' }, { severeUnderweight: 'urgent' }],
  [{ weightKg: '64', heightM: '2' }, { underweight: 'advisory' }],
  [{ weightKg: '73.6', heightM: '2' }, { underweight: 'advisory' }],
  [{ weightKg: '74', heightM: '2' }, {}],
  [{ weightKg: '119.6', heightM: '2' }, {}],
  [{ weightKg: '120', heightM: '2' }, { obesity: 'advisory' }],
])('BMI from %j gives %j', (inputs, expected) => {
  expect(getFindingLevels(ADULT_TEMPLATE, adult, inputs)).toEqual(expected);
});

test.each<[ScreeningInputs, object]>([
  [{ pulseRate: '49' }, { slowPulse: 'urgent' }],
  [{ pulseRate: '50' }, {}],
  [{ pulseRate: '130' }, {}],
  [{ pulseRate: '131' }, { fastPulse: 'urgent' }],
  [{ temperatureC: '34.9' }, { lowTemperature: 'urgent' }],
  [{ temperatureC: '35' }, {}],
  [{ temperatureC: '37.9' }, {}],
  [{ temperatureC: '38' }, { testForMalaria: 'advisory' }],
  [{ temperatureC: '38.9' }, { testForMalaria: 'advisory' }],
  [{ temperatureC: '39' }, { testForMalaria: 'advisory', highFever: 'urgent' }],
  [{ coughDays: '13' }, {}],
  [{ coughDays: '14' }, { possibleTuberculosis: 'routine' }],
  [{ tbSymptom: 'none' }, {}],
  [{ tbSymptom: 'nightSweats' }, { possibleTuberculosis: 'routine' }],
  [{ tbSymptom: 'weightLoss' }, { possibleTuberculosis: 'routine' }],
  [{ tbSymptom: 'haemoptysis' }, { haemoptysis: 'urgent' }],
  [{ malariaRdt: 'negative' }, {}],
  [{ malariaRdt: 'invalid' }, {}],
  [{ malariaRdt: 'positive' }, { malariaPositive: 'urgent' }],
])('%j gives %j', (inputs, expected) => {
  expect(getFindingLevels(ADULT_TEMPLATE, adult, inputs)).toEqual(expected);
});

test.each([
  ['2.9', 'mmol/L', 'random', { lowGlucose: 'emergency' }],
  ['3', 'mmol/L', 'random', { lowGlucose: 'urgent' }],
  ['3.8', 'mmol/L', 'random', { lowGlucose: 'urgent' }],
  ['3.9', 'mmol/L', 'random', {}],
  ['6.9', 'mmol/L', 'fasting', {}],
  ['7', 'mmol/L', 'fasting', { highGlucose: 'routine' }],
  ['11', 'mmol/L', 'random', {}],
  ['11.1', 'mmol/L', 'random', { highGlucose: 'routine' }],
  ['17.9', 'mmol/L', 'random', { highGlucose: 'routine' }],
  ['18', 'mmol/L', 'random', { highGlucose: 'urgent' }],
  ['40', 'mmol/L', 'random', { highGlucose: 'urgent' }],
  ['40', 'mg/dL', 'random', { lowGlucose: 'emergency' }],
  ['54', 'mg/dL', 'random', { lowGlucose: 'emergency' }],
  ['55', 'mg/dL', 'random', { lowGlucose: 'urgent' }],
  ['70', 'mg/dL', 'random', { lowGlucose: 'urgent' }],
  ['71', 'mg/dL', 'random', {}],
  ['125', 'mg/dL', 'fasting', {}],
  ['126', 'mg/dL', 'fasting', { highGlucose: 'routine' }],
  ['199', 'mg/dL', 'random', {}],
  ['200', 'mg/dL', 'random', { highGlucose: 'routine' }],
])('glucose %s %s, %s, gives %j', (bloodGlucose, glucoseUnit, glucoseTiming, expected) => {
  expect(getFindingLevels(ADULT_TEMPLATE, adult, { bloodGlucose, glucoseUnit, glucoseTiming })).toEqual(
    expected,
  );
});

test.each<[number, ScreeningInputs, object]>([
  [215, { weightKg: '30', heightM: '1.5' }, {}],
  [216, { weightKg: '30', heightM: '1.5' }, { severeUnderweight: 'urgent' }],
  [215, { pulseRate: '131' }, {}],
  [216, { pulseRate: '131' }, { fastPulse: 'urgent' }],
  [215, { systolicBp: '79' }, {}],
  [216, { systolicBp: '79' }, { lowBloodPressure: 'emergency' }],
  [120, { systolicBp: '160' }, { veryHighBloodPressure: 'urgent' }],
])('at %i months, %j gives %j', (age, inputs, expected) => {
  expect(getFindingLevels(ADULT_TEMPLATE, createPatientAgedMonths(age), inputs)).toEqual(expected);
});
