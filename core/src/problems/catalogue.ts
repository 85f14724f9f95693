import { alertProblems } from '../alerts/problems';
import { assetProblems } from '../assets/problems';
import { attendanceProblems } from '../attendance/problems';
import { authProblems } from '../auth/problems';
import { checkpointProblems } from '../checkpoints/problems';
import { coverProblems } from '../cover/problems';
import { handoverProblems } from '../handover/problems';
import { incidentProblems } from '../incidents/problems';
import { inviteProblems } from '../invites/problems';
import { organizationProblems } from '../organizations/problems';
import { partProblems } from '../parts/problems';
import { patrolRouteProblems } from '../patrolRoutes/problems';
import { patrolProblems } from '../patrols/problems';
import { photoProblems } from '../photos/problems';
import { pmPlanProblems } from '../pmPlans/problems';
import { requestProblems } from '../requests/problems';
import { rollCallProblems } from '../rollCall/problems';
import { rosterProblems } from '../roster/problems';
import { tagProblems } from '../tags/problems';
import { transferProblems } from '../transfer/problems';
import { userProblems } from '../users/problems';
import { workOrderProblems } from '../workOrders/problems';
import { fieldProblems } from './fieldProblems';
import { generalProblems } from './general';

/** Every way that a request is refused: its code, its status and its wording. */
export const catalogue = {
  ...generalProblems,
  ...fieldProblems,
  ...authProblems,
  ...organizationProblems,
  ...userProblems,
  ...inviteProblems,
  ...photoProblems,
  ...tagProblems,
  ...rosterProblems,
  ...attendanceProblems,
  ...assetProblems,
  ...partProblems,
  ...workOrderProblems,
  ...pmPlanProblems,
  ...checkpointProblems,
  ...patrolRouteProblems,
  ...patrolProblems,
  ...incidentProblems,
  ...requestProblems,
  ...handoverProblems,
  ...alertProblems,
  ...rollCallProblems,
  ...coverProblems,
  ...transferProblems,
};

export type ProblemCode = keyof typeof catalogue;
