import { isManager } from '@keyround/core/access/roles';
import type { Received } from '@keyround/core/api/contract';
import type { ServingOrder, SimilarRequest } from '@keyround/core/requests/records';
import { sql } from 'kysely';
import { photosOf } from '../photos/readPhotos';
import type { MemberContext } from '../platform/context';
import { notFound } from '../platform/database/conditions';
import { lookUp } from '../platform/database/lookUp';
import { inTextOrder, readPage } from '../platform/database/paging';
import { getSite } from '../sites/readSites';
import { similarToRequest } from './similarRequests';
import { progressOfRequest, stepsOfRequest } from './timeline';
import { filteredRequests, visibleRequests } from './visibleRequests';

const givenOrOwn = (column: 'name' | 'phone') =>
  sql<string>`coalesce(nullif(${sql.ref(`contact_${column}`)}, ''), ${lookUp('users', column, 'request.requester_id')}, '')`;

export const contactOfRequest = [
  givenOrOwn('name').as('contact_name'),
  givenOrOwn('phone').as('contact_phone'),
] as const;

export const sendersColumns = [
  'category',
  'location',
  'description',
  'urgent',
  'status',
  'reject_reason',
  'rating',
  'feedback',
  'rated_at',
  'created_at',
  'resolved_at',
  progressOfRequest.as('progress'),
] as const;

const servingOrder = sql<ServingOrder | null>`(
  select json_build_object(
    'number', number, 'title', title, 'status', work_orders.status,
    'assignee_name', ${lookUp('users', 'name', 'work_orders.assignee_id')}
  ) from work_orders where org_id = request.org_id and id = request.work_order_id
)`;

const listedColumns = ({ caller }: MemberContext) =>
  [
    ...sendersColumns,
    ...contactOfRequest,
    lookUp('assets', 'name', 'request.asset_id').as('asset_name'),
    'id',
    'site_id',
    'channel',
    'requester_id',
    'asset_id',
    'work_order_id',
    (isManager(caller.role) ? similarToRequest : sql<SimilarRequest[]>`'[]'::json`).as('similar'),
  ] as const;

export function getRequest(ctx: MemberContext, { id }: { id: string }) {
  const manages = isManager(ctx.caller.role);
  return visibleRequests(ctx)
    .select(listedColumns(ctx))
    .select([
      photosOf('request', 'request').as('photos'),
      stepsOfRequest({ readerId: ctx.caller.id, named: manages }).as('steps'),
      (manages ? servingOrder : sql<ServingOrder | null>`null`).as('work_order'),
    ])
    .where('id', '=', id)
    .executeTakeFirstOrThrow(notFound);
}

const sortKeys = {
  triage: [sql.ref('triage_rank')],
  newest: [],
  place: [inTextOrder('location')],
  // So that the worst ratings lead, and not the many requests with none.
  rating: [sql`coalesce(rating, 6)`],
  status: [sql.ref('status')],
};
const reverseOf = { asc: 'desc', desc: 'asc' } as const;

export function listRequests(ctx: MemberContext, input: Received<'listRequests'>) {
  const { sort = isManager(ctx.caller.role) ? 'triage' : 'newest', direction, status } = input;
  let requests = filteredRequests(ctx, input).select(listedColumns(ctx));
  // The same filter in the index's terms, so that a short queue ends the scan before the history begins.
  if (sort === 'triage' && status?.join() === 'submitted')
    requests = requests.where('triage_rank', '<', sql.lit(2));
  return readPage(requests, input, {
    by: [...sortKeys[sort], 'created_at', 'id'],
    direction: sort === 'newest' ? reverseOf[direction] : direction,
  });
}

export async function countRequests(ctx: MemberContext, { site_id }: Received<'countRequests'>) {
  if (site_id) await getSite(ctx, { id: site_id });
  return filteredRequests(ctx, { site_id })
    .where(sql<boolean>`status in ('submitted', 'accepted')`)
    .select([
      sql<number>`count(*) filter (where status = 'submitted')`.as('submitted'),
      sql<number>`count(*) filter (where status = 'submitted' and urgent)`.as('urgent'),
      sql<number>`count(*) filter (where status = 'accepted')`.as('accepted'),
    ])
    .executeTakeFirstOrThrow();
}
