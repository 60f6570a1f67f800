import { yupResolver } from '@hookform/resolvers/yup';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { ChoiceField } from '@/components/ui/ChoiceField';
import { FormField } from '@/components/ui/FormField';
import { SelectField } from '@/components/ui/SelectField';
import { StackScreen } from '@/components/ui/StackScreen';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import { useToast } from '@/components/ui/Toast';
import { useDiscardGuard } from '@/components/ui/useDiscardGuard';
import { useFormat } from '@/hooks/format';
import { useLocalWrite } from '@/hooks/localData';
import { useLocalizer } from '@/hooks/screenings';
import { useServices } from '@/hooks/services';
import { useToday } from '@/hooks/today';
import { describeFacility } from '@/lib/facilities/labels';
import { joinDetails } from '@/lib/i18n/format';
import { describeSexAndAge, getFullName } from '@/lib/patients/labels';
import { URGENCIES, type Facility } from '@/lib/records';
import { createReferral } from '@/lib/referrals/commands';
import type { ReferralFormData } from '@/lib/referrals/queries';
import { getFollowUpDueDate } from '@/lib/referrals/rules';
import { createReferralSchema } from '@/lib/referrals/schema';
import { buildReferralReason, getTemplateLabel, summarizeScreening } from '@/lib/screenings/labels';

const MAX_FACILITY_BUTTON_COUNT = 5;

interface ReferralFormProps extends ReferralFormData {
  facilities: Facility[];
  /** The screening that fills in the urgency and the reason. Defaults to `unreferredScreeningId`. */
  screeningId: string | undefined;
  onCreated: (referralId: string) => void;
}

export function ReferralForm(props: ReferralFormProps): ReactElement {
  const { patient, screenings, openReferral, facilities, onCreated } = props;
  const screeningId = props.screeningId ?? props.unreferredScreeningId;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const localizer = useLocalizer();
  const { formatDate, formatDay } = useFormat();
  const showToast = useToast();
  const today = useToday();
  const [referralId] = useState(useServices().createId);

  const screening = screenings.find(({ id }) => id === screeningId);
  const { control, handleSubmit, formState } = useForm({
    resolver: yupResolver(createReferralSchema(t)),
    defaultValues: {
      facilityId: facilities.length === 1 ? (facilities[0]?.id ?? '') : '',
      urgency: screening?.urgency ?? 'routine',
      reason: screening ? buildReferralReason(localizer, screening) : '',
      screeningId,
    },
  });
  const allowLeaving = useDiscardGuard(formState.isDirty);
  const urgency = useWatch({ control, name: 'urgency' });

  const { save, isSaving } = useLocalWrite(createReferral);
  const submitForm = handleSubmit((values) =>
    save({ ...values, id: referralId, patientId: patient.id }, () => {
      allowLeaving();
      showToast({ message: t('referrals.created') });
      onCreated(referralId);
    }),
  );

  const facilityProps = {
    label: t('referrals.facility'),
    options: facilities.map((facility) => ({
      value: facility.id,
      label: facility.name,
      description: describeFacility(t, facility),
    })),
  };
  const urgencyOptions = URGENCIES.map((value) => ({
    value,
    label: t(`common.urgency.${value}`),
    isDanger: value === 'emergency',
  }));
  const screeningOptions = [
    { value: null, label: t('referrals.noScreening') },
    ...screenings.map((option) => ({
      value: option.id,
      label: joinDetails(getTemplateLabel(t, option.templateId), formatDay(option.performedAt)),
      description: summarizeScreening(localizer, option),
    })),
  ];

  return (
    <StackScreen
      title={t('referrals.new')}
      subtitle={joinDetails(getFullName(patient), describeSexAndAge(t, patient, today))}
      footer={<Button label={t('referrals.create')} icon="send" isBusy={isSaving} onPress={submitForm} />}
    >
      {openReferral && (
        <Banner
          tone="info"
          title={t('referrals.alreadyOpen')}
          onPress={() => navigation.navigate('ReferralDetail', { referralId: openReferral.id })}
        />
      )}
      <FormField
        control={control}
        name="facilityId"
        render={(field) =>
          facilities.length > MAX_FACILITY_BUTTON_COUNT ? (
            <SelectField {...facilityProps} {...field} />
          ) : (
            <ChoiceField isStacked {...facilityProps} {...field} />
          )
        }
      />
      <FormField
        control={control}
        name="urgency"
        render={(field) => (
          <ChoiceField isStacked label={t('referrals.urgency')} options={urgencyOptions} {...field} />
        )}
      />
      <Text variant="secondary" className="-mt-1">
        {t('referrals.followUpNotice', { date: formatDate(getFollowUpDueDate(urgency, today)) })}
      </Text>
      <FormField
        control={control}
        name="reason"
        render={(field) => <TextField label={t('referrals.reason')} multiline {...field} />}
      />
      {screenings.length > 0 && (
        <FormField
          control={control}
          name="screeningId"
          render={(field) => (
            <SelectField label={t('referrals.screening')} isOptional options={screeningOptions} {...field} />
          )}
        />
      )}
    </StackScreen>
  );
}
