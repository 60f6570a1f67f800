import { yupResolver } from '@hookform/resolvers/yup';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { ScreenProps } from '@/app/navigation/routes';
import { FullNameField } from '@/components/auth/accountFields';
import { RequestFormScreen } from '@/components/auth/RequestFormScreen';
import { ListCard } from '@/components/ui/Card';
import { FormField } from '@/components/ui/FormField';
import { IconCircle } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { useToast } from '@/components/ui/Toast';
import { useDiscardGuard } from '@/components/ui/useDiscardGuard';
import { useAccount } from '@/hooks/account';
import { useRequestSubmit } from '@/hooks/form';
import { useProfileUpdate } from '@/hooks/profile';
import { createProfileSchema } from '@/lib/auth/schemas';

export function ProfileScreen({ navigation }: ScreenProps<'Profile'>): ReactElement {
  const { t } = useTranslation();
  const { user, organization } = useAccount();
  const showToast = useToast();
  const profileUpdate = useProfileUpdate();
  const form = useForm({
    resolver: yupResolver(createProfileSchema(t)),
    defaultValues: { fullName: user.fullName },
  });
  const allowLeaving = useDiscardGuard(form.formState.isDirty);
  const submitForm = useRequestSubmit(form, async (values) => {
    await profileUpdate.mutateAsync(values);
    showToast({ message: t('common.saved') });
    allowLeaving();
    navigation.goBack();
  });

  return (
    <RequestFormScreen
      title={t('settings.profile')}
      subtitle={t(`common.role.${user.role}`)}
      submitLabel={t('common.save')}
      formState={form.formState}
      onSubmit={submitForm}
    >
      <FormField control={form.control} name="fullName" render={(field) => <FullNameField {...field} />} />
      <ListCard>
        <ListRow title={t('auth.email')} details={[user.email]} leading={<IconCircle name="mail" />} />
        <ListRow
          title={t('settings.organization')}
          details={[organization.name]}
          leading={<IconCircle name="briefcase" />}
        />
        {user.area ? (
          <ListRow title={t('common.area')} details={[user.area]} leading={<IconCircle name="map-pin" />} />
        ) : null}
        <ListRow
          title={t('auth.changePassword')}
          leading={<IconCircle name="key" />}
          onPress={() => navigation.navigate('ChangePassword')}
        />
      </ListCard>
    </RequestFormScreen>
  );
}
