import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { PatientRow } from '@/components/patients/PatientRow';
import { EmptyState } from '@/components/ui/EmptyState';
import { QueryList } from '@/components/ui/QueryList';
import { SearchField } from '@/components/ui/TextField';
import { usePatientList } from '@/hooks/patients';

interface PatientChecklistProps {
  assignedChwId: string;
  selectedIds: string[];
  onChange: (selectedIds: string[]) => void;
  header: ReactNode;
}

export function PatientChecklist({
  assignedChwId,
  selectedIds,
  onChange,
  header,
}: PatientChecklistProps): ReactElement {
  const { t } = useTranslation();
  const [search, setSearch] = useState('');
  return (
    <QueryList
      query={usePatientList({ search, assignedChwId })}
      header={
        <View className="gap-3 py-4">
          {header}
          <SearchField label={t('common.search')} value={search} onChange={setSearch} />
        </View>
      }
      renderItem={(patient) => {
        const isSelected = selectedIds.includes(patient.id);
        return (
          <PatientRow
            patient={patient}
            isMultiSelect
            isSelected={isSelected}
            onPress={() =>
              onChange(
                isSelected ? selectedIds.filter((id) => id !== patient.id) : [...selectedIds, patient.id],
              )
            }
          />
        );
      }}
      empty={<EmptyState icon="search" title={t('common.noMatches')} message={t('common.noMatchesHint')} />}
    />
  );
}
