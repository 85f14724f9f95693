import { FlashList } from '@shopify/flash-list';
import { Fragment, memo, useState, type ReactElement, type ReactNode } from 'react';
import { Platform, ScrollView, type NativeScrollEvent, type ScrollViewProps } from 'react-native';

type Props<Item> = Pick<ScrollViewProps, 'onScroll' | 'refreshControl' | 'contentContainerStyle'> & {
  data: readonly Item[];
  keyExtractor: (item: Item) => string;
  getItemType?: (item: Item) => string;
  renderItem: (row: { item: Item }) => ReactElement;
  ListHeaderComponent?: ReactElement | null;
  ListEmptyComponent?: ReactElement;
  ListFooterComponent?: ReactElement;
  onEndReached?: () => void;
  /** How many rows a browser adds at a time. Fewer suit rows that are slow to draw. */
  batchRows?: number;
};

/** Drawn at first, and kept fresh on each side of the view. */
const NEAR_ROWS = 50;

const scrolling = { keyboardShouldPersistTaps: 'handled', scrollEventThrottle: 16 } as const;
// New records arrive at the top, and should push the rest down rather than hide above them.
const topStaysInView = { disabled: true };

/** A list of any length, whose work on each render doesn't grow with it. */
export function LongList<Item>(props: Props<Item>) {
  if (Platform.OS === 'web') return <GrowingList {...props} />;
  return (
    <FlashList
      {...scrolling}
      {...props}
      onEndReachedThreshold={1}
      maintainVisibleContentPosition={topStaysInView}
    />
  );
}

/**
 * Adds rows in batches as the reader nears the end. In a browser FlashList's reuse of rows shuffles the order of the
 * Tab key and of screen readers, and FlatList loses its measurements while its screen is hidden.
 */
function GrowingList<Item>(props: Props<Item>) {
  const { data, keyExtractor, renderItem, batchRows = NEAR_ROWS } = props;
  const nearBatches = Math.ceil(NEAR_ROWS / batchRows);
  const [reached, setReached] = useState(nearBatches);
  const [inView, setInView] = useState(0);
  const available = Math.ceil(data.length / batchRows);
  const drawn = Math.min(reached, available);

  function follow({ contentOffset, contentSize, layoutMeasurement }: NativeScrollEvent) {
    if (contentSize.height === 0) return;
    setInView(Math.floor((drawn * contentOffset.y) / contentSize.height));
    const screensLeft = (contentSize.height - contentOffset.y) / layoutMeasurement.height - 1;
    if (screensLeft > 1) return;
    setReached(drawn + 1);
    if (drawn === available) props.onEndReached?.();
  }

  return (
    <ScrollView
      {...scrolling}
      contentContainerStyle={props.contentContainerStyle}
      onScroll={(event) => {
        follow(event.nativeEvent);
        props.onScroll?.(event);
      }}
    >
      {props.ListHeaderComponent}
      {data.length === 0 && props.ListEmptyComponent}
      {Array.from({ length: drawn }, (_, batch) => (
        <Batch key={batch} far={Math.abs(batch - Math.min(inView, drawn - 1)) > nearBatches}>
          {data.slice(batch * batchRows, (batch + 1) * batchRows).map((item) => (
            <Fragment key={keyExtractor(item)}>{renderItem({ item })}</Fragment>
          ))}
        </Batch>
      ))}
      {props.ListFooterComponent}
    </ScrollView>
  );
}

/** Rows far from the view are not drawn again until the reader comes back to them. */
const Batch = memo(
  ({ children }: { far: boolean; children: ReactNode }) => children,
  (_, next) => next.far,
);
