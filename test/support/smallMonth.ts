import { addAsset } from './assets';
import { addShift, putOnShift, siteTime, work } from './attendance';
import { reportIncident } from './incidents';
import { addPart, addPlan, addStartedOrder, finishOrder } from './maintenance';
import { addRoute, startWalk } from './patrols';
import { sendRequest } from './requests';
import { SITE_CENTRE } from './testServer';

/** Text that a careless export would break, run or lose. */
export const AWKWARD = {
  site: 'Harbour "Tower", <b>Юг</b>',
  nightGuard: 'Ana "Red" <b>Ruiz</b>',
  dayGuard: 'Жанна\nПетрова',
  technician: '=SUM(A1), Jr',
  route: 'Обход <i>"A"</i>',
  order: 'Fix <b>"дверь"</b>, now',
  incident: 'Ice on the "ramp",\nЛёд <b>у входа</b> &amp; more',
};

async function attendance({ admin, site, nightGuard, dayGuard, technician }) {
  const night = await addShift(admin, site, '22:00-06:00', { name: 'Night shift' });
  const day = await addShift(admin, site);
  for (const date of ['01-31', '02-10', '02-28']) await putOnShift(admin, night, nightGuard, date);
  for (const date of ['02-11', '02-12', '02-15']) await putOnShift(admin, day, dayGuard, date);
  await admin.call('recordLeave', {
    user_id: dayGuard.id,
    kind: 'sick',
    from: '2027-02-15',
    to: '2027-02-15',
  });
  for (const [person, from, to] of [
    [nightGuard, '01-31 22:00', '02-01 06:00'],
    [nightGuard, '02-10 21:50', '02-11 06:05'],
    [nightGuard, '02-28 22:20', '03-01 06:00'],
    [dayGuard, '02-12 08:00', '02-12 12:00'],
    [dayGuard, '02-12 12:30', '02-12 15:00'],
    [technician, '02-16 09:00', '02-16 10:10'],
    [technician, '02-20 06:00', '02-20 23:00'],
  ])
    await work(person, site, from, to);
}

/** Rounds are due at 02:00 and 23:30 from 26 February. Nobody walks the second of the 27th. */
async function rounds({ nightGuard }, { route, checkpoints: [gate] }) {
  for (const [start, scan, finish, fix] of [
    ['02-26 02:00', '02-26 02:05', '02-26 02:20', SITE_CENTRE],
    ['02-26 23:30', '02-26 23:35', '02-27 00:10'],
    ['02-27 02:00', null, '02-27 02:10'],
    ['02-27 12:00', '02-27 12:05', '02-27 12:10'],
    ['02-28 02:00', '02-28 02:05', '02-28 02:10', { ...SITE_CENTRE, mocked: true }],
    ['02-28 23:50', '02-28 23:55', '03-01 00:05', SITE_CENTRE],
  ]) {
    const walk = await startWalk(nightGuard, route, siteTime(start));
    if (scan) await walk.scan(gate, siteTime(scan), fix);
    await walk.finish(siteTime(finish));
  }
}

async function incidents(server, { admin, site, nightGuard }) {
  const report = (at, fields = {}) =>
    reportIncident(server, nightGuard, site, { at: siteTime(at), ...fields });
  await report('01-31 23:59');
  await report('02-01 00:00', { category: 'hazard', severity: 'high', description: AWKWARD.incident });
  const { id } = await report('02-28 23:59', {
    category: 'incident',
    severity: 'critical',
    description: 'Intruder in the yard',
  });
  await admin.call('reviewIncident', { id, status: 'closed', note: 'Police came' });
  await report('03-01 00:00');
}

/** The only part that needs the clock to move, since requests and plans go by the server's. */
async function maintenance(server, place) {
  const { admin, site, technician, occupant, dayGuard } = place;
  const at = (time) => server.clock.set(siteTime(time));
  const toTechnician = { assignee_id: technician.id };
  async function costed(title, labour_hours, labour_rate, fields = {}) {
    const { id } = await addStartedOrder(place, technician, { title, ...fields });
    return admin.call('editWorkOrder', { id, labour_hours, labour_rate });
  }
  const take = async ({ id }, qty, unit_cost) =>
    technician.call('takePart', { id, qty, part_id: (await addPart(place, { unit_cost })).id });
  async function carryOut(id) {
    await technician.call('setWorkOrderStatus', { id, status: 'in_progress' });
    await finishOrder(technician, { id });
  }
  async function plannedToday() {
    await admin.call('runPmPlans');
    return (await admin.call('listWorkOrders', { source: 'pm', open: true })).items[0];
  }
  const convert = async ({ id }) =>
    (await admin.call('convertRequest', { id, ...toTechnician })).work_order_id;

  at('02-26 09:00');
  const asset_id = (await addAsset(place, { name: 'Air handler', code: 'AHU-01' })).id;
  await addPlan(place, { asset_id, interval_unit: 'day', next_due: '2027-02-27', ...toTechnician });
  const door = await costed(AWKWARD.order, 2, 20);
  await take(door, 2, 10);
  await admin.call('commentOnWorkOrder', { id: door.id, note: 'Between ourselves' });
  await costed('Paint the stairs', 1, 7);
  const dropped = await costed('Move the sign', 1, 15);
  at('02-26 12:00');
  await finishOrder(technician, door);
  await admin.call('setWorkOrderStatus', { id: dropped.id, status: 'cancelled', note: 'Not wanted' });

  at('02-27 09:00');
  await server.sweep('planRuns');
  const filters = await plannedToday();
  const tap = await sendRequest(occupant, site);
  const noise = await sendRequest(occupant, site, { category: 'My neighbour Bob', description: 'Loud fan' });
  await sendRequest(occupant, site, { description: 'Bins are full' });
  const fault = await reportIncident(server, dayGuard, site, { asset_id });
  at('02-27 09:30');
  const tapOrder = await convert(tap);
  const repair = await admin.call('orderIncidentRepair', { id: fault.id, ...toTechnician });
  at('02-27 10:30');
  const noiseOrder = await convert(noise);
  at('02-27 12:00');
  for (const id of [filters.id, tapOrder, repair.id]) await carryOut(id);
  at('02-27 15:00');
  await carryOut(noiseOrder);
  await occupant.call('rateRequest', { id: tap.id, rating: 5 });
  await occupant.call('rateRequest', { id: noise.id, rating: 2, feedback: 'Took all day' });

  at('02-28 09:00');
  const lateFilters = await plannedToday();
  const [belt, lamp] = [
    await costed('Tighten belt', 1.5, '20.15', { asset_id }),
    await costed('New lamp', 1, 100),
  ];
  await take(belt, 1, '0.333');
  at('02-28 23:30');
  await finishOrder(technician, belt);
  at('03-01 00:10');
  await finishOrder(technician, lamp);
  await carryOut(lateFilters.id);
}

/** February 2027 at one site in New York, with records just either side of it. The clock is left at 2 March. */
export async function smallMonth(server) {
  server.clock.set(siteTime('02-26 01:00'));
  const organization = await server.organization({ name: AWKWARD.site });
  const [nightGuard, dayGuard, technician, occupant, supervisor] = await Promise.all([
    organization.add('guard', { name: AWKWARD.nightGuard }),
    organization.add('guard', { name: AWKWARD.dayGuard }),
    organization.add('technician', { name: AWKWARD.technician }),
    organization.add('occupant'),
    organization.add('supervisor'),
  ]);
  const place = { ...organization, nightGuard, dayGuard, technician, occupant, supervisor };
  const route = await addRoute(place, { name: AWKWARD.route, names: ['Gate'], times: ['02:00', '23:30'] });
  await maintenance(server, place);
  server.clock.set(siteTime('03-02 12:00'));
  await attendance(place);
  await rounds(place, route);
  await incidents(server, place);
  await server.sweep('sweepRuns');
  return place;
}
