import { DAY_MS, MINUTE_MS, plusMs } from '@keyround/core/values/time';
import {
  checkIn,
  checkOut,
  guardedSite,
  punch,
  siteTime,
  timesheetOf,
  work,
} from '@keyround/test/support/attendance';
import { photoFile } from '@keyround/test/support/photos';
import { serverForFile } from '@keyround/test/support/serverForFile';
import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { expect, test } from 'vitest';

const server = await serverForFile();
const attempt = (person, ...record) => person.outcome('recordAttendance', punch(...record));
const minutesFromNow = (minutes) => plusMs(server.clock.now(), minutes * MINUTE_MS);

test('the server works out the distance itself, and fences the check-out too', async () => {
  const { guard, site } = await guardedSite(server);
  const far = await guard.send(
    'recordAttendance',
    punch(site, 'in', '01-12 08:00', { lat: 40.002698, distance_m: 0 }),
  );
  expect([far.status, far.body.error]).toEqual([
    422,
    { code: 'outside_geofence', message: 'Outside site area (300 m)' },
  ]);
  const record = await checkIn(guard, site, '01-12 08:00', { lat: 40.000899 });
  expect(record).toMatchObject({
    user_id: guard.id,
    status: 'unscheduled',
    roster_entry_id: null,
    client_id: record.id,
  });
  expect(record.distance_m).toBeCloseTo(99.96, 1);
  expect(await attempt(guard, site, 'out', '01-12 09:00', { lat: 40.000903 })).toBe('422 outside_geofence');
});

test('checks run in order: permission, mock, accuracy, distance, already in, selfie', async () => {
  const { guard, site, addSite } = await guardedSite(server, { selfie_required: true });
  await guard.call('recordAttendance', punch(site, 'in', '01-12 08:00'), { file: await photoFile() });
  const second = (fields, where = site) => attempt(guard, where, 'in', '01-12 09:00', fields);
  const allWrong = { mocked: true, accuracy_m: 50.1, lat: 41 };
  expect(await second(allWrong, await addSite())).toBe('404 not_found');
  expect(await second(allWrong)).toBe('422 mock_location');
  expect(await second({ accuracy_m: 50.1, lat: 41 })).toBe('422 poor_accuracy');
  expect(await second({ accuracy_m: 50, lat: 41 })).toBe('422 outside_geofence');
  expect(await second({})).toBe('409 already_checked_in');
  await checkOut(guard, site, '01-12 08:30');
  expect(await second({})).toBe('422 selfie_required');
});

test('of twenty simultaneous check-ins by one person, at two sites, one is stored', async () => {
  const { add, addSite, site, admin } = await server.organization();
  const sites = [site, await addSite()];
  const guard = await add('guard', { sites });
  const outcomes = await Promise.all(
    Array.from({ length: 20 }, (_, n) => attempt(guard, sites[n % 2], 'in', minutesFromNow(-n))),
  );
  expect(outcomes.sort()).toEqual(['201', ...Array(19).fill('409 already_checked_in')]);
  expect((await admin.call('listAttendance', { user_id: guard.id })).items).toHaveLength(1);
});

test('a replay is answered with the first record, and nobody else can take its id', async () => {
  const { guard, site, add } = await guardedSite(server);
  const input = punch(site, 'in', '01-12 08:00');
  const [first, again] = [
    await guard.send('recordAttendance', input),
    await guard.send('recordAttendance', input),
  ];
  expect([first.status, again.status, again.body]).toEqual([201, 200, first.body]);
  const claim = { client_id: input.client_id, site_id: site.id, in_at: input.at, reason: 'Mine' };
  expect(await (await add('guard')).outcome('claimTime', claim)).toBe('409 conflict');
  expect(await guard.call('getStay', { id: input.client_id })).toMatchObject({
    user_id: guard.id,
    in_source: 'device',
  });
});

test('a check-out needs a check-in at that site, before it, and one that it names is the only one it can close', async () => {
  const { admin, site, addSite } = await guardedSite(server);
  expect(await attempt(admin, site, 'out', '01-11 16:00')).toBe('409 not_checked_in');
  const closed = await work(admin, site, '01-10 08:00', '01-10 16:00');
  await checkIn(admin, site, '01-11 08:00');
  expect(await attempt(admin, site, 'out', '01-11 07:59')).toBe('409 not_checked_in');
  expect(await attempt(admin, await addSite(), 'out', '01-11 16:00')).toBe('409 not_checked_in');
  for (const check_in_id of [closed.id, crypto.randomUUID()]) {
    expect(await attempt(admin, site, 'out', '01-12 16:00', { check_in_id })).toBe('409 not_checked_in');
  }
  expect((await admin.call('listOnSite', site)).items).toMatchObject([
    { user_id: admin.id, name: 'Test admin', role: 'admin' },
  ]);
});

test('a whole earlier stay that syncs while a later one is open is kept, and leaves that one open', async () => {
  const { admin, guard, site } = await guardedSite(server);
  const today = await checkIn(guard, site, '01-12 08:00');
  expect(await work(guard, site, '01-11 08:00', '01-11 16:00')).toMatchObject({ problem: null, open: false });
  expect(await attempt(guard, site, 'in', '01-11 12:00')).toBe('409 already_checked_in');
  const { id } = await checkIn(guard, site, '01-10 08:00');
  expect(await guard.call('getStay', { id })).toMatchObject({ problem: 'no_check_out', open: false });
  await checkOut(guard, site, '01-10 12:00');
  expect((await admin.call('listOnSite', site)).items).toMatchObject([{ stay_id: today.id }]);
  expect(await timesheetOf(admin, guard)).toMatchObject({ worked_min: 720 });
});

test('stays from two devices that overlap are never paid twice', async () => {
  const { admin, guard, site } = await guardedSite(server);
  const inner = await work(guard, site, '01-11 11:00', '01-11 12:00');
  const outer = await work(guard, site, '01-11 08:00', '01-11 16:00');
  await work(guard, site, '01-11 17:00', '01-11 18:00');
  expect(await admin.call('getStay', outer)).toMatchObject({ problem: 'overlap' });
  expect(await timesheetOf(admin, guard)).toMatchObject({ worked_min: 120, unsettled_min: 480 });
  await admin.call('cancelStay', { id: inner.id, reason: 'Second device' });
  expect(await timesheetOf(admin, guard)).toMatchObject({ worked_min: 540, unsettled_min: 0, to_settle: 0 });
});

test('records keep the device’s time, with flags for a late arrival, a wrong clock and a browser', async () => {
  const { guard, site } = await guardedSite(server);
  const send = (type, minutes, headers = {}) =>
    guard.call('recordAttendance', punch(site, type, minutesFromNow(minutes)), { headers });
  expect(await send('in', -15.1)).toMatchObject({
    at: minutesFromNow(-15.1),
    received_at: server.clock.now(),
    flags: ['received_late'],
  });
  expect((await send('out', -15, { 'x-device-time': minutesFromNow(2) })).flags).toEqual([]);
  expect((await send('in', -3, { 'x-device-time': minutesFromNow(-2.1) })).flags).toEqual(['clock_skew']);
  expect((await send('out', 0, { 'sec-fetch-site': 'same-origin' })).flags).toEqual(['browser']);
  expect(await attempt(guard, site, 'in', minutesFromNow(10.1))).toBe('422 clock_ahead');
  expect(await attempt(guard, site, 'in', minutesFromNow(10))).toBe('201');
});

test('a record made before the fence moved is judged by the old one, and one made after by the new', async () => {
  const { admin, guard, site } = await guardedSite(server);
  await admin.call('editSite', { id: site.id, lat: 41, radius_m: 50, selfie_required: true });
  const record = await checkIn(guard, site, minutesFromNow(-5));
  expect(record).toMatchObject({
    fence_lat: 40,
    fence_radius_m: 100,
    distance_m: 0,
    flags: ['site_changed'],
  });
  expect(await attempt(guard, site, 'out', minutesFromNow(0))).toBe('422 outside_geofence');
  const fastClock = { headers: { 'x-device-time': minutesFromNow(4) } };
  const doubtful = await guard.call('recordAttendance', punch(site, 'out', minutesFromNow(3)), fastClock);
  expect(doubtful.flags).toEqual(['clock_skew', 'site_changed']);
});

test('someone moved off a site keeps what they recorded before, and can still check out', async () => {
  const { admin, guard, site, addSite } = await guardedSite(server);
  await admin.call('editUser', { id: guard.id, site_ids: [(await addSite()).id] });
  expect((await checkIn(guard, site, minutesFromNow(-5))).flags).toEqual(['left_site']);
  expect(await attempt(guard, site, 'out', minutesFromNow(1))).toBe('201');
  expect(await attempt(guard, site, 'in', minutesFromNow(2))).toBe('404 not_found');
});

test('a selfie is kept for 90 days, and its record for good', async () => {
  const { id: orgId, admin, guard, site } = await guardedSite(server, { selfie_required: true });
  const input = punch(site, 'in', server.clock.now());
  expect(await guard.outcome('recordAttendance', input, { file: new Blob(['text']) })).toMatch(
    /not_an_image/,
  );
  const { id, selfie_path, photos } = await guard.call('recordAttendance', input, {
    file: await photoFile(),
  });
  expect(selfie_path).toBe(`${orgId}/attendance/${id}/1.jpg`);
  async function afterDays(days) {
    server.clock.advance(days * DAY_MS);
    await server.sweep('deleteOldSelfies');
    await server.jobsDone();
    const outcome = await admin.outcome('getSelfie', { id, photo_id: photos[0].id });
    return [outcome, existsSync(join(server.settings.FILES_DIR, selfie_path))];
  }
  expect(await afterDays(89)).toEqual(['200', true]);
  expect(await afterDays(1)).toEqual(['404 not_found', false]);
  expect(await admin.call('getAttendance', { id })).toMatchObject({ selfie_path: null, photos: [] });
});

test('deleting an account deletes its selfies, and leaves its open stay for a manager', async () => {
  const { admin, guard, site } = await guardedSite(server);
  const { id } = await guard.call('recordAttendance', punch(site, 'in', '01-12 08:00'), {
    file: await photoFile(),
  });
  await guard.call('deleteMe');
  expect(await admin.call('getStay', { id })).toMatchObject({
    open: false,
    problem: 'no_check_out',
    records: [{ selfie_path: null }],
  });
  await admin.call('correctStay', { id, out_at: siteTime('01-12 12:00'), reason: 'Left at noon' });
  const { items } = await admin.call('listTimesheets', {
    from: '2027-01-01',
    to: '2027-01-31',
    site_id: site.id,
  });
  expect(items).toMatchObject([{ user_id: guard.id, worked_min: 240 }]);
});
