import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { useConfirm } from '@/components/ui/ConfirmDialog';
import { ErrorBanner } from '@/components/ui/ErrorBanner';
import { OfflineBanner } from '@/components/ui/OfflineBanner';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useIsOnline } from '@/hooks/network';
import { useInviteActions } from '@/hooks/users';
import type { Invite, IssuedInvite } from '@/lib/users/roster';

export function InviteSheet({ invite, onClose }: { invite: Invite; onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const isOnline = useIsOnline();
  const { resend, revoke } = useInviteActions(invite.id);

  function showNewCode(issuedInvite: IssuedInvite): void {
    onClose();
    navigation.navigate('InviteCode', { invite: issuedInvite });
  }

  async function confirmRevocation(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('chws.revoke'),
      message: t('chws.revokeMessage', { name: invite.fullName }),
      confirmLabel: t('chws.revoke'),
      isDestructive: true,
    });
    if (isConfirmed) revoke.mutate(undefined, { onSuccess: onClose });
  }

  return (
    <Sheet isOpen title={invite.fullName} onClose={onClose}>
      <Text color="text-muted">{invite.email}</Text>
      <OfflineBanner />
      <ErrorBanner error={resend.error ?? revoke.error} />
      <Button
        label={t('chws.resend')}
        icon="send"
        isBusy={resend.isPending}
        isDisabled={!isOnline}
        onPress={() => resend.mutate(undefined, { onSuccess: showNewCode })}
      />
      <Button
        label={t('chws.revoke')}
        variant="dangerText"
        isBusy={revoke.isPending}
        isDisabled={!isOnline}
        onPress={confirmRevocation}
      />
    </Sheet>
  );
}
