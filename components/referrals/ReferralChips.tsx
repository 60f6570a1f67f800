import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { IconName } from '@/components/ui/Icon';
import { StatusChip } from '@/components/ui/StatusChip';
import type { Tone } from '@/components/ui/tones';
import type { ReferralStatus, Urgency } from '@/lib/records';

interface Appearance {
  tone: Tone;
  icon: IconName;
}

const URGENCY_APPEARANCES: Record<Urgency, Appearance> = {
  routine: { tone: 'neutral', icon: 'calendar' },
  urgent: { tone: 'warning', icon: 'clock' },
  emergency: { tone: 'danger', icon: 'alert-triangle' },
};

export const STATUS_APPEARANCES: Record<ReferralStatus, Appearance> = {
  open: { tone: 'info', icon: 'send' },
  received: { tone: 'info', icon: 'inbox' },
  completed: { tone: 'primary', icon: 'check' },
  cancelled: { tone: 'neutral', icon: 'x' },
};

export function UrgencyChip({ urgency }: { urgency: Urgency }): ReactElement {
  const { t } = useTranslation();
  return <StatusChip label={t(`common.urgency.${urgency}`)} {...URGENCY_APPEARANCES[urgency]} />;
}

export function ReferralStatusChip({ status }: { status: ReferralStatus }): ReactElement {
  const { t } = useTranslation();
  return <StatusChip label={t(`referrals.statuses.${status}`)} {...STATUS_APPEARANCES[status]} />;
}

export function IncomingChip(): ReactElement {
  const { t } = useTranslation();
  return <StatusChip label={t('referrals.incoming')} tone="primary" icon="log-in" />;
}
