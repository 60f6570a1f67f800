import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { ListCard } from '@/components/ui/Card';
import { ErrorBanner } from '@/components/ui/ErrorBanner';
import { IconCircle } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { OfflineBanner } from '@/components/ui/OfflineBanner';
import { Section } from '@/components/ui/Section';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useAccountActions } from '@/hooks/accountActions';
import { useIsOnline } from '@/hooks/network';
import { useResetCodeCreation } from '@/hooks/users';
import type { ManagedUser } from '@/lib/users/roster';

import { CodeCard } from './CodeCard';

export function AccountSection({ user }: { user: ManagedUser }): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const actions = useAccountActions(user.id);
  const resetCode = useResetCodeCreation(user.id);
  const isActive = user.status === 'active';

  return (
    <Section title={t('settings.account')}>
      <OfflineBanner />
      <ErrorBanner error={resetCode.error} />
      {isOnline && isActive && (
        <>
          <ListCard>
            <ListRow
              title={t('chws.resetCode')}
              leading={<IconCircle name="key" />}
              onPress={resetCode.mutate}
            />
            <ListRow
              title={t('chws.revokeSessions')}
              leading={<IconCircle name="smartphone" />}
              onPress={() => actions.revokeSessions(user)}
            />
            <ListRow
              title={t(user.role === 'chw' ? 'chws.makeAdmin' : 'chws.makeChw')}
              leading={<IconCircle name="shield" />}
              onPress={() => actions.toggleRole(user)}
            />
          </ListCard>
          <Button
            label={t('chws.deactivate')}
            variant="dangerText"
            onPress={() => actions.deactivate(user)}
          />
        </>
      )}
      {isOnline && !isActive && (
        <Button label={t('chws.reactivate')} icon="user-check" onPress={actions.reactivate} />
      )}
      {resetCode.data && (
        <Sheet isOpen title={t('auth.resetCode')} onClose={resetCode.reset}>
          <CodeCard {...resetCode.data} />
          <Text color="text-muted">{t('chws.resetCodeHint', { name: user.fullName })}</Text>
        </Sheet>
      )}
    </Section>
  );
}
