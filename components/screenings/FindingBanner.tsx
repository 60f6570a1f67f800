import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { useAnnouncement } from '@/components/ui/useAnnouncement';
import { joinDetails } from '@/lib/i18n/format';
import { isRedFlag } from '@/lib/screenings/findings';
import { getFindingLabel } from '@/lib/screenings/labels';
import type { Finding } from '@/lib/screenings/types';

interface FindingBannerProps {
  finding: Finding;
  onRefer: (() => void) | undefined;
}

export function FindingBanner({ finding, onRefer }: FindingBannerProps): ReactElement {
  const { t } = useTranslation();
  const title = getFindingLabel(t, finding.id);
  const advice = t(`screenings.advice.${finding.level}`);
  // `Banner` announces only a danger.
  useAnnouncement(isRedFlag(finding) ? undefined : title);

  if (!isRedFlag(finding)) {
    // This title is already the advice, and waiting for the next visit would be wrong.
    return (
      <Banner tone="warning" title={title} message={finding.id === 'testForMalaria' ? undefined : advice} />
    );
  }
  return (
    <Banner tone="danger" title={title} message={joinDetails(t(`common.urgency.${finding.level}`), advice)}>
      {onRefer && (
        <Button
          variant="dangerOutline"
          icon="send"
          label={t('screenings.referralPrompt')}
          onPress={onRefer}
        />
      )}
    </Banner>
  );
}
