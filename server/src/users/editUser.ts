import { staffRoles } from '@keyround/core/access/roles';
import type { Received } from '@keyround/core/api/contract';
import { Problem } from '@keyround/core/problems/problem';
import { lockOrganization } from '../organizations/readOrganization';
import { emit, type MemberContext } from '../platform/context';
import { columnsOf } from '../platform/database/conditions';
import { endAdminReach, setSites } from '../sites/memberships';
import { checkSites } from '../sites/readSites';
import { askForAddress } from './changeAddress';
import { announceUser } from './events';
import { getPerson } from './getPerson';
import { lockUser, refuseIfLastAdmin } from './userRecord';

export async function editUser(ctx: MemberContext, input: Received<'editUser'>) {
  const { id } = input;
  const { orgId, id: actorId } = ctx.caller;
  const { email, site_ids, successor_id, ...columns } = columnsOf(input);
  const organization = await lockOrganization(ctx, orgId);
  const before = await lockUser(ctx, orgId, id);
  if (before.deleted) throw new Problem('account_deleted');
  const { role, active } = { ...before, ...columns };
  if (role !== 'admin' || !active) await refuseIfLastAdmin(ctx, before);

  await ctx.db
    .updateTable('users')
    .set({ ...columns, role, active })
    .where('id', '=', id)
    .execute();
  if (site_ids) {
    await checkSites(ctx, site_ids);
    await setSites(ctx, { id, orgId }, site_ids);
  }
  if (before.role === 'admin' && role !== 'admin') await endAdminReach(ctx, { id, orgId });
  if (email) await askForAddress(ctx, before, email, organization.name);
  const after = await lockUser(ctx, orgId, id);
  await announceUser(ctx, actorId, before, after);

  // Checked after the edit, so that nobody succeeds themselves.
  const successor = successor_id
    ? await getPerson(ctx, successor_id, { roles: staffRoles, field: 'successor_id' })
    : null;
  const handover = { orgId, userId: id, actorId, successor };
  if (before.active && !active) await emit(ctx, 'user.deactivated', handover);
  const hasLeftASite = before.site_ids.some((siteId) => !after.site_ids.includes(siteId));
  if (before.role !== role || hasLeftASite) await emit(ctx, 'user.moved', { ...handover, post: after });
  return id;
}
