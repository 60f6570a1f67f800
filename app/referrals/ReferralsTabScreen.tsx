import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { NewReferralButton, ReferralBrowser } from '@/components/referrals/ReferralBrowser';
import { SyncChip } from '@/components/sync/SyncChip';
import { TabScreen } from '@/components/ui/TabScreen';

export function ReferralsTabScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <TabScreen
      title={t('navigation.referrals')}
      action={<SyncChip isShort />}
      isScrollable={false}
      floatingButton={<NewReferralButton />}
    >
      <ReferralBrowser />
    </TabScreen>
  );
}
