/** Values that are computed from the measurements. */
import { getMidpoint, type AgeRange } from './ageRange';
import { computeZScores, NO_Z_SCORES, type ZScores } from './growth/zScores';
import { roundHalfUp } from './numbers';
import type { ScreenedPatient, ScreeningValues } from './types';

export const SEVERE_MUAC_CM = 11.5;
export const MODERATE_MUAC_CM = 12.5;
const ADULT_AGE_YEARS = 18;

export type RangeClass = 'veryLow' | 'low' | 'normal' | 'high' | 'veryHigh';
export type MuacClass = 'severe' | 'moderate' | 'normal';

export interface Indicators extends ZScores {
  bmi: number | null;
  bmiClass: RangeClass | null;
  muacClass: MuacClass | null;
}

export function getNumberValue(values: ScreeningValues, key: string): number | undefined {
  const value = values[key];
  return typeof value === 'number' ? value : undefined;
}

function computeBmi(weightKg: number, heightM: number): number {
  return roundHalfUp(weightKg / heightM ** 2, 1);
}

function classifyBmi(bmi: number): RangeClass {
  if (bmi < 16) return 'veryLow';
  if (bmi < 18.5) return 'low';
  if (bmi < 25) return 'normal';
  return bmi < 30 ? 'high' : 'veryHigh';
}

export function classifyZScore(zScore: number): RangeClass {
  if (zScore < -3) return 'veryLow';
  if (zScore < -2) return 'low';
  if (zScore <= 2) return 'normal';
  return zScore <= 3 ? 'high' : 'veryHigh';
}

/** Classifies a child of 6 to 59 months. */
function classifyMuac(muacCm: number, hasOedema = false): MuacClass {
  if (hasOedema || muacCm < SEVERE_MUAC_CM) return 'severe';
  return muacCm < MODERATE_MUAC_CM ? 'moderate' : 'normal';
}

function computeGrowth(values: ScreeningValues, sex: ScreenedPatient['sex'], age: AgeRange): ZScores {
  if (sex === 'other') return NO_Z_SCORES;
  const scores = computeZScores({
    sex,
    ageDays: getMidpoint(age.days),
    weightKg: getNumberValue(values, 'weightKg'),
    lengthHeightCm: getNumberValue(values, 'lengthHeightCm'),
    position: typeof values.measurementPosition === 'string' ? values.measurementPosition : undefined,
    hasOedema: values.bilateralOedema === true,
  });
  // An age in whole years is enough to select the weight-for-height table, but for nothing else.
  return age.growthAgeDays === null ? { ...NO_Z_SCORES, whz: scores.whz } : scores;
}

export function computeIndicators(
  values: ScreeningValues,
  sex: ScreenedPatient['sex'],
  age: AgeRange,
): Indicators {
  const weightKg = getNumberValue(values, 'weightKg');
  const heightM = getNumberValue(values, 'heightM');
  const muacCm = getNumberValue(values, 'muacCm');
  const bmi = weightKg !== undefined && heightM !== undefined ? computeBmi(weightKg, heightM) : null;
  const hasBmiClass = age.years.max >= ADULT_AGE_YEARS && values.maternalStage === undefined;
  return {
    ...computeGrowth(values, sex, age),
    bmi,
    bmiClass: bmi !== null && hasBmiClass ? classifyBmi(bmi) : null,
    muacClass: muacCm === undefined ? null : classifyMuac(muacCm, values.bilateralOedema === true),
  };
}
