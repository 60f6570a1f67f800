import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import { useIsLargeOrganization } from '@/hooks/directory';
import { useIsOnline } from '@/hooks/network';

/** Explains why a large organization's list is incomplete while offline. */
export function PartialListBanner(): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  if (!useIsLargeOrganization() || isOnline) return null;
  return (
    <Banner
      tone="neutral"
      icon="cloud-off"
      title={t('common.needsConnection')}
      message={t('patients.partialList')}
    />
  );
}
