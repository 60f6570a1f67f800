import { createPatientAgedYears, getFindingLevels } from '@/test/screeningCases';
import { MATERNAL_TEMPLATE } from '@/test/templates';

import type { ScreeningInputs } from './types';

const mother = createPatientAgedYears(26);

test.each([
  'vaginalBleeding',
  'convulsionsOrUnconscious',
  'severeHeadacheOrBlurredVision',
  'severeAbdominalPain',
  'difficultBreathing',
  'membraneRuptureOrLabour',
  'prostration',
])('%s is emergency', (key) => {
  expect(getFindingLevels(MATERNAL_TEMPLATE, mother, { [key]: true })).toEqual({ [key]: 'emergency' });
});

test.each(['fever', 'faceOrHandOedema', 'severePallor', 'foulDischarge', 'severeVomiting'])(
  '%s is urgent',
  (key) => {
    expect(getFindingLevels(MATERNAL_TEMPLATE, mother, { [key]: true })).toEqual({ [key]: 'urgent' });
  },
);

test.each<[ScreeningInputs, object]>([
  [{ gestationalAgeWeeks: '40' }, {}],
  [{ gestationalAgeWeeks: '41' }, { postTerm: 'urgent' }],
  [{ maternalStage: 'postpartum', gestationalAgeWeeks: '41' }, {}],
  [{ maternalStage: 'postpartum', membraneRuptureOrLabour: true }, {}],
  [{ maternalStage: 'postpartum', fetalMovement: 'absent' }, {}],
  [{ fetalMovement: 'normal' }, {}],
  [{ fetalMovement: 'reduced' }, { reducedFetalMovement: 'urgent' }],
  [{ fetalMovement: 'absent' }, { absentFetalMovement: 'emergency' }],
  [{ gestationalAgeWeeks: '19', fetalMovement: 'absent' }, {}],
  [{ gestationalAgeWeeks: '20', fetalMovement: 'absent' }, { absentFetalMovement: 'emergency' }],
  [{ gestationalAgeWeeks: '23', fetalMovement: 'notYetFelt' }, {}],
  [{ gestationalAgeWeeks: '24', fetalMovement: 'notYetFelt' }, { absentFetalMovement: 'urgent' }],
  [{ systolicBp: '79' }, { lowBloodPressure: 'emergency' }],
  [{ systolicBp: '80' }, { lowBloodPressure: 'urgent' }],
  [{ systolicBp: '89' }, { lowBloodPressure: 'urgent' }],
  [
    { systolicBp: '89', vaginalBleeding: true },
    { lowBloodPressure: 'emergency', vaginalBleeding: 'emergency' },
  ],
  [
    { systolicBp: '89', fever: true },
    { lowBloodPressure: 'emergency', fever: 'urgent' },
  ],
  [
    { systolicBp: '89', temperatureC: '38' },
    { lowBloodPressure: 'emergency', fever: 'urgent' },
  ],
  [{ systolicBp: '90', fever: true }, { fever: 'urgent' }],
  [{ systolicBp: '139' }, {}],
  [{ systolicBp: '140' }, { highBloodPressure: 'urgent' }],
  [{ systolicBp: '159' }, { highBloodPressure: 'urgent' }],
  [{ systolicBp: '160' }, { veryHighBloodPressure: 'emergency' }],
  [{ diastolicBp: '89' }, {}],
  [{ diastolicBp: '90' }, { highBloodPressure: 'urgent' }],
  [{ diastolicBp: '109' }, { highBloodPressure: 'urgent' }],
  [{ diastolicBp: '110' }, { veryHighBloodPressure: 'emergency' }],
  [{ temperatureC: '34.9' }, { lowTemperature: 'urgent' }],
  [{ temperatureC: '35' }, {}],
  [{ temperatureC: '37.9' }, {}],
  [{ temperatureC: '38' }, { fever: 'urgent' }],
  [{ muacCm: '22.9' }, { maternalUndernutrition: 'routine' }],
  [{ muacCm: '23' }, {}],
  [{ malariaRdt: 'negative' }, {}],
  [{ malariaRdt: 'positive' }, { malariaPositive: 'urgent' }],
])('%j gives %j', (inputs, expected) => {
  expect(getFindingLevels(MATERNAL_TEMPLATE, mother, inputs)).toEqual(expected);
});
