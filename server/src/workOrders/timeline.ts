import { isBefore } from '@keyround/core/values/time';
import type { OrderEvent } from '@keyround/core/workOrders/records';
import { sql } from 'kysely';
import type { Context } from '../platform/context';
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
  if (entries.length === 0) return;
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
  const columns = sql`org_id, id, work_order_id, kind, note, detail, after_close, flags, user_id, at, received_at`;
  await sql`insert into work_order_events (${columns})
    select ${columns} from jsonb_populate_recordset(null::work_order_events, ${JSON.stringify(rows)})`.execute(
    ctx.db,
  );
}

/** When a write was made. A device's clock that runs ahead can't put an order's own times in the future. */
export const madeAt = ({ now }: Context, { at }: { at?: string }) => (at && isBefore(at, now) ? at : now);
