import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { parseCalendarDate, toCalendarDate } from '@/lib/dates';
import type { DatePickerProps } from '@/lib/services/services';
import { COLORS } from '@/lib/theme';

import { Button } from './Button';
import { Sheet } from './Sheet';

function getDateLimits({ minDate, maxDate }: DatePickerProps): { minimumDate?: Date; maximumDate?: Date } {
  return {
    minimumDate: minDate ? parseCalendarDate(minDate) : undefined,
    maximumDate: maxDate ? parseCalendarDate(maxDate) : undefined,
  };
}

function AndroidDatePicker(props: DatePickerProps): null {
  const { t } = useTranslation();
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      ...getDateLimits(props),
      mode: 'date',
      value: parseCalendarDate(props.value),
      startOnYearSelection: props.startsOnYear,
      positiveButton: { label: t('common.done') },
      negativeButton: { label: t('common.cancel') },
      onValueChange: (_event, date) => props.onSelect(toCalendarDate(date)),
      onDismiss: props.onCancel,
      onError: props.onCancel,
    }),
  );
  useEffect(() => openDialog(), []);
  return null;
}

function IosDatePicker(props: DatePickerProps): ReactElement {
  const { t, i18n } = useTranslation();
  const [date, setDate] = useState(() => parseCalendarDate(props.value));
  return (
    <Sheet isOpen title={props.title} onClose={props.onCancel} isContentDraggable={false}>
      <DateTimePicker
        {...getDateLimits(props)}
        mode="date"
        display="spinner"
        themeVariant="light"
        textColor={COLORS.text}
        locale={i18n.language}
        value={date}
        onValueChange={(_event, selectedDate) => setDate(selectedDate)}
      />
      <Button label={t('common.done')} onPress={() => props.onSelect(toCalendarDate(date))} />
    </Sheet>
  );
}

/** Android has a system dialog. iOS has only an inline control, so it gets a sheet. */
export const NativeDatePicker = Platform.OS === 'ios' ? IosDatePicker : AndroidDatePicker;
