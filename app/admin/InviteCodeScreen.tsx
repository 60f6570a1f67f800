import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ScreenProps } from '@/app/navigation/routes';
import { CodeCard } from '@/components/chws/CodeCard';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { StackScreen } from '@/components/ui/StackScreen';
import { useAccount } from '@/hooks/account';
import { useServices } from '@/hooks/services';

export function InviteCodeScreen({ navigation, route }: ScreenProps<'InviteCode'>): ReactElement {
  const { t } = useTranslation();
  const { sharing } = useServices();
  const { organization } = useAccount();
  const { fullName, email, code, expiresAt, mailQueued } = route.params.invite;
  const message = t('chws.inviteMessage', { organization: organization.name, code });
  return (
    <StackScreen
      title={t('auth.inviteCode')}
      subtitle={fullName}
      footer={
        <>
          <Button label={t('chws.shareCode')} icon="share-2" onPress={() => sharing.shareText(message)} />
          <Button label={t('common.done')} variant="secondary" onPress={navigation.goBack} />
        </>
      }
    >
      <CodeCard code={code} expiresAt={expiresAt} />
      <Banner
        tone={mailQueued ? 'info' : 'warning'}
        icon="mail"
        title={mailQueued ? t('chws.mailSent', { email }) : t('chws.mailFailed')}
      />
    </StackScreen>
  );
}
