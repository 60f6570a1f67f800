import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useConfirm } from '@/components/ui/ConfirmDialog';
import type { CalendarDate } from '@/lib/dates';
import type { Evaluation } from '@/lib/screenings/evaluate';
import { formatFieldValue, getFieldLabel } from '@/lib/screenings/labels';
import { findPreviousReading, isImplausibleJump, type PastValues } from '@/lib/screenings/readings';
import type { TemplateField } from '@/lib/screenings/types';

import { useLocalizer } from './screenings';

/** Resolves to the first of `fields` that the user must revisit, or undefined when all may be saved. */
type FindBlockingField = (fields: TemplateField[]) => Promise<TemplateField | undefined>;

/** Checks fields for errors, then asks once about each implausible jump. An emergency skips the questions. */
export function useScreeningChecks(
  evaluation: Evaluation,
  history: PastValues[],
  visitDate: CalendarDate,
): FindBlockingField {
  const { t } = useTranslation();
  const localizer = useLocalizer();
  const confirm = useConfirm();
  const [confirmedValues] = useState(() => new Map<string, unknown>());
  const { values, errors, urgency } = evaluation;

  async function confirmValue(field: TemplateField): Promise<boolean> {
    const previous = findPreviousReading(field, history, visitDate);
    if (!previous || !isImplausibleJump(field, values, previous, visitDate)) return true;
    if (confirmedValues.get(field.key) === values[field.key]) return true;
    const isConfirmed = await confirm({
      title: t('screenings.jumpTitle'),
      message: t('screenings.jumpMessage', {
        label: getFieldLabel(t, field),
        previous: formatFieldValue(localizer, field, previous.values),
        current: formatFieldValue(localizer, field, values),
      }),
      confirmLabel: t('screenings.jumpConfirm'),
      cancelLabel: t('screenings.jumpCancel'),
    });
    if (isConfirmed) confirmedValues.set(field.key, values[field.key]);
    return isConfirmed;
  }

  return async (fields) => {
    const invalidField = fields.find((field) => errors[field.key]);
    if (invalidField || urgency === 'emergency') return invalidField;
    for (const field of fields) {
      if (!(await confirmValue(field))) return field;
    }
    return undefined;
  };
}
