import { yupResolver } from '@hookform/resolvers/yup';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { ScreenProps } from '@/app/navigation/routes';
import { RequestFormScreen } from '@/components/auth/RequestFormScreen';
import { FormField } from '@/components/ui/FormField';
import { EmailField, TextField } from '@/components/ui/TextField';
import { useDiscardGuard } from '@/components/ui/useDiscardGuard';
import { useRequestSubmit } from '@/hooks/form';
import { useInviteCreation } from '@/hooks/users';
import { createInviteSchema } from '@/lib/users/schema';

export function InviteFormScreen({ navigation }: ScreenProps<'InviteForm'>): ReactElement {
  const { t } = useTranslation();
  const inviteCreation = useInviteCreation();
  const form = useForm({
    resolver: yupResolver(createInviteSchema(t)),
    defaultValues: { fullName: '', email: '', area: '' },
  });
  const { control, formState } = form;
  const allowLeaving = useDiscardGuard(formState.isDirty);
  const submitForm = useRequestSubmit(form, async (values) => {
    const invite = await inviteCreation.mutateAsync({ ...values, area: values.area || null });
    allowLeaving();
    navigation.replace('InviteCode', { invite });
  });

  return (
    <RequestFormScreen
      title={t('chws.invite')}
      submitLabel={t('chws.sendInvite')}
      formState={formState}
      onSubmit={submitForm}
    >
      <FormField
        control={control}
        name="fullName"
        render={(field) => <TextField label={t('chws.fullName')} autoCapitalize="words" {...field} />}
      />
      <FormField
        control={control}
        name="email"
        render={(field) => (
          <EmailField label={t('auth.email')} hint={t('chws.inviteHint')} autoComplete="off" {...field} />
        )}
      />
      <FormField
        control={control}
        name="area"
        render={(field) => (
          <TextField label={t('common.area')} isOptional autoCapitalize="words" {...field} />
        )}
      />
    </RequestFormScreen>
  );
}
