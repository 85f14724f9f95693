import type { Received } from '@keyround/core/api/contract';
import type { MemberContext } from '../platform/context';
import { columnsOf } from '../platform/database/conditions';
import { newRecordId } from '../platform/http/handler';
import { getSite } from '../sites/readSites';
import { newLabel } from '../tags/labels';
import { announceCheckpoint } from './events';

export async function createCheckpoint(ctx: MemberContext, input: Received<'createCheckpoint'>) {
  const site = await getSite(ctx, { id: input.site_id });
  const checkpoint = { org_id: site.org_id, id: newRecordId(input), site_id: site.id };
  await ctx.db
    .insertInto('checkpoints')
    .values({ ...columnsOf(input), ...checkpoint, ...newLabel(ctx), created_at: ctx.now })
    .execute();
  await announceCheckpoint(ctx, checkpoint);
  return checkpoint.id;
}
