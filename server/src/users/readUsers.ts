import type { Received } from '@keyround/core/api/contract';
import type { NotNull } from 'kysely';
import { readOrganization } from '../organizations/readOrganization';
import type { AccountContext, MemberContext } from '../platform/context';
import { holdsText, matching, notFound } from '../platform/database/conditions';
import { readPage } from '../platform/database/paging';
import { siteIdsOfUser } from '../sites/memberships';
import { belongsAt, visibleUsers } from './visibleUsers';

const selectUsers = (ctx: MemberContext) =>
  visibleUsers(ctx)
    .select(['id', 'name', 'phone', 'role', 'active', siteIdsOfUser.as('site_ids')])
    .$narrowType<{ role: NotNull }>();

export const getUser = (ctx: MemberContext, { id }: { id: string }) =>
  selectUsers(ctx).where('id', '=', id).executeTakeFirstOrThrow(notFound);

export function listUsers(ctx: MemberContext, input: Received<'listUsers'>) {
  let users = selectUsers(ctx).where(matching({ role: input.role, active: input.active }));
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
