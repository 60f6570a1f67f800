import { addCalendarDays, addCalendarMonths } from '@/lib/dates';
import { toAgeFields, type AgeInput } from '@/lib/patients/age';
import type { Sex } from '@/lib/records';
import { evaluateScreening } from '@/lib/screenings/evaluate';
import type { ScreenedPatient, ScreeningInputs, ScreeningTemplate } from '@/lib/screenings/types';

export const VISIT_DATE = '2027-01-12';

export function createScreenedPatient(age: AgeInput, sex: Sex = 'female'): ScreenedPatient {
  return { sex, ...toAgeFields(age, VISIT_DATE) };
}

export function createPatientAgedDays(dayCount: number, sex?: Sex) {
  return createScreenedPatient({ unit: 'date', dob: addCalendarDays(VISIT_DATE, -dayCount) }, sex);
}

export function createPatientAgedMonths(monthCount: number, sex?: Sex) {
  return createScreenedPatient({ unit: 'date', dob: addCalendarMonths(VISIT_DATE, -monthCount) }, sex);
}

export function createPatientAgedYears(yearCount: number, sex?: Sex) {
  return createPatientAgedMonths(yearCount * 12, sex);
}

export function evaluateInputs(
  template: ScreeningTemplate,
  patient: ScreenedPatient,
  inputs: ScreeningInputs,
) {
  return evaluateScreening({ template, patient, visitDate: VISIT_DATE }, inputs);
}

/** Returns each finding's level by its id. */
export function getFindingLevels(
  template: ScreeningTemplate,
  patient: ScreenedPatient,
  inputs: ScreeningInputs,
) {
  const { findings } = evaluateInputs(template, patient, inputs);
  return Object.fromEntries(findings.map((finding) => [finding.id, finding.level]));
}
