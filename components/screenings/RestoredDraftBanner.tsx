import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { useConfirm } from '@/components/ui/ConfirmDialog';
import { useFormat } from '@/hooks/format';
import type { CalendarDate } from '@/lib/dates';

interface RestoredDraftBannerProps {
  visitDate: CalendarDate;
  onDiscard: () => void;
}

export function RestoredDraftBanner({ visitDate, onDiscard }: RestoredDraftBannerProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const confirm = useConfirm();

  async function confirmDiscard(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('common.discardTitle'),
      message: t('common.discardMessage'),
      confirmLabel: t('common.discard'),
      cancelLabel: t('common.keepEditing'),
      isDestructive: true,
    });
    if (isConfirmed) onDiscard();
  }

  return (
    <Banner tone="info" icon="edit-3" title={t('screenings.draftRestored', { date: formatDate(visitDate) })}>
      <Button
        variant="secondary"
        icon="rotate-ccw"
        label={t('screenings.startAgain')}
        onPress={confirmDiscard}
      />
    </Banner>
  );
}
