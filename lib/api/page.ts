/** One page of a keyset-paged route. */
export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}
