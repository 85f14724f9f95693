import { isManager } from '@keyround/core/access/roles';
import { sql } from 'kysely';
import { isAnyOf, type Given } from '../platform/database/conditions';
import { inOrganization, type Viewing } from '../platform/scope';

/** Whether the `users` row belongs at any of these sites, as every admin does. */
export const belongsAt = (siteIds: Given<string[]>) => sql<boolean>`(users.role = 'admin' or exists(
  select from site_members where user_id = users.id and left_at is null and ${isAnyOf('site_members.site_id', siteIds)}
))`;

export function visibleUsers({ db, caller }: Viewing) {
  let users = db.selectFrom('users').where(inOrganization(caller, 'users'));
  if (caller.role !== 'admin') users = users.where(belongsAt(caller.siteIds));
  if (!isManager(caller.role)) users = users.where('users.role', '!=', 'occupant');
  return users;
}
