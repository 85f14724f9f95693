import type { ThreadStep } from '@keyround/core/incidents/thread';
import { sql } from 'kysely';
import { instantAsText, lookUp } from '../platform/database/lookUp';

/** The thread of the incident whose id is in this column of the enclosing query. */
export const threadOf = (table: string, column: string) => sql<ThreadStep[]>`(
  select coalesce(json_agg(json_build_object(
    'kind', step.kind, 'at', ${instantAsText('step.at')}, 'order_number', step.number, 'note', step.note,
    'user_name', ${lookUp('users', 'name', 'step.user_id')}
  ) order by step.number nulls first, step.rank, step.at, step.position), '[]')
  from incidents fault, lateral (
    select 0 as rank, 'reported' as kind, fault.at, fault.reporter_id as user_id, '' as note,
      null::integer as number, 0 as position, fault.org_id
    union all
    select 1, 'added', review.at, review.user_id, review.note, null, review.position, review.org_id
    from incident_reviews review
    where (review.org_id, review.incident_id) = (fault.org_id, fault.id) and review.addition
    union all
    select told.*, repair.number, review.position, review.org_id
    from incident_reviews review
    join work_orders repair on (repair.org_id, repair.id) = (review.org_id, review.work_order_id), lateral (
      select 1, 'ordered', review.at, review.user_id, '' where review.fixed is null
      union all
      select 2, repair.status::text, repair.closed_at, case when repair.status = 'done' then repair.assignee_id end, ''
      where review.fixed is null and repair.closed_at is not null
      union all
      select 3, case when review.fixed then 'fixed' else 'not_fixed' end, review.at, review.user_id, review.note
      where review.fixed is not null
    ) told
    where (review.org_id, review.incident_id) = (fault.org_id, fault.id)
  ) step
  where fault.org_id = ${sql.id(table, 'org_id')} and fault.id = ${sql.id(table, column)}
)`;
