import { randomUUID } from 'node:crypto';

import type { PatientDetails } from '@/lib/patients/details';
import type { Facility, IncomingSummary, Patient, Referral, Screening, Task } from '@/lib/records';

/** The IDs of the fake backend's first two users. The factories assign every record to the CHW. */
export const CHW_ID = '00000000-0000-4000-8000-0000000000c1';
export const ADMIN_ID = '00000000-0000-4000-8000-0000000000a1';

const CREATED_AT = '2026-01-05T09:00:00.000Z';

export function buildPatientDetails(overrides: Partial<PatientDetails> = {}): PatientDetails {
  return {
    givenName: 'Amina',
    familyName: 'Okoro',
    sex: 'female',
    dob: '1990-04-12',
    dobApproximate: false,
    estimatedAgeYears: null,
    ageEstimatedOn: null,
    phone: null,
    area: 'Kibera',
    householdHead: null,
    consent: true,
    ...overrides,
  };
}

export function buildPatient(overrides: Partial<Patient> = {}): Patient {
  return {
    ...buildPatientDetails(),
    id: randomUUID(),
    shortCode: 'PT-00042',
    assignedChwId: CHW_ID,
    active: true,
    createdBy: CHW_ID,
    createdAt: CREATED_AT,
    updatedAt: CREATED_AT,
    version: 1,
    ...overrides,
  };
}

export function buildScreening(overrides: Partial<Screening> = {}): Screening {
  return {
    id: randomUUID(),
    patientId: randomUUID(),
    templateId: 'general_adult',
    templateVersion: 1,
    values: { systolicBp: 120, diastolicBp: 80 },
    bmi: null,
    redFlags: [],
    urgency: null,
    enteredInError: false,
    performedBy: CHW_ID,
    performedAt: CREATED_AT,
    updatedAt: CREATED_AT,
    ...overrides,
  };
}

export function buildReferral(overrides: Partial<Referral> = {}): Referral {
  const { createdBy = CHW_ID, createdAt = CREATED_AT } = overrides;
  return {
    id: randomUUID(),
    patientId: randomUUID(),
    screeningId: null,
    facilityId: randomUUID(),
    urgency: 'routine',
    reason: 'High blood pressure',
    status: 'open',
    history: [{ status: 'open', by: createdBy, at: createdAt, note: null }],
    createdBy,
    createdAt,
    updatedAt: createdAt,
    incoming: null,
    ...overrides,
  };
}

export function buildIncomingSummary(overrides: Partial<IncomingSummary> = {}): IncomingSummary {
  const { givenName, familyName, sex, dob, dobApproximate, estimatedAgeYears, ageEstimatedOn } =
    buildPatientDetails();
  return {
    givenName,
    familyName,
    sex,
    dob,
    dobApproximate,
    estimatedAgeYears,
    ageEstimatedOn,
    shortCode: 'PT-00042',
    redFlags: [],
    ...overrides,
  };
}

export function buildTask(overrides: Partial<Task> = {}): Task {
  return {
    id: randomUUID(),
    assigneeId: CHW_ID,
    patientId: null,
    referralId: null,
    type: 'visit',
    title: 'Home visit',
    notes: null,
    dueDate: '2026-01-12',
    status: 'pending',
    completedAt: null,
    createdAt: CREATED_AT,
    updatedAt: CREATED_AT,
    ...overrides,
  };
}

export function buildFacility(overrides: Partial<Facility> = {}): Facility {
  return {
    id: randomUUID(),
    name: 'Kibera Health Centre',
    type: 'health_centre',
    area: 'Kibera',
    archived: false,
    receiverIds: [],
    updatedAt: CREATED_AT,
    ...overrides,
  };
}
