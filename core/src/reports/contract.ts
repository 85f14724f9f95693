import { z } from 'zod';
import type { Endpoints } from '../api/endpoint';
import * as input from '../api/inputs';
import * as reply from '../api/replies';
import * as records from './records';

const query = z.object({
  from: input.date,
  to: input.date,
  site_id: input.id.optional(),
  format: z.enum(['json', 'csv']).default('json').describe('A CSV file has every row, whatever the paging.'),
  ...input.paging,
});
export type ReportQuery = z.output<typeof query>;

const report = <Row extends z.ZodType, Totals extends z.ZodType>(row: Row, totals: Totals) =>
  ({
    method: 'GET',
    permission: 'reports.read',
    input: query,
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
    ...report(records.attendanceRow, records.attendanceTotals),
    summary: 'Report each rostered shift and each unscheduled stay',
    path: '/reports/attendance',
  },
  getPatrolReport: {
    ...report(records.patrolRow, records.patrolTotals),
    summary: 'Report each round that was walked or missed',
    path: '/reports/patrol',
  },
  getIncidentReport: {
    ...report(records.incidentRow, records.incidentTotals),
    summary: 'Report each incident, hazard and fault',
    path: '/reports/incidents',
  },
  getCostReport: {
    ...report(records.costRow, records.costTotals),
    summary: 'Report the cost of each work order done in the period',
    path: '/reports/maintenance-cost',
  },
  getServiceReport: {
    ...report(records.serviceRow, records.serviceTotals),
    summary:
      'Report one site’s service to its owner, with nothing personal or internal. The items are the work done',
    path: '/reports/service',
    input: query.required({ site_id: true }),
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
