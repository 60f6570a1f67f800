import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ScreenProps } from '@/app/navigation/routes';
import { AnswerList } from '@/components/screenings/AnswerList';
import { FindingList } from '@/components/screenings/FindingList';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { ListCard } from '@/components/ui/Card';
import { useConfirm } from '@/components/ui/ConfirmDialog';
import { IconCircle } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { QueryView } from '@/components/ui/QueryView';
import { StackScreen } from '@/components/ui/StackScreen';
import { useFormat } from '@/hooks/format';
import { useLocalWrite } from '@/hooks/localData';
import { usePatientCaption, useScreeningDetail } from '@/hooks/screenings';
import { useUserSession } from '@/hooks/session';
import { canCorrectScreening, markScreeningEnteredInError } from '@/lib/screenings/commands';
import { evaluateValues } from '@/lib/screenings/evaluate';
import { addRecordedFlags } from '@/lib/screenings/findings';
import { getTemplateLabel } from '@/lib/screenings/labels';
import type { ScreeningDetail } from '@/lib/screenings/queries';
import { needsReferral } from '@/lib/screenings/redFlagReferrals';
import { getVisitDate } from '@/lib/screenings/visitDate';

export function ScreeningDetailScreen({ route }: ScreenProps<'ScreeningDetail'>): ReactElement {
  const { t } = useTranslation();
  const query = useScreeningDetail(route.params.screeningId);
  if (query.data) return <LoadedScreening {...query.data} />;
  return (
    <StackScreen title={t('screenings.title')}>
      <QueryView query={query}>{() => null}</QueryView>
    </StackScreen>
  );
}

function LoadedScreening({
  screening,
  patient,
  template,
  performerName,
  followingReferrals,
}: ScreeningDetail): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const { formatFullDate, formatDate } = useFormat();
  const { user } = useUserSession().workspace;
  const { save: markInError, isSaving } = useLocalWrite(markScreeningEnteredInError);
  const visitDate = getVisitDate(screening);
  const caption = usePatientCaption(patient, visitDate);

  const evaluation = evaluateValues({ template, patient, visitDate }, screening.values);
  const findings = addRecordedFlags(evaluation.findings, screening);
  const isValid = !screening.enteredInError;
  const linkedReferrals = followingReferrals.filter((referral) => referral.screeningId === screening.id);
  const routeParams = { patientId: patient.id, screeningId: screening.id };

  async function confirmMarkInError(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('screenings.markInError'),
      message: t('screenings.markInErrorMessage'),
      confirmLabel: t('screenings.markInError'),
      isDestructive: true,
    });
    if (isConfirmed) markInError(screening.id);
  }

  const footer = isValid && patient.active && needsReferral(screening, followingReferrals) && (
    <Button
      icon="send"
      label={t('referrals.create')}
      onPress={() => navigation.navigate('ReferralForm', routeParams)}
    />
  );

  return (
    <StackScreen title={getTemplateLabel(t, template.id)} subtitle={caption} footer={footer}>
      {!isValid && <Banner tone="neutral" icon="slash" title={t('screenings.enteredInError')} />}
      <ListCard>
        <ListRow
          leading={<IconCircle name="calendar" />}
          title={formatFullDate(visitDate)}
          details={[
            performerName && t('screenings.recordedBy', { name: performerName }),
            t('screenings.formVersion', { version: template.version }),
          ]}
        />
        {linkedReferrals.map((referral) => (
          <ListRow
            key={referral.id}
            leading={<IconCircle name="send" tone="info" />}
            title={t('patients.referred')}
            details={[formatDate(referral.createdAt)]}
            onPress={() => navigation.navigate('ReferralDetail', { referralId: referral.id })}
          />
        ))}
      </ListCard>
      {isValid && findings.length > 0 && (
        <FindingList template={template} findings={findings} values={screening.values} />
      )}
      {isValid && findings.length === 0 && (
        <Banner tone="primary" icon="check-circle" title={t('screenings.noRedFlags')} />
      )}
      <AnswerList
        template={template}
        values={screening.values}
        findings={isValid ? findings : []}
        indicators={evaluation.indicators}
      />
      {isValid && canCorrectScreening(user, screening) && (
        <>
          <Button
            variant="secondary"
            icon="edit-2"
            className="mt-2"
            label={t('screenings.correct')}
            onPress={() => navigation.navigate('ScreeningForm', routeParams)}
          />
          <Button
            variant="dangerText"
            label={t('screenings.markInError')}
            isBusy={isSaving}
            onPress={confirmMarkInError}
          />
        </>
      )}
    </StackScreen>
  );
}
