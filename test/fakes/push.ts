import type { ErrorCode } from '@/lib/api/errors';
import type { PushItem, PushResult } from '@/lib/api/syncApi';
import type { Patient, Referral, Screening, SyncedRecord, Task } from '@/lib/records';
import { getReferencedIds } from '@/lib/sync/outbox';

import { getOrganization, type FakeOrganization, type FakeStore, type User } from './store';
import { getVisibleCopy } from './visibility';

export type Verdict = Omit<PushResult, 'id'>;

const STAGES = { open: 0, received: 1, completed: 2, cancelled: 2 };
const ACCEPTED: Verdict = { status: 200 };
const FORBIDDEN: Verdict = { status: 403, code: 'forbidden' };

function refuseField(field: string, code: ErrorCode): Verdict {
  return { status: 422, code: 'validation_failed', fields: { [field]: code } };
}

function holdsRecord({ records }: FakeOrganization, id: string): boolean {
  return Object.values(records).some((recordsById) => recordsById.has(id));
}

function mayRecordFor(organization: FakeOrganization, user: User, patientId: string): boolean {
  const chwIds = [
    organization.records.patient.get(patientId)?.assignedChwId,
    ...(organization.formerChwIds.get(patientId) ?? []),
  ];
  return user.role === 'admin' || chwIds.includes(user.id);
}

function writePatient(organization: FakeOrganization, user: User, payload: Patient): Verdict {
  if (!payload.consent) return refuseField('consent', 'consent_required');
  if (payload.givenName.length > 60) return refuseField('givenName', 'too_long');
  const stored = organization.records.patient.get(payload.id);
  if (stored && !mayRecordFor(organization, user, stored.id)) return FORBIDDEN;
  if (stored && stored.version !== payload.version)
    return { status: 409, code: 'version_conflict', record: stored };

  const patient = {
    ...payload,
    active: organization.deletedIds.delete(payload.id) ? false : payload.active,
    shortCode: stored?.shortCode ?? `PT-${String(++organization.lastPatientNumber).padStart(5, '0')}`,
    assignedChwId: stored?.assignedChwId ?? (user.role === 'admin' ? payload.assignedChwId : user.id),
    createdBy: stored?.createdBy ?? user.id,
    version: (stored?.version ?? 0) + 1,
  };
  organization.records.patient.set(patient.id, patient);
  return { status: 200, version: patient.version, shortCode: patient.shortCode };
}

function writeScreening(organization: FakeOrganization, user: User, payload: Screening): Verdict {
  const stored = organization.records.screening.get(payload.id);
  const isPermitted = stored
    ? user.role === 'admin' || stored.performedBy === user.id
    : mayRecordFor(organization, user, payload.patientId);
  if (!isPermitted) return FORBIDDEN;
  if (stored && stored.updatedAt > payload.updatedAt) return { status: 200, record: stored };
  organization.records.screening.set(payload.id, { ...payload, performedBy: stored?.performedBy ?? user.id });
  return ACCEPTED;
}

/** Keeps every entry. The status only advances, and the last entry always matches it. */
function mergeHistory(stored: Referral, payload: Referral): Referral {
  const steps = payload.history.filter(
    (entry) => !stored.history.some(({ status, by }) => status === entry.status && by === entry.by),
  );
  const isLaterStage = STAGES[payload.status] > STAGES[stored.status];
  const history = isLaterStage
    ? [...stored.history, ...steps]
    : [...stored.history.slice(0, -1), ...steps, ...stored.history.slice(-1)];
  return { ...stored, history, status: history.at(-1)!.status, updatedAt: payload.updatedAt };
}

function writeReferral(organization: FakeOrganization, user: User, payload: Referral): Verdict {
  const { records } = organization;
  const stored = records.referral.get(payload.id);
  const isVisible = stored && getVisibleCopy(organization, user, 'referral', stored);
  if (!isVisible && !mayRecordFor(organization, user, payload.patientId)) return FORBIDDEN;

  const referral = stored
    ? mergeHistory(stored, payload)
    : { ...payload, createdBy: user.id, incoming: null };
  records.referral.set(referral.id, referral);

  for (const task of records.task.values()) {
    if (task.referralId !== referral.id || task.status !== 'pending') continue;
    const { updatedAt } = referral;
    if (referral.status === 'completed')
      records.task.set(task.id, { ...task, status: 'done', completedAt: updatedAt, updatedAt });
    if (referral.status === 'cancelled')
      records.task.set(task.id, { ...task, status: 'cancelled', updatedAt });
  }
  return referral.history.length === payload.history.length ? ACCEPTED : { status: 200, record: referral };
}

function writeTask(organization: FakeOrganization, user: User, payload: Task): Verdict {
  const stored = organization.records.task.get(payload.id);
  const isOwnTask = (stored ?? payload).assigneeId === user.id;
  const isPermitted = payload.patientId
    ? mayRecordFor(organization, user, payload.patientId) || (stored && isOwnTask)
    : isOwnTask;
  if (user.role !== 'admin' && !isPermitted) return FORBIDDEN;
  if (stored && stored.updatedAt > payload.updatedAt) return { status: 200, record: stored };

  const newAssigneeId = organization.records.patient.get(payload.patientId ?? '')?.assignedChwId ?? user.id;
  const assigneeId = user.role === 'admin' ? payload.assigneeId : (stored?.assigneeId ?? newAssigneeId);
  organization.records.task.set(payload.id, { ...payload, assigneeId });
  return ACCEPTED;
}

function deleteRecord(
  organization: FakeOrganization,
  user: User,
  entityType: PushItem['entityType'],
  id: string,
): Verdict {
  const { records } = organization;
  const task = records.task.get(id);
  if (user.role !== 'admin' && (entityType !== 'task' || (task && task.assigneeId !== user.id)))
    return FORBIDDEN;
  if (
    [...records.screening.values(), ...records.referral.values()].some((record) => record.patientId === id)
  ) {
    return { status: 409, code: 'patient_has_records', record: records.patient.get(id) };
  }
  for (const patientTask of records.task.values())
    if (patientTask.patientId === id) records.task.delete(patientTask.id);
  if (records[entityType].delete(id)) organization.deletedIds.add(id);
  return ACCEPTED;
}

function writeItem(store: FakeStore, user: User, item: PushItem, updatedAt: string): Verdict {
  const organization = getOrganization(store, user);
  const payload = { ...(item.payload as SyncedRecord), updatedAt };
  const referencedIds = getReferencedIds(payload);
  const otherOrganizations = [...store.organizations.values()].filter((other) => other !== organization);
  if ([payload.id, ...referencedIds].some((id) => otherOrganizations.some((other) => holdsRecord(other, id))))
    return FORBIDDEN;
  if (item.op === 'delete') return deleteRecord(organization, user, item.entityType, payload.id);

  const missingId = referencedIds.find((id) => !holdsRecord(organization, id));
  if (missingId)
    return {
      status: 404,
      code: organization.deletedIds.has(missingId) ? 'patient_deleted' : 'reference_missing',
    };
  if ('givenName' in payload) return writePatient(organization, user, payload);
  if ('templateId' in payload) return writeScreening(organization, user, payload);
  if ('history' in payload) return writeReferral(organization, user, payload);
  if ('dueDate' in payload) return writeTask(organization, user, payload);

  if (user.role !== 'admin') return FORBIDDEN;
  const stored = organization.records.facility.get(payload.id);
  if (stored && stored.updatedAt > updatedAt) return { status: 200, record: stored };
  organization.records.facility.set(payload.id, payload);
  if (String(stored?.receiverIds ?? []) !== String(payload.receiverIds)) organization.visibilityVersion += 1;
  return ACCEPTED;
}

/** Applies one item, or replays its first result. */
export function pushItem(store: FakeStore, user: User, item: PushItem, serverTime: string): PushResult {
  const organization = getOrganization(store, user);
  const receiptKey = `${user.id}/${item.id}`;
  const { record, ...verdict } =
    organization.receipts.get(receiptKey) ??
    writeItem(store, user, item, item.updatedAt < serverTime ? item.updatedAt : serverTime);
  organization.receipts.set(receiptKey, { ...verdict, record, id: item.id });
  return {
    ...verdict,
    id: item.id,
    record: record ? getVisibleCopy(organization, user, item.entityType, record) : undefined,
  };
}
