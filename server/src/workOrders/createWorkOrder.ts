import type { Received } from '@keyround/core/api/contract';
import { Problem } from '@keyround/core/problems/problem';
import { withStep } from '@keyround/core/workOrders/checklist';
import type { Origin } from '@keyround/core/workOrders/records';
import type { MemberContext } from '../platform/context';
import { newRecordId } from '../platform/http/handler';
import { getSite, getSiteAsOf } from '../sites/readSites';
import { changeOrder, lockOrder } from './changeOrder';
import { insertOrders } from './insertOrders';
import { checkAssetIsAt, checklistFrom, dueColumns, getAssignee } from './references';
import { madeAt } from './timeline';

type Input = Received<'createWorkOrder'>;

async function siteAndAssignee(ctx: MemberContext, input: Input) {
  const { caller } = ctx;
  if (caller.role !== 'technician') {
    const site = await getSite(ctx, { id: input.site_id });
    return {
      site,
      assignee: input.assignee_id ? await getAssignee(ctx, input.assignee_id, [site.id]) : null,
    };
  }
  const site = await getSiteAsOf(ctx, input.site_id, madeAt(ctx, input));
  if ((input.assignee_id ?? caller.id) !== caller.id) throw new Problem('forbidden');
  if (!input.asset_id && !input.follows_id) throw new Problem('own_work_needs_asset');
  return { site, assignee: caller };
}

async function create(ctx: MemberContext, input: Input, origin?: Origin) {
  const { site, assignee } = await siteAndAssignee(ctx, input);
  if (input.asset_id) await checkAssetIsAt(ctx, input.asset_id, site.id);
  const id = newRecordId(input);
  await insertOrders(ctx, ctx.caller.id, [
    {
      org_id: site.org_id,
      id,
      site_id: site.id,
      asset_id: input.asset_id,
      title: input.title,
      description: input.description ?? '',
      priority: input.priority,
      assignee,
      checklist: checklistFrom(input.checklist),
      created_by: ctx.caller.id,
      created_at: madeAt(ctx, input),
      ...dueColumns(input, site.timezone),
      ...(origin && { source: origin.source, source_id: origin.id, origins: [origin] }),
    },
  ]);
  return id;
}

export async function createWorkOrder(ctx: MemberContext, input: Input) {
  const followed = input.follows_id && (await lockOrder(ctx, input.follows_id, input.at));
  const id = await create(ctx, input);
  if (followed) {
    await changeOrder(ctx, ctx.caller.id, followed, {
      set: { checklist: withStep(followed.checklist, input.follows_step, { follow_up_id: id }) },
      entries: [{ kind: 'follow_up', detail: { name: input.title }, at: input.at }],
    });
  }
  return id;
}

/** An order for a request or an incident. Returns its id. */
export const createOrderFromSource = (ctx: MemberContext, origin: Origin, input: Input) =>
  create(ctx, input, origin);

/** Lets an open order serve one more request or incident. */
export async function attachOrigin(ctx: MemberContext, orderId: string, origin: Origin) {
  const order = await lockOrder(ctx, orderId);
  if (order.closed_at) throw new Problem('order_closed');
  const origins = [...order.origins.filter(({ id }) => id !== origin.id), origin];
  await changeOrder(ctx, ctx.caller.id, order, { set: { origins }, entries: [] });
  return order;
}
