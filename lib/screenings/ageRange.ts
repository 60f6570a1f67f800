import { addCalendarDays, addCalendarMonths, type CalendarDate } from '@/lib/dates';
import {
  getAge,
  getAgeInDays,
  getAgeInMonths,
  getAgeInYears,
  type Age,
  type AgeFields,
} from '@/lib/patients/age';

import { compareNumber, listComparisons, type Interval } from './conditions';
import { DAYS_PER_MONTH } from './growth/zScores';
import type { ScreeningTemplate } from './types';

/** "4 years" means from the 4th birthday to the day before the 5th, and likewise for months. */
const UNCERTAINTY_MONTHS = { approximate: 1, estimated: 12 };

/** The youngest and oldest that a patient can be on a date, in completed units. */
export interface AgeRange {
  days: Interval;
  months: Interval;
  years: Interval;
  /** The midpoint of `days`, for WHO's age-based scores; null when the age is known only in whole years. */
  growthAgeDays: number | null;
}

export function getMidpoint({ min, max }: Interval): number {
  return Math.round((min + max) / 2);
}

function getOldestAge(age: Age): Age {
  if (age.precision === 'exact') return age;
  const birthDate = addCalendarMonths(age.birthDate, -UNCERTAINTY_MONTHS[age.precision]);
  return { ...age, birthDate: addCalendarDays(birthDate, 1) };
}

export function getAgeRange(patient: AgeFields, visitDate: CalendarDate): AgeRange {
  const youngest = getAge(patient);
  const oldest = getOldestAge(youngest);
  const measureAge = (getAgeInUnit: typeof getAgeInDays): Interval => ({
    min: getAgeInUnit(youngest, visitDate),
    max: getAgeInUnit(oldest, visitDate),
  });
  const days = measureAge(getAgeInDays);
  return {
    days,
    months: measureAge(getAgeInMonths),
    years: measureAge(getAgeInYears),
    growthAgeDays: youngest.precision === 'estimated' ? null : getMidpoint(days),
  };
}

export function getAgeRangeFromMonths(ageMonths: number): AgeRange {
  const days = {
    min: Math.round(ageMonths * DAYS_PER_MONTH),
    max: Math.floor((ageMonths + 1) * DAYS_PER_MONTH),
  };
  const ageYears = Math.floor(ageMonths / 12);
  return {
    days,
    months: { min: ageMonths, max: ageMonths },
    years: { min: ageYears, max: ageYears },
    growthAgeDays: getMidpoint(days),
  };
}

/** Whether any month threshold of `template` falls inside `age`. */
export function isAgeBandUncertain(template: ScreeningTemplate, age: AgeRange): boolean {
  const conditions = [
    ...template.rules.map((rule) => rule.when),
    ...template.fields.flatMap((field) => [field.visibleWhen, field.requiredWhen]),
  ];
  return conditions
    .flatMap((condition) => (condition ? listComparisons(condition) : []))
    .filter((comparison) => comparison.fact === 'ageMonths')
    .some(
      (comparison) => compareNumber(age.months.min, comparison) !== compareNumber(age.months.max, comparison),
    );
}
