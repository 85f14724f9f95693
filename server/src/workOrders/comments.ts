import type { Received } from '@keyround/core/api/contract';
import { mayCorrect } from '@keyround/core/workOrders/notes';
import type { OrderEvent } from '@keyround/core/workOrders/records';
import { emit, type MemberContext } from '../platform/context';
import { notFound } from '../platform/database/conditions';
import { changeOrder, lockOrder } from './changeOrder';
import type { OrderRow } from './orderRow';

async function requireOwnNote({ db, caller }: MemberContext, order: OrderRow, id: string) {
  const event = await db
    .selectFrom('work_order_events')
    .select(['user_id', 'note', 'detail'])
    .where((eb) => eb.and({ org_id: order.org_id, work_order_id: order.id, id }))
    .$castTo<Pick<OrderEvent, 'user_id' | 'note' | 'detail'>>()
    .executeTakeFirst();
  if (!event || !mayCorrect(caller, event)) throw notFound();
}

export async function commentOnWorkOrder(ctx: MemberContext, input: Received<'commentOnWorkOrder'>) {
  const { corrects_id } = input;
  const order = await lockOrder(ctx, input.id, input.at);
  if (corrects_id) await requireOwnNote(ctx, order, corrects_id);
  await changeOrder(ctx, ctx.caller.id, order, {
    entries: [{ ...input, kind: 'comment', detail: { corrects_id } }],
  });
  await emit(ctx, 'work_order.commented', { order, actorId: ctx.caller.id, note: input.note });
  return order.id;
}
