import type { Tokens } from '@keyround/core/auth/contract';
import type { KeyValueStore, SecretStore } from '../domain/storage';

/** Everything stored for a person is under this, so nothing is ever read or sent as someone else, or elsewhere. */
export const accountKey = (serverUrl: string, userId: string) => `${serverUrl}/${userId}`;

export const tokenStore = (secrets: SecretStore, account: string) => ({
  read: async () => JSON.parse((await secrets.get(account)) ?? 'null') as Tokens | null,
  write: (tokens: Tokens) => secrets.set(account, JSON.stringify(tokens)),
  clear: () => secrets.remove(account),
});

export type TokenStore = ReturnType<typeof tokenStore>;

/** The part of a store whose keys begin with `prefix`, seen without it. */
export const storeUnder = (store: KeyValueStore, prefix: string): KeyValueStore => ({
  get: (key) => store.get(prefix + key),
  set: (key, value) => store.set(prefix + key, value),
  remove: (key) => store.remove(prefix + key),
  keys: async (start) => (await store.keys(prefix + start)).map((key) => key.slice(prefix.length)),
  onChangeElsewhere: (listener) =>
    store.onChangeElsewhere((key) => {
      if (key.startsWith(prefix)) listener(key.slice(prefix.length));
    }),
});

export async function emptyStore(store: KeyValueStore) {
  await Promise.all((await store.keys('')).map(store.remove));
}

export const outboxStore = (storage: KeyValueStore, account: string) =>
  storeUnder(storage, `outbox/${account}/`);

/** The ids of this server's users who have anything unsent on the device. */
export async function peopleWithOutboxes(storage: KeyValueStore, serverUrl: string) {
  const keys = await outboxStore(storage, serverUrl).keys('');
  return [...new Set(keys.map((key) => key.slice(0, key.indexOf('/'))))];
}

const allCaches = (storage: KeyValueStore) => storeUnder(storage, 'cache/');

export const cacheStore = (storage: KeyValueStore, account: string) =>
  storeUnder(allCaches(storage), `${account}/`);

/** Finishes any sign-out that a kill cut short. */
export async function dropOtherCaches(storage: KeyValueStore, account: string) {
  const caches = allCaches(storage);
  const others = (await caches.keys('')).filter((key) => !key.startsWith(`${account}/`));
  await Promise.all(others.map(caches.remove));
}
