import { randomUUID } from 'node:crypto';
import { finishOrder } from './maintenance';

export const reportIncident = (server, person, site, fields = {}) =>
  person.call('reportIncident', {
    ...server.stamp(),
    site_id: site.id,
    category: 'maintenance',
    severity: 'medium',
    description: 'Dock door sticks',
    ...fields,
  });

/** Orders the repair of a fault, and has the technician finish it. */
export async function repair({ supervisor, technician }, { id }, fields = {}) {
  const order = await supervisor.call('orderIncidentRepair', { id, assignee_id: technician.id, ...fields });
  await technician.call('setWorkOrderStatus', { id: order.id, status: 'in_progress' });
  return finishOrder(technician, order);
}

/** Writes them straight to the database, all at one instant, as "Case 1", "Case 2" and so on. */
export function addManyIncidents(server, { id, site, admin }, count, { date, filler = '' }) {
  const at = `${date}T15:00:00Z`;
  const shared = { org_id: id, site_id: site.id, reporter_id: admin.id, category: 'hazard', severity: 'low' };
  const incidents = Array.from({ length: count }, (_, n) => ({
    ...shared,
    id: randomUUID(),
    description: `Case ${n + 1}${filler}`,
    date,
    at,
    received_at: at,
  }));
  return server.db.insertInto('incidents').values(incidents).execute();
}
