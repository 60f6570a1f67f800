import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DailyChart } from '@/components/progress/DailyChart';
import { FilterChips } from '@/components/ui/FilterChips';
import type { DayFigures } from '@/lib/progress/figures';

import { METRIC_KEYS, METRICS, type Metric } from './metrics';

interface MetricChipsProps {
  metric: Metric;
  onMetricChange: (metric: Metric) => void;
}

export function MetricChips({ metric, onMetricChange }: MetricChipsProps): ReactElement {
  const { t } = useTranslation();
  const options = METRICS.map((value) => ({ value, label: t(METRIC_KEYS[value].label) }));
  return <FilterChips isStretched options={options} value={metric} onChange={onMetricChange} />;
}

export function MetricChart({ days, ...chipProps }: MetricChipsProps & { days: DayFigures[] }): ReactElement {
  const { t } = useTranslation();
  const { metric } = chipProps;
  return (
    <>
      <MetricChips {...chipProps} />
      <DailyChart
        title={t(METRIC_KEYS[metric].chartTitle)}
        days={days.map((day) => ({ date: day.date, count: day[metric] }))}
      />
    </>
  );
}
