import { isManager } from '@keyround/core/access/roles';
import { sql } from 'kysely';
import type { MemberContext } from '../platform/context';
import { isAnyOf } from '../platform/database/conditions';
import { inOrganization } from '../platform/scope';

/** Whether the `users` row belongs at any of these sites, as every admin does. */
export const belongsAt = (siteIds: string[]) => sql<boolean>`(users.role = 'admin' or exists(
  select from site_members where user_id = users.id and left_at is null and ${isAnyOf('site_members.site_id', siteIds)}
))`;

export function visibleUsers({ db, caller }: MemberContext) {
  let users = db.selectFrom('users').where(inOrganization(caller, 'users'));
  if (caller.role !== 'admin') users = users.where(belongsAt(caller.siteIds));
  if (!isManager(caller.role)) users = users.where('users.role', '!=', 'occupant');
  return users;
}
