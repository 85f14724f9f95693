import type { Received } from '@keyround/core/api/contract';
import type { MemberContext } from '../platform/context';
import { columnsOf } from '../platform/database/conditions';
import { newRecordId } from '../platform/http/handler';
import { getSite } from '../sites/readSites';
import { newLabel } from '../tags/labels';
import { announceAsset } from './events';

export async function createAsset(ctx: MemberContext, { status, ...input }: Received<'createAsset'>) {
  const site = await getSite(ctx, { id: input.site_id });
  const asset = { org_id: site.org_id, id: newRecordId(input), site_id: site.id };
  await ctx.db
    .insertInto('assets')
    .values({ ...columnsOf(input), ...asset, ...newLabel(ctx), edited_status: status, created_at: ctx.now })
    .execute();
  await announceAsset(ctx, asset);
  return asset.id;
}
