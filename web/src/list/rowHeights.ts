import type { Span } from './spans';

/** Each row's height when it was last drawn. One that was never drawn is taken to be like the first few. */
export function createRowHeights() {
  const knownPx = new Map<number, number>();
  let guessPx = 0;
  const of = (row: number) => knownPx.get(row) ?? guessPx;

  return {
    of,
    total({ from, to }: Span) {
      let sumPx = 0;
      for (let row = from; row < to; row++) sumPx += of(row);
      return sumPx;
    },
    measure(list: HTMLElement) {
      const rows = [...list.querySelectorAll<HTMLElement>(':scope > [data-row]')];
      for (const row of rows) knownPx.set(Number(row.dataset.row), row.getBoundingClientRect().height);
      // A guess that kept changing would move the rows under the reader.
      if (rows.length > 0) guessPx ||= [...knownPx.values()].reduce((sum, each) => sum + each) / knownPx.size;
    },
  };
}
