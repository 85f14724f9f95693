import { z } from 'zod';
import type { Endpoints } from '../api/endpoint';
import * as input from '../api/inputs';
import * as reply from '../api/replies';
import { incidentSorts } from '../incidents/contract';
import { runSorts } from '../patrols/contract';
import * as records from './records';

const query = z.object({
  from: input.date,
  to: input.date,
  site_id: input.id.optional(),
  format: z
    .enum(['json', 'csv'])
    .default('json')
    .describe('A CSV file has every row, oldest first, whatever the paging and sort.'),
  ...input.paging,
});
export type ReportQuery = z.output<typeof query> & { sort: string; direction: 'asc' | 'desc' };

export const reportSorts = {
  attendance: ['time', 'name', 'site', 'status'],
  patrol: runSorts,
  incidents: incidentSorts,
  'maintenance-cost': ['time', 'number', 'site', 'labour_hours', 'labour_cost', 'parts_cost', 'cost'],
  service: ['time'],
} as const;
export type ReportSort<Type extends ReportType> = (typeof reportSorts)[Type][number];

const report = <Row extends z.ZodType, Totals extends z.ZodType, Sort extends string>(
  row: Row,
  totals: Totals,
  sorts: readonly [Sort, ...Sort[]],
) =>
  ({
    method: 'GET',
    permission: 'reports.read',
    input: query.extend(input.sorting(sorts)),
    reply: reply.pageOf(row).extend({
      from: reply.date,
      to: reply.date,
      totals: totals.nullable().describe('Of the whole period. Only the first page has them.'),
    }),
    download: 'text/csv',
    // A year's totals are too costly to work out again at each check-in or scan.
    records: [],
  }) as const;

export const reportEndpoints = {
  getAttendanceReport: {
    ...report(records.attendanceRow, records.attendanceTotals, reportSorts.attendance),
    summary: 'Report each rostered shift and each unscheduled stay',
    path: '/reports/attendance',
  },
  getPatrolReport: {
    ...report(records.patrolRow, records.patrolTotals, reportSorts.patrol),
    summary: 'Report each round that was walked or missed',
    path: '/reports/patrol',
  },
  getIncidentReport: {
    ...report(records.incidentRow, records.incidentTotals, reportSorts.incidents),
    summary: 'Report each incident, hazard and fault',
    path: '/reports/incidents',
  },
  getCostReport: {
    ...report(records.costRow, records.costTotals, reportSorts['maintenance-cost']),
    summary: 'Report the cost of each work order done in the period',
    path: '/reports/maintenance-cost',
  },
  getServiceReport: {
    ...report(records.serviceRow, records.serviceTotals, reportSorts.service),
    summary:
      'Report one site’s service to its owner, with nothing personal or internal. The items are the work done',
    path: '/reports/service',
    input: query.required({ site_id: true }).extend(input.sorting(reportSorts.service)),
  },
} as const satisfies Endpoints;

/** Each type of report, as it stands in a path, with its endpoint. */
export const reportReads = {
  attendance: 'getAttendanceReport',
  patrol: 'getPatrolReport',
  incidents: 'getIncidentReport',
  'maintenance-cost': 'getCostReport',
  service: 'getServiceReport',
} as const;

export type ReportType = keyof typeof reportReads;
export const reportTypes = Object.keys(reportReads) as ReportType[];

type Replies = {
  [Type in ReportType]: z.output<(typeof reportEndpoints)[(typeof reportReads)[Type]]['reply']>;
};
export type ReportRow<Type extends ReportType> = Replies[Type]['items'][number];
export type ReportTotals<Type extends ReportType> = NonNullable<Replies[Type]['totals']>;
