import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { LanguageRow } from '@/components/settings/LanguageRow';
import { useSyncSummary } from '@/components/sync/useSyncSummary';
import { Avatar } from '@/components/ui/Avatar';
import { Button } from '@/components/ui/Button';
import { ListCard } from '@/components/ui/Card';
import { IconCircle } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { TabScreen } from '@/components/ui/TabScreen';
import { Text } from '@/components/ui/Text';
import { useAccount, useIsAdmin } from '@/hooks/account';
import { useHasPin } from '@/hooks/pin';
import { useSignOut } from '@/hooks/signOut';
import { describeMember } from '@/lib/members/labels';

const ADMIN_LINKS = [
  { route: 'PatientList', icon: 'users', labelKey: 'navigation.patients' },
  { route: 'ReferralList', icon: 'send', labelKey: 'navigation.referrals' },
  { route: 'TaskList', icon: 'check-square', labelKey: 'settings.tasks' },
  { route: 'FacilityList', icon: 'map-pin', labelKey: 'settings.facilities' },
  { route: 'Export', icon: 'download', labelKey: 'settings.export' },
] as const;

const CHW_LINKS = [
  { route: 'MyProgress', icon: 'trending-up', labelKey: 'settings.myProgress' },
  { route: 'TaskList', icon: 'check-square', labelKey: 'settings.tasks' },
] as const;

export function MoreScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { user, organization } = useAccount();
  const links = useIsAdmin() ? ADMIN_LINKS : CHW_LINKS;
  const syncSummary = useSyncSummary();
  const hasPin = useHasPin();
  const signOut = useSignOut();

  return (
    <TabScreen title={t('navigation.more')}>
      <ListCard>
        <ListRow
          title={user.fullName}
          details={[describeMember(t, user), organization.name]}
          leading={<Avatar name={user.fullName} />}
          onPress={() => navigation.navigate('Profile')}
        />
        <Text variant="secondary" className="px-2 py-2 text-center">
          {user.email}
        </Text>
      </ListCard>
      <ListCard>
        {links.map(({ route, icon, labelKey }) => (
          <ListRow
            key={route}
            title={t(labelKey)}
            leading={<IconCircle name={icon} />}
            onPress={() => navigation.navigate(route)}
          />
        ))}
      </ListCard>
      <Section title={t('settings.thisPhone')}>
        <ListCard>
          <LanguageRow />
          <ListRow
            title={t('sync.title')}
            details={[syncSummary.label]}
            leading={<IconCircle name="refresh-cw" tone={syncSummary.tone} />}
            onPress={() => navigation.navigate('Sync')}
          />
          <ListRow
            title={t('lock.title')}
            details={[t(hasPin ? 'lock.on' : 'lock.off')]}
            leading={<IconCircle name="lock" />}
            onPress={() => navigation.navigate('Pin')}
          />
        </ListCard>
      </Section>
      <Button label={t('settings.signOut')} icon="log-out" variant="secondary" onPress={signOut} />
    </TabScreen>
  );
}
