// Measures the duplicate warning on generated registrations. The names come from Faker's African locales.
import type { Faker } from '@faker-js/faker';
import { faker as en_GH } from '@faker-js/faker/locale/en_GH';
import { faker as en_NG } from '@faker-js/faker/locale/en_NG';
import { faker as en_ZA } from '@faker-js/faker/locale/en_ZA';
import { faker as fr_SN } from '@faker-js/faker/locale/fr_SN';
import { faker as yo_NG } from '@faker-js/faker/locale/yo_NG';
import { faker as zu_ZA } from '@faker-js/faker/locale/zu_ZA';

import { addCalendarDays } from '@/lib/dates';
import { getAge, getAgeInDays, toAgeFields, type AgeFields } from '@/lib/patients/age';
import { findLikelyDuplicates } from '@/lib/patients/duplicates';
import type { Patient } from '@/lib/records';

import { buildPatient } from './factories';
import { createTestWorkspace, seedDatabase } from './workspace';

export const NAME_LOCALES = { en_GH, en_NG, en_ZA, fr_SN, yo_NG, zu_ZA };

/** The matching thresholds were chosen on the other two lists. */
export const HELD_OUT_LOCALES = ['en_NG', 'en_ZA', 'yo_NG', 'zu_ZA'] as const;

const TODAY = '2026-01-12';
const PATIENT_COUNT = 500;
const KEYBOARD_ROWS = ['qwertyuiop', 'asdfghjkl', 'zxcvbnm'];
/** The n-th name has the weight 1 / (n + offset), so common names recur as they do in one village. */
const NAME_RANK_OFFSET = 10;

/** Each rate is a fraction of the trials. */
export interface DuplicateAccuracy {
  /** A registered patient, entered again with misspellings, was shown. */
  foundRate: number;
  /** A new person, unrelated to any patient, got a warning. */
  strangerWarningRate: number;
  /** A new twin, sibling, parent or child, with a patient's family name and phone, got a warning. */
  relativeWarningRate: number;
}

function pickName(faker: Faker, names: readonly string[]): string {
  return faker.helpers.weightedArrayElement(
    names.map((value, rank) => ({ value, weight: 1 / (rank + NAME_RANK_OFFSET) })),
  );
}

function generateAge(faker: Faker, ageDays: number): AgeFields {
  if (faker.datatype.boolean())
    return toAgeFields({ unit: 'date', dob: addCalendarDays(TODAY, -ageDays) }, TODAY);
  return estimateAge(faker, ageDays);
}

/** An estimate is up to 20% away from the true age. */
function estimateAge(faker: Faker, ageDays: number): AgeFields {
  const monthCount = Math.floor((ageDays / 30.4) * faker.number.float({ min: 0.8, max: 1.2 }));
  return toAgeFields(
    monthCount < 24
      ? { unit: 'months', monthCount }
      : { unit: 'years', yearCount: Math.floor(monthCount / 12) },
    TODAY,
  );
}

function generatePerson(faker: Faker): Patient {
  const sex = faker.helpers.arrayElement(['female', 'male'] as const);
  const { first_name: givenNames, last_name: familyNames } = faker.definitions.person;
  // Squaring gives a young population, with a median age of 20.
  const ageDays = Math.floor(faker.number.float() ** 2 * 80 * 365);
  return buildPatient({
    id: faker.string.uuid(),
    sex,
    givenName: pickName(faker, givenNames[sex]!),
    familyName: pickName(faker, familyNames.generic!),
    phone: faker.datatype.boolean(0.6) ? `07${faker.string.numeric(8)}` : null,
    ...generateAge(faker, ageDays),
  });
}

/** One in three is a twin, with the same age. */
function generateRelative(faker: Faker, patient: Patient): Patient {
  const person = generatePerson(faker);
  if (person.givenName === patient.givenName) return generateRelative(faker, patient);
  const { id, givenName, sex } = person;
  if (faker.datatype.boolean(1 / 3)) return { ...patient, id, givenName, sex };
  return { ...person, familyName: patient.familyName, phone: patient.phone };
}

function misspellName(faker: Faker, name: string): string {
  const { arrayElement } = faker.helpers;
  const letters = Array.from(name.normalize('NFD').replace(/\p{M}/gu, '').toLowerCase());
  const index = faker.number.int({ max: letters.length - 1 });
  const letter = letters[index]!;
  const row = KEYBOARD_ROWS.find((keys) => keys.includes(letter)) ?? 'ae';
  const adjacentKey = row[row.indexOf(letter) + arrayElement([-1, 1])] ?? row[1]!;
  const [deleteCount, ...insertedLetters] = arrayElement<[number, ...string[]]>([
    [1], // A missing letter.
    [0, letter], // A doubled letter.
    [0, arrayElement([...'aeiouhy'])], // An extra letter.
    [1, adjacentKey],
    [1, arrayElement([...'aeiou'])], // Another vowel.
    [2, letters[index + 1] ?? '', letter], // Swapped letters.
  ]);
  letters.splice(index, deleteCount, ...insertedLetters);
  return letters.join('') || name;
}

/** Every repeat has a misspelling, and one in four has two, in either name. */
function generateRepeat(faker: Faker, patient: Patient): Patient {
  const names = [patient.givenName, patient.familyName];
  for (let count = faker.datatype.boolean(0.25) ? 2 : 1; count > 0; count--) {
    const index = faker.number.int({ max: 1 });
    names[index] = misspellName(faker, names[index]!);
  }
  if (faker.datatype.boolean(0.25)) names.reverse();
  return {
    ...patient,
    givenName: names[0]!,
    familyName: names[1]!,
    phone: faker.datatype.boolean() ? patient.phone : null,
    ...(faker.datatype.boolean() && estimateAge(faker, getAgeInDays(getAge(patient), TODAY))),
  };
}

/** Runs each kind of trial once for each of 500 stored patients. */
export async function measureDuplicateAccuracy(
  localeName: keyof typeof NAME_LOCALES,
  seed: number,
): Promise<DuplicateAccuracy> {
  const faker = NAME_LOCALES[localeName];
  faker.seed(seed);
  const patients = Array.from({ length: PATIENT_COUNT }, () => generatePerson(faker));
  const { database } = await createTestWorkspace();
  await seedDatabase(database, { patient: patients });

  const findMatches = (entered: Patient) => findLikelyDuplicates(database, entered, TODAY);
  const counts = { found: 0, stranger: 0, relative: 0 };
  for (const patient of patients) {
    if ((await findMatches(generateRepeat(faker, patient))).some(({ id }) => id === patient.id))
      counts.found++;
    if ((await findMatches(generatePerson(faker))).length > 0) counts.stranger++;
    if ((await findMatches(generateRelative(faker, patient))).length > 0) counts.relative++;
  }
  await database.close();
  return {
    foundRate: counts.found / PATIENT_COUNT,
    strangerWarningRate: counts.stranger / PATIENT_COUNT,
    relativeWarningRate: counts.relative / PATIENT_COUNT,
  };
}
