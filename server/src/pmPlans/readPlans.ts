import type { Received } from '@keyround/core/api/contract';
import { dueDatesBetween } from '@keyround/core/pmPlans/schedule';
import { plusDays, type CalendarDate } from '@keyround/core/values/time';
import type { Step } from '@keyround/core/workOrders/checklist';
import { sql } from 'kysely';
import { readOrganization } from '../organizations/readOrganization';
import type { Context, MemberContext } from '../platform/context';
import { holdsText, matching, notFound } from '../platform/database/conditions';
import { lookUp } from '../platform/database/lookUp';
import { readPage } from '../platform/database/paging';
import { atOwnSites } from '../platform/scope';
import { dateAt } from '../platform/wallClock';
import { getSite } from '../sites/readSites';

const FORECAST_WEEKS = 8;

const scheduleColumns = ['next_due', 'interval_unit', 'interval_count', 'anchor_day'] as const;

/** A plan is at whichever site its asset is. */
export const plansWithAssets = ({ db }: Context) =>
  db
    .selectFrom('pm_plans')
    .innerJoin('assets', (join) =>
      join.onRef('assets.org_id', '=', 'pm_plans.org_id').onRef('assets.id', '=', 'pm_plans.asset_id'),
    );

const visiblePlans = (ctx: MemberContext) => plansWithAssets(ctx).where(atOwnSites(ctx.caller, 'assets'));

const assetIsRetired = sql<boolean>`(assets.edited_status = 'retired')`;
const siteIsArchived = sql<boolean>`exists(
  select from sites where sites.org_id = assets.org_id and sites.id = assets.site_id and sites.archived
)`;

export const makesOrders = sql<boolean>`(pm_plans.active and not pm_plans.archived and not ${assetIsRetired} and not ${siteIsArchived})`;

export const planColumns = [
  ...scheduleColumns,
  'pm_plans.id',
  'pm_plans.active',
  'pm_plans.archived',
  'asset_id',
  'assets.site_id',
  'task',
  'priority',
  'assignee_id',
  lookUp('users', 'name', 'pm_plans.assignee_id').as('assignee_name'),
  sql<Step[]>`checklist`.as('checklist'),
] as const;

const wholePlans = (ctx: MemberContext) =>
  visiblePlans(ctx)
    .select(planColumns)
    .select(['assets.code as asset_code', 'assets.name as asset_name', assetIsRetired.as('asset_retired')])
    .select(siteIsArchived.as('site_archived'));

export const getPmPlan = (ctx: MemberContext, { id }: { id: string }) =>
  wholePlans(ctx).where('pm_plans.id', '=', id).executeTakeFirstOrThrow(notFound);

/** Thousands of plans share a few schedules, so the calendar's rule runs on those and need not be repeated in SQL. */
const schedulesDueBy = (ctx: MemberContext, date: CalendarDate, siteId?: string) =>
  visiblePlans(ctx)
    .select([...scheduleColumns, sql<number>`count(*)`.as('plans')])
    .where(makesOrders)
    .where(matching({ 'assets.site_id': siteId }))
    .where('next_due', '<=', date)
    .groupBy(scheduleColumns)
    .execute();

const sortKeys = {
  next_due: [sql.ref('next_due')],
  task: [sql.ref('sort_task')],
  asset: [sql.ref('assets.code')],
  interval: [sql`interval_count * case interval_unit when 'day' then 1 when 'week' then 7 else 30.4 end`],
  assignee: [
    sql`(assignee_id is null)`,
    sql`coalesce(${lookUp('users', 'sort_name', 'pm_plans.assignee_id')}, '')`,
  ],
  status: [sql.ref('pm_plans.active'), sql`(not ${assetIsRetired})`, sql.ref('next_due')],
};

export async function listPmPlans(ctx: MemberContext, input: Received<'listPmPlans'>) {
  const { q, site_id, asset_id, active, archived, week } = input;
  let plans = wholePlans(ctx).where(
    matching({
      'assets.site_id': site_id,
      asset_id,
      'pm_plans.active': active,
      'pm_plans.archived': archived,
    }),
  );
  if (q) plans = plans.where((eb) => eb.or([holdsText('sort_task', q), holdsText('assets.search', q)]));
  if (week) {
    const lastDay = plusDays(week, 6);
    const schedules = await schedulesDueBy(ctx, lastDay, site_id);
    const due = schedules.filter((schedule) => dueDatesBetween(schedule, week, lastDay).length > 0);
    const schedule = sql.join(scheduleColumns.map(sql.ref));
    plans = plans
      .where(makesOrders)
      .where(
        sql<boolean>`(${schedule}) in (select ${schedule} from jsonb_populate_recordset(null::pm_plans, ${JSON.stringify(due)}))`,
      );
  }
  return readPage(plans, input, { by: [...sortKeys[input.sort], 'pm_plans.id'], direction: input.direction });
}

export async function getPmForecast(ctx: MemberContext, { site_id }: Received<'getPmForecast'>) {
  const { timezone } = site_id
    ? await getSite(ctx, { id: site_id })
    : await readOrganization(ctx, { id: ctx.caller.orgId });
  const today = dateAt(ctx.now, timezone);
  const schedules = await schedulesDueBy(ctx, plusDays(today, FORECAST_WEEKS * 7), site_id);
  const weeks = Array.from({ length: FORECAST_WEEKS }, (_, week) => {
    const [from, to] = [plusDays(today, week * 7), plusDays(today, week * 7 + 6)];
    return {
      from,
      orders: schedules.reduce((sum, each) => sum + each.plans * dueDatesBetween(each, from, to).length, 0),
    };
  });
  return { weeks };
}
