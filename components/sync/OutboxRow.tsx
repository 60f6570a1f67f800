import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ENTITY_ICONS } from '@/components/ui/entityIcons';
import { IconCircle } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { useFormat } from '@/hooks/format';
import { describeErrorCode } from '@/lib/i18n/errors';
import { joinDetails } from '@/lib/i18n/format';
import type { OutboxEntry, RefusedEntry } from '@/lib/sync/outboxQueries';

export function getEntryTitle(t: TFunction, entry: OutboxEntry): string {
  if (entry.entityType === 'facility') return entry.record.name;
  const taskTitle = entry.entityType === 'task' ? entry.record.title : '';
  return entry.patientName ?? (taskTitle || t(`sync.entity.${entry.entityType}`));
}

/** A refused field says more than "not valid", so its code is preferred. */
export function describeRefusal(t: TFunction, { refusal }: RefusedEntry): string {
  return describeErrorCode(t, Object.values(refusal.fields)[0] ?? refusal.code ?? 'unknown');
}

export function OutboxRow({
  entry,
  onPress,
}: {
  entry: OutboxEntry | RefusedEntry;
  onPress?: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const { formatDateTime } = useFormat();
  const isRefused = 'refusal' in entry;
  return (
    <ListRow
      title={getEntryTitle(t, entry)}
      details={[
        joinDetails(t(`sync.entity.${entry.entityType}`), t(`sync.action.${entry.action}`)),
        isRefused ? describeRefusal(t, entry) : formatDateTime(entry.updatedAt),
      ]}
      leading={<IconCircle name={ENTITY_ICONS[entry.entityType]} tone={isRefused ? 'warning' : 'neutral'} />}
      onPress={onPress}
    />
  );
}
