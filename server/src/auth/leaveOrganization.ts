import { Problem } from '@keyround/core/problems/problem';
import { randomUUID } from 'node:crypto';
import { lockOrganization } from '../organizations/readOrganization';
import type { AccountContext } from '../platform/context';
import { eraseMember } from '../users/deleteAccount';
import { lockUser } from '../users/userRecord';
import { startSession } from './sessions';

/** What the person made stays behind and still points at their old row, so they carry on in a new one. */
export async function leaveOrganization(ctx: AccountContext) {
  const { db, caller } = ctx;
  if (!caller.orgId) throw new Problem('not_found');
  await lockOrganization(ctx, caller.orgId);
  const members = await db
    .selectFrom('users')
    .select(['id', 'email', 'name', 'phone', 'language', 'password_hash', 'created_order', 'created_at'])
    .where('org_id', '=', caller.orgId)
    .where('deleted', 'is', false)
    .limit(2)
    .execute();
  const [account] = members;
  if (members.length > 1 || account?.id !== caller.id) throw new Problem('not_sole_member');

  await db.deleteFrom('invites').where('org_id', '=', caller.orgId).execute();
  await db.updateTable('sites').set({ archived: true }).where('org_id', '=', caller.orgId).execute();
  await eraseMember(ctx, await lockUser(ctx, caller.orgId, caller.id), caller.id);
  const id = randomUUID();
  await db
    .insertInto('users')
    .values({ ...account, id })
    .execute();
  return startSession(ctx, id, { byMail: false });
}
