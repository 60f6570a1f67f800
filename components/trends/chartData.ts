import type { Formatter } from '@/lib/i18n/format';
import { isRedFlag } from '@/lib/screenings/findings';
import type { GrowthSex } from '@/lib/screenings/growth/whoTables';
import { getNumberValue } from '@/lib/screenings/indicators';
import { buildWeightCurve, type Reading } from '@/lib/screenings/trends';
import type { ColorName } from '@/lib/theme';

import type { ChartData, ChartPoint } from './LineChart';

const MAX_AGE_MONTHS = 60;
const MAX_TICK_COUNT = 6;
const WHO_CURVES = [
  { zScore: 0, color: 'border-input' },
  { zScore: -2, color: 'warning' },
  { zScore: -3, color: 'danger' },
] as const;

export interface Threshold {
  value: number;
  color: ColorName;
}

function getReadingColor({ finding }: Reading): ColorName {
  if (!finding) return 'chart';
  return isRedFlag(finding) ? 'danger' : 'warning';
}

/** One evenly spaced point per visit, and a line for each of `fieldKeys`. */
export function buildVisitChart(
  readings: Reading[],
  fieldKeys: string[],
  thresholds: Threshold[],
  format: Formatter,
): ChartData {
  const buildLine = (key: string) =>
    readings.flatMap((reading, x): ChartPoint[] => {
      const y = getNumberValue(reading.screening.values, key);
      const color = reading.finding?.fieldKeys.includes(key) ? getReadingColor(reading) : 'chart';
      return y === undefined ? [] : [{ x, y, label: format.formatNumber(y), color }];
    });
  return {
    lines: fieldKeys.map(buildLine),
    guides: thresholds.map(({ value, color }) => ({
      label: format.formatNumber(value),
      color,
      points: [0, readings.length - 1].map((x) => ({ x, y: value })),
    })),
    ticks: readings.map((reading, x) => ({ x, label: format.formatShortDate(reading.date) })),
  };
}

/** Weights by age on the WHO curves; null when the latest reading has no age that they cover. */
export function buildGrowthChart(readings: Reading[], sex: GrowthSex, format: Formatter): ChartData | null {
  if (readings.at(-1)?.ageMonths === null) return null;
  const points = readings.flatMap((reading): ChartPoint[] =>
    reading.ageMonths === null
      ? []
      : [{ x: reading.ageMonths, y: reading.value, color: getReadingColor(reading) }],
  );
  const ages = points.map((point) => point.x);
  const startMonth = Math.max(0, Math.floor(Math.min(...ages)) - 1);
  const endMonth = Math.min(MAX_AGE_MONTHS, Math.ceil(Math.max(...ages)) + 1);
  const tickInterval = Math.ceil((endMonth - startMonth) / MAX_TICK_COUNT);
  const tickCount = Math.floor((endMonth - startMonth) / tickInterval) + 1;
  return {
    // Visits can be days apart, so only the ends have room for a label.
    lines: [
      points.map((point, index) =>
        index === 0 || index === points.length - 1
          ? { ...point, label: format.formatNumber(point.y) }
          : point,
      ),
    ],
    guides: WHO_CURVES.map(({ zScore, color }) => ({
      label: format.formatNumber(zScore),
      color,
      points: buildWeightCurve(sex, zScore, startMonth, endMonth),
    })),
    ticks: Array.from({ length: tickCount }, (_, index) => {
      const month = startMonth + index * tickInterval;
      return { x: month, label: format.formatNumber(month) };
    }),
  };
}
