import { z } from 'zod';
import * as reply from '../api/replies';
import type { OrderStatus } from '../workOrders/transitions';
import { isRepairable, type IncidentCategory, type IncidentStatus } from './rules';

const threadStep = z.object({
  kind: z.enum(['reported', 'added', 'ordered', 'cancelled', 'done', 'fixed', 'not_fixed']),
  at: reply.instant,
  user_name: z.string().nullable(),
  order_number: z.number().nullable(),
  /** What the reporter added, or the person who checked the repair saw. */
  note: z.string(),
});
export type ThreadStep = z.output<typeof threadStep>;

/** A fault from its report, through each work order, to the check of the repair. Every trade may read all of it. */
export const thread = z.array(threadStep);

interface Fault {
  category: IncidentCategory;
  status: IncidentStatus;
  work_order_number: number | null;
  work_order_status: OrderStatus | null;
  thread: ThreadStep[];
}

/** Where a hazard or fault stands. Anything else, and whatever is closed, has no stage. */
export function faultStage(fault: Fault) {
  if (!isRepairable(fault.category) || fault.status === 'closed') return undefined;
  if ((fault.work_order_status ?? 'cancelled') === 'cancelled') return 'reported';
  if (fault.work_order_status !== 'done') return 'being_fixed';
  // A repair that passed and is open all the same was reopened by a manager.
  const wasChecked = fault.thread.some(
    ({ kind, order_number }) =>
      order_number === fault.work_order_number && (kind === 'fixed' || kind === 'not_fixed'),
  );
  return wasChecked ? 'not_fixed' : 'to_check';
}

export function needsOrder(fault: Fault) {
  const stage = faultStage(fault);
  return stage === 'reported' || stage === 'not_fixed';
}
