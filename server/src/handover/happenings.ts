import type { Role } from '@keyround/core/access/roles';
import type { Happening } from '@keyround/core/handover/contract';
import { titleAndBody } from '@keyround/core/workOrders/titleAndBody';
import { sql, type RawBuilder } from 'kysely';
import { mayReadIncident } from '../incidents/visibleIncidents';
import type { MemberContext } from '../platform/context';
import { lookUp } from '../platform/database/lookUp';
import { inOrganization } from '../platform/scope';
import { isOpenOrder, visibleTo } from '../workOrders/conditions';
import { asAwayTable, horizon, type Absences } from './absences';

const NEWEST_OF_EACH_SOURCE = 10;

/** Gives `kind, id, title, at` for what happened at `away.site_id` after `away.since`. */
type Source = (ctx: MemberContext) => RawBuilder<unknown>;

const here = ({ caller }: MemberContext, table: string) =>
  sql`${inOrganization(caller, table)} and ${sql.id(table, 'site_id')} = away.site_id`;

const alerts: Source = (ctx) => sql`
  select 'sos', id, ${lookUp('users', 'name', 'alerts.user_id')}, raised_at from alerts
  where ${here(ctx, 'alerts')} and received_at > away.since and not drill`;

// By arrival, since a report that was still on a phone during the caller's last shift is news to them.
const reports: Source = (ctx) => sql`
  select 'reported', id, description, at from incidents
  where ${mayReadIncident(ctx.caller)} and site_id = away.site_id and reporter_id <> ${ctx.caller.id}
    and at > ${horizon(ctx.now)} and received_at > away.since`;

const ordersDone = (ctx: MemberContext) => sql`${here(ctx, 'work_orders')} and completed_at > away.since`;

const repairs: Source = (ctx) => sql`
  select 'repaired', incidents.id, incidents.description, completed_at
  from work_orders join incidents on (incidents.org_id, work_order_id) = (work_orders.org_id, work_orders.id)
  where ${ordersDone(ctx)} and ${mayReadIncident(ctx.caller)}`;

const gapsInRounds: Source = (ctx) => sql`
  select 'round_' || status, id, ${lookUp('routes', 'name', 'patrol_runs.route_id')}, listed_at from patrol_runs
  where ${here(ctx, 'patrol_runs')} and listed_at > away.since and status in ('missed', 'incomplete')`;

const newOwnOrders: Source = ({ caller }) => sql`
  select 'order_assigned', id, title, given.at from work_orders, lateral (
    select max(at) as at from work_order_events
    where (org_id, work_order_id) = (work_orders.org_id, work_orders.id) and kind in ('created', 'assigned')
  ) given
  where ${visibleTo(caller)} and site_id = away.site_id and ${isOpenOrder} and given.at > away.since`;

const finishedOrders: Source = (ctx) => sql`
  select 'order_done', id, title, completed_at from work_orders where ${ordersDone(ctx)}`;

// A technician knows of other people's work only from the history of their sites' assets.
const servicedAssets: Source = (ctx) => sql`
  select 'asset_serviced', asset_id, title, completed_at from work_orders
  where ${ordersDone(ctx)} and assignee_id <> ${ctx.caller.id}
    and ${lookUp('assets', 'site_id', 'work_orders.asset_id')} = away.site_id`;

const forManagers = [alerts, reports, gapsInRounds, finishedOrders];

const sourcesFor: Record<Role, Source[]> = {
  admin: forManagers,
  supervisor: forManagers,
  technician: [newOwnOrders, servicedAssets],
  guard: [reports, repairs, gapsInRounds],
  occupant: [],
};

export async function happeningsDuring(ctx: MemberContext, absences: Absences) {
  const newestOfEach = sourcesFor[ctx.caller.role].map(
    (source) => sql`(
      select * from (${source(ctx)}) as source (kind, id, title, at)
      where at <= away.until order by at desc, id limit ${sql.lit(NEWEST_OF_EACH_SOURCE)}
    )`,
  );
  const { rows } = await sql<Happening>`
    select away.site_id, happening.*
    from ${asAwayTable(absences)}, lateral (${sql.join(newestOfEach, sql` union all `)}) as happening
    order by at desc, id, kind`.execute(ctx.db);
  return rows.map((row) => ({ ...row, title: titleAndBody(row.title).title }));
}
