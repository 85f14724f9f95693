import { randomUUID } from 'node:crypto';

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
