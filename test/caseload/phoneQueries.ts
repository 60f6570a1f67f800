// Every read that a screen makes on the phone's database. The benchmark times them, and a test checks their plans.
import { toCalendarDate } from '@/lib/dates';
import { listFacilities } from '@/lib/facilities/queries';
import { listMembers } from '@/lib/members/queries';
import { hasClinicalRecords } from '@/lib/patients/commands';
import { findLikelyDuplicates } from '@/lib/patients/duplicates';
import { listHouseholdMembers } from '@/lib/patients/household';
import { countPatients, listAreas, listPatients, readLastUsedArea } from '@/lib/patients/queries';
import { readTimeline } from '@/lib/patients/timeline';
import { readProgress } from '@/lib/progress/queries';
import {
  countOpenReferrals,
  listReferrals,
  readReferralDetail,
  readReferralFormData,
} from '@/lib/referrals/queries';
import {
  listScreeningHistory,
  listTemplates,
  readScreeningDetail,
  readScreeningFormData,
} from '@/lib/screenings/queries';
import { listSuggestions } from '@/lib/suggestions/listSuggestions';
import { listRefusedItems, listWaitingItems, readRecordSyncState } from '@/lib/sync/outboxQueries';
import { readStoredSyncStatus } from '@/lib/sync/status';
import { listTasks, readDayPlan, type TaskView } from '@/lib/tasks/queries';
import type { Workspace } from '@/lib/workspace';

import type { Caseload } from './generateCaseload';

const FIRST_PAGE = { after: null, limit: 50 };

function getMiddleItem<Item>(items: Item[]): Item {
  return items[Math.floor(items.length / 2)]!;
}

export function definePhoneQueries(
  workspace: Workspace,
  caseload: Caseload,
): Record<string, () => Promise<unknown>> {
  const { database, user, clock } = workspace;
  const now = clock.now();
  const today = toCalendarDate(now);
  const patient = getMiddleItem(caseload.patient);
  const referral = getMiddleItem(caseload.referral);
  const screening = getMiddleItem(caseload.screening);
  const task = { ...getMiddleItem(caseload.task), patientName: null, urgency: null };

  const searchPatients = (search: string) => () =>
    listPatients(database, { search, active: true }, FIRST_PAGE, today);
  const listTaskView = (view: TaskView) => () =>
    listTasks(database, { view, today, assigneeId: user.id }, FIRST_PAGE);
  const readOwnProgress = (rangeDays: number) => () =>
    readProgress(database, { userId: user.id, rangeDays, timeZone: 'Africa/Nairobi', now });

  return {
    'Patients, first page': searchPatients(''),
    'Patients, later page': () =>
      listPatients(database, { search: '', active: true }, { ...FIRST_PAGE, after: patient }, today),
    'Patients of one CHW': () =>
      listPatients(database, { search: '', active: true, assignedChwId: user.id }, FIRST_PAGE, today),
    'Search, one letter': searchPatients('a'),
    'Search, two names': searchPatients(`${patient.familyName} ${patient.givenName}`),
    'Search, ID': searchPatients('pt-42'),
    'Search, no match': searchPatients('qxqx'),
    'Patient counts': () => countPatients(database, { search: 'a' }),
    Areas: () => listAreas(database),
    'Last used area': () => readLastUsedArea(database, user.id),
    Timeline: () => readTimeline(database, patient.id),
    'Has clinical records': () => hasClinicalRecords(database, patient.id),
    Household: () => listHouseholdMembers(database, patient),
    'Duplicate warning': () =>
      findLikelyDuplicates(database, { ...patient, dob: '1990-04-12', phone: '0700000001' }, today),
    'Screening history': () => listScreeningHistory(database, patient.id),
    'Screening form': () => readScreeningFormData(database, screening.patientId, screening.id),
    'Screening detail': () => readScreeningDetail(database, screening.id),
    Templates: () => listTemplates(database),
    'Day plan': () => readDayPlan(database, user.id, today),
    'Suggestions, first 5': () => listSuggestions({ reader: database, chwId: user.id, today }, 5),
    'Suggestions, all rules': () => listSuggestions({ reader: database, chwId: user.id, today }, Infinity),
    'Tasks, due': listTaskView('due'),
    'Tasks, upcoming': listTaskView('upcoming'),
    'Tasks, finished': listTaskView('finished'),
    'Tasks, later page': () =>
      listTasks(database, { view: 'finished', today }, { ...FIRST_PAGE, after: task }),
    'Referrals, open': () => listReferrals(database, 'open', FIRST_PAGE),
    'Referrals, closed': () => listReferrals(database, 'closed', FIRST_PAGE),
    'Referrals, later page': () => listReferrals(database, 'open', { ...FIRST_PAGE, after: referral }),
    'Open referral count': () => countOpenReferrals(database),
    'Referral detail': () => readReferralDetail(database, referral.id),
    'Referral form': () => readReferralFormData(database, patient.id, today),
    'Progress, 7 days': readOwnProgress(7),
    'Progress, 30 days': readOwnProgress(30),
    'Progress, 90 days': readOwnProgress(90),
    Facilities: () => listFacilities(database),
    Members: () => listMembers(database),
    'Sync status': () => readStoredSyncStatus(workspace),
    'Waiting items': () => listWaitingItems(database),
    'Refused items': () => listRefusedItems(database),
    'Sync state of a record': () => readRecordSyncState(database, patient.id),
  };
}
