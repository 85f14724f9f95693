import { contract, type EndpointName, type Reply, type Sent } from '@keyround/core/api/contract';
import type { RecordType } from '@keyround/core/api/recordTypes';
import { QueryCache, QueryClient, type Query } from '@tanstack/react-query';
import type { Api } from '../api/api';
import { isRefusal } from '../api/failure';
import type { Device } from '../domain/device';
import type { KeyValueStore } from '../domain/storage';
import { emptyStore, storeUnder } from './accountStorage';
import { createKeptRead } from './keptRead';
import { createListCache } from './listCache';
import { shortenWhenClosed } from './nearPages';

const FRESH_FOR_MS = 5000;
/** How long news waits for a fetch that began before it. */
const PATIENCE_MS = 1000;
/** The first screen has the disk to itself until then. */
const PRUNE_AFTER_MS = 10_000;

const readKey = (name: EndpointName, input: object = {}) => [name, input] as const;

interface Needs {
  api: Api;
  store: KeyValueStore;
  exclusively: Device['exclusively'];
  keptNames: EndpointName[];
  /** After this nothing more is written, so a late reply can't outlive a sign-out. */
  closed: AbortSignal;
}

/** What the server last said to one person, in memory and on disk. Kept reads are restored before this resolves. */
export async function openServerCache({ api, store: disk, exclusively, keptNames, closed }: Needs) {
  const store: KeyValueStore = {
    ...disk,
    set: (key, value) => (closed.aborted ? Promise.resolve() : disk.set(key, value)),
  };
  const listStore = storeUnder(store, 'lists/');
  const lists = createListCache(listStore);
  const isKept = ({ queryKey: [name] }: Pick<Query, 'queryKey'>) => keptNames.includes(name as EndpointName);
  const queries = new QueryClient({
    queryCache: new QueryCache({
      // What a person may no longer see must neither stay on the screen nor come back when they are offline.
      onError(error, query) {
        if (!isRefusal(error) || isKept(query)) return;
        void lists.forget(query.queryHash);
        if (error.status === 403 || error.status === 404) query.setState({ data: undefined });
      },
    }),
    defaultOptions: {
      queries: {
        persister: lists.persister,
        networkMode: 'offlineFirst',
        retry: false,
        staleTime: FRESH_FOR_MS,
      },
      // A write that can't be sent says so, rather than waiting unseen.
      mutations: { networkMode: 'always' },
    },
  });

  queries.getQueryCache().subscribe(shortenWhenClosed);

  const withRoom = (save: () => Promise<void>) => save().catch(() => emptyStore(listStore).then(save));

  function storeFor(name: string): KeyValueStore {
    const own = storeUnder(store, `kept/${name}/`);
    return { ...own, set: (key, value) => withRoom(() => own.set(key, value)) };
  }

  function keep(name: EndpointName) {
    queries.setQueryDefaults(readKey(name), { persister: undefined, gcTime: Infinity });
    const show = (data: unknown, updatedAt: number) =>
      queries.setQueryData(readKey(name), data, { updatedAt });
    const read = createKeptRead(name, { api, store: storeFor(name), exclusively, show });
    closed.addEventListener('abort', read.follow());
    return read;
  }

  /** A fetch under way may predate the change, so another follows it: one, however many changes came meanwhile. */
  async function fetchAgain(query: Query) {
    if (query.state.fetchStatus === 'fetching') {
      const impatience = setTimeout(() => void query.cancel({ revert: true }), PATIENCE_MS);
      await query.fetch().catch(() => {});
      clearTimeout(impatience);
    }
    await queries.invalidateQueries({ predicate: (each) => each === query }, { cancelRefetch: false });
  }

  const kept = new Map(keptNames.map((name) => [name, keep(name)]));
  await Promise.all([...kept.values()].map((read) => read.restore()));
  // However lately they were fetched, no event was heard while the app was closed.
  await queries.invalidateQueries();
  const pruning = setTimeout(() => void lists.prune(), PRUNE_AFTER_MS);
  closed.addEventListener('abort', () => clearTimeout(pruning));

  return {
    queries,
    /** Runs `save`, and once more without the cached lists if the disk is full. */
    withRoom,
    /** For a feature that keeps its own data: never pruned, and cleared at sign-out. */
    storeFor,
    readOptions: <Name extends EndpointName>(name: Name, input: Sent<Name>) => ({
      queryKey: readKey(name, input),
      queryFn: ({ signal }: { signal: AbortSignal }) =>
        (kept.get(name)?.fetch(signal) as Promise<Reply<Name>> | undefined) ??
        api.call(name, input, { signal }),
    }),
    /** A kept read, with nothing laid over it. */
    kept: <Name extends EndpointName>(name: Name) => queries.getQueryData<Reply<Name>>(readKey(name)),
    /** Changes a kept read, and resolves once that is on disk. */
    async rewrite<Name extends EndpointName>(name: Name, change: (data: Reply<Name>) => Reply<Name>) {
      await kept.get(name)?.rewrite((data) => change(data as Reply<Name>));
    },
    /** Fetches again whatever shows records of these types. */
    async refresh(types: readonly RecordType[]) {
      const showsThem = ({ queryKey: [name] }: Query) =>
        contract[name as EndpointName]?.records.some((type: RecordType) => types.includes(type));
      await Promise.all(queries.getQueryCache().getAll().filter(showsThem).map(fetchAgain));
    },
    /** For someone who has lost a site or a role. What is on the screen is fetched again, and judged by the server. */
    async forgetLists() {
      await emptyStore(listStore);
      await queries.resetQueries({ type: 'inactive', predicate: (query) => !isKept(query) });
    },
    async clear() {
      queries.clear();
      await emptyStore(store);
    },
  };
}

export type ServerCache = Awaited<ReturnType<typeof openServerCache>>;
