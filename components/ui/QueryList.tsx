import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { CardList } from './CardList';
import { QueryFallback } from './QueryView';

type PagedQuery<Item> = Pick<
  UseInfiniteQueryResult<Item[]>,
  'data' | 'error' | 'isPaused' | 'hasNextPage'
> & {
  refetch: () => unknown;
  fetchNextPage: (options: { cancelRefetch: boolean }) => unknown;
};

interface QueryListProps<Item> {
  query: PagedQuery<Item>;
  renderItem: (item: Item) => ReactElement;
  header?: ReactElement | null;
  empty: ReactElement;
}

/** A `CardList` of a paged query, with its loading, offline and error states. */
export function QueryList<Item extends { id: string }>({
  query,
  empty,
  ...listProps
}: QueryListProps<Item>): ReactElement {
  return (
    <CardList
      {...listProps}
      items={query.data ?? []}
      getKey={(item) => item.id}
      empty={query.data ? empty : <QueryFallback query={query} />}
      onEndReached={() => query.hasNextPage && query.fetchNextPage({ cancelRefetch: false })}
    />
  );
}
