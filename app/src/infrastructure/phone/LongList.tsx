import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useRef } from 'react';
import type { LongListProps } from '../../domain/longList';

// New records arrive at the top, and should push the rest down rather than hide above them.
const topStaysInView = { disabled: true };

export function LongList<Item>({ onScroll, onRowReached, ...props }: LongListProps<Item>) {
  const listRef = useRef<FlashListRef<Item>>(null);
  return (
    <FlashList
      keyboardShouldPersistTaps="handled"
      {...props}
      ref={listRef}
      onScroll={(event) => {
        onScroll?.(event);
        onRowReached?.(Math.max(0, listRef.current?.getFirstVisibleIndex() ?? 0));
      }}
      onEndReachedThreshold={1}
      maintainVisibleContentPosition={topStaysInView}
    />
  );
}
