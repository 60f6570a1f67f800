import type { CalendarDate, Instant } from '@/lib/dates';
import type { Reader } from '@/lib/db/database';

export type SuggestionReason = 'unreferredRedFlag' | 'weightLoss' | 'lowMuac' | 'pregnancy' | 'household';

export interface Suggestion {
  reason: SuggestionReason;
  patientId: string;
  patientName: string;
  area: string;
  /** The time of the screening behind the suggestion; null for a household. */
  screenedAt: Instant | null;
}

export interface RuleContext {
  reader: Reader;
  chwId: string;
  today: CalendarDate;
}

/** Returns the rule's matches, most pressing first. */
export type SuggestionRule = (context: RuleContext) => Promise<Suggestion[]>;
