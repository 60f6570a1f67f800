import { useEffect, useRef, type ReactElement } from 'react';

import { ChoiceField } from '@/components/ui/ChoiceField';
import type { FieldHandle } from '@/components/ui/Field';
import { TextField } from '@/components/ui/TextField';
import { useFormat } from '@/hooks/format';
import { useLocalizer } from '@/hooks/screenings';
import type { Evaluation } from '@/lib/screenings/evaluate';
import { convertToInputUnit, getInputUnit } from '@/lib/screenings/fieldInput';
import { isRedFlag } from '@/lib/screenings/findings';
import { getNumberValue } from '@/lib/screenings/indicators';
import {
  describeFieldError,
  getFieldHint,
  getFieldLabel,
  getOptionLabel,
  getUnitLabel,
} from '@/lib/screenings/labels';
import type { PastValues } from '@/lib/screenings/readings';
import type { InputValue, TemplateField } from '@/lib/screenings/types';

import { MeasurementField } from './MeasurementField';
import { YesNoField } from './YesNoField';

/** Longer option labels are stacked one to a line. */
const MAX_INLINE_OPTION_LENGTH = 12;

/** The field that stopped Next or Save. Each attempt is a new object, so that it scrolls again. */
export interface BlockedAttempt {
  fieldKey: string;
}

interface ScreeningFieldProps {
  field: TemplateField;
  input: InputValue | undefined;
  evaluation: Evaluation;
  previous: PastValues | undefined;
  isMarkedOptional: boolean;
  blockedAttempt: BlockedAttempt | null;
  onChange: (input: InputValue) => void;
}

export function ScreeningField(props: ScreeningFieldProps): ReactElement {
  const { field, input, evaluation, previous, isMarkedOptional, blockedAttempt, onChange } = props;
  const localizer = useLocalizer();
  const { t, formatNumber } = localizer;
  const { formatShortDate } = useFormat();
  const ref = useRef<FieldHandle>(null);

  useEffect(() => {
    if (blockedAttempt?.fieldKey === field.key) ref.current?.focus();
  }, [blockedAttempt, field.key]);

  const error = evaluation.errors[field.key];
  const isErrorShown = error && (error.code !== 'required' || blockedAttempt !== null);
  const isFlagged = evaluation.findings.some(
    (finding) => isRedFlag(finding) && finding.fieldKeys.includes(field.key),
  );
  const fieldProps = {
    label: getFieldLabel(t, field),
    hint: getFieldHint(t, field),
    error: isErrorShown ? describeFieldError(localizer, error) : undefined,
  };
  const text = typeof input === 'string' ? input : '';

  function describePreviousReading(): string | undefined {
    const value = previous && getNumberValue(previous.values, field.key);
    if (!previous || value === undefined) return undefined;
    const number = formatNumber(convertToInputUnit(field, value, previous.values));
    return t('screenings.lastReading', {
      value: field.unitField ? `${number} ${getInputUnit(field, previous.values) ?? ''}` : number,
      date: formatShortDate(previous.performedAt),
    });
  }

  switch (field.type) {
    case 'yes_no':
      return (
        <YesNoField
          {...fieldProps}
          ref={ref}
          value={typeof input === 'boolean' ? input : undefined}
          isFlagged={isFlagged}
          onChange={onChange}
        />
      );
    case 'choice': {
      const options = (field.options ?? []).map((value) => ({
        value,
        label: getOptionLabel(t, value),
        isDanger: isFlagged,
      }));
      return (
        <ChoiceField
          {...fieldProps}
          ref={ref}
          isOptional={isMarkedOptional}
          options={options}
          isStacked={options.some((option) => option.label.length > MAX_INLINE_OPTION_LENGTH)}
          value={text}
          onChange={onChange}
        />
      );
    }
    case 'number': {
      const unit = getInputUnit(field, evaluation.values);
      return (
        <MeasurementField
          {...fieldProps}
          ref={ref}
          isOptional={isMarkedOptional}
          value={input === null ? null : text}
          unit={unit && getUnitLabel(t, unit)}
          max={field.unitField ? undefined : (field.max ?? undefined)}
          previousReading={describePreviousReading()}
          isRequired={evaluation.requiredKeys.includes(field.key)}
          isFlagged={isFlagged}
          isErrorForced={blockedAttempt !== null}
          onChange={onChange}
        />
      );
    }
    case 'text':
      return <TextField {...fieldProps} ref={ref} isOptional multiline value={text} onChange={onChange} />;
  }
}
