import { and, eq } from 'drizzle-orm';

import type { Reader } from '@/lib/db/database';
import { readRecord } from '@/lib/db/recordStore';
import { outbox, referrals, screenings, tasks } from '@/lib/db/schema';
import { RuleViolationError } from '@/lib/errors';
import type { Patient } from '@/lib/records';
import { reevaluateScreenings } from '@/lib/screenings/reevaluate';
import { assertPermitted, runEdit } from '@/lib/sync/edits';
import { closePendingTasks } from '@/lib/tasks/commands';
import type { Workspace } from '@/lib/workspace';

import { copyDetails, findDifferentDetails, type PatientDetails } from './details';

export interface NewPatient extends PatientDetails {
  /** Create it once per form: a repeated call with the same `id` returns the first patient. */
  id?: string;
  /** Defaults to the signed-in user. Only an admin may choose another. */
  assignedChwId?: string;
}

function assertConsent(details: PatientDetails): void {
  if (!details.consent) throw new RuleViolationError('consent_required', 'consent must be true.');
}

export function registerPatient(workspace: Workspace, input: NewPatient): Promise<Patient> {
  const { user } = workspace;
  const { id = workspace.createId(), assignedChwId = user.id, ...details } = input;
  return runEdit(workspace, async (editor) => {
    assertConsent(details);
    assertPermitted(user.role === 'admin' || assignedChwId === user.id, 'assign a patient to another user');
    return (
      (await readRecord(editor.transaction, 'patient', id)) ??
      editor.saveRecord('patient', {
        ...details,
        id,
        assignedChwId,
        shortCode: null,
        active: true,
        createdBy: user.id,
        createdAt: editor.now,
        version: 0,
      })
    );
  });
}

/**
 * Saves the details that differ from `original`, the patient as the form loaded it. If a sync changed one of
 * the same details while the form was open, the edit keeps its old version, so the server reports the conflict.
 */
export function updatePatient(
  workspace: Workspace,
  original: Patient,
  details: PatientDetails,
): Promise<Patient> {
  return runEdit(workspace, async (editor) => {
    assertConsent(details);
    const current = await editor.requireRecord('patient', original.id);
    const edited = { ...original, ...details };
    const editedNames = findDifferentDetails(original, edited);
    if (editedNames.length === 0) return current;

    const hasOverlap = findDifferentDetails(original, current).some((name) => editedNames.includes(name));
    const version = hasOverlap ? original.version : current.version;
    const patient = await editor.saveRecord('patient', {
      ...copyDetails(current, edited, editedNames),
      version,
    });
    if (editedNames.includes('age') || editedNames.includes('sex')) {
      await reevaluateScreenings(editor, workspace.user, patient);
    }
    return patient;
  });
}

/** With `pendingTasks: 'cancel'`, also cancels the patient's pending tasks that the user may edit. */
export function deactivatePatient(
  workspace: Workspace,
  patientId: string,
  { pendingTasks }: { pendingTasks: 'cancel' | 'keep' },
): Promise<Patient> {
  return runEdit(workspace, async (editor) => {
    const patient = await editor.requireRecord('patient', patientId);
    if (pendingTasks === 'cancel') {
      await closePendingTasks(editor, workspace.user, eq(tasks.patientId, patientId), 'cancelled');
    }
    return patient.active ? editor.saveRecord('patient', { ...patient, active: false }) : patient;
  });
}

export function reactivatePatient(workspace: Workspace, patientId: string): Promise<Patient> {
  return runEdit(workspace, async (editor) => {
    const patient = await editor.requireRecord('patient', patientId);
    return patient.active ? patient : editor.saveRecord('patient', { ...patient, active: true });
  });
}

/** A patient with a screening or a referral can be deactivated but not deleted. */
export async function hasClinicalRecords(reader: Reader, patientId: string): Promise<boolean> {
  const screeningCount = await reader.$count(screenings, eq(screenings.patientId, patientId));
  const referralCount = await reader.$count(referrals, eq(referrals.patientId, patientId));
  return screeningCount + referralCount > 0;
}

export function deletePatient(workspace: Workspace, patientId: string): Promise<void> {
  return runEdit(workspace, async (editor) => {
    assertPermitted(workspace.user.role === 'admin', 'delete a patient');
    if (await hasClinicalRecords(editor.transaction, patientId)) {
      throw new RuleViolationError(
        'patient_has_records',
        `Patient ${patientId} has screenings or referrals.`,
      );
    }
    // The server deletes the other tasks with the patient, so they survive if it refuses the delete.
    const unsyncedTasks = await editor.transaction
      .selectDistinct({ id: tasks.id })
      .from(tasks)
      .innerJoin(outbox, and(eq(outbox.entityId, tasks.id), eq(outbox.entityType, 'task')))
      .where(eq(tasks.patientId, patientId));
    for (const task of unsyncedTasks) await editor.deleteRecord('task', task.id);
    await editor.deleteRecord('patient', patientId);
  });
}
