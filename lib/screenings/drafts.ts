/** Unfinished forms. They stay in the user's encrypted database and never sync. */
import type { CalendarDate } from '@/lib/dates';
import type { Database } from '@/lib/db/database';
import { readLocalValue, removeLocalValue, writeLocalValue } from '@/lib/db/localValues';

import type { ScreeningInputs, TemplateId } from './types';

export interface ScreeningDraft {
  /** Fixed when the form opens, so that saving twice stores one screening. */
  screeningId: string;
  templateId: TemplateId;
  templateVersion: number;
  visitDate: CalendarDate;
  stepIndex: number;
  inputs: ScreeningInputs;
}

/** `ownerId` is the patient's id for a new screening, and the screening's id for a correction. */
function getDraftKey(ownerId: string): string {
  return `screeningDraft:${ownerId}`;
}

export function readDraft(database: Database, ownerId: string): Promise<ScreeningDraft | null> {
  return readLocalValue<ScreeningDraft>(database, getDraftKey(ownerId));
}

export function writeDraft(database: Database, ownerId: string, draft: ScreeningDraft): Promise<void> {
  return writeLocalValue(database, getDraftKey(ownerId), draft);
}

export function removeDraft(database: Database, ownerId: string): Promise<void> {
  return removeLocalValue(database, getDraftKey(ownerId));
}
