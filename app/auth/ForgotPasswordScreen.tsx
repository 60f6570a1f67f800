import { yupResolver } from '@hookform/resolvers/yup';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { ScreenProps } from '@/app/navigation/routes';
import { RequestFormScreen } from '@/components/auth/RequestFormScreen';
import { ListCard } from '@/components/ui/Card';
import { FormField } from '@/components/ui/FormField';
import { IconCircle } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { EmailField } from '@/components/ui/TextField';
import { useRequestSubmit } from '@/hooks/form';
import { useServices } from '@/hooks/services';
import { createForgotPasswordSchema } from '@/lib/auth/schemas';
import { createPublicAuthApi } from '@/lib/session/userSession';

export function ForgotPasswordScreen({ navigation, route }: ScreenProps<'ForgotPassword'>): ReactElement {
  const { t } = useTranslation();
  const services = useServices();
  const form = useForm({ resolver: yupResolver(createForgotPasswordSchema(t)), defaultValues: route.params });
  const submitForm = useRequestSubmit(form, async ({ email }) => {
    await createPublicAuthApi(services).requestPasswordReset({ email });
    navigation.navigate('ResetPassword', { email, isMailSent: true });
  });

  return (
    <RequestFormScreen
      title={t('auth.forgotPassword')}
      submitLabel={t('auth.sendCode')}
      formState={form.formState}
      onSubmit={submitForm}
    >
      <FormField
        control={form.control}
        name="email"
        render={(field) => <EmailField label={t('auth.email')} hint={t('auth.sendCodeHint')} {...field} />}
      />
      <ListCard>
        <ListRow
          title={t('auth.haveCode')}
          details={[t('auth.haveCodeHint')]}
          leading={<IconCircle name="key" />}
          onPress={() => navigation.navigate('ResetPassword', { email: form.getValues('email') })}
        />
      </ListCard>
    </RequestFormScreen>
  );
}
