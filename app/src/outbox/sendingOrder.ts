import type { KindOf, Lane, OutboxItem } from './queuedWrite';

const namesIt = (input: OutboxItem['input'], earlier: OutboxItem) =>
  Object.values(input).includes(earlier.id);

export const laneOf = ({ endpoint, hasPhoto }: OutboxItem, kindOf: KindOf): Lane =>
  kindOf(endpoint)?.lane ?? (hasPhoto ? 'selfie' : 'record');

function waitsFor(item: OutboxItem, earlier: OutboxItem, kindOf: KindOf) {
  if (laneOf(item, kindOf) === 'urgent' && laneOf(earlier, kindOf) !== 'urgent') return false;
  return kindOf(item.endpoint)?.waitsFor?.(item.input, earlier) ?? namesIt(item.input, earlier);
}

/** The first of the chosen items that is not parked and waits for no other. */
const firstReady = (items: OutboxItem[], kindOf: KindOf, isChosen: (item: OutboxItem) => boolean) =>
  items.find(
    (item, index) =>
      isChosen(item) &&
      !item.refusal &&
      !items.slice(0, index).some((earlier) => waitsFor(item, earlier, kindOf)),
  );

const lineOf = (lane: Lane) => (lane === 'selfie' ? 'record' : lane);

/** Records and selfies stand in one line, and take turns in it unless the selfie at its head is slow. */
export function nextToSend(items: OutboxItem[], lane: Lane, kindOf: KindOf, isSelfieSlow: boolean) {
  const head = firstReady(items, kindOf, (item) => lineOf(laneOf(item, kindOf)) === lineOf(lane));
  if (!head || laneOf(head, kindOf) === lane) return head;
  if (lane !== 'record' || !isSelfieSlow) return undefined;
  const mayOvertake = (item: OutboxItem) =>
    laneOf(item, kindOf) === 'record' && !kindOf(item.endpoint)?.keepsItsTurn;
  return firstReady(items, kindOf, mayOvertake);
}

/** The items that cannot go until these have, directly or through others. */
export function heldUpBy(blockers: OutboxItem[], items: OutboxItem[], kindOf: KindOf) {
  const stuck: OutboxItem[] = [];
  for (const item of items) {
    if (blockers.includes(item) || stuck.some((earlier) => waitsFor(item, earlier, kindOf))) stuck.push(item);
  }
  return stuck.filter((item) => !blockers.includes(item));
}
