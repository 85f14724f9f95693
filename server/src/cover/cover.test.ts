import { addShift, checkIn, putOnShift, siteTime } from '@keyround/test/support/attendance';
import { addOrder } from '@keyround/test/support/maintenance';
import { noticesOf } from '@keyround/test/support/notices';
import { addRoute } from '@keyround/test/support/patrols';
import { sendRequest } from '@keyround/test/support/requests';
import { serverForFile } from '@keyround/test/support/serverForFile';
import { expect, test } from 'vitest';

const server = await serverForFile();

const gapsOf = async (manager) => (await manager.call('listShiftGaps')).items;
const needsOf = async (manager) =>
  (await manager.call('getNeeds')).needs.filter(({ kind }) => kind === 'no_shows' || kind === 'leave_gaps');
const sweepAt = (time) => {
  server.clock.set(siteTime(time));
  return server.sweep('noticeGaps');
};
const sendOnLeave = (manager, person, from, to = from) =>
  manager.call('recordLeave', { user_id: person.id, kind: 'sick', from: `2027-${from}`, to: `2027-${to}` });

/** It is 09:00, and Nadia's shift is still to come. */
async function rostered(role = 'guard', hours = '10:00-18:00') {
  const place = await server.organization();
  const [supervisor, absent, relief] = await Promise.all([
    place.add('supervisor', { name: 'Sofía' }),
    place.add(role, { name: 'Nadia' }),
    place.add(role, { name: 'Amara' }),
  ]);
  const shift = await addShift(supervisor, place.site, hours);
  const { id } = await putOnShift(supervisor, shift, absent);
  const cover = (fields = {}) => ({ id, user_id: relief.id, start_time: '11:00', ...fields });
  return { ...place, supervisor, absent, relief, shift, id, cover };
}

test('once the grace time is over, the site’s managers get one notice that names the rounds at risk', async () => {
  const place = await rostered();
  const { supervisor, id } = place;
  const distant = await place.add('supervisor', { sites: [await place.addSite()] });
  await addRoute(place, { times: ['09:30', '11:00', '15:00', '18:00'] });
  await sweepAt('01-12 10:10');
  expect([await noticesOf(supervisor), await needsOf(supervisor)]).toEqual([[], []]);

  await Promise.all([sweepAt('01-12 10:10:01'), server.sweep('noticeGaps')]);
  await sweepAt('01-12 10:12');
  await sendOnLeave(supervisor, place.absent, '01-12');
  expect(await noticesOf(supervisor)).toMatchObject([
    {
      opens: { type: 'shift_gap', id },
      body: expect.stringMatching(
        /^Nadia has not checked in for Day shift at Harbour Tower, .*10:00–18:00\. Rounds at risk: Perimeter round 11:00, 15:00\.$/,
      ),
    },
  ]);
  expect(await noticesOf(distant)).toEqual([]);
});

test('a gap stays in "Needs you" until it is dismissed, even after its shift', async () => {
  const { supervisor, id, cover } = await rostered();
  await sweepAt('01-12 10:11');
  await sweepAt('01-14 08:00');
  expect(await needsOf(supervisor)).toMatchObject([{ kind: 'no_shows', count: 1, id, title: 'Nadia' }]);
  expect(await supervisor.outcome('coverShift', cover())).toBe('409 shift_over');
  expect(await supervisor.call('dismissShiftGaps', { ids: [id] })).toEqual({ dismissed: 1 });
  expect(await needsOf(supervisor)).toEqual([]);
  expect(await supervisor.call('getShiftGap', { id })).toMatchObject({
    status: 'dismissed',
    settled_by_name: 'Sofía',
  });
});

test('a gap, claim or request that one manager has settled is no longer unread for another', async () => {
  const { admin, supervisor, relief, site, id } = await rostered();
  const unread = async () =>
    (await supervisor.call('listNotices', { unread: true })).items.map(({ kind }) => kind);
  await sweepAt('01-12 10:11');
  const times = { in_at: siteTime('01-12 06:00'), out_at: siteTime('01-12 08:00') };
  const claim = await relief.call('claimTime', { ...times, site_id: site.id, reason: 'Flat battery' });
  const request = await sendRequest(admin, site);
  expect(await unread()).toEqual(['request_new', 'correction_claimed', 'no_show']);

  await admin.call('dismissShiftGaps', { ids: [id] });
  expect(await unread()).toEqual(['request_new', 'correction_claimed']);
  await admin.call('approveClaim', { id: claim.id });
  await admin.call('convertRequest', { id: request.id });
  expect(await unread()).toEqual([]);
  expect(await noticesOf(supervisor)).toHaveLength(3);
});

test('candidates have the role, no leave and no clash, and come by site and then by hours that week', async () => {
  const { admin, supervisor, site, add, addSite, relief, shift, id } = await rostered();
  const yard = await addSite();
  const [rested, , onLeave, clashing, left] = await Promise.all([
    add('guard', { name: 'Zed' }),
    add('guard', { name: 'Aaron', sites: [yard] }),
    add('guard'),
    add('guard'),
    add('guard'),
    add('technician'),
  ]);
  await sendOnLeave(admin, onLeave, '01-12');
  await admin.call('editUser', { id: left.id, active: false });
  await putOnShift(admin, await addShift(admin, yard, '17:00-23:00'), clashing);
  await putOnShift(admin, await addShift(admin, site, '06:00-10:00'), rested);
  for (const day of ['01-10', '01-18']) await putOnShift(admin, shift, rested, day);
  for (const day of ['01-11', '01-17']) await putOnShift(admin, shift, relief, day);

  await sweepAt('01-12 10:11');
  const first = await admin.call('listCoverCandidates', { id, limit: 1 });
  const rest = await admin.call('listCoverCandidates', { id, cursor: first.next_cursor });
  expect([...first.items, ...rest.items]).toMatchObject([
    { name: 'Zed', belongs: true, week_min: 240 },
    { name: 'Amara', belongs: true, week_min: 960 },
    { name: 'Aaron', belongs: false, week_min: 0 },
  ]);
  expect((await supervisor.call('listCoverCandidates', { id })).items).toHaveLength(2);
  for (const { id: user_id } of [onLeave, clashing])
    expect(await admin.outcome('coverShift', { id, user_id, start_time: '11:00' })).toBe(
      '409 not_free_to_cover',
    );
  expect((await admin.call('listRosterEntries', { user_id: onLeave.id })).items).toEqual([]);
});

test('an urgent order is at risk, however far off its due date', async () => {
  const place = await rostered('technician');
  const flood = { title: 'Flood', priority: 'urgent', due_date: '2027-01-20' };
  await addOrder(place, { ...flood, assignee_id: place.absent.id });
  await sweepAt('01-12 10:30');
  expect((await noticesOf(place.supervisor))[0].body).toMatch(/Work at risk: #1001 Flood\.$/);
});

test('one step rosters the cover from the agreed time, moves the orders at risk and tells them', async () => {
  const place = await rostered('technician');
  const { admin, supervisor, absent, relief, site, id, cover } = place;
  const order = (title, fields = {}) => addOrder(place, { title, assignee_id: absent.id, ...fields });
  await order('Lift stuck', { due_date: '2027-01-12' });
  await order('Tap drips');
  await order('Can wait', { due_date: '2027-01-20' });
  await order('Elsewhere', { site_id: (await place.addSite()).id });
  await sweepAt('01-12 10:30');
  expect((await noticesOf(supervisor))[0].body).toMatch(
    /18:00\. Work at risk: #1001 Lift stuck; #1002 Tap drips\.$/,
  );

  const refusal = (fields) => supervisor.outcome('coverShift', cover(fields));
  expect(await refusal({ start_time: '10:00' })).toBe('422 start_passed');
  expect(await refusal({ start_time: '18:00' })).toBe('422 start_outside_shift');
  expect(await refusal({ user_id: admin.id })).toBe('422 person_in_other_role');
  expect(await refusal({ user_id: absent.id })).toBe('409 not_free_to_cover');

  expect(await supervisor.call('coverShift', cover())).toMatchObject({
    status: 'filled',
    cover: { user_name: 'Amara', starts_at: siteTime('01-12 11:00') },
  });
  expect(await needsOf(supervisor)).toEqual([]);
  expect((await noticesOf(relief)).map(({ body }) => body).sort()).toEqual([
    '#1001 Lift stuck',
    '#1002 Tap drips',
    expect.stringMatching(/^Day shift at Harbour Tower, .*11:00–18:00$/),
  ]);
  expect((await absent.call('listWorkOrders')).items).toHaveLength(2);
  await sweepAt('01-12 11:05');
  expect(await checkIn(relief, site, '01-12 11:05')).toMatchObject({ status: 'on_time' });
  expect(await supervisor.call('dismissShiftGaps', { ids: [id] })).toEqual({ dismissed: 0 });
});

test('of two managers who fill a night at once, one does', async () => {
  const { admin, supervisor, add, cover, id } = await rostered('guard', '22:00-06:00');
  const other = await add('guard');
  await sweepAt('01-12 23:50');
  const outcomes = await Promise.all([
    admin.outcome('coverShift', cover({ start_time: '00:30' })),
    supervisor.outcome('coverShift', cover({ start_time: '00:30', user_id: other.id })),
  ]);
  expect(outcomes.sort()).toEqual(['200', '409 already_covered']);
  expect((await admin.call('listRosterEntries')).items).toMatchObject([
    { id },
    { date: '2027-01-12', starts_at: siteTime('01-13 00:30'), ends_at: siteTime('01-13 06:00') },
  ]);
});

test('a check-in that syncs late withdraws the notice', async () => {
  const { supervisor, absent, site, id, cover } = await rostered();
  await sweepAt('01-12 10:30');
  await checkIn(absent, site, '01-12 09:58');
  await sweepAt('01-12 10:31');
  expect([await noticesOf(supervisor), await needsOf(supervisor)]).toEqual([[], []]);
  expect(await supervisor.call('getShiftGap', { id })).toMatchObject({
    status: 'withdrawn',
    arrived_at: siteTime('01-12 09:58'),
  });
  expect(await supervisor.outcome('coverShift', cover())).toBe('409 cover_not_needed');
});

test('a claimed check-in withdraws it until the claim is rejected', async () => {
  const { supervisor, absent, site } = await rostered();
  await sweepAt('01-12 10:30');
  const claim = await absent.call('claimTime', {
    site_id: site.id,
    in_at: siteTime('01-12 10:00'),
    reason: 'No GPS',
  });
  expect(await gapsOf(supervisor)).toEqual([]);
  await supervisor.call('rejectClaim', { id: claim.id, reason: 'Not here' });
  await sweepAt('01-12 10:31');
  expect(await gapsOf(supervisor)).toHaveLength(1);
  expect((await noticesOf(supervisor)).map(({ kind }) => kind)).toEqual(['no_show', 'correction_claimed']);
});

test('if the person turns up after cover was found, the cover stays and the managers hear of it', async () => {
  const { supervisor, absent, relief, site, cover } = await rostered();
  await sweepAt('01-12 10:30');
  await supervisor.call('coverShift', cover());
  await checkIn(absent, site, '01-12 09:58');
  expect(await noticesOf(supervisor)).toMatchObject([{ kind: 'cover_spare' }]);
  expect((await relief.call('listRosterEntries')).items).toHaveLength(1);
});

test('taking the cover off the roster opens the gap again, and removing the shift closes it', async () => {
  const { supervisor, id, cover } = await rostered();
  await sweepAt('01-12 10:30');
  const filled = await supervisor.call('coverShift', cover());
  await supervisor.call('removeRosterEntry', { id: filled.cover.id });
  await sweepAt('01-12 10:31');
  expect(await gapsOf(supervisor)).toMatchObject([{ id, status: 'open' }]);
  expect(await noticesOf(supervisor)).toHaveLength(1);
  await supervisor.call('removeRosterEntry', { id });
  expect([await noticesOf(supervisor), await gapsOf(supervisor)]).toEqual([[], []]);
});

test('leave makes one notice for all its shifts, with rounds that have no run yet, until it is taken back', async () => {
  const place = await rostered();
  const { supervisor, absent, shift } = place;
  await addRoute(place, { times: ['10:00', '18:00'] });
  for (const day of ['01-11', '01-20', '01-21']) await putOnShift(supervisor, shift, absent, day);
  await sendOnLeave(supervisor, absent, '01-11');
  const leave = await sendOnLeave(supervisor, absent, '01-19', '01-22');
  expect(await noticesOf(supervisor)).toMatchObject([
    { body: expect.stringMatching(/20 Jan.*, and 1 more\. Rounds at risk: Perimeter round 10:00\.$/) },
  ]);
  expect(await needsOf(supervisor)).toMatchObject([{ kind: 'leave_gaps', count: 2 }]);
  await supervisor.call('dismissShiftGaps', { ids: [(await gapsOf(supervisor))[0].id] });

  await supervisor.call('removeLeave', { id: leave.id });
  expect([await noticesOf(supervisor), await gapsOf(supervisor)]).toEqual([[], []]);
  await sendOnLeave(supervisor, absent, '01-20');
  expect(await gapsOf(supervisor)).toMatchObject([{ date: '2027-01-20', reason: 'leave' }]);
});

test('leave that is moved frees its old days, opens its new ones and keeps what was settled', async () => {
  const { supervisor, absent, relief, shift } = await rostered();
  for (const day of ['01-19', '01-20', '01-21']) await putOnShift(supervisor, shift, absent, day);
  const { id } = await sendOnLeave(supervisor, absent, '01-19', '01-20');
  const settled = (await gapsOf(supervisor)).find(({ date }) => date === '2027-01-20');
  await supervisor.call('dismissShiftGaps', { ids: [settled.id] });

  const moved = { id, from: '2027-01-20', to: '2027-01-21' };
  await supervisor.call('editLeave', moved);
  expect(await gapsOf(supervisor)).toMatchObject([{ date: '2027-01-21' }]);
  await sendOnLeave(supervisor, relief, '01-20');
  expect((await supervisor.call('listLeaves', { q: 'nad' })).items).toMatchObject([
    { ...moved, kind: 'sick' },
  ]);

  await sendOnLeave(supervisor, absent, '01-25');
  expect(await supervisor.outcome('editLeave', { id, to: '2027-01-25' })).toBe('409 leave_overlaps');
  expect(await supervisor.outcome('editLeave', { id, to: '2027-01-19' })).toMatch(/^4\d\d range_/);
});

test('before leave that is days away, only the work that falls due in it is at risk', async () => {
  const place = await rostered('technician');
  const { supervisor, absent, relief, shift } = place;
  const { id } = await putOnShift(supervisor, shift, absent, '01-20');
  for (const due_date of [undefined, '2027-01-12', '2027-01-20', '2027-01-21'])
    await addOrder(place, { assignee_id: absent.id, due_date });
  await sendOnLeave(supervisor, absent, '01-20');
  expect((await supervisor.call('getShiftGap', { id })).orders).toMatchObject([{ due_date: '2027-01-20' }]);
  await supervisor.call('coverShift', { id, user_id: relief.id, start_time: '10:00', move_orders: false });
  expect((await relief.call('listWorkOrders')).items).toEqual([]);
});

test('cover from the shift’s own start is not copied to next week, and a successor does not double it', async () => {
  const { admin, absent, relief, site, add, cover } = await rostered();
  await sendOnLeave(admin, absent, '01-12');
  await admin.call('coverShift', cover({ start_time: '10:00' }));
  const peopleOn = async (date) =>
    (await admin.call('listRosterEntries', { date })).items.map(({ user_id }) => user_id);
  await admin.call('copyRosterWeek', { site_id: site.id, from: '2027-01-11' });
  expect(await peopleOn('2027-01-19')).toEqual([absent.id]);
  await admin.call('editUser', { id: absent.id, active: false, successor_id: (await add('guard')).id });
  expect(await peopleOn('2027-01-12')).toEqual([relief.id]);
});
