import { isManager } from '@keyround/core/access/roles';
import type { Received } from '@keyround/core/api/contract';
import { sql, type NotNull } from 'kysely';
import { readOrganization } from '../organizations/readOrganization';
import type { AccountContext, MemberContext } from '../platform/context';
import { holdsText, isAnyOf, matching } from '../platform/database/conditions';
import { readPage } from '../platform/database/paging';
import { inOrganization } from '../platform/scope';
import { siteIdsOfUser } from '../sites/memberships';

/** Whether the `users` row belongs at any of these sites, as every admin does. */
const belongsAt = (siteIds: string[]) => sql<boolean>`(users.role = 'admin' or exists(
  select from site_members where user_id = users.id and left_at is null and ${isAnyOf('site_id', siteIds)}
))`;

function visibleUsers({ db, caller }: MemberContext) {
  let users = db.selectFrom('users').where(inOrganization(caller, 'users'));
  if (caller.role !== 'admin') users = users.where(belongsAt(caller.siteIds));
  if (!isManager(caller.role)) users = users.where('role', '!=', 'occupant');
  return users
    .select(['id', 'name', 'phone', 'role', 'active', siteIdsOfUser.as('site_ids')])
    .$narrowType<{ role: NotNull }>();
}

export function listUsers(ctx: MemberContext, input: Received<'listUsers'>) {
  let users = visibleUsers(ctx).where(matching({ role: input.role, active: input.active }));
  if (input.site_id) users = users.where(belongsAt([input.site_id]));
  if (input.q) users = users.where(holdsText('sort_name', input.q));
  return readPage(users, input, { by: ['sort_name', 'id'] });
}

export async function getMe(ctx: AccountContext) {
  const { id, orgId, siteIds } = ctx.caller;
  const user = await ctx.db
    .selectFrom('users')
    .select(['id', 'name', 'email', 'phone', 'language', 'role', 'org_id'])
    .where('id', '=', id)
    .executeTakeFirstOrThrow();
  return {
    ...user,
    site_ids: siteIds,
    organization: orgId ? await readOrganization(ctx, { id: orgId }) : null,
  };
}
