import type { ReactElement } from 'react';
import type { FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CanvasScreen } from '@/components/ui/CanvasScreen';
import { EmptyState } from '@/components/ui/EmptyState';
import { StorageFullError } from '@/lib/db/errors';

export function CrashScreen({ error, resetErrorBoundary }: FallbackProps): ReactElement {
  const { t } = useTranslation();
  return (
    <CanvasScreen>
      <View className="flex-1 justify-center">
        <EmptyState
          icon="life-buoy"
          title={t('common.crashTitle')}
          message={t(error instanceof StorageFullError ? 'errors.storage_full' : 'common.crashMessage')}
          action={{ label: t('common.retry'), icon: 'refresh-cw', onPress: resetErrorBoundary }}
        />
      </View>
    </CanvasScreen>
  );
}
