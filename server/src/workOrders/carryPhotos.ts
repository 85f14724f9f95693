import type { Origin } from '@keyround/core/workOrders/records';
import { copyPhotos } from '../photos/storePhoto';
import { emit, type Context } from '../platform/context';

interface Source {
  org_id: string;
  id: string;
  work_order_id: string | null;
}

/** Copies a request's or incident's photos to its work order, or just one that has arrived after the order was made. */
export async function carryPhotos(
  ctx: Context,
  kind: Origin['source'],
  source: Source,
  latePhotoId?: string,
) {
  const { org_id: orgId, work_order_id: id } = source;
  if (!id) return;
  await copyPhotos(ctx, { kind, orgId, id: source.id }, { kind: 'work_order', orgId, id }, latePhotoId);
  if (!latePhotoId) return;
  const { site_id, assignee_id } = await ctx.db
    .selectFrom('work_orders')
    .select(['site_id', 'assignee_id'])
    .where((eb) => eb.and({ org_id: orgId, id }))
    .executeTakeFirstOrThrow();
  await emit(ctx, 'record.changed', {
    type: 'work_order',
    id,
    orgId,
    siteId: site_id,
    alsoUsers: [assignee_id],
  });
}
