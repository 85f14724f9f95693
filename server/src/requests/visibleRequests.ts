import { isManager } from '@keyround/core/access/roles';
import type { RequestFilters } from '@keyround/core/requests/contract';
import type { Selectable, Updateable } from 'kysely';
import type { Context, MemberContext } from '../platform/context';
import { holdsText, matching, notFound } from '../platform/database/conditions';
import type { ServiceRequests } from '../platform/database/schema.generated';
import { atOwnSites, inOrganization } from '../platform/scope';

export type RequestRow = Selectable<ServiceRequests>;

export function visibleRequests({ db, caller }: MemberContext) {
  const requests = db.selectFrom('service_requests as request');
  return isManager(caller.role)
    ? requests.where(atOwnSites(caller, 'request'))
    : requests.where(inOrganization(caller, 'request')).where('requester_id', '=', caller.id);
}

/** A count over this equals the list with the same filters. */
export function filteredRequests(ctx: MemberContext, filters: RequestFilters) {
  const { q, from, to, site_id, work_order_id, status, category, urgent } = filters;
  let requests = visibleRequests(ctx).where(matching({ site_id, work_order_id, status, category, urgent }));
  if (from) requests = requests.where('date', '>=', from);
  if (to) requests = requests.where('date', '<=', to);
  return q ? requests.where(holdsText('search', q)) : requests;
}

export const findRequest = (ctx: MemberContext, { id }: { id: string }) =>
  visibleRequests(ctx).selectAll().where('id', '=', id).executeTakeFirstOrThrow(notFound);

export const lockRequest = (ctx: MemberContext, { id }: { id: string }) =>
  visibleRequests(ctx).selectAll().where('id', '=', id).forNoKeyUpdate().executeTakeFirstOrThrow(notFound);

export const updateRequest = (
  { db }: Context,
  { org_id, id }: RequestRow,
  changes: Updateable<ServiceRequests>,
) =>
  db
    .updateTable('service_requests')
    .set(changes)
    .where((eb) => eb.and({ org_id, id }))
    .returningAll()
    .executeTakeFirstOrThrow();
