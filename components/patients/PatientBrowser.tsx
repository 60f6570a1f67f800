import { clsx } from 'clsx';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useDebounce } from 'use-debounce';

import { FirstSyncGate } from '@/components/sync/FirstSyncGate';
import { EmptyState } from '@/components/ui/EmptyState';
import { FilterChips } from '@/components/ui/FilterChips';
import { QueryList } from '@/components/ui/QueryList';
import { SearchField } from '@/components/ui/TextField';
import { useFormat } from '@/hooks/format';
import { useHasNoPatients, usePatientCounts, usePatientList } from '@/hooks/patients';
import { joinDetails } from '@/lib/i18n/format';
import type { Patient } from '@/lib/records';

import { PartialListBanner } from './PartialListBanner';
import { PatientRow } from './PatientRow';

const SEARCH_DELAY_MS = 150;

interface PatientBrowserProps {
  onSelect: (patient: Patient) => void;
  /** Offered when there are no patients. */
  onRegister?: () => void;
  assignedChwId?: string;
  /** Without the filter, only active patients are listed. */
  hasStatusFilter?: boolean;
  autoFocus?: boolean;
  /** Shown between the search field and the list. */
  children?: ReactNode;
}

/** A searchable, virtualized list of patients. Its screen sets `isScrollable={false}`. */
export function PatientBrowser(props: PatientBrowserProps): ReactElement {
  const { t } = useTranslation();
  const { assignedChwId, onRegister } = props;
  if (!useHasNoPatients(assignedChwId)) return <SearchableList {...props} />;
  return (
    <ScrollView contentContainerClassName="grow justify-center p-4">
      <FirstSyncGate>
        <EmptyState
          icon="users"
          title={t('patients.emptyTitle')}
          message={t('patients.emptyMessage')}
          action={
            onRegister && { label: t('patients.registerFirst'), icon: 'user-plus', onPress: onRegister }
          }
        />
      </FirstSyncGate>
    </ScrollView>
  );
}

function SearchableList({
  onSelect,
  assignedChwId,
  hasStatusFilter,
  autoFocus,
  children,
}: PatientBrowserProps): ReactElement {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const [search] = useDebounce(searchText.trim(), SEARCH_DELAY_MS);
  const [active, setActive] = useState(true);
  const list = usePatientList({ search, active, assignedChwId });
  return (
    <>
      <View className={clsx('gap-1.5 px-4 pt-4', hasStatusFilter ? 'pb-2' : 'pb-3')}>
        <SearchField
          label={t('patients.search')}
          value={searchText}
          onChange={setSearchText}
          autoFocus={autoFocus}
        />
        {hasStatusFilter && (
          <StatusFilter search={search} assignedChwId={assignedChwId} value={active} onChange={setActive} />
        )}
        {children}
        <PartialListBanner />
      </View>
      <QueryList
        // A new key scrolls the new results to the top.
        key={`${active}/${search}`}
        query={list}
        renderItem={(patient) => <PatientRow patient={patient} onPress={() => onSelect(patient)} />}
        empty={<NoResults search={search} active={active} />}
      />
    </>
  );
}

interface StatusFilterProps {
  search: string;
  assignedChwId: string | undefined;
  value: boolean;
  onChange: (active: boolean) => void;
}

/** The counts follow the search, so a match under the other filter is visible. */
function StatusFilter({ search, assignedChwId, value, onChange }: StatusFilterProps): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useFormat();
  const counts = usePatientCounts(assignedChwId, search);
  const options = [
    { value: true, label: joinDetails(t('common.active'), counts && formatNumber(counts.active)) },
    { value: false, label: joinDetails(t('common.inactive'), counts && formatNumber(counts.inactive)) },
  ];
  return <FilterChips options={options} value={value} onChange={onChange} />;
}

function NoResults({ search, active }: { search: string; active: boolean }): ReactElement {
  const { t } = useTranslation();
  return (
    <FirstSyncGate>
      {search ? (
        <EmptyState icon="search" title={t('common.noMatches')} message={t('common.noMatchesHint')} />
      ) : (
        <EmptyState icon="users" title={t(active ? 'patients.noActive' : 'patients.noInactive')} />
      )}
    </FirstSyncGate>
  );
}
