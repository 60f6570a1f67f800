import { randomUUID } from 'node:crypto';

import { addHours, addMinutes, differenceInMinutes, startOfDay, subDays, subMonths } from 'date-fns';

import type { Schemas } from '@/dev/api/client';
import { toCalendarDate } from '@/lib/dates';
import { toAgeFields, type AgeInput } from '@/lib/patients/age';
import type { Patient, Referral, ReferralStatus, Screening, ScreeningValues, Task } from '@/lib/records';
import { getFollowUpDueDate } from '@/lib/referrals/rules';
import { evaluateValues } from '@/lib/screenings/evaluate';
import type { TemplateId } from '@/lib/screenings/types';

import type { DemoChw, DemoFacility, DemoOrganization, DemoUser } from './organization';

const END_OF_WORK_HOUR = 17;
const UNSYNCED_DAY_COUNT = 9;

export interface PatientDetails extends Partial<Pick<Patient, 'phone' | 'householdHead'>> {
  fullName: string;
  sex: Patient['sex'];
  /** The age today. */
  ageMonths: number;
  isAgeEstimated?: boolean;
  area: string;
}

export interface TaskDetails {
  title: string;
  notes?: string;
  patient?: Patient;
  /** Negative for a future date. */
  dueDaysAgo: number;
}

type SavedRecord =
  | { entityType: 'patient'; record: Patient }
  | { entityType: 'screening'; record: Screening }
  | { entityType: 'referral'; record: Referral }
  | { entityType: 'task'; record: Task };

/** One save on one user's phone. */
export type Edit = SavedRecord & { userId: string };

/** Builds the records that the demo's users would have saved, each stamped with the time of the work. */
export class DemoHistory {
  private readonly edits: Edit[] = [];

  constructor(
    private readonly organization: DemoOrganization,
    private readonly templates: Schemas['ScreeningTemplate'][],
    private readonly now: Date,
  ) {}

  /** Returns a local time. Today's working hours are compressed so that they all lie in the past. */
  getTime(daysAgo: number, hour: number): Date {
    const elapsedHours = differenceInMinutes(this.now, startOfDay(this.now)) / 60;
    const scale = daysAgo === 0 ? Math.min(1, elapsedHours / END_OF_WORK_HOUR) : 1;
    return addHours(startOfDay(subDays(this.now, daysAgo)), hour * scale);
  }

  getLastSyncTime(user: DemoUser): Date {
    return user === 'unsyncedChw' ? subDays(this.now, UNSYNCED_DAY_COUNT) : this.now;
  }

  /** Returns the edits that have reached the server, oldest first. */
  listSyncedEdits(): Edit[] {
    const unsyncedChwId = this.getUserId('unsyncedChw');
    return this.edits
      .filter(({ userId, record }) => {
        // Nobody else can act on a referral that is still on the unsynced phone.
        const ownerId = 'createdBy' in record ? record.createdBy : userId;
        const lastSyncTime = this.getLastSyncTime(ownerId === unsyncedChwId ? 'unsyncedChw' : 'admin');
        return new Date(record.updatedAt) <= lastSyncTime;
      })
      .sort((first, second) => first.record.updatedAt.localeCompare(second.record.updatedAt));
  }

  registerPatient(chw: DemoChw, time: Date, details: PatientDetails): Patient {
    const [givenName = '', familyName = ''] = details.fullName.split(' ');
    const ageInput: AgeInput = details.isAgeEstimated
      ? { unit: 'years', yearCount: Math.floor(details.ageMonths / 12) }
      : {
          unit: 'date',
          dob: toCalendarDate(subDays(subMonths(this.now, details.ageMonths), details.ageMonths % 27)),
        };
    const userId = this.getUserId(chw);
    const record: Patient = {
      id: randomUUID(),
      shortCode: null,
      givenName,
      familyName,
      sex: details.sex,
      ...toAgeFields(ageInput, toCalendarDate(time)),
      phone: details.phone ?? null,
      area: details.area,
      householdHead: details.householdHead ?? null,
      consent: true,
      assignedChwId: userId,
      active: true,
      createdBy: userId,
      createdAt: time.toISOString(),
      updatedAt: time.toISOString(),
      version: 0,
    };
    this.edits.push({ userId, entityType: 'patient', record });
    return record;
  }

  /** `patient` must not have been edited since its registration. */
  deactivatePatient(patient: Patient, time: Date): void {
    const record = { ...patient, active: false, version: 1, updatedAt: time.toISOString() };
    this.edits.push({ userId: patient.assignedChwId, entityType: 'patient', record });
  }

  screenPatient(patient: Patient, time: Date, templateId: TemplateId, values: ScreeningValues): Screening {
    const template = this.templates.findLast(({ id }) => id === templateId);
    if (!template) throw new Error(`The server has no template ${templateId}.`);
    const evaluation = evaluateValues({ template, patient, visitDate: toCalendarDate(time) }, values);
    if (Object.keys(evaluation.errors).length > 0) {
      throw new Error(
        `Invalid ${templateId} values for ${patient.givenName}: ${JSON.stringify(evaluation.errors)}`,
      );
    }
    const record: Screening = {
      id: randomUUID(),
      patientId: patient.id,
      templateId,
      templateVersion: template.version,
      values: evaluation.values,
      bmi: evaluation.indicators.bmi,
      redFlags: evaluation.redFlags,
      urgency: evaluation.urgency,
      enteredInError: false,
      performedBy: patient.assignedChwId,
      performedAt: time.toISOString(),
      updatedAt: time.toISOString(),
    };
    this.edits.push({ userId: record.performedBy, entityType: 'screening', record });
    return record;
  }

  /** Adds the referral and its follow-up task. */
  referPatient(screening: Screening, facility: DemoFacility, reason: string): Referral {
    const { patientId, performedBy: userId } = screening;
    const time = addMinutes(screening.performedAt, 2);
    const at = time.toISOString();
    const record: Referral = {
      id: randomUUID(),
      patientId,
      screeningId: screening.id,
      facilityId: this.organization.facilityIds[facility],
      urgency: screening.urgency ?? 'routine',
      reason,
      status: 'open',
      history: [{ status: 'open', by: userId, at, note: null }],
      createdBy: userId,
      createdAt: at,
      updatedAt: at,
      incoming: null,
    };
    this.edits.push({ userId, entityType: 'referral', record });
    this.savePendingTask(userId, time, {
      type: 'follow_up',
      title: '',
      notes: null,
      patientId,
      referralId: record.id,
      dueDate: getFollowUpDueDate(record.urgency, toCalendarDate(time)),
    });
    return record;
  }

  /** The admin receives a referral, and the CHW closes it. The server then closes the follow-up task. */
  changeReferral(
    referral: Referral,
    time: Date,
    status: ReferralStatus,
    note: string | null = null,
  ): Referral {
    const userId = status === 'received' ? this.getUserId('admin') : referral.createdBy;
    const at = time.toISOString();
    const history = [...referral.history, { status, by: userId, at, note }];
    const record = { ...referral, status, history, updatedAt: at };
    this.edits.push({ userId, entityType: 'referral', record });
    return record;
  }

  addTask(chw: DemoChw, time: Date, { title, notes, patient, dueDaysAgo }: TaskDetails): Task {
    return this.savePendingTask(this.getUserId(chw), time, {
      type: patient ? 'visit' : 'other',
      title,
      notes: notes ?? null,
      patientId: patient?.id ?? null,
      referralId: null,
      dueDate: toCalendarDate(subDays(this.now, dueDaysAgo)),
    });
  }

  completeTask(task: Task, time: Date): void {
    const at = time.toISOString();
    const record: Task = { ...task, status: 'done', completedAt: at, updatedAt: at };
    this.edits.push({ userId: task.assigneeId, entityType: 'task', record });
  }

  private savePendingTask(
    userId: string,
    time: Date,
    fields: Pick<Task, 'type' | 'title' | 'notes' | 'patientId' | 'referralId' | 'dueDate'>,
  ): Task {
    const at = time.toISOString();
    const record: Task = {
      ...fields,
      id: randomUUID(),
      assigneeId: userId,
      status: 'pending',
      completedAt: null,
      createdAt: at,
      updatedAt: at,
    };
    this.edits.push({ userId, entityType: 'task', record });
    return record;
  }

  private getUserId(user: DemoUser): string {
    return this.organization.accounts[user].userId;
  }
}
