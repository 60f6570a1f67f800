import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { FloatingButton } from '@/components/ui/FloatingButton';
import { useHasNoPatients } from '@/hooks/patients';

/** Hidden while the list is empty, because the empty state has its own button. */
export function RegisterButton({
  assignedChwId,
  onPress,
}: {
  assignedChwId?: string;
  onPress: () => void;
}): ReactNode {
  const { t } = useTranslation();
  if (useHasNoPatients(assignedChwId)) return null;
  return <FloatingButton icon="user-plus" label={t('patients.register')} onPress={onPress} />;
}
