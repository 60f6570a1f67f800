import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListCard } from '@/components/ui/Card';
import { IconCircle } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { StatusChip } from '@/components/ui/StatusChip';
import { useFormat } from '@/hooks/format';
import type { Dashboard } from '@/lib/dashboard/types';

const ITEMS = [
  {
    countName: 'overdueReferralCount',
    route: 'OverdueReferrals',
    labelKey: 'dashboard.overdueReferrals',
    icon: 'send',
    tone: 'danger',
  },
  {
    countName: 'unreferredScreeningCount',
    route: 'UnreferredScreenings',
    labelKey: 'dashboard.unreferredScreenings',
    icon: 'alert-triangle',
    tone: 'danger',
  },
  {
    countName: 'unsyncedChwCount',
    route: 'UnsyncedChws',
    labelKey: 'dashboard.unsyncedChws',
    icon: 'cloud-off',
    tone: 'warning',
  },
] as const;

export function NeedsActionCard({ counts }: { counts: Dashboard['needsAction'] }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatNumber } = useFormat();
  const items = ITEMS.filter(({ countName }) => counts[countName] > 0);
  if (items.length === 0) return null;
  return (
    <Section title={t('dashboard.needsAction')}>
      <ListCard>
        {items.map(({ countName, route, labelKey, icon, tone }) => (
          <ListRow
            key={route}
            title={t(labelKey)}
            leading={<IconCircle name={icon} tone={tone} />}
            trailing={<StatusChip label={formatNumber(counts[countName])} tone={tone} />}
            onPress={() => navigation.navigate(route)}
          />
        ))}
      </ListCard>
    </Section>
  );
}
