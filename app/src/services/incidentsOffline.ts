import { staffRoles } from '@keyround/core/access/roles';
import { titleAndBody } from '@keyround/core/workOrders/titleAndBody';
import { textsOf } from '../i18n/i18n';
import { queuedWrite, type OfflineFeature } from '../outbox/queuedWrite';
import { joinMeta } from '../utils/joinMeta';
import { withIncident, withWaitingAddition, withWaitingAnswer, withWaitingReport } from './incidentOverlay';
import { queuedPhoto } from './photosOffline';

const report = queuedWrite<'reportIncident', 'getMyIncidents'>({
  endpoint: 'reportIncident',
  describe: ({ category, description }) =>
    `${textsOf('incidents')(`category.${category}`)}: ${titleAndBody(description).title}`,
  shows: { in: 'getMyIncidents', waiting: withWaitingReport, confirmed: withIncident },
});

const addition = queuedWrite<'addToIncident', 'getMyIncidents'>({
  endpoint: 'addToIncident',
  describe: ({ note }) => `${textsOf('incidents')('review.addition')}: ${titleAndBody(note).title}`,
  shows: { in: 'getMyIncidents', waiting: withWaitingAddition },
});

const answer = queuedWrite<'verifyRepair', 'getMyIncidents'>({
  endpoint: 'verifyRepair',
  describe({ id, fixed }, kept) {
    const { title } = titleAndBody(kept?.items.find((fault) => fault.id === id)?.description ?? '');
    return joinMeta([textsOf('faults')(fixed ? 'step.fixed' : 'step.not_fixed'), title]);
  },
  shows: { in: 'getMyIncidents', waiting: withWaitingAnswer },
});

export const incidentsOffline = {
  kept: { getMyIncidents: staffRoles },
  writes: [report, addition, answer, queuedPhoto('addIncidentPhoto')],
} satisfies OfflineFeature;
