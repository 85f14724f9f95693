import type { Feature } from '../platform/feature';
import { downloadPayroll } from './payroll';
import { getTimesheet, listTimesheets } from './readTimesheets';

export const timesheets: Feature = { routes: { listTimesheets, getTimesheet, downloadPayroll } };
