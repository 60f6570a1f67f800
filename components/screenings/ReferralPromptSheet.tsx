import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { StatusChip } from '@/components/ui/StatusChip';
import { Text } from '@/components/ui/Text';
import { useFormat } from '@/hooks/format';
import { useToday } from '@/hooks/today';
import { getFollowUpDueDate } from '@/lib/referrals/rules';
import type { Evaluation } from '@/lib/screenings/evaluate';
import { isRedFlag } from '@/lib/screenings/findings';
import type { ScreeningTemplate, Urgency } from '@/lib/screenings/types';

import { FindingList } from './FindingList';

interface ReferralPromptSheetProps {
  template: ScreeningTemplate;
  evaluation: Evaluation;
  urgency: Urgency;
  onRefer: () => void;
  onClose: () => void;
}

export function ReferralPromptSheet({
  template,
  evaluation,
  urgency,
  onRefer,
  onClose,
}: ReferralPromptSheetProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const followUpDate = getFollowUpDueDate(urgency, useToday());
  return (
    <Sheet
      isOpen
      title={t('screenings.referralPrompt')}
      badge={<StatusChip tone="primary" icon="check" label={t('screenings.saved')} />}
      onClose={onClose}
    >
      <FindingList
        template={template}
        findings={evaluation.findings.filter(isRedFlag)}
        values={evaluation.values}
      />
      <Text variant="strong">{t(`screenings.advice.${urgency}`)}</Text>
      <Text variant="secondary">{t('referrals.followUpNotice', { date: formatDate(followUpDate) })}</Text>
      <Button icon="send" label={t('referrals.create')} onPress={onRefer} />
      <Button variant="secondary" label={t('common.notNow')} onPress={onClose} />
    </Sheet>
  );
}
