import { photoHandlers } from '../photos/photoHandlers';
import { notFound } from '../platform/database/conditions';
import { carryPhotos } from '../workOrders/carryPhotos';
import { announceIncident } from './events';
import { findIncident, lockIncident } from './visibleIncidents';

/** Photos are part of the report: only the reporter adds them, and nobody takes one away. */
export const incidentPhotos = photoHandlers('incident', {
  read: findIncident,
  async write(ctx, record) {
    const incident = await lockIncident(ctx, record);
    if (incident.reporter_id !== ctx.caller.id) throw notFound();
    return incident;
  },
  async changed(ctx, incident, photoId) {
    await carryPhotos(ctx, 'incident', incident, photoId);
    await announceIncident(ctx, incident);
  },
});
