import { contract, type EndpointName, type Reply } from '@keyround/core/api/contract';
import type { RecordType } from '@keyround/core/api/recordTypes';
import { experimental_createQueryPersister } from '@tanstack/query-persist-client-core';
import { QueryClient } from '@tanstack/react-query';
import type { KeyValueStore } from '../domain/storage';

const FRESH_FOR_MS = 5000;

export const readKey = (name: EndpointName, input: object = {}) => [name, input] as const;

/** What the server last said to one person, in memory and on disk. */
export function createServerCache(store: KeyValueStore) {
  const persister = experimental_createQueryPersister({
    storage: { getItem: store.get, setItem: store.set, removeItem: store.remove },
    // Old data is what a phone has to work with after a week's leave.
    maxAge: Infinity,
    refetchOnRestore: 'always',
  });
  const queries = new QueryClient({
    defaultOptions: {
      queries: {
        persister: persister.persisterFn,
        networkMode: 'offlineFirst',
        retry: false,
        staleTime: FRESH_FOR_MS,
      },
      // A write that can't be sent says so, rather than waiting unseen.
      mutations: { networkMode: 'always' },
    },
  });

  return {
    queries,
    /** Fetches again whatever shows records of these types. */
    refresh: (types: readonly RecordType[]) =>
      queries.invalidateQueries({
        predicate: ({ queryKey: [name] }) =>
          contract[name as EndpointName].records.some((type: RecordType) => types.includes(type)),
      }),
    /** Changes a read that takes no input, and resolves once that is on disk. */
    async rewrite<Name extends EndpointName>(name: Name, change: (data: Reply<Name>) => Reply<Name>) {
      const queryKey = readKey(name);
      if (queries.getQueryData(queryKey) === undefined) return;
      // A fetch under way may have been answered before the change.
      await queries.cancelQueries({ queryKey });
      queries.setQueryData<Reply<Name>>(queryKey, (data) => data && change(data));
      await persister.persistQueryByKey(queryKey, queries);
    },
    async clear() {
      queries.clear();
      await Promise.all((await store.keys('')).map(store.remove));
    },
  };
}

export type ServerCache = ReturnType<typeof createServerCache>;
