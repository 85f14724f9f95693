import type { EndpointName } from '@keyround/core/api/contract';
import type { Me } from '@keyround/core/users/contract';
import type { Confirmation } from './delivery';
import type { KindOf, LookUpKept, OutboxItem } from './queuedWrite';

const startsWith = (items: OutboxItem[], first: OutboxItem[]) =>
  first.every((item, index) => items[index] === item);

/** Lays one person's writes over their kept reads. */
export function createOverlays(kindOf: KindOf, kept: LookUpKept) {
  const latest = new Map<EndpointName, { data: unknown; me: Me; items: OutboxItem[]; result: unknown }>();

  function overlaysOf({ endpoint }: OutboxItem) {
    const { shows, alsoShows = [] } = kindOf(endpoint) ?? {};
    return shows ? [shows, ...alsoShows] : alsoShows;
  }

  const overlayOf = (item: OutboxItem, name: EndpointName) =>
    overlaysOf(item).find((each) => each.in === name);

  /** Every screen shares one result, and a new item is laid over that, so a backlog doesn't slow the next tick. */
  function withWaiting<Data>(name: EndpointName, data: Data, all: OutboxItem[], me: Me) {
    const items = all.filter((item) => !item.refusal && overlayOf(item, name));
    const last = latest.get(name);
    const start =
      last && last.data === data && last.me === me && startsWith(items, last.items)
        ? last
        : { items: [], result: data };
    const result = items
      .slice(start.items.length)
      .reduce(
        (soFar, item) => overlayOf(item, name)?.waiting(soFar, item.input, me, kept) ?? soFar,
        start.result as Data,
      );
    latest.set(name, { data, me, items, result });
    return result;
  }

  return {
    withWaiting,
    withConfirmed: <Data>(name: EndpointName, data: Data, confirmations: Confirmation[], me: Me) =>
      confirmations.reduce((soFar, { item, reply }) => {
        const shown = overlayOf(item, name);
        return (
          shown?.confirmed?.(soFar, reply, item.input) ?? shown?.waiting(soFar, item.input, me, kept) ?? soFar
        );
      }, data),
    readsShowing: (items: OutboxItem[]) => [...new Set(items.flatMap(overlaysOf).map((each) => each.in))],
    titleOf({ endpoint, input }: Pick<OutboxItem, 'endpoint' | 'input'>, earlier: OutboxItem[], me: Me) {
      const kind = kindOf(endpoint);
      if (!kind) throw new Error(`${endpoint} is not a queued write.`);
      const name = kind.shows?.in;
      const data = name && kept(name);
      return kind.describe(
        input,
        name && data && withWaiting(name, data, earlier, latest.get(name)?.me ?? me),
        kept,
      );
    },
  };
}
