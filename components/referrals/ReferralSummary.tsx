import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { PatientLinkRow } from '@/components/patients/PatientLinkRow';
import { TaskStatusChip } from '@/components/tasks/TaskStatusChip';
import { Avatar } from '@/components/ui/Avatar';
import { Card, ListCard } from '@/components/ui/Card';
import { IconCircle } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { useFormat } from '@/hooks/format';
import { useLocalizer } from '@/hooks/screenings';
import { useToday } from '@/hooks/today';
import { describeFacility } from '@/lib/facilities/labels';
import { joinDetails } from '@/lib/i18n/format';
import { describePatient, getFullName } from '@/lib/patients/labels';
import type { ReferralDetail } from '@/lib/referrals/queries';
import { getFindingLabel, getTemplateLabel, summarizeScreening } from '@/lib/screenings/labels';

import { IncomingChip, ReferralStatusChip, UrgencyChip } from './ReferralChips';
import { ReferralHistory } from './ReferralHistory';

export function ReferralSummary({ detail }: { detail: ReferralDetail }): ReactElement {
  const { referral, patient, identity, facility, screening, redFlags, followUpTask } = detail;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDate } = useFormat();
  const today = useToday();
  return (
    <>
      <View className="flex-row flex-wrap gap-2">
        <UrgencyChip urgency={referral.urgency} />
        <ReferralStatusChip status={referral.status} />
        {referral.incoming && <IncomingChip />}
      </View>
      <ListCard>
        {patient && <PatientLinkRow patient={patient} />}
        {!patient && identity && (
          <ListRow
            title={getFullName(identity)}
            details={[describePatient(t, identity, today)]}
            leading={<Avatar name={getFullName(identity)} />}
          />
        )}
        {facility && (
          <ListRow
            title={facility.name}
            details={[describeFacility(t, facility)]}
            leading={<IconCircle name="map-pin" />}
          />
        )}
        {(screening || redFlags.length > 0) && <FindingsRow screening={screening} redFlags={redFlags} />}
        {followUpTask && (
          <ListRow
            title={t('referrals.followUpTask')}
            details={[t('tasks.dueOn', { date: formatDate(followUpTask.dueDate) })]}
            leading={<IconCircle name="check-square" />}
            status={<TaskStatusChip task={followUpTask} />}
            onPress={() => navigation.navigate('TaskDetail', { taskId: followUpTask.id })}
          />
        )}
        {identity && referral.status !== 'cancelled' && (
          <ListRow
            title={t('referrals.slip.title')}
            details={[t('referrals.slip.hint')]}
            leading={<IconCircle name="file-text" />}
            onPress={() => navigation.navigate('ReferralSlip', { referralId: referral.id })}
          />
        )}
      </ListCard>
      <Section title={t('referrals.reason')}>
        <Card>
          <Text>{referral.reason}</Text>
        </Card>
      </Section>
      <Section title={t('referrals.history')}>
        <ReferralHistory referral={referral} />
      </Section>
    </>
  );
}

/** A receiver has the red flags without the screening. */
function FindingsRow({ screening, redFlags }: Pick<ReferralDetail, 'screening' | 'redFlags'>): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const localizer = useLocalizer();
  const findings = redFlags.map((findingId) => getFindingLabel(t, findingId)).join('\n');
  const summary =
    screening &&
    joinDetails(
      getTemplateLabel(t, screening.templateId),
      screening.enteredInError ? t('screenings.enteredInError') : summarizeScreening(localizer, screening),
    );
  return (
    <ListRow
      title={findings || t('referrals.screening')}
      details={[summary ?? t('screenings.redFlagCount', { count: redFlags.length })]}
      leading={<IconCircle name="clipboard" tone={findings ? 'danger' : 'primary'} />}
      onPress={
        screening ? () => navigation.navigate('ScreeningDetail', { screeningId: screening.id }) : undefined
      }
    />
  );
}
