import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { FloatingButton } from '@/components/ui/FloatingButton';
import { useHasNoPatients } from '@/hooks/patients';
import { useSyncStatus } from '@/hooks/sync';

/** Hidden while the empty state shows, which has its own button. */
export function RegisterButton({
  assignedChwId,
  onPress,
}: {
  assignedChwId?: string;
  onPress: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const { firstSync } = useSyncStatus();
  if (useHasNoPatients(assignedChwId) && firstSync === null) return null;
  return <FloatingButton icon="user-plus" label={t('patients.register')} onPress={onPress} />;
}
