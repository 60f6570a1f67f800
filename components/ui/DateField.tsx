import { useState, type ReactElement } from 'react';

import { useFormat } from '@/hooks/format';
import { useServices } from '@/hooks/services';
import { useToday } from '@/hooks/today';

import type { FieldProps } from './Field';
import { SelectButton } from './SelectButton';

interface DateFieldProps extends FieldProps {
  /** Dates are YYYY-MM-DD. */
  value: string | null | undefined;
  onChange: (value: string) => void;
  minDate?: string;
  maxDate?: string;
  startsOnYear?: boolean;
}

export function DateField({
  value,
  onChange,
  minDate,
  maxDate,
  startsOnYear,
  ...fieldProps
}: DateFieldProps): ReactElement {
  const { DatePicker } = useServices();
  const { formatFullDate } = useFormat();
  const today = useToday();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <SelectButton
        {...fieldProps}
        icon="calendar"
        valueText={value ? formatFullDate(value) : null}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <DatePicker
          title={fieldProps.label}
          value={value || today}
          minDate={minDate}
          maxDate={maxDate}
          startsOnYear={startsOnYear}
          onSelect={(date) => {
            setIsOpen(false);
            onChange(date);
          }}
          onCancel={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
