import { clsx } from 'clsx';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useFormat } from '@/hooks/format';
import { useMemberName } from '@/hooks/members';
import { joinDetails } from '@/lib/i18n/format';
import type { Referral, ReferralStatus } from '@/lib/records';

const REMAINING_STATUSES: Partial<Record<ReferralStatus, ReferralStatus[]>> = {
  open: ['received', 'completed'],
  received: ['completed'],
};

const MARKERS = {
  reached: { className: 'bg-primary', icon: 'check', color: 'surface' },
  cancelled: { className: 'bg-neutral', icon: 'x', color: 'surface' },
  remaining: { className: 'bg-neutral-subtle', icon: 'circle', color: 'text-muted' },
} as const;

/** The steps taken, then the steps that remain. */
export function ReferralHistory({ referral }: { referral: Referral }): ReactElement {
  const { t } = useTranslation();
  const { formatDateTime } = useFormat();
  const getMemberName = useMemberName();
  const remainingStatuses = REMAINING_STATUSES[referral.status] ?? [];
  return (
    <Card>
      {referral.history.map(({ status, by, at, note }, index) => (
        <Step
          key={index}
          marker={status === 'cancelled' ? 'cancelled' : 'reached'}
          isLast={index === referral.history.length - 1 && remainingStatuses.length === 0}
        >
          <Text variant="strong">
            {t(status === 'open' ? 'referrals.opened' : `referrals.statuses.${status}`)}
          </Text>
          <Text variant="secondary">{joinDetails(getMemberName(by), formatDateTime(at))}</Text>
          {note ? <Text className="mt-1">{note}</Text> : null}
        </Step>
      ))}
      {remainingStatuses.map((status) => (
        <Step key={status} marker="remaining" isLast={status === 'completed'}>
          <Text variant="strong" color="text-muted">
            {t(`referrals.statuses.${status}`)}
          </Text>
        </Step>
      ))}
    </Card>
  );
}

interface StepProps {
  marker: keyof typeof MARKERS;
  isLast: boolean;
  children: ReactNode;
}

function Step({ marker, isLast, children }: StepProps): ReactElement {
  const { className, icon, color } = MARKERS[marker];
  return (
    // A screen reader skips the remaining steps, which it would announce as if they had happened.
    <View aria-hidden={marker === 'remaining'} className="flex-row gap-3">
      <View className="items-center">
        <View className={clsx('h-7 w-7 items-center justify-center rounded-full', className)}>
          <Icon name={icon} size={16} color={color} />
        </View>
        {!isLast && <View className="w-0.5 flex-1 bg-border" />}
      </View>
      <View className={clsx('flex-1 pt-0.5', !isLast && 'pb-4')}>{children}</View>
    </View>
  );
}
