import { yupResolver } from '@hookform/resolvers/yup';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { ScreenProps } from '@/app/navigation/routes';
import { ReceiversField } from '@/components/facilities/ReceiversField';
import { Button } from '@/components/ui/Button';
import { useConfirm } from '@/components/ui/ConfirmDialog';
import { FormField } from '@/components/ui/FormField';
import { PickerField } from '@/components/ui/PickerField';
import { QueryView } from '@/components/ui/QueryView';
import { StackScreen } from '@/components/ui/StackScreen';
import { TextField } from '@/components/ui/TextField';
import { useToast } from '@/components/ui/Toast';
import { useDiscardGuard } from '@/components/ui/useDiscardGuard';
import { useFacilities } from '@/hooks/facilities';
import { useLocalWrite } from '@/hooks/localData';
import { useServices } from '@/hooks/services';
import { saveFacility, setFacilityArchived } from '@/lib/facilities/commands';
import { getFacilityTypeLabel } from '@/lib/facilities/labels';
import { createFacilitySchema } from '@/lib/facilities/schema';
import { FACILITY_TYPES, type Facility } from '@/lib/records';

export function FacilityFormScreen({ route }: ScreenProps<'FacilityForm'>): ReactElement {
  const { t } = useTranslation();
  const facilityId = route.params?.facilityId;
  const query = useFacilities();
  const facility = query.data?.find(({ id }) => id === facilityId);
  if (facility || !facilityId) return <FacilityForm facility={facility} />;
  return (
    <StackScreen title={t('referrals.facility')}>
      <QueryView query={{ ...query, data: query.data && null }}>{() => null}</QueryView>
    </StackScreen>
  );
}

function FacilityForm({ facility }: { facility?: Facility }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const showToast = useToast();
  const { createId } = useServices();
  const [id] = useState(() => facility?.id ?? createId());
  const { name = '', type = 'health_centre', area = '', receiverIds = [] } = facility ?? {};
  const { control, formState, handleSubmit } = useForm({
    resolver: yupResolver(createFacilitySchema(t)),
    defaultValues: { name, type, area, receiverIds },
  });
  const allowLeaving = useDiscardGuard(formState.isDirty);
  const detailsWrite = useLocalWrite(saveFacility);
  const archiveWrite = useLocalWrite((workspace, archived: boolean) =>
    setFacilityArchived(workspace, id, archived),
  );

  function leaveScreen(): void {
    showToast({ message: t('common.saved') });
    allowLeaving();
    navigation.goBack();
  }

  async function confirmArchiving(): Promise<void> {
    const message = t('facilities.archiveMessage', { name });
    if (await confirm({ title: t('facilities.archive'), message, confirmLabel: t('facilities.archive') }))
      archiveWrite.save(true);
  }

  return (
    <StackScreen
      title={t(facility ? 'referrals.facility' : 'referrals.addFacility')}
      subtitle={facility?.archived ? t('facilities.archived') : undefined}
      footer={
        <Button
          label={t('common.save')}
          isBusy={detailsWrite.isSaving}
          onPress={handleSubmit((details) => detailsWrite.save({ ...details, id }, leaveScreen))}
        />
      }
    >
      <FormField
        control={control}
        name="name"
        render={(field) => <TextField label={t('facilities.name')} autoCapitalize="words" {...field} />}
      />
      <FormField
        control={control}
        name="type"
        render={(field) => (
          <PickerField
            label={t('facilities.type')}
            options={[...new Set([...FACILITY_TYPES, type])].map((value) => ({
              value,
              label: getFacilityTypeLabel(t, value),
            }))}
            {...field}
          />
        )}
      />
      <FormField
        control={control}
        name="area"
        render={(field) => <TextField label={t('common.area')} autoCapitalize="words" {...field} />}
      />
      <FormField
        control={control}
        name="receiverIds"
        render={({ value, onChange }) => <ReceiversField value={value} onChange={onChange} />}
      />
      {facility && (
        <Button
          label={t(facility.archived ? 'facilities.restore' : 'facilities.archive')}
          icon={facility.archived ? 'rotate-ccw' : 'archive'}
          variant="secondary"
          onPress={facility.archived ? () => archiveWrite.save(false) : confirmArchiving}
        />
      )}
    </StackScreen>
  );
}
