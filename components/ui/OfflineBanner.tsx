import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsOnline } from '@/hooks/network';

import { Banner } from './Banner';

/** For a screen whose action needs the server. Shows nothing while online. */
export function OfflineBanner(): ReactNode {
  const { t } = useTranslation();
  if (useIsOnline()) return null;
  return (
    <Banner
      tone="neutral"
      icon="cloud-off"
      title={t('common.needsConnection')}
      message={t('common.connectToContinue')}
    />
  );
}
