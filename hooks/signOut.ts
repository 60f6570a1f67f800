import { useTranslation } from 'react-i18next';

import { useConfirm } from '@/components/ui/ConfirmDialog';
import { countUnsyncedRecords } from '@/lib/sync/status';
import { useAppDispatch } from '@/store/hooks';
import { clearSession } from '@/store/sessionSlice';

import { useUserSession } from './session';

/** Returns a function that names the consequence, and signs out if the user agrees. */
export function useSignOut(): () => Promise<void> {
  const { t } = useTranslation();
  const session = useUserSession();
  const confirm = useConfirm();
  const dispatch = useAppDispatch();

  return async () => {
    const count = await countUnsyncedRecords(session.workspace.database);
    const isConfirmed = await confirm({
      title: t('settings.signOutTitle'),
      message: count > 0 ? t('settings.signOutUnsynced', { count }) : t('settings.signOutMessage'),
      confirmLabel: t('settings.signOut'),
      isDestructive: count > 0,
    });
    if (!isConfirmed) return;
    const signingOut = session.signOut();
    dispatch(clearSession());
    await signingOut;
  };
}
