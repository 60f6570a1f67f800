import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Avatar } from '@/components/ui/Avatar';
import { IconCircle } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { useFacilityName } from '@/hooks/facilities';
import { useFormat } from '@/hooks/format';
import { joinDetails } from '@/lib/i18n/format';
import type { Referral } from '@/lib/records';
import { OPEN_REFERRAL_STATUSES } from '@/lib/referrals/rules';

import { IncomingChip, ReferralStatusChip, STATUS_APPEARANCES, UrgencyChip } from './ReferralChips';

interface ReferralRowProps {
  referral: Pick<Referral, 'id' | 'facilityId' | 'urgency' | 'status' | 'createdAt'>;
  /** Omit it on a screen about one patient: the row is then titled with the facility. */
  patientName?: string;
  isIncoming?: boolean;
  /** Replaces opening the referral. */
  onPress?: () => void;
}

export function ReferralRow({ referral, patientName, isIncoming, onPress }: ReferralRowProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDay } = useFormat();
  const facilityName = useFacilityName()(referral.facilityId) ?? t('referrals.referral');
  const openReferral = onPress ?? (() => navigation.navigate('ReferralDetail', { referralId: referral.id }));
  const day = formatDay(referral.createdAt);

  if (patientName === undefined) {
    return (
      <ListRow
        title={facilityName}
        details={[joinDetails(day, t(`common.urgency.${referral.urgency}`))]}
        leading={<IconCircle name="send" tone={STATUS_APPEARANCES[referral.status].tone} />}
        status={<ReferralStatusChip status={referral.status} />}
        onPress={openReferral}
      />
    );
  }

  const isOpen = OPEN_REFERRAL_STATUSES.includes(referral.status);
  return (
    <ListRow
      title={patientName}
      details={[facilityName, day]}
      leading={<Avatar name={patientName} />}
      trailing={false}
      onPress={openReferral}
    >
      <View className="mt-1.5 flex-row flex-wrap gap-1.5">
        {isOpen && <UrgencyChip urgency={referral.urgency} />}
        {isIncoming && referral.status === 'open' ? (
          <IncomingChip />
        ) : (
          <ReferralStatusChip status={referral.status} />
        )}
      </View>
    </ListRow>
  );
}
