import { MINUTE_MS } from '@keyround/core/values/time';
import { addShift, checkIn, checkOut, putOnShift } from '@keyround/test/support/attendance';
import { addRoute, startWalk } from '@keyround/test/support/patrols';
import { serverForFile } from '@keyround/test/support/serverForFile';
import { expect, test } from 'vitest';

const server = await serverForFile();
const later = () => server.clock.advance(MINUTE_MS);

test('the site is that of the newer of check-in and run, else of the roster, else the person’s first', async () => {
  const { admin, add, addSite } = await server.organization();
  const sites = await Promise.all([1, 2, 3, 4].map(() => addSite()));
  const [first, rostered, checkedIn, patrolled] = sites;
  const guard = await add('guard', { sites });
  async function siteOfSos(input = {}) {
    const { id, site_id } = await guard.call('raiseAlert', { ...server.stamp(), ...input });
    await admin.call('resolveAlert', { id });
    return site_id;
  }

  expect(await siteOfSos()).toBe(first.id);
  await putOnShift(admin, await addShift(admin, rostered), guard);
  expect(await siteOfSos()).toBe(rostered.id);
  await checkIn(guard, checkedIn, later());
  expect(await siteOfSos()).toBe(checkedIn.id);
  await startWalk(guard, (await addRoute({ admin, site: patrolled })).route, later());
  expect(await siteOfSos()).toBe(patrolled.id);
  await checkOut(guard, checkedIn, later());
  await checkIn(guard, checkedIn, later());
  expect(await siteOfSos()).toBe(checkedIn.id);
  expect(await siteOfSos({ site_id: first.id })).toBe(first.id);
  later();
  await admin.call('editUser', { id: guard.id, site_ids: [first.id] });
  expect(await siteOfSos()).toBe(checkedIn.id);
  await checkOut(guard, checkedIn, later());
  expect(await siteOfSos({ site_id: checkedIn.id })).toBe(first.id);
});

test('the last checkpoint counts scans that the SOS overtook, and stands still once it is resolved', async () => {
  const place = await server.organization();
  const guard = await place.add('guard');
  const { route, checkpoints } = await addRoute(place);
  const walk = await startWalk(guard, route, server.clock.now());
  await walk.scan(checkpoints[0], later());
  const madeOfflineAt = later();
  const { id, last_checkpoint } = await guard.call('raiseAlert', server.stamp());
  expect(last_checkpoint.name).toBe('A');
  await walk.scan(checkpoints[1], madeOfflineAt);
  await place.admin.call('resolveAlert', { id });
  await walk.scan(checkpoints[2], later());
  expect((await place.admin.call('getAlert', { id })).last_checkpoint).toEqual({
    name: 'B',
    at: madeOfflineAt,
  });
});

test('a forgotten check-out gives way to a running shift, but not to the person’s first site', async () => {
  const { admin, site, add, addSite } = await server.organization();
  const [forgotten, rostered] = [await addSite(), await addSite()];
  const guard = await add('guard', { sites: [site, forgotten, rostered] });
  await checkIn(guard, forgotten, '01-10 08:00');
  expect((await guard.call('raiseAlert', server.stamp())).site_id).toBe(forgotten.id);
  await putOnShift(admin, await addShift(admin, rostered), guard);
  expect((await guard.call('raiseAlert', server.stamp())).site_id).toBe(rostered.id);
});
