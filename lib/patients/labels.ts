import type { TFunction } from 'i18next';

import type { CalendarDate } from '@/lib/dates';
import { joinDetails } from '@/lib/i18n/format';
import type { Patient, Sex } from '@/lib/records';

import { getAge, getAgeInDays, getAgeInMonths, getAgeInYears, type AgeFields } from './age';

/** Below this age, an age is entered and shown in months. */
export const MIN_AGE_IN_YEARS = 2;

export type PatientName = Pick<Patient, 'givenName' | 'familyName'>;

/** The fields that a patient shares with the summary of an incoming referral. */
export type PatientIdentity = PatientName & AgeFields & Pick<Patient, 'sex' | 'shortCode'>;

export function getFullName({ givenName, familyName }: PatientName): string {
  return `${givenName} ${familyName}`;
}

export function getSexLabel(t: TFunction, sex: Sex): string {
  return t(`patients.sexes.${sex}`);
}

export function getPatientIdLabel(t: TFunction, { shortCode }: Pick<Patient, 'shortCode'>): string {
  return shortCode ?? t('patients.idPending');
}

/** "58 years", "about 14 months" or "9 days". */
export function describeAge(t: TFunction, fields: AgeFields, today: CalendarDate): string {
  const age = getAge(fields);
  const isExact = age.precision === 'exact';
  const yearCount = getAgeInYears(age, today);
  if (yearCount >= MIN_AGE_IN_YEARS) {
    return t(isExact ? 'patients.years' : 'patients.aboutYears', { count: yearCount });
  }
  const monthCount = getAgeInMonths(age, today);
  if (monthCount > 0) return t(isExact ? 'patients.months' : 'patients.aboutMonths', { count: monthCount });
  return isExact ? t('common.dayCount', { count: getAgeInDays(age, today) }) : t('patients.newborn');
}

/** "Female · 58 years" */
export function describeSexAndAge(t: TFunction, patient: PatientIdentity, today: CalendarDate): string {
  return joinDetails(getSexLabel(t, patient.sex), describeAge(t, patient, today));
}

/** "Female · 58 years · PT-00042" */
export function describePatient(t: TFunction, patient: PatientIdentity, today: CalendarDate): string {
  return joinDetails(describeSexAndAge(t, patient, today), getPatientIdLabel(t, patient));
}
