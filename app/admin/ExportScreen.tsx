import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ChoiceField } from '@/components/ui/ChoiceField';
import { DateRangeFields, type DateRange } from '@/components/ui/DateRangeFields';
import { ErrorBanner } from '@/components/ui/ErrorBanner';
import { Field } from '@/components/ui/Field';
import { FilterChips } from '@/components/ui/FilterChips';
import { OfflineBanner } from '@/components/ui/OfflineBanner';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { StackScreen } from '@/components/ui/StackScreen';
import { Text } from '@/components/ui/Text';
import { useAccount } from '@/hooks/account';
import { useExport } from '@/hooks/exports';
import { useLanguage } from '@/hooks/language';
import { useIsOnline } from '@/hooks/network';
import { useServices } from '@/hooks/services';
import { addCalendarDays } from '@/lib/dates';
import type { BackgroundExport, ExportRequest } from '@/lib/exports/shareExport';
import { RANGE_DAY_COUNTS } from '@/lib/progress/figures';
import { createZonedDateResolver } from '@/lib/progress/zonedDates';

export function ExportScreen(): ReactElement {
  const { t } = useTranslation();
  const { clock } = useServices();
  const { organization } = useAccount();
  const language = useLanguage();
  const isOnline = useIsOnline();
  const flow = useExport();
  const today = createZonedDateResolver(organization.timeZone)(clock.now().toISOString());
  const getRecentRange = (dayCount: number): DateRange => ({
    startDate: addCalendarDays(today, 1 - dayCount),
    endDate: today,
  });

  const [dataset, setDataset] = useState<ExportRequest['dataset']>('screenings');
  const [format, setFormat] = useState<ExportRequest['format']>('csv');
  const [period, setPeriod] = useState<number | 'custom'>(30);
  const [customRange, setCustomRange] = useState(() => getRecentRange(30));
  const range = period === 'custom' ? customRange : getRecentRange(period);
  const { backgroundExport } = flow;

  return (
    <StackScreen
      title={t('settings.export')}
      footer={
        <>
          <ErrorBanner error={flow.error} />
          {backgroundExport && (
            <ExportProgress
              backgroundExport={backgroundExport}
              isSharing={flow.isSharing}
              onShare={flow.share}
            />
          )}
          <Button
            label={t('exports.submit')}
            icon="download"
            variant={backgroundExport ? 'secondary' : 'primary'}
            isBusy={flow.isStarting}
            isDisabled={!isOnline}
            onPress={() => flow.start({ dataset, format, language, ...range })}
          />
        </>
      }
    >
      <OfflineBanner />
      <ChoiceField
        label={t('exports.dataset')}
        value={dataset}
        onChange={setDataset}
        options={[
          { value: 'patients', label: t('navigation.patients') },
          { value: 'screenings', label: t('progress.screeningsDone') },
          { value: 'referrals', label: t('navigation.referrals') },
          { value: 'tasks', label: t('settings.tasks') },
        ]}
      />
      <Field label={t('exports.period')}>
        <FilterChips<number | 'custom'>
          isStretched
          value={period}
          onChange={setPeriod}
          options={[
            ...RANGE_DAY_COUNTS.map((count) => ({ value: count, label: t('common.dayCount', { count }) })),
            { value: 'custom', label: t('exports.customPeriod') },
          ]}
        />
      </Field>
      {period === 'custom' && <DateRangeFields range={customRange} onChange={setCustomRange} />}
      <ChoiceField
        isStacked
        label={t('exports.format')}
        hint={format === 'csv' ? t('exports.privacyNote') : undefined}
        value={format}
        onChange={setFormat}
        options={[
          { value: 'csv', label: t('exports.csv'), description: t('exports.csvHint') },
          { value: 'pdf', label: t('exports.pdf'), description: t('exports.pdfHint') },
        ]}
      />
    </StackScreen>
  );
}

interface ExportProgressProps {
  backgroundExport: BackgroundExport;
  isSharing: boolean;
  onShare: () => void;
}

function ExportProgress({ backgroundExport, isSharing, onShare }: ExportProgressProps): ReactElement {
  const { t } = useTranslation();
  const { status, fileName, writtenRowCount: part, rowCount: total } = backgroundExport;
  const isReady = status === 'ready';
  return (
    <Card className="gap-2">
      <Text variant="strong" aria-live="polite">
        {t(isReady ? 'exports.ready' : 'exports.preparing')}
      </Text>
      <Text variant="secondary">{isReady ? fileName : t('common.fraction', { part, total })}</Text>
      {isReady ? (
        <Button label={t('common.share')} icon="share-2" isBusy={isSharing} onPress={onShare} />
      ) : (
        <ProgressBar label={t('exports.preparing')} fraction={part / Math.max(total, 1)} />
      )}
    </Card>
  );
}
