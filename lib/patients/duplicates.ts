import { and, between, eq, like, or, sql } from 'drizzle-orm';

import { addCalendarDays, countDaysBetween, type CalendarDate } from '@/lib/dates';
import type { Reader } from '@/lib/db/database';
import { readRecords } from '@/lib/db/recordStore';
import { patients } from '@/lib/db/schema';
import type { Patient } from '@/lib/records';

import { getAge, getAgeInDays, type AgeFields } from './age';
import type { PatientName } from './labels';
import { isSameName, isSimilarName } from './similarNames';

const DAYS_PER_YEAR = 366;
/** An estimate may be this fraction of the age away from the truth. */
const ESTIMATE_ERROR_FRACTION = 0.2;
const MAX_ESTIMATE_ERROR_DAYS = 10 * DAYS_PER_YEAR;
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

/** A match has a similar name, and either the same sex and a close age, or the same phone. */
export function isLikelyDuplicate(
  entered: DuplicateFields,
  existing: DuplicateFields,
  today: CalendarDate,
): boolean {
  if (!isSimilarName(entered, existing)) return false;

  const [enteredAge, existingAge] = [getAge(entered), getAge(existing)];
  const ageGapDays = Math.abs(countDaysBetween(enteredAge.birthDate, existingAge.birthDate));
  const hasSameSex = entered.sex === existing.sex;
  if (hasSamePhone(entered, existing)) {
    // Paul and Paula on one phone are siblings; an identical name with another sex is a wrong tap.
    return ageGapDays < GENERATION_GAP_DAYS && (hasSameSex || isSameName(entered, existing));
  }
  const areBothExact = enteredAge.precision === 'exact' && existingAge.precision === 'exact';
  return (
    hasSameSex && ageGapDays <= (areBothExact ? DAYS_PER_YEAR : getEstimateToleranceDays(entered, today))
  );
}

/** Returns the patients on this phone, active or not, who are likely to be the `entered` person. */
export async function findLikelyDuplicates(
  reader: Reader,
  entered: DuplicateFields,
  today: CalendarDate,
): Promise<Patient[]> {
  const { id, givenName, familyName, sex, phone, dob, dobApproximate, estimatedAgeYears, ageEstimatedOn } =
    patients;
  const { birthDate } = getAge(entered);
  const toleranceDays = getEstimateToleranceDays(entered, today);
  const hasCloseAge = between(
    sql`coalesce(${dob}, date(${ageEstimatedOn}, -${estimatedAgeYears} || ' years'))`,
    addCalendarDays(birthDate, -toleranceDays),
    addCalendarDays(birthDate, toleranceDays),
  );
  const sharesPhone =
    entered.phone === null ? undefined : like(phone, `%${getSubscriberNumber(entered.phone)}`);

  const candidates = await reader
    .select({ id, givenName, familyName, sex, phone, dob, dobApproximate, estimatedAgeYears, ageEstimatedOn })
    .from(patients)
    .where(or(and(eq(sex, entered.sex), hasCloseAge), sharesPhone));
  const matchIds = candidates
    .filter((candidate) => isLikelyDuplicate(entered, candidate, today))
    .sort((first, second) => Number(isSameName(entered, second)) - Number(isSameName(entered, first)))
    .slice(0, MAX_MATCH_COUNT)
    .map((match) => match.id);
  return readRecords(reader, 'patient', matchIds);
}
