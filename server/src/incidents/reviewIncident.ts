import type { Received } from '@keyround/core/api/contract';
import type { IncidentStatus } from '@keyround/core/incidents/rules';
import type { Instant } from '@keyround/core/values/time';
import type { MemberContext } from '../platform/context';
import { announceIncident } from './events';
import { lockIncident, type IncidentRow } from './visibleIncidents';

interface Change {
  status?: IncidentStatus;
  work_order_id?: string;
  note?: string;
  /** Someone's look at a finished repair. */
  check?: { at: Instant; work_order_id: string; fixed: boolean };
}

/** The one way in which an incident changes, so that its timeline misses nothing. */
export async function recordReview(ctx: MemberContext, incident: IncidentRow, change: Change) {
  const { org_id, id } = incident;
  const { work_order_id, note, check } = change;
  const status = change.status === incident.status ? undefined : change.status;
  if (status ?? work_order_id) {
    await ctx.db
      .updateTable('incidents')
      .set({ status, work_order_id })
      .where((eb) => eb.and({ org_id, id }))
      .execute();
  } else if (!note && !check) return;
  await ctx.db
    .insertInto('incident_reviews')
    .values({
      org_id,
      incident_id: id,
      at: ctx.now,
      user_id: ctx.caller.id,
      status,
      work_order_id,
      note,
      ...check,
    })
    .execute();
  await announceIncident(ctx, status && status !== 'closed' ? { ...incident, status } : incident);
}

export async function reviewIncident(ctx: MemberContext, { id, status, note }: Received<'reviewIncident'>) {
  await recordReview(ctx, await lockIncident(ctx, { id }), { status, note });
  return id;
}
