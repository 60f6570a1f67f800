import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';

import { Button } from '@/components/ui/Button';
import type { FieldProps } from '@/components/ui/Field';
import { Overlay } from '@/components/ui/Overlay';
import { SelectButton } from '@/components/ui/SelectButton';
import { StackScreen } from '@/components/ui/StackScreen';
import { usePatient } from '@/hooks/patients';
import { getFullName } from '@/lib/patients/labels';

import { PatientBrowser } from './PatientBrowser';

const FILL_STYLE = { flex: 1 };

interface PatientFieldProps extends FieldProps {
  /** A patient's `id`. */
  value: string | null;
  onChange: (patientId: string | null) => void;
}

/** A form field that opens a searchable list of the active patients. */
export function PatientField({ value, onChange, ...fieldProps }: PatientFieldProps): ReactElement {
  const { t } = useTranslation();
  const { data: patient } = usePatient(value);
  const [isOpen, setIsOpen] = useState(false);

  function selectPatient(patientId: string | null): void {
    setIsOpen(false);
    onChange(patientId);
  }

  return (
    <>
      <SelectButton
        {...fieldProps}
        icon="search"
        valueText={patient && getFullName(patient)}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Overlay label={t('patients.choose')} onRequestClose={() => setIsOpen(false)}>
          <KeyboardAvoidingView behavior="padding" style={FILL_STYLE}>
            <StackScreen title={t('patients.choose')} onBack={() => setIsOpen(false)} isScrollable={false}>
              <PatientBrowser onSelect={({ id }) => selectPatient(id)}>
                {fieldProps.isOptional && value !== null && (
                  <Button
                    label={t('patients.none')}
                    icon="x"
                    variant="text"
                    onPress={() => selectPatient(null)}
                  />
                )}
              </PatientBrowser>
            </StackScreen>
          </KeyboardAvoidingView>
        </Overlay>
      )}
    </>
  );
}
