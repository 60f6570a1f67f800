import { expect } from '@playwright/test';

import type { Account } from '@/dev/api/accounts';
import { pushRecords } from '@/dev/api/records';
import { getFullName } from '@/lib/patients/labels';
import type { Patient } from '@/lib/records';
import { buildPatient } from '@/test/factories';

import type { Phone } from './Phone';

export interface PatientInput extends Pick<Patient, 'givenName' | 'familyName' | 'sex'> {
  age: number;
  ageUnit?: 'years' | 'months';
}

export const ADULT_INPUT: PatientInput = { givenName: 'Joseph', familyName: 'Kamau', sex: 'male', age: 58 };
export const ADULT_NAME = getFullName(ADULT_INPUT);

/** Registers a patient of `chw` through the API. The default name is ADULT_NAME. */
export async function createPatient(chw: Account, overrides: Partial<Patient> = {}): Promise<Patient> {
  const { givenName, familyName, sex } = ADULT_INPUT;
  const patient = buildPatient({
    givenName,
    familyName,
    sex,
    assignedChwId: chw.userId,
    version: 0,
    ...overrides,
  });
  await pushRecords(chw, { patient: [patient] });
  return patient;
}

/** Searches the patient list on screen, and opens the patient. */
export async function openPatient(phone: Phone, name: string): Promise<void> {
  await phone.getField(phone.t('patients.search')).fill(name);
  await phone.getRow(name).first().click();
}

/** Opens the registration form from Today, and fills in every required field except consent. */
export async function fillRegistration(phone: Phone, input: PatientInput): Promise<void> {
  const { page, t } = phone;
  const { givenName, familyName, sex, age, ageUnit = 'years' } = input;
  await phone.getButton(t('today.register')).click();
  await phone.getField(t('patients.givenName')).fill(givenName);
  await phone.getField(t('patients.familyName')).fill(familyName);
  // A word boundary, because "Female" contains "male".
  await page.getByRole('radio', { name: new RegExp(`\\b${t(`patients.sexes.${sex}`)}$`) }).click();
  await phone.chooseOption(t(`patients.ageUnits.${ageUnit}`));
  await phone
    .getField(t(ageUnit === 'years' ? 'patients.ageInYears' : 'patients.ageInMonths'))
    .fill(`${age}`);
  await phone.getField(t('common.area')).fill('Rabuor');
}

/** Goes from Today to the new patient's screen. */
export async function registerPatient(phone: Phone, input: PatientInput): Promise<void> {
  await fillRegistration(phone, input);
  await phone.page.getByRole('checkbox').click();
  await phone.getButton(phone.t('common.save')).click();
  await expect(phone.page.getByRole('heading', { name: getFullName(input) })).toBeVisible();
}
