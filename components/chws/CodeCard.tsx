import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { useFormat } from '@/hooks/format';
import type { Instant } from '@/lib/dates';

export function CodeCard({ code, expiresAt }: { code: string; expiresAt: Instant }): ReactElement {
  const { t } = useTranslation();
  const { formatDateTime } = useFormat();
  return (
    <View className="gap-1 rounded-card bg-primary-subtle px-3 py-6">
      <Text variant="header" selectable className="text-center">
        {code}
      </Text>
      <Text variant="secondary" color="primary-text" className="text-center">
        {t('chws.validUntil', { date: formatDateTime(expiresAt) })}
      </Text>
    </View>
  );
}
