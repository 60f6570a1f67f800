import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Avatar } from '@/components/ui/Avatar';
import { IconCircle } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { StatusChip } from '@/components/ui/StatusChip';
import { Text } from '@/components/ui/Text';
import { useFormat } from '@/hooks/format';
import { useServices } from '@/hooks/services';
import { joinDetails } from '@/lib/i18n/format';
import { describeLastSync } from '@/lib/users/labels';
import { isUnsynced, type Invite, type ManagedUser } from '@/lib/users/roster';

export function UserStatusChip({ user }: { user: ManagedUser }): ReactElement {
  const { t } = useTranslation();
  if (user.status !== 'active')
    return <StatusChip tone="neutral" icon="user-x" label={t('common.inactive')} />;
  if (user.role === 'admin') return <StatusChip tone="info" icon="shield" label={t('common.role.admin')} />;
  return <StatusChip tone="primary" icon="check" label={t('common.active')} />;
}

export function UserRow({ user }: { user: ManagedUser }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { clock } = useServices();
  const { formatTimeAgo } = useFormat();
  const isActive = user.status === 'active';
  const isLate = isUnsynced(user, clock.now());
  const hasCaseload = user.role === 'chw' || user.activePatientCount > 0;
  return (
    <ListRow
      title={user.fullName}
      details={[
        joinDetails(user.area, hasCaseload && t('chws.patientCount', { count: user.activePatientCount })),
      ]}
      leading={<Avatar name={user.fullName} tone={isActive ? 'primary' : 'neutral'} />}
      status={<UserStatusChip user={user} />}
      onPress={() => navigation.navigate('ChwDetail', { userId: user.id })}
    >
      {isActive && (
        <Text variant={isLate ? 'label' : 'secondary'} color={isLate ? 'warning' : undefined}>
          {describeLastSync(t, formatTimeAgo, user.lastSyncedAt)}
        </Text>
      )}
    </ListRow>
  );
}

export function InviteRow({ invite, onPress }: { invite: Invite; onPress: () => void }): ReactElement {
  const { t } = useTranslation();
  const { clock } = useServices();
  const { formatShortDate } = useFormat();
  const isExpired = Date.parse(invite.expiresAt) <= clock.now().getTime();
  const tone = isExpired ? 'warning' : 'info';
  return (
    <ListRow
      title={invite.fullName}
      details={[invite.area, !isExpired && t('chws.validUntil', { date: formatShortDate(invite.expiresAt) })]}
      leading={<IconCircle name="mail" tone={tone} />}
      status={<StatusChip tone={tone} icon="clock" label={t(isExpired ? 'chws.expired' : 'chws.invited')} />}
      onPress={onPress}
    />
  );
}
