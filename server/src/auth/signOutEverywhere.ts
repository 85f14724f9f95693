import type { Received } from '@keyround/core/api/contract';
import type { AccountContext, MemberContext } from '../platform/context';
import { announceUser } from '../users/events';
import { lockUser } from '../users/userRecord';
import { endSessions } from './sessions';

export async function signOutEverywhere(ctx: AccountContext) {
  await endSessions(ctx, ctx.caller.id);
  return {};
}

export async function signOutUser(ctx: MemberContext, { id }: Received<'signOutUser'>) {
  const user = await lockUser(ctx, ctx.caller.orgId, id);
  await endSessions(ctx, id);
  await announceUser(ctx, ctx.caller.id, { ...user, signed_in: true }, { ...user, signed_in: false });
  return id;
}
