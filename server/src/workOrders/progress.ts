import type { Received } from '@keyround/core/api/contract';
import { Problem } from '@keyround/core/problems/problem';
import { answeredStep, stepDetail, withStep } from '@keyround/core/workOrders/checklist';
import { isClosed, mayTakeBack, transitionProblem } from '@keyround/core/workOrders/transitions';
import type { MemberContext } from '../platform/context';
import { madeAt } from '../platform/deviceClock';
import { admitWorkAfterCancel, changeOrder, lockOrder } from './changeOrder';

export async function setWorkOrderStatus(ctx: MemberContext, input: Received<'setWorkOrderStatus'>) {
  const { status } = input;
  const order = await lockOrder(ctx, input.id, input.at);
  const entries = [{ ...input, kind: status as Exclude<typeof status, 'open'> }];
  if (status === 'cancelled' && !mayTakeBack(ctx.caller, order)) throw new Problem('forbidden');
  const isWork = status === 'in_progress' || status === 'on_hold' || status === 'done';
  if (isWork && (await admitWorkAfterCancel(ctx, order, input))) {
    await changeOrder(ctx, ctx.caller.id, order, { entries });
    return order.id;
  }
  const problem = transitionProblem(order, status, input.note);
  if (problem) throw problem;
  const at = madeAt(ctx, input);
  const set = {
    status,
    started_at: order.started_at ?? (isWork ? at : null),
    closed_at: isClosed(status) ? at : null,
  };
  await changeOrder(ctx, ctx.caller.id, order, { set, entries });
  return order.id;
}

export async function answerStep(ctx: MemberContext, input: Received<'answerStep'>) {
  const order = await lockOrder(ctx, input.id, input.at);
  if (order.closed_at && !(await admitWorkAfterCancel(ctx, order, input))) throw new Problem('order_closed');
  const step = answeredStep(order.checklist, { ...input, at: input.at ?? ctx.now });
  if (step instanceof Problem) throw step;
  await changeOrder(ctx, ctx.caller.id, order, {
    set: { checklist: withStep(order.checklist, step.key, step) },
    entries: [{ ...input, kind: 'step', detail: stepDetail(step) }],
  });
  return order.id;
}
