import { isManager } from '@keyround/core/access/roles';
import type { Received } from '@keyround/core/api/contract';
import { Problem } from '@keyround/core/problems/problem';
import type { Insertable, Updateable } from 'kysely';
import { emit, type Context, type MemberContext } from '../platform/context';
import { columnsOf } from '../platform/database/conditions';
import type { ServiceRequests } from '../platform/database/schema.generated';
import { newRecordId } from '../platform/http/handler';
import { dateAt } from '../platform/wallClock';
import { getSite } from '../sites/readSites';
import { getPerson } from '../users/getPerson';
import { announceRequest } from './events';
import { placeOfCode } from './places';
import { pairWithSimilar, unpair } from './similarRequests';
import { addStep } from './timeline';
import { lockRequest, updateRequest, type RequestRow } from './visibleRequests';

type NewRequest = Omit<Insertable<ServiceRequests>, 'created_at' | 'date'>;

export async function receiveRequest(
  ctx: Context,
  given: NewRequest,
  timeZone: string,
  actorId: string | null,
) {
  const request = await ctx.db
    .insertInto('service_requests')
    .values({ ...given, created_at: ctx.now, date: dateAt(ctx.now, timeZone) })
    .returningAll()
    .executeTakeFirstOrThrow();
  await pairWithSimilar(ctx, request);
  await addStep(ctx, request, { kind: 'received', actorId });
}

export async function submitRequest(ctx: MemberContext, input: Received<'submitRequest'>) {
  const { caller } = ctx;
  const { label, requester_id = null, ...fields } = columnsOf(input);
  const site = await getSite(ctx, { id: input.site_id });
  if (site.archived) throw new Problem('site_takes_no_requests');
  const byPhone = isManager(caller.role);
  if (byPhone && requester_id) {
    await getPerson(ctx, requester_id, { roles: ['occupant'], siteId: site.id, field: 'requester_id' });
  }
  const labelled = label ? await placeOfCode(ctx, label) : undefined;
  const request: NewRequest = {
    ...fields,
    org_id: caller.orgId,
    id: newRecordId(input),
    channel: byPhone ? 'phone' : 'app',
    requester_id: byPhone ? requester_id : caller.id,
    asset_id: labelled?.org_id === caller.orgId && labelled.site_id === site.id ? labelled.asset_id : null,
  };
  await receiveRequest(ctx, request, site.timezone, caller.id);
  return request.id;
}

export async function correctRequest(
  ctx: Context,
  before: RequestRow,
  changes: Updateable<ServiceRequests>,
  actorId: string | null,
) {
  const isSame = Object.entries(changes).every(
    ([column, value]) => before[column as keyof RequestRow] === value,
  );
  if (isSame) return;
  if (before.status !== 'submitted') throw new Problem('already_triaged');
  const request = await updateRequest(ctx, before, changes);
  await unpair(ctx, request);
  await pairWithSimilar(ctx, request);
  if (request.urgent && !before.urgent) await emit(ctx, 'request.made_urgent', { request, actorId });
  await announceRequest(ctx, request);
}

export async function editRequest(ctx: MemberContext, input: Received<'editRequest'>) {
  await correctRequest(ctx, await lockRequest(ctx, input), columnsOf(input), ctx.caller.id);
  return input.id;
}

export async function takeBack(ctx: Context, waiting: RequestRow, actorId: string | null) {
  if (waiting.status !== 'submitted') throw new Problem('already_triaged');
  const request = await updateRequest(ctx, waiting, { status: 'withdrawn' });
  await addStep(ctx, request, { kind: 'withdrawn', actorId });
}

export async function withdrawRequest(ctx: MemberContext, { id }: Received<'withdrawRequest'>) {
  await takeBack(ctx, await lockRequest(ctx, { id }), ctx.caller.id);
  return id;
}
