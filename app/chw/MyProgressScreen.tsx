import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DailyChart } from '@/components/progress/DailyChart';
import { FigureTiles } from '@/components/progress/FigureTiles';
import { RangeChips } from '@/components/progress/RangeChips';
import { FirstSyncGate } from '@/components/sync/FirstSyncGate';
import { EmptyState } from '@/components/ui/EmptyState';
import { QueryView } from '@/components/ui/QueryView';
import { StackScreen } from '@/components/ui/StackScreen';
import { Text } from '@/components/ui/Text';
import { useAccount } from '@/hooks/account';
import { useMyProgress } from '@/hooks/progress';
import { hasActivity, type RangeDays } from '@/lib/progress/figures';
import type { Progress } from '@/lib/progress/queries';

export function MyProgressScreen(): ReactElement {
  const { t } = useTranslation();
  const { user } = useAccount();
  const [rangeDays, setRangeDays] = useState<RangeDays>(30);
  const query = useMyProgress(rangeDays);
  return (
    <StackScreen title={t('progress.title')} subtitle={user.fullName}>
      <RangeChips value={rangeDays} onChange={setRangeDays} />
      <QueryView query={query}>{(progress) => <ProgressFigures {...progress} />}</QueryView>
    </StackScreen>
  );
}

function ProgressFigures({ totals, previousTotals, days }: Progress): ReactElement {
  const { t } = useTranslation();
  if (!hasActivity(totals)) {
    return (
      <FirstSyncGate>
        <EmptyState icon="bar-chart-2" title={t('progress.empty')} message={t('progress.emptyHint')} />
      </FirstSyncGate>
    );
  }
  return (
    <>
      <FigureTiles totals={totals} previousTotals={previousTotals} />
      <DailyChart
        title={t('progress.screeningsPerDay')}
        days={days.map(({ date, screeningsDone }) => ({ date, count: screeningsDone }))}
      />
      <Text variant="secondary">{t('progress.note')}</Text>
    </>
  );
}
