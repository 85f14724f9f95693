import type { LongListProps } from '@keyround/app/src/domain/longList';
import { startTransition, useEffect, useLayoutEffect, useRef, useState } from 'react';
import type { ScrollView } from 'react-native';
import { createRowHeights } from './rowHeights';
import { rowsBetween, stepTowards } from './spans';

const BATCH_ROWS = 3;
/** The next page is asked for this many rows before it is needed. */
const ROWS_IN_HAND = 25;

type Options = Pick<LongListProps<unknown>, 'batchRows' | 'onEndReached' | 'onRowReached'>;

const isCovered = (list: HTMLElement) =>
  list.closest('[aria-hidden="true"]') !== null || list.clientHeight === 0;

/** Asking for a size lays the new rows out in a task of its own, and leaves the next frame only their painting. */
function layOutBeforeFrame(rows: HTMLElement | null) {
  if ('scheduler' in window) void scheduler.postTask(() => rows?.offsetHeight, { priority: 'user-blocking' });
}

/** Which rows to draw. They follow the view a few at a time, in renders that give way to the reader's input. */
export function useDrawnRows(count: number, { batchRows = BATCH_ROWS, onEndReached, onRowReached }: Options) {
  const scrollerRef = useRef<ScrollView>(null);
  const rowsRef = useRef<HTMLDivElement>(null);
  const [heights] = useState(createRowHeights);
  const [drawn, setDrawn] = useState({ from: 0, to: 2 * batchRows });

  function step() {
    const scroller = scrollerRef.current?.getScrollableNode() as HTMLElement | undefined;
    const rows = rowsRef.current;
    if (count === 0 || !rows || !scroller || isCovered(scroller)) return;
    heights.measure(rows);
    const topPx = scroller.getBoundingClientRect().top - rows.getBoundingClientRect().top;
    const inView = rowsBetween(topPx, topPx + scroller.clientHeight, count, heights.of);
    const next = stepTowards(drawn, inView, count, batchRows);
    startTransition(() => {
      if (next !== drawn) setDrawn(next);
      onRowReached?.(inView.from);
    });
    if (scroller.scrollTop > 0 && count - inView.to < ROWS_IN_HAND) onEndReached?.();
  }

  useLayoutEffect(() => layOutBeforeFrame(rowsRef.current), [drawn]);

  // However many things ask for it, there is one step in a frame.
  const coming = useRef({ frame: 0, step });
  function follow() {
    cancelAnimationFrame(coming.current.frame);
    coming.current.frame = requestAnimationFrame(coming.current.step);
  }

  useEffect(() => {
    // A layout is reported late, to the `follow` of an earlier render.
    coming.current.step = step;
    follow();
  });

  return { scrollerRef, rowsRef, heights, drawn, follow };
}
