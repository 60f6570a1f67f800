// Replaced by aliases of the generated API types once the OpenAPI file exists.
export const SEXES = ['female', 'male', 'other'] as const;
export const URGENCIES = ['routine', 'urgent', 'emergency'] as const;
export const REFERRAL_STATUSES = ['open', 'received', 'completed', 'cancelled'] as const;
export const TASK_TYPES = ['visit', 'follow_up', 'other'] as const;
export const TASK_STATUSES = ['pending', 'done', 'cancelled'] as const;
export const FACILITY_TYPES = [
  'health_post',
  'dispensary',
  'health_centre',
  'clinic',
  'hospital',
  'other',
] as const;
export type Sex = (typeof SEXES)[number];
export type Urgency = (typeof URGENCIES)[number];
export type ReferralStatus = (typeof REFERRAL_STATUSES)[number];
export type TaskType = (typeof TASK_TYPES)[number];
export type TaskStatus = (typeof TASK_STATUSES)[number];
export type Role = 'admin' | 'chw';
export type UserStatus = 'invited' | 'active' | 'inactive';
export interface Patient {
  id: string;
  shortCode: string | null;
  givenName: string;
  familyName: string;
  sex: Sex;
  dob: string | null;
  dobApproximate: boolean;
  estimatedAgeYears: number | null;
  ageEstimatedOn: string | null;
  phone: string | null;
  area: string;
  householdHead: string | null;
  consent: boolean;
  assignedChwId: string;
  active: boolean;
  createdBy: string;
  createdAt: string;
  updatedAt: string;
  version: number;
}
export type ScreeningValues = Record<string, number | string | boolean | null>;
export interface Screening {
  id: string;
  patientId: string;
  templateId: string;
  templateVersion: number;
  values: ScreeningValues;
  bmi: number | null;
  redFlags: string[];
  urgency: Urgency | null;
  enteredInError: boolean;
  performedBy: string;
  performedAt: string;
  updatedAt: string;
}
export interface ReferralHistoryEntry {
  status: ReferralStatus;
  by: string;
  at: string;
  note: string | null;
}
export type IncomingSummary = Pick<
  Patient,
  | 'givenName'
  | 'familyName'
  | 'sex'
  | 'dob'
  | 'dobApproximate'
  | 'estimatedAgeYears'
  | 'ageEstimatedOn'
  | 'shortCode'
> & { redFlags: string[] };
export interface Referral {
  id: string;
  patientId: string;
  screeningId: string | null;
  facilityId: string;
  urgency: Urgency;
  reason: string;
  status: ReferralStatus;
  history: ReferralHistoryEntry[];
  createdBy: string;
  createdAt: string;
  updatedAt: string;
  incoming: IncomingSummary | null;
}
export interface Task {
  id: string;
  assigneeId: string;
  patientId: string | null;
  referralId: string | null;
  type: TaskType;
  title: string;
  notes: string | null;
  dueDate: string;
  status: TaskStatus;
  completedAt: string | null;
  createdAt: string;
  updatedAt: string;
}
export interface Facility {
  id: string;
  name: string;
  type: string;
  area: string;
  archived: boolean;
  receiverIds: string[];
  updatedAt: string;
}
export interface Member {
  id: string;
  fullName: string;
  role: Role;
  area: string | null;
  status: UserStatus;
}
export interface ScreeningTemplate {
  id: string;
  version: number;
}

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
