import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { isCalendarDate } from '@/lib/dates';
import type { DatePickerProps } from '@/lib/services/services';
import { COLORS } from '@/lib/theme';

const INPUT_STYLE = {
  padding: 12,
  borderRadius: 12,
  border: `1px solid ${COLORS['border-input']}`,
  fontSize: 18,
};

export function PreviewDatePicker({
  title,
  value,
  minDate,
  maxDate,
  onSelect,
  onCancel,
}: DatePickerProps): ReactElement {
  const { t } = useTranslation();
  const [date, setDate] = useState(value);
  const isAllowed = isCalendarDate(date) && date >= (minDate ?? date) && date <= (maxDate ?? date);
  return (
    <Sheet isOpen title={title} onClose={onCancel}>
      <input
        type="date"
        aria-label={title}
        value={date}
        min={minDate}
        max={maxDate}
        onChange={(event) => setDate(event.target.value)}
        style={INPUT_STYLE}
      />
      <Button label={t('common.done')} isDisabled={!isAllowed} onPress={() => onSelect(date)} />
    </Sheet>
  );
}
