import type { KeyValueStore, PhotoStore } from '../domain/storage';
import { storeUnder } from '../session/accountStorage';
import { createSignal } from '../utils/signal';
import { pack, unpack } from '../utils/storedFormat';
import type { OutboxItem } from './queuedWrite';

/** A release that raises this must convert older items. Those of any other format stay on disk, untouched. */
const ITEM_FORMAT = 1;

const inOrder = (items: OutboxItem[]) => items.sort((a, b) => a.position - b.position);
const itemsIn = (store: KeyValueStore) => storeUnder(store, 'item/');
const readItem = async (disk: KeyValueStore, id: string) =>
  unpack<OutboxItem>(ITEM_FORMAT, await disk.get(id));

export async function readItems(store: KeyValueStore) {
  const disk = itemsIn(store);
  const stored = await Promise.all((await disk.keys('')).map((id) => readItem(disk, id)));
  return inOrder(stored.filter((item) => item !== undefined));
}

/** The outbox's items, one to a key, and their photos. Memory changes only after the disk has, except by `hold`. */
export async function openItemStore(store: KeyValueStore, photos: PhotoStore) {
  const disk = itemsIn(store);
  // Written before a photo and removed after it, so that one orphaned by a kill can be found.
  const photoMarks = storeUnder(store, 'photo/');
  const items = createSignal(await readItems(store));
  const onlyInMemory = new Set<string>();

  const find = (id: string) => items.get().find((item) => item.id === id);

  function remember(ids: string[], present: OutboxItem[]) {
    items.set(inOrder([...items.get().filter(({ id }) => !ids.includes(id)), ...present]));
  }

  async function reload(ids: string[]) {
    if (ids.length === 0) return;
    const stored = await Promise.all(ids.map((id) => readItem(disk, id)));
    remember(
      ids,
      stored.filter((item) => item !== undefined),
    );
  }

  /** A photo that can't be removed now keeps its mark, and goes at the next start. */
  const dropPhoto = (id: string) =>
    photos
      .remove(id)
      .then(() => photoMarks.remove(id))
      .catch(() => {});

  return {
    items,
    find,
    dropPhoto,
    async put(item: OutboxItem, photoUri?: string) {
      if (photoUri) {
        await photoMarks.set(item.id, 'kept');
        await photos.keep(item.id, photoUri);
      }
      await disk.set(item.id, pack(ITEM_FORMAT, item));
      onlyInMemory.delete(item.id);
      remember([item.id], [item]);
    },
    /** For what must count even though the disk would not take it. */
    hold(item: OutboxItem) {
      onlyInMemory.add(item.id);
      remember([item.id], [item]);
    },
    async remove(gone: OutboxItem[]) {
      const ids = gone.map(({ id }) => id);
      await Promise.all(ids.map(disk.remove));
      ids.forEach((id) => onlyInMemory.delete(id));
      remember(ids, []);
      await Promise.all(gone.filter(({ hasPhoto }) => hasPhoto).map(({ id }) => dropPhoto(id)));
    },
    /** Takes in what another tab added or sent, without waiting for word of it. */
    async catchUp() {
      const onDisk = new Set(await disk.keys(''));
      const vanished = items.get().filter(({ id }) => !onDisk.delete(id) && !onlyInMemory.has(id));
      await reload([...onDisk, ...vanished.map(({ id }) => id)]);
    },
    /** Follows other tabs, and tells of each change with the item as it was before. */
    follow: (onChange: (before: OutboxItem | undefined) => void) =>
      disk.onChangeElsewhere((id) => {
        const before = find(id);
        void reload([id]).then(() => onChange(before));
      }),
    async dropOrphanedPhotos() {
      for (const id of await photoMarks.keys('')) if ((await disk.get(id)) === null) await dropPhoto(id);
    },
  };
}

export type ItemStore = Awaited<ReturnType<typeof openItemStore>>;
