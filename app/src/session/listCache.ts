import type { EndpointName } from '@keyround/core/api/contract';
import { experimental_createQueryPersister, type PersistedQuery } from '@tanstack/query-persist-client-core';
import type { KeyValueStore } from '../domain/storage';
import { pack, unpack } from '../utils/storedFormat';
import { CACHE_FORMAT, fitsContract } from './cacheFormat';
import { isPaged, withoutFarBelow, type LoadedPages } from './nearPages';

const MOST_LISTS = 200;
const MOST_CHARACTERS = 3_000_000;
/** Pruning reads every list, so it waits until this share of either limit has been written. */
const PRUNE_AT_SHARE = 0.5;
const KEY_PREFIX = 'read';

/** A list opens at its top, so only its first pages are worth the disk's time and room. */
function serialize(query: PersistedQuery) {
  const { data } = query.state;
  const kept = isPaged(query) ? withoutFarBelow(data as LoadedPages<unknown>, 0) : data;
  return pack(CACHE_FORMAT, { ...query, state: { ...query.state, data: kept } });
}

function deserialize(text: string) {
  const query = unpack<PersistedQuery>(CACHE_FORMAT, text);
  const [name] = query?.queryKey ?? [];
  const data = query?.state.data;
  const replies = query && isPaged(query) ? (data as LoadedPages<unknown>).pages : [data];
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
    serialize,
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
