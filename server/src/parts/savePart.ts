import type { Received } from '@keyround/core/api/contract';
import { difference } from '@keyround/core/values/decimals';
import type { MemberContext } from '../platform/context';
import { columnsOf } from '../platform/database/conditions';
import { newRecordId } from '../platform/http/handler';
import { inOrganization } from '../platform/scope';
import { announcePart } from './events';
import { recordMove } from './moveStock';
import { lockPart } from './readParts';

export async function createPart(ctx: MemberContext, input: Received<'createPart'>) {
  const empty = await ctx.db
    .insertInto('parts')
    .values({ ...columnsOf(input), org_id: ctx.caller.orgId, id: newRecordId(input), qty: '0' })
    .returningAll()
    .executeTakeFirstOrThrow();
  await announcePart(
    ctx,
    null,
    await recordMove(ctx, empty, { kind: 'opening', delta: input.qty, at: input.at }),
  );
  return empty.id;
}

export async function editPart(ctx: MemberContext, input: Received<'editPart'>) {
  const before = await lockPart(ctx, input.id);
  let after = await ctx.db
    .updateTable('parts')
    .set({ ...columnsOf(input), qty: before.qty })
    .where(inOrganization(ctx.caller, 'parts'))
    .where('id', '=', input.id)
    .returningAll()
    .executeTakeFirstOrThrow();
  const delta = difference(input.qty ?? before.qty, before.qty);
  if (delta !== '0') after = await recordMove(ctx, after, { kind: 'adjustment', delta, at: input.at });
  await announcePart(ctx, before, after);
  return input.id;
}
