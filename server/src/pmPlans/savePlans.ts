import type { Received } from '@keyround/core/api/contract';
import { dayOfMonth } from '@keyround/core/pmPlans/schedule';
import { sql } from 'kysely';
import { randomUUID } from 'node:crypto';
import type { Context, MemberContext } from '../platform/context';
import { columnsOf, isAnyOf, notFound } from '../platform/database/conditions';
import { newRecordId } from '../platform/http/handler';
import { atOwnSites, inOrganization } from '../platform/scope';
import type { Handover } from '../users/events';
import { canWorkAt, checklistFrom, getAssignee } from '../workOrders/references';
import { announcePlans } from './events';
import { getPmPlan, plansWithAssets } from './readPlans';

/** The assets, once it is sure that the caller may plan work on them and that the assignee could do it. */
async function checkedAssets(ctx: MemberContext, ids: string[], assigneeId?: string | null) {
  const assets = await ctx.db
    .selectFrom('assets')
    .select(['org_id', 'id as asset_id', 'site_id'])
    .where(atOwnSites(ctx.caller, 'assets'))
    .where(isAnyOf('id', ids))
    .execute();
  if (assets.length < ids.length) throw notFound();
  if (assigneeId)
    await getAssignee(
      ctx,
      assigneeId,
      assets.map((asset) => asset.site_id),
    );
  return assets;
}

async function insertPlans(
  ctx: MemberContext,
  { asset_ids, ...input }: Received<'applyPmPlan'>,
  newId: () => string,
) {
  const assets = await checkedAssets(ctx, asset_ids, input.assignee_id);
  const plans = assets.map((asset) => ({ ...asset, id: newId() }));
  const shared = {
    ...input,
    priority: input.priority ?? 'medium',
    active: input.active ?? true,
    anchor_day: dayOfMonth(input.next_due),
    checklist: checklistFrom(input.checklist),
    created_by: ctx.caller.id,
  };
  const columns = sql`task, interval_unit, interval_count, next_due, anchor_day, priority, assignee_id, checklist, active, created_by`;
  await sql`insert into pm_plans (org_id, id, asset_id, ${columns})
    select plan.*, ${columns}
    from jsonb_to_recordset(${JSON.stringify(plans)}) plan (org_id uuid, id uuid, asset_id uuid),
      jsonb_populate_record(null::pm_plans, ${JSON.stringify(shared)})`.execute(ctx.db);
  await announcePlans(ctx, plans);
  return { created: plans.length };
}

export const applyPmPlan = (ctx: MemberContext, input: Received<'applyPmPlan'>) =>
  insertPlans(ctx, input, randomUUID);

export async function createPmPlan(ctx: MemberContext, input: Received<'createPmPlan'>) {
  const id = newRecordId(input);
  await insertPlans(ctx, { ...input, asset_ids: [input.asset_id] }, () => id);
  return id;
}

export async function editPmPlan(ctx: MemberContext, input: Received<'editPmPlan'>) {
  const before = await getPmPlan(ctx, input);
  const after = { ...before, ...input };
  const changedHands = after.assignee_id !== before.assignee_id || after.asset_id !== before.asset_id;
  const assets = await checkedAssets(ctx, [after.asset_id], changedHands ? after.assignee_id : null);
  // Saving a plan of the 31st while it shows 28 February must not make it a plan of the 28th.
  const rescheduled = after.next_due !== before.next_due || after.interval_unit !== before.interval_unit;
  await ctx.db
    .updateTable('pm_plans')
    .set({
      ...columnsOf(input),
      asset_id: after.asset_id,
      checklist: input.checklist && JSON.stringify(checklistFrom(input.checklist)),
      anchor_day: rescheduled ? dayOfMonth(after.next_due) : undefined,
    })
    .where(inOrganization(ctx.caller, 'pm_plans'))
    .where('id', '=', input.id)
    .execute();
  await announcePlans(
    ctx,
    assets.map((asset) => ({ ...asset, id: input.id })),
  );
  return input.id;
}

export async function handOverPlans(ctx: Context, { orgId, userId, successor, post }: Handover) {
  const theirs = await plansWithAssets(ctx)
    .select(['pm_plans.org_id', 'pm_plans.id', 'assets.site_id'])
    .where('pm_plans.org_id', '=', orgId)
    .where('assignee_id', '=', userId)
    .execute();
  const plans = theirs.filter(({ site_id }) => !post || !canWorkAt(post, site_id));
  const lost = plans.map(({ id }) => id);
  const takenOver = plans
    .filter(({ site_id }) => successor && canWorkAt(successor, site_id))
    .map(({ id }) => id);
  await ctx.db
    .updateTable('pm_plans')
    .set({ assignee_id: sql`case when ${isAnyOf('id', takenOver)} then ${successor?.id}::uuid end` })
    .where('org_id', '=', orgId)
    .where('assignee_id', '=', userId)
    .where(isAnyOf('id', lost))
    .execute();
  await announcePlans(ctx, plans);
}
