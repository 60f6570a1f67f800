import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useConfirm } from '@/components/ui/ConfirmDialog';
import { useToast } from '@/components/ui/Toast';
import { describeError } from '@/lib/i18n/errors';
import { describeLastSync } from '@/lib/users/labels';
import type { ManagedUser } from '@/lib/users/roster';

import { useFormat } from './format';
import { useAccountChange, type AccountChange } from './users';

interface AccountActions {
  /** Leads into reassignment while the user has patients. */
  deactivate(user: ManagedUser): Promise<void>;
  /** For a user whose patients have just been reassigned. */
  confirmDeactivation(user: ManagedUser): Promise<void>;
  reactivate(): Promise<void>;
  toggleRole(user: ManagedUser): Promise<void>;
  revokeSessions(user: ManagedUser): Promise<void>;
}

/** An admin's changes to an account. Each names its consequence first, and reports its outcome as a toast. */
export function useAccountActions(userId: string): AccountActions {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const showToast = useToast();
  const { formatTimeAgo } = useFormat();
  const accountChange = useAccountChange(userId);

  function applyChange(change: AccountChange): Promise<void> {
    return accountChange.mutateAsync(change).then(
      () => showToast({ message: t('common.saved') }),
      (error) => showToast({ message: describeError(t, error), isError: true }),
    );
  }

  async function confirmDeactivation(user: ManagedUser): Promise<void> {
    const isConfirmed = await confirm({
      title: t('chws.deactivateTitle', { name: user.fullName }),
      message: `${t('chws.deactivateMessage')}\n\n${describeLastSync(t, formatTimeAgo, user.lastSyncedAt)}`,
      confirmLabel: t('chws.deactivate'),
      isDestructive: true,
    });
    if (isConfirmed) await applyChange('deactivate');
  }

  return {
    confirmDeactivation,
    async deactivate(user) {
      if (user.assignedPatientCount === 0) return confirmDeactivation(user);
      const isConfirmed = await confirm({
        title: t('chws.reassignFirst'),
        message: t('chws.reassignFirstMessage', { name: user.fullName, count: user.assignedPatientCount }),
        confirmLabel: t('chws.reassign'),
      });
      if (isConfirmed) navigation.navigate('ReassignPatients', { userId, isDeactivating: true });
    },
    reactivate: () => applyChange('reactivate'),
    async toggleRole({ role, fullName: name }) {
      const isPromotion = role === 'chw';
      const label = t(isPromotion ? 'chws.makeAdmin' : 'chws.makeChw');
      const message = t(isPromotion ? 'chws.makeAdminMessage' : 'chws.makeChwMessage', { name });
      if (await confirm({ title: label, message, confirmLabel: label }))
        await applyChange(isPromotion ? 'admin' : 'chw');
    },
    async revokeSessions({ fullName: name }) {
      const label = t('chws.revokeSessions');
      const message = t('chws.revokeSessionsMessage', { name });
      if (await confirm({ title: label, message, confirmLabel: label })) await applyChange('revoke-sessions');
    },
  };
}
