import { createAdultValues, createChildValues, createMaternalValues } from '@/dev/demo/measurements';
import type { Patient, ScreeningValues } from '@/lib/records';
import type { TemplateId } from '@/lib/screenings/types';

import { drawBoolean, drawInteger, drawReading, pickItem } from './random';

export const COMPLAINTS = [
  'Blood pressure still high after resting',
  'Hot body since Monday, no net at home',
  'Very thin, not finishing meals',
  'Coughing at night for three weeks',
  'Has not been to the clinic this pregnancy',
  'Always thirsty and tired',
  'Swollen feet and a headache',
  'Watery stool, sunken eyes',
  'Second measles dose is late',
  'Cut on the leg has become infected',
];

function drawAdultVitals(): ScreeningValues {
  const systolicBp = drawReading(126, 19);
  return {
    weightKg: drawReading(66, 11, 1),
    heightM: drawReading(1.66, 0.08, 2),
    systolicBp,
    diastolicBp: drawReading(0.63 * systolicBp, 7),
    pulseRate: drawReading(76, 10),
  };
}

function drawAdultValues(): ScreeningValues {
  return createAdultValues({
    ...drawAdultVitals(),
    glucoseUnit: 'mmol/L',
    bloodGlucose: drawReading(6.2, 1.1, 1),
    glucoseTiming: pickItem(['fasting', 'random']),
    coughDays: drawBoolean(0.15) ? drawInteger(1, 15) : 0,
    tbSymptom: drawBoolean(0.03) ? pickItem(['nightSweats', 'weightLoss']) : 'none',
    malariaRdt: pickItem(['notDone', 'notDone', 'negative']),
  });
}

function drawMaternalValues(): ScreeningValues {
  return {
    ...createMaternalValues(drawInteger(6, 40)),
    ...drawAdultVitals(),
    muacCm: drawReading(27, 2, 1),
    vaginalBleeding: drawBoolean(0.03),
    faceOrHandOedema: drawBoolean(0.1),
  };
}

function drawChildValues(child: Patient, time: Date): ScreeningValues {
  const median = createChildValues(child, time);
  const [fever, cough] = [drawBoolean(0.15), drawBoolean(0.2)];
  return {
    ...median,
    weightKg: drawReading(Number(median.weightKg), 0.1 * Number(median.weightKg), 1),
    lengthHeightCm: drawReading(Number(median.lengthHeightCm), 3, 1),
    muacCm: drawReading(14, 1.3, 1),
    respiratoryRate: drawReading(30, 6),
    fever,
    cough,
    ...(fever && { feverDays: drawInteger(1, 5), malariaRdt: pickItem(['negative', 'positive']) }),
    ...(cough && { coughDays: drawInteger(1, 10) }),
    diarrhoea: drawBoolean(0.1) ? 'under14Days' : 'none',
  };
}

const DRAW_BY_TEMPLATE = {
  general_adult: drawAdultValues,
  maternal: drawMaternalValues,
  child_under_5: drawChildValues,
};

/** Answers every required question of the template, and takes each measurement. */
export function drawScreeningValues(templateId: TemplateId, patient: Patient, time: Date): ScreeningValues {
  return {
    ...DRAW_BY_TEMPLATE[templateId](patient, time),
    temperatureC: drawReading(36.9, 0.5, 1),
    ...(drawBoolean(0.15) && { notes: pickItem(COMPLAINTS) }),
  };
}
