import {
  createPatientAgedDays,
  createPatientAgedMonths,
  createPatientAgedYears,
  createScreenedPatient,
  evaluateInputs,
  getFindingLevels,
  VISIT_DATE,
} from '@/test/screeningCases';
import { ADULT_TEMPLATE, CHILD_TEMPLATE, MATERNAL_TEMPLATE } from '@/test/templates';

import { convertValuesToInputs, evaluateScreening } from './evaluate';
import { carryInputsOver, denyDangerSigns, findContinuation } from './formInputs';
import type { ScreeningInputs } from './types';

const adult = createPatientAgedYears(30);
const toddler = createPatientAgedMonths(18);
const evaluateAdult = (inputs: ScreeningInputs) => evaluateInputs(ADULT_TEMPLATE, adult, inputs);
const evaluateToddler = (inputs: ScreeningInputs) => evaluateInputs(CHILD_TEMPLATE, toddler, inputs);

describe('number input', () => {
  test.each([
    ['70', '1.75'],
    ['70,0', '1,75'],
    [' 70. ', '1.75\u00a0'],
    ['７０', '1，75'],
  ])('weight %j and height %j give BMI 22.9', (weightKg, heightM) => {
    expect(evaluateAdult({ weightKg, heightM }).indicators.bmi).toBe(22.9);
  });

  test('a BMI of exactly 22.85 rounds up', () => {
    expect(evaluateAdult({ weightKg: '91.4', heightM: '2' }).indicators.bmi).toBe(22.9);
  });

  test.each(['abc', '7 0', '-70', '7e1', '1,2.3', '.'])('%j is not a number', (weightKg) => {
    expect(evaluateAdult({ weightKg }).errors.weightKg).toEqual({ code: 'notANumber' });
  });

  test.each([
    ['39', true],
    ['40', false],
    ['300', false],
    ['301', true],
  ])('systolic %s is blocked: %s', (systolicBp, isBlocked) => {
    expect('systolicBp' in evaluateAdult({ systolicBp }).errors).toBe(isBlocked);
  });

  test('height 175 gets an error that names metres', () => {
    expect(evaluateAdult({ heightM: '175' }).errors.heightM).toEqual({
      code: 'wrongUnit',
      suggestion: 1.75,
      unit: 'm',
    });
  });

  test('MUAC 115 gets an error that names centimetres', () => {
    expect(evaluateToddler({ muacCm: '115' }).errors.muacCm).toEqual({
      code: 'wrongUnit',
      suggestion: 11.5,
      unit: 'cm',
    });
  });

  test('a fractional pulse is refused', () => {
    expect(evaluateAdult({ pulseRate: '72.5' }).errors.pulseRate).toEqual({ code: 'notAnInteger' });
  });

  test('a diastolic equal to the systolic is refused', () => {
    const { errors } = evaluateAdult({ systolicBp: '120', diastolicBp: '120' });
    expect(errors).toEqual({ diastolicBp: { code: 'notBelowSystolic' } });
  });

  test('notes over 500 characters are refused', () => {
    expect(evaluateAdult({ notes: 'a'.repeat(501) }).errors.notes).toEqual({ code: 'tooLong', max: 500 });
  });
});

describe('glucose', () => {
  test('a value without a unit is refused', () => {
    expect(evaluateAdult({ bloodGlucose: '40' }).errors.bloodGlucose).toEqual({ code: 'unitMissing' });
  });

  test('a unit alone is not an answer', () => {
    expect(evaluateAdult({ glucoseUnit: 'mg/dL' }).isEmpty).toBe(true);
  });

  test('a value requires its timing', () => {
    const { errors } = evaluateAdult({ bloodGlucose: '5', glucoseUnit: 'mmol/L' });
    expect(errors).toEqual({ glucoseTiming: { code: 'required' } });
  });

  test('mg/dL is stored as mmol/L', () => {
    expect(evaluateAdult({ bloodGlucose: '100', glucoseUnit: 'mg/dL' }).values.bloodGlucose).toBe(5.551);
  });

  test('a stored value converts back to the typed one', () => {
    const { values } = evaluateAdult({ bloodGlucose: '100', glucoseUnit: 'mg/dL' });
    expect(convertValuesToInputs(ADULT_TEMPLATE, values).bloodGlucose).toBe('100');
  });

  test('the range is stated in the chosen unit', () => {
    const { errors } = evaluateAdult({ bloodGlucose: '5', glucoseUnit: 'mg/dL' });
    expect(errors.bloodGlucose).toEqual({ code: 'outOfRange', min: 10, max: 990, unit: 'mg/dL' });
  });
});

describe('required and conditional fields', () => {
  test('an unanswered sign is not stored', () => {
    expect(evaluateAdult({ systolicBp: '120' }).values).toEqual({ systolicBp: 120 });
  });

  test('a hidden value is not stored', () => {
    expect(evaluateToddler({ cough: false, coughDays: '20' }).values).toEqual({ cough: false });
  });

  test('a hidden value raises no flag', () => {
    expect(evaluateToddler({ cough: false, coughDays: '20' }).redFlags).toEqual([]);
  });

  test('a cough requires its duration and the respiratory rate', () => {
    expect(evaluateToddler({ cough: true }).requiredKeys).toEqual(
      expect.arrayContaining(['coughDays', 'respiratoryRate']),
    );
  });

  test('an urgent flag leaves the required fields required', () => {
    expect(evaluateToddler({ muacCm: '11' }).errors.convulsions).toEqual({ code: 'required' });
  });

  test('an emergency waives the required fields', () => {
    expect(evaluateToddler({ convulsions: true }).errors).toEqual({});
  });

  test('an emergency does not waive a range', () => {
    expect(evaluateToddler({ convulsions: true, temperatureC: '99' }).errors).toHaveProperty('temperatureC');
  });

  test('"could not measure" satisfies a required measurement', () => {
    expect(evaluateToddler({ muacCm: null }).errors).not.toHaveProperty('muacCm');
  });

  test('the highest urgency is suggested', () => {
    expect(evaluateAdult({ systolicBp: '170', coughDays: '20', pulseRate: '80' }).urgency).toBe('urgent');
  });

  test('an advisory adds no red flag', () => {
    expect(evaluateAdult({ systolicBp: '145' })).toMatchObject({ redFlags: [], urgency: null });
  });

  test('denying the danger signs keeps a yes', () => {
    const inputs = denyDangerSigns(evaluateAdult({}).visibleFields, { strokeSigns: true });
    expect(inputs).toEqual({
      chestPainOrBreathlessness: false,
      strokeSigns: true,
      convulsionsOrConfusion: false,
      severeHeadacheOrBlurredVision: false,
    });
  });
});

describe('age', () => {
  const estimatedFour = createScreenedPatient({ unit: 'years', yearCount: 4 });

  test('an estimate inside one band does not require the age in months', () => {
    expect(evaluateInputs(CHILD_TEMPLATE, estimatedFour, {}).requiredKeys).not.toContain('reportedAgeMonths');
  });

  test('an estimate across a band requires the age in months', () => {
    const context = { template: CHILD_TEMPLATE, patient: estimatedFour, visitDate: '2027-07-12' };
    expect(evaluateScreening(context, {}).requiredKeys).toContain('reportedAgeMonths');
  });

  test('an uncertain band takes the more urgent result', () => {
    const infant = createScreenedPatient({ unit: 'years', yearCount: 0 });
    expect(getFindingLevels(CHILD_TEMPLATE, infant, { fever: true }).youngInfantFever).toBe('emergency');
  });

  test('the reported age in months selects the band', () => {
    const infant = createScreenedPatient({ unit: 'years', yearCount: 0 });
    const inputs = { reportedAgeMonths: '8', fever: true };
    expect(getFindingLevels(CHILD_TEMPLATE, infant, inputs)).toEqual({ untestedFever: 'urgent' });
  });

  test.each([
    [1, 'chestIndrawing'],
    [2, null],
  ])('at %i months the chest indrawing hint is %s', (ageMonths, expected) => {
    const { visibleFields } = evaluateInputs(CHILD_TEMPLATE, createPatientAgedMonths(ageMonths), {});
    expect(visibleFields.find((field) => field.key === 'chestIndrawing')?.hintKey).toBe(expected);
  });

  test('an age in whole years gives weight-for-height only', () => {
    const { indicators } = evaluateInputs(CHILD_TEMPLATE, estimatedFour, {
      weightKg: '15',
      lengthHeightCm: '100',
    });
    expect(indicators).toMatchObject({ waz: null, haz: null, whz: expect.any(Number) });
  });

  test('an age in months is scored at the middle of that month', () => {
    const inputs = { weightKg: '3.2' };
    const oneMonthOld = createScreenedPatient({ unit: 'months', monthCount: 1 });
    expect(evaluateInputs(CHILD_TEMPLATE, oneMonthOld, inputs).indicators.waz).toBe(
      evaluateInputs(CHILD_TEMPLATE, createPatientAgedDays(46), inputs).indicators.waz,
    );
  });

  test('sex "other" gives no z-score', () => {
    const patient = createPatientAgedMonths(18, 'other');
    const { indicators } = evaluateInputs(CHILD_TEMPLATE, patient, { weightKg: '10', lengthHeightCm: '80' });
    expect(indicators).toMatchObject({ waz: null, haz: null, whz: null });
  });

  test('a BMI under 18 years is shown without a class', () => {
    const { indicators } = evaluateInputs(ADULT_TEMPLATE, createPatientAgedYears(17), {
      weightKg: '70',
      heightM: '1.75',
    });
    expect(indicators).toMatchObject({ bmi: 22.9, bmiClass: null });
  });

  test('a back-dated visit uses the age on that date', () => {
    const patient = createPatientAgedMonths(2);
    const evaluateOn = (visitDate: string) =>
      evaluateScreening({ template: CHILD_TEMPLATE, patient, visitDate }, { fever: true });
    expect([evaluateOn('2027-01-11').urgency, evaluateOn(VISIT_DATE).urgency]).toEqual([
      'emergency',
      'urgent',
    ]);
  });
});

describe('continuing on Maternal', () => {
  test.each([
    [11, undefined],
    [12, 'maternal'],
    [50, 'maternal'],
    [51, undefined],
  ])('a pregnancy at %i years leads to %s', (ageYears, expected) => {
    const evaluation = evaluateInputs(ADULT_TEMPLATE, createPatientAgedYears(ageYears), {
      pregnantOrPostpartum: true,
    });
    expect(findContinuation(evaluation)).toBe(expected);
  });

  test('every other adult field has a Maternal field', () => {
    const maternalKeys = MATERNAL_TEMPLATE.fields.map((field) => field.key);
    const missingKeys = ADULT_TEMPLATE.fields
      .map((field) => field.key)
      .filter((key) => !maternalKeys.includes(key));
    expect(missingKeys).toEqual(['pregnantOrPostpartum']);
  });

  test('a red flag from the adult form stays', () => {
    const inputs = carryInputsOver(MATERNAL_TEMPLATE, { strokeSigns: true, pregnantOrPostpartum: true });
    expect(evaluateInputs(MATERNAL_TEMPLATE, adult, inputs).redFlags).toEqual(['strokeSigns']);
  });

  test('an adult field without a value is hidden', () => {
    const { visibleFields } = evaluateInputs(MATERNAL_TEMPLATE, adult, {});
    expect(visibleFields.filter((field) => field.carriedOver)).toEqual([]);
  });
});
