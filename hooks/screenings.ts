import type { UseQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import type { CalendarDate } from '@/lib/dates';
import { joinDetails } from '@/lib/i18n/format';
import { describeSexAndAge, getFullName } from '@/lib/patients/labels';
import type { Patient, Screening } from '@/lib/records';
import type { Localizer } from '@/lib/screenings/labels';
import {
  listScreeningHistory,
  listTemplates,
  readScreeningDetail,
  readScreeningFormData,
  type ScreeningDetail,
  type ScreeningFormData,
} from '@/lib/screenings/queries';
import type { ScreeningTemplate } from '@/lib/screenings/types';

import { useFormat } from './format';
import { useLocalQuery } from './localData';
import { useLocalSnapshot } from './localSnapshot';
import { useToday } from './today';

export function useLocalizer(): Localizer {
  const { t } = useTranslation();
  const { formatNumber } = useFormat();
  return useMemo(() => ({ t, formatNumber }), [t, formatNumber]);
}

/** "Grace Wanjiru · Female · 58 years", with the age on `visitDate`. */
export function usePatientCaption(patient: Patient, visitDate?: CalendarDate): string {
  const { t } = useTranslation();
  const today = useToday();
  return joinDetails(getFullName(patient), describeSexAndAge(t, patient, visitDate ?? today));
}

export function useTemplates(): UseQueryResult<ScreeningTemplate[]> {
  return useLocalQuery(['templates'], listTemplates);
}

export function useScreeningHistory(patientId: string): UseQueryResult<Screening[]> {
  return useLocalQuery(['screeningHistory', patientId], (database) =>
    listScreeningHistory(database, patientId),
  );
}

export function useScreeningDetail(screeningId: string): UseQueryResult<ScreeningDetail | null> {
  return useLocalQuery(['screeningDetail', screeningId], (database) =>
    readScreeningDetail(database, screeningId),
  );
}

export function useScreeningFormData(
  patientId: string,
  screeningId?: string,
): UseQueryResult<ScreeningFormData | null> {
  return useLocalSnapshot(['screeningForm', patientId, screeningId], (database) =>
    readScreeningFormData(database, patientId, screeningId),
  );
}
