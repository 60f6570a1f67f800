import { and, desc, eq } from 'drizzle-orm';

import type { Database, Reader } from '@/lib/db/database';
import { readRecord } from '@/lib/db/recordStore';
import { members, screenings, templates } from '@/lib/db/schema';
import type { Patient, Referral, Screening } from '@/lib/records';

import { readDraft, type ScreeningDraft } from './drafts';
import { listFollowingReferrals } from './redFlagReferrals';
import type { ScreeningTemplate } from './types';

const HISTORY_LIMIT = 60;

export async function listTemplates(reader: Reader): Promise<ScreeningTemplate[]> {
  const rows = await reader.select({ definition: templates.definition }).from(templates);
  return rows.map((row) => row.definition);
}

/** The patient's recent screenings, newest first, without those entered in error. */
export function listScreeningHistory(reader: Reader, patientId: string): Promise<Screening[]> {
  return reader
    .select()
    .from(screenings)
    .where(and(eq(screenings.patientId, patientId), eq(screenings.enteredInError, false)))
    .orderBy(desc(screenings.performedAt))
    .limit(HISTORY_LIMIT);
}

export interface ScreeningFormData {
  patient: Patient;
  /** The other screenings of the patient, newest first. */
  history: Screening[];
  /** The screening that is being corrected; null for a new one. */
  original: Screening | null;
  followingReferrals: Referral[];
  draft: ScreeningDraft | null;
}

export async function readScreeningFormData(
  database: Database,
  patientId: string,
  screeningId?: string,
): Promise<ScreeningFormData | null> {
  const patient = await readRecord(database, 'patient', patientId);
  const original = screeningId ? await readRecord(database, 'screening', screeningId) : null;
  if (!patient || (screeningId && !original)) return null;
  const history = await listScreeningHistory(database, patientId);
  const draft = await readDraft(database, screeningId ?? patientId);
  // The app can be killed between saving a screening and removing its draft.
  const isDraftSaved = !original && history.some((screening) => screening.id === draft?.screeningId);
  return {
    patient,
    history: history.filter((screening) => screening.id !== screeningId),
    original,
    followingReferrals: original ? await listFollowingReferrals(database, original.id) : [],
    draft: isDraftSaved ? null : draft,
  };
}

export interface ScreeningDetail {
  screening: Screening;
  patient: Patient;
  /** The version that the screening was recorded on. */
  template: ScreeningTemplate;
  performerName: string | null;
  followingReferrals: Referral[];
}

export async function readScreeningDetail(
  reader: Reader,
  screeningId: string,
): Promise<ScreeningDetail | null> {
  const screening = await readRecord(reader, 'screening', screeningId);
  if (!screening) return null;
  const patient = await readRecord(reader, 'patient', screening.patientId);
  const template = await reader
    .select()
    .from(templates)
    .where(and(eq(templates.id, screening.templateId), eq(templates.version, screening.templateVersion)))
    .get();
  if (!patient || !template) return null;
  const performer = await reader.select().from(members).where(eq(members.id, screening.performedBy)).get();
  return {
    screening,
    patient,
    template: template.definition,
    performerName: performer?.fullName ?? null,
    followingReferrals: await listFollowingReferrals(reader, screeningId),
  };
}
