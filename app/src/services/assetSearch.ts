import type { Sent } from '@keyround/core/api/contract';
import { RANKED_PLACES, rankedWord } from '@keyround/core/assets/bestMatch';
import type { AssetStatus, AssetSummary, KeptAsset } from '@keyround/core/assets/contract';
import { labelHash, type Scan } from '@keyround/core/tags/labelValue';
import { groupBy } from '@keyround/core/values/groupBy';
import { searchText } from '@keyround/core/values/searchText';
import { cachedWeakly } from '../utils/cached';
import { inTextOrder } from '../utils/sortedBy';

export interface AssetFilters {
  q?: string;
  site_id?: string;
  category?: string;
  status?: AssetStatus;
}

interface Entry {
  asset: AssetSummary;
  sortName: string;
  text: string;
}

export const summaryOf = ({ id, site_id, name, facts }: KeptAsset) =>
  facts && { id, site_id, name, ...facts };

const entryOf = cachedWeakly((kept: KeptAsset): Entry[] => {
  const asset = summaryOf(kept);
  if (!asset) return [];
  const text = searchText([asset.name, asset.code, asset.serial, asset.location].join('\n'));
  return [{ asset, text, sortName: inTextOrder(asset.name) }];
});

const byName = cachedWeakly((kept: readonly KeptAsset[]) =>
  kept.flatMap(entryOf).sort((a, b) => (a.sortName < b.sortName ? -1 : 1)),
);

function bestFirst(entries: Entry[], typedWord: string) {
  const ranks = groupBy(entries, ({ sortName }) => {
    const words = sortName.split(' ', RANKED_PLACES.length);
    const place = words.findIndex((word) => word.startsWith(typedWord));
    return place < 0 ? 'last' : `${place} ${words[place]}`;
  });
  return [...ranks.keys()].sort().flatMap((rank) => ranks.get(rank) ?? []);
}

/** The server's list, from the assets on the device. */
export function searchAssets(
  kept: readonly KeptAsset[],
  { q = '', site_id, category, status }: AssetFilters,
) {
  const typed = searchText(q.trim());
  const [found, word] = [byName(kept).filter(({ text }) => text.includes(typed)), rankedWord(typed)];
  return (word ? bestFirst(found, word) : found)
    .map(({ asset }) => asset)
    .filter(
      (asset) =>
        (site_id ?? asset.site_id) === asset.site_id &&
        (category ?? asset.category) === asset.category &&
        (status ?? asset.status) === asset.status,
    );
}

/** The server's `resolveTag`, for the assets on the device. */
export function findScanned(kept: readonly KeptAsset[], { method, value }: Sent<'resolveTag'>) {
  function labelled(scan: Scan) {
    const hash = labelHash(scan);
    return kept.find(({ label_hashes }) => label_hashes.includes(hash));
  }
  if (method !== 'code') return labelled({ method, value });
  const code = value.trim().toLowerCase();
  return kept.find(({ facts }) => facts?.code.toLowerCase() === code) ?? labelled({ method: 'qr', value });
}
