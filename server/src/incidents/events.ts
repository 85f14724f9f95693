import { isRepairable, type IncidentCategory, type Severity } from '@keyround/core/incidents/rules';
import { emit, type Context } from '../platform/context';
import type { Events } from '../platform/events';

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
export async function announceRepair(ctx: Context, { order }: Events['work_order.status_changed']) {
  if (order.source !== 'incident') return;
  const served = await ctx.db
    .selectFrom('incidents')
    .select(['org_id', 'id', 'site_id', 'reporter_id', 'category', 'status'])
    .where((eb) => eb.and({ org_id: order.org_id, work_order_id: order.id }))
    .execute();
  for (const incident of served) await announceIncident(ctx, incident);
}
