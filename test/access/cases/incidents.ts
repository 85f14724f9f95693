import { addAsset } from '../../support/assets';
import { reportIncident } from '../../support/incidents';
import { addRoute } from '../../support/patrols';
import { addPhoto, photoFile } from '../../support/photos';
import { MANAGERS, STAFF } from '../expectations';

const personal = { roles: STAFF, personalTo: ['guard', 'technician'] };
const theft = ({ server, site }, reporter, fields = {}) =>
  reportIncident(server, reporter, site, { category: 'incident', ...fields });

/** All that a report can point at. */
async function surroundings(place) {
  const { server, guard, site } = place;
  const {
    route,
    checkpoints: [checkpoint],
  } = await addRoute(place, { names: ['Dock'] });
  const run = await guard.call('startRun', { ...server.stamp(), route_id: route.id });
  return {
    site_id: site.id,
    run_id: run.id,
    checkpoint_id: checkpoint.id,
    asset_id: (await addAsset(place)).id,
  };
}

export default {
  listIncidents: {
    ...personal,
    async arrange(place, caller) {
      const { checkpoint_id, ...filters } = await surroundings(place);
      return {
        input: { ...filters, reporter_id: caller.id },
        shows: (await theft(place, caller, filters)).id,
      };
    },
  },
  countIncidents: { roles: MANAGERS, arrange: async ({ site }) => ({ input: { site_id: site.id } }) },
  getMyIncidents: {
    ...personal,
    arrange: async (place, caller) => ({ shows: (await theft(place, caller)).id }),
  },
  getIncident: [
    { ...personal, arrange: async (place, caller) => ({ input: { id: (await theft(place, caller)).id } }) },
    {
      roles: ['guard'],
      arrange: async ({ server, site, technician }) => ({
        input: { id: (await reportIncident(server, technician, site)).id },
      }),
    },
  ],
  reportIncident: {
    roles: STAFF,
    arrange: async (place) => ({
      input: {
        ...place.server.stamp(),
        ...(await surroundings(place)),
        category: 'hazard',
        severity: 'low',
        description: 'Ice',
      },
    }),
  },
  addToIncident: {
    ...personal,
    arrange: async (place, caller) => ({
      input: { id: (await theft(place, caller)).id, ...place.server.stamp(), note: 'It was the east door' },
    }),
  },
  reviewIncident: {
    roles: MANAGERS,
    arrange: async (place) => ({ input: { id: (await theft(place, place.guard)).id, status: 'closed' } }),
  },
  orderIncidentRepair: {
    roles: MANAGERS,
    siteless: ['assignee_id'],
    arrange: async (place) => ({
      input: {
        id: (await reportIncident(place.server, place.guard, place.site)).id,
        asset_id: (await addAsset(place)).id,
        assignee_id: place.technician.id,
      },
    }),
  },
  addIncidentPhoto: {
    ...personal,
    arrange: async (place, caller) => ({
      input: { id: (await theft(place, caller)).id, ...place.server.stamp() },
      file: await photoFile(),
    }),
  },
  getIncidentPhoto: {
    ...personal,
    async arrange(place, caller) {
      const { id } = await theft(place, caller);
      return { input: { id, photo_id: (await addPhoto(caller, 'addIncidentPhoto', { id })).id } };
    },
  },
};
