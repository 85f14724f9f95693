import type { LongListProps } from '@keyround/app/src/domain/longList';
import { memo, useDeferredValue, useMemo, useState, type ReactElement } from 'react';
import { ScrollView } from 'react-native';
import { useDrawnRows } from './useDrawnRows';

type RowProps<Item> = Pick<LongListProps<Item>, 'renderItem'> & { item: Item; index: number };

const Row = memo(<Item,>({ renderItem, ...row }: RowProps<Item>) => renderItem(row)) as <Item>(
  props: RowProps<Item>,
) => ReactElement;

/**
 * Draws the rows around the view in their own order, and leaves room for the rest. FlashList's reuse of rows shuffles
 * the order of the Tab key and of screen readers, and FlatList loses its measurements while its screen is hidden.
 */
export function LongList<Item>(props: LongListProps<Item>) {
  const { data, keyExtractor, renderItem, ListEmptyComponent, ListFooterComponent } = useDeferredValue(props);
  const { scrollerRef, rowsRef, heights, drawn, follow } = useDrawnRows(data.length, props);
  const [focusedKey, setFocusedKey] = useState<string>();
  const focused = useMemo(
    () => (focusedKey ? data.findIndex((item, index) => keyExtractor(item, index) === focusedKey) : -1),
    [data, keyExtractor, focusedKey],
  );

  // However far the reader scrolls, the keyboard enters at the first row and goes on from the one that it was at.
  const near = Array.from({ length: drawn.to - drawn.from }, (_, n) => drawn.from + n);
  const indexes = [...new Set([0, focused - 1, focused, focused + 1, ...near])]
    .filter((index) => index >= 0 && index < data.length)
    .sort((a, b) => a - b);

  function rowAndGap(index: number, next = data.length) {
    const item = data[index] as Item;
    const key = keyExtractor(item, index);
    const gapPx = heights.total({ from: index + 1, to: next });
    return [
      <div
        key={key}
        data-row={index}
        style={index < PAINTED_ONCE_ROWS ? paintedOnce : rowStyle}
        onFocus={() => setFocusedKey(key)}
      >
        <Row item={item} index={index} renderItem={renderItem} />
      </div>,
      gapPx > 0 && <div key={`after ${key}`} style={{ ...unanchored, height: gapPx }} />,
    ];
  }

  return (
    <ScrollView
      ref={scrollerRef}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={16}
      contentContainerStyle={props.contentContainerStyle}
      onLayout={follow}
      onScroll={(event) => {
        follow();
        props.onScroll?.(event);
      }}
    >
      {props.ListHeaderComponent}
      {data.length === 0 && ListEmptyComponent}
      <div ref={rowsRef}>{indexes.flatMap((index, n) => rowAndGap(index, indexes[n + 1]))}</div>
      <div style={unanchored}>{ListFooterComponent}</div>
    </ScrollView>
  );
}

const column = { display: 'flex', flexDirection: 'column' } as const;
/** Each row is laid out by itself, so that a new one leaves the others as they were. */
const rowStyle = { ...column, contain: 'layout' } as const;
/** A row with a transform isn't painted again as the list moves. Far down a list, Chromium loses more by it than it gains. */
const paintedOnce = { ...rowStyle, transform: 'translate(0)' };
const PAINTED_ONCE_ROWS = 1000;
/** The browser keeps a row still when heights above it change. Holding the foot still would skip each new page. */
const unanchored = { ...column, overflowAnchor: 'none' } as const;
