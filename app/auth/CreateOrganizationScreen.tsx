import { yupResolver } from '@hookform/resolvers/yup';
import { useMemo, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FullNameField, NewPasswordField } from '@/components/auth/accountFields';
import { RequestFormScreen } from '@/components/auth/RequestFormScreen';
import { FormField } from '@/components/ui/FormField';
import { Section } from '@/components/ui/Section';
import { SelectField } from '@/components/ui/SelectField';
import { EmailField, TextField } from '@/components/ui/TextField';
import { useDiscardGuard } from '@/components/ui/useDiscardGuard';
import { useSessionForm } from '@/hooks/auth';
import { useLanguage } from '@/hooks/language';
import { useServices } from '@/hooks/services';
import { createOrganizationSchema } from '@/lib/auth/schemas';
import { loadCldrData } from '@/lib/i18n/cldr';
import type { Language } from '@/lib/i18n/languages';

function listCountries(language: Language): { value: string; label: string }[] {
  const { compare } = new Intl.Collator('en');
  return Object.entries(loadCldrData(language).countries)
    .map(([value, label]) => ({ value, label }))
    .sort((first, second) => compare(first.label, second.label));
}

export function CreateOrganizationScreen(): ReactElement {
  const { t } = useTranslation();
  const { device } = useServices();
  const language = useLanguage();
  const countries = useMemo(() => listCountries(language), [language]);
  const form = useForm({
    resolver: yupResolver(createOrganizationSchema(t)),
    defaultValues: { organizationName: '', country: '', fullName: '', email: '', password: '' },
  });
  const { control } = form;
  const timeZone = device.getTimeZone();
  const submitForm = useSessionForm(form, (authApi, values) =>
    authApi.registerOrganization({ ...values, timeZone, language }),
  );
  useDiscardGuard(form.formState.isDirty);

  return (
    <RequestFormScreen
      title={t('auth.createOrganization')}
      submitLabel={t('auth.createOrganization')}
      formState={form.formState}
      onSubmit={submitForm}
    >
      <FormField
        control={control}
        name="organizationName"
        render={(field) => <TextField label={t('auth.organizationName')} autoCapitalize="words" {...field} />}
      />
      <FormField
        control={control}
        name="country"
        render={(field) => (
          <SelectField
            label={t('auth.country')}
            hint={t('auth.timeZoneHint', { timeZone })}
            options={countries}
            {...field}
          />
        )}
      />
      <Section title={t('auth.adminAccount')}>
        <FormField control={control} name="fullName" render={(field) => <FullNameField {...field} />} />
        <FormField
          control={control}
          name="email"
          render={(field) => <EmailField label={t('auth.email')} {...field} />}
        />
        <FormField
          control={control}
          name="password"
          render={(field) => <NewPasswordField label={t('auth.password')} {...field} />}
        />
      </Section>
    </RequestFormScreen>
  );
}
