import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';

import { ListCardCell } from './Card';
import { FLOATING_BUTTON_CLEARANCE } from './FloatingButton';

const CONTENT_STYLE = { paddingHorizontal: 16, paddingBottom: FLOATING_BUTTON_CLEARANCE };
const NO_SCROLL_ANCHORING = { disabled: true };

interface CardListProps<Item> {
  items: Item[];
  getKey: (item: Item) => string;
  renderItem: (item: Item) => ReactElement;
  header?: ReactElement | null;
  footer?: ReactElement | null;
  empty?: ReactElement | null;
  onEndReached?: () => void;
}

/** A virtualized `ListCard`. Its screen sets `isScrollable={false}`. */
export function CardList<Item>({
  items,
  getKey,
  renderItem,
  header,
  footer,
  empty,
  onEndReached,
}: CardListProps<Item>): ReactElement {
  return (
    <FlashList
      data={items}
      keyExtractor={getKey}
      renderItem={({ item, index }) => (
        <ListCardCell isFirst={index === 0} isLast={index === items.length - 1}>
          {renderItem(item)}
        </ListCardCell>
      )}
      ListHeaderComponent={header}
      ListFooterComponent={footer}
      ListEmptyComponent={empty}
      onEndReached={onEndReached}
      onEndReachedThreshold={1}
      contentContainerStyle={CONTENT_STYLE}
      maintainVisibleContentPosition={NO_SCROLL_ANCHORING}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
    />
  );
}
