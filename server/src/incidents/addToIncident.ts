import type { Received } from '@keyround/core/api/contract';
import { emit, type MemberContext } from '../platform/context';
import { notFound } from '../platform/database/conditions';
import { madeAt } from '../platform/deviceClock';
import { announceContents } from '../workOrders/events';
import { orderServing } from '../workOrders/origins';
import { announceIncident } from './events';
import { ownReports } from './visibleIncidents';

export async function addToIncident(ctx: MemberContext, input: Received<'addToIncident'>) {
  const { db, caller } = ctx;
  const { id, note } = input;
  const incident = await ownReports(ctx).selectAll().where('id', '=', id).executeTakeFirstOrThrow(notFound);
  await db
    .insertInto('incident_reviews')
    .values({
      org_id: caller.orgId,
      incident_id: id,
      at: madeAt(ctx, input),
      user_id: caller.id,
      note,
      addition: true,
    })
    .execute();
  await announceIncident(ctx, incident);
  const order = await orderServing(ctx, incident);
  if (order) await announceContents(ctx, order);
  await emit(ctx, 'incident.added_to', { incident, reporterName: caller.name, note });
  return id;
}
