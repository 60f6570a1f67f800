import type { TFunction } from 'i18next';
import { boolean, object, string, type ObjectSchema, type StringSchema } from 'yup';

import { addCalendarMonths, type CalendarDate } from '@/lib/dates';
import { SEXES, type Sex } from '@/lib/records';
import { createOptionalTextSchema, createRequiredTextSchema } from '@/lib/validation';

import { MIN_AGE_IN_YEARS } from './labels';
import { isValidPhone, normalizePhone } from './phone';

const MAX_NAME_LENGTH = 60;
const MAX_TEXT_LENGTH = 100;
const MAX_AGE_IN_YEARS = 120;
export const MAX_AGE_IN_MONTHS = 59;

export const AGE_UNITS = ['years', 'months', 'date'] as const;

/** `years` and `months` are the text as typed. Only the age field that `ageUnit` names is read. */
export interface PatientFormValues {
  givenName: string;
  familyName: string;
  sex: Sex | null;
  ageUnit: (typeof AGE_UNITS)[number];
  years: string;
  months: string;
  date: CalendarDate;
  area: string;
  phone: string;
  householdHead: string;
  assignedChwId: string;
  consent: boolean;
}

export type ValidPatientFormValues = PatientFormValues & { sex: Sex };

export function getEarliestBirthDate(today: CalendarDate): CalendarDate {
  return addCalendarMonths(today, -(MAX_AGE_IN_YEARS + 1) * 12);
}

function createNameSchema(schema: StringSchema<string>): StringSchema<string> {
  return schema.transform((text: string) => text.replace(/\s+/g, ' '));
}

function createAgeCountSchema(t: TFunction, min: number, max: number): StringSchema<string> {
  return string()
    .defined()
    .trim()
    .test('count', (text, { createError }) => {
      if (text === '') return createError({ message: t('validation.required') });
      if (!/^\d+$/.test(text) || Number(text) > max)
        return createError({ message: t('patients.ageRange', { min, max }) });
      return Number(text) >= min || createError({ message: t('patients.ageNeedsMonths') });
    });
}

function createBirthDateSchema(t: TFunction, today: CalendarDate): StringSchema<string> {
  return string()
    .required(t('validation.required'))
    .test('past', t('errors.date_in_future'), (date) => date <= today)
    .test(
      'recent',
      t('patients.dobTooOld', { max: MAX_AGE_IN_YEARS }),
      (date) => date === '' || date > getEarliestBirthDate(today),
    );
}

function applyForAgeUnit(
  unit: PatientFormValues['ageUnit'],
  schema: StringSchema<string>,
): StringSchema<string> {
  return string()
    .defined()
    .when('ageUnit', { is: unit, then: () => schema });
}

export function createPatientSchema(t: TFunction, today: CalendarDate): ObjectSchema<ValidPatientFormValues> {
  return object({
    givenName: createNameSchema(createRequiredTextSchema(t, MAX_NAME_LENGTH)),
    familyName: createNameSchema(createRequiredTextSchema(t, MAX_NAME_LENGTH)),
    sex: string().oneOf(SEXES).required(t('validation.choose')),
    ageUnit: string().oneOf(AGE_UNITS).required(),
    years: applyForAgeUnit('years', createAgeCountSchema(t, MIN_AGE_IN_YEARS, MAX_AGE_IN_YEARS)),
    months: applyForAgeUnit('months', createAgeCountSchema(t, 0, MAX_AGE_IN_MONTHS)),
    date: applyForAgeUnit('date', createBirthDateSchema(t, today)),
    area: createNameSchema(createRequiredTextSchema(t, MAX_TEXT_LENGTH)),
    phone: string()
      .defined()
      .transform(normalizePhone)
      .test('phone', t('errors.invalid_phone'), (phone) => phone === '' || isValidPhone(phone)),
    householdHead: createNameSchema(createOptionalTextSchema(t, MAX_TEXT_LENGTH)),
    assignedChwId: string().required(t('validation.choose')),
    consent: boolean()
      .defined()
      .test('consent', t('errors.consent_required'), (consent) => consent),
  });
}
