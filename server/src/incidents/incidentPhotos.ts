import { photoHandlers } from '../photos/photoHandlers';
import { notFound } from '../platform/database/conditions';
import { carryPhotos } from '../workOrders/origins';
import { announceIncident } from './events';
import { findIncident, ownReports } from './visibleIncidents';

/** Photos are part of the report: only the reporter adds them, and nobody takes one away. */
export const incidentPhotos = photoHandlers('incident', {
  read: findIncident,
  write: (ctx, { id }) =>
    ownReports(ctx).selectAll().where('id', '=', id).forNoKeyUpdate().executeTakeFirstOrThrow(notFound),
  async changed(ctx, incident, photoId) {
    await carryPhotos(ctx, 'incident', incident, photoId);
    await announceIncident(ctx, incident);
  },
});
