import { countDaysBetween, type CalendarDate } from '@/lib/dates';
import type { Screening } from '@/lib/records';

import { getAgeRange } from './ageRange';
import { getVisitDate } from './visitDate';
import type { ScreenedPatient, ScreeningTemplate, TemplateId } from './types';

export const TEMPLATE_IDS: TemplateId[] = ['general_adult', 'child_under_5', 'maternal'];

const CHILD_AGE_LIMIT_YEARS = 5;
const MATERNAL_AGE_YEARS = { min: 12, max: 50 };
const TERM_WEEKS = 42;
const POSTPARTUM_WEEKS = 6;

type AgeMismatch = 'underFive' | 'fiveOrOlder';
export type TemplateMismatch = AgeMismatch | 'notMaternal' | 'recentPregnancy';

type PastScreening = Pick<Screening, 'templateId' | 'values' | 'performedAt'>;

/** Whether the newest screening that mentions pregnancy leaves it possible on `visitDate`. */
function mayBeMaternal(history: PastScreening[], visitDate: CalendarDate): boolean {
  const latest = history.find(
    ({ templateId, values }) => templateId === 'maternal' || values.pregnantOrPostpartum === false,
  );
  if (latest?.templateId !== 'maternal') return false;
  const { maternalStage, gestationalAgeWeeks } = latest.values;
  const completedWeeks = typeof gestationalAgeWeeks === 'number' ? gestationalAgeWeeks : 0;
  const remainingWeeks = maternalStage === 'postpartum' ? 0 : Math.max(0, TERM_WEEKS - completedWeeks);
  const elapsedDays = countDaysBetween(getVisitDate(latest), visitDate);
  return elapsedDays <= (remainingWeeks + POSTPARTUM_WEEKS) * 7;
}

function isUnderFive(patient: ScreenedPatient, visitDate: CalendarDate): boolean {
  return getAgeRange(patient, visitDate).years.min < CHILD_AGE_LIMIT_YEARS;
}

/** `history` is the patient's valid screenings, newest first. */
export function suggestTemplateId(
  patient: ScreenedPatient,
  visitDate: CalendarDate,
  history: PastScreening[] = [],
): TemplateId {
  if (isUnderFive(patient, visitDate)) return 'child_under_5';
  return mayBeMaternal(history, visitDate) ? 'maternal' : 'general_adult';
}

export function findAgeMismatch(
  templateId: TemplateId,
  patient: ScreenedPatient,
  visitDate: CalendarDate,
): AgeMismatch | null {
  const isChildTemplate = templateId === 'child_under_5';
  if (isChildTemplate === isUnderFive(patient, visitDate)) return null;
  return isChildTemplate ? 'fiveOrOlder' : 'underFive';
}

export function findTemplateMismatch(
  templateId: TemplateId,
  patient: ScreenedPatient,
  visitDate: CalendarDate,
  history: PastScreening[] = [],
): TemplateMismatch | null {
  if (templateId === suggestTemplateId(patient, visitDate, history)) return null;
  const ageMismatch = findAgeMismatch(templateId, patient, visitDate);
  if (ageMismatch) return ageMismatch;
  if (templateId === 'general_adult') return 'recentPregnancy';
  const { years } = getAgeRange(patient, visitDate);
  const hasMaternalAge = years.max >= MATERNAL_AGE_YEARS.min && years.min <= MATERNAL_AGE_YEARS.max;
  return patient.sex !== 'male' && hasMaternalAge ? null : 'notMaternal';
}

/** Finds `version` of a template, or its newest version when `version` is omitted. */
export function findTemplate(
  templates: ScreeningTemplate[],
  templateId: string,
  version?: number,
): ScreeningTemplate | undefined {
  return templates
    .filter(
      (template) => template.id === templateId && (version === undefined || template.version === version),
    )
    .sort((first, second) => second.version - first.version)[0];
}
