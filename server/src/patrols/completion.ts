import type { Received } from '@keyround/core/api/contract';
import { percentage } from '@keyround/core/values/percentage';
import { plusDays, type CalendarDate } from '@keyround/core/values/time';
import { sql } from 'kysely';
import type { MemberContext } from '../platform/context';
import { matching } from '../platform/database/conditions';
import { atOwnSites } from '../platform/scope';
import { isTodayAtItsSite } from '../sites/today';

/** The runs on these site-local dates, both included. The looser bounds on `listed_at` are for the indexes. */
export function runsBetween({ from, to }: { from?: CalendarDate; to?: CalendarDate }) {
  const bounds = [sql`true`];
  if (from) bounds.push(sql`patrol_runs.date >= ${from} and listed_at >= ${plusDays(from, -1)}`);
  if (to) bounds.push(sql`patrol_runs.date <= ${to} and listed_at < ${plusDays(to, 2)}`);
  return sql<boolean>`(${sql.join(bounds, sql` and `)})`;
}

export async function runsInPeriod(ctx: MemberContext, period: Received<'getPatrolCompletion'>) {
  if (!period.today) return runsBetween(period);
  const nearby = runsBetween({ from: plusDays(ctx.now, -1), to: plusDays(ctx.now, 1) });
  return sql<boolean>`(${runsBetween(period)} and ${nearby} and ${await isTodayAtItsSite(ctx, 'patrol_runs')})`;
}

/** Scheduled runs that have a result. As a list: `extra=false` with the `settledStatuses`. */
const countsForCompletion = sql<boolean>`(
  patrol_runs.scheduled_at is not null and patrol_runs.status not in ('scheduled', 'in_progress')
)`;

export async function getPatrolCompletion(ctx: MemberContext, input: Received<'getPatrolCompletion'>) {
  const { due, completed } = await ctx.db
    .selectFrom('patrol_runs')
    .select(({ fn }) => [
      fn.countAll<number>().as('due'),
      fn.countAll<number>().filterWhere('status', '=', 'completed').as('completed'),
    ])
    .where(atOwnSites(ctx.caller, 'patrol_runs'))
    .where(matching({ site_id: input.site_id, route_id: input.route_id }))
    .where(await runsInPeriod(ctx, input))
    .where(countsForCompletion)
    .executeTakeFirstOrThrow();
  return { due, completed, percent: percentage(completed, due) };
}
