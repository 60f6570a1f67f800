import type { TFunction } from 'i18next';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ScreenProps } from '@/app/navigation/routes';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { ChoiceField } from '@/components/ui/ChoiceField';
import { QueryView } from '@/components/ui/QueryView';
import { StackScreen } from '@/components/ui/StackScreen';
import { useToast } from '@/components/ui/Toast';
import { useFormat } from '@/hooks/format';
import { useLocalWrite } from '@/hooks/localData';
import { usePatientConflict } from '@/hooks/sync';
import { useToday } from '@/hooks/today';
import { joinDetails } from '@/lib/i18n/format';
import type { PatientDetailName } from '@/lib/patients/details';
import { describeAge, getFullName, getSexLabel } from '@/lib/patients/labels';
import type { Patient } from '@/lib/records';
import { resolvePatientConflict, type PatientConflict } from '@/lib/sync/refusedItems';

function getDetailLabel(t: TFunction, name: PatientDetailName): string {
  if (name === 'area') return t('common.area');
  return name === 'active' ? t('common.patient') : t(`patients.${name}`);
}

export function PatientConflictScreen({ navigation, route }: ScreenProps<'PatientConflict'>): ReactElement {
  const { t } = useTranslation();
  const { formatFullDate } = useFormat();
  const today = useToday();
  const showToast = useToast();
  const query = usePatientConflict(route.params.patientId);
  const [choices, setChoices] = useState<Partial<Record<PatientDetailName, boolean>>>({});
  const conflict = query.data;

  function isOwnValueChosen({ editedDetails }: PatientConflict, name: PatientDetailName): boolean {
    return choices[name] ?? editedDetails.includes(name);
  }

  const resolution = useLocalWrite((workspace, resolved: PatientConflict) => {
    const ownDetails = resolved.differentDetails.filter((name) => isOwnValueChosen(resolved, name));
    return resolvePatientConflict(workspace, resolved.itemId, ownDetails);
  });

  function describeDetail(patient: Patient, name: PatientDetailName): string {
    switch (name) {
      case 'sex':
        return getSexLabel(t, patient.sex);
      case 'age':
        return joinDetails(describeAge(t, patient, today), patient.dob && formatFullDate(patient.dob));
      case 'active':
        return t(patient.active ? 'common.active' : 'common.inactive');
      default:
        return patient[name] ?? t('sync.emptyValue');
    }
  }

  function leaveScreen(): void {
    showToast({ message: t('common.saved') });
    navigation.goBack();
  }

  return (
    <StackScreen
      title={t('sync.conflictTitle')}
      subtitle={conflict ? getFullName(conflict.current) : undefined}
      footer={
        conflict && (
          <Button
            label={t('common.save')}
            isBusy={resolution.isSaving}
            onPress={() => resolution.save(conflict, leaveScreen)}
          />
        )
      }
    >
      <QueryView query={query}>
        {(loaded) => (
          <>
            <Banner
              tone="warning"
              icon="git-merge"
              title={t(loaded.differentDetails.length > 0 ? 'sync.conflictHint' : 'sync.conflictSame')}
            />
            {loaded.differentDetails.map((name) => (
              <ChoiceField
                key={name}
                isStacked
                label={getDetailLabel(t, name)}
                options={[
                  { value: true, label: describeDetail(loaded.mine, name), description: t('sync.yourValue') },
                  {
                    value: false,
                    label: describeDetail(loaded.current, name),
                    description: t('sync.currentValue'),
                  },
                ]}
                value={isOwnValueChosen(loaded, name)}
                onChange={(isOwnValue) => setChoices({ ...choices, [name]: isOwnValue })}
              />
            ))}
          </>
        )}
      </QueryView>
    </StackScreen>
  );
}
