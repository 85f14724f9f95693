import type { RequestStep, ServiceRequest } from '@keyround/core/requests/records';
import type { Instant } from '@keyround/core/values/time';
import { sql } from 'kysely';
import { emit, type Context } from '../platform/context';
import { instantAsText, lookUp } from '../platform/database/lookUp';
import { announceRequest } from './events';
import type { RequestRow } from './visibleRequests';

interface NewStep {
  kind: RequestStep['kind'];
  actorId: string | null;
  note?: string;
  at?: Instant;
  client_id?: string;
}

export async function addStep(ctx: Context, request: RequestRow, step: NewStep) {
  const { kind, actorId, note = '', at = ctx.now, client_id } = step;
  await ctx.db
    .insertInto('request_steps')
    .values({ org_id: request.org_id, request_id: request.id, kind, at, user_id: actorId, note, client_id })
    .execute();
  await emit(ctx, 'request.stepped', { request, kind, note, actorId });
  await announceRequest(ctx, request);
}

/** The timeline of the `request` in the enclosing query. To its sender the team has no names. */
export const stepsOfRequest = ({ named }: { named: boolean }) => sql<RequestStep[]>`(
  select coalesce(json_agg(json_build_object(
    'kind', step.kind,
    'at', ${instantAsText('step.at')},
    'note', step.note,
    'user_name', ${named ? lookUp('users', 'name', 'step.user_id') : sql`null`}
  ) order by step.position), '[]')
  from request_steps step where step.org_id = request.org_id and step.request_id = request.id
)`;

export const progressOfRequest = sql<ServiceRequest['progress']>`coalesce(
  case when request.status = 'accepted' then (
    select status::text from work_orders
    where org_id = request.org_id and id = request.work_order_id and status::text in ('in_progress', 'on_hold')
  ) end,
  request.status::text
)`;
