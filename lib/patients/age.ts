import { differenceInCalendarMonths } from 'date-fns/differenceInCalendarMonths';

import { addCalendarMonths, countDaysBetween, parseCalendarDate, type CalendarDate } from '@/lib/dates';

const MONTHS_PER_YEAR = 12;

/**
 * A patient's age, as a birth date so that it increases over time.
 * `approximate` was entered in months and `estimated` in years.
 */
export interface Age {
  precision: 'exact' | 'approximate' | 'estimated';
  birthDate: CalendarDate;
}

/** The fields of a patient or an incoming referral that store the age. */
export interface AgeFields {
  dob: CalendarDate | null;
  dobApproximate: boolean;
  estimatedAgeYears: number | null;
  ageEstimatedOn: CalendarDate | null;
}

/** The three ways in which a form accepts an age. */
export type AgeInput =
  | { unit: 'date'; dob: CalendarDate }
  | { unit: 'months'; monthCount: number }
  | { unit: 'years'; yearCount: number };

export function getAge(fields: AgeFields): Age {
  if (fields.dob !== null) {
    return { precision: fields.dobApproximate ? 'approximate' : 'exact', birthDate: fields.dob };
  }
  if (fields.estimatedAgeYears === null || fields.ageEstimatedOn === null) {
    throw new Error('An age requires dob, or both estimatedAgeYears and ageEstimatedOn.');
  }
  return {
    precision: 'estimated',
    birthDate: addCalendarMonths(fields.ageEstimatedOn, -fields.estimatedAgeYears * MONTHS_PER_YEAR),
  };
}

export function toAgeFields(input: AgeInput, today: CalendarDate): AgeFields {
  const emptyFields = { dob: null, dobApproximate: false, estimatedAgeYears: null, ageEstimatedOn: null };
  switch (input.unit) {
    case 'date':
      return { ...emptyFields, dob: input.dob };
    case 'months':
      return { ...emptyFields, dob: addCalendarMonths(today, -input.monthCount), dobApproximate: true };
    case 'years':
      return { ...emptyFields, estimatedAgeYears: input.yearCount, ageEstimatedOn: today };
  }
}

/** Completed days on `date`; 0 when `date` precedes the birth date. */
export function getAgeInDays(age: Age, date: CalendarDate): number {
  return Math.max(0, countDaysBetween(age.birthDate, date));
}

/** Completed months on `date`; 0 when `date` precedes the birth date. */
export function getAgeInMonths(age: Age, date: CalendarDate): number {
  const monthCount = differenceInCalendarMonths(parseCalendarDate(date), parseCalendarDate(age.birthDate));
  const isLastMonthComplete = addCalendarMonths(age.birthDate, monthCount) <= date;
  return Math.max(0, isLastMonthComplete ? monthCount : monthCount - 1);
}

/** Completed years on `date`; 0 when `date` precedes the birth date. */
export function getAgeInYears(age: Age, date: CalendarDate): number {
  return Math.floor(getAgeInMonths(age, date) / MONTHS_PER_YEAR);
}
