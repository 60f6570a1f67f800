/** Compares a form's measurements with the patient's earlier ones. */
import { countDaysBetween, type CalendarDate } from '@/lib/dates';
import type { Screening } from '@/lib/records';

import { getNumberValue } from './indicators';
import { roundHalfUp } from './numbers';
import type { ScreeningValues, TemplateField } from './types';
import { getVisitDate } from './visitDate';

/** Beyond this interval any change is plausible: a child grows, and an adult's weight drifts. */
const JUMP_INTERVAL_DAYS = 90;
const DURATION_UNITS = ['days', 'months'];

export type PastValues = Pick<Screening, 'values' | 'performedAt'>;

/** Finds the newest screening up to `visitDate` that measured `field`. `history` is newest first. */
export function findPreviousReading(
  field: TemplateField,
  history: PastValues[],
  visitDate: CalendarDate,
): PastValues | undefined {
  if (DURATION_UNITS.includes(field.unit ?? '')) return undefined;
  return history.find(
    (screening) => typeof screening.values[field.key] === 'number' && getVisitDate(screening) <= visitDate,
  );
}

export function isImplausibleJump(
  field: TemplateField,
  values: ScreeningValues,
  previous: PastValues,
  visitDate: CalendarDate,
): boolean {
  const value = getNumberValue(values, field.key);
  const previousValue = getNumberValue(previous.values, field.key);
  if (!field.plausibleChange || value === undefined || previousValue === undefined) return false;
  const isRecent = countDaysBetween(getVisitDate(previous), visitDate) <= JUMP_INTERVAL_DAYS;
  return isRecent && roundHalfUp(Math.abs(value - previousValue), 3) > field.plausibleChange;
}
