import { randomUUID } from 'node:crypto';

import { addCalendarDays, toCalendarDate } from '@/lib/dates';
import { toAgeFields } from '@/lib/patients/age';
import {
  URGENCIES,
  type Patient,
  type Referral,
  type ReferralStatus,
  type Screening,
  type Task,
} from '@/lib/records';
import { getFollowUpDueDate } from '@/lib/referrals/rules';
import { evaluateValues } from '@/lib/screenings/evaluate';
import type { ScreeningTemplate } from '@/lib/screenings/types';
import { ADULT_TEMPLATE, CHILD_TEMPLATE, MATERNAL_TEMPLATE } from '@/test/templates';

import { drawBoolean, drawInteger, faker, pickItem } from './random';
import { COMPLAINTS, drawScreeningValues } from './screeningValues';

const DAY_MS = 86_400_000;
const SCREENINGS_PER_PATIENT = 6;
const PATIENT_TEMPLATES = [ADULT_TEMPLATE, ADULT_TEMPLATE, CHILD_TEMPLATE, MATERNAL_TEMPLATE];
const AREAS = [
  'Rabuor',
  'Ahero Town',
  'Kochogo',
  'Ombeyi North',
  'Ombeyi South',
  'Awasi',
  'Katito',
  'Nyamware',
];
const VISIT_TITLES = [
  '',
  'Bring test strips',
  'Recheck MUAC',
  'Birth plan',
  'Hang bed net',
  'Refill tablets',
  'Talk on hygiene',
];
const STATUS_NOTES = [
  'Came with her sister',
  'Seen by the nurse',
  'Given tablets',
  'No fare',
  'Kept overnight',
  'To return next month',
];
const REFERRAL_PATHS: ReferralStatus[][] = [
  ['open'],
  ['open', 'received'],
  ['open', 'received', 'completed'],
  ['open', 'received', 'completed'],
  ['open', 'cancelled'],
];

export interface Caseload {
  patient: Patient[];
  screening: Screening[];
  referral: Referral[];
  task: Task[];
}

export interface CaseloadOptions {
  chwId: string;
  facilityIds: string[];
  patientCount: number;
  /** The work is spread over this many days, up to now. Under one day, nothing is closed yet. */
  dayCount: number;
}

function drawTimeAfter(start: string, maxDayCount = Infinity): Date {
  const from = Date.parse(start);
  return faker.date.between({ from, to: Math.min(Date.now(), from + maxDayCount * DAY_MS) });
}

function generatePatient({ chwId, dayCount }: CaseloadOptions, template: ScreeningTemplate): Patient {
  const createdAt = faker.date.recent({ days: dayCount });
  const today = toCalendarDate(createdAt);
  const isChild = template === CHILD_TEMPLATE;
  const yearCount = isChild ? drawInteger(0, 3) : drawInteger(18, template === MATERNAL_TEMPLATE ? 42 : 85);
  const dob = addCalendarDays(today, -365 * yearCount - drawInteger(70, 364));
  const hasDob = isChild || drawBoolean(0.55);
  const familyName = faker.person.lastName();
  return {
    id: randomUUID(),
    shortCode: null,
    givenName: faker.person.firstName(),
    familyName,
    sex: template === MATERNAL_TEMPLATE ? 'female' : pickItem(['female', 'male']),
    ...toAgeFields(hasDob ? { unit: 'date', dob } : { unit: 'years', yearCount }, today),
    phone: drawBoolean(0.6) ? `+2547${faker.string.numeric(8)}` : null,
    area: pickItem(AREAS),
    householdHead: drawBoolean(0.7) ? `${faker.person.firstName()} ${familyName}` : null,
    consent: true,
    assignedChwId: chwId,
    active: drawBoolean(0.96),
    createdBy: chwId,
    createdAt: createdAt.toISOString(),
    updatedAt: createdAt.toISOString(),
    version: 0,
  };
}

function generateScreening(patient: Patient, template: ScreeningTemplate): Screening {
  const time = drawTimeAfter(patient.createdAt);
  const { values, indicators, redFlags, urgency } = evaluateValues(
    { template, patient, visitDate: toCalendarDate(time) },
    drawScreeningValues(template.id, patient, time),
  );
  return {
    id: randomUUID(),
    patientId: patient.id,
    templateId: template.id,
    templateVersion: template.version,
    values,
    bmi: indicators.bmi ?? null,
    redFlags,
    urgency,
    enteredInError: false,
    performedBy: patient.assignedChwId,
    performedAt: time.toISOString(),
    updatedAt: drawTimeAfter(time.toISOString(), 0.005).toISOString(),
  };
}

function generateReferral({ chwId, facilityIds, dayCount }: CaseloadOptions, screening: Screening): Referral {
  const statuses: ReferralStatus[] = dayCount < 1 ? ['open'] : pickItem(REFERRAL_PATHS);
  let at = screening.updatedAt;
  const history = statuses.map((status) => {
    at = drawTimeAfter(at, status === 'open' ? 0.005 : 3).toISOString();
    const hasNote = status === 'cancelled' || (status !== 'open' && drawBoolean(0.4));
    return { status, by: chwId, at, note: hasNote ? pickItem(STATUS_NOTES) : null };
  });
  return {
    id: randomUUID(),
    patientId: screening.patientId,
    screeningId: drawBoolean(0.8) ? screening.id : null,
    facilityId: pickItem(facilityIds),
    urgency: screening.urgency ?? pickItem(URGENCIES),
    reason: pickItem(COMPLAINTS),
    status: statuses.at(-1)!,
    history,
    createdBy: chwId,
    createdAt: history[0]!.at,
    updatedAt: at,
    incoming: null,
  };
}

function generateFollowUp(referral: Referral): Task {
  const status = (
    { open: 'pending', received: 'pending', completed: 'done', cancelled: 'cancelled' } as const
  )[referral.status];
  return {
    id: randomUUID(),
    assigneeId: referral.createdBy,
    patientId: referral.patientId,
    referralId: referral.id,
    type: 'follow_up',
    title: '',
    notes: null,
    dueDate: getFollowUpDueDate(referral.urgency, toCalendarDate(new Date(referral.createdAt))),
    status,
    completedAt: status === 'done' ? referral.updatedAt : null,
    createdAt: referral.createdAt,
    updatedAt: status === 'pending' ? referral.createdAt : referral.updatedAt,
  };
}

function generateVisit({ dayCount }: CaseloadOptions, patient: Patient): Task {
  const createdAt = drawTimeAfter(patient.createdAt);
  const isDone = dayCount >= 1 && drawBoolean(0.75);
  const updatedAt = (isDone ? drawTimeAfter(createdAt.toISOString(), 7) : createdAt).toISOString();
  return {
    id: randomUUID(),
    assigneeId: patient.assignedChwId,
    patientId: patient.id,
    referralId: null,
    type: 'visit',
    title: pickItem(VISIT_TITLES),
    notes: null,
    dueDate: addCalendarDays(toCalendarDate(createdAt), drawInteger(0, 14)),
    status: isDone ? 'done' : 'pending',
    completedAt: isDone ? updatedAt : null,
    createdAt: createdAt.toISOString(),
    updatedAt,
  };
}

function sortByUpdate<Item extends { updatedAt: string }>(items: Item[]): Item[] {
  return items.sort((first, second) => Date.parse(first.updatedAt) - Date.parse(second.updatedAt));
}

/** Generates 10 records per patient: the patient, 6 screenings, a referral, its follow-up and a visit. */
export function generateCaseload(options: CaseloadOptions): Caseload {
  const cases = Array.from({ length: options.patientCount }, () => {
    const template = pickItem(PATIENT_TEMPLATES);
    const patient = generatePatient(options, template);
    const screenings = Array.from({ length: SCREENINGS_PER_PATIENT }, () =>
      generateScreening(patient, template),
    );
    const referral = generateReferral(options, pickItem(screenings));
    return {
      patient,
      screenings,
      referral,
      tasks: [generateFollowUp(referral), generateVisit(options, patient)],
    };
  });
  return {
    patient: sortByUpdate(cases.map(({ patient }) => patient)),
    screening: sortByUpdate(cases.flatMap(({ screenings }) => screenings)),
    referral: sortByUpdate(cases.map(({ referral }) => referral)),
    task: sortByUpdate(cases.flatMap(({ tasks }) => tasks)),
  };
}
