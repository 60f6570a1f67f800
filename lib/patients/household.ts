import { and, desc, eq, isNull, ne, or, sql } from 'drizzle-orm';

import type { Instant } from '@/lib/dates';
import { isInList } from '@/lib/db/bulk';
import type { Reader } from '@/lib/db/database';
import { withoutIndex } from '@/lib/db/planner';
import { patientColumns, patients, screenings, tasks } from '@/lib/db/schema';
import type { Patient } from '@/lib/records';

import { getFullName, type PatientName } from './labels';
import { normalizeSearchText } from './search';

const MAX_MEMBER_COUNT = 50;

type HouseholdFields = PatientName & Pick<Patient, 'area' | 'householdHead'>;

export interface HouseholdMember extends Patient {
  /** The latest screening or completed visit task. */
  lastVisitAt: Instant | null;
}

/** A patient with no `householdHead` heads their own household. */
export function getHouseholdHead(patient: HouseholdFields): string {
  return patient.householdHead ?? getFullName(patient);
}

/** Equal for patients with the same household head and area, ignoring case and accents. */
export function getHouseholdKey(patient: HouseholdFields): string {
  return `${normalizeSearchText(patient.area)}\n${normalizeSearchText(getHouseholdHead(patient))}`;
}

function filterSpellings(rows: { text: string | null }[], target: string): string[] {
  const normalizedTarget = normalizeSearchText(target);
  return rows.flatMap(({ text }) => (text && normalizeSearchText(text) === normalizedTarget ? [text] : []));
}

function selectLastVisit(reader: Reader) {
  const lastScreening = reader
    .select({ at: screenings.performedAt })
    .from(screenings)
    .where(and(eq(screenings.patientId, patients.id), eq(screenings.enteredInError, false)))
    .orderBy(desc(screenings.performedAt))
    .limit(1);
  const lastVisitTask = reader
    .select({ at: sql`max(${withoutIndex(tasks.completedAt)})` })
    .from(tasks)
    .where(and(eq(tasks.patientId, patients.id), eq(tasks.status, 'done'), eq(tasks.type, 'visit')));
  return sql<Instant | null>`nullif(max(coalesce(${lastScreening}, ''), coalesce(${lastVisitTask}, '')), '')`;
}

/** Lists the other members of the patient's household, active members first. */
export async function listHouseholdMembers(reader: Reader, patient: Patient): Promise<HouseholdMember[]> {
  // SQLite cannot normalize text, so the stored spellings of the area and the head are resolved first.
  const areas = await reader.selectDistinct({ text: patients.area }).from(patients);
  const isInArea = isInList(patients.area, filterSpellings(areas, patient.area));
  const heads = await reader.selectDistinct({ text: patients.householdHead }).from(patients).where(isInArea);

  const head = getHouseholdHead(patient);
  const namesHead = isInList(patients.householdHead, filterSpellings(heads, head));
  const isHead = and(isNull(patients.householdHead), eq(patients.searchName, normalizeSearchText(head)));
  // When `patient` is the head, another patient who matches `isHead` is only a namesake.
  const isMember = patient.householdHead === null ? namesHead : or(namesHead, isHead);

  return reader
    .select({ ...patientColumns, lastVisitAt: selectLastVisit(reader) })
    .from(patients)
    .where(and(isInArea, isMember, ne(patients.id, patient.id)))
    .orderBy(desc(patients.active), patients.searchName)
    .limit(MAX_MEMBER_COUNT);
}
