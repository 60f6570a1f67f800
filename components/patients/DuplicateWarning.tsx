import { useMemo, useState, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { useAnnouncement } from '@/components/ui/useAnnouncement';
import { useLikelyDuplicates } from '@/hooks/patientForm';
import { useToday } from '@/hooks/today';
import { toDuplicateFields } from '@/lib/patients/formValues';
import { createPatientSchema, type PatientFormValues } from '@/lib/patients/schema';

import type { PatientFormControl } from './formControl';
import { PatientRow } from './PatientRow';

interface DuplicateWarningProps {
  control: PatientFormControl;
  /** The `id` that the form saves under; the saved patient is not its own duplicate. */
  patientId: string;
  onOpen: (patientId: string) => void;
}

/** Shows likely matches while the form is filled in. It never prevents a save. */
export function DuplicateWarning({ control, patientId, onOpen }: DuplicateWarningProps): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const schema = useMemo(() => createPatientSchema(t, today), [t, today]);
  const values = useWatch({ control }) as PatientFormValues;
  const [dismissedIds, setDismissedIds] = useState([patientId]);
  const matches = useLikelyDuplicates(toDuplicateFields(schema, values, today)).filter(
    ({ id }) => !dismissedIds.includes(id),
  );
  useAnnouncement(matches.length > 0 ? t('patients.duplicateTitle') : undefined);

  if (matches.length === 0) return null;
  return (
    <Banner tone="warning" icon="users" title={t('patients.duplicateTitle')}>
      {matches.map((match) => (
        <View key={match.id} className="overflow-hidden rounded-input bg-surface">
          <PatientRow patient={match} />
          <View className="flex-row flex-wrap gap-2 px-2 pb-2">
            <Button
              label={t('patients.open')}
              variant="secondary"
              className="max-w-full grow"
              onPress={() => onOpen(match.id)}
            />
            <Button
              label={t('patients.differentPerson')}
              variant="text"
              className="max-w-full grow"
              onPress={() => setDismissedIds([...dismissedIds, match.id])}
            />
          </View>
        </View>
      ))}
    </Banner>
  );
}
