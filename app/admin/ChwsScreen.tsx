import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { InviteSheet } from '@/components/chws/InviteSheet';
import { InviteRow, UserRow } from '@/components/chws/RosterRow';
import { Banner } from '@/components/ui/Banner';
import { CardList } from '@/components/ui/CardList';
import { EmptyState } from '@/components/ui/EmptyState';
import { FilterChips } from '@/components/ui/FilterChips';
import { FloatingButton } from '@/components/ui/FloatingButton';
import { QueryFallback } from '@/components/ui/QueryView';
import { StaleDataChip } from '@/components/ui/StaleDataChip';
import { TabScreen } from '@/components/ui/TabScreen';
import { SearchField } from '@/components/ui/TextField';
import { useFormat } from '@/hooks/format';
import { useServices } from '@/hooks/services';
import { useRoster } from '@/hooks/users';
import { joinDetails } from '@/lib/i18n/format';
import { filterRoster, isInvite, isUnsynced, type Invite, type RosterFilter } from '@/lib/users/roster';

const MIN_SEARCHABLE_COUNT = 10;

export function ChwsScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { clock } = useServices();
  const { formatNumber } = useFormat();
  const query = useRoster();
  const [filter, setFilter] = useState<RosterFilter>('all');
  const [searchText, setSearchText] = useState('');
  const [selectedInvite, setSelectedInvite] = useState<Invite>();

  const roster = query.data ?? [];
  const unsyncedCount = roster.filter((entry) => !isInvite(entry) && isUnsynced(entry, clock.now())).length;
  const inviteAction = {
    icon: 'user-plus',
    label: t('chws.invite'),
    onPress: () => navigation.navigate('InviteForm'),
  } as const;

  // The only entry is then the admin who is looking.
  if (roster.length <= 1) {
    return (
      <TabScreen title={t('navigation.chws')}>
        {query.data ? (
          <EmptyState
            icon="users"
            title={t('chws.empty')}
            message={t('chws.emptyHint')}
            action={inviteAction}
          />
        ) : (
          <QueryFallback query={query} />
        )}
      </TabScreen>
    );
  }

  return (
    <TabScreen
      title={t('navigation.chws')}
      isScrollable={false}
      floatingButton={<FloatingButton {...inviteAction} />}
    >
      <CardList
        header={
          <View className="gap-2 py-3">
            <StaleDataChip staleSince={query.staleSince} />
            {unsyncedCount > 0 && (
              <Banner
                tone="warning"
                icon="cloud-off"
                title={t('chws.unsynced', { count: unsyncedCount })}
                onPress={() => navigation.navigate('UnsyncedChws')}
              />
            )}
            {roster.length >= MIN_SEARCHABLE_COUNT && (
              <SearchField label={t('chws.searchLabel')} value={searchText} onChange={setSearchText} />
            )}
            <FilterChips
              value={filter}
              onChange={setFilter}
              options={[
                { value: 'all', label: joinDetails(t('common.all'), formatNumber(roster.length)) },
                { value: 'invited', label: t('chws.invited') },
                { value: 'inactive', label: t('common.inactive') },
              ]}
            />
          </View>
        }
        items={filterRoster(roster, filter, searchText)}
        getKey={(entry) => entry.id}
        renderItem={(entry) =>
          isInvite(entry) ? (
            <InviteRow invite={entry} onPress={() => setSelectedInvite(entry)} />
          ) : (
            <UserRow user={entry} />
          )
        }
        empty={<EmptyState icon="search" title={t('common.noMatches')} />}
      />
      {selectedInvite && <InviteSheet invite={selectedInvite} onClose={() => setSelectedInvite(undefined)} />}
    </TabScreen>
  );
}
