import type { Received } from '@keyround/core/api/contract';
import { Problem } from '@keyround/core/problems/problem';
import { suggestedPriority } from '@keyround/core/requests/records';
import { titleAndBody } from '@keyround/core/workOrders/titleAndBody';
import type { MemberContext } from '../platform/context';
import { lookUp } from '../platform/database/lookUp';
import { attachOrigin, carryPhotos } from '../workOrders/origins';
import { createOrderFromSource } from '../workOrders/createWorkOrder';
import { contactOfRequest } from './readRequests';
import { addStep } from './timeline';
import { lockRequest, updateRequest, visibleRequests, type RequestRow } from './visibleRequests';

/** What the assignee is told of a request: where to go and whom to ask. */
async function briefingOn(ctx: MemberContext, { id, location }: RequestRow) {
  const { asset_site_id, ...contact } = await visibleRequests(ctx)
    .select([...contactOfRequest, lookUp('assets', 'site_id', 'request.asset_id').as('asset_site_id')])
    .where('id', '=', id)
    .executeTakeFirstOrThrow();
  return { origin: { source: 'request' as const, id, location, ...contact }, asset_site_id };
}

async function accept(ctx: MemberContext, waiting: RequestRow, work_order_id: string) {
  const answered_at = waiting.answered_at ?? ctx.now;
  const request = await updateRequest(ctx, waiting, { status: 'accepted', work_order_id, answered_at });
  await addStep(ctx, request, { kind: 'accepted', actorId: ctx.caller.id });
  await carryPhotos(ctx, 'request', request);
}

export async function convertRequest(ctx: MemberContext, { id, ...choices }: Received<'convertRequest'>) {
  const request = await lockRequest(ctx, { id });
  if (request.work_order_id) return id;
  if (request.status !== 'submitted') throw new Problem('already_triaged');
  const { site_id } = request;
  const { origin, asset_site_id } = await briefingOn(ctx, request);
  const { asset_id = asset_site_id === site_id ? request.asset_id : null } = choices;
  const orderId = await createOrderFromSource(ctx, origin, {
    ...choices,
    title: titleAndBody(request.description).title,
    description: request.description,
    site_id,
    asset_id,
    priority: choices.priority ?? suggestedPriority(request),
  });
  await accept(ctx, request, orderId);
  return id;
}

export async function attachRequest(ctx: MemberContext, { id, work_order_id }: Received<'attachRequest'>) {
  const request = await lockRequest(ctx, { id });
  if (request.work_order_id === work_order_id) return id;
  if (request.status !== 'submitted') throw new Problem('already_triaged');
  const { origin } = await briefingOn(ctx, request);
  // This locks the order, so that it can't be closed without its new request.
  const order = await attachOrigin(ctx, work_order_id, origin, request.description);
  if (order.site_id !== request.site_id) throw new Problem('order_at_other_site');
  await accept(ctx, request, work_order_id);
  return id;
}

export async function rejectRequest(ctx: MemberContext, { id, reason }: Received<'rejectRequest'>) {
  const waiting = await lockRequest(ctx, { id });
  if (waiting.status !== 'submitted') throw new Problem('already_triaged');
  const answered_at = waiting.answered_at ?? ctx.now;
  const request = await updateRequest(ctx, waiting, {
    status: 'rejected',
    reject_reason: reason,
    answered_at,
  });
  await addStep(ctx, request, { kind: 'rejected', note: reason, actorId: ctx.caller.id });
  return id;
}
