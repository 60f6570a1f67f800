import { and, between, eq, like, or, type SQL } from 'drizzle-orm';

import { addCalendarDays, countDaysBetween, type CalendarDate } from '@/lib/dates';
import type { Reader } from '@/lib/db/database';
import { readRecords } from '@/lib/db/recordStore';
import { patients } from '@/lib/db/schema';
import type { Patient } from '@/lib/records';

import { getAge, getAgeInDays, type AgeFields } from './age';
import { birthDateColumn } from './columns';
import type { PatientName } from './labels';
import { isSameName, isSimilarName, toComparableName } from './similarNames';

const DAYS_PER_YEAR = 366;
/** An estimate may be this fraction of the age away from the truth. */
const ESTIMATE_ERROR_FRACTION = 0.25;
const MAX_ESTIMATE_ERROR_DAYS = 15 * DAYS_PER_YEAR;
/** People this far apart who share a name and a phone are a parent and a child. */
const GENERATION_GAP_DAYS = 15 * DAYS_PER_YEAR;
/** The last digits identify a number with or without its country code. */
const SUBSCRIBER_DIGIT_COUNT = 8;
const MAX_MATCH_COUNT = 5;

export type DuplicateFields = PatientName & AgeFields & Pick<Patient, 'sex' | 'phone'>;

function getSubscriberNumber(phone: string): string {
  return phone.replace('+', '').slice(-SUBSCRIBER_DIGIT_COUNT);
}

function hasSamePhone({ phone }: DuplicateFields, { phone: otherPhone }: DuplicateFields): boolean {
  return (
    phone !== null && otherPhone !== null && getSubscriberNumber(phone) === getSubscriberNumber(otherPhone)
  );
}

function getEstimateToleranceDays(entered: DuplicateFields, today: CalendarDate): number {
  const errorDays = Math.round(getAgeInDays(getAge(entered), today) * ESTIMATE_ERROR_FRACTION);
  return Math.min(MAX_ESTIMATE_ERROR_DAYS, DAYS_PER_YEAR + errorDays);
}

function hasSameName(first: PatientName, second: PatientName): boolean {
  return isSameName(toComparableName(first), toComparableName(second));
}

/** Besides a similar name, a match has the same sex and a close age, or the same phone. */
function hasMatchingDetails(entered: DuplicateFields, existing: Patient, today: CalendarDate): boolean {
  const [enteredAge, existingAge] = [getAge(entered), getAge(existing)];
  const ageGapDays = Math.abs(countDaysBetween(enteredAge.birthDate, existingAge.birthDate));
  const hasSameSex = entered.sex === existing.sex;
  if (hasSamePhone(entered, existing)) {
    // Paul and Paula on one phone are siblings; an identical name with another sex is a wrong tap.
    return ageGapDays < GENERATION_GAP_DAYS && (hasSameSex || hasSameName(entered, existing));
  }
  const areBothExact = enteredAge.precision === 'exact' && existingAge.precision === 'exact';
  return (
    hasSameSex && ageGapDays <= (areBothExact ? DAYS_PER_YEAR : getEstimateToleranceDays(entered, today))
  );
}

/** Selects a superset of the patients whom `hasMatchingDetails` accepts. */
function buildCandidateCondition(entered: DuplicateFields, today: CalendarDate): SQL | undefined {
  const { birthDate } = getAge(entered);
  const toleranceDays = getEstimateToleranceDays(entered, today);
  const hasCloseAge = between(
    birthDateColumn,
    addCalendarDays(birthDate, -toleranceDays),
    addCalendarDays(birthDate, toleranceDays),
  );
  const sharesPhone =
    entered.phone === null ? undefined : like(patients.phone, `%${getSubscriberNumber(entered.phone)}`);
  return or(and(eq(patients.sex, entered.sex), hasCloseAge), sharesPhone);
}

/** Returns the patients on this phone, active or not, who are likely to be `entered`; identical names first. */
export async function findLikelyDuplicates(
  reader: Reader,
  entered: DuplicateFields,
  today: CalendarDate,
): Promise<Patient[]> {
  const candidates = await reader
    .select({ id: patients.id, givenName: patients.givenName, familyName: patients.familyName })
    .from(patients)
    .where(buildCandidateCondition(entered, today));
  const enteredName = toComparableName(entered);
  const similarIds = candidates
    .filter((candidate) => isSimilarName(enteredName, toComparableName(candidate)))
    .map(({ id }) => id);

  return (await readRecords(reader, 'patient', similarIds))
    .filter((patient) => hasMatchingDetails(entered, patient, today))
    .sort((first, second) => Number(hasSameName(entered, second)) - Number(hasSameName(entered, first)))
    .slice(0, MAX_MATCH_COUNT);
}
