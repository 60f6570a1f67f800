/** The series that the patient screen charts. */
import type { CalendarDate } from '@/lib/dates';
import type { Screening } from '@/lib/records';

import { getAgeRange } from './ageRange';
import { evaluateValues, getAgeAtVisit } from './evaluate';
import { findLms, type GrowthSex } from './growth/whoTables';
import { computeMeasurementAt, DAYS_PER_MONTH, MAX_GROWTH_AGE_DAYS } from './growth/zScores';
import { getNumberValue } from './indicators';
import { findTemplate } from './templateChoice';
import type { Finding, ScreenedPatient, ScreeningTemplate } from './types';
import { getVisitDate } from './visitDate';

const MAX_READING_COUNT = 5;
const CURVE_SEGMENT_COUNT = 24;

export interface Reading {
  screening: Screening;
  date: CalendarDate;
  value: number;
  /** The most urgent finding that the reading raised. */
  finding: Finding | undefined;
  /** Null where the WHO curves do not apply. */
  ageMonths: number | null;
}

/**
 * The latest readings of `fieldKeys[0]`, oldest first. `history` is newest first.
 * A finding on any of `fieldKeys` marks the reading.
 */
export function listReadings(
  patient: ScreenedPatient,
  templates: ScreeningTemplate[],
  history: Screening[],
  fieldKeys: string[],
): Reading[] {
  const readings: Reading[] = [];
  for (const screening of history) {
    const value = getNumberValue(screening.values, fieldKeys[0] ?? '');
    const template = findTemplate(templates, screening.templateId, screening.templateVersion);
    if (value === undefined || !template) continue;
    const date = getVisitDate(screening);
    const { findings } = evaluateValues({ template, patient, visitDate: date }, screening.values);
    const { growthAgeDays } = getAgeAtVisit(getAgeRange(patient, date), screening.values);
    const hasGrowthAge = growthAgeDays !== null && growthAgeDays <= MAX_GROWTH_AGE_DAYS;
    readings.unshift({
      screening,
      date,
      value,
      finding: findings.find((finding) => finding.fieldKeys.some((key) => fieldKeys.includes(key))),
      ageMonths: hasGrowthAge ? growthAgeDays / DAYS_PER_MONTH : null,
    });
    if (readings.length === MAX_READING_COUNT) break;
  }
  return readings;
}

/** WHO's weight-for-age curve at `zScore`, as months (x) and kilograms (y). */
export function buildWeightCurve(
  sex: GrowthSex,
  zScore: number,
  startMonth: number,
  endMonth: number,
): { x: number; y: number }[] {
  return Array.from({ length: CURVE_SEGMENT_COUNT + 1 }).flatMap((_, index) => {
    const month = startMonth + ((endMonth - startMonth) * index) / CURVE_SEGMENT_COUNT;
    const lms = findLms('weightForAge', sex, Math.min(month * DAYS_PER_MONTH, MAX_GROWTH_AGE_DAYS));
    return lms ? [{ x: month, y: computeMeasurementAt(lms, zScore) }] : [];
  });
}
