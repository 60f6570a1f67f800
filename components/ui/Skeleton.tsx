import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ListCard } from './Card';

export function Skeleton({ rowCount = 4 }: { rowCount?: number }): ReactElement {
  const { t } = useTranslation();
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')}>
      <ListCard>
        {Array.from({ length: rowCount }, (_, index) => (
          <View key={index} className="flex-row items-center gap-3 p-3.5">
            <View className="h-10 w-10 rounded-full bg-primary-subtle" />
            <View className="flex-1 gap-2">
              <View className="h-3.5 w-3/5 rounded-full bg-primary-subtle" />
              <View className="h-3 w-2/5 rounded-full bg-neutral-subtle" />
            </View>
          </View>
        ))}
      </ListCard>
    </View>
  );
}
