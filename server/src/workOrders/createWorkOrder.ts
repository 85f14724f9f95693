import type { Received } from '@keyround/core/api/contract';
import { Problem } from '@keyround/core/problems/problem';
import { withStep } from '@keyround/core/workOrders/checklist';
import type { Origin } from '@keyround/core/workOrders/records';
import type { MemberContext } from '../platform/context';
import { together } from '../platform/database/together';
import { madeAt } from '../platform/deviceClock';
import { newRecordId } from '../platform/http/handler';
import { getSite, getSiteAsOf } from '../sites/readSites';
import { changeOrder, lockOrder } from './changeOrder';
import { insertOrders } from './insertOrders';
import type { OrderRow } from './orderRow';
import { assetAt, checklistFrom, dueColumns, getAssignee } from './references';

type Input = Received<'createWorkOrder'>;

async function placeForManager(ctx: MemberContext, { site_id, asset_id, assignee_id }: Input) {
  const [site, assignee, asset] = await together([
    getSite(ctx, { id: site_id }),
    assignee_id ? getAssignee(ctx, assignee_id, [site_id]) : null,
    asset_id && assetAt(ctx, asset_id, site_id),
  ]);
  return { site, assignee, asset_id: asset };
}

const siteOf = ({ db }: MemberContext, { org_id, site_id }: OrderRow) =>
  db
    .selectFrom('sites')
    .selectAll()
    .where((eb) => eb.and({ org_id, id: site_id }))
    .executeTakeFirstOrThrow();

/** An order can be assigned to a technician from another site, who can then follow it up there. */
async function placeForTechnician(ctx: MemberContext, input: Input, followed?: OrderRow) {
  const { site_id, asset_id, assignee_id } = input;
  const at = madeAt(ctx, input);
  const site = await (followed?.site_id === site_id ? siteOf(ctx, followed) : getSiteAsOf(ctx, site_id, at));
  if (assignee_id && assignee_id !== ctx.caller.id) throw new Problem('forbidden');
  if (!asset_id && !followed) throw new Problem('own_work_needs_asset');
  const knownSince = followed && followed.asset_id === asset_id ? followed.created_at : at;
  return {
    site,
    assignee: ctx.caller,
    asset_id: asset_id && (await assetAt(ctx, asset_id, site_id, knownSince)),
  };
}

async function create(
  ctx: MemberContext,
  input: Input,
  { origin, followed }: { origin?: Origin; followed?: OrderRow },
) {
  const { site, assignee, asset_id } = await (ctx.caller.role === 'technician'
    ? placeForTechnician(ctx, input, followed)
    : placeForManager(ctx, input));
  const id = newRecordId(input);
  await insertOrders(ctx, ctx.caller.id, [
    {
      org_id: site.org_id,
      id,
      site_id: site.id,
      asset_id,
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
  const followed = input.follows_id ? await lockOrder(ctx, input.follows_id, input.at) : undefined;
  const id = await create(ctx, input, { followed });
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
  create(ctx, input, { origin });
