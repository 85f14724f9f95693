import type { Received } from '@keyround/core/api/contract';
import { Problem } from '@keyround/core/problems/problem';
import { negated } from '@keyround/core/values/decimals';
import { afterReturn, costOf } from '@keyround/core/workOrders/cost';
import { moveStock } from '../parts/moveStock';
import { getPart } from '../parts/readParts';
import type { MemberContext } from '../platform/context';
import { readPage } from '../platform/database/paging';
import { newRecordId } from '../platform/http/handler';
import { changeOrder, lockOrder } from './changeOrder';
import { visibleTo } from './conditions';
import { admitCostChange, readCosting } from './costing';

export async function takePart(ctx: MemberContext, input: Received<'takePart'>) {
  const { id: work_order_id, part_id, qty } = input;
  const order = await lockOrder(ctx, work_order_id, input.at);
  await admitCostChange(ctx, order, input);
  const { name, unit, unit_cost } = await moveStock(ctx, part_id, {
    ...input,
    kind: 'used',
    delta: negated(qty),
    work_order_id,
  });
  await ctx.db
    .insertInto('part_usages')
    .values({ org_id: order.org_id, id: newRecordId(input), work_order_id, part_id, qty, unit_cost })
    .execute();
  const costing = await readCosting(ctx, order);
  await changeOrder(ctx, ctx.caller.id, order, {
    set: costOf(costing, costing.currency),
    entries: [{ ...input, kind: 'part', note: input.reason, detail: { name, unit, amount: qty } }],
  });
  return order.id;
}

export async function returnPart(ctx: MemberContext, input: Received<'returnPart'>) {
  const { id: work_order_id, part_id, qty } = input;
  const order = await lockOrder(ctx, work_order_id, input.at);
  await admitCostChange(ctx, order, input);
  const { name, unit } = await moveStock(ctx, part_id, {
    ...input,
    kind: 'returned',
    delta: qty,
    work_order_id,
  });
  const costing = await readCosting(ctx, order);
  const parts = afterReturn(costing.parts, part_id, qty);
  if (parts instanceof Problem) throw parts;
  for (const usage of parts.filter((each) => each.part_id === part_id)) {
    await ctx.db
      .updateTable('part_usages')
      .set({ qty: usage.qty })
      .where('org_id', '=', order.org_id)
      .where('id', '=', usage.id)
      .execute();
  }
  await changeOrder(ctx, ctx.caller.id, order, {
    set: costOf({ ...costing, parts }, costing.currency),
    entries: [{ ...input, kind: 'part', note: input.reason, detail: { name, unit, amount: negated(qty) } }],
  });
  return order.id;
}

/** Here and not with the parts, because a move names its order only to those who may see that order. */
export async function listStockMoves(ctx: MemberContext, input: Received<'listStockMoves'>) {
  const part = await getPart(ctx, input);
  const moves = ctx.db
    .selectFrom('stock_moves as move')
    .innerJoin('users', 'users.id', 'move.user_id')
    .leftJoin('work_orders', (join) =>
      join.onRef('work_orders.id', '=', 'move.work_order_id').on(visibleTo(ctx.caller)),
    )
    .select([
      'move.id',
      'part_id',
      'kind',
      'delta',
      'qty_after',
      'reason',
      'at',
      'user_id',
      'users.name as user_name',
    ])
    .select(['work_orders.id as work_order_id', 'work_orders.number as work_order_number'])
    .where('move.org_id', '=', part.org_id)
    .where('part_id', '=', part.id);
  return readPage(moves, input, { by: ['move.position'], direction: 'desc' });
}
