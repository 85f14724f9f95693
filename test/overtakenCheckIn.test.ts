import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { addShift, punch, putOnShift, siteTime } from './support/attendance';
import { reportIncident } from './support/incidents';
import { addOrder } from './support/maintenance';
import { addRoute, startWalk } from './support/patrols';
import { photoFile } from './support/photos';
import { serverForFile } from './support/serverForFile';

const server = await serverForFile();
const at = (time) => siteTime(`01-12 ${time}`);
const stamp = (time) => ({ client_id: randomUUID(), at: at(time) });
const withoutIds = (reply) => JSON.parse(JSON.stringify(reply).replace(/[\da-f]{8}-[\da-f-]{27}/g, 'id'));

const ownWork = {
  async guard(place, guard) {
    const { route, checkpoints } = await addRoute(place);
    await (await startWalk(guard, route, at('08:10'))).scan(checkpoints[0], at('08:15'));
  },
  async technician(place, technician) {
    const { id } = await addOrder(place, { assignee_id: technician.id });
    await technician.call('setWorkOrderStatus', { ...stamp('08:15'), id, status: 'in_progress' });
  },
};

/** All that the person and their manager can see after a morning whose check-in arrives first, or last. */
async function morningWith(role, checkInArrives) {
  const place = await server.organization({ selfie_required: true });
  const { admin, site } = place;
  const site_id = site.id;
  const person = await place.add(role);
  await putOnShift(admin, await addShift(admin, site), person);
  const note = await admin.call('leaveHandoverNote', { ...stamp('07:00'), site_id, text: 'Gate sticks' });
  const checkIn = async () =>
    person.call('recordAttendance', punch(site, 'in', at('08:00')), { file: await photoFile() });

  if (checkInArrives === 'first') await checkIn();
  await person.call('confirmNoteRead', { ...stamp('08:01'), id: note.id });
  await ownWork[role](place, person);
  await reportIncident(server, person, site, { at: at('08:20') });
  await person.call('leaveHandoverNote', { ...stamp('08:30'), site_id, text: 'Oiled it' });
  const alert = await person.call('raiseAlert', { ...stamp('08:40'), site_id });
  if (checkInArrives === 'last') await checkIn();

  const forManager = [
    'listAttendance',
    'listStays',
    'listRuns',
    'listIncidents',
    'listWorkOrders',
    'getDashboard',
  ];
  return withoutIds({
    sosIsAtTheSite: alert.site_id === site_id,
    onSite: await admin.call('listOnSite', site),
    handover: await person.call('getMyHandover'),
    lists: await Promise.all(forManager.map((read) => admin.call(read))),
  });
}

test.each(['guard', 'technician'])(
  'a %s’s morning ends the same when the rest of it overtakes the check-in',
  async (role) => {
    const inOrder = await morningWith(role, 'first');
    expect(inOrder.onSite.items).toMatchObject([{ since: at('08:00'), last_seen: { at: at('08:15') } }]);
    expect(await morningWith(role, 'last')).toEqual(inOrder);
  },
);
