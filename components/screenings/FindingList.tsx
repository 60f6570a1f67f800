import type { ReactElement } from 'react';

import { ListCard } from '@/components/ui/Card';
import { IconCircle } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { UrgencyChip } from '@/components/referrals/ReferralChips';
import { useLocalizer } from '@/hooks/screenings';
import { isRedFlag } from '@/lib/screenings/findings';
import { describeFindingValues, getFindingLabel } from '@/lib/screenings/labels';
import type { Finding, ScreeningTemplate, ScreeningValues } from '@/lib/screenings/types';

interface FindingListProps {
  template: ScreeningTemplate;
  findings: Finding[];
  values: ScreeningValues;
}

export function FindingList({ template, findings, values }: FindingListProps): ReactElement {
  const localizer = useLocalizer();
  return (
    <ListCard>
      {findings.map((finding) => (
        <ListRow
          key={finding.id}
          title={getFindingLabel(localizer.t, finding.id)}
          details={[describeFindingValues(localizer, template, finding, values)]}
          leading={
            isRedFlag(finding) ? (
              <IconCircle name="alert-triangle" tone="danger" />
            ) : (
              <IconCircle name="info" tone="warning" />
            )
          }
          status={isRedFlag(finding) && <UrgencyChip urgency={finding.level} />}
        />
      ))}
    </ListCard>
  );
}
