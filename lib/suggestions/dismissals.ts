import { addCalendarDays, toCalendarDate, type CalendarDate } from '@/lib/dates';
import type { Reader } from '@/lib/db/database';
import { readLocalValue, writeLocalValue } from '@/lib/db/localValues';
import type { Workspace } from '@/lib/workspace';

import type { Suggestion } from './types';

export const DISMISSAL_DAYS = 30;
const STORAGE_KEY = 'suggestionDismissals';

/** From a suggestion's key to the date on which it shows again. Stays on this phone. */
type Dismissals = Record<string, CalendarDate>;

/** A newer screening changes the key, so a dismissal never hides a new finding. */
export function getSuggestionKey({ reason, patientId, screenedAt }: Suggestion): string {
  return [reason, patientId, screenedAt].join('/');
}

/** Omits the expired dismissals. */
export async function readDismissals(reader: Reader, today: CalendarDate): Promise<Dismissals> {
  const dismissals = (await readLocalValue<Dismissals>(reader, STORAGE_KEY)) ?? {};
  return Object.fromEntries(Object.entries(dismissals).filter(([, expiryDate]) => expiryDate > today));
}

export async function setSuggestionDismissed(
  { database, clock }: Workspace,
  suggestion: Suggestion,
  isDismissed: boolean,
): Promise<void> {
  const today = toCalendarDate(clock.now());
  await writeLocalValue(database, STORAGE_KEY, {
    ...(await readDismissals(database, today)),
    [getSuggestionKey(suggestion)]: isDismissed ? addCalendarDays(today, DISMISSAL_DAYS) : today,
  });
}
