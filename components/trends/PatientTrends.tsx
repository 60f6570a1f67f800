import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { FilterChips } from '@/components/ui/FilterChips';
import { useFormat } from '@/hooks/format';
import { useLocalizer, useScreeningHistory, useTemplates } from '@/hooks/screenings';
import type { Patient } from '@/lib/records';
import { MODERATE_MUAC_CM, SEVERE_MUAC_CM } from '@/lib/screenings/indicators';
import { BLOOD_PRESSURE_KEYS, formatBloodPressure } from '@/lib/screenings/labels';
import { listReadings, type Reading } from '@/lib/screenings/trends';

import { buildGrowthChart, buildVisitChart, type Threshold } from './chartData';
import { TrendCard, type Trend } from './TrendCard';

/** The referral limits to draw, by the template of the latest reading and by field. */
const THRESHOLDS: Record<string, Record<string, Threshold[]>> = {
  general_adult: { systolicBp: [{ value: 160, color: 'danger' }] },
  maternal: { systolicBp: [{ value: 140, color: 'danger' }], muacCm: [{ value: 23, color: 'danger' }] },
  child_under_5: {
    muacCm: [
      { value: MODERATE_MUAC_CM, color: 'warning' },
      { value: SEVERE_MUAC_CM, color: 'danger' },
    ],
  },
};

/** Charts of the patient's measurements. Renders nothing until there is one. */
export function PatientTrends({ patient }: { patient: Patient }): ReactNode {
  const localizer = useLocalizer();
  const { t } = localizer;
  const format = useFormat();
  const history = useScreeningHistory(patient.id).data ?? [];
  const templates = useTemplates().data ?? [];
  const [selectedIndex, setSelectedIndex] = useState(0);

  function buildTrend(title: string, unit: string, fieldKeys: string[]): Trend {
    const readings = listReadings(patient, templates, history, fieldKeys);
    const thresholdsByKey = THRESHOLDS[readings.at(-1)?.screening.templateId ?? ''];
    const thresholds = fieldKeys.flatMap((key) => thresholdsByKey?.[key] ?? []);
    const chart = readings.length > 1 ? buildVisitChart(readings, fieldKeys, thresholds, format) : null;
    return { title, unit, readings, chart, formatReading: (reading) => format.formatNumber(reading.value) };
  }

  function buildWeightTrend(): Trend {
    const trend = buildTrend(t('screenings.fields.weightKg'), 'kg', ['weightKg']);
    if (patient.sex === 'other' || trend.readings.length === 0) return trend;
    const chart = buildGrowthChart(trend.readings, patient.sex, format);
    return chart
      ? { ...trend, title: t('screenings.indicators.waz'), chart, legend: t('trends.whoLegend') }
      : trend;
  }

  const trends = [
    {
      ...buildTrend(t('trends.bloodPressure'), 'mmHg', BLOOD_PRESSURE_KEYS),
      formatReading: (reading: Reading) => formatBloodPressure(localizer, reading.screening.values),
    },
    buildWeightTrend(),
    buildTrend(t('screenings.indicators.muacClass'), 'cm', ['muacCm']),
  ].filter((trend) => trend.readings.length > 0);
  const shownIndex = Math.min(selectedIndex, trends.length - 1);
  const shownTrend = trends[shownIndex];
  if (!shownTrend) return null;

  return (
    <View className="gap-1">
      {trends.length > 1 && (
        <FilterChips
          options={trends.map((trend, index) => ({ value: index, label: trend.title }))}
          value={shownIndex}
          onChange={setSelectedIndex}
        />
      )}
      <TrendCard {...shownTrend} />
    </View>
  );
}
