import { isBefore } from '@keyround/core/values/time';
import type { Context } from '../platform/context';
import type { Events } from '../platform/events';
import { addStep } from './timeline';
import { updateRequest } from './visibleRequests';

/** Moves an order's requests along with it. The order's note stays behind: it was not written for occupants. */
export async function followOrder(ctx: Context, { order, at, actorId }: Events['work_order.status_changed']) {
  if (order.status === 'open' || order.status === 'assigned') return;
  const served = await ctx.db
    .selectFrom('service_requests')
    .selectAll()
    .where((eb) => eb.and({ org_id: order.org_id, work_order_id: order.id }))
    .forNoKeyUpdate()
    .execute();

  for (const request of served) {
    // Work done with no signal can be older than a request that joined the order meanwhile.
    const isPlausible = isBefore(request.answered_at ?? ctx.now, at) && isBefore(at, ctx.now);
    const step = { actorId, at: isPlausible ? at : ctx.now };
    if (order.status === 'done') {
      const resolved = await updateRequest(ctx, request, { status: 'resolved', resolved_at: step.at });
      await addStep(ctx, resolved, { ...step, kind: 'resolved' });
    } else if (order.status === 'cancelled') {
      const waiting = await updateRequest(ctx, request, { status: 'submitted', work_order_id: null });
      await addStep(ctx, waiting, { ...step, kind: 'returned' });
    } else await addStep(ctx, request, { ...step, kind: order.status });
  }
}
