// The rules behind "Who to visit next". Each considers only the CHW's active patients, and ignores
// screenings that were entered in error.
import {
  and,
  desc,
  eq,
  exists,
  gt,
  gte,
  inArray,
  isNotNull,
  lt,
  lte,
  not,
  or,
  sql,
  type SQL,
} from 'drizzle-orm';

import { addCalendarMonths, getWindowStart, type Instant } from '@/lib/dates';
import type { Reader } from '@/lib/db/database';
import { patients, screenings, tasks } from '@/lib/db/schema';
import { birthDateColumn, patientNameColumn } from '@/lib/patients/columns';
import { getHouseholdKey } from '@/lib/patients/household';
import { getFullName } from '@/lib/patients/labels';
import { URGENCIES } from '@/lib/records';
import { MODERATE_MUAC_CM } from '@/lib/screenings/indicators';
import { matchUnreferredRedFlag } from '@/lib/screenings/redFlagReferrals';

import type { RuleContext, Suggestion, SuggestionReason, SuggestionRule } from './types';

const CHILD_RECHECK_DAYS = 14;
const CHILD_AGE_LIMIT_MONTHS = 60;
const PREGNANCY_RECHECK_DAYS = 30;
const PREGNANCY_DURATION_DAYS = 280;
const HOUSEHOLD_VISIT_DAYS = 90;

const ONE = { one: sql`1` };
const IS_PATIENT_SCREENING = and(eq(screenings.patientId, patients.id), eq(screenings.enteredInError, false));
const PATIENT_FIELDS = {
  patientId: patients.id,
  patientName: patientNameColumn.mapWith(String),
  area: patients.area,
};

function matchCaseload(chwId: string): SQL | undefined {
  return and(eq(patients.assignedChwId, chwId), eq(patients.active, true));
}

function matchPendingTask(reader: Reader, condition?: SQL): SQL {
  const isPatientTask = and(eq(tasks.patientId, patients.id), eq(tasks.status, 'pending'));
  return exists(reader.select(ONE).from(tasks).where(and(isPatientTask, condition)));
}

/** `column` of the patient's latest screening that holds `key`; with `offset` 1, of the one before it. */
function selectLatest<Value>(reader: Reader, key: string, column: 'value' | 'time', offset = 0): SQL<Value> {
  const value = sql`${screenings.values} ->> ${key}`;
  const query = reader
    .select({ result: column === 'value' ? value : screenings.performedAt })
    .from(screenings)
    .where(and(IS_PATIENT_SCREENING, isNotNull(value)))
    .orderBy(desc(screenings.performedAt))
    .limit(1)
    .offset(offset);
  return sql<Value>`${query}`;
}

/** Finds the patients who match `condition` and have no pending task, oldest `screenedAt` first. */
async function findRechecks(
  { reader, chwId }: RuleContext,
  reason: SuggestionReason,
  screenedAt: SQL<Instant>,
  condition: SQL | undefined,
): Promise<Suggestion[]> {
  const rows = await reader
    .select({ ...PATIENT_FIELDS, screenedAt })
    .from(patients)
    .where(and(matchCaseload(chwId), condition, not(matchPendingTask(reader))))
    .orderBy(screenedAt);
  return rows.map((row) => ({ ...row, reason }));
}

/** Finds the children under 5 who match `condition` and whose measurement `key` is due for a recheck. */
function findChildRechecks(
  context: RuleContext,
  reason: SuggestionReason,
  key: string,
  condition: SQL,
): Promise<Suggestion[]> {
  const { reader, today } = context;
  const measuredAt = selectLatest<Instant>(reader, key, 'time');
  const isChild = gt(birthDateColumn, addCalendarMonths(today, -CHILD_AGE_LIMIT_MONTHS));
  const isDue = lt(measuredAt, getWindowStart(today, CHILD_RECHECK_DAYS));
  return findRechecks(context, reason, measuredAt, and(isChild, condition, isDue));
}

/** Only a task that is already due hides a red flag. */
const findUnreferredRedFlags: SuggestionRule = async ({ reader, chwId, today }) => {
  const screenedAt = sql<Instant>`max(${screenings.performedAt})`;
  const rows = await reader
    .select({ ...PATIENT_FIELDS, screenedAt })
    .from(screenings)
    // A cross join fixes the join order, so that SQLite starts from the few flagged screenings.
    .crossJoin(patients)
    .where(
      and(
        eq(screenings.patientId, patients.id),
        matchCaseload(chwId),
        inArray(screenings.urgency, URGENCIES),
        matchUnreferredRedFlag(reader, today),
        not(matchPendingTask(reader, lte(tasks.dueDate, today))),
      ),
    )
    .groupBy(patients.id)
    .orderBy(desc(sql`max(${screenings.urgency} = 'emergency')`), desc(screenedAt));
  return rows.map((row) => ({ ...row, reason: 'unreferredRedFlag' }));
};

const findLowMuac: SuggestionRule = (context) => {
  const muacCm = selectLatest(context.reader, 'muacCm', 'value');
  return findChildRechecks(context, 'lowMuac', 'muacCm', lt(muacCm, MODERATE_MUAC_CM));
};

const findWeightLoss: SuggestionRule = (context) => {
  const weightKg = selectLatest(context.reader, 'weightKg', 'value');
  const previousWeightKg = selectLatest(context.reader, 'weightKg', 'value', 1);
  return findChildRechecks(context, 'weightLoss', 'weightKg', lt(weightKg, previousWeightKg));
};

const findUnscreenedPregnancies: SuggestionRule = (context) => {
  const { reader, today } = context;
  const screenedAt = selectLatest<Instant>(reader, 'maternalStage', 'time');
  const since = getWindowStart(today, PREGNANCY_DURATION_DAYS);
  const maternalPatientIds = reader
    .select({ id: screenings.patientId })
    .from(screenings)
    .where(and(eq(screenings.templateId, 'maternal'), gte(screenings.performedAt, since)));
  const condition = and(
    inArray(patients.id, maternalPatientIds),
    eq(selectLatest(reader, 'maternalStage', 'value'), 'pregnant'),
    lt(screenedAt, getWindowStart(today, PREGNANCY_RECHECK_DAYS)),
    gte(screenedAt, since),
  );
  return findRechecks(context, 'pregnancy', screenedAt, condition);
};

/** No member was registered, screened or visited recently, or has a pending task. Suggests the first one registered. */
const findUnseenHouseholds: SuggestionRule = async ({ reader, chwId, today }) => {
  const since = getWindowStart(today, HOUSEHOLD_VISIT_DAYS);
  const isRecentVisit = and(
    eq(tasks.patientId, patients.id),
    eq(tasks.type, 'visit'),
    gte(tasks.completedAt, since),
  );
  const isCovered = or(
    gte(patients.createdAt, since),
    exists(
      reader
        .select(ONE)
        .from(screenings)
        .where(and(IS_PATIENT_SCREENING, gte(screenings.performedAt, since))),
    ),
    exists(reader.select(ONE).from(tasks).where(isRecentVisit)),
    matchPendingTask(reader),
  );
  // One row per spelling of a household. With `min`, SQLite takes the plain columns from the earliest row.
  const rows = await reader
    .select({
      id: patients.id,
      givenName: patients.givenName,
      familyName: patients.familyName,
      area: patients.area,
      householdHead: patients.householdHead,
      coveredCount: sql<number>`sum(${isCovered})`,
    })
    .from(patients)
    .where(matchCaseload(chwId))
    .groupBy(patients.area, sql`coalesce(${patients.householdHead}, ${patientNameColumn})`)
    .orderBy(sql`min(${patients.createdAt})`);

  const excludedKeys = new Set(rows.filter((row) => row.coveredCount > 0).map(getHouseholdKey));
  const suggestions: Suggestion[] = [];
  for (const row of rows.filter(({ coveredCount }) => coveredCount === 0)) {
    const householdKey = getHouseholdKey(row);
    if (excludedKeys.has(householdKey)) continue;
    excludedKeys.add(householdKey);
    suggestions.push({
      reason: 'household',
      patientId: row.id,
      patientName: getFullName(row),
      area: row.area,
      screenedAt: null,
    });
  }
  return suggestions;
};

/** In order of priority. */
export const SUGGESTION_RULES = [
  findUnreferredRedFlags,
  findLowMuac,
  findWeightLoss,
  findUnscreenedPregnancies,
  findUnseenHouseholds,
];
