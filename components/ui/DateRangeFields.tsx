import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { CalendarDate } from '@/lib/dates';

import { DateField } from './DateField';

export interface DateRange {
  startDate: CalendarDate;
  endDate: CalendarDate;
}

/** Picking one end beyond the other moves both, so the range is never reversed. */
export function DateRangeFields({
  range,
  onChange,
}: {
  range: DateRange;
  onChange: (range: DateRange) => void;
}): ReactElement {
  const { t } = useTranslation();
  const { startDate, endDate } = range;
  return (
    <View className="flex-row flex-wrap gap-2">
      <DateField
        label={t('exports.startDate')}
        className="grow basis-44"
        value={startDate}
        onChange={(date) => onChange({ startDate: date, endDate: date > endDate ? date : endDate })}
      />
      <DateField
        label={t('exports.endDate')}
        className="grow basis-44"
        value={endDate}
        onChange={(date) => onChange({ startDate: date < startDate ? date : startDate, endDate: date })}
      />
    </View>
  );
}
