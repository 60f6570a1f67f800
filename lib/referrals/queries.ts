import { and, desc, eq, getTableColumns, inArray, sql } from 'drizzle-orm';

import type { CalendarDate } from '@/lib/dates';
import type { Reader } from '@/lib/db/database';
import { withoutIndex } from '@/lib/db/planner';
import { readRecord } from '@/lib/db/recordStore';
import { patients, referrals, tasks } from '@/lib/db/schema';
import { getFullName, type PatientIdentity } from '@/lib/patients/labels';
import { patientNameColumn } from '@/lib/patients/columns';
import {
  URGENCIES,
  type Facility,
  type Patient,
  type Referral,
  type Screening,
  type Task,
} from '@/lib/records';
import { listScreeningHistory } from '@/lib/screenings/queries';
import { findUnreferredScreeningId } from '@/lib/screenings/redFlagReferrals';

import { CLOSED_REFERRAL_STATUSES, OPEN_REFERRAL_STATUSES } from './rules';

export type ReferralState = 'open' | 'closed';

export interface ReferralItem extends Referral {
  patientName: string | null;
}

/** The index of the referral's urgency in `URGENCIES`; 0 where a left join finds no referral. */
export const urgencyRankColumn = sql<number>`(case ${referrals.urgency} when 'emergency' then 2 when 'urgent' then 1 else 0 end)`;

const IS_OPEN = inArray(referrals.status, OPEN_REFERRAL_STATUSES);

/** Lists open referrals by urgency and then newest first, and closed ones by latest change. */
export async function listReferrals(
  reader: Reader,
  state: ReferralState,
  { after, limit }: { after: Referral | null; limit: number },
): Promise<ReferralItem[]> {
  const isOpen = state === 'open';
  const sortColumns = isOpen
    ? [urgencyRankColumn, referrals.createdAt, referrals.id]
    : [referrals.updatedAt, referrals.id];
  const afterValues =
    after &&
    (isOpen ? [URGENCIES.indexOf(after.urgency), after.createdAt, after.id] : [after.updatedAt, after.id]);

  const rows = await reader
    .select({ ...getTableColumns(referrals), patientName: patientNameColumn })
    .from(referrals)
    .leftJoin(patients, eq(patients.id, referrals.patientId))
    .where(
      and(
        isOpen ? IS_OPEN : inArray(withoutIndex(referrals.status), CLOSED_REFERRAL_STATUSES),
        afterValues ? sql`${sortColumns} < ${afterValues}` : undefined,
      ),
    )
    .orderBy(...sortColumns.map((column) => desc(column)))
    .limit(limit);
  return rows.map((row) => (row.incoming ? { ...row, patientName: getFullName(row.incoming) } : row));
}

export function countOpenReferrals(reader: Reader): Promise<number> {
  return reader.$count(referrals, IS_OPEN);
}

export interface ReferralDetail {
  referral: Referral;
  /** Null on a receiver's phone, which holds only `identity` and `redFlags`. */
  patient: Patient | null;
  identity: PatientIdentity | null;
  facility: Facility | null;
  screening: Screening | null;
  /** Empty when the linked screening was entered in error. */
  redFlags: string[];
  followUpTask: Task | null;
}

export async function readReferralDetail(reader: Reader, referralId: string): Promise<ReferralDetail | null> {
  const referral = await readRecord(reader, 'referral', referralId);
  if (!referral) return null;
  const patient = await readRecord(reader, 'patient', referral.patientId);
  const screening = referral.screeningId ? await readRecord(reader, 'screening', referral.screeningId) : null;
  const findingSource = screening?.enteredInError ? null : (screening ?? referral.incoming);
  return {
    referral,
    patient,
    identity: patient ?? referral.incoming,
    facility: await readRecord(reader, 'facility', referral.facilityId),
    screening,
    redFlags: findingSource?.redFlags ?? [],
    followUpTask: (await reader.select().from(tasks).where(eq(tasks.referralId, referralId)).get()) ?? null,
  };
}

export interface ReferralFormData {
  patient: Patient;
  /** Newest first. */
  screenings: Screening[];
  openReferral: Referral | null;
  unreferredScreeningId: string | null;
}

export async function readReferralFormData(
  reader: Reader,
  patientId: string,
  today: CalendarDate,
): Promise<ReferralFormData | null> {
  const patient = await readRecord(reader, 'patient', patientId);
  if (!patient) return null;
  const openReferral = await reader
    .select()
    .from(referrals)
    .where(and(eq(referrals.patientId, patientId), IS_OPEN))
    .orderBy(desc(referrals.createdAt))
    .get();
  return {
    patient,
    screenings: await listScreeningHistory(reader, patientId),
    openReferral: openReferral ?? null,
    unreferredScreeningId: await findUnreferredScreeningId(reader, patientId, today),
  };
}
