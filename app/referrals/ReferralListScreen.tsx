import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { NewReferralButton, ReferralBrowser } from '@/components/referrals/ReferralBrowser';
import { StackScreen } from '@/components/ui/StackScreen';

export function ReferralListScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <StackScreen
      title={t('navigation.referrals')}
      isScrollable={false}
      floatingButton={<NewReferralButton />}
    >
      <ReferralBrowser />
    </StackScreen>
  );
}
