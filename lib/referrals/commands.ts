import { eq } from 'drizzle-orm';

import { toCalendarDate } from '@/lib/dates';
import { readRecord } from '@/lib/db/recordStore';
import { tasks } from '@/lib/db/schema';
import { RuleViolationError } from '@/lib/errors';
import type { Referral, ReferralStatus } from '@/lib/records';
import { runEdit } from '@/lib/sync/edits';
import { closePendingTasks } from '@/lib/tasks/commands';
import type { Workspace } from '@/lib/workspace';

import { CLOSED_REFERRAL_STATUSES, getAllowedStatuses, getFollowUpDueDate, isNoteRequired } from './rules';

export type NewReferral = Pick<
  Referral,
  'id' | 'patientId' | 'screeningId' | 'facilityId' | 'urgency' | 'reason'
>;

/** Creates the referral and its follow-up task. A repeated call with the same `input.id` returns the first referral. */
export function createReferral(workspace: Workspace, input: NewReferral): Promise<Referral> {
  const { user, clock } = workspace;
  return runEdit(workspace, async (editor) => {
    const existingReferral = await readRecord(editor.transaction, 'referral', input.id);
    if (existingReferral) return existingReferral;

    // A sync may have removed the patient while the form was open; the referral is still delivered.
    const patient = await readRecord(editor.transaction, 'patient', input.patientId);
    const referral = await editor.saveRecord('referral', {
      ...input,
      status: 'open',
      history: [{ status: 'open', by: user.id, at: editor.now, note: null }],
      createdBy: user.id,
      createdAt: editor.now,
      incoming: null,
    });
    await editor.saveRecord('task', {
      id: workspace.createId(),
      assigneeId: patient?.assignedChwId ?? user.id,
      patientId: input.patientId,
      referralId: referral.id,
      type: 'follow_up',
      title: '',
      notes: null,
      dueDate: getFollowUpDueDate(input.urgency, toCalendarDate(clock.now())),
      status: 'pending',
      completedAt: null,
      createdAt: editor.now,
    });
    return referral;
  });
}

/** Completing closes the pending follow-up task and cancelling cancels it. Setting the current status does nothing. */
export function changeReferralStatus(
  workspace: Workspace,
  referralId: string,
  status: ReferralStatus,
  note: string | null = null,
): Promise<Referral> {
  return runEdit(workspace, async (editor) => {
    const referral = await editor.requireRecord('referral', referralId);
    if (referral.status === status) return referral;
    const hasPatientRecord = (await readRecord(editor.transaction, 'patient', referral.patientId)) !== null;
    if (!getAllowedStatuses(referral, { hasPatientRecord }).includes(status)) {
      throw new RuleViolationError(
        'invalid_transition',
        `status cannot change from ${referral.status} to ${status}.`,
      );
    }
    const entry = { status, by: workspace.user.id, at: editor.now, note: note?.trim() || null };
    if (isNoteRequired(status) && entry.note === null) {
      throw new RuleViolationError('note_required', `note is required when status is ${status}.`);
    }

    const savedReferral = await editor.saveRecord('referral', {
      ...referral,
      status,
      history: [...referral.history, entry],
    });
    if (CLOSED_REFERRAL_STATUSES.includes(status)) {
      const taskStatus = status === 'completed' ? 'done' : 'cancelled';
      await closePendingTasks(editor, workspace.user, eq(tasks.referralId, referralId), taskStatus);
    }
    return savedReferral;
  });
}
