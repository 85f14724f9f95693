import { siteTime } from '@keyround/test/support/attendance';
import { byDepth } from '@keyround/test/support/depth';
import { addRoute, northOf, startWalk } from '@keyround/test/support/patrols';
import { addPhoto } from '@keyround/test/support/photos';
import { serverForFile } from '@keyround/test/support/serverForFile';
import fc from 'fast-check';
import { expect, test } from 'vitest';

const server = await serverForFile();
/** New York time on the day that tests start, at 09:00. */
const at = (time) => siteTime(`01-12 ${time}`);

async function setUp(fields = {}) {
  const place = await server.organization();
  const [guard, made] = await Promise.all([place.add('guard'), addRoute(place, fields)]);
  const [A, B, C] = made.checkpoints;
  return { ...place, ...made, guard, A, B, C, walk: (time) => startWalk(guard, made.route, at(time)) };
}

test('A, C, B, C on a strict route is out of order, and the repeat is ignored', async () => {
  const { walk, A, B, C } = await setUp();
  const { scan, finish } = await walk('08:30');
  expect([
    await scan(A, at('08:31')),
    await scan(C, at('08:35')),
    await scan(B, at('08:40')),
    await scan(C, at('08:45')),
  ]).toEqual(['201', '201', '201', '200']);
  const run = await finish(at('08:50'));
  expect(run).toMatchObject({ status: 'out_of_order', ended_at: at('08:50'), suspect: false });
  expect(run.scans.map((each) => [each.checkpoint_id, each.in_order])).toEqual([
    [A.id, true],
    [C.id, false],
    [B.id, true],
  ]);
});

test('a scan that is off the route, before the start or after the finish is refused', async () => {
  const place = await setUp();
  const [elsewhere] = (await addRoute(place, { names: ['Roof'] })).checkpoints;
  const { scan, finish, read } = await place.walk('08:30');
  expect(await scan(elsewhere, at('08:31'))).toBe('422 not_on_route');
  expect(await scan({ qr_value: place.A.id }, at('08:31'))).toBe('422 not_on_route');
  expect(await scan(place.A, at('08:20'))).toBe('422 before_run_start');
  await finish(at('08:40'));
  expect(await scan(place.A, at('08:41'))).toBe('409 run_finished');
  await finish(at('08:50'));
  expect(await read()).toMatchObject({ status: 'incomplete', ended_at: at('08:40'), scans: [] });
});

test('scans and their replays, all sent at once, each count once', async () => {
  const { walk, guard, checkpoints } = await setUp();
  const { scanOf, finish } = await walk('08:50');
  const scans = checkpoints.map((checkpoint, index) => scanOf(checkpoint, at(`08:5${index + 1}`)));
  const outcomes = await Promise.all(
    [...scans, ...scans].map((each) => guard.outcome('scanCheckpoint', each)),
  );
  expect(outcomes.sort()).toEqual(['200', '200', '200', '201', '201', '201']);
  expect(await finish(at('09:00'))).toMatchObject({ status: 'completed', scanned_count: 3, flags: [] });
});

test('the result is the same in whatever order the scans and the finish arrive', async () => {
  const { walk, checkpoints } = await setUp({ expected_min: 10 });
  const minute = (minutes) => at(`08:${minutes}`);
  async function resultOf(writes) {
    const { scan, finish, read } = await walk('08:10');
    for (const [index, minutes] of writes) {
      await (index === 'finish' ? finish(minute(minutes)) : scan(checkpoints[index], minute(minutes)));
    }
    const { status, suspect, ended_at, scanned_count, scans } = await read();
    return [status, suspect, ended_at, scanned_count, scans.map((s) => [s.checkpoint_id, s.at, s.in_order])];
  }
  const minutes = fc.integer({ min: 10, max: 24 });
  const writes = fc
    .tuple(fc.array(minutes, { minLength: 3, maxLength: 5 }), fc.integer({ min: 21, max: 27 }))
    .map(([scans, end]) => [...scans.map((made, index) => [index % 3, made]), ['finish', end]])
    .chain((all) => fc.tuple(fc.constant(all), fc.shuffledSubarray(all, { minLength: all.length })));
  await fc.assert(
    fc.asyncProperty(writes, async ([one, another]) => {
      expect(await resultOf(another)).toEqual(await resultOf(one));
    }),
    { numRuns: byDepth({ quick: 4, thorough: 12 }) },
  );
});

test('a round scanned from 3 km away is suspect, and one with no GPS is not', async () => {
  const { walk, checkpoints, site, admin } = await setUp();
  async function round(hour, position) {
    const { scan, finish } = await walk(`${hour}:00`);
    for (const [index, each] of checkpoints.entries()) await scan(each, at(`${hour}:0${index}`), position);
    return finish(at(`${hour}:20`));
  }
  const far = await round('07', { ...northOf(site, 3000), accuracy_m: 10 });
  expect(far).toMatchObject({ status: 'completed', suspect: true, unverified: false });
  expect(far.scans[0].distance_m).toBeCloseTo(3000, 0);
  expect(await round('08', {})).toMatchObject({ status: 'completed', suspect: false, unverified: true });
  expect((await admin.call('listRuns', { suspect: true })).items).toMatchObject([{ id: far.id }]);
});

test('an unreachable checkpoint takes a reason and a photo, and is still missing', async () => {
  const { walk, guard, admin, A, B, C } = await setUp();
  const { scan, stamp, finish } = await walk('08:30');
  await scan(A, at('08:31'));
  const reason = 'Stairwell flooded';
  const skip = await guard.call('skipCheckpoint', { ...stamp(at('08:35')), checkpoint_id: B.id, reason });
  await scan(C, at('08:40'));
  const { id, status } = await finish(at('08:45'));
  const photo = await addPhoto(guard, 'addSkipPhoto', skip);
  expect(status).toBe('incomplete');
  expect((await admin.call('getRun', { id })).skips).toMatchObject([{ reason, photos: [photo] }]);
});

test('no reply to a guard holds a checkpoint’s code', async () => {
  const { walk, guard, admin, route, A, B } = await setUp();
  await admin.call('editCheckpoint', { id: A.id, nfc_uid: '04:0a:1b:2c:3d', barcode: 'OLD-GATE-7' });
  const { run, scanOf, finish, read } = await walk('08:50');
  const replies = [
    run,
    await guard.call('scanCheckpoint', scanOf(A, at('08:51'), { method: 'nfc', value: '040A1B2C3D' })),
    await guard.call('scanCheckpoint', scanOf(B, at('08:52'))),
    await finish(at('08:55')),
    await read(),
    await guard.call('resolveTag', { method: 'qr', value: B.qr_value }),
    await guard.call('getCheckpoint', { id: A.id }),
    await guard.call('getRoute', { id: route.id }),
    await Promise.all(
      ['listCheckpoints', 'listRoutes', 'listRuns', 'getMyPatrols'].map((name) => guard.call(name)),
    ),
  ];
  for (const code of [A.qr_value, B.qr_value, '040A1B2C3D', 'OLD-GATE-7']) {
    expect(JSON.stringify(replies)).not.toContain(code);
  }
});

test('a round walked before an edit, a new label and a move off the site is judged as things stood', async () => {
  const { walk, guard, admin, addSite, route, A, B, C } = await setUp();
  server.clock.set(at('11:00'));
  await admin.call('editCheckpoint', { id: A.id, name: 'Moved', ...northOf(A, 900) });
  await admin.call('editRoute', { id: route.id, checkpoint_ids: [C.id], expected_min: 1, archived: true });
  await admin.call('replaceCheckpointLabel', { id: B.id });
  await admin.call('editUser', { id: guard.id, site_ids: [(await addSite()).id] });

  server.clock.set(at('12:00'));
  const { scan, finish } = await walk('10:00');
  await scan(A, at('10:01'), northOf(A, 0));
  await scan(B, at('10:10'));
  await scan(C, at('10:20'));
  expect(await finish(at('10:25'))).toMatchObject({
    status: 'completed',
    suspect: false,
    flags: ['received_late', 'left_site', 'label_replaced'],
    route: { checkpoints: [{ name: 'A' }, { name: 'B' }, { name: 'C' }] },
  });
});

test('a phone that has not heard of an edit walks its copy, flagged, for up to a week', async () => {
  const { guard, admin, route, A, B } = await setUp();
  server.clock.set(at('10:00'));
  await admin.call('editRoute', { id: route.id, checkpoint_ids: [A.id] });
  await admin.call('replaceCheckpointLabel', { id: A.id });
  const { run, scan } = await startWalk(guard, route, server.clock.set(at('11:00')), { route_version: 1 });
  expect(run).toMatchObject({ checkpoint_count: 3, flags: ['route_changed'] });
  expect([await scan(A, at('11:01')), await scan(B, at('11:02'))]).toEqual(['422 not_on_route', '201']);

  const later = await startWalk(guard, route, server.clock.set('2027-01-20T00:00:00Z'), { route_version: 1 });
  expect(later.run).toMatchObject({ checkpoint_count: 1, flags: [] });
  await admin.call('editRoute', { id: route.id, archived: true });
  expect(await guard.outcome('startRun', { ...server.stamp(), route_id: route.id })).toBe(
    '409 route_archived',
  );
});

test('a scan keeps its own time, and is flagged if it comes late or from a wrong clock', async () => {
  const { walk, guard, A, B, C } = await setUp();
  const { scanOf } = await walk('08:30');
  const send = (checkpoint, time, clock) =>
    guard.call('scanCheckpoint', scanOf(checkpoint, at(time)), { headers: { 'x-device-time': at(clock) } });
  expect(await send(A, '08:44:59', '09:00')).toMatchObject({
    at: at('08:44:59'),
    received_at: at('09:00'),
    flags: ['received_late'],
  });
  expect((await send(B, '08:45', '08:58')).flags).toEqual([]);
  expect((await send(C, '08:50', '08:57:59')).flags).toEqual(['clock_skew']);
});

test('today’s runs are those of each site’s own date', async () => {
  const { admin, addSite } = await setUp({ times: ['20:00'] });
  await addRoute({ admin, site: await addSite({ timezone: 'America/Los_Angeles' }) }, { times: ['20:00'] });
  server.clock.set(siteTime('01-13 00:30'));
  await server.sweep('sweepRuns');
  expect((await admin.call('listRuns', { today: true, direction: 'asc' })).items).toMatchObject([
    { scheduled_at: at('23:00'), status: 'missed' },
    { scheduled_at: siteTime('01-13 20:00'), status: 'scheduled' },
  ]);
  expect(await admin.call('getPatrolCompletion', { today: true })).toMatchObject({ due: 1 });
});

test('a repeat with the very same time is ignored, whatever its id', async () => {
  const { walk, A } = await setUp();
  const { scan } = await walk('08:30');
  expect(await scan(A, at('08:31'))).toBe('201');
  server.clock.advance(1);
  expect(await scan(A, at('08:31'), { client_id: '00000000-0000-4000-8000-000000000000' })).toBe('200');
});
