import { addAsset } from './assets';
import { addShift, checkIn, putOnShift, siteTime } from './attendance';
import { reportIncident } from './incidents';
import { addOrder, addPart, addPlan, finishOrder } from './maintenance';
import { addRoute, startWalk } from './patrols';
import { sendRequest } from './requests';
import { TEST_START } from './testServer';

const inTurn = async (items, make) => {
  const made = [];
  for (const item of items) made.push(await make(item));
  return made;
};

async function setUp(organization, site) {
  const [technician, ...guards] = await Promise.all(
    ['technician', 'guard', 'guard', 'guard'].map((role) => organization.add(role, { sites: [site] })),
  );
  const place = { admin: organization.admin, site, technician, guards };
  await addPlan(place, { interval_unit: 'day', next_due: '2027-01-10', assignee_id: technician.id });
  return { ...place, ...(await addRoute(place, { names: ['Gate'], times: ['02:00', '12:00'] })) };
}

/** Of three days' preventive orders and five rounds, only the first of each is done. */
async function firstDay({ admin, site, technician, guards: [guard], route, checkpoints }) {
  const [order] = (await admin.call('listWorkOrders', { site_id: site.id })).items;
  await technician.call('setWorkOrderStatus', { id: order.id, status: 'in_progress' });
  await finishOrder(technician, order);
  for (const hour of ['02', '04']) {
    const walk = await startWalk(guard, route, siteTime(`01-10 ${hour}:00`));
    await walk.scan(checkpoints[0], siteTime(`01-10 ${hour}:05`));
    await walk.finish(siteTime(`01-10 ${hour}:10`));
  }
}

async function today(server, place) {
  const { admin, site, technician, guards } = place;
  const [early, late] = await inTurn(['08:00-16:00', '16:00-23:00'], (hours) => addShift(admin, site, hours));
  await inTurn([technician, ...guards], (person) => putOnShift(admin, early, person));
  await putOnShift(admin, late, guards[2]);
  await checkIn(guards[0], site, '01-12 07:55');
  await checkIn(guards[1], site, '01-12 08:15');
  await checkIn(technician, site, '01-10 08:00');

  await inTurn(['needs_attention', 'retired', 'operational'], (status) => addAsset(place, { status }));
  await addOrder(place, { priority: 'urgent', asset_id: (await addAsset(place)).id, due_date: '2027-01-09' });
  await inTurn(['urgent', 'low'], (priority) => addOrder(place, { priority }));
  await admin.call('setWorkOrderStatus', {
    id: (await addOrder(place)).id,
    status: 'cancelled',
    note: 'Twice',
  });

  const [closed, reviewed] = await inTurn(['high', 'low', 'critical', 'low'], (severity) =>
    reportIncident(server, guards[0], site, { severity }),
  );
  await admin.call('reviewIncident', { id: closed.id, status: 'closed', note: 'Checked' });
  await admin.call('reviewIncident', { id: reviewed.id, status: 'in_review' });
  const [rejected] = await inTurn([1, 2, 3], () => sendRequest(admin, site));
  await admin.call('rejectRequest', { id: rejected.id, reason: 'Sent twice' });
  await admin.call('acknowledgeAlert', { id: (await guards[0].call('raiseAlert', server.stamp())).id });
}

/** Two sites with something behind every figure of the Overview, and a supervisor of the first. It ends at `TEST_START`. */
export async function busyMorning(server) {
  server.clock.set(siteTime('01-10 01:00'));
  const organization = await server.organization();
  const { admin, site } = organization;
  const [otherSite, supervisor] = [await organization.addSite(), await organization.add('supervisor')];
  const places = await inTurn([site, otherSite], (each) => setUp(organization, each));
  await inTurn([0, 1, 2, 5], (qty) => addPart(organization, { qty, min_qty: 2 }));

  for (const morning of [siteTime('01-10 09:00'), siteTime('01-11 09:00'), TEST_START]) {
    server.clock.set(morning);
    await admin.call('runPmPlans');
    if (morning < siteTime('01-11 00:00')) await inTurn(places, firstDay);
    await inTurn(['planRuns', 'foldTallies', 'sweepRuns'], server.sweep);
  }
  await Promise.all(places.map((place) => today(server, place)));
  return { ...organization, otherSite, supervisor, places };
}
