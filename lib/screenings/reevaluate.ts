import { getWindowStart, toCalendarDate } from '@/lib/dates';
import type { Patient } from '@/lib/records';
import type { Editor } from '@/lib/sync/edits';
import type { Workspace } from '@/lib/workspace';

import { canCorrectScreening } from './commands';
import { evaluateValues } from './evaluate';
import { isAtLeastAsUrgent } from './findings';
import { listScreeningHistory, listTemplates } from './queries';
import { RED_FLAG_WINDOW_DAYS } from './redFlagReferrals';
import { findTemplate } from './templateChoice';
import { getVisitDate } from './visitDate';

/**
 * Adds the red flags that a corrected age or sex gives rise to, in the recent screenings that `user` may correct.
 * A recorded flag is never removed, and the urgency is never lowered.
 */
export async function reevaluateScreenings(
  editor: Editor,
  user: Workspace['user'],
  patient: Patient,
): Promise<void> {
  const windowStart = getWindowStart(toCalendarDate(new Date(editor.now)), RED_FLAG_WINDOW_DAYS);
  const templates = await listTemplates(editor.transaction);
  for (const screening of await listScreeningHistory(editor.transaction, patient.id)) {
    const template = findTemplate(templates, screening.templateId, screening.templateVersion);
    if (!template || screening.performedAt < windowStart || !canCorrectScreening(user, screening)) continue;

    const { redFlags, urgency } = evaluateValues(
      { template, patient, visitDate: getVisitDate(screening) },
      screening.values,
    );
    const hasNewFlag = redFlags.some((id) => !screening.redFlags.includes(id));
    const isMoreUrgent = urgency !== null && !isAtLeastAsUrgent(screening.urgency ?? 'advisory', urgency);
    if (hasNewFlag || isMoreUrgent) {
      await editor.saveRecord('screening', {
        ...screening,
        redFlags: [...new Set([...redFlags, ...screening.redFlags])],
        urgency: isMoreUrgent ? urgency : screening.urgency,
      });
    }
  }
}
