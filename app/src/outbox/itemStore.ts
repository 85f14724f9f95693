import type { KeyValueStore } from '../domain/storage';
import { createSignal } from '../utils/signal';
import type { OutboxItem } from './queuedWrite';

const inOrder = (items: OutboxItem[]) => items.sort((a, b) => a.position - b.position);

/** The outbox's items, one to a key. Memory changes only after the disk has. */
export async function openItemStore(store: KeyValueStore) {
  const read = async (id: string) => JSON.parse((await store.get(id)) ?? 'null') as OutboxItem | null;
  const stored = await Promise.all((await store.keys('')).map(read));
  const items = createSignal(inOrder(stored.filter((item) => item !== null)));

  function remember(id: string, item: OutboxItem | null) {
    const others = items.get().filter((each) => each.id !== id);
    items.set(item ? inOrder([...others, item]) : others);
  }

  return {
    items,
    async put(item: OutboxItem) {
      await store.set(item.id, JSON.stringify(item));
      remember(item.id, item);
    },
    async remove(id: string) {
      await store.remove(id);
      remember(id, null);
    },
    /** Takes in what another tab did to this item. */
    reload: async (id: string) => remember(id, await read(id)),
  };
}
