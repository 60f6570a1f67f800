import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { BarChart } from 'react-native-gifted-charts';

import { Card } from '@/components/ui/Card';
import { FONT_FAMILIES } from '@/components/ui/fonts';
import { Text } from '@/components/ui/Text';
import { useFormat } from '@/hooks/format';
import type { CalendarDate } from '@/lib/dates';
import { COLORS } from '@/lib/theme';

const PLOT_HEIGHT = 112;
const AXIS_WIDTH = 40;
const SECTION_COUNT = 2;
const BAR_WIDTH_FRACTION = 0.7;
const AXIS_TEXT_STYLE = { color: COLORS['text-muted'], fontFamily: FONT_FAMILIES.regular, fontSize: 12 };

interface DailyChartProps {
  title: string;
  /** Every day of the period, oldest first. Must not be empty. */
  days: { date: CalendarDate; count: number }[];
}

export function DailyChart({ title, days }: DailyChartProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate, formatNumber, formatShortDate } = useFormat();
  const [width, setWidth] = useState(0);

  const total = days.reduce((sum, day) => sum + day.count, 0);
  const highestDay = days.reduce((highest, day) => (day.count >= highest.count ? day : highest));
  const plotWidth = width - AXIS_WIDTH;
  const dayWidth = plotWidth / days.length;
  const edgeDays = [...days.slice(0, 1), ...days.slice(-1)];

  return (
    <Card className="gap-2">
      <Text variant="strong" role="heading">
        {title}
      </Text>
      <View aria-hidden pointerEvents="none" onLayout={(event) => setWidth(event.nativeEvent.layout.width)}>
        {width > 0 && (
          <BarChart
            data={days.map((day) => ({ value: day.count }))}
            width={plotWidth}
            height={PLOT_HEIGHT}
            barWidth={dayWidth * BAR_WIDTH_FRACTION}
            spacing={dayWidth * (1 - BAR_WIDTH_FRACTION)}
            initialSpacing={0}
            endSpacing={0}
            maxValue={Math.max(1, Math.ceil(highestDay.count / SECTION_COUNT)) * SECTION_COUNT}
            noOfSections={SECTION_COUNT}
            formatYLabel={(label) => formatNumber(Number(label))}
            frontColor={COLORS.chart}
            barBorderTopLeftRadius={3}
            barBorderTopRightRadius={3}
            rulesType="solid"
            rulesColor={COLORS['primary-subtle']}
            xAxisColor={COLORS.border}
            xAxisLabelsHeight={0}
            yAxisThickness={0}
            yAxisLabelWidth={AXIS_WIDTH}
            yAxisTextStyle={AXIS_TEXT_STYLE}
            disablePress
            disableScroll
          />
        )}
        <View className="flex-row justify-between" style={{ paddingLeft: AXIS_WIDTH }}>
          {edgeDays.map(({ date }) => (
            <Text key={date} variant="caption" color="text-muted">
              {formatShortDate(date)}
            </Text>
          ))}
        </View>
      </View>
      {total > 0 && (
        <Text variant="secondary">
          {t('progress.chartSummary', {
            total: formatNumber(total),
            max: formatNumber(highestDay.count),
            date: formatDate(highestDay.date),
          })}
        </Text>
      )}
    </Card>
  );
}
