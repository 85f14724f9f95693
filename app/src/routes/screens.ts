import { alertScreens } from '../pages/alerts/screens';
import { assetScreens } from '../pages/assets/screens';
import { attendanceScreens } from '../pages/attendance/screens';
import { auditScreens } from '../pages/audit/screens';
import { checkpointScreens } from '../pages/checkpoints/screens';
import { coverScreens } from '../pages/cover/screens';
import { dashboardScreens } from '../pages/dashboard/screens';
import { handoverScreens } from '../pages/handover/screens';
import { inboxScreens } from '../pages/inbox/screens';
import { incidentScreens } from '../pages/incidents/screens';
import { inviteScreens } from '../pages/invites/screens';
import { organizationScreens } from '../pages/organizations/screens';
import { partScreens } from '../pages/parts/screens';
import { patrolRouteScreens } from '../pages/patrolRoutes/screens';
import { patrolScreens } from '../pages/patrols/screens';
import { pmPlanScreens } from '../pages/pmPlans/screens';
import { profileScreens } from '../pages/profile/screens';
import { reportScreens } from '../pages/reports/screens';
import { requestScreens } from '../pages/requests/screens';
import { rollCallScreens } from '../pages/rollCall/screens';
import { rosterScreens } from '../pages/roster/screens';
import { searchScreens } from '../pages/search/screens';
import { siteScreens } from '../pages/sites/screens';
import { syncScreens } from '../pages/sync/screens';
import { tagScreens } from '../pages/tags/screens';
import { timesheetScreens } from '../pages/timesheets/screens';
import { todayScreens } from '../pages/today/screens';
import { transferScreens } from '../pages/transfer/screens';
import { userScreens } from '../pages/users/screens';
import { workOrderScreens } from '../pages/workOrders/screens';
import type { ScreenEntry, ScreenName } from './screen';

export const screens: Record<ScreenName, ScreenEntry> = {
  ...profileScreens,
  ...todayScreens,
  ...dashboardScreens,
  ...searchScreens,
  ...siteScreens,
  ...organizationScreens,
  ...userScreens,
  ...inviteScreens,
  ...tagScreens,
  ...rosterScreens,
  ...attendanceScreens,
  ...timesheetScreens,
  ...assetScreens,
  ...partScreens,
  ...workOrderScreens,
  ...pmPlanScreens,
  ...checkpointScreens,
  ...patrolRouteScreens,
  ...patrolScreens,
  ...incidentScreens,
  ...requestScreens,
  ...handoverScreens,
  ...reportScreens,
  ...inboxScreens,
  ...alertScreens,
  ...rollCallScreens,
  ...coverScreens,
  ...transferScreens,
  ...auditScreens,
  ...syncScreens,
};
