import type { Received } from '@keyround/core/api/contract';
import type { AccountContext } from '../platform/context';
import { columnsOf } from '../platform/database/conditions';
import { announceUser } from './events';
import { lockUser } from './userRecord';

export async function editMe(ctx: AccountContext, input: Received<'editMe'>) {
  const { id, orgId } = ctx.caller;
  const changes = columnsOf(input);
  if (Object.keys(changes).length === 0) return id;
  const before = orgId ? await lockUser(ctx, orgId, id) : null;
  await ctx.db.updateTable('users').set(changes).where('id', '=', id).where('deleted', 'is', false).execute();
  if (before) await announceUser(ctx, id, before, await lockUser(ctx, before.org_id, id));
  return id;
}
