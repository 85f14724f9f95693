import type { Contract, EndpointName, Reply, Sent } from '@keyround/core/api/contract';
import type { Page } from '@keyround/core/api/replies';
import {
  keepPreviousData,
  onlineManager,
  useInfiniteQuery,
  useQuery,
  type InfiniteData,
  type QueryKey,
  type UseInfiniteQueryOptions,
  type UseQueryOptions,
} from '@tanstack/react-query';
import { createContext, useContext, useEffect, useEffectEvent, useState } from 'react';
import { useSession } from '../session/useSession';
import {
  isBackAtPassedOver,
  pageAt,
  pageOfRow,
  withoutFarBelow,
  type LoadedPages,
} from '../session/nearPages';

type ReadName = {
  [Name in EndpointName]: Contract[Name]['method'] extends 'GET' ? Name : never;
}[EndpointName];
export type ListName = {
  [Name in ReadName]: [Reply<Name>] extends [never]
    ? never
    : Reply<Name> extends Page<unknown>
      ? Name
      : never;
}[ReadName];
export type ItemOf<Name extends ListName> = Reply<Name> extends Page<infer Item> ? Item : never;

/** A covered screen stays mounted. It stops fetching, and catches up when it is shown again. */
export const IsShownContext = createContext(true);
export const useIsShown = () => useContext(IsShownContext);

/** One read of the contract. It is fetched again when a record that it shows changes. Null input reads nothing. */
export function useRead<Name extends ReadName>(
  name: Name,
  input: Sent<Name> | null,
  options?: Partial<UseQueryOptions<Reply<Name>>>,
) {
  const { cache } = useSession();
  const enabled = useIsShown() && input !== null;
  return useQuery<Reply<Name>>({ ...cache.readOptions(name, input as Sent<Name>), enabled, ...options });
}

const allItems = <Item>({ pages }: InfiniteData<Page<Item>>) => pages.flatMap((page) => page.items);

type PageOptions<Item, Data> = Partial<
  UseInfiniteQueryOptions<Page<Item>, Error, Data, QueryKey, string | null>
>;

export function usePagesAs<Name extends ListName, Data>(
  name: Name,
  input: Sent<Name> | null,
  options: PageOptions<ItemOf<Name>, Data>,
) {
  const { api, cache } = useSession();
  const [reading, setReading] = useState<number>();
  const enabled = useIsShown() && input !== null;
  const queryKey: QueryKey = [name, input, 'pages'];
  const loaded = () => cache.queries.getQueryData<LoadedPages<ItemOf<Name>>>(queryKey);

  const query = useInfiniteQuery({
    ...options,
    queryKey,
    queryFn: ({ pageParam: cursor, signal }) =>
      pageAt(cursor, loaded(), reading ?? 0, () => {
        const sent = { ...input, cursor: cursor ?? undefined } as unknown as Sent<Name>;
        return api.call(name, sent, { signal }) as Promise<Page<ItemOf<Name>>>;
      }),
    initialPageParam: null as string | null,
    getNextPageParam: (page: Page<ItemOf<Name>>) => page.next_cursor,
    enabled,
  });

  const { data, error, isFetching, isPaused, isPlaceholderData, refetch } = query;
  const { hasNextPage, isFetchingNextPage, fetchNextPage } = query;

  const followReader = useEffectEvent((page: number) => {
    const pages = loaded();
    // With no signal, what is loaded is all there is.
    if (!pages || !onlineManager.isOnline()) return;
    const near = withoutFarBelow(pages, page);
    if (near !== pages) cache.queries.setQueryData(queryKey, near, { updatedAt: query.dataUpdatedAt });
    if (isBackAtPassedOver(near, page)) void refetch({ cancelRefetch: false });
  });
  const isIdle = enabled && !isFetching && !error;
  useEffect(() => void (isIdle && reading !== undefined && followReader(reading)), [isIdle, reading]);

  const onRowReached = (row: number) => setReading(pageOfRow(loaded(), row));
  const paging = { hasNextPage, isFetchingNextPage, fetchNextPage, onRowReached };
  return { data, error, isFetching, isPaused, isPlaceholderData, refetch, ...paging };
}

/** A list, page by page. `data` is the items so far, and stays while a changed filter loads. */
export const usePages = <Name extends ListName>(name: Name, input: Sent<Name> | null) =>
  usePagesAs(name, input, { select: allItems<ItemOf<Name>>, placeholderData: keepPreviousData });

/** For an editor, which reads its record once: starting from a cached copy would save old values over new ones. */
export const useFreshRead = <Name extends ReadName>(name: Name, input: Sent<Name>) =>
  useRead(name, input, { queryKey: [name, input, 'fresh'], persister: undefined, gcTime: 0 });
