import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { StatusChip } from '@/components/ui/StatusChip';
import { joinDetails } from '@/lib/i18n/format';
import type { Evaluation } from '@/lib/screenings/evaluate';

/** For the form's footer: a flag's own banner can be under the keyboard, or on another step. */
export function RedFlagSummary({ evaluation: { redFlags, urgency } }: { evaluation: Evaluation }): ReactNode {
  const { t } = useTranslation();
  if (urgency === null) return null;
  const label = joinDetails(
    t('screenings.redFlagCount', { count: redFlags.length }),
    t(`common.urgency.${urgency}`),
  );
  return <StatusChip tone="danger" icon="alert-triangle" label={label} />;
}
