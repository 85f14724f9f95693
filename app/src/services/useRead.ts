import type { Contract, EndpointName, Reply, Sent } from '@keyround/core/api/contract';
import type { Page } from '@keyround/core/api/replies';
import { NavigationContext } from '@react-navigation/native';
import {
  infiniteQueryOptions,
  keepPreviousData,
  useInfiniteQuery,
  useQuery,
  type InfiniteData,
  type UseQueryOptions,
} from '@tanstack/react-query';
import { useCallback, useContext, useSyncExternalStore } from 'react';
import { useSession } from '../session/useSession';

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
function useIsShown() {
  const navigation = useContext(NavigationContext);
  const subscribe = useCallback(
    (onChange: () => void) => {
      const stops = [navigation?.addListener('focus', onChange), navigation?.addListener('blur', onChange)];
      return () => stops.forEach((stop) => stop?.());
    },
    [navigation],
  );
  return useSyncExternalStore(subscribe, () => navigation?.isFocused() ?? true);
}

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

export function usePageOptions<Name extends ListName>(name: Name, input: Sent<Name> | null) {
  const { api } = useSession();
  return infiniteQueryOptions({
    queryKey: [name, input, 'pages'],
    queryFn: ({ pageParam, signal }) =>
      api.call(name, { ...input, cursor: pageParam ?? undefined } as unknown as Sent<Name>, {
        signal,
      }) as Promise<Page<ItemOf<Name>>>,
    initialPageParam: null as string | null,
    getNextPageParam: (page) => page.next_cursor,
    enabled: useIsShown() && input !== null,
  });
}

/** A list, page by page. `data` is the items so far, and stays while a changed filter loads. */
export const usePages = <Name extends ListName>(name: Name, input: Sent<Name> | null) =>
  useInfiniteQuery({
    ...usePageOptions(name, input),
    select: allItems<ItemOf<Name>>,
    placeholderData: keepPreviousData,
  });

/** For an editor, which reads its record once: starting from a cached copy would save old values over new ones. */
export const useFreshRead = <Name extends ReadName>(name: Name, input: Sent<Name>) =>
  useRead(name, input, { queryKey: [name, input, 'fresh'], persister: undefined, gcTime: 0 });
