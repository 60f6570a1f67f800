// When a red flag counts as referred. The server's dashboard applies the same rule.
import { and, desc, eq, gte, isNotNull, ne, notExists, or, type SQL } from 'drizzle-orm';

import { getWindowStart, type CalendarDate } from '@/lib/dates';
import type { Reader } from '@/lib/db/database';
import { withoutIndex } from '@/lib/db/planner';
import { referrals, screenings } from '@/lib/db/schema';
import { URGENCIES, type Referral, type Screening } from '@/lib/records';

import { isAtLeastAsUrgent } from './findings';

export const RED_FLAG_WINDOW_DAYS = 90;

/** The referral is not cancelled, and links to the screening or was opened after it. */
const FOLLOWS_SCREENING = and(
  eq(referrals.patientId, screenings.patientId),
  ne(referrals.status, 'cancelled'),
  or(eq(referrals.screeningId, screenings.id), gte(referrals.createdAt, screenings.performedAt)),
);

/** `isAtLeastAsUrgent(referral.urgency, screening.urgency)` as a condition. */
const IS_URGENT_ENOUGH = or(
  eq(referrals.urgency, screenings.urgency),
  eq(referrals.urgency, 'emergency'),
  eq(withoutIndex(screenings.urgency), 'routine'),
);

export async function listFollowingReferrals(reader: Reader, screeningId: string): Promise<Referral[]> {
  const rows = await reader
    .select({ referral: referrals })
    .from(screenings)
    .innerJoin(referrals, FOLLOWS_SCREENING)
    .where(eq(screenings.id, screeningId));
  return rows.map((row) => row.referral);
}

/** Whether the red flags are more urgent than every referral that follows their screening. */
export function needsReferral(
  { urgency }: Pick<Screening, 'urgency'>,
  followingReferrals: Referral[],
): boolean {
  return (
    urgency !== null && !followingReferrals.some((referral) => isAtLeastAsUrgent(referral.urgency, urgency))
  );
}

/** Matches the valid screenings of the last `RED_FLAG_WINDOW_DAYS` days for which `needsReferral` holds. */
export function matchUnreferredRedFlag(reader: Reader, today: CalendarDate): SQL | undefined {
  return and(
    isNotNull(withoutIndex(screenings.urgency)),
    eq(screenings.enteredInError, false),
    gte(screenings.performedAt, getWindowStart(today, RED_FLAG_WINDOW_DAYS)),
    notExists(
      reader.select({ id: referrals.id }).from(referrals).where(and(FOLLOWS_SCREENING, IS_URGENT_ENOUGH)),
    ),
  );
}

/** Returns the ID of the patient's most urgent unreferred screening; among equals, the newest. */
export async function findUnreferredScreeningId(
  reader: Reader,
  patientId: string,
  today: CalendarDate,
): Promise<string | null> {
  const rows = await reader
    .select({ id: screenings.id, urgency: screenings.urgency })
    .from(screenings)
    .where(and(eq(screenings.patientId, patientId), matchUnreferredRedFlag(reader, today)))
    .orderBy(desc(screenings.performedAt));
  const highestUrgency = URGENCIES.filter((urgency) => rows.some((row) => row.urgency === urgency)).at(-1);
  return rows.find((row) => row.urgency === highestUrgency)?.id ?? null;
}
