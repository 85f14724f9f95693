import type { EndpointName } from '@keyround/core/api/contract';
import { experimental_createQueryPersister, type PersistedQuery } from '@tanstack/query-persist-client-core';
import type { InfiniteData } from '@tanstack/react-query';
import type { KeyValueStore } from '../domain/storage';
import { pack, unpack } from '../utils/storedFormat';
import { CACHE_FORMAT, fitsContract } from './cacheFormat';

const MOST_LISTS = 200;
const MOST_CHARACTERS = 3_000_000;
/** Pruning reads every list, so it waits until this share of either limit has been written. */
const PRUNE_AT_SHARE = 0.5;
const KEY_PREFIX = 'read';

function deserialize(text: string) {
  const query = unpack<PersistedQuery>(CACHE_FORMAT, text);
  const [name, , kind] = query?.queryKey ?? [];
  const replies = kind === 'pages' ? (query?.state.data as InfiniteData<unknown>).pages : [query?.state.data];
  if (query && replies.every((reply) => fitsContract(name as EndpointName, reply))) return query;
  throw new Error('Another release cached this.');
}

/** The lists and records that a person has looked at. They can be fetched again, so they give way to all else. */
export function createListCache(store: KeyValueStore) {
  let shareWritten = 0;

  /** Keeps the newest that fit the limits. */
  async function prune() {
    shareWritten = 0;
    const lists = [];
    for (const key of await store.keys('')) {
      const text = await store.get(key);
      const fetchedAt = unpack<PersistedQuery>(CACHE_FORMAT, text)?.state.dataUpdatedAt ?? 0;
      lists.push({ key, fetchedAt, size: text?.length ?? 0 });
    }
    let characters = 0;
    for (const [index, { key, size }] of lists.sort((a, b) => b.fetchedAt - a.fetchedAt).entries()) {
      if (index >= MOST_LISTS || characters + size > MOST_CHARACTERS) await store.remove(key);
      else characters += size;
    }
  }

  async function setItem(key: string, text: string) {
    await store.set(key, text);
    shareWritten += Math.max(1 / MOST_LISTS, text.length / MOST_CHARACTERS);
    if (shareWritten >= PRUNE_AT_SHARE) await prune();
  }

  const { persisterFn } = experimental_createQueryPersister({
    storage: { getItem: store.get, setItem, removeItem: store.remove },
    prefix: KEY_PREFIX,
    serialize: (query) => pack(CACHE_FORMAT, query),
    deserialize,
    // Old data is what a phone has to work with after a week's leave.
    maxAge: Infinity,
    refetchOnRestore: 'always',
  });

  return {
    persister: persisterFn,
    prune,
    forget: (queryHash: string) => store.remove(`${KEY_PREFIX}-${queryHash}`),
  };
}
