import type { Received } from '@keyround/core/api/contract';
import type { ShiftGap } from '@keyround/core/cover/contract';
import { needKinds, type Need, type NeedKind } from '@keyround/core/dashboard/contract';
import { plusDays } from '@keyround/core/values/time';
import { sql, type Expression } from 'kysely';
import { isOpen, isVisibleTo } from '../alerts/readAlerts';
import { needsSettling } from '../attendance/conditions';
import { openGaps } from '../cover/readGaps';
import { filteredIncidents, repairCheckedAt } from '../incidents/visibleIncidents';
import { runsBetween } from '../patrols/completion';
import type { MemberContext } from '../platform/context';
import { matching } from '../platform/database/conditions';
import { lookUp } from '../platform/database/lookUp';
import { atOwnSites } from '../platform/scope';
import { filteredRequests } from '../requests/visibleRequests';
import { isUnassignedOrder } from '../workOrders/conditions';
import { ordersIn } from './figures';
import { todayAcross, type Scope } from './scope';

const TITLE_CHARS = 120;

type Waiting = (
  ctx: MemberContext,
  scope: Scope,
) => Expression<Record<'id' | 'site_id' | 'title' | 'since', unknown>>;

const gapsFor =
  (reason: ShiftGap['reason']): Waiting =>
  (ctx, { site_id }) =>
    openGaps(ctx, { site_id, reason }).select([
      'id',
      'site_id',
      lookUp('users', 'name', 'roster_entries.user_id').as('title'),
      'starts_at as since',
    ]);

/** The records of each kind, by the condition of the list that it opens. Literals let prepared plans use partial indexes. */
const waiting: Record<NeedKind, Waiting> = {
  // Choosing a site never hides an open alert.
  alerts: ({ db, caller }) =>
    db
      .selectFrom('alerts')
      .select(['id', 'site_id', lookUp('users', 'name', 'alerts.user_id').as('title'), 'raised_at as since'])
      .where(isVisibleTo(caller))
      .where(isOpen),
  no_shows: gapsFor('no_show'),
  leave_gaps: gapsFor('leave'),
  urgent_orders: (ctx, scope) =>
    ordersIn(ctx, scope)
      .select(['id', 'site_id', 'title', 'created_at as since'])
      .where(isUnassignedOrder)
      .where('priority', '=', sql.lit('urgent')),
  failed_repairs: (ctx, { site_id }) =>
    filteredIncidents(ctx, { site_id, not_fixed: true }).select([
      'id',
      'site_id',
      'description as title',
      repairCheckedAt.as('since'),
    ]),
  missed_rounds: ({ db, caller }, scope) =>
    db
      .selectFrom('patrol_runs')
      .select([
        'id',
        'site_id',
        lookUp('routes', 'name', 'patrol_runs.route_id').as('title'),
        'listed_at as since',
      ])
      .where(atOwnSites(caller, 'patrol_runs'))
      .where(matching({ site_id: scope.site_id, status: 'missed' }))
      .where(runsBetween(scope)),
  requests: (ctx, { site_id }) =>
    filteredRequests(ctx, { site_id })
      .select(['id', 'site_id', 'description as title', 'created_at as since'])
      .where('status', '=', sql.lit('submitted')),
  corrections: ({ db, caller, now }, { site_id }) =>
    db
      .selectFrom('stays')
      .select(['id', 'site_id', lookUp('users', 'name', 'stays.user_id').as('title'), 'in_at as since'])
      .where(atOwnSites(caller, 'stays'))
      .where(matching({ site_id }))
      .where(needsSettling(now)),
};

export async function getNeeds(ctx: MemberContext, { site_id }: Received<'getNeeds'>) {
  const { from, to } = await todayAcross(ctx, { site_id });
  // Nothing settles a missed round, so it stays until the morning after has had its chance to see it.
  const missed_within = { from: plusDays(from, -1), to };
  const oldestOfEach = needKinds.map((kind) => {
    const records = waiting[kind](ctx, { site_id, ...missed_within });
    // The sum keeps PostgreSQL from walking the whole history in time order to find the few that still wait.
    return sql`(
      select ${sql.lit(kind)} as kind, (select count(*) from ${records} as record), id, site_id,
        left(title, ${sql.lit(TITLE_CHARS)}) as title, since
      from ${records} as record order by since + interval '0', id limit 1
    )`;
  });
  const { rows } = await sql<Need>`${sql.join(oldestOfEach, sql` union all `)}`.execute(ctx.db);
  return { needs: needKinds.flatMap((kind) => rows.filter((need) => need.kind === kind)), missed_within };
}
