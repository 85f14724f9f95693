import { staffRoles } from '@keyround/core/access/roles';
import { titleAndBody } from '@keyround/core/workOrders/titleAndBody';
import { textsOf } from '../i18n/i18n';
import { queuedWrite, type OfflineFeature } from '../outbox/queuedWrite';
import { withIncident, withWaitingReport } from './incidentOverlay';
import { queuedPhoto } from './photosOffline';

const report = queuedWrite<'reportIncident', 'getMyIncidents'>({
  endpoint: 'reportIncident',
  describe: ({ category, description }) =>
    `${textsOf('incidents')(`category.${category}`)}: ${titleAndBody(description).title}`,
  shows: { in: 'getMyIncidents', waiting: withWaitingReport, confirmed: withIncident },
});

export const incidentsOffline = {
  kept: { getMyIncidents: staffRoles },
  writes: [report, queuedPhoto('addIncidentPhoto')],
} satisfies OfflineFeature;
