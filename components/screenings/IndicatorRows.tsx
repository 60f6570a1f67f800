import { clsx } from 'clsx';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { TONE_BACKGROUNDS, TONE_FOREGROUNDS, type Tone } from '@/components/ui/tones';
import { useLocalizer } from '@/hooks/screenings';
import { isPlausibleZScore } from '@/lib/screenings/growth/zScores';
import {
  classifyZScore,
  type Indicators,
  type MuacClass,
  type RangeClass,
} from '@/lib/screenings/indicators';
import type { TemplateField } from '@/lib/screenings/types';

type IndicatorName = NonNullable<TemplateField['indicators']>[number];
type IndicatorClass = RangeClass | MuacClass;

/** Green, yellow and red, as on a MUAC tape. */
function getTone(indicatorClass: IndicatorClass | null): Tone {
  if (indicatorClass === null) return 'neutral';
  if (indicatorClass === 'severe' || indicatorClass === 'veryLow') return 'danger';
  return indicatorClass === 'normal' ? 'primary' : 'warning';
}

interface IndicatorRowProps {
  name: IndicatorName;
  valueText?: string;
  indicatorClass: IndicatorClass | null;
  warning?: string;
}

function IndicatorRow({ name, valueText, indicatorClass, warning }: IndicatorRowProps): ReactElement {
  const { t } = useLocalizer();
  const tone = getTone(indicatorClass);
  const color = TONE_FOREGROUNDS[tone];
  return (
    <View accessible className={clsx('gap-1 rounded-input px-3 py-2.5', TONE_BACKGROUNDS[tone])}>
      <View className="flex-row flex-wrap items-center justify-end gap-x-2.5">
        <Text variant="strong" color={color} className="shrink grow basis-20">
          {t(`screenings.indicators.${name}`)}
        </Text>
        {valueText ? (
          <Text variant="measurement" color={color}>
            {valueText}
          </Text>
        ) : null}
        {indicatorClass && (
          <View className="flex-row items-center gap-1 rounded-full bg-surface px-2.5 py-1">
            <Icon name={tone === 'primary' ? 'check' : 'alert-circle'} size={14} color={color} />
            <Text variant="chip" color={color}>
              {t(`screenings.classes.${indicatorClass}`)}
            </Text>
          </View>
        )}
      </View>
      {warning ? (
        <Text variant="label" color={color}>
          {warning}
        </Text>
      ) : null}
    </View>
  );
}

/** The computed values that belong under `fields`. */
export function IndicatorRows({
  fields,
  indicators,
}: {
  fields: TemplateField[];
  indicators: Indicators;
}): ReactNode {
  const { t, formatNumber } = useLocalizer();

  function describeIndicator(name: IndicatorName): Omit<IndicatorRowProps, 'name'> | null {
    if (name === 'muacClass') return indicators.muacClass && { indicatorClass: indicators.muacClass };
    const value = indicators[name];
    if (value === null) return null;
    if (name === 'bmi') return { valueText: formatNumber(value, 1), indicatorClass: indicators.bmiClass };
    return {
      valueText: formatNumber(value, 2),
      indicatorClass: classifyZScore(value),
      warning: isPlausibleZScore(name, value) ? undefined : t('screenings.implausible'),
    };
  }

  return fields
    .flatMap((field) => field.indicators ?? [])
    .map((name) => {
      const description = describeIndicator(name);
      return description && <IndicatorRow key={name} name={name} {...description} />;
    });
}
