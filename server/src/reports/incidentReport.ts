import { incidentCategories, incidentStatuses, severities } from '@keyround/core/incidents/rules';
import { plusDays } from '@keyround/core/values/time';
import { countAll } from '../dashboard/figures';
import { incidentOrders } from '../incidents/readIncidents';
import { filteredIncidents } from '../incidents/visibleIncidents';
import type { MemberContext } from '../platform/context';
import { lookUp } from '../platform/database/lookUp';
import { countIn, countsBy } from './counting';
import { defineReport, inOrder, type ReportScope } from './report';

function rows(ctx: MemberContext, scope: ReportScope) {
  const incidents = filteredIncidents(ctx, scope)
    // Looser than the dates, and for the index that gives the order.
    .where('at', '>=', plusDays(scope.from, -1))
    .where('at', '<', plusDays(scope.to, 2))
    .select(['id', 'site_id', 'at', 'category', 'severity', 'status', 'description', 'location'])
    .select([
      lookUp('users', 'name', 'incidents.reporter_id').$notNull().as('reporter_name'),
      lookUp('checkpoints', 'name', 'incidents.checkpoint_id').as('checkpoint_name'),
      lookUp('assets', 'name', 'incidents.asset_id').as('asset_name'),
      lookUp('work_orders', 'number', 'incidents.work_order_id').as('work_order_number'),
    ]);
  return inOrder(ctx, incidents, incidentOrders);
}

export async function incidentTotals(ctx: MemberContext, scope: ReportScope) {
  const incidents = await filteredIncidents(ctx, scope)
    .select(['category', 'severity', 'status', countAll.as('count')])
    .groupBy(['category', 'severity', 'status'])
    .execute();
  return {
    rows: countIn(incidents),
    by_category: countsBy(incidents, 'category', incidentCategories),
    by_severity: countsBy(incidents, 'severity', severities),
    by_status: countsBy(incidents, 'status', incidentStatuses),
  };
}

export const incidentReport = defineReport({
  type: 'incidents',
  rows,
  totals: incidentTotals,
  columns: (site) => [
    { header: 'Time', text: (incident) => site.time(incident, incident.at) },
    { header: 'Site', text: site.name },
    { header: 'Category', text: (incident) => incident.category },
    { header: 'Severity', text: (incident) => incident.severity },
    { header: 'Status', text: (incident) => incident.status },
    { header: 'Description', text: (incident) => incident.description },
    { header: 'Location', text: (incident) => incident.location },
    { header: 'Checkpoint', text: (incident) => incident.checkpoint_name },
    { header: 'Asset', text: (incident) => incident.asset_name },
    { header: 'Reported by', text: (incident) => incident.reporter_name },
    { header: 'Work order', number: (incident) => incident.work_order_number },
    { header: 'Time zone', text: site.zone },
  ],
});
