import type { Feature } from '../platform/feature';
import { write, writeRecord } from '../platform/http/handler';
import { getWorkOrder } from '../workOrders/readOrders';
import { addToIncident } from './addToIncident';
import { getAssetFaults } from './assetFaults';
import { announceRepair } from './events';
import { incidentPhotos } from './incidentPhotos';
import { orderRepair } from './orderRepair';
import { countIncidents, getIncident, getMyIncidents, getOwnReport, listIncidents } from './readIncidents';
import { reportIncident } from './reportIncident';
import { reviewIncident } from './reviewIncident';
import { verifyRepair } from './verifyRepair';

export const incidents: Feature = {
  routes: {
    listIncidents,
    countIncidents,
    getMyIncidents,
    getIncident,
    reportIncident: writeRecord(reportIncident, getOwnReport),
    addToIncident: writeRecord(addToIncident, getOwnReport),
    reviewIncident: writeRecord(reviewIncident, getIncident),
    orderIncidentRepair: writeRecord(orderRepair, getWorkOrder),
    verifyRepair: write(verifyRepair),
    getAssetFaults,
    addIncidentPhoto: incidentPhotos.add,
    getIncidentPhoto: incidentPhotos.get,
  },
  on: { 'work_order.status_changed': announceRepair },
};
