import { isManager } from '@keyround/core/access/roles';
import type { Received } from '@keyround/core/api/contract';
import { sql, type NotNull } from 'kysely';
import { readOrganization } from '../organizations/readOrganization';
import type { AccountContext, Member, MemberContext } from '../platform/context';
import { holdsText, matching, notFound } from '../platform/database/conditions';
import { readPage } from '../platform/database/paging';
import { reachesSite } from '../platform/scope';
import { siteIdsOfUser } from '../sites/memberships';
import { belongsAt, visibleUsers } from './visibleUsers';

/** Where else a colleague works is for admins to know. */
const sharedSiteIds = ({ role, siteIds }: Member) =>
  role === 'admin'
    ? siteIdsOfUser
    : sql<string[]>`array(select id from unnest(${siteIdsOfUser}) as id where id = any(${siteIds}))`;

const selectUsers = (ctx: MemberContext) =>
  visibleUsers(ctx)
    .select([
      'id',
      'org_id',
      'name',
      'phone',
      'role',
      'active',
      'deleted',
      sharedSiteIds(ctx.caller).as('site_ids'),
    ])
    .$narrowType<{ org_id: NotNull; role: NotNull }>()
    .$if(isManager(ctx.caller.role), (users) =>
      users.select([
        sql<string>`case when deleted then '' else email end`.as('email'),
        'staff_number',
        'labour_rate',
        'last_seen_at',
      ]),
    );

export function getUser(ctx: MemberContext, { id }: { id: string }) {
  const pendingEmail = sql<string | null>`(
    select email from address_changes where user_id = users.id and expires_at > ${ctx.now}
  )`;
  return selectUsers(ctx)
    .$if(ctx.caller.role === 'admin', (user) => user.select(pendingEmail.as('pending_email')))
    .where('id', '=', id)
    .executeTakeFirstOrThrow(notFound);
}

const sortKeys = { name: [], role: [sql.ref('role')] };

export function listUsers(ctx: MemberContext, input: Received<'listUsers'>) {
  const { caller } = ctx;
  let users = selectUsers(ctx).where(matching({ role: input.role, active: input.active }));
  if (input.site_id)
    users = users.where(belongsAt(reachesSite(caller, input.site_id) ? [input.site_id] : []));
  // A search must not find what a reply would leave out.
  if (input.q) users = users.where(holdsText(isManager(caller.role) ? 'search_words' : 'sort_name', input.q));
  return readPage(users, input, {
    by: [...sortKeys[input.sort], 'sort_name', 'id'],
    direction: input.direction,
  });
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
