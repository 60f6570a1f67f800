import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { PatientLinkRow } from '@/components/patients/PatientLinkRow';
import { ReferralRow } from '@/components/referrals/ReferralRow';
import { Button } from '@/components/ui/Button';
import { Card, ListCard } from '@/components/ui/Card';
import { IconCircle } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { useAccount } from '@/hooks/account';
import { useFormat } from '@/hooks/format';
import { useMemberName } from '@/hooks/members';
import { useReferralDetail } from '@/hooks/referrals';
import type { Patient, Task } from '@/lib/records';
import { getTaskTitle } from '@/lib/tasks/labels';

import { TaskIcon } from './TaskRow';
import { TaskStatusChip } from './TaskStatusChip';

export function TaskSummary({
  task,
  patient,
}: {
  task: Task;
  patient: Patient | null | undefined;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { user } = useAccount();
  const { formatDateTime, formatWeekdayDate } = useFormat();
  const getMemberName = useMemberName();
  return (
    <>
      <Card className="gap-2.5">
        <View className="flex-row items-center gap-3">
          <TaskIcon task={task} />
          <View className="flex-1 items-start gap-1">
            <Text variant="measurement" role="heading" className="max-w-full">
              {getTaskTitle(t, task)}
            </Text>
            <TaskStatusChip task={task} />
          </View>
        </View>
        {task.notes ? <Text color="text-muted">{task.notes}</Text> : null}
      </Card>
      <ListCard>
        <ListRow
          title={t('tasks.dueDate')}
          details={[
            formatWeekdayDate(task.dueDate),
            task.completedAt && t('tasks.doneOn', { date: formatDateTime(task.completedAt) }),
          ]}
          leading={<IconCircle name="calendar" />}
        />
        {task.assigneeId !== user.id && (
          <ListRow
            title={t('tasks.assignee')}
            details={[getMemberName(task.assigneeId)]}
            leading={<IconCircle name="user" />}
          />
        )}
        {patient && <PatientLinkRow patient={patient} />}
      </ListCard>
      {patient?.active && task.status === 'pending' && (
        <Button
          label={t('screenings.new')}
          icon="clipboard"
          variant="secondary"
          onPress={() => navigation.navigate('ScreeningForm', { patientId: patient.id })}
        />
      )}
      {task.referralId && <LinkedReferral referralId={task.referralId} />}
    </>
  );
}

function LinkedReferral({ referralId }: { referralId: string }): ReactNode {
  const { t } = useTranslation();
  const { data } = useReferralDetail(referralId);
  if (!data) return null;
  return (
    <Section title={t('referrals.referral')}>
      <ListCard>
        <ReferralRow referral={data.referral} />
      </ListCard>
    </Section>
  );
}
