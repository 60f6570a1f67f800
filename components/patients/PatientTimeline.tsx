import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ReferralRow } from '@/components/referrals/ReferralRow';
import { TaskRow } from '@/components/tasks/TaskRow';
import { Button } from '@/components/ui/Button';
import { Card, ListCard } from '@/components/ui/Card';
import { IconCircle } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { QueryView } from '@/components/ui/QueryView';
import { Section } from '@/components/ui/Section';
import { StatusChip } from '@/components/ui/StatusChip';
import { Text } from '@/components/ui/Text';
import { useFormat } from '@/hooks/format';
import { useTimeline } from '@/hooks/patients';
import { useLocalizer } from '@/hooks/screenings';
import type { TimelineEntry } from '@/lib/patients/timeline';
import type { Screening } from '@/lib/records';
import { getTemplateLabel, summarizeScreening } from '@/lib/screenings/labels';

const INITIAL_ENTRY_COUNT = 6;
const ADDITIONAL_ENTRY_COUNT = 30;

export function PatientTimeline({ patientId }: { patientId: string }): ReactElement {
  const { t } = useTranslation();
  return (
    <Section title={t('patients.timeline')}>
      <QueryView query={useTimeline(patientId)}>{(entries) => <EntryList entries={entries} />}</QueryView>
    </Section>
  );
}

function EntryList({ entries }: { entries: TimelineEntry[] }): ReactElement {
  const { t } = useTranslation();
  const [visibleCount, setVisibleCount] = useState(INITIAL_ENTRY_COUNT);
  if (entries.length === 0) {
    return (
      <Card className="flex-row items-center gap-3">
        <IconCircle name="clock" />
        <Text variant="secondary" className="flex-1">
          {t('patients.timelineEmpty')}
        </Text>
      </Card>
    );
  }
  return (
    <ListCard>
      {entries.slice(0, visibleCount).map((entry) => (
        <EntryRow key={entry.id} entry={entry} />
      ))}
      {entries.length > visibleCount && (
        <Button
          label={t('patients.showMore')}
          variant="text"
          trailingIcon="chevron-down"
          onPress={() => setVisibleCount(visibleCount + ADDITIONAL_ENTRY_COUNT)}
        />
      )}
    </ListCard>
  );
}

function EntryRow({ entry }: { entry: TimelineEntry }): ReactElement {
  switch (entry.type) {
    case 'screening':
      return <ScreeningRow screening={entry.screening} />;
    case 'referral':
      return <ReferralRow referral={entry.referral} />;
    case 'task':
      return <TaskRow task={entry.task} />;
  }
}

function ScreeningRow({ screening }: { screening: Screening }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const localizer = useLocalizer();
  const { formatDay } = useFormat();
  const { id, templateId, performedAt, redFlags, enteredInError } = screening;
  const rowProps = {
    title: getTemplateLabel(t, templateId),
    onPress: () => navigation.navigate('ScreeningDetail', { screeningId: id }),
  };

  if (enteredInError) {
    return (
      <ListRow
        {...rowProps}
        details={[formatDay(performedAt)]}
        leading={<IconCircle name="clipboard" tone="neutral" />}
        status={<StatusChip label={t('screenings.enteredInError')} tone="neutral" icon="slash" />}
      />
    );
  }
  const hasRedFlag = redFlags.length > 0;
  return (
    <ListRow
      {...rowProps}
      details={[formatDay(performedAt), summarizeScreening(localizer, screening)]}
      leading={<IconCircle name="clipboard" tone={hasRedFlag ? 'danger' : 'primary'} />}
      status={
        hasRedFlag && (
          <StatusChip label={t('screenings.redFlagCount', { count: redFlags.length })} tone="danger" />
        )
      }
    />
  );
}
