import { HOUR_MS, MINUTE_MS, plusMs } from '@keyround/core/values/time';
import { serverForFile } from '@keyround/test/support/serverForFile';
import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';

const server = await serverForFile();
const position = { lat: 40.0002, lng: -74.0001, accuracy_m: 12 };

async function staffedSite(fields) {
  const organization = await server.organization(fields);
  const [guard, supervisor] = await Promise.all([organization.add('guard'), organization.add('supervisor')]);
  const raise = (input = {}, by = guard) => by.call('raiseAlert', { ...server.stamp(), ...input });
  return { ...organization, guard, supervisor, raise };
}

async function pushedTo({ id }) {
  await server.sweep('sendDueAlerts');
  return server.push.sends.filter(({ payload }) => payload.id === id).flatMap(({ userIds }) => userIds);
}

test('an SOS is pushed and mailed to the site’s supervisors and the admins, and to nobody else', async () => {
  const { admin, supervisor, guard, site, raise, add, addSite } = await staffedSite();
  await Promise.all([add('supervisor', { sites: [await addSite()] }), add('technician')]);
  await supervisor.call('editMe', { language: 'es' });
  const alert = await raise(position);
  expect(alert).toMatchObject({ ...position, user_id: guard.id, site_id: site.id, status: 'active' });
  expect((await pushedTo(alert)).sort()).toEqual([admin.id, supervisor.id].sort());

  const mail = await server.mailbox.take(admin.email, /SOS/);
  expect(mail.subject).toBe('SOS: Test guard needs help');
  for (const part of [
    'Harbour Tower',
    '09:00',
    '40.00020,-74.00010',
    '+1 212 555 0100',
    `/alerts/${alert.id}`,
  ])
    expect(mail.text).toContain(part);
  expect(mail.html).toMatch(/<a href="[^"]*40\.00020,-74\.00010"/);
  expect((await server.mailbox.take(supervisor.email, /SOS/)).subject).toBe('SOS: Test guard necesita ayuda');
});

test('no missing, stale or senseless detail refuses an SOS', async () => {
  const { site, raise, addSite } = await staffedSite();
  const details = [
    {},
    { site_id: null, lat: null, lng: null },
    { site_id: randomUUID() },
    { site_id: (await addSite()).id },
    { site_id: 'tower', lat: 91, lng: 0, accuracy_m: -1, located_at: 'earlier' },
    { lat: 40, at: '2031-01-01T00:00:00Z' },
  ];
  for (const each of details) expect(await raise(each)).toMatchObject({ site_id: site.id, lat: null });
});

test('with no site left, it goes to the admins alone', async () => {
  const { admin, supervisor, site, raise, addSite } = await staffedSite();
  await addSite();
  await admin.call('editSite', { id: site.id, archived: true });
  const alert = await raise({ site_id: site.id });
  expect(alert.site_id).toBeNull();
  expect(await pushedTo(alert)).toEqual([admin.id]);
  expect(await supervisor.outcome('getAlert', { id: alert.id })).toBe('404 not_found');
});

test('the first acknowledgement wins, however many come at once', async () => {
  const { admin, supervisor, guard, raise } = await staffedSite();
  const { id } = await raise();
  const replies = await Promise.all([admin, supervisor].map((each) => each.call('acknowledgeAlert', { id })));
  expect(replies[0].ack_by).toBe(replies[1].ack_by);
  const { timeline } = await admin.call('getAlert', { id });
  expect(timeline.filter(({ kind }) => kind === 'acknowledged')).toHaveLength(1);
  expect((await guard.call('getMySos')).alert).toMatchObject({
    status: 'acknowledged',
    acknowledger: replies[0].acknowledger,
  });
});

test('nobody acknowledges their own, or resolves it unseen while there is someone else to', async () => {
  const { admin, supervisor, raise } = await staffedSite();
  const { id } = await raise({}, supervisor);
  expect(await pushedTo({ id })).toEqual([admin.id]);
  expect(await supervisor.outcome('acknowledgeAlert', { id })).toBe('422 own_alert');
  expect(await supervisor.outcome('resolveAlert', { id })).toBe('422 own_alert');
  await admin.call('acknowledgeAlert', { id });
  expect(await supervisor.outcome('resolveAlert', { id })).toBe('200');
});

test('a sole manager is told that their SOS reaches nobody, and can resolve it', async () => {
  const { admin } = await server.organization();
  const { id } = await admin.call('raiseAlert', server.stamp());
  expect((await admin.call('getMySos')).has_responders).toBe(false);
  expect((await admin.call('resolveAlert', { id })).status).toBe('resolved');
});

test('a second hold updates an active alert, and reactivates an acknowledged one', async () => {
  const { supervisor, guard, raise } = await staffedSite();
  const alert = await raise();
  const { id } = alert;
  expect(await raise(position)).toMatchObject({ id, ...position });
  expect(await pushedTo(alert)).toHaveLength(2);

  await supervisor.call('acknowledgeAlert', { id });
  expect((await supervisor.call('listAlerts', { status: ['active', 'acknowledged'] })).items).toMatchObject([
    { id },
  ]);
  expect(await raise()).toMatchObject({ id, ...position, status: 'active', ack_by: null, ack_at: null });
  expect(await pushedTo(alert)).toHaveLength(4);

  const { timeline } = await supervisor.call('resolveAlert', { id, note: 'Walked them to the lobby' });
  const kinds = timeline.map(({ kind }) => kind).filter((kind) => kind !== 'sent');
  expect(kinds).toEqual(['raised', 'raised_again', 'acknowledged', 'raised_again', 'resolved']);
  expect(timeline.at(-1)).toMatchObject({ user_name: 'Test supervisor', note: 'Walked them to the lobby' });
  const next = await raise();
  expect(next.id).not.toBe(id);
  expect((await guard.call('getMySos')).alert.id).toBe(next.id);
});

test('sixty holds at once are all accepted, as one alert', async () => {
  const { admin, raise } = await staffedSite();
  await Promise.all(Array.from({ length: 60 }, () => raise()));
  expect((await admin.call('listAlerts')).items).toHaveLength(1);
});

test('a hold that is replayed after its acknowledgement does not ring again', async () => {
  const { supervisor, raise } = await staffedSite();
  const hold = server.stamp();
  await supervisor.call('acknowledgeAlert', { id: (await raise(hold)).id });
  expect((await raise(hold)).status).toBe('acknowledged');
});

test('the last known fix goes with its age, a fresh one follows, and an older one never replaces it', async () => {
  const { guard, supervisor, raise } = await staffedSite();
  const located_at = plusMs(server.clock.now(), -20 * MINUTE_MS);
  const alert = await raise({ lat: 41, lng: -73, located_at });
  expect(alert.located_at).toBe(located_at);
  await guard.call('locateSos', { ...server.stamp(), ...position });
  expect(await raise({ lat: 41, lng: -73, located_at })).toMatchObject({ ...position, located_at: alert.at });

  await supervisor.call('resolveAlert', { id: alert.id });
  await guard.call('locateSos', { ...server.stamp(), lat: 1, lng: 1 });
  expect(await supervisor.call('getAlert', { id: alert.id })).toMatchObject(position);
});

test('a phone whose clock is wrong keeps its own time, but the ages shown are true', async () => {
  const { guard } = await staffedSite();
  const at = plusMs(server.clock.now(), -3 * HOUR_MS);
  const headers = { 'x-device-time': plusMs(at, MINUTE_MS) };
  const alert = await guard.call('raiseAlert', { ...server.stamp(), ...position, at }, { headers });
  const truly = plusMs(server.clock.now(), -MINUTE_MS);
  expect(alert).toMatchObject({ at, raised_at: truly, located_at: truly });
});

test('“I’m safe” leaves the alert active, and a later hold takes it back', async () => {
  const { guard, raise } = await staffedSite();
  await raise();
  const earlier = server.stamp();
  expect((await guard.call('reportSafe', server.stamp())).alert).toMatchObject({
    status: 'active',
    safe_at: server.clock.now(),
  });
  server.clock.advance(1000);
  expect((await raise()).safe_at).toBeNull();
  expect((await guard.call('reportSafe', earlier)).alert.safe_at).toBeNull();
});

test('a manager with an SOS of their own is mailed about another, but their phone is not rung', async () => {
  const { admin, supervisor, raise } = await staffedSite();
  await raise({}, supervisor);
  expect(await pushedTo(await raise())).toEqual([admin.id]);
  await server.mailbox.take(supervisor.email, /Test guard needs help/);
});

test('the numbers to call are the duty phone, then the site’s supervisors, then the admins', async () => {
  const { guard, site, add, addSite } = await staffedSite({ duty_phone: '555 0110' });
  await add('supervisor', { sites: [await addSite()], name: 'Elsewhere' });
  expect((await guard.call('getMySos')).contacts).toMatchObject([
    { site_id: site.id, name: null, phone: '555 0110' },
    { site_id: site.id, name: 'Test supervisor' },
    { site_id: null, name: 'Test admin' },
  ]);
});

test('a drill is marked, records who was reached by which way, and closes by itself', async () => {
  const { admin, supervisor, site, raise } = await staffedSite();
  const { id } = await admin.call('startDrill', { site_id: site.id });
  await server.sweep('sendDueAlerts');
  expect((await server.mailbox.take(supervisor.email, /SOS/)).subject).toMatch(/^Drill/);
  const shownAt = server.clock.advance(1500);
  await supervisor.call('markAlertShown', { id });
  server.clock.advance(1500);
  await supervisor.call('markAlertShown', { id });
  const { reaches } = await admin.call('getAlert', { id });
  const theirs = reaches.filter(({ user_id }) => user_id === supervisor.id);
  expect(theirs.map(({ way }) => way)).toEqual(['screen', 'push', 'mail']);
  expect(Date.parse(theirs[0].reached_at)).toBe(Date.parse(shownAt));

  const real = await raise({}, admin);
  expect(real).toMatchObject({ drill: false });
  server.clock.advance(10 * MINUTE_MS);
  await server.sweep('closeOldDrills');
  expect((await admin.call('listAlerts', { status: 'active' })).items).toMatchObject([{ id: real.id }]);
});

test('readiness names the sites with no supervisor or number, and that locked phones are out of reach', async () => {
  const { admin, addSite } = await staffedSite();
  await addSite();
  expect(await admin.call('getSosReadiness')).toMatchObject({
    push_gateway: false,
    has_emergency_phone: false,
    sites: [
      { name: 'Harbour Tower', has_supervisor: true, has_phone: true },
      { name: 'Mill Yard', has_supervisor: false, has_phone: false },
    ],
  });
});

test('the SOS of someone who has given no name yet still says who they are', async () => {
  const { guard, supervisor, raise } = await staffedSite();
  await server.db.updateTable('users').set({ name: '' }).where('id', '=', guard.id).execute();
  await raise();
  expect((await server.mailbox.take(supervisor.email)).subject).toBe(`SOS: ${guard.email} needs help`);
});
