import type { Patient } from '@/lib/records';

const AGE_FIELDS = ['dob', 'dobApproximate', 'estimatedAgeYears', 'ageEstimatedOn'] as const;

/** What a user edits. The age is one detail, because its four fields are valid only together. */
const FIELDS_BY_DETAIL = {
  givenName: ['givenName'],
  familyName: ['familyName'],
  sex: ['sex'],
  age: AGE_FIELDS,
  phone: ['phone'],
  area: ['area'],
  householdHead: ['householdHead'],
  active: ['active'],
} as const;

export type PatientDetailName = keyof typeof FIELDS_BY_DETAIL;

/** The fields of the registration form. */
export type PatientDetails = Pick<
  Patient,
  Exclude<(typeof FIELDS_BY_DETAIL)[PatientDetailName][number], 'active'> | 'consent'
>;

export function findDifferentDetails(first: Patient, second: Patient): PatientDetailName[] {
  const names = Object.keys(FIELDS_BY_DETAIL) as PatientDetailName[];
  return names.filter((name) => FIELDS_BY_DETAIL[name].some((field) => first[field] !== second[field]));
}

/** Returns `target` with the named details taken from `source`. */
export function copyDetails(target: Patient, source: Patient, names: PatientDetailName[]): Patient {
  const fields = names.flatMap((name) => FIELDS_BY_DETAIL[name]);
  return { ...target, ...Object.fromEntries(fields.map((field) => [field, source[field]])) };
}
