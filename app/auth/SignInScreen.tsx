import { yupResolver } from '@hookform/resolvers/yup';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { ScreenProps } from '@/app/navigation/routes';
import { RequestFormScreen } from '@/components/auth/RequestFormScreen';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { ListCard } from '@/components/ui/Card';
import { FormField } from '@/components/ui/FormField';
import { IconCircle } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { EmailField, PasswordField } from '@/components/ui/TextField';
import { useSessionForm } from '@/hooks/auth';
import { createSignInSchema } from '@/lib/auth/schemas';
import { useAppSelector } from '@/store/hooks';

export function SignInScreen({ navigation }: ScreenProps<'SignIn'>): ReactElement {
  const { t } = useTranslation();
  const endedSession = useAppSelector((state) => state.session.endedSession);
  const form = useForm({
    resolver: yupResolver(createSignInSchema(t)),
    defaultValues: { email: endedSession?.email ?? '', password: '' },
  });
  const submitForm = useSessionForm(form, (authApi, values) => authApi.signIn(values));

  return (
    <RequestFormScreen
      title={t('auth.signIn')}
      submitLabel={t('auth.signIn')}
      formState={form.formState}
      onSubmit={submitForm}
      onBack={() => navigation.popTo('Welcome')}
    >
      {endedSession && (
        <Banner tone="info" title={t(`errors.${endedSession.reason}`)} message={t('common.crashMessage')} />
      )}
      <FormField
        control={form.control}
        name="email"
        render={(field) => <EmailField label={t('auth.email')} {...field} />}
      />
      <FormField
        control={form.control}
        name="password"
        render={(field) => (
          <PasswordField
            label={t('auth.password')}
            autoComplete="current-password"
            onSubmitEditing={submitForm}
            {...field}
          />
        )}
      />
      <Button
        label={t('auth.forgotPassword')}
        variant="text"
        onPress={() => navigation.navigate('ForgotPassword', { email: form.getValues('email') })}
      />
      <Section title={t('auth.newHere')}>
        <ListCard>
          <ListRow
            title={t('auth.acceptInvite')}
            details={[t('auth.acceptInviteHint')]}
            leading={<IconCircle name="mail" />}
            onPress={() => navigation.navigate('AcceptInvite')}
          />
          <ListRow
            title={t('auth.createOrganization')}
            details={[t('auth.createOrganizationHint')]}
            leading={<IconCircle name="briefcase" />}
            onPress={() => navigation.navigate('CreateOrganization')}
          />
        </ListCard>
      </Section>
    </RequestFormScreen>
  );
}
