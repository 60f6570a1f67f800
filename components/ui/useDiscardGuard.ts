import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useCallback, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { useConfirm } from './ConfirmDialog';

/**
 * Asks before the user leaves a form with unsaved changes, by any back button or gesture.
 * Call the returned function after saving, before navigating away.
 */
export function useDiscardGuard(hasUnsavedChanges: boolean): () => void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const isSavedRef = useRef(false);

  usePreventRemove(hasUnsavedChanges, async ({ data }) => {
    const mayLeave =
      isSavedRef.current ||
      (await confirm({
        title: t('common.discardTitle'),
        message: t('common.discardMessage'),
        confirmLabel: t('common.discard'),
        cancelLabel: t('common.keepEditing'),
        isDestructive: true,
      }));
    if (mayLeave) navigation.dispatch(data.action);
  });

  return useCallback(() => {
    isSavedRef.current = true;
  }, []);
}
