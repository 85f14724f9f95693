import type { Received } from '@keyround/core/api/contract';
import { Problem } from '@keyround/core/problems/problem';
import { randomUUID } from 'node:crypto';
import { lockOrganization } from '../organizations/readOrganization';
import { emit, type AccountContext, type Context, type MemberContext } from '../platform/context';
import { announceUser } from './events';
import { lockUser, refuseIfLastAdmin, type UserRecord } from './userRecord';

/** The name and staff number stay, since timesheets and work records would mean nothing without them. */
export async function eraseMember(ctx: Context, user: UserRecord, actorId: string) {
  const { db } = ctx;
  const who = { orgId: user.org_id, userId: user.id };
  if (user.active) await emit(ctx, 'user.deactivated', { ...who, actorId, successor: null });
  const standing = { active: false, deleted: true };
  await db
    .updateTable('users')
    // Addresses are unique, and no mail is ever delivered to `.invalid`.
    .set({
      ...standing,
      email: `${randomUUID()}@deleted.invalid`,
      phone: '',
      password_hash: null,
      last_seen_at: null,
    })
    .where('id', '=', user.id)
    .execute();
  await db.deleteFrom('address_changes').where('user_id', '=', user.id).execute();
  await announceUser(ctx, actorId, user, { ...user, ...standing });
  await emit(ctx, 'user.deleted', who);
}

export async function deleteMe(ctx: AccountContext) {
  const { id, orgId } = ctx.caller;
  if (orgId) {
    await lockOrganization(ctx, orgId);
    const user = await lockUser(ctx, orgId, id);
    await refuseIfLastAdmin(ctx, user);
    await eraseMember(ctx, user, id);
  } else {
    await ctx.db.deleteFrom('users').where('id', '=', id).where('org_id', 'is', null).execute();
  }
  return {};
}

export async function deleteUser(ctx: MemberContext, { id }: Received<'deleteUser'>) {
  const user = await lockUser(ctx, ctx.caller.orgId, id);
  if (user.active) throw new Problem('still_active');
  if (!user.deleted) await eraseMember(ctx, user, ctx.caller.id);
  return id;
}
