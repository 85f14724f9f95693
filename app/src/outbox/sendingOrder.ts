import type { KindOf, Lane, OutboxItem } from './queuedWrite';

const namesIt = (input: OutboxItem['input'], earlier: OutboxItem) =>
  Object.values(input).includes(earlier.id);

export const laneOf = ({ endpoint }: Pick<OutboxItem, 'endpoint'>, kindOf: KindOf) =>
  kindOf(endpoint)?.lane ?? 'record';

function waitsFor(item: OutboxItem, earlier: OutboxItem, kindOf: KindOf) {
  if (laneOf(item, kindOf) === 'urgent' && laneOf(earlier, kindOf) !== 'urgent') return false;
  return kindOf(item.endpoint)?.waitsFor?.(item.input, earlier) ?? namesIt(item.input, earlier);
}

/** The first item of a lane that is not parked and waits for no other. */
export const nextToSend = (items: OutboxItem[], lane: Lane, kindOf: KindOf) =>
  items.find(
    (item, index) =>
      laneOf(item, kindOf) === lane &&
      !item.refusal &&
      !items.slice(0, index).some((earlier) => waitsFor(item, earlier, kindOf)),
  );

/** The items that cannot go until this one has, directly or through others. */
export function heldUpBy(blocker: OutboxItem, items: OutboxItem[], kindOf: KindOf) {
  const stuck = [blocker];
  for (const item of items.slice(items.indexOf(blocker) + 1)) {
    if (stuck.some((earlier) => waitsFor(item, earlier, kindOf))) stuck.push(item);
  }
  return stuck.slice(1);
}
