import type { components } from '@/lib/api/schema.generated';

type Schemas = components['schemas'];

export type Patient = Schemas['Patient'];
export type Screening = Schemas['Screening'];
export type Referral = Schemas['Referral'];
export type Task = Schemas['Task'];
export type Facility = Schemas['Facility'];
export type Member = Schemas['Member'];
export type ScreeningTemplate = Schemas['ScreeningTemplate'];
export type ReferralHistoryEntry = Schemas['ReferralHistoryEntry'];
export type IncomingSummary = Schemas['IncomingSummary'];

export type ScreeningValues = Screening['values'];
export type Sex = Patient['sex'];
export type Urgency = Referral['urgency'];
export type ReferralStatus = Referral['status'];
export type TaskType = Task['type'];
export type TaskStatus = Task['status'];
export type Role = Member['role'];
export type UserStatus = Member['status'];

export const SEXES = ['female', 'male', 'other'] as const satisfies Sex[];
export const URGENCIES = ['routine', 'urgent', 'emergency'] as const satisfies Urgency[];
export const TASK_TYPES = ['visit', 'follow_up', 'other'] as const satisfies TaskType[];
export const TASK_STATUSES = ['pending', 'done', 'cancelled'] as const satisfies TaskStatus[];

/** The types that the app offers. The server accepts any text. */
export const FACILITY_TYPES = [
  'health_post',
  'dispensary',
  'health_centre',
  'clinic',
  'hospital',
  'other',
] as const;

/** The records that a phone can write, by their `entityType` in the sync protocol. */
export interface RecordsByType {
  facility: Facility;
  patient: Patient;
  screening: Screening;
  referral: Referral;
  task: Task;
}
export type EntityType = keyof RecordsByType;
export type SyncedRecord = RecordsByType[EntityType];

/** Ordered so that a record references only records of earlier types. */
export const ENTITY_TYPES = [
  'facility',
  'patient',
  'screening',
  'referral',
  'task',
] as const satisfies EntityType[];
