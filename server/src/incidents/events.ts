import { isRepairable, type IncidentCategory, type Severity } from '@keyround/core/incidents/rules';
import { emit, type Context } from '../platform/context';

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
