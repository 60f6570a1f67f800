import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { ScreenProps } from '@/app/navigation/routes';
import { FirstSyncGate } from '@/components/sync/FirstSyncGate';
import { CardList } from '@/components/ui/CardList';
import { EmptyState } from '@/components/ui/EmptyState';
import { FloatingButton } from '@/components/ui/FloatingButton';
import { IconCircle } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { QueryFallback } from '@/components/ui/QueryView';
import { StackScreen } from '@/components/ui/StackScreen';
import { StatusChip } from '@/components/ui/StatusChip';
import { useFacilities } from '@/hooks/facilities';
import { describeFacility } from '@/lib/facilities/labels';

export function FacilityListScreen({ navigation }: ScreenProps<'FacilityList'>): ReactElement {
  const { t } = useTranslation();
  const query = useFacilities();
  const facilities = [...(query.data ?? [])].sort(
    (first, second) => Number(first.archived) - Number(second.archived),
  );
  const addAction = {
    icon: 'plus',
    label: t('referrals.addFacility'),
    onPress: () => navigation.navigate('FacilityForm'),
  } as const;

  return (
    <StackScreen
      title={t('settings.facilities')}
      isScrollable={false}
      floatingButton={facilities.length > 0 && <FloatingButton {...addAction} />}
    >
      <CardList
        header={<View className="h-4" />}
        items={facilities}
        getKey={(facility) => facility.id}
        renderItem={(facility) => (
          <ListRow
            title={facility.name}
            details={[describeFacility(t, facility)]}
            leading={<IconCircle name="map-pin" tone={facility.archived ? 'neutral' : 'primary'} />}
            status={
              facility.archived && (
                <StatusChip tone="neutral" icon="archive" label={t('facilities.archived')} />
              )
            }
            onPress={() => navigation.navigate('FacilityForm', { facilityId: facility.id })}
          />
        )}
        empty={
          query.data ? (
            <FirstSyncGate>
              <EmptyState
                icon="map-pin"
                title={t('facilities.empty')}
                message={t('facilities.emptyHint')}
                action={addAction}
              />
            </FirstSyncGate>
          ) : (
            <QueryFallback query={query} />
          )
        }
      />
    </StackScreen>
  );
}
