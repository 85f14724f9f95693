import type { Reply, Sent } from '@keyround/core/api/contract';
import type { Asset, AssetSummary, KeptAsset } from '@keyround/core/assets/contract';
import { useMemo, useState } from 'react';
import { isRefusal } from '../api/failure';
import type { ListQuery } from '../components/list/paging';
import type { Loadable } from '../components/states/QueryState';
import { useSession } from '../session/useSession';
import { createSignal, useSignal } from '../utils/signal';
import { searchAssets, summaryOf, type AssetFilters } from './assetSearch';
import { useAssetRegister } from './assetsOffline';
import { usePages, useRead } from './useRead';

const PAGE_ITEMS = 50;
const noneKept = createSignal<KeptAsset[] | undefined>(undefined);

/** Each hook below answers from these where the device has them, so it is the same with or without a signal. */
const useKeptAssets = () => useSignal(useAssetRegister()?.assets ?? noneKept);

export function useAssets(
  { q, site_id, category, status }: AssetFilters,
  order?: Pick<Sent<'listAssets'>, 'sort' | 'direction'>,
): ListQuery<AssetSummary> {
  const { cache } = useSession();
  const kept = useKeptAssets();
  const fromServer = usePages('listAssets', kept ? null : { q, site_id, category, status, ...order });
  const found = useMemo(
    () => kept && searchAssets(kept, { q, site_id, category, status }),
    [kept, q, site_id, category, status],
  );
  const [shown, setShown] = useState(PAGE_ITEMS);
  if (!found) return fromServer;
  return {
    data: found.slice(0, shown),
    error: null,
    refetch: () => cache.refresh(['asset']),
    hasNextPage: found.length > shown,
    fetchNextPage: () => setShown(shown + PAGE_ITEMS),
  };
}

/** How many assets there are, in all and under a filter, and the categories in use. */
export function useAssetCounts(site_id?: string) {
  const kept = useKeptAssets();
  const fromServer = useRead('countAssets', kept ? null : { site_id }).data?.counts;
  return useMemo(() => {
    const counts: Reply<'countAssets'>['counts'] | undefined = kept
      ? searchAssets(kept, { site_id }).map(({ category, status }) => ({ category, status, count: 1 }))
      : fromServer;
    return {
      categories: [...new Set(counts?.map(({ category }) => category))]
        .filter(Boolean)
        .sort((a, b) => a.localeCompare(b)),
      countOf: ({ category, status }: AssetFilters) =>
        counts
          ?.filter(
            (each) =>
              (category ?? each.category) === each.category && (status ?? each.status) === each.status,
          )
          .reduce((sum, { count }) => sum + count, 0),
    };
  }, [kept, fromServer, site_id]);
}

/** The device's copy, which has no photos or label, stands in until the server's is newer. */
export function useAsset(id: string): Loadable<AssetSummary & Partial<Asset>> {
  const { data, error, isFetching, isPaused, isFetchedAfterMount, refetch } = useRead('getAsset', { id });
  const kept = useKeptAssets()?.find((asset) => asset.id === id);
  const summary = kept && summaryOf(kept);
  const answered = isFetchedAfterMount && !isFetching && (!error || isRefusal(error));
  return {
    data: summary && !answered ? { ...data, ...summary } : data,
    error,
    isFetching,
    isPaused,
    refetch,
  };
}

/** For a record that is still only on the phone, and so knows its asset by id alone. */
export function useAssetName(id: string | null) {
  const kept = useKeptAssets();
  const readsFromServer = useAssetRegister() === undefined;
  const fromServer = useRead('getAsset', id && readsFromServer ? { id } : null).data;
  return id ? (kept?.find((asset) => asset.id === id) ?? fromServer)?.name : undefined;
}
