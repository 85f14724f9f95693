/** The rows from `from` up to, but without, `to`. */
export interface Span {
  from: number;
  to: number;
}

/** Kept in the page on each side of the view, for the next turn of the wheel, the Tab key and screen readers. */
const NEAR_ROWS = 10;
/** Many a list is never scrolled, and each row adds to the time that its screen takes to open. */
const NEAR_ROWS_AT_TOP = 4;
/** A list this short is drawn whole, so that the browser's own search finds all of it. */
const WHOLE_UP_TO_ROWS = 40;

/** One step from the rows that are drawn towards those around the view. No step adds or drops more than `most` at an end. */
export function stepTowards(drawn: Span, inView: Span, count: number, most: number): Span {
  const spare = inView.from === 0 ? NEAR_ROWS_AT_TOP : NEAR_ROWS;
  const near = count <= WHOLE_UP_TO_ROWS ? WHOLE_UP_TO_ROWS : spare;
  // With room past the last row, a new record doesn't push that one out for a moment.
  const wanted = {
    from: Math.max(0, inView.from - near),
    to: Math.min(count + most, inView.to + near),
  };
  if (inView.from > drawn.to || inView.to < drawn.from) return { from: inView.from, to: inView.from + most };
  const toward = (now: number, goal: number) => now + Math.max(-most, Math.min(most, goal - now));
  const [from, to] = [toward(drawn.from, wanted.from), toward(drawn.to, wanted.to)];
  if (from < drawn.from && to > drawn.to)
    return inView.from < drawn.from ? { ...drawn, from } : { ...drawn, to };
  return from === drawn.from && to === drawn.to ? drawn : { from, to };
}

/** The rows that lie between two heights, counted from the top of the first. */
export function rowsBetween(
  topPx: number,
  bottomPx: number,
  count: number,
  heightOf: (row: number) => number,
) {
  let [from, to, reachedPx] = [0, 0, 0];
  while (to < count && reachedPx < bottomPx) {
    if (reachedPx <= topPx) from = to;
    reachedPx += heightOf(to++);
  }
  return { from, to };
}
