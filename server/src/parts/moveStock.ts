import type { Received } from '@keyround/core/api/contract';
import type { Part, StockMove } from '@keyround/core/parts/contract';
import { stockAfter } from '@keyround/core/parts/stock';
import { Problem } from '@keyround/core/problems/problem';
import type { MemberContext } from '../platform/context';
import { newRecordId } from '../platform/http/handler';
import { announcePart } from './events';
import { lockPart } from './readParts';

interface Move extends Pick<StockMove, 'kind' | 'delta'> {
  reason?: string;
  work_order_id?: string;
  client_id?: string;
  at?: string;
}

/** A quantity changes only together with a move, so it always equals their sum. The part must be locked. */
export async function recordMove({ db, caller, now }: MemberContext, part: Part, move: Move) {
  const qty = stockAfter(part, move.delta);
  if (qty instanceof Problem) throw qty;
  return db
    .with('move', (query) =>
      query.insertInto('stock_moves').values({
        org_id: part.org_id,
        id: newRecordId(move),
        part_id: part.id,
        kind: move.kind,
        delta: move.delta,
        qty_after: qty,
        reason: move.reason ?? '',
        work_order_id: move.work_order_id,
        user_id: caller.id,
        at: move.at ?? now,
      }),
    )
    .updateTable('parts')
    .set({ qty })
    .where('org_id', '=', part.org_id)
    .where('id', '=', part.id)
    .returningAll()
    .executeTakeFirstOrThrow();
}

export async function moveStock(ctx: MemberContext, partId: string, move: Move) {
  const before = await lockPart(ctx, partId);
  const after = await recordMove(ctx, before, move);
  await announcePart(ctx, before, after);
  return after;
}

export async function adjustStock(ctx: MemberContext, input: Received<'adjustStock'>): Promise<StockMove> {
  const { id: part_id, delta, reason, at = ctx.now } = input;
  const [id, move] = [newRecordId(input), { kind: 'adjustment', delta, reason, at } as const];
  const { qty } = await moveStock(ctx, part_id, { ...move, client_id: id });
  const by = { user_id: ctx.caller.id, user_name: ctx.caller.name };
  return { ...move, ...by, id, part_id, qty_after: qty, work_order_id: null, work_order_number: null };
}
