import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DateField } from '@/components/ui/DateField';
import { useToday } from '@/hooks/today';
import type { CalendarDate } from '@/lib/dates';
import { getAge } from '@/lib/patients/age';
import type { Patient } from '@/lib/records';

interface VisitDateFieldProps {
  patient: Patient;
  value: CalendarDate;
  onChange: (value: CalendarDate) => void;
}

export function VisitDateField({ patient, value, onChange }: VisitDateFieldProps): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const { precision, birthDate } = getAge(patient);
  const minDate = precision === 'exact' && birthDate <= today ? birthDate : undefined;
  return (
    <DateField
      label={t('screenings.visitDate')}
      value={value}
      onChange={onChange}
      minDate={minDate}
      maxDate={today}
    />
  );
}
