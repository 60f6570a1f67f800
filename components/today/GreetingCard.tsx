import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SyncChip } from '@/components/sync/SyncChip';
import { Logo } from '@/components/ui/Logo';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import { useAccount } from '@/hooks/account';
import { useFormat } from '@/hooks/format';
import { useToday } from '@/hooks/today';
import { countDueTasks, type DayPlan } from '@/lib/tasks/queries';

export function GreetingCard({ plan }: { plan: DayPlan | undefined }): ReactElement {
  const { t } = useTranslation();
  const { user } = useAccount();
  const { formatWeekdayDate } = useFormat();
  const today = useToday();
  const [firstName] = user.fullName.split(' ');
  return (
    <View className="overflow-hidden rounded-hero border-2 border-border bg-surface px-4 pb-1.5 pt-3.5">
      <View className="absolute -right-7 -top-10 h-32 w-32 rounded-full bg-primary-subtle" />
      <View className="flex-row items-start gap-3">
        <View className="flex-1">
          <Text variant="secondary">{formatWeekdayDate(today)}</Text>
          <Text variant="title" role="heading" maxFontSizeMultiplier={1.3}>
            {t('today.greeting', { name: firstName })}
          </Text>
        </View>
        <Logo size={44} />
      </View>
      {plan && <DayProgress plan={plan} />}
      <View className="flex-row">
        <SyncChip />
      </View>
    </View>
  );
}

function DayProgress({ plan }: { plan: DayPlan }): ReactElement | null {
  const { t } = useTranslation();
  const { formatNumber } = useFormat();
  const { doneTodayCount } = plan;
  const totalCount = doneTodayCount + countDueTasks(plan);
  if (totalCount === 0) return null;
  const label = t('today.progress', { part: formatNumber(doneTodayCount), total: formatNumber(totalCount) });
  return (
    <View className="mt-2 flex-row flex-wrap items-center gap-x-3 gap-y-1">
      <View className="grow basis-28">
        <ProgressBar fraction={doneTodayCount / totalCount} label={label} />
      </View>
      <Text variant="label" className="max-w-full">
        {label}
      </Text>
    </View>
  );
}
