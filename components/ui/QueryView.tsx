import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { describeError } from '@/lib/i18n/errors';

import { EmptyState } from './EmptyState';
import { Skeleton } from './Skeleton';

interface QueryState<Data> {
  data: Data | undefined;
  error: unknown;
  isPaused: boolean;
  refetch: () => unknown;
}

/** What to show while a query has no data: offline, failed or loading. */
export function QueryFallback({ query }: { query: QueryState<unknown> }): ReactElement {
  const { t } = useTranslation();
  if (query.isPaused) {
    return (
      <EmptyState
        icon="cloud-off"
        title={t('common.needsConnection')}
        message={t('common.connectToContinue')}
      />
    );
  }
  if (query.error) {
    return (
      <EmptyState
        icon="alert-circle"
        title={t('common.couldNotLoad')}
        message={describeError(t, query.error)}
        action={{ label: t('common.retry'), icon: 'refresh-cw', onPress: query.refetch }}
      />
    );
  }
  return <Skeleton />;
}

interface QueryViewProps<Data> {
  query: QueryState<Data | null>;
  children: (data: Data) => ReactNode;
}

/** Renders a query's data. `null` data means that the record is not on this phone. */
export function QueryView<Data>({ query, children }: QueryViewProps<Data>): ReactNode {
  const { t } = useTranslation();
  if (query.data === undefined) return <QueryFallback query={query} />;
  if (query.data === null) {
    return (
      <EmptyState icon="search" title={t('common.recordMissing')} message={t('common.recordMissingHint')} />
    );
  }
  return children(query.data);
}
