import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FilterChips } from '@/components/ui/FilterChips';
import { RANGE_DAY_COUNTS, type RangeDays } from '@/lib/progress/figures';

interface RangeChipsProps {
  value: RangeDays;
  onChange: (value: RangeDays) => void;
}

export function RangeChips(props: RangeChipsProps): ReactElement {
  const { t } = useTranslation();
  const options = RANGE_DAY_COUNTS.map((count) => ({ value: count, label: t('common.dayCount', { count }) }));
  return <FilterChips isStretched options={options} {...props} />;
}
