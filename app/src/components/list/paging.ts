import type { Loadable } from '../states/QueryState';

type Listing<Item> = { items: readonly Item[] };

/** The result of `useInfiniteQuery` over pages, or of `useQuery` for one whole list. */
export interface ListQuery<Item> extends Loadable<
  { pages: readonly Listing<Item>[] } | Listing<Item> | Item[]
> {
  hasNextPage?: boolean;
  isFetchingNextPage?: boolean;
  fetchNextPage?: (how?: { cancelRefetch: boolean }) => unknown;
  onRowReached?: (index: number) => void;
}

/** Every item that has been loaded so far. */
export function itemsOf<Item>(data: ListQuery<Item>['data']): readonly Item[] {
  if (data === undefined) return [];
  if (Array.isArray(data)) return data;
  return 'pages' in data ? data.pages.flatMap((page) => page.items) : data.items;
}

/** For a list's `onEndReached`. After a failure the reader asks again, so that a dead link isn't hammered. */
export function loadNextPage({ hasNextPage, isFetching, error, fetchNextPage }: ListQuery<unknown>) {
  if (hasNextPage && !isFetching && !error) void fetchNextPage?.({ cancelRefetch: false });
}
