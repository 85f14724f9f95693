import { expect, test } from 'vitest';
import { addShift, checkIn, punch, putOnShift, siteTime } from './support/attendance';
import { addRoute, startWalk } from './support/patrols';
import { staffedWith } from './support/people';
import { serverForFile } from './support/serverForFile';

const server = await serverForFile();
const at = (time) => siteTime(`01-12 ${time}`);

test('a fast phone’s records from before a change of label or sites are kept, and flagged', async () => {
  const place = await staffedWith(server, 'guard');
  const { admin, guard, site, addSite } = place;
  const { route, checkpoints } = await addRoute(place);
  const { scanOf } = await startWalk(guard, route, server.clock.set(at('10:00')));
  server.clock.set(at('10:07'));
  await admin.call('replaceCheckpointLabel', { id: checkpoints[0].id });
  await admin.call('editUser', { id: guard.id, site_ids: [(await addSite()).id] });

  server.clock.set(at('10:12'));
  const fiveFast = { headers: { 'x-device-time': at('10:17') } };
  const scanned = (time) => ['scanCheckpoint', scanOf(checkpoints[0], at(time)), fiveFast];
  const arrived = (time) => ['recordAttendance', punch(site, 'in', at(time)), fiveFast];
  expect(await guard.outcome(...scanned('10:13'))).toBe('422 not_on_route');
  expect(await guard.outcome(...arrived('10:13'))).toBe('404 not_found');
  expect((await guard.call(...scanned('10:11'))).flags).toEqual(['clock_skew', 'label_replaced']);
  expect((await guard.call(...arrived('10:11'))).flags).toEqual(['clock_skew', 'left_site']);
});

test('a check-in is flagged if its shift was moved before it arrived, and not if only a later one was', async () => {
  const { admin, site, add } = await server.organization();
  const [early, afterwards, working] = await Promise.all(
    ['guard', 'guard', 'guard'].map((role) => add(role)),
  );
  const shift = await addShift(admin, site, '10:00-18:00');
  for (const guard of [early, afterwards]) await putOnShift(admin, shift, guard);
  for (const each of [await addShift(admin, site, '06:00-09:00'), shift])
    await putOnShift(admin, each, working);
  server.clock.set(at('09:45'));
  await admin.call('editShiftTemplate', { id: shift.id, start_time: '12:00' });

  server.clock.set(at('09:50'));
  expect((await checkIn(early, site, at('09:40'))).flags).toEqual(['shift_changed']);
  expect((await checkIn(afterwards, site, at('09:46'))).flags).toEqual([]);
  expect((await checkIn(working, site, at('06:00'))).flags).toEqual(['received_late']);
});

test('a start is flagged if its time was taken off the route before it arrived', async () => {
  const place = await staffedWith(server, 'guard');
  const { route } = await addRoute(place, { times: ['10:00'] });
  server.clock.set(at('09:55'));
  await place.admin.call('editRoute', { id: route.id, times: ['12:00'] });
  server.clock.set(at('10:00'));
  const start = async (time) => (await startWalk(place.guard, route, at(time))).run;
  expect(await start('09:50')).toMatchObject({ scheduled_at: null, flags: ['route_changed'] });
  expect(await start('09:58')).toMatchObject({ scheduled_at: null, flags: [] });
});
