import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import { useSyncStatus } from '@/hooks/sync';

export function ClockWarning(): ReactNode {
  const { t } = useTranslation();
  if (!useSyncStatus().hasClockWarning) return null;
  return (
    <Banner tone="warning" icon="clock" title={t('sync.clockWarning')} message={t('sync.clockWarningHint')} />
  );
}
