import type { OrderEvent } from '@keyround/core/workOrders/records';
import type { Context } from '../platform/context';
import { insertRows } from '../platform/database/manyRows';
import { newRecordId } from '../platform/http/handler';
import { timingFlags } from '../platform/timingFlags';
import type { OrderRow } from './orderRow';

export interface Entry {
  kind: OrderEvent['kind'];
  note?: string;
  /** `from` is the id of whoever had the order before. */
  detail?: OrderEvent['detail'] & { from?: string | null };
  client_id?: string;
  at?: string;
}

/** Each entry comes with its order as it was before the entry. */
export async function addToTimelines(ctx: Context, userId: string | null, entries: [OrderRow, Entry][]) {
  const rows = entries.map(([order, entry]) => ({
    org_id: order.org_id,
    id: newRecordId(entry),
    work_order_id: order.id,
    kind: entry.kind,
    note: entry.note ?? '',
    detail: entry.detail ?? {},
    after_close: order.closed_at !== null && entry.kind !== 'comment' && entry.kind !== 'follow_up',
    flags: entry.at ? timingFlags(ctx, entry.at) : [],
    user_id: userId,
    at: entry.at ?? ctx.now,
    received_at: ctx.now,
  }));
  await insertRows(ctx, 'work_order_events', rows);
}
