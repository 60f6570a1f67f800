import type { Instant } from '@/lib/dates';
import { readRecord } from '@/lib/db/recordStore';
import type { Screening } from '@/lib/records';
import { assertPermitted, runEdit } from '@/lib/sync/edits';
import type { Workspace } from '@/lib/workspace';

/** The answers of a screening and what its template derives from them. */
export type ScreeningResults = Pick<Screening, 'values' | 'bmi' | 'redFlags' | 'urgency'>;

export interface NewScreening
  extends ScreeningResults, Pick<Screening, 'patientId' | 'templateId' | 'templateVersion'> {
  /** Create it once per form: a repeated call with the same `id` returns the first screening. */
  id?: string;
  /** Set for a back-dated visit; defaults to now. */
  performedAt?: Instant;
}

export function canCorrectScreening(user: Workspace['user'], screening: Screening): boolean {
  return user.role === 'admin' || screening.performedBy === user.id;
}

/** Does not require the patient's row, so a sync that removes the patient while the form is open loses nothing. */
export function saveScreening(workspace: Workspace, input: NewScreening): Promise<Screening> {
  const id = input.id ?? workspace.createId();
  return runEdit(
    workspace,
    async (editor) =>
      (await readRecord(editor.transaction, 'screening', id)) ??
      editor.saveRecord('screening', {
        ...input,
        id,
        enteredInError: false,
        performedBy: workspace.user.id,
        performedAt: input.performedAt ?? editor.now,
      }),
  );
}

function changeScreening(
  workspace: Workspace,
  screeningId: string,
  changes: Partial<Screening>,
): Promise<Screening> {
  return runEdit(workspace, async (editor) => {
    const screening = await editor.requireRecord('screening', screeningId);
    assertPermitted(canCorrectScreening(workspace.user, screening), "correct another user's screening");
    return editor.saveRecord('screening', {
      ...screening,
      ...changes,
      performedAt: changes.performedAt ?? screening.performedAt,
    });
  });
}

/** The template changes when the corrected answers continue on another, as a pregnancy does on Maternal. */
export function correctScreening(
  workspace: Workspace,
  screeningId: string,
  correction: ScreeningResults & Partial<Pick<Screening, 'performedAt' | 'templateId' | 'templateVersion'>>,
): Promise<Screening> {
  return changeScreening(workspace, screeningId, correction);
}

export function markScreeningEnteredInError(workspace: Workspace, screeningId: string): Promise<Screening> {
  return changeScreening(workspace, screeningId, { enteredInError: true });
}
