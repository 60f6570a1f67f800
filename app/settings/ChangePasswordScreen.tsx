import { yupResolver } from '@hookform/resolvers/yup';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { ScreenProps } from '@/app/navigation/routes';
import { NewPasswordField } from '@/components/auth/accountFields';
import { RequestFormScreen } from '@/components/auth/RequestFormScreen';
import { FormField } from '@/components/ui/FormField';
import { PasswordField } from '@/components/ui/TextField';
import { useToast } from '@/components/ui/Toast';
import { useRequestSubmit } from '@/hooks/form';
import { useUserSession } from '@/hooks/session';
import { createChangePasswordSchema } from '@/lib/auth/schemas';

export function ChangePasswordScreen({ navigation }: ScreenProps<'ChangePassword'>): ReactElement {
  const { t } = useTranslation();
  const { authApi } = useUserSession();
  const showToast = useToast();
  const form = useForm({
    resolver: yupResolver(createChangePasswordSchema(t)),
    defaultValues: { currentPassword: '', newPassword: '' },
  });
  const submitForm = useRequestSubmit(form, async (values) => {
    await authApi.changePassword(values);
    showToast({ message: t('auth.passwordChanged') });
    navigation.goBack();
  });

  return (
    <RequestFormScreen
      title={t('auth.changePassword')}
      submitLabel={t('common.save')}
      formState={form.formState}
      onSubmit={submitForm}
    >
      <FormField
        control={form.control}
        name="currentPassword"
        render={(field) => (
          <PasswordField
            label={t('auth.currentPassword')}
            autoComplete="current-password"
            {...field}
            error={field.error && field.value ? t('auth.wrongPassword') : field.error}
          />
        )}
      />
      <FormField
        control={form.control}
        name="newPassword"
        render={(field) => <NewPasswordField label={t('auth.newPassword')} {...field} />}
      />
    </RequestFormScreen>
  );
}
