import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { StatusChip } from '@/components/ui/StatusChip';
import { Text } from '@/components/ui/Text';
import { useFormat } from '@/hooks/format';
import { joinDetails } from '@/lib/i18n/format';
import { isRedFlag } from '@/lib/screenings/findings';
import type { MuacClass, RangeClass } from '@/lib/screenings/indicators';
import type { Reading } from '@/lib/screenings/trends';

import { LineChart, type ChartData } from './LineChart';

/** The card's title already names the measurement, so its chip needs one word. */
const FINDING_CLASSES: Record<string, RangeClass | MuacClass> = {
  veryHighBloodPressure: 'veryHigh',
  highBloodPressure: 'high',
  raisedBloodPressure: 'high',
  lowBloodPressure: 'low',
  severeMalnutrition: 'severe',
  moderateMalnutrition: 'moderate',
  maternalUndernutrition: 'low',
  lowWeightForAge: 'low',
};

export interface Trend {
  title: string;
  unit: string;
  /** Oldest first. */
  readings: Reading[];
  formatReading: (reading: Reading) => string | undefined;
  /** Null when there is too little to draw. */
  chart: ChartData | null;
  legend?: string;
}

export function TrendCard({
  title,
  unit,
  readings,
  formatReading,
  chart,
  legend,
}: Trend): ReactElement | null {
  const { t } = useTranslation();
  const { formatDate, formatDay } = useFormat();
  const latest = readings.at(-1);
  if (!latest) return null;
  const findingClass = latest.finding && FINDING_CLASSES[latest.finding.id];
  const isDanger = latest.finding !== undefined && isRedFlag(latest.finding);
  const readingTexts = readings.map(
    (reading) => `${formatDate(reading.date)}, ${formatReading(reading)} ${unit}`,
  );

  return (
    <Card className="gap-1">
      <Text variant="secondary">{joinDetails(title, formatDay(latest.date))}</Text>
      <View className="flex-row flex-wrap items-center justify-between gap-x-2 gap-y-1">
        <Text variant="measurement" color={isDanger ? 'danger' : 'text'}>
          {formatReading(latest)} <Text variant="secondary">{unit}</Text>
        </Text>
        {findingClass && (
          <StatusChip
            tone={isDanger ? 'danger' : 'warning'}
            icon={isDanger ? 'alert-triangle' : 'info'}
            label={t(`screenings.classes.${findingClass}`)}
          />
        )}
      </View>
      {chart && (
        <LineChart {...chart} label={t('trends.chartLabel', { title, readings: readingTexts.join('; ') })} />
      )}
      {legend ? <Text variant="secondary">{legend}</Text> : null}
    </Card>
  );
}
