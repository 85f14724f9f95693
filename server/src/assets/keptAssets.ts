import { can } from '@keyround/core/access/permissions';
import type { Received, Reply } from '@keyround/core/api/contract';
import { labelHashes } from '@keyround/core/tags/labelValue';
import type { MemberContext } from '../platform/context';
import { isAnyOf } from '../platform/database/conditions';
import { listedColumns, visibleAssets } from './readAssets';

type Chunk = Reply<'getMyAssets'>['chunks'][number];

/** A sum also changes when an asset leaves the caller's sites, and in whatever order transactions commit. */
export const getMyAssetStamps = async (ctx: MemberContext) => ({
  chunks: await visibleAssets(ctx)
    .select((eb) => ['chunk', eb.fn.sum<number>('revision').as('stamp')])
    .groupBy('chunk')
    .orderBy('chunk')
    .execute(),
});

export async function getMyAssets(ctx: MemberContext, input: Received<'getMyAssets'>) {
  const assets = await visibleAssets(ctx)
    .select([...listedColumns, 'chunk', 'revision'])
    .where(isAnyOf('chunk', input.chunks))
    .execute();
  const seesFacts = can(ctx.caller.role, 'assets.read');
  const chunks = new Map<number, Chunk>(
    input.chunks.map((chunk) => [chunk, { chunk, stamp: 0, assets: [] }]),
  );
  for (const asset of assets) {
    const chunk = chunks.get(asset.chunk) as Chunk;
    const { id, site_id, name } = asset;
    chunk.stamp += asset.revision;
    chunk.assets.push({
      id,
      site_id,
      name,
      label_hashes: labelHashes(asset),
      facts: seesFacts ? asset : null,
    });
  }
  return { chunks: [...chunks.values()] };
}
