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
