import { randomUUID } from 'node:crypto';
import { addRoute, startWalk } from '../../support/patrols';
import { addPhoto, photoFile } from '../../support/photos';
import { ADMIN } from '../expectations';

const SECURITY = ['admin', 'supervisor', 'guard'];
const ownRunOnly = { roles: SECURITY, personalTo: ['supervisor', 'guard'] };

const aRoute = (place, fields = {}) => addRoute(place, { names: ['Gate'], ...fields });
const aCheckpoint = async (place) => (await aRoute(place)).checkpoints[0];
const named = ({ id }) => ({ input: { id }, shows: id });
const theCheckpoint = async (place) => named(await aCheckpoint(place));

async function aWalk(place, walker = place.guard) {
  const { route, checkpoints } = await aRoute(place);
  const at = place.server.clock.now();
  return { ...(await startWalk(walker, route, at)), at, checkpoint: checkpoints[0] };
}

async function skipInput(place, walker) {
  const { stamp, at, checkpoint } = await aWalk(place, walker);
  return { ...stamp(at), checkpoint_id: checkpoint.id, reason: 'Locked' };
}

export default {
  listCheckpoints: {
    roles: SECURITY,
    async arrange(place) {
      const { checkpoints } = await aRoute(place, { names: [randomUUID()] });
      return { input: { site_id: place.site.id, q: checkpoints[0].name }, shows: checkpoints[0].id };
    },
  },
  getCheckpoint: { roles: SECURITY, arrange: theCheckpoint },
  editCheckpoint: { roles: ADMIN, arrange: theCheckpoint },
  replaceCheckpointLabel: { roles: ADMIN, arrange: theCheckpoint },
  createCheckpoint: {
    roles: ADMIN,
    arrange: async ({ site }) => ({ input: { site_id: site.id, name: 'Gate', lat: 40, lng: -74 } }),
  },
  listRoutes: {
    roles: SECURITY,
    async arrange(place) {
      const { route } = await aRoute(place);
      return { input: { site_id: route.site_id, checkpoint_id: route.checkpoint_ids[0] }, shows: route.id };
    },
  },
  getRoute: { roles: SECURITY, arrange: async (place) => named((await aRoute(place)).route) },
  createRoute: { roles: ADMIN, arrange: async (place) => ({ input: (await aRoute(place)).route }) },
  editRoute: { roles: ADMIN, arrange: async (place) => ({ input: (await aRoute(place)).route }) },
  listRuns: {
    roles: SECURITY,
    async arrange(place) {
      const { id, site_id, route_id, guard_id } = (await aWalk(place)).run;
      return { input: { site_id, route_id, guard_id }, shows: id };
    },
  },
  getPatrolCompletion: {
    roles: SECURITY,
    async arrange(place) {
      const { route } = await aRoute(place, { times: ['09:00'] });
      const at = place.server.clock.now();
      await (await startWalk(place.guard, route, at)).finish(at);
      return { input: { site_id: route.site_id, route_id: route.id }, shows: '"due":1' };
    },
  },
  getRun: { roles: SECURITY, arrange: async (place) => named((await aWalk(place)).run) },
  getMyPatrols: { roles: SECURITY, arrange: async (place) => ({ shows: (await aCheckpoint(place)).id }) },
  startRun: {
    roles: SECURITY,
    arrange: async (place) => ({
      input: { ...place.server.stamp(), route_id: (await aRoute(place)).route.id },
    }),
  },
  scanCheckpoint: {
    ...ownRunOnly,
    async arrange(place, caller) {
      const { scanOf, checkpoint, at } = await aWalk(place, caller);
      return { input: scanOf(checkpoint, at) };
    },
  },
  skipCheckpoint: {
    ...ownRunOnly,
    arrange: async (place, caller) => ({ input: await skipInput(place, caller) }),
  },
  finishRun: {
    ...ownRunOnly,
    async arrange(place, caller) {
      const { stamp, at } = await aWalk(place, caller);
      return { input: stamp(at) };
    },
  },
  addSkipPhoto: {
    ...ownRunOnly,
    async arrange(place, caller) {
      const { id } = await caller.call('skipCheckpoint', await skipInput(place, caller));
      return { input: { id, client_id: randomUUID() }, file: await photoFile() };
    },
  },
  getSkipPhoto: {
    roles: SECURITY,
    async arrange(place) {
      const skip = await place.guard.call('skipCheckpoint', await skipInput(place, place.guard));
      return { input: { id: skip.id, photo_id: (await addPhoto(place.guard, 'addSkipPhoto', skip)).id } };
    },
  },
};
