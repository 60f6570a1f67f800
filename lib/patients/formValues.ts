import type { ObjectSchema } from 'yup';

import type { CalendarDate } from '@/lib/dates';
import type { Patient } from '@/lib/records';

import { getAge, getAgeInMonths, getAgeInYears, toAgeFields, type AgeFields, type AgeInput } from './age';
import type { PatientDetails } from './details';
import type { DuplicateFields } from './duplicates';
import { getHouseholdHead } from './household';
import { MIN_AGE_IN_YEARS } from './labels';
import { formatPhone, isValidPhone, normalizePhone } from './phone';
import { MAX_AGE_IN_MONTHS, type PatientFormValues, type ValidPatientFormValues } from './schema';
import { normalizeSearchText } from './search';

const MAX_AREA_SUGGESTION_COUNT = 3;

type AgeValues = Pick<PatientFormValues, 'ageUnit' | 'years' | 'months' | 'date'>;

const EMPTY_AGE_VALUES: AgeValues = { ageUnit: 'years', years: '', months: '', date: '' };

export const EMPTY_FORM_VALUES: PatientFormValues = {
  ...EMPTY_AGE_VALUES,
  givenName: '',
  familyName: '',
  sex: null,
  area: '',
  phone: '',
  householdHead: '',
  assignedChwId: '',
  consent: false,
};

function toAgeValues(fields: AgeFields, today: CalendarDate): AgeValues {
  const age = getAge(fields);
  if (age.precision === 'exact') return { ...EMPTY_AGE_VALUES, ageUnit: 'date', date: age.birthDate };
  const monthCount = getAgeInMonths(age, today);
  const yearCount = getAgeInYears(age, today);
  const usesMonths =
    age.precision === 'approximate' ? monthCount <= MAX_AGE_IN_MONTHS : yearCount < MIN_AGE_IN_YEARS;
  return usesMonths
    ? { ...EMPTY_AGE_VALUES, ageUnit: 'months', months: String(monthCount) }
    : { ...EMPTY_AGE_VALUES, years: String(yearCount) };
}

function toAgeInput({ ageUnit, years, months, date }: AgeValues): AgeInput {
  if (ageUnit === 'date') return { unit: 'date', dob: date };
  return ageUnit === 'months'
    ? { unit: 'months', monthCount: Number(months) }
    : { unit: 'years', yearCount: Number(years) };
}

export function toFormValues(patient: Patient, today: CalendarDate): PatientFormValues {
  const { givenName, familyName, sex, area, assignedChwId, consent } = patient;
  return {
    ...toAgeValues(patient, today),
    givenName,
    familyName,
    sex,
    area,
    phone: formatPhone(patient.phone ?? ''),
    householdHead: patient.householdHead ?? '',
    assignedChwId,
    consent,
  };
}

/** The values that a new member shares with `relative`. */
export function toHouseholdValues(relative: Patient): Partial<PatientFormValues> {
  return {
    area: relative.area,
    phone: formatPhone(relative.phone ?? ''),
    householdHead: getHouseholdHead(relative),
  };
}

/** An untouched age keeps the stored fields of `original`, so that an edit does not move an estimate. */
function resolveAgeFields(values: AgeValues, today: CalendarDate, original?: Patient): AgeFields {
  if (original) {
    const originalValues = toAgeValues(original, today);
    const { ageUnit } = values;
    if (ageUnit === originalValues.ageUnit && values[ageUnit] === originalValues[ageUnit]) {
      const { dob, dobApproximate, estimatedAgeYears, ageEstimatedOn } = original;
      return { dob, dobApproximate, estimatedAgeYears, ageEstimatedOn };
    }
  }
  return toAgeFields(toAgeInput(values), today);
}

export function toPatientDetails(
  values: ValidPatientFormValues,
  today: CalendarDate,
  original?: Patient,
): PatientDetails {
  const { givenName, familyName, sex, area, consent } = values;
  return {
    ...resolveAgeFields(values, today, original),
    givenName,
    familyName,
    sex,
    area,
    phone: values.phone || null,
    householdHead: values.householdHead || null,
    consent,
  };
}

/** Returns null until the names, the sex and the age of a partly filled form are valid. */
export function toDuplicateFields(
  schema: ObjectSchema<ValidPatientFormValues>,
  values: PatientFormValues,
  today: CalendarDate,
): DuplicateFields | null {
  const { givenName, familyName, sex, ageUnit } = values;
  if (sex === null || !schema.pick(['givenName', 'familyName', 'ageUnit', ageUnit]).isValidSync(values))
    return null;
  const phone = normalizePhone(values.phone);
  return {
    ...resolveAgeFields(values, today),
    givenName,
    familyName,
    sex,
    phone: isValidPhone(phone) ? phone : null,
  };
}

/** Completes `text` from `areas`. Once `text` is one of them, offers the others. */
export function suggestAreas(areas: string[], text: string): string[] {
  const query = areas.includes(text) ? '' : normalizeSearchText(text);
  return areas
    .filter((area) => area !== text && normalizeSearchText(area).includes(query))
    .slice(0, MAX_AREA_SUGGESTION_COUNT);
}
