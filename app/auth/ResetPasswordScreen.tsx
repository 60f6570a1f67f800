import { yupResolver } from '@hookform/resolvers/yup';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { ScreenProps } from '@/app/navigation/routes';
import { CodeField, NewPasswordField } from '@/components/auth/accountFields';
import { RequestFormScreen } from '@/components/auth/RequestFormScreen';
import { Banner } from '@/components/ui/Banner';
import { FormField } from '@/components/ui/FormField';
import { EmailField } from '@/components/ui/TextField';
import { useSessionForm } from '@/hooks/auth';
import { createResetPasswordSchema } from '@/lib/auth/schemas';

export function ResetPasswordScreen({ route }: ScreenProps<'ResetPassword'>): ReactElement {
  const { t } = useTranslation();
  const { email = '', code = '', isMailSent } = route.params ?? {};
  const form = useForm({
    resolver: yupResolver(createResetPasswordSchema(t)),
    // `values`, not `defaultValues`: the mail's link can arrive while this screen is open.
    values: { email, code, password: '' },
    resetOptions: { keepDirtyValues: true },
  });
  const { control } = form;
  const submitForm = useSessionForm(form, (authApi, values) => authApi.resetPassword(values));

  return (
    <RequestFormScreen
      title={t('auth.newPassword')}
      submitLabel={t('auth.changePassword')}
      formState={form.formState}
      onSubmit={submitForm}
    >
      {isMailSent && (
        <Banner tone="info" icon="mail" title={t('auth.checkMail')} message={t('auth.checkMailHint')} />
      )}
      <FormField
        control={control}
        name="email"
        render={(field) => <EmailField label={t('auth.email')} {...field} />}
      />
      <FormField
        control={control}
        name="code"
        render={(field) => <CodeField label={t('auth.resetCode')} hint={t('auth.codeHint')} {...field} />}
      />
      <FormField
        control={control}
        name="password"
        render={(field) => <NewPasswordField label={t('auth.newPassword')} {...field} />}
      />
    </RequestFormScreen>
  );
}
