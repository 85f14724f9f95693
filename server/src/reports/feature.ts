import type { Feature } from '../platform/feature';
import { attendanceReport } from './attendanceReport';
import { costReport } from './costReport';
import { incidentReport } from './incidentReport';
import { patrolReport } from './patrolReport';
import { serveReport } from './report';
import { getServiceReport } from './serviceReport';

export const reports: Feature = {
  routes: {
    getAttendanceReport: serveReport(attendanceReport),
    getPatrolReport: serveReport(patrolReport),
    getIncidentReport: serveReport(incidentReport),
    getCostReport: serveReport(costReport),
    getServiceReport,
  },
};
