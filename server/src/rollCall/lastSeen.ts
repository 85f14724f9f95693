import type { LastSeen } from '@keyround/core/rollCall/records';
import { sql, type Expression } from 'kysely';
import { instantAsText, lookUp } from '../platform/database/lookUp';

/**
 * The latest scan or work on a job, at the site and by the person of a row in `table`.
 * Anything before `since` is of an earlier visit, but for a job that is still in progress.
 */
export function lastSeen(table: string, since: Expression<unknown>) {
  const theirs = (record: string, person: string) => sql`
    ${sql.id(record, 'org_id')} = ${sql.id(table, 'org_id')} and ${sql.id(record, person)} = ${sql.id(table, 'user_id')}
    and ${sql.id(record, 'site_id')} = ${sql.id(table, 'site_id')}`;
  return sql<LastSeen | null>`(
    select jsonb_build_object('kind', kind, 'name', name, 'location', location, 'at', ${instantAsText('sighting.at')})
    from (
      select 'checkpoint', ${lookUp('checkpoints', 'name', 'run.last_checkpoint_id')}, '', run.last_scan_at
      from patrol_runs run
      where ${theirs('run', 'guard_id')} and run.listed_at > ${since} - interval '1 day' and run.last_scan_at >= ${since}
      union all
      select 'job', job.title,
        coalesce(nullif(${lookUp('assets', 'location', 'job.asset_id')}, ''), job.origins->0->>'location', ''), work.at
      from work_orders job, lateral (
        select max(event.at) as at from work_order_events event
        where event.org_id = job.org_id and event.work_order_id = job.id and event.user_id = job.assignee_id
          and event.kind in ('in_progress', 'on_hold', 'done', 'hours', 'part', 'step')
      ) as work
      where ${theirs('job', 'assignee_id')} and job.started_at is not null
        and (job.closed_at is null or job.closed_at >= ${since})
        and work.at >= case when job.status = 'in_progress' then '-infinity' else ${since} end
    ) as sighting (kind, name, location, at)
    order by sighting.at desc limit 1
  )`;
}
