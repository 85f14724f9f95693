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

/** The items that cannot go until these have, directly or through others. */
export function heldUpBy(blockers: OutboxItem[], items: OutboxItem[], kindOf: KindOf) {
  const stuck: OutboxItem[] = [];
  for (const item of items) {
    if (blockers.includes(item) || stuck.some((earlier) => waitsFor(item, earlier, kindOf))) stuck.push(item);
  }
  return stuck.filter((item) => !blockers.includes(item));
}
