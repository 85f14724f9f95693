import { DAY_MS, MINUTE_MS } from '@keyround/core/values/time';
import { addShift, putOnShift } from '@keyround/test/support/attendance';
import { reportIncident } from '@keyround/test/support/incidents';
import { addOrder, addPart, addStartedOrder } from '@keyround/test/support/maintenance';
import { noticesOf } from '@keyround/test/support/notices';
import { addRoute, northOf, startWalk } from '@keyround/test/support/patrols';
import { staffedWith } from '@keyround/test/support/people';
import { serverForFile } from '@keyround/test/support/serverForFile';
import { expect, test } from 'vitest';

const server = await serverForFile();

const kindsOf = async (person) => (await noticesOf(person)).map(({ kind }) => kind).reverse();
const unreadOf = async (person) => (await person.call('getMyInbox')).unread;

async function pushesTo({ id }) {
  await server.jobsDone();
  return server.push.sends.filter(({ userIds }) => userIds.includes(id)).map(({ payload }) => payload);
}

test('assigned work is in the inbox, in the language asked for, is pushed, and opens its order', async () => {
  const place = await staffedWith(server, 'technician');
  const { id, number } = await addOrder(place, { assignee_id: place.technician.id });
  const notice = {
    title: 'Work assigned to you',
    body: `#${number} Dock door sticks`,
    opens: { type: 'work_order', id },
  };
  expect(await noticesOf(place.technician)).toMatchObject([{ ...notice, read_at: null }]);
  expect(await pushesTo(place.technician)).toMatchObject([{ ...notice, urgent: false }]);
  const [spanish] = await noticesOf(place.technician, { headers: { 'accept-language': 'es' } });
  expect(spanish.title).toBe('Tienes un trabajo nuevo');
  expect(await noticesOf(place.admin)).toEqual([]);
});

test('a comment reaches the other side, and reading is by record or all at once, and one’s own', async () => {
  const place = await staffedWith(server, 'technician');
  const { admin, technician } = place;
  const { id } = await addOrder(place, { assignee_id: technician.id });
  await addOrder(place, { assignee_id: technician.id });
  await admin.call('commentOnWorkOrder', { id, note: 'Key is at the desk' });
  await technician.call('commentOnWorkOrder', { id, note: 'On my way' });
  expect((await noticesOf(admin)).map(({ body }) => body)).toEqual([expect.stringContaining('“On my way”')]);

  expect(await unreadOf(technician)).toBe(3);
  expect((await technician.call('markNoticesRead', { record_id: id })).unread).toBe(1);
  expect((await technician.call('listNotices', { unread: true })).items).toHaveLength(1);
  await technician.call('markNoticesRead');
  expect([await unreadOf(technician), await unreadOf(admin)]).toEqual([0, 1]);
});

test('work done offline on an order that was cancelled meanwhile is told to the supervisor', async () => {
  const place = await staffedWith(server, 'technician', 'supervisor');
  const { id } = await addStartedOrder(place, place.technician);
  const offline = server.stamp();
  server.clock.advance(MINUTE_MS);
  await place.admin.call('setWorkOrderStatus', { id, status: 'cancelled', note: 'Not needed' });
  await place.technician.call('logHours', { ...offline, id, hours: 1 });
  expect(await kindsOf(place.supervisor)).toEqual(['work_after_cancel']);
  expect(await kindsOf(place.technician)).toEqual(['work_assigned', 'work_cancelled']);
});

test('low stock is told to the managers once, as it goes under the minimum', async () => {
  const place = await staffedWith(server, 'supervisor');
  const { id } = await addPart(place, { qty: 5, min_qty: 4 });
  for (const delta of [-1, -0.5, -1]) await place.admin.call('adjustStock', { id, delta, reason: 'Count' });
  expect(await noticesOf(place.supervisor)).toMatchObject([
    { body: 'Roller bearing: 3.5 pcs left, under the minimum of 4.', opens: { type: 'part', id } },
  ]);
});

test('a copied week is one notice, and rostering the past is none', async () => {
  const { admin, guard, site } = await staffedWith(server, 'guard');
  const shift = await addShift(admin, site);
  for (const day of ['01-06', '01-07', '01-08']) await putOnShift(admin, shift, guard, day);
  await admin.call('copyRosterWeek', { site_id: site.id, from: '2027-01-04' });
  expect(await noticesOf(guard)).toMatchObject([
    { body: expect.stringMatching(/^Day shift at Harbour Tower, Wed,? 13 Jan, 08:00–16:00, and 2 more$/) },
  ]);
});

test('a claim goes to the managers, and their decision to the person', async () => {
  const { supervisor, guard, site } = await staffedWith(server, 'guard', 'supervisor');
  const { id, stay_id } = await guard.call('claimTime', {
    site_id: site.id,
    in_at: server.clock.now(),
    reason: 'No GPS',
  });
  await supervisor.call('rejectClaim', { id, reason: 'Not seen' });
  const opens = { type: 'attendance', id: stay_id };
  expect(await noticesOf(supervisor)).toMatchObject([{ body: 'Test guard: “No GPS”', opens }]);
  expect(await noticesOf(guard)).toMatchObject([
    { kind: 'correction_rejected', body: 'Decided by Test supervisor. “Not seen”', opens },
  ]);
});

test('suspect, overrun and missed patrols reach the site’s managers, and only the overrun is mailed', async () => {
  const place = await staffedWith(server, 'guard', 'supervisor');
  const elsewhere = await place.add('supervisor', { sites: [await place.addSite()] });
  const { route, checkpoints } = await addRoute(place, { times: ['10:00'] });
  const walk = await startWalk(place.guard, route, server.clock.now());
  await walk.scan(checkpoints[0], server.clock.advance(MINUTE_MS), {
    ...northOf(place.site, 900),
    accuracy_m: 5,
  });
  for (const minutes of [40, 60]) {
    server.clock.advance(minutes * MINUTE_MS);
    await server.sweep('sweepRuns');
  }
  expect(await kindsOf(place.supervisor)).toEqual(['patrol_suspect', 'patrol_overrun', 'patrol_missed']);
  expect([await kindsOf(elsewhere), await kindsOf(place.guard)]).toEqual([[], []]);
  await server.jobsDone();
  const mails = server.mailbox.mails.filter(
    ({ to, subject }) => to === place.supervisor.email && /patrol/i.test(subject),
  );
  expect(mails.map(({ text }) => text)).toEqual([expect.stringContaining('Last checkpoint: A, 09:01.')]);
});

test('a muted kind arrives read and is not pushed, and what concerns safety cannot be muted', async () => {
  const { admin, guard, site } = await staffedWith(server, 'guard');
  await admin.call('muteNotices', { kind: 'incident_high', muted: true });
  for (const kind of ['incident_critical', 'patrol_overrun'])
    expect(await admin.outcome('muteNotices', { kind, muted: true })).toBe('422 never_muted');
  for (const severity of ['high', 'critical']) await reportIncident(server, guard, site, { severity });
  expect(await kindsOf(admin)).toEqual(['incident_high', 'incident_critical']);
  expect(await pushesTo(admin)).toMatchObject([{ title: 'Critical incident' }]);

  await admin.call('muteNotices', { kind: 'incident_high', muted: false });
  await reportIncident(server, guard, site, { severity: 'high' });
  expect(await unreadOf(admin)).toBe(2);
});

test('nothing is pushed to someone whose SOS is open, since their phone must make no sound', async () => {
  const place = await staffedWith(server, 'technician');
  await place.technician.call('raiseAlert', server.stamp());
  await addOrder(place, { assignee_id: place.technician.id });
  expect([await unreadOf(place.technician), await pushesTo(place.technician)]).toEqual([1, []]);
});

test('notices go out of sight with the role or site that they came by, and go for good after 90 days', async () => {
  const { admin, guard, site, add, addSite } = await staffedWith(server, 'guard');
  const [demoted, moved, yard] = await Promise.all([add('supervisor'), add('supervisor'), addSite()]);
  await reportIncident(server, guard, site, { severity: 'high' });
  await admin.call('editUser', { id: demoted.id, role: 'guard' });
  await admin.call('editUser', { id: moved.id, site_ids: [yard.id] });
  expect(await Promise.all([demoted, moved, admin].map(unreadOf))).toEqual([0, 0, 1]);
  server.clock.advance(60 * DAY_MS);
  await server.sweep('forgetOldNotices');
  expect(await unreadOf(admin)).toBe(1);
  server.clock.advance(31 * DAY_MS);
  await server.sweep('forgetOldNotices');
  expect(await unreadOf(admin)).toBe(0);
});
