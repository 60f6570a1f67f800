import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { EmptyIllustration } from '@/components/ui/Illustration';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Skeleton } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { useIsOnline } from '@/hooks/network';
import { useSyncStatus } from '@/hooks/sync';

/** Wraps an empty state, which would be untrue until the first download has ended. */
export function FirstSyncGate({ children }: { children?: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { isLoaded, firstSync, phase } = useSyncStatus();
  if (!isLoaded) return <Skeleton />;
  if (firstSync === null) return children;

  const { downloadedCount: part, totalCount: total } = firstSync;
  const isStalled = !isOnline || phase === 'failed';
  return (
    <Card className="gap-3">
      <View className="items-center">
        <EmptyIllustration icon={isStalled ? 'cloud-off' : 'download-cloud'} />
      </View>
      <Text variant="section" className="text-center">
        {t('sync.downloading')}
      </Text>
      <ProgressBar label={t('sync.downloading')} fraction={total ? part / total : 0} />
      {total !== null && (
        <Text variant="label" className="text-center">
          {t('common.fraction', { part, total })}
        </Text>
      )}
      {isStalled && (
        <Text variant="secondary" className="text-center">
          {t('sync.downloadOffline')}
        </Text>
      )}
    </Card>
  );
}
