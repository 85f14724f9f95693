import { expect, test } from 'vitest';
import { checkIn } from '../support/attendance';
import { reportIncident } from '../support/incidents';
import { listenAs } from '../support/liveSocket';
import { addOrder, addPart } from '../support/maintenance';
import { addRoute, startWalk } from '../support/patrols';
import { sendRequest } from '../support/requests';
import { serverForFile } from '../support/serverForFile';
import { EVERYONE } from './expectations';

const server = await serverForFile();
const [ours, theirs] = await Promise.all([server.organization(), server.organization()]);
const otherSite = await ours.addSite();

const people = { admin: ours.admin, 'foreign admin': theirs.admin };
await Promise.all(
  EVERYONE.slice(1).map(async (role) => {
    people[role] = await ours.add(role);
    people[`distant ${role}`] = await ours.add(role, { sites: [otherSite] });
    if (role !== 'supervisor') people[`fellow ${role}`] = await ours.add(role);
  }),
);
const { guard, technician, occupant } = people;
const { site } = ours;

/** For each type: who besides the site's managers may hear of such a record, how one is made, and which managers. */
const cases = {
  work_order: [['technician'], () => addOrder(ours, { assignee_id: technician.id })],
  alert: [['guard'], () => guard.call('raiseAlert', server.stamp())],
  attendance: [['guard'], () => checkIn(guard, site, server.clock.now())],
  patrol_run: [
    ['guard', 'fellow guard'],
    async () => (await startWalk(guard, (await addRoute(ours)).route, server.clock.now())).run,
  ],
  incident: [
    ['guard'],
    () => reportIncident(server, guard, site, { category: 'incident', severity: 'high' }),
  ],
  request: [['occupant'], () => sendRequest(occupant, site)],
  part: [
    ['distant supervisor', 'technician', 'fellow technician', 'distant technician'],
    () => addPart(ours),
  ],
  invite: [
    [],
    () => ours.admin.call('createInvite', { email: 'new@example.com', role: 'guard', site_ids: [site.id] }),
    ['admin'],
  ],
};

test.each(Object.keys(cases))('only those who may read a %s hear of it', async (type) => {
  const [others, make, managers = ['admin', 'supervisor']] = cases[type];
  const ears = await Promise.all(
    Object.entries(people).map(async ([name, person]) => {
      const asksForMore = /foreign|distant/.test(name)
        ? { site_ids: [site.id, otherSite.id, theirs.site.id] }
        : {};
      return { name, ...(await listenAs(person, asksForMore)) };
    }),
  );
  const { id } = await make();
  await server.sweep('sendDueAlerts');

  // Events come in order, so once everyone has heard of these edits, nothing earlier is on its way.
  for (const [{ admin }, edited] of [
    [ours, site],
    [ours, otherSite],
    [theirs, theirs.site],
  ])
    await admin.call('editSite', { id: edited.id, address_note: type });
  const haveHeard = () => ears.every(({ changes }) => changes.some((change) => change.type === 'site'));
  await expect.poll(haveHeard, { timeout: 15_000 }).toBe(true);

  const hearers = ears.filter(({ changes, notices }) => JSON.stringify([changes, notices]).includes(id));
  expect(hearers.map(({ name }) => name).sort()).toEqual([...managers, ...others].sort());
  for (const { changes } of hearers) expect(changes).toContainEqual({ type, id });
});
