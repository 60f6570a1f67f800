import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ScreenProps } from '@/app/navigation/routes';
import { AssignedChwField } from '@/components/patients/AssignedChwField';
import { DuplicateWarning } from '@/components/patients/DuplicateWarning';
import { PatientForm } from '@/components/patients/PatientForm';
import { QueryFallback, QueryView } from '@/components/ui/QueryView';
import { StackScreen } from '@/components/ui/StackScreen';
import { useToast } from '@/components/ui/Toast';
import { useIsAdmin } from '@/hooks/account';
import { useLocalWrite } from '@/hooks/localData';
import { useEditedPatient, useRegistrationValues } from '@/hooks/patientForm';
import { useServices } from '@/hooks/services';
import { useToday } from '@/hooks/today';
import { registerPatient, updatePatient } from '@/lib/patients/commands';
import type { PatientDetails } from '@/lib/patients/details';
import { toFormValues, toPatientDetails } from '@/lib/patients/formValues';
import { getFullName } from '@/lib/patients/labels';
import type { PatientFormValues } from '@/lib/patients/schema';
import type { Patient } from '@/lib/records';

type Props = ScreenProps<'PatientForm'>;

export function PatientFormScreen(props: Props): ReactElement {
  const patientId = props.route.params?.patientId;
  return patientId ? <EditScreen {...props} patientId={patientId} /> : <RegistrationScreen {...props} />;
}

function RegistrationScreen(props: Props): ReactElement {
  const { t } = useTranslation();
  const query = useRegistrationValues(props.route.params ?? {});
  if (query.data) return <RegistrationForm {...props} defaultValues={query.data} />;
  return (
    <StackScreen title={t('patients.registerTitle')}>
      <QueryFallback query={query} />
    </StackScreen>
  );
}

function RegistrationForm({
  navigation,
  route,
  defaultValues,
}: Props & { defaultValues: PatientFormValues }): ReactElement {
  const { t } = useTranslation();
  const { createId } = useServices();
  const today = useToday();
  const isAdmin = useIsAdmin();
  const showToast = useToast();
  const [id] = useState(createId);
  const { save, isSaving } = useLocalWrite(registerPatient);
  return (
    <PatientForm
      title={t('patients.registerTitle')}
      defaultValues={defaultValues}
      autoFocus
      isSaving={isSaving}
      onSubmit={(values, allowLeaving) =>
        save({ ...toPatientDetails(values, today), id, assignedChwId: values.assignedChwId }, () => {
          allowLeaving();
          showToast({ message: t('patients.registered') });
          navigation.replace(route.params?.next ?? 'PatientDetail', { patientId: id });
        })
      }
      renderExtraFields={(control) => (
        <>
          {isAdmin && <AssignedChwField control={control} />}
          <DuplicateWarning
            control={control}
            patientId={id}
            onOpen={(patientId) => navigation.push('PatientDetail', { patientId })}
          />
        </>
      )}
    />
  );
}

function EditScreen({ patientId, navigation }: Props & { patientId: string }): ReactElement {
  const { t } = useTranslation();
  const query = useEditedPatient(patientId);
  if (query.data) return <EditForm original={query.data} onSaved={navigation.goBack} />;
  return (
    <StackScreen title={t('patients.editTitle')}>
      <QueryView query={query}>{() => null}</QueryView>
    </StackScreen>
  );
}

function EditForm({ original, onSaved }: { original: Patient; onSaved: () => void }): ReactElement {
  const { t } = useTranslation();
  const showToast = useToast();
  // Midnight can pass while the form is open; the age is relative to the date that the user saw.
  const [openedOn] = useState(useToday());
  const { save, isSaving } = useLocalWrite((workspace, details: PatientDetails) =>
    updatePatient(workspace, original, details),
  );
  return (
    <PatientForm
      title={t('patients.editTitle')}
      subtitle={getFullName(original)}
      defaultValues={toFormValues(original, openedOn)}
      isSaving={isSaving}
      onSubmit={(values, allowLeaving) =>
        save(toPatientDetails(values, openedOn, original), () => {
          allowLeaving();
          showToast({ message: t('common.saved') });
          onSaved();
        })
      }
    />
  );
}
