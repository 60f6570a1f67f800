import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ScreenProps } from '@/app/navigation/routes';
import { ReferralSummary } from '@/components/referrals/ReferralSummary';
import { Button } from '@/components/ui/Button';
import { useConfirm } from '@/components/ui/ConfirmDialog';
import { QueryView } from '@/components/ui/QueryView';
import { StackScreen } from '@/components/ui/StackScreen';
import { usePatient } from '@/hooks/patients';
import { useReferralDetail, useReferralStatusWrite } from '@/hooks/referrals';
import { useServices } from '@/hooks/services';
import { joinDetails } from '@/lib/i18n/format';
import { getFullName } from '@/lib/patients/labels';
import type { ReferralStatus } from '@/lib/records';
import { getAllowedStatuses } from '@/lib/referrals/rules';

export function ReferralDetailScreen({ route }: ScreenProps<'ReferralDetail'>): ReactElement {
  const { referralId, patientId } = route.params;
  const { t } = useTranslation();
  const query = useReferralDetail(referralId);
  const { referral, patient, identity } = query.data ?? {};
  // In a large organization this downloads the patient's records, the referral among them.
  const patientQuery = usePatient(referral?.patientId ?? patientId ?? null);
  const isDownloading = query.data === null && patientQuery.data === undefined;
  const allowedStatuses = referral
    ? getAllowedStatuses(referral, { hasPatientRecord: Boolean(patient) })
    : [];

  return (
    <StackScreen
      title={t('referrals.referral')}
      subtitle={identity ? joinDetails(getFullName(identity), identity.shortCode) : undefined}
      footer={
        allowedStatuses.length > 0 && <StatusButtons referralId={referralId} statuses={allowedStatuses} />
      }
    >
      <QueryView query={isDownloading ? { ...patientQuery, data: undefined } : query}>
        {(detail) => <ReferralSummary detail={detail} />}
      </QueryView>
    </StackScreen>
  );
}

function StatusButtons({
  referralId,
  statuses,
}: {
  referralId: string;
  statuses: ReferralStatus[];
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const { haptics } = useServices();
  const { save, isSaving } = useReferralStatusWrite(referralId);
  const nextStatus = statuses.includes('received') ? 'received' : 'completed';
  const label = t(nextStatus === 'received' ? 'referrals.markReceived' : 'referrals.markCompleted');

  async function advanceStatus(): Promise<void> {
    const message = t(`referrals.${nextStatus}Message`);
    if (
      await confirm({
        title: label,
        message,
        confirmLabel: t('referrals.confirm'),
        cancelLabel: t('common.notNow'),
      })
    ) {
      save({ status: nextStatus }, () => haptics.notifySuccess());
    }
  }

  return (
    <>
      <Button
        label={label}
        icon={nextStatus === 'received' ? 'inbox' : 'check'}
        isBusy={isSaving}
        onPress={() => void advanceStatus()}
      />
      {statuses.includes('cancelled') && (
        <Button
          label={t('referrals.cancel')}
          variant="dangerText"
          onPress={() => navigation.navigate('ReferralCancellation', { referralId })}
        />
      )}
    </>
  );
}
