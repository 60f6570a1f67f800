import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListCard } from '@/components/ui/Card';
import { IconCircle } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { useFacilities } from '@/hooks/facilities';
import { useMembers } from '@/hooks/members';
import { useSyncStatus } from '@/hooks/sync';

/** What a new organization still lacks before its CHWs can work. */
export function SetupSteps(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isLoaded, firstSync } = useSyncStatus();
  const needsFacility = useFacilities().data?.length === 0;
  const needsChw = useMembers().data?.every(({ role }) => role !== 'chw');
  if (!isLoaded || firstSync || !(needsFacility || needsChw)) return null;
  return (
    <Section title={t('dashboard.getStarted')}>
      <ListCard>
        {needsFacility && (
          <ListRow
            title={t('referrals.addFacility')}
            details={[t('dashboard.addFacilityHint')]}
            leading={<IconCircle name="map-pin" />}
            onPress={() => navigation.navigate('FacilityForm')}
          />
        )}
        {needsChw && (
          <ListRow
            title={t('chws.invite')}
            details={[t('dashboard.inviteHint')]}
            leading={<IconCircle name="user-plus" />}
            onPress={() => navigation.navigate('InviteForm')}
          />
        )}
      </ListCard>
    </Section>
  );
}
