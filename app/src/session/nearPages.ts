import type { Page } from '@keyround/core/api/replies';
import type { InfiniteData, QueryCacheNotifyEvent, QueryKey } from '@tanstack/react-query';

// A refetch asks for every loaded page in turn. These rules keep that to the few around the page being read.

/** `isPassedOver` marks a page that the last refetch left as it was. */
type LoadedPage<Item> = Page<Item> & { isPassedOver?: boolean };
export type LoadedPages<Item> = InfiniteData<LoadedPage<Item>, string | null>;

const PAGES_ABOVE = 1;
const PAGES_BELOW = 4;

export const isPaged = ({ queryKey }: { queryKey: QueryKey }) => queryKey[2] === 'pages';

const firstNear = ({ pages }: LoadedPages<unknown>, reading: number) =>
  Math.max(0, Math.min(reading, pages.length - 1) - PAGES_ABOVE);

export const pageOfRow = (loaded: LoadedPages<unknown> | undefined, row: number) =>
  Math.floor(row / (loaded?.pages[0]?.items.length || Infinity));

/** Fetches a page, unless it is loaded and lies far above the reader. */
export async function pageAt<Item>(
  cursor: string | null,
  loaded: LoadedPages<Item> | undefined,
  reading: number,
  fetchPage: () => Promise<Page<Item>>,
): Promise<LoadedPage<Item>> {
  const index = loaded?.pageParams.indexOf(cursor) ?? -1;
  const page = loaded?.pages[index];
  if (!page || index >= firstNear(loaded, reading)) return fetchPage();
  // The first page may carry totals, which stay in sight.
  const rest = index === 0 ? await fetchPage() : page;
  return { ...rest, items: page.items, next_cursor: page.next_cursor, isPassedOver: true };
}

export const isBackAtPassedOver = (loaded: LoadedPages<unknown>, reading: number) =>
  loaded.pages.slice(firstNear(loaded, reading)).some((page) => page.isPassedOver);

/** Pages far below the reader are loaded again on the way down. */
export function withoutFarBelow<Item>(loaded: LoadedPages<Item>, reading: number): LoadedPages<Item> {
  const count = reading + 1 + PAGES_BELOW;
  if (loaded.pages.length <= count) return loaded;
  return { pages: loaded.pages.slice(0, count), pageParams: loaded.pageParams.slice(0, count) };
}

/** A list that was closed opens at its top again. */
export function shortenWhenClosed({ type, query }: QueryCacheNotifyEvent) {
  if (type !== 'observerRemoved' || !isPaged(query) || query.getObserversCount() > 0) return;
  const loaded = query.state.data as LoadedPages<unknown> | undefined;
  if (loaded) query.setState({ data: withoutFarBelow(loaded, 0) });
}
