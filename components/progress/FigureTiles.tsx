import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useFormat } from '@/hooks/format';
import type { Figures } from '@/lib/progress/figures';

const NO_VALUE = '–';

interface FigureTileProps {
  label: string;
  /** Null for a rate whose denominator is 0. */
  value: number | null;
  previousValue: number | null;
  formatValue: (value: number) => string;
  details?: string[] | false;
}

function FigureTile({ label, value, previousValue, formatValue, details }: FigureTileProps): ReactElement {
  const { t } = useTranslation();
  const change = value === null || previousValue === null ? 0 : value - previousValue;
  return (
    <Card accessible className="flex-1">
      <Text variant="secondary">{label}</Text>
      <View className="flex-row flex-wrap items-center gap-x-2">
        <Text variant="title">{value === null ? NO_VALUE : formatValue(value)}</Text>
        {change > 0 && <Icon name="trending-up" color="primary" />}
        {change < 0 && <Icon name="trending-down" color="text-muted" />}
      </View>
      {details &&
        details.map((detail) => (
          <Text key={detail} variant="chip" color="primary-text">
            {detail}
          </Text>
        ))}
      {previousValue !== null && (
        <Text variant="caption" color="text-muted" className="mt-auto pt-1">
          {t('progress.previousPeriod', { value: formatValue(previousValue) })}
        </Text>
      )}
    </Card>
  );
}

function getTaskRate({ tasksDone, tasksDue }: Figures): number | null {
  return tasksDue > 0 ? tasksDone / tasksDue : null;
}

interface FigureTilesProps {
  totals: Figures;
  previousTotals: Figures;
}

export function FigureTiles({ totals, previousTotals }: FigureTilesProps): ReactElement {
  const { t } = useTranslation();
  const { formatNumber, formatPercent } = useFormat();
  const { referralsOpened, referralsCompleted, tasksDue, tasksDone } = totals;

  const formatFraction = (part: number, total: number): string =>
    t('common.fraction', { part: formatNumber(part), total: formatNumber(total) });
  const getCountProps = (name: 'patientsRegistered' | 'screeningsDone' | 'referralsOpened') => ({
    label: t(`progress.${name}`),
    value: totals[name],
    previousValue: previousTotals[name],
    formatValue: formatNumber,
  });
  const patientTile = getCountProps('patientsRegistered');
  const screeningTile = getCountProps('screeningsDone');
  const referralTile = getCountProps('referralsOpened');

  return (
    <View className="gap-2">
      <View className="flex-row gap-2">
        <FigureTile {...patientTile} />
        <FigureTile {...screeningTile} />
      </View>
      <View className="flex-row gap-2">
        <FigureTile
          {...referralTile}
          details={
            referralsOpened > 0 && [
              t('progress.referralCompletion', {
                percent: formatPercent(referralsCompleted / referralsOpened),
              }),
              formatFraction(referralsCompleted, referralsOpened),
            ]
          }
        />
        <FigureTile
          label={t('progress.tasksDone')}
          value={getTaskRate(totals)}
          previousValue={getTaskRate(previousTotals)}
          formatValue={formatPercent}
          details={tasksDue > 0 && [formatFraction(tasksDone, tasksDue)]}
        />
      </View>
    </View>
  );
}
