import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Avatar } from '@/components/ui/Avatar';
import { ListRow } from '@/components/ui/ListRow';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import { useFormat } from '@/hooks/format';
import type { UserFigures } from '@/lib/dashboard/types';
import { joinDetails } from '@/lib/i18n/format';

import type { Metric } from './metrics';

export function rankUsers(users: UserFigures[], metric: Metric): UserFigures[] {
  return [...users].sort((first, second) => second[metric] - first[metric]);
}

interface ChwFigureRowProps {
  figures: UserFigures;
  metric: Metric;
  /** The value of a full bar. */
  maxValue: number;
}

export function ChwFigureRow({ figures, metric, maxValue }: ChwFigureRowProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatNumber, formatPercent } = useFormat();
  const { userId, fullName, referralsOpened, referralsCompleted, tasksDue, tasksDone } = figures;

  function describeRate(): string | undefined {
    if (metric === 'referralsOpened' && referralsOpened > 0) {
      const percent = formatPercent(referralsCompleted / referralsOpened);
      return t('progress.referralCompletion', { percent, part: referralsCompleted, total: referralsOpened });
    }
    if (metric === 'tasksDone' && tasksDue > 0) {
      return joinDetails(
        formatPercent(tasksDone / tasksDue),
        t('common.fraction', { part: tasksDone, total: tasksDue }),
      );
    }
  }

  return (
    <ListRow
      title={fullName}
      details={[describeRate()]}
      leading={<Avatar name={fullName} />}
      trailing={
        <Text variant="section" className="min-w-10 text-right">
          {formatNumber(figures[metric])}
        </Text>
      }
      onPress={() => navigation.navigate('ChwDetail', { userId })}
    >
      <View aria-hidden className="mt-1.5">
        <ProgressBar label={fullName} fraction={figures[metric] / Math.max(maxValue, 1)} />
      </View>
    </ListRow>
  );
}
