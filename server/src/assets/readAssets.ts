import type { Received } from '@keyround/core/api/contract';
import { rankedWord } from '@keyround/core/assets/bestMatch';
import { listedAsset } from '@keyround/core/assets/contract';
import { labelUrl } from '@keyround/core/tags/labelValue';
import { sql } from 'kysely';
import { photosOf } from '../photos/readPhotos';
import type { MemberContext } from '../platform/context';
import { holdsText, matching, notFound } from '../platform/database/conditions';
import { jsonPagesOf } from '../platform/database/jsonPages';
import { byKeys, byNameOf } from '../platform/database/orders';
import { inTextOrder } from '../platform/database/paging';
import { atOwnSites } from '../platform/scope';
import { byBestMatch } from './byBestMatch';

/** Its `status` is the shown one, so a count by it equals the list filtered by it. */
export const visibleAssets = ({ db, caller }: MemberContext) =>
  db.selectFrom('assets').where(atOwnSites(caller, 'assets'));

export const listedColumns = [
  'id',
  'site_id',
  'name',
  'code',
  'category',
  'location',
  'status',
  'maker',
  'model',
  'serial',
  'install_date',
  'warranty_date',
  'qr_value',
  'barcode',
  'nfc_uid',
] as const;

const listedAssets = (ctx: MemberContext) =>
  visibleAssets(ctx)
    .select(listedColumns)
    .select(sql<string>`${labelUrl(ctx.settings.PUBLIC_URL, '')} || qr_value`.as('label_url'));

/** How other features check an `asset_id` that they were handed. */
export const findAsset = (ctx: MemberContext, { id }: { id: string }) =>
  visibleAssets(ctx)
    .select(['org_id', 'id', 'site_id', 'name', 'edited_status'])
    .where('id', '=', id)
    .executeTakeFirstOrThrow(notFound);

export const getAsset = (ctx: MemberContext, { id }: { id: string }) =>
  listedAssets(ctx)
    .select(['edited_status', photosOf('asset', 'assets').as('photos')])
    .where('id', '=', id)
    .executeTakeFirstOrThrow(notFound);

const byName = [sql.ref('assets.sort_name'), sql.ref('assets.id')];
const sorts = {
  name: byKeys(byName),
  code: byKeys([inTextOrder('code'), ...byName]),
  category: byKeys([sql.ref('category'), ...byName]),
  location: byKeys([inTextOrder('location'), ...byName]),
  site: byNameOf('sites', 'assets.site_id', byName),
  status: byKeys([sql.ref('status'), ...byName]),
};

const readAssetPage = jsonPagesOf(listedAsset);

export function listAssets(ctx: MemberContext, input: Received<'listAssets'>) {
  const { q, sort, direction, site_id, category, status } = input;
  const filters = matching({ site_id, category, status });
  const word = q && !sort && direction === 'asc' && rankedWord(q);
  if (word) {
    const order = byBestMatch(ctx.caller, sql`${atOwnSites(ctx.caller, 'assets')} and ${filters}`, q, word);
    return readAssetPage(ctx.db, listedAssets(ctx), input, order);
  }
  let assets = listedAssets(ctx).where(filters);
  if (q) assets = assets.where(holdsText('search', q));
  return readAssetPage(ctx.db, assets, input, sorts[sort ?? 'name'](ctx, input));
}

export const countAssets = async (ctx: MemberContext, { site_id }: Received<'countAssets'>) => ({
  counts: await visibleAssets(ctx)
    .select((eb) => ['category', 'status', eb.fn.countAll<number>().as('count')])
    .where(matching({ site_id }))
    .groupBy(['category', 'status'])
    .orderBy('category')
    .execute(),
});
