import { toCalendarDate, type CalendarDate, type Instant } from '@/lib/dates';
import type { Screening } from '@/lib/records';
import type { Workspace } from '@/lib/workspace';

import { correctScreening, saveScreening } from './commands';
import { removeDraft, type ScreeningDraft } from './drafts';
import type { Evaluation } from './evaluate';
import { getBackDatedInstant, getVisitDate } from './visitDate';

export interface ScreeningSubmission {
  patientId: string;
  /** The screening that is being corrected; null for a new one. */
  original: Screening | null;
  draft: ScreeningDraft;
  evaluation: Evaluation;
}

/** Returns undefined where the writer's default applies: now, or the original time. */
function getPerformedAt(visitDate: CalendarDate, original: Screening | null, now: Date): Instant | undefined {
  if (original && visitDate === getVisitDate(original)) return undefined;
  if (visitDate !== toCalendarDate(now)) return getBackDatedInstant(visitDate);
  return original ? now.toISOString() : undefined;
}

/** Stores a valid form as a new or corrected screening, and removes its draft. */
export async function submitScreening(
  workspace: Workspace,
  submission: ScreeningSubmission,
): Promise<Screening> {
  const { patientId, original, draft, evaluation } = submission;
  const { values, redFlags, urgency, indicators } = evaluation;
  const performedAt = getPerformedAt(draft.visitDate, original, workspace.clock.now());
  const { screeningId, templateId, templateVersion } = draft;
  const results = {
    templateId,
    templateVersion,
    values,
    redFlags,
    urgency,
    bmi: indicators.bmi,
    performedAt,
  };
  const screening = original
    ? await correctScreening(workspace, original.id, results)
    : await saveScreening(workspace, { ...results, id: screeningId, patientId });
  await removeDraft(workspace.database, original?.id ?? patientId);
  return screening;
}
