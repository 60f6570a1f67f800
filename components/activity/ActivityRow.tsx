import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ENTITY_ICONS } from '@/components/ui/entityIcons';
import { IconCircle, type IconName } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import type { Tone } from '@/components/ui/tones';
import { useFormat } from '@/hooks/format';
import { useScreeningLink } from '@/hooks/recordLinks';
import { describeActivity, type ActivityEntry } from '@/lib/activity/sentences';
import { joinDetails } from '@/lib/i18n/format';

const APPEARANCES: Record<ActivityEntry['entityType'], { name: IconName; tone: Tone }> = {
  patient: { name: ENTITY_ICONS.patient, tone: 'primary' },
  screening: { name: ENTITY_ICONS.screening, tone: 'primary' },
  referral: { name: ENTITY_ICONS.referral, tone: 'info' },
  task: { name: ENTITY_ICONS.task, tone: 'primary' },
  facility: { name: ENTITY_ICONS.facility, tone: 'neutral' },
  user: { name: 'shield', tone: 'neutral' },
  invite: { name: 'mail', tone: 'neutral' },
  organization: { name: 'briefcase', tone: 'neutral' },
  export: { name: 'download', tone: 'warning' },
};

/** Returns undefined for an entry whose record has no screen or no longer exists. */
function useRecordLink(entry: ActivityEntry): (() => void) | undefined {
  const navigation = useNavigation();
  const openScreening = useScreeningLink();
  const { entityId: id, entityType, action, subjectName } = entry;
  const patientId = entry.patientId ?? undefined;
  if (subjectName === null || action === 'deleted') return undefined;
  switch (entityType) {
    case 'patient':
      return () => navigation.navigate('PatientDetail', { patientId: id });
    case 'screening':
      return patientId === undefined ? undefined : () => openScreening(id, patientId);
    case 'referral':
      return () => navigation.navigate('ReferralDetail', { referralId: id, patientId });
    case 'task':
      return () => navigation.navigate('TaskDetail', { taskId: id, patientId });
    case 'facility':
      return () => navigation.navigate('FacilityForm', { facilityId: id });
    case 'user':
      return () => navigation.navigate('ChwDetail', { userId: id });
    case 'invite':
      return () => navigation.navigate('Tabs', { screen: 'Chws' });
    default:
      return undefined;
  }
}

export function ActivityRow({ entry }: { entry: ActivityEntry }): ReactElement {
  const { t } = useTranslation();
  const { formatDay, formatTime } = useFormat();
  return (
    <ListRow
      title={describeActivity(t, entry)}
      details={[joinDetails(formatDay(entry.at), formatTime(entry.at))]}
      leading={<IconCircle {...APPEARANCES[entry.entityType]} />}
      onPress={useRecordLink(entry)}
    />
  );
}
