import type { KeyValueStore, PhotoStore, SecretStore } from '@keyround/app/src/domain/storage';
import { del, get, promisifyRequest, set, type UseStore } from 'idb-keyval';
import { durableTable } from './database';

function textStore(table: UseStore, onChange?: (key: string) => void): SecretStore {
  return {
    get: async (key) => (await get<string>(key, table)) ?? null,
    set: (key, value) => set(key, value, table).then(() => onChange?.(key)),
    remove: (key) => del(key, table).then(() => onChange?.(key)),
  };
}

function sharedStore(table: UseStore): KeyValueStore {
  // A channel hears every other channel of its name, and never itself.
  const otherTabs = new BroadcastChannel('keyround-storage');
  return {
    ...textStore(table, (key) => otherTabs.postMessage(key)),
    async keys(prefix) {
      const range = IDBKeyRange.bound(prefix, `${prefix}\uffff`);
      return (await table('readonly', (rows) => promisifyRequest(rows.getAllKeys(range)))) as string[];
    },
    onChangeElsewhere(listener) {
      const onMessage = (event: MessageEvent<string>) => listener(event.data);
      otherTabs.addEventListener('message', onMessage);
      return () => otherTabs.removeEventListener('message', onMessage);
    },
  };
}

function photoStore(table: UseStore): PhotoStore {
  const addresses = new Map<string, string>();
  function release(key: string) {
    const uri = addresses.get(key);
    if (uri) URL.revokeObjectURL(uri);
    addresses.delete(key);
  }

  return {
    async keep(key, uri) {
      // Bytes, because Safari's private windows refuse to store a Blob.
      await set(key, await (await fetch(uri)).arrayBuffer(), table);
      release(key);
    },
    async uriOf(key) {
      const known = addresses.get(key);
      if (known) return known;
      const bytes = await get<ArrayBuffer>(key, table);
      if (!bytes) throw new Error(`No photo is kept as ${key}.`);
      const uri = URL.createObjectURL(new Blob([bytes], { type: 'image/jpeg' }));
      addresses.set(key, uri);
      return uri;
    },
    remove: (key) => del(key, table).then(() => release(key)),
    asPart: async (uri) => new File([await (await fetch(uri)).blob()], 'photo.jpg', { type: 'image/jpeg' }),
  };
}

export const createStores = () => ({
  secrets: textStore(durableTable('secrets')),
  storage: sharedStore(durableTable('values')),
  photos: photoStore(durableTable('photos')),
});
