import { differenceInMonths, parseISO } from 'date-fns';

import type { Patient, ScreeningValues } from '@/lib/records';

function answerNo(keys: string[]): ScreeningValues {
  return Object.fromEntries(keys.map((key) => [key, false]));
}

export function roundToTenth(value: number): number {
  return Math.round(value * 10) / 10;
}

export function createAdultValues(readings: ScreeningValues): ScreeningValues {
  return {
    ...answerNo([
      'chestPainOrBreathlessness',
      'strokeSigns',
      'convulsionsOrConfusion',
      'severeHeadacheOrBlurredVision',
    ]),
    ...readings,
  };
}

/** Returns the answers for a healthy child. The curves approximate median growth from 2 to 59 months. */
export function createChildValues(child: Patient, time: Date): ScreeningValues {
  if (child.dob === null) throw new Error(`Child ${child.id} has no dob.`);
  const ageMonths = differenceInMonths(time, parseISO(child.dob));
  const isBoy = child.sex === 'male';
  return {
    ...answerNo([
      'convulsions',
      'unableToFeed',
      'lethargicOrUnconscious',
      'chestIndrawing',
      'bilateralOedema',
      'fever',
      'cough',
      'stiffNeck',
      'severePalmarPallor',
    ]),
    weightKg: roundToTenth((isBoy ? 3.1 : 2.6) + 1.87 * Math.sqrt(ageMonths)),
    lengthHeightCm: roundToTenth((isBoy ? 50 : 48.5) + 6.1 * ageMonths ** 0.56),
    measurementPosition: ageMonths < 24 ? 'lying' : 'standing',
    ...(ageMonths >= 6 && { muacCm: roundToTenth(13.6 + ageMonths * 0.04) }),
  };
}

/** Returns the answers for a pregnancy without danger signs. */
export function createMaternalValues(gestationalAgeWeeks: number): ScreeningValues {
  return {
    ...answerNo([
      'vaginalBleeding',
      'convulsionsOrUnconscious',
      'severeHeadacheOrBlurredVision',
      'severeAbdominalPain',
      'difficultBreathing',
      'membraneRuptureOrLabour',
      'prostration',
      'fever',
      'faceOrHandOedema',
      'severePallor',
      'foulDischarge',
      'severeVomiting',
    ]),
    maternalStage: 'pregnant',
    gestationalAgeWeeks,
    ...(gestationalAgeWeeks >= 20 && { fetalMovement: 'normal' }),
    systolicBp: 100 + Math.round(gestationalAgeWeeks / 2),
    diastolicBp: 64 + Math.round(gestationalAgeWeeks / 3),
    muacCm: 26.5,
  };
}
