import { settledStatuses } from '@keyround/core/patrols/contract';
import { siteTime } from '@keyround/test/support/attendance';
import { addRoute, startWalk } from '@keyround/test/support/patrols';
import { serverForFile } from '@keyround/test/support/serverForFile';
import { expect, test } from 'vitest';
import { patrols } from './feature';

const server = await serverForFile();
/** New York time in the night after tests start. */
const at = (time) => siteTime(`01-13 ${time}`);

const raised = [];
for (const name of ['patrol.missed', 'patrol.overrun', 'patrol.suspect']) {
  patrols.on[name] = (ctx, event) => ctx.afterCommit(() => raised.push({ name, ...event }));
}

/** Sweeps at that time, as two instances would. */
async function sweepAt(instant) {
  server.clock.set(instant);
  await Promise.all(['planRuns', 'sweepRuns', 'planRuns', 'sweepRuns'].map((name) => server.sweep(name)));
}

async function setUp(fields = {}) {
  const place = await server.organization();
  const [guard, { route, checkpoints }] = await Promise.all([place.add('guard'), addRoute(place, fields)]);
  const runs = async (filters = {}) =>
    (await place.admin.call('listRuns', { direction: 'asc', ...filters })).items;
  const walk = (time, walker = guard) => startWalk(walker, route, at(time));
  return {
    ...place,
    route,
    checkpoints,
    guard,
    runs,
    walk,
    slots: async () => (await runs()).map((run) => run.scheduled_at),
    news: () => raised.filter(({ orgId }) => orgId === place.id),
    async wholeRound(start, end) {
      const { scan, finish } = await walk(start);
      for (const [index, each] of checkpoints.entries()) await scan(each, at(`${start}:${index * 2}5`));
      return finish(at(end));
    },
  };
}

test('runs are made 48 hours ahead, once, and never for times already past', async () => {
  const { slots, runs } = await setUp({ times: ['08:59', '23:00'] });
  const planned = ['13T04:00', '13T13:59', '14T04:00', '14T13:59', '15T04:00', '20T04:00', '20T13:59'].map(
    (time) => `2027-01-${time}:00.000Z`,
  );
  expect(await slots()).toEqual(planned.slice(0, 4));
  expect(await runs({ from: '2027-01-12', to: '2027-01-12' })).toMatchObject([
    { status: 'scheduled', guard_id: null, scheduled_at: planned[0] },
  ]);
  await sweepAt('2027-01-13T04:00:00Z');
  expect(await slots()).toEqual(planned.slice(0, 5));
  await sweepAt('2027-01-20T00:00:00Z');
  expect((await slots()).slice(0, 7)).toEqual(planned);
});

test('a skipped time moves forward onto its twin, and a repeated one takes its first occurrence', async () => {
  server.clock.set('2027-03-13T14:00:00Z');
  const spring = await setUp({ times: ['02:30', '03:30'], weekdays: [7] });
  expect(await spring.slots()).toEqual(['2027-03-14T07:30:00.000Z']);
  server.clock.set('2027-11-06T14:00:00Z');
  const autumn = await setUp({ times: ['01:30'], weekdays: [7] });
  expect(await autumn.slots()).toEqual(['2027-11-07T05:30:00.000Z']);
});

test('editing the times, the site’s zone or archiving changes only the runs to come', async () => {
  const { admin, site, route, runs, slots } = await setUp({
    times: ['01:00', '04:00', '06:00'],
    weekdays: [3],
  });
  await sweepAt(at('02:00'));
  const [missed, kept] = await runs();
  await admin.call('editRoute', { id: route.id, name: 'Renamed', times: ['04:00', '07:00'] });
  expect(await runs()).toMatchObject([
    missed,
    { id: kept.id, route_name: 'Renamed' },
    { scheduled_at: at('07:00') },
  ]);
  await admin.call('editSite', { id: site.id, timezone: 'America/Chicago' });
  expect(await slots()).toEqual([at('01:00'), at('05:00'), at('08:00')]);
  await admin.call('editRoute', { id: route.id, archived: true });
  await sweepAt('2027-01-19T00:00:00Z');
  expect(await runs()).toEqual([missed]);
});

test.each([
  ['01:44:59', null],
  ['01:45', at('02:00')],
  ['02:29:59', at('02:00')],
  ['02:30', null],
])('a start at %s is the run of %s', async (time, scheduled_at) => {
  const { walk } = await setUp({ times: ['02:00'] });
  expect((await walk(time)).run).toMatchObject({ status: 'in_progress', scheduled_at });
});

test('of two starts for one slot the earlier takes it, and the other keeps its scans', async () => {
  const { walk, add, checkpoints, runs } = await setUp({ times: ['02:00', '02:20'], weekdays: [3] });
  const third = await walk('02:10');
  await third.scan(checkpoints[0], at('02:11'));
  const second = await walk('02:06', await add('guard'));
  expect(second.run.scheduled_at).toBe(at('02:00'));
  expect((await third.read()).scheduled_at).toBe(at('02:20'));
  const first = await walk('02:01', await add('guard'));
  expect(await runs()).toMatchObject([
    { id: first.run.id, scheduled_at: at('02:00') },
    { id: third.run.id, scheduled_at: null, scanned_count: 1 },
    { id: second.run.id, scheduled_at: at('02:20') },
  ]);
});

test('starts that arrive together leave the slot to the earliest', async () => {
  const { walk, add, runs } = await setUp({ times: ['02:00'], weekdays: [3] });
  const guards = await Promise.all([add('guard'), add('guard'), add('guard')]);
  await Promise.all(guards.map((guard, index) => walk(`02:0${3 - index}`, guard)));
  expect(await runs({ extra: false })).toMatchObject([{ guard_id: guards[2].id }]);
  expect(await runs({ extra: true })).toHaveLength(2);
});

test('a run walked offline is missed at 02:30, and completed when it syncs at 03:10', async () => {
  const { runs, wholeRound, news } = await setUp({ times: ['02:00'], weekdays: [3] });
  await sweepAt(at('02:29:59'));
  expect(await runs()).toMatchObject([{ status: 'scheduled' }]);
  await sweepAt(at('02:30'));
  const [{ id, status }] = await runs();
  expect(status).toBe('missed');
  await sweepAt(at('03:10'));
  expect(await wholeRound('02:05', '02:31')).toMatchObject({ id, status: 'completed' });
  await sweepAt(at('06:00'));
  expect(news()).toMatchObject([{ name: 'patrol.missed', runId: id, scheduledAt: at('02:00') }]);
});

test('a new start closes the guard’s last run, until its finish arrives', async () => {
  const { walk, checkpoints } = await setUp();
  const earlier = await walk('02:00');
  await earlier.scan(checkpoints[0], at('02:01'));
  const later = await walk('03:00');
  expect(await earlier.read()).toMatchObject({
    status: 'incomplete',
    ended_at: at('03:00'),
    finished_at: null,
  });
  await earlier.scan(checkpoints[1], at('02:10'));
  await earlier.scan(checkpoints[2], at('02:20'));
  expect((await earlier.read()).status).toBe('late');
  expect((await earlier.finish(at('02:25'))).status).toBe('completed');
  expect((await walk('01:00')).run.status).toBe('incomplete');
  expect((await later.read()).status).toBe('in_progress');
});

test('an overrun is reported once with its last checkpoint, and closed two hours later', async () => {
  const { walk, checkpoints, news } = await setUp();
  const { scan, read, finish } = await walk('02:00');
  await scan(checkpoints[0], at('02:01'));
  await scan(checkpoints[1], at('02:09'));
  await sweepAt(at('02:35'));
  expect(news()).toEqual([]);
  await sweepAt(at('02:35:01'));
  await sweepAt(at('04:34:59'));
  expect((await read()).status).toBe('in_progress');
  await sweepAt(at('04:35'));
  expect(await read()).toMatchObject({ status: 'incomplete', ended_at: at('04:35') });
  expect(news()).toMatchObject([
    { name: 'patrol.overrun', guardName: 'Test guard', lastCheckpoint: { name: 'B', at: at('02:09') } },
  ]);
  await scan(checkpoints[2], at('02:20'));
  expect((await read()).status).toBe('late');
  expect((await finish(at('02:30'))).status).toBe('completed');
});

test('a run that turns suspect is reported once', async () => {
  const { walk, checkpoints, news } = await setUp();
  const { run, scan } = await walk('02:00');
  await scan(checkpoints[0], at('02:01'), { mocked: true });
  await scan(checkpoints[1], at('02:05'), { mocked: true });
  expect(news()).toMatchObject([{ name: 'patrol.suspect', runId: run.id }]);
});

test('3 completed, 1 late and 4 to come is 75%, whatever else is walked; nothing due is null', async () => {
  const times = ['01', '02', '03', '04', '05', '06', '07', '08'].map((hour) => `${hour}:00`);
  const { admin, wholeRound, walk, runs } = await setUp({ times, weekdays: [3] });
  expect(await admin.call('getPatrolCompletion')).toEqual({ due: 0, completed: 0, percent: null });
  for (const hour of ['00', '01', '02', '03']) await wholeRound(`${hour}:00`, `${hour}:30`);
  await wholeRound('04:00', '04:40');
  await walk('05:00');
  await sweepAt(at('05:10'));
  expect(await admin.call('getPatrolCompletion')).toEqual({ due: 4, completed: 3, percent: 75 });
  expect(await runs({ extra: false, status: settledStatuses })).toHaveLength(4);
});

test('after a change of time zone, coming runs count for the site’s new dates', async () => {
  server.clock.set('2027-02-01T15:00:00Z');
  const { admin, site, runs } = await setUp({ times: ['02:00', '23:00'] });
  await admin.call('editSite', { id: site.id, timezone: 'America/Los_Angeles' });
  expect((await runs({ from: '2027-02-02', to: '2027-02-02' })).map((run) => run.scheduled_at)).toEqual([
    '2027-02-02T10:00:00.000Z',
    '2027-02-03T07:00:00.000Z',
  ]);
});
