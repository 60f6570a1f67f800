import { yupResolver } from '@hookform/resolvers/yup';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { ScreenProps } from '@/app/navigation/routes';
import { CodeField, FullNameField, NewPasswordField } from '@/components/auth/accountFields';
import { RequestFormScreen } from '@/components/auth/RequestFormScreen';
import { FormField } from '@/components/ui/FormField';
import { useSessionForm } from '@/hooks/auth';
import { useLanguage } from '@/hooks/language';
import { createAcceptInviteSchema } from '@/lib/auth/schemas';

export function AcceptInviteScreen({ route }: ScreenProps<'AcceptInvite'>): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const form = useForm({
    resolver: yupResolver(createAcceptInviteSchema(t)),
    // `values`, not `defaultValues`: the mail's link can arrive while this screen is open.
    values: { code: route.params?.code ?? '', fullName: '', password: '' },
    resetOptions: { keepDirtyValues: true },
  });
  const { control } = form;
  const submitForm = useSessionForm(form, (authApi, values) => authApi.acceptInvite({ ...values, language }));

  return (
    <RequestFormScreen
      title={t('auth.acceptInvite')}
      submitLabel={t('auth.join')}
      formState={form.formState}
      onSubmit={submitForm}
    >
      <FormField
        control={control}
        name="code"
        render={(field) => <CodeField label={t('auth.inviteCode')} hint={t('auth.codeHint')} {...field} />}
      />
      <FormField control={control} name="fullName" render={(field) => <FullNameField {...field} />} />
      <FormField
        control={control}
        name="password"
        render={(field) => <NewPasswordField label={t('auth.password')} {...field} />}
      />
    </RequestFormScreen>
  );
}
