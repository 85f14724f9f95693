import { alerts } from './alerts/feature';
import { assets } from './assets/feature';
import { attendance } from './attendance/feature';
import { audit } from './audit/feature';
import { auth } from './auth/feature';
import { checkpoints } from './checkpoints/feature';
import { cover } from './cover/feature';
import { dashboard } from './dashboard/feature';
import { handover } from './handover/feature';
import { inbox } from './inbox/feature';
import { incidents } from './incidents/feature';
import { invites } from './invites/feature';
import { live } from './live/feature';
import { organizations } from './organizations/feature';
import { parts } from './parts/feature';
import { patrolRoutes } from './patrolRoutes/feature';
import { patrols } from './patrols/feature';
import { photos } from './photos/feature';
import type { Feature } from './platform/feature';
import { receiptKeeping } from './platform/http/receipts';
import { mailDelivery } from './platform/mail/queue';
import { pmPlans } from './pmPlans/feature';
import { push } from './push/feature';
import { reports } from './reports/feature';
import { requests } from './requests/feature';
import { rollCall } from './rollCall/feature';
import { roster } from './roster/feature';
import { sites } from './sites/feature';
import { tags } from './tags/feature';
import { timesheets } from './timesheets/feature';
import { transfer } from './transfer/feature';
import { users } from './users/feature';
import { workOrders } from './workOrders/feature';

/**
 * The features, lowest first. One imports only from those before it, and reaches those after it by events,
 * whose handlers also run in this order.
 */
export const createFeatures = (): Feature[] => [
  mailDelivery,
  receiptKeeping,
  organizations,
  sites,
  users,
  invites,
  auth,
  photos,
  tags,
  roster,
  attendance,
  timesheets,
  assets,
  parts,
  workOrders,
  pmPlans,
  checkpoints,
  patrolRoutes,
  patrols,
  incidents,
  requests,
  handover,
  push,
  inbox,
  alerts(),
  rollCall,
  cover,
  dashboard,
  reports,
  transfer(),
  audit,
  live(),
];
