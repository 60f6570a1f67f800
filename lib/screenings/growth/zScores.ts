import { roundHalfUp } from '@/lib/screenings/numbers';

import { findLms, type GrowthSex, type Lms } from './whoTables';

export const DAYS_PER_MONTH = 30.4375;
export const MAX_GROWTH_AGE_DAYS = 1826;
const STANDING_AGE_DAYS = 731;
const MIN_STANDING_AGE_DAYS = 9 * DAYS_PER_MONTH;
const LENGTH_HEIGHT_DIFFERENCE_CM = 0.7;
const PLAUSIBLE_RANGES = { waz: [-6, 5], haz: [-6, 6], whz: [-5, 5] } as const;

export type ZScoreName = keyof typeof PLAUSIBLE_RANGES;
export type ZScores = Record<ZScoreName, number | null>;

export const NO_Z_SCORES: ZScores = { waz: null, haz: null, whz: null };

export interface GrowthMeasurements {
  sex: GrowthSex;
  ageDays: number;
  weightKg?: number;
  lengthHeightCm?: number;
  position?: string;
  hasOedema?: boolean;
}

/** Returns the measurement that lies `zScore` standard deviations from the median. */
export function computeMeasurementAt({ l, m, s }: Lms, zScore: number): number {
  return m * (1 + l * s * zScore) ** (1 / l);
}

function computeZScore({ l, m, s }: Lms, measurement: number): number {
  return ((measurement / m) ** l - 1) / (l * s);
}

/** WHO's restricted method for weights: beyond 3 SD, the unit is the distance from 2 SD to 3 SD. */
function computeRestrictedZScore(lms: Lms, weightKg: number): number {
  const zScore = computeZScore(lms, weightKg);
  if (Math.abs(zScore) <= 3) return zScore;
  const sign = Math.sign(zScore);
  const weightAt3Sd = computeMeasurementAt(lms, 3 * sign);
  const weightAt2Sd = computeMeasurementAt(lms, 2 * sign);
  return 3 * sign + (weightKg - weightAt3Sd) / Math.abs(weightAt3Sd - weightAt2Sd);
}

function adjustForPosition(lengthHeightCm: number, ageDays: number, position?: string): number {
  if (ageDays >= STANDING_AGE_DAYS) {
    return position === 'lying' ? lengthHeightCm - LENGTH_HEIGHT_DIFFERENCE_CM : lengthHeightCm;
  }
  const wasStanding = position === 'standing' && ageDays >= MIN_STANDING_AGE_DAYS;
  return wasStanding ? lengthHeightCm + LENGTH_HEIGHT_DIFFERENCE_CM : lengthHeightCm;
}

/** Computes weight-for-age, height-for-age and weight-for-height, each to two decimals. */
export function computeZScores(measurements: GrowthMeasurements): ZScores {
  const { sex, ageDays, lengthHeightCm, position, hasOedema } = measurements;
  const scores = { ...NO_Z_SCORES };
  if (ageDays > MAX_GROWTH_AGE_DAYS) return scores;
  // Oedema adds fluid, so the weight says nothing about nutrition.
  const weightKg = hasOedema ? undefined : measurements.weightKg;

  if (weightKg !== undefined) {
    const lms = findLms('weightForAge', sex, ageDays);
    scores.waz = lms && roundHalfUp(computeRestrictedZScore(lms, weightKg), 2);
  }
  if (lengthHeightCm === undefined) return scores;

  const adjustedCm = adjustForPosition(lengthHeightCm, ageDays, position);
  const lengthLms = findLms('lengthForAge', sex, ageDays);
  scores.haz = lengthLms && roundHalfUp(computeZScore(lengthLms, adjustedCm), 2);
  if (weightKg !== undefined) {
    const lms = findLms(ageDays < STANDING_AGE_DAYS ? 'weightForLength' : 'weightForHeight', sex, adjustedCm);
    scores.whz = lms && roundHalfUp(computeRestrictedZScore(lms, weightKg), 2);
  }
  return scores;
}

/** WHO's data-cleaning limits. A score beyond them asks for a second measurement but still counts. */
export function isPlausibleZScore(name: ZScoreName, zScore: number): boolean {
  const [min, max] = PLAUSIBLE_RANGES[name];
  return zScore >= min && zScore <= max;
}
