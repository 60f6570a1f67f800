// After a change here, run `npm run generate:app-migration`.
// There are no foreign keys: a pull can deliver a record before the one it references, or without it.
import { getTableColumns } from 'drizzle-orm';
import { index, integer, primaryKey, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type {
  EntityType,
  IncomingSummary,
  ReferralHistoryEntry,
  ReferralStatus,
  Role,
  ScreeningTemplate,
  ScreeningValues,
  Sex,
  SyncedRecord,
  TaskStatus,
  TaskType,
  Urgency,
  UserStatus,
} from '@/lib/records';

export const patients = sqliteTable(
  'patients',
  {
    id: text().primaryKey(),
    shortCode: text(),
    givenName: text().notNull(),
    familyName: text().notNull(),
    sex: text().$type<Sex>().notNull(),
    dob: text(),
    dobApproximate: integer({ mode: 'boolean' }).notNull(),
    estimatedAgeYears: integer(),
    ageEstimatedOn: text(),
    phone: text(),
    area: text().notNull(),
    householdHead: text(),
    consent: integer({ mode: 'boolean' }).notNull(),
    assignedChwId: text().notNull(),
    active: integer({ mode: 'boolean' }).notNull(),
    createdBy: text().notNull(),
    createdAt: text().notNull(),
    updatedAt: text().notNull(),
    version: integer().notNull(),
    /** The normalized "given family" name, for searching and sorting. */
    searchName: text().notNull(),
    /** The number in `shortCode`. */
    shortCodeNumber: integer(),
  },
  (table) => [
    index('patients_by_name').on(table.active, table.searchName, table.id, table.shortCodeNumber),
    index('patients_by_chw').on(table.assignedChwId, table.active, table.searchName, table.id),
    index('patients_by_area').on(table.area, table.householdHead),
    index('patients_by_creator').on(table.createdBy, table.createdAt),
  ],
);

const { searchName, shortCodeNumber, ...patientRecordColumns } = getTableColumns(patients);

/** Selects exactly a `Patient`, without the search columns. */
export const patientColumns = patientRecordColumns;

export const screenings = sqliteTable(
  'screenings',
  {
    id: text().primaryKey(),
    patientId: text().notNull(),
    templateId: text().notNull(),
    templateVersion: integer().notNull(),
    values: text({ mode: 'json' }).$type<ScreeningValues>().notNull(),
    bmi: real(),
    redFlags: text({ mode: 'json' }).$type<string[]>().notNull(),
    urgency: text().$type<Urgency>(),
    enteredInError: integer({ mode: 'boolean' }).notNull(),
    performedBy: text().notNull(),
    performedAt: text().notNull(),
    updatedAt: text().notNull(),
  },
  (table) => [
    index('screenings_by_patient').on(table.patientId, table.performedAt),
    index('screenings_by_performer').on(table.performedBy, table.enteredInError, table.performedAt),
    index('screenings_by_template').on(table.templateId, table.performedAt, table.patientId),
    index('screenings_by_urgency').on(table.urgency, table.performedAt),
  ],
);

export const referrals = sqliteTable(
  'referrals',
  {
    id: text().primaryKey(),
    patientId: text().notNull(),
    screeningId: text(),
    facilityId: text().notNull(),
    urgency: text().$type<Urgency>().notNull(),
    reason: text().notNull(),
    status: text().$type<ReferralStatus>().notNull(),
    history: text({ mode: 'json' }).$type<ReferralHistoryEntry[]>().notNull(),
    createdBy: text().notNull(),
    createdAt: text().notNull(),
    updatedAt: text().notNull(),
    incoming: text({ mode: 'json' }).$type<IncomingSummary>(),
  },
  (table) => [
    index('referrals_by_patient').on(table.patientId, table.createdAt),
    index('referrals_by_status').on(table.status, table.urgency, table.createdAt, table.id),
    index('referrals_by_update').on(table.updatedAt, table.id, table.status),
    index('referrals_by_creator').on(table.createdBy, table.createdAt, table.status),
    index('referrals_by_screening').on(table.screeningId),
    index('referrals_by_facility').on(table.facilityId, table.status),
  ],
);

export const tasks = sqliteTable(
  'tasks',
  {
    id: text().primaryKey(),
    assigneeId: text().notNull(),
    patientId: text(),
    referralId: text(),
    type: text().$type<TaskType>().notNull(),
    title: text().notNull(),
    notes: text(),
    dueDate: text().notNull(),
    status: text().$type<TaskStatus>().notNull(),
    completedAt: text(),
    createdAt: text().notNull(),
    updatedAt: text().notNull(),
  },
  (table) => [
    index('tasks_by_due_date').on(table.status, table.dueDate, table.id),
    index('tasks_by_assignee').on(table.assigneeId, table.status, table.dueDate, table.id),
    index('tasks_by_completion').on(table.status, table.completedAt),
    index('tasks_by_update').on(table.updatedAt, table.id, table.status),
    index('tasks_by_patient').on(table.patientId, table.status, table.dueDate),
    index('tasks_by_referral').on(table.referralId, table.status),
  ],
);

export const facilities = sqliteTable('facilities', {
  id: text().primaryKey(),
  name: text().notNull(),
  type: text().notNull(),
  area: text().notNull(),
  archived: integer({ mode: 'boolean' }).notNull(),
  receiverIds: text({ mode: 'json' }).$type<string[]>().notNull(),
  updatedAt: text().notNull(),
});

export const members = sqliteTable('members', {
  id: text().primaryKey(),
  fullName: text().notNull(),
  role: text().$type<Role>().notNull(),
  area: text(),
  status: text().$type<UserStatus>().notNull(),
});

export const templates = sqliteTable(
  'templates',
  {
    id: text().notNull(),
    version: integer().notNull(),
    definition: text({ mode: 'json' }).$type<ScreeningTemplate>().notNull(),
  },
  (table) => [primaryKey({ columns: [table.id, table.version] })],
);

/** Why the server refused an outbox item. */
export interface Refusal {
  status: number;
  code: string | null;
  fields: Record<string, string>;
}

export const outbox = sqliteTable(
  'outbox',
  {
    sequence: integer().primaryKey({ autoIncrement: true }),
    /** The idempotency key. */
    id: text().notNull().unique(),
    entityType: text().$type<EntityType>().notNull(),
    entityId: text().notNull(),
    /** The patient to whom a screening, referral or task belongs. */
    patientId: text(),
    op: text({ enum: ['upsert', 'delete'] }).notNull(),
    /** The record after the edit or, for a delete, before it. */
    payload: text({ mode: 'json' }).$type<SyncedRecord>().notNull(),
    /** The record that the edit started from; null when the server does not have the record. */
    baseRecord: text({ mode: 'json' }).$type<SyncedRecord>(),
    updatedAt: text().notNull(),
    /** A `sent` item may have reached the server, so it is immutable until its result arrives. */
    state: text({ enum: ['unsent', 'sent', 'refused', 'conflict'] }).notNull(),
    refusal: text({ mode: 'json' }).$type<Refusal>(),
  },
  (table) => [
    index('outbox_by_entity').on(table.entityId),
    index('outbox_by_patient').on(table.patientId),
    index('outbox_by_state').on(table.state),
  ],
);

/** Pulled changes that wait for an outbox item. A null `record` is a removal. */
export const deferredChanges = sqliteTable(
  'deferred_changes',
  {
    entityType: text().$type<EntityType>().notNull(),
    entityId: text().notNull(),
    record: text({ mode: 'json' }).$type<SyncedRecord>(),
  },
  (table) => [primaryKey({ columns: [table.entityType, table.entityId] })],
);

/** After a server restore, the local records that the new pull has not delivered yet. */
export const unconfirmedRecords = sqliteTable(
  'unconfirmed_records',
  {
    entityType: text().$type<EntityType>().notNull(),
    entityId: text().notNull(),
  },
  (table) => [primaryKey({ columns: [table.entityType, table.entityId] })],
);

/** At most one row. */
export const syncState = sqliteTable('sync_state', {
  id: integer().primaryKey(),
  cursor: text(),
  scope: text({ enum: ['full', 'own'] }).notNull(),
  lastServerTime: text(),
  /** The server time at the end of the last complete sync. */
  lastSyncAt: text(),
  /** Device time minus server time at the last response. */
  clockSkewMs: integer().notNull(),
  /** False until a pull that started without a cursor has reached its last page. */
  isDownloadComplete: integer({ mode: 'boolean' }).notNull(),
  downloadedCount: integer().notNull(),
  remainingCount: integer(),
  isRestoring: integer({ mode: 'boolean' }).notNull(),
});

export const localValues = sqliteTable('local_values', {
  key: text().primaryKey(),
  value: text({ mode: 'json' }).notNull(),
});
