import type { Received } from '@keyround/core/api/contract';
import { kindOfNotice } from '@keyround/core/inbox/kinds';
import { Problem } from '@keyround/core/problems/problem';
import { DAY_MS, plusMs } from '@keyround/core/values/time';
import { emit, type Context, type MemberContext } from '../platform/context';
import { matching } from '../platform/database/conditions';

const KEPT_MS = 90 * DAY_MS;

async function tellOwnDevices(ctx: MemberContext) {
  const { id } = ctx.caller;
  await emit(ctx, 'people.told', { userIds: [id], change: { type: 'notice', id } });
  return id;
}

export async function markNoticesRead(ctx: MemberContext, { record_id }: Received<'markNoticesRead'>) {
  await ctx.db
    .updateTable('notices')
    .set({ read_at: ctx.now })
    .where(matching({ user_id: ctx.caller.id, record_id }))
    .where('read_at', 'is', null)
    .execute();
  return tellOwnDevices(ctx);
}

export async function muteNotices(ctx: MemberContext, { kind, muted }: Received<'muteNotices'>) {
  if (muted && kindOfNotice(kind).neverMuted) throw new Problem('never_muted');
  const mute = { user_id: ctx.caller.id, kind };
  if (muted) {
    await ctx.db
      .insertInto('notice_mutes')
      .values(mute)
      .onConflict((conflict) => conflict.doNothing())
      .execute();
  } else {
    await ctx.db.deleteFrom('notice_mutes').where(matching(mute)).execute();
  }
  return tellOwnDevices(ctx);
}

export async function emptyInbox({ db }: Context, { userId }: { userId: string }) {
  await db.deleteFrom('notices').where('user_id', '=', userId).execute();
  await db.deleteFrom('notice_mutes').where('user_id', '=', userId).execute();
}

export const forgetOldNotices = ({ db, now }: Context) =>
  db.deleteFrom('notices').where('created_at', '<', plusMs(now, -KEPT_MS)).execute();
