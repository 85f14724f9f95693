import { randomUUID } from 'node:crypto';

const METRE_IN_DEGREES = 1 / 111_195;

export const northOf = ({ lat, lng }, metres) => ({ lat: lat + metres * METRE_IN_DEGREES, lng });

export const addCheckpoint = ({ admin, site }, fields = {}) =>
  admin.call('createCheckpoint', {
    site_id: site.id,
    name: 'Lobby',
    lat: site.lat,
    lng: site.lng,
    ...fields,
  });

/** A strict route of 30 + 5 minutes with no times, and its new checkpoints in a line from the site's centre. */
export async function addRoute({ admin, site }, { names = ['A', 'B', 'C'], apartM = 40, ...fields } = {}) {
  const checkpoints = await Promise.all(
    names.map((name, index) => addCheckpoint({ admin, site }, { name, ...northOf(site, index * apartM) })),
  );
  const route = await admin.call('createRoute', {
    site_id: site.id,
    name: 'Perimeter round',
    checkpoint_ids: checkpoints.map(({ id }) => id),
    strict_order: true,
    expected_min: 30,
    tolerance_min: 5,
    times: [],
    ...fields,
  });
  return { route, checkpoints };
}

/** Starts a run, and gives what its guard can do next. Like a phone, it names the run by its start. */
export async function startWalk(guard, route, at, fields = {}) {
  const id = randomUUID();
  const stamp = (at) => ({ id, client_id: randomUUID(), at });
  const scanOf = ({ qr_value }, at, more = {}) => ({ ...stamp(at), method: 'qr', value: qr_value, ...more });
  return {
    run: await guard.call('startRun', { client_id: id, route_id: route.id, at, ...fields }),
    stamp,
    scanOf,
    /** How it ended, as `201` or `422 not_on_route`. */
    scan: (checkpoint, at, more) => guard.outcome('scanCheckpoint', scanOf(checkpoint, at, more)),
    finish: (at) => guard.call('finishRun', stamp(at)),
    read: () => guard.call('getRun', { id }),
  };
}
