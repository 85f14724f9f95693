import type { z } from 'zod';
import { alertEndpoints } from '../alerts/contract';
import { assetEndpoints } from '../assets/contract';
import { attendanceEndpoints } from '../attendance/contract';
import { auditEndpoints } from '../audit/contract';
import { authEndpoints } from '../auth/contract';
import { checkpointEndpoints } from '../checkpoints/contract';
import { coverEndpoints } from '../cover/contract';
import { dashboardEndpoints } from '../dashboard/contract';
import { handoverEndpoints } from '../handover/contract';
import { inboxEndpoints } from '../inbox/contract';
import { incidentEndpoints } from '../incidents/contract';
import { inviteEndpoints } from '../invites/contract';
import { organizationEndpoints } from '../organizations/contract';
import { partEndpoints } from '../parts/contract';
import { patrolRouteEndpoints } from '../patrolRoutes/contract';
import { patrolEndpoints } from '../patrols/contract';
import { pmPlanEndpoints } from '../pmPlans/contract';
import { pushEndpoints } from '../push/contract';
import { reportEndpoints } from '../reports/contract';
import { requestEndpoints } from '../requests/contract';
import { rollCallEndpoints } from '../rollCall/contract';
import { rosterEndpoints } from '../roster/contract';
import { siteEndpoints } from '../sites/contract';
import { tagEndpoints } from '../tags/contract';
import { timesheetEndpoints } from '../timesheets/contract';
import { transferEndpoints } from '../transfer/contract';
import { userEndpoints } from '../users/contract';
import { workOrderEndpoints } from '../workOrders/contract';
import type { ReceivedBy, SentTo } from './endpoint';

/** Every endpoint. The server's routes, the app's client and the OpenAPI document come from here. */
export const contract = {
  ...authEndpoints,
  ...organizationEndpoints,
  ...siteEndpoints,
  ...userEndpoints,
  ...inviteEndpoints,
  ...tagEndpoints,
  ...rosterEndpoints,
  ...attendanceEndpoints,
  ...timesheetEndpoints,
  ...assetEndpoints,
  ...partEndpoints,
  ...workOrderEndpoints,
  ...pmPlanEndpoints,
  ...checkpointEndpoints,
  ...patrolRouteEndpoints,
  ...patrolEndpoints,
  ...incidentEndpoints,
  ...requestEndpoints,
  ...handoverEndpoints,
  ...pushEndpoints,
  ...inboxEndpoints,
  ...alertEndpoints,
  ...rollCallEndpoints,
  ...coverEndpoints,
  ...dashboardEndpoints,
  ...reportEndpoints,
  ...transferEndpoints,
  ...auditEndpoints,
};

export type Contract = typeof contract;
export type EndpointName = keyof Contract;

/** What a caller hands over: path parameters and the query or body, in one flat object. */
export type Sent<Name extends EndpointName> = SentTo<Contract[Name]>;
/** The same after checking, as a handler gets it. */
export type Received<Name extends EndpointName> = ReceivedBy<Contract[Name]>;
export type Reply<Name extends EndpointName> = z.output<Contract[Name]['reply']>;
