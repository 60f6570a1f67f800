import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ScreenProps } from '@/app/navigation/routes';
import { PatientChecklist } from '@/components/chws/PatientChecklist';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { ChoiceField } from '@/components/ui/ChoiceField';
import { ErrorBanner } from '@/components/ui/ErrorBanner';
import { OfflineBanner } from '@/components/ui/OfflineBanner';
import { QueryFallback } from '@/components/ui/QueryView';
import { SelectField } from '@/components/ui/SelectField';
import { StackScreen } from '@/components/ui/StackScreen';
import { useToast } from '@/components/ui/Toast';
import { useAccountActions } from '@/hooks/accountActions';
import { useMemberOptions, useMembers } from '@/hooks/members';
import { useIsOnline } from '@/hooks/network';
import { useManagedUser, useReassignment } from '@/hooks/users';
import type { Member } from '@/lib/records';

export function ReassignPatientsScreen({ navigation, route }: ScreenProps<'ReassignPatients'>): ReactElement {
  const { t } = useTranslation();
  const { userId, patientIds: fixedPatientIds, isDeactivating } = route.params;
  const isOnline = useIsOnline();
  const showToast = useToast();
  const userQuery = useManagedUser(userId);
  const reassignment = useReassignment(userId);
  const { confirmDeactivation } = useAccountActions(userId);
  const isRecipient = ({ id, status }: Member): boolean => id !== userId && status === 'active';
  const recipientOptions = useMemberOptions(isRecipient);
  const hasOtherChw = useMembers().data?.some((member) => isRecipient(member) && member.role === 'chw');
  const [toChwId, setToChwId] = useState<string>();
  const [isSubmitted, setIsSubmitted] = useState(false);
  // Undefined means all of the user's patients.
  const [patientIds, setPatientIds] = useState(fixedPatientIds);

  const user = userQuery.data;
  if (!user) {
    return (
      <StackScreen title={t('chws.reassign')}>
        <QueryFallback query={userQuery} />
      </StackScreen>
    );
  }

  const submitReassignment = (): void => {
    setIsSubmitted(true);
    if (toChwId === undefined) return;
    reassignment.mutate(
      { toChwId, patientIds },
      {
        onSuccess({ reassignedCount }) {
          showToast({ message: t('chws.reassigned', { count: reassignedCount }) });
          navigation.goBack();
          if (isDeactivating) void confirmDeactivation(user);
        },
      },
    );
  };

  const canChoosePatients = !fixedPatientIds && !isDeactivating;
  const isChoosingPatients = canChoosePatients && patientIds !== undefined;
  const count = patientIds?.length ?? user.assignedPatientCount;
  const fields = (
    <>
      <OfflineBanner />
      {hasOtherChw === false && (
        <Banner
          tone="info"
          title={t('chws.noOtherChw')}
          message={t('chws.invite')}
          onPress={() => navigation.navigate('InviteForm')}
        />
      )}
      <SelectField
        label={t('chws.reassignTo')}
        hint={t('chws.reassignHint')}
        error={isSubmitted && !toChwId ? t('validation.choose') : undefined}
        options={recipientOptions}
        value={toChwId}
        onChange={setToChwId}
      />
      {canChoosePatients && (
        <ChoiceField
          label={t('chws.reassignWhich')}
          options={[
            { value: false, label: t('chws.allPatients') },
            { value: true, label: t('chws.chosenPatients') },
          ]}
          value={isChoosingPatients}
          onChange={(isChoosing) => setPatientIds(isChoosing ? (patientIds ?? []) : undefined)}
        />
      )}
    </>
  );

  return (
    <StackScreen
      title={t('chws.reassign')}
      subtitle={user.fullName}
      isScrollable={!isChoosingPatients}
      footer={
        <>
          <ErrorBanner error={reassignment.error} />
          {isChoosingPatients && isSubmitted && !toChwId && (
            <Banner tone="warning" title={t('chws.reassignTo')} message={t('validation.choose')} />
          )}
          <Button
            label={t('chws.reassignCount', { count })}
            isBusy={reassignment.isPending}
            isDisabled={!isOnline || count === 0}
            onPress={submitReassignment}
          />
        </>
      }
    >
      {isChoosingPatients ? (
        <PatientChecklist
          assignedChwId={userId}
          selectedIds={patientIds}
          onChange={setPatientIds}
          header={fields}
        />
      ) : (
        fields
      )}
    </StackScreen>
  );
}
