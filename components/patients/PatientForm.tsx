import { yupResolver } from '@hookform/resolvers/yup';
import { useRef, type ReactElement, type ReactNode } from 'react';
import { useForm, type Resolver } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { TextInputInstance } from 'react-native';

import { Button } from '@/components/ui/Button';
import { CheckboxField } from '@/components/ui/CheckboxField';
import { ChoiceField } from '@/components/ui/ChoiceField';
import { FormField } from '@/components/ui/FormField';
import { StackScreen } from '@/components/ui/StackScreen';
import { TextField } from '@/components/ui/TextField';
import { useDiscardGuard } from '@/components/ui/useDiscardGuard';
import { useToday } from '@/hooks/today';
import { getSexLabel } from '@/lib/patients/labels';
import {
  createPatientSchema,
  type PatientFormValues,
  type ValidPatientFormValues,
} from '@/lib/patients/schema';
import { SEXES } from '@/lib/records';

import { AgeFields } from './AgeFields';
import { AreaField } from './AreaField';
import type { PatientFormControl } from './formControl';

/** The names are a patient's, so the phone must not offer its owner's details. */
const NAME_INPUT_PROPS = { autoCapitalize: 'words', autoComplete: 'off' } as const;

interface PatientFormProps {
  title: string;
  subtitle?: string;
  defaultValues: PatientFormValues;
  autoFocus?: boolean;
  isSaving: boolean;
  /** Call `allowLeaving` after the save, before navigating away. */
  onSubmit: (values: ValidPatientFormValues, allowLeaving: () => void) => void;
  /** Rendered above the consent box, which every registration must pass. */
  renderExtraFields?: (control: PatientFormControl) => ReactNode;
}

export function PatientForm(props: PatientFormProps): ReactElement {
  const { title, subtitle, defaultValues, autoFocus, isSaving, onSubmit, renderExtraFields } = props;
  const { t } = useTranslation();
  const today = useToday();
  const familyNameRef = useRef<TextInputInstance>(null);
  const { control, handleSubmit, formState } = useForm<PatientFormValues, unknown, ValidPatientFormValues>({
    // `yupResolver` types its input as its output, but `sex` is null until it is chosen.
    resolver: yupResolver(createPatientSchema(t, today)) as Resolver<
      PatientFormValues,
      unknown,
      ValidPatientFormValues
    >,
    defaultValues,
  });
  const allowLeaving = useDiscardGuard(formState.isDirty);
  const submitForm = handleSubmit((values) => onSubmit(values, allowLeaving));
  const sexOptions = SEXES.map((sex) => ({ value: sex, label: getSexLabel(t, sex) }));

  return (
    <StackScreen
      title={title}
      subtitle={subtitle}
      footer={<Button label={t('common.save')} icon="check" isBusy={isSaving} onPress={submitForm} />}
    >
      <FormField
        control={control}
        name="givenName"
        render={(field) => (
          <TextField
            {...field}
            {...NAME_INPUT_PROPS}
            label={t('patients.givenName')}
            autoFocus={autoFocus}
            enterKeyHint="next"
            submitBehavior="submit"
            onSubmitEditing={() => familyNameRef.current?.focus()}
          />
        )}
      />
      <FormField
        control={control}
        name="familyName"
        render={(field) => (
          <TextField
            {...field}
            {...NAME_INPUT_PROPS}
            label={t('patients.familyName')}
            inputRef={familyNameRef}
          />
        )}
      />
      <FormField
        control={control}
        name="sex"
        render={(field) => <ChoiceField {...field} label={t('patients.sex')} options={sexOptions} />}
      />
      <AgeFields control={control} />
      <FormField
        control={control}
        name="area"
        render={(field) => <AreaField {...field} label={t('common.area')} />}
      />
      <FormField
        control={control}
        name="phone"
        render={(field) => (
          <TextField {...field} label={t('patients.phone')} isOptional inputMode="tel" autoComplete="off" />
        )}
      />
      <FormField
        control={control}
        name="householdHead"
        render={(field) => (
          <TextField {...field} {...NAME_INPUT_PROPS} label={t('patients.householdHead')} isOptional />
        )}
      />
      {renderExtraFields?.(control)}
      <FormField
        control={control}
        name="consent"
        render={(field) => <CheckboxField {...field} label={t('patients.consent')} />}
      />
    </StackScreen>
  );
}
