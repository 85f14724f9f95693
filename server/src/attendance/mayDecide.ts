import { isManager, managerRoles } from '@keyround/core/access/roles';
import { Problem } from '@keyround/core/problems/problem';
import type { MemberContext } from '../platform/context';
import { matching } from '../platform/database/conditions';
import { reachesSite } from '../platform/scope';
import { belongsAt } from '../users/visibleUsers';

type Hours = { user_id: string; site_id: string };

/** A manager decides on their own hours only at a site that has no other. */
export async function mayDecide({ db, caller }: MemberContext, { user_id, site_id }: Hours) {
  if (!isManager(caller.role) || !reachesSite(caller, site_id)) return false;
  if (user_id !== caller.id) return true;
  const another = await db
    .selectFrom('users')
    .select('id')
    .where(matching({ org_id: caller.orgId, role: managerRoles, active: true }))
    .where('id', '!=', caller.id)
    .where(belongsAt([site_id]))
    .limit(1)
    .executeTakeFirst();
  return !another;
}

export async function checkMayDecide(ctx: MemberContext, hours: Hours) {
  if (!(await mayDecide(ctx, hours))) throw new Problem('own_attendance');
}
