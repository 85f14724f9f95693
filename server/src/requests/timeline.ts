import type { RequestStep, ServiceRequest } from '@keyround/core/requests/records';
import type { Instant } from '@keyround/core/values/time';
import { sql } from 'kysely';
import { emit, type Context } from '../platform/context';
import { notFound } from '../platform/database/conditions';
import { instantAsText, lookUp } from '../platform/database/lookUp';
import { announceRequest } from './events';
import type { RequestRow } from './visibleRequests';

interface NewStep {
  kind: RequestStep['kind'];
  actorId: string | null;
  note?: string;
  at?: Instant;
  client_id?: string;
  corrects_id?: string;
}

/** `userId` is null for the holder of a private link. */
const isCorrectableBy = (userId: string | null) => sql<boolean>`(
  step.kind in ('team_reply', 'requester_reply') and step.corrects_id is null
  and step.user_id is not distinct from ${userId}::uuid
)`;

export async function addStep(ctx: Context, request: RequestRow, step: NewStep) {
  const { kind, actorId, note = '', at = ctx.now, client_id, corrects_id } = step;
  const ofRequest = { org_id: request.org_id, request_id: request.id };
  if (corrects_id)
    await ctx.db
      .selectFrom('request_steps as step')
      .select('id')
      .where((eb) => eb.and({ ...ofRequest, id: corrects_id }))
      .where(isCorrectableBy(actorId))
      .executeTakeFirstOrThrow(notFound);
  await ctx.db
    .insertInto('request_steps')
    .values({ ...ofRequest, kind, at, user_id: actorId, note, client_id, corrects_id })
    .execute();
  await emit(ctx, 'request.stepped', { request, kind, note, actorId });
  await announceRequest(ctx, request);
}

/** The timeline of the `request` in the enclosing query. To its sender the team has no names. */
export const stepsOfRequest = ({ readerId, named }: { readerId: string | null; named: boolean }) => sql<
  RequestStep[]
>`(
  select coalesce(json_agg(json_build_object(
    'id', step.id,
    'kind', step.kind,
    'at', ${instantAsText('step.at')},
    'note', step.note,
    'corrects_id', step.corrects_id,
    'correctable', ${isCorrectableBy(readerId)},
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
