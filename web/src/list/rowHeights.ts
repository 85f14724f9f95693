import type { Span } from './spans';

/** Each row's height when it was last drawn. One that was never drawn is taken to be like the first few. */
export function createRowHeights() {
  const knownPx: number[] = [];
  let guessPx = 0;
  const of = (row: number) => knownPx[row] ?? guessPx;

  return {
    of,
    total({ from, to }: Span) {
      let sumPx = 0;
      for (let row = from; row < to; row++) sumPx += of(row);
      return sumPx;
    },
    measure(list: HTMLElement) {
      const rows = ([...list.children] as HTMLElement[]).filter((child) => child.dataset.row);
      for (const row of rows) knownPx[Number(row.dataset.row)] = row.getBoundingClientRect().height;
      // A guess that kept changing would move the rows under the reader.
      if (rows.length > 0) guessPx ||= knownPx.reduce((sum, each) => sum + each) / rows.length;
    },
  };
}
