import { and, count, desc, eq, exists, inArray, or, sql, type SQL } from 'drizzle-orm';

import type { CalendarDate } from '@/lib/dates';
import type { Reader } from '@/lib/db/database';
import { withoutIndex } from '@/lib/db/planner';
import { outbox, patientColumns, patients, referrals, screenings } from '@/lib/db/schema';
import type { Patient } from '@/lib/records';
import { OPEN_REFERRAL_STATUSES } from '@/lib/referrals/rules';
import { matchUnreferredRedFlag } from '@/lib/screenings/redFlagReferrals';

import { buildPatientSearchCondition, getSearchColumns } from './search';

export interface PatientFilter {
  search: string;
  /** Undefined matches both active and inactive patients. */
  active?: boolean;
  assignedChwId?: string;
}

interface PatientMarks {
  /** A recent red flag still needs a referral. */
  hasRedFlag: boolean;
  isReferred: boolean;
  isUnsynced: boolean;
  hasConflict: boolean;
}

/** A patient from a server search has no marks. */
export type PatientListItem = Patient & Partial<PatientMarks>;

export interface PatientCounts {
  active: number;
  inactive: number;
}

function buildFilterCondition({ search, active, assignedChwId }: PatientFilter): SQL | undefined {
  return and(
    active === undefined ? undefined : eq(patients.active, active),
    assignedChwId === undefined ? undefined : eq(patients.assignedChwId, assignedChwId),
    buildPatientSearchCondition(search),
  );
}

function selectMarks(reader: Reader, today: CalendarDate): Record<keyof PatientMarks, SQL<boolean>> {
  const unreferredScreenings = reader
    .select({ id: screenings.id })
    .from(screenings)
    .where(and(eq(screenings.patientId, patients.id), matchUnreferredRedFlag(reader, today)));
  const openReferrals = reader
    .select({ id: referrals.id })
    .from(referrals)
    .where(
      and(
        eq(referrals.patientId, patients.id),
        inArray(withoutIndex(referrals.status), OPEN_REFERRAL_STATUSES),
      ),
    );
  const selectOutboxItems = (condition: SQL | undefined) =>
    reader.select({ id: outbox.id }).from(outbox).where(condition);
  const isPatientItem = eq(outbox.entityId, patients.id);

  return {
    hasRedFlag: exists(unreferredScreenings).mapWith(Boolean),
    isReferred: exists(openReferrals).mapWith(Boolean),
    isUnsynced: exists(selectOutboxItems(or(isPatientItem, eq(outbox.patientId, patients.id)))).mapWith(
      Boolean,
    ),
    hasConflict: exists(
      selectOutboxItems(and(isPatientItem, eq(outbox.state, 'conflict'), eq(outbox.op, 'upsert'))),
    ).mapWith(Boolean),
  };
}

/** Lists a page of patients in name order. `after` is the last patient of the previous page. */
export function listPatients(
  reader: Reader,
  filter: PatientFilter,
  { after, limit }: { after: Patient | null; limit: number },
  today: CalendarDate,
): Promise<PatientListItem[]> {
  const isAfterCursor = after
    ? sql`(${patients.searchName}, ${patients.id}) > (${getSearchColumns(after).searchName}, ${after.id})`
    : undefined;
  const pageIds = reader
    .select({ id: patients.id })
    .from(patients)
    .where(and(buildFilterCondition(filter), isAfterCursor))
    .orderBy(patients.searchName, patients.id)
    .limit(limit);
  return reader
    .select({ ...patientColumns, ...selectMarks(reader, today) })
    .from(patients)
    .where(inArray(patients.id, pageIds))
    .orderBy(patients.searchName, patients.id);
}

export async function countPatients(
  reader: Reader,
  filter: Omit<PatientFilter, 'active'>,
): Promise<PatientCounts> {
  const rows = await reader
    .select({ active: patients.active, patientCount: count() })
    .from(patients)
    .where(buildFilterCondition(filter))
    .groupBy(patients.active);
  const getCount = (active: boolean): number => rows.find((row) => row.active === active)?.patientCount ?? 0;
  return { active: getCount(true), inactive: getCount(false) };
}

/** Lists the areas of the patients on this phone, the most used first. */
export async function listAreas(reader: Reader): Promise<string[]> {
  const rows = await reader
    .select({ area: patients.area })
    .from(patients)
    .groupBy(patients.area)
    .orderBy(desc(count()), patients.area);
  return rows.map((row) => row.area);
}

/** Returns the area of the last patient whom `userId` registered. */
export async function readLastUsedArea(reader: Reader, userId: string): Promise<string | null> {
  const row = await reader
    .select({ area: patients.area })
    .from(patients)
    .where(eq(patients.createdBy, userId))
    .orderBy(desc(patients.createdAt))
    .limit(1)
    .get();
  return row?.area ?? null;
}
