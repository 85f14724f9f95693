import { contract, type Received } from '@keyround/core/api/contract';
import { dayOfMonth } from '@keyround/core/pmPlans/schedule';
import { Problem } from '@keyround/core/problems/problem';
import { randomUUID } from 'node:crypto';
import { visibleAssets } from '../../assets/readAssets';
import type { MemberContext } from '../../platform/context';
import { everyRow } from '../../platform/database/batches';
import { isAnyOf } from '../../platform/database/conditions';
import { insertRows, updateRows } from '../../platform/database/manyRows';
import { inOrganization } from '../../platform/scope';
import { worthAnnouncing } from '../../platform/worthAnnouncing';
import { announcePlans } from '../../pmPlans/events';
import { getAssignee } from '../../workOrders/references';
import { asKey, type List } from './list';

type Fields = Omit<Received<'createPmPlan'>, 'checklist'>;
type Plan = Fields & { org_id: string; id: string };

async function sitesOfAssets(assets: ReturnType<typeof visibleAssets>) {
  const sites = new Map<string | undefined, string>();
  for await (const { id, site_id } of everyRow(assets.select(['id', 'site_id']), { by: ['id'] }))
    sites.set(id, site_id);
  return (assetId?: string) => sites.get(assetId) as string;
}

async function announce(ctx: MemberContext, plans: Plan[]) {
  const siteOf = await sitesOfAssets(
    visibleAssets(ctx).where(
      isAnyOf(
        'id',
        plans.map(({ asset_id }) => asset_id),
      ),
    ),
  );
  await announcePlans(
    ctx,
    worthAnnouncing(plans.map((plan) => ({ ...plan, site_id: siteOf(plan.asset_id) }))),
  );
}

const faultsOfAssignee = (ctx: MemberContext, id: string, siteId: string) =>
  getAssignee(ctx, id, [siteId]).then(
    () => [],
    (error: unknown) => {
      if (error instanceof Problem) return [{ field: 'assignee_id', code: error.code }];
      throw error;
    },
  );

export const plans: List<Plan, Fields> = {
  schemas: { create: contract.createPmPlan.input, edit: contract.editPmPlan.input },
  records: ({ db, caller }) =>
    everyRow(
      db
        .selectFrom('pm_plans')
        .select(['org_id', 'id', 'asset_id', 'task', 'interval_count', 'interval_unit', 'next_due'])
        .select(['assignee_id', 'priority', 'active'])
        .where(inOrganization(caller, 'pm_plans'))
        .where('archived', '=', false),
      { by: ['asset_id', 'id'] },
    ),
  keyOf: ({ asset_id, task }) => `${asset_id} ${asKey(task).replace(/\n.*/s, '')}`,
  defaults: () => ({ assignee_id: null, priority: 'medium', active: true }),

  async checker(ctx, fields) {
    if (!fields.includes('assignee_id')) return () => [];
    const siteOf = await sitesOfAssets(visibleAssets(ctx));
    const verdicts = new Map<string, ReturnType<typeof faultsOfAssignee>>();
    return ({ assignee_id, asset_id }, before) => {
      if (!assignee_id) return [];
      const siteId = siteOf(asset_id ?? before?.asset_id);
      const verdict = verdicts.get(assignee_id + siteId) ?? faultsOfAssignee(ctx, assignee_id, siteId);
      verdicts.set(assignee_id + siteId, verdict);
      return verdict;
    };
  },

  async create(ctx, records) {
    const rows = records.map((fields) => ({
      ...fields,
      org_id: ctx.caller.orgId,
      id: randomUUID(),
      anchor_day: dayOfMonth(fields.next_due),
      created_by: ctx.caller.id,
    }));
    await insertRows(ctx, 'pm_plans', rows);
    await announce(ctx, rows);
  },

  async update(ctx, updates) {
    const rows = updates.map(({ before, changes }) => ({
      ...changes,
      id: before.id,
      ...((changes.next_due ?? changes.interval_unit) && {
        anchor_day: dayOfMonth(changes.next_due ?? before.next_due),
      }),
    }));
    await updateRows(ctx, 'pm_plans', rows);
    await announce(
      ctx,
      updates.map(({ before }) => before),
    );
  },
};
