import type { ReactElement } from 'react';
import type { ScrollViewProps } from 'react-native';

export interface LongListProps<Item> extends Pick<
  ScrollViewProps,
  'onScroll' | 'refreshControl' | 'contentContainerStyle'
> {
  data: readonly Item[];
  keyExtractor: (item: Item, index: number) => string;
  getItemType?: (item: Item, index: number) => string;
  renderItem: (row: { item: Item; index: number }) => ReactElement;
  ListHeaderComponent?: ReactElement | null;
  ListEmptyComponent?: ReactElement;
  ListFooterComponent?: ReactElement;
  onEndReached?: () => void;
  /** Tells which row is the first in view. */
  onRowReached?: (index: number) => void;
  /** How many rows a browser adds at a time. Fewer suit rows that are slow to draw. */
  batchRows?: number;
}

/** A list of any length, which draws only the rows around the view. */
export type LongList = <Item>(props: LongListProps<Item>) => ReactElement;
