import { isRepairable, type IncidentCategory, type Severity } from '@keyround/core/incidents/rules';
import { emit, type Context } from '../platform/context';
import type { Events } from '../platform/events';
import type { IncidentRow } from './visibleIncidents';

declare module '../platform/events' {
  interface Events {
    /** A high or critical one. Its photos may still be on their way. */
    'incident.serious': {
      orgId: string;
      siteId: string;
      incidentId: string;
      reporterId: string;
      reporterName: string;
      severity: Severity;
      description: string;
    };
    'incident.added_to': { incident: IncidentRow; reporterName: string; note: string };
    /** Its work order is done. */
    'incident.repaired': { fault: IncidentRow; actorId: string | null };
    'incident.not_fixed': { fault: IncidentRow; checker: { id: string; name: string } };
  }
}

interface Announced {
  org_id: string;
  id: string;
  site_id: string;
  reporter_id: string;
  category: IncidentCategory;
  status: string;
}

/** To close one, hand over how it stood before: the guards who had it in their list must hear that it has left. */
export const announceIncident = (ctx: Context, incident: Announced) =>
  emit(ctx, 'record.changed', {
    type: 'incident',
    id: incident.id,
    orgId: incident.org_id,
    siteId: incident.site_id,
    alsoUsers: [incident.reporter_id],
    alsoRoles: isRepairable(incident.category) && incident.status !== 'closed' ? ['guard'] : [],
  });

/** An incident shows how its order stands, also to guards, who hear nothing of the order itself. */
export async function announceRepair(ctx: Context, { order, actorId }: Events['work_order.status_changed']) {
  if (order.source !== 'incident') return;
  const served = await ctx.db
    .selectFrom('incidents')
    .selectAll()
    .where((eb) => eb.and({ org_id: order.org_id, work_order_id: order.id }))
    .execute();
  for (const fault of served) {
    await announceIncident(ctx, fault);
    if (order.status === 'done') await emit(ctx, 'incident.repaired', { fault, actorId });
  }
}
