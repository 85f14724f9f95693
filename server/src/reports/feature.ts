import type { Feature } from '../platform/feature';
import { getAttendanceReport } from './attendanceReport';
import { getCostReport } from './costReport';
import { getIncidentReport } from './incidentReport';
import { getPatrolReport } from './patrolReport';
import { getServiceReport } from './serviceReport';

export const reports: Feature = {
  routes: { getAttendanceReport, getPatrolReport, getIncidentReport, getCostReport, getServiceReport },
};
