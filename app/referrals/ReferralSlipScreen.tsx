import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { ScreenProps } from '@/app/navigation/routes';
import { SlipCard } from '@/components/referrals/SlipCard';
import { Button } from '@/components/ui/Button';
import { ErrorBanner } from '@/components/ui/ErrorBanner';
import { QueryView } from '@/components/ui/QueryView';
import { StackScreen } from '@/components/ui/StackScreen';
import { useAccount } from '@/hooks/account';
import { useFormat } from '@/hooks/format';
import { useLanguage } from '@/hooks/language';
import { useMemberName } from '@/hooks/members';
import { useReferralDetail } from '@/hooks/referrals';
import { useTemplates } from '@/hooks/screenings';
import { useServices } from '@/hooks/services';
import { useToday } from '@/hooks/today';
import { buildReferralSlip, type ReferralSlip } from '@/lib/referrals/slip';
import { renderSlipHtml } from '@/lib/referrals/slipHtml';

/** Holds no patient name, since a file name shows in notifications and recent-file lists. */
const FILE_NAME = 'hodi-referral-slip.pdf';

export function ReferralSlipScreen({ route }: ScreenProps<'ReferralSlip'>): ReactElement {
  const { t } = useTranslation();
  const organizationName = useAccount().organization.name;
  const formatter = useFormat();
  const today = useToday();
  const getMemberName = useMemberName();
  const { data: templates = [] } = useTemplates();
  const query = useReferralDetail(route.params.referralId);
  const slip =
    query.data &&
    buildReferralSlip(query.data, {
      t,
      formatter,
      today,
      organizationName,
      templates,
      referrerName: getMemberName(query.data.referral.createdBy),
    });

  return (
    <StackScreen
      title={t('referrals.slip.title')}
      subtitle={organizationName}
      footer={slip && <SlipButtons slip={slip} />}
    >
      <QueryView query={query}>{() => slip && <SlipCard slip={slip} />}</QueryView>
    </StackScreen>
  );
}

function SlipButtons({ slip }: { slip: ReferralSlip }): ReactElement {
  const { t } = useTranslation();
  const { sharing } = useServices();
  const language = useLanguage();
  const { mutate, isPending, error } = useMutation({
    networkMode: 'always',
    mutationFn(action: 'print' | 'share') {
      const html = renderSlipHtml(t, slip, language);
      return action === 'print' ? sharing.printHtml(html) : sharing.shareHtmlAsPdf(FILE_NAME, html);
    },
  });
  return (
    <>
      <ErrorBanner error={error} />
      <View className="flex-row flex-wrap gap-2">
        <Button
          label={t('referrals.slip.print')}
          icon="printer"
          variant="secondary"
          className="grow"
          isDisabled={isPending}
          onPress={() => mutate('print')}
        />
        <Button
          label={t('common.share')}
          icon="share-2"
          className="grow"
          isDisabled={isPending}
          onPress={() => mutate('share')}
        />
      </View>
    </>
  );
}
