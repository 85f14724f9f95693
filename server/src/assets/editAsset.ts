import type { Received } from '@keyround/core/api/contract';
import type { Updateable } from 'kysely';
import type { MemberContext } from '../platform/context';
import { columnsOf } from '../platform/database/conditions';
import type { Assets } from '../platform/database/schema.generated';
import { inOrganization } from '../platform/scope';
import { getSite } from '../sites/readSites';
import { newLabel } from '../tags/labels';
import { announceAsset } from './events';
import { findAsset } from './readAssets';

async function change(ctx: MemberContext, id: string, changes: Updateable<Assets>) {
  const before = await findAsset(ctx, { id });
  const after = await ctx.db
    .updateTable('assets')
    .set(changes)
    .where(inOrganization(ctx.caller, 'assets'))
    .where('id', '=', id)
    .returning(['org_id', 'id', 'site_id'])
    .executeTakeFirstOrThrow();
  if (after.site_id !== before.site_id) await announceAsset(ctx, before);
  await announceAsset(ctx, after);
  return id;
}

export async function editAsset(ctx: MemberContext, { status, ...input }: Received<'editAsset'>) {
  if (input.site_id) await getSite(ctx, { id: input.site_id });
  return change(ctx, input.id, { ...columnsOf(input), edited_status: status, labelled_at: ctx.now });
}

export const replaceAssetLabel = (ctx: MemberContext, { id }: Received<'replaceAssetLabel'>) =>
  change(ctx, id, newLabel(ctx));
