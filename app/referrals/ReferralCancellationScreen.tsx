import { yupResolver } from '@hookform/resolvers/yup';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { ScreenProps } from '@/app/navigation/routes';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { FormField } from '@/components/ui/FormField';
import { StackScreen } from '@/components/ui/StackScreen';
import { TextField } from '@/components/ui/TextField';
import { useDiscardGuard } from '@/components/ui/useDiscardGuard';
import { useReferralDetail, useReferralStatusWrite } from '@/hooks/referrals';
import { getFullName } from '@/lib/patients/labels';
import { createCancellationSchema } from '@/lib/referrals/schema';

export function ReferralCancellationScreen({
  navigation,
  route,
}: ScreenProps<'ReferralCancellation'>): ReactElement {
  const { referralId } = route.params;
  const { t } = useTranslation();
  const identity = useReferralDetail(referralId).data?.identity;
  const { save, isSaving } = useReferralStatusWrite(referralId);
  const { control, handleSubmit, formState } = useForm({
    resolver: yupResolver(createCancellationSchema(t)),
    defaultValues: { note: '' },
  });
  const allowLeaving = useDiscardGuard(formState.isDirty);
  const submitForm = handleSubmit(({ note }) =>
    save({ status: 'cancelled', note }, () => {
      allowLeaving();
      navigation.goBack();
    }),
  );

  return (
    <StackScreen
      title={t('referrals.cancel')}
      subtitle={identity ? getFullName(identity) : undefined}
      footer={
        <Button label={t('referrals.cancel')} variant="danger" isBusy={isSaving} onPress={submitForm} />
      }
    >
      <FormField
        control={control}
        name="note"
        render={(field) => <TextField label={t('referrals.cancelNote')} multiline autoFocus {...field} />}
      />
      <Banner tone="warning" title={t('referrals.cancelMessage')} />
    </StackScreen>
  );
}
