import { addAsset } from '@keyround/test/support/assets';
import { addShift, checkIn, checkOut, putOnShift, siteTime } from '@keyround/test/support/attendance';
import { addOrder, addStartedOrder, finishOrder } from '@keyround/test/support/maintenance';
import { noticesOf } from '@keyround/test/support/notices';
import { addRoute, startWalk } from '@keyround/test/support/patrols';
import { serverForFile } from '@keyround/test/support/serverForFile';
import { expect, test } from 'vitest';

const server = await serverForFile();
const at = (time) => siteTime(`01-12 ${time}`);
const namesOf = (people) => people.map(({ name }) => name);

async function morning() {
  const place = await server.organization();
  const [supervisor, guard, technician] = await Promise.all([
    place.add('supervisor', { name: 'Sofía' }),
    place.add('guard', { name: 'Nadia' }),
    place.add('technician', { name: 'Tomasz' }),
  ]);
  await Promise.all([guard, technician].map((person) => checkIn(person, place.site, '01-12 08:00')));
  return { ...place, supervisor, guard, technician };
}

test('the roll call has each person’s latest checkpoint or job of this visit', async () => {
  const place = await morning();
  const { supervisor, guard, technician, site } = place;
  const sightings = async () =>
    (await supervisor.call('listOnSite', site)).items.map((each) => each.last_seen);
  const { route, checkpoints } = await addRoute(place);
  const earlier = await startWalk(guard, route, at('07:00'));
  await earlier.scan(checkpoints[2], at('07:05'));
  await addStartedOrder({ ...place, site: await place.addSite() }, technician);
  await addOrder(place, { assignee_id: technician.id });
  expect(await sightings()).toEqual([null, null]);

  const walk = await startWalk(guard, route, at('08:30'));
  await walk.scan(checkpoints[1], at('08:40'));
  await walk.scan(checkpoints[0], at('08:35'));
  const pump = await addAsset(place, { location: 'Plant room, B2' });
  const leak = await addStartedOrder(place, technician, { title: 'Pump leaks', asset_id: pump.id });
  server.clock.set(at('09:05'));
  await addStartedOrder(place, technician, { title: 'Lamp out' });
  expect(await sightings()).toEqual([
    { kind: 'checkpoint', name: 'B', location: '', at: at('08:40') },
    { kind: 'job', name: 'Lamp out', location: '', at: at('09:05') },
  ]);
  server.clock.set(at('09:10'));
  await finishOrder(technician, leak);
  expect((await sightings())[1]).toMatchObject({ location: 'Plant room, B2', at: at('09:10') });
});

test('managers who start at once share one evacuation, and the others are told once', async () => {
  const { admin, supervisor, site, add } = await morning();
  const third = await add('supervisor');
  const starts = await Promise.all(
    [admin, supervisor].map((manager) => manager.send('startEvacuation', { site_id: site.id })),
  );
  expect(starts.map(({ status }) => status).sort()).toEqual([200, 201]);
  expect(starts[0].body.id).toBe(starts[1].body.id);
  expect(await noticesOf(third)).toMatchObject([
    { kind: 'evacuation_started', opens: { type: 'evacuation', id: starts[0].body.id } },
  ]);
  expect((await third.call('getMyEvacuations')).evacuations).toMatchObject([{ people: { length: 2 } }]);
});

test('the roll has whoever may be inside, gains late check-ins and loses nobody', async () => {
  const place = await morning();
  const { admin, guard, site, add } = place;
  const [walker, rostered, onLeave, offline] = await Promise.all(
    ['Walker', 'Rostered', 'Away', 'Offline'].map((name) => add('guard', { name })),
  );
  const shift = await addShift(admin, site);
  await Promise.all([rostered, onLeave].map((person) => putOnShift(admin, shift, person)));
  await admin.call('recordLeave', {
    user_id: onLeave.id,
    kind: 'sick',
    from: '2027-01-12',
    to: '2027-01-12',
  });
  await startWalk(walker, (await addRoute(place)).route, at('08:55'));
  const { id } = await admin.call('startEvacuation', { site_id: site.id });

  server.clock.set(at('09:04'));
  await checkIn(offline, site, '01-12 08:10');
  await checkIn(rostered, site, '01-12 08:02');
  await checkOut(guard, site, '01-12 09:03');
  expect((await admin.call('getEvacuation', { id })).people).toMatchObject([
    { name: 'Nadia', left_at: at('09:03'), accounted_for: false },
    { name: 'Offline', since: at('08:10'), accounted_for: false },
    { name: 'Rostered', since: at('08:02') },
    { name: 'Tomasz', left_at: null },
    { name: 'Walker', since: null },
  ]);
  const tick = (person) => admin.outcome('markEvacuee', { id, user_id: person.id, accounted_for: true });
  expect([await tick(offline), await tick(onLeave)]).toEqual(['200', '404 not_found']);
});

test('of two managers’ marks the later one stands, by the server’s clock', async () => {
  const { admin, supervisor, guard, site } = await morning();
  const { id } = await admin.call('startEvacuation', { site_id: site.id });
  server.clock.set(at('09:10'));
  const mark = async (manager, accounted_for, time, deviceTime = '09:10') => {
    const input = { id, user_id: guard.id, accounted_for, at: at(time) };
    return (await manager.call('markEvacuee', input, { headers: { 'x-device-time': at(deviceTime) } }))
      .people[0];
  };
  await mark(admin, false, '09:05');
  expect(await mark(supervisor, true, '09:02')).toMatchObject({ accounted_for: false });
  expect(await mark(supervisor, true, '08:08', '08:10')).toMatchObject({
    accounted_for: true,
    marked_by_name: 'Sofía',
    marked_at: at('09:08'),
  });
});

test('a manager can take back their own tick, even if their clock has since gone back', async () => {
  const { admin, guard, site } = await morning();
  const { id } = await admin.call('startEvacuation', { site_id: site.id });
  server.clock.set(at('09:10'));
  const mark = (accounted_for, time) =>
    admin.call('markEvacuee', { id, user_id: guard.id, accounted_for, at: at(time) });
  await mark(true, '09:05');
  expect((await mark(false, '09:04')).people[0]).toMatchObject({ accounted_for: false });
});

test('the result is kept as it ended, but for ticks that were still on a phone', async () => {
  const place = await morning();
  const { admin, supervisor, guard, technician, site } = place;
  const order = await addStartedOrder(place, technician);
  const { id } = await admin.call('startEvacuation', { site_id: site.id });
  await admin.call('markEvacuee', { id, user_id: guard.id, accounted_for: true });
  server.clock.set(at('09:06'));
  const result = await admin.call('endEvacuation', { id, note: 'Drill' });
  expect(result.people[1]).toMatchObject({ accounted_for: false, last_seen: { name: order.title } });

  server.clock.set(at('09:12'));
  await finishOrder(technician, order);
  await checkOut(technician, site, '01-12 09:11');
  await checkIn(supervisor, site, '01-12 09:10');
  expect(await supervisor.call('getEvacuation', { id })).toEqual(result);
  expect(await supervisor.outcome('endEvacuation', { id })).toBe('409 evacuation_ended');
  expect(await supervisor.call('getMyEvacuations')).toEqual({ evacuations: [] });

  const tick = (time) =>
    supervisor.outcome('markEvacuee', { id, user_id: technician.id, accounted_for: true, at: at(time) });
  expect([await tick('09:07'), await tick('09:04')]).toEqual(['409 evacuation_ended', '200']);
  expect((await admin.call('listEvacuations')).items).toMatchObject([
    { id, headcount: 2, accounted_for: 2, note: 'Drill', ended_at: at('09:06') },
  ]);
  expect(await admin.outcome('startEvacuation', { site_id: site.id })).toBe('201');
});

test('assignees come on site first and on leave last, with the open work that the caller may see', async () => {
  const place = await morning();
  const { admin, supervisor, technician, site, add, addSite } = place;
  const yard = await addSite();
  const [away, elsewhere] = await Promise.all([
    add('technician', { name: 'Ana' }),
    add('technician', { name: 'Zoe', sites: [site, yard] }),
    add('technician', { name: 'Stranger', sites: [yard] }),
  ]);
  await checkIn(elsewhere, yard, '01-12 08:00');
  await admin.call('recordLeave', {
    user_id: away.id,
    kind: 'holiday',
    from: '2027-01-11',
    to: '2027-01-15',
  });
  await addOrder(place, { assignee_id: technician.id });
  await addOrder({ admin, site: yard }, { assignee_id: technician.id });
  await finishOrder(technician, await addStartedOrder(place, technician));

  const first = await supervisor.call('listAssignees', { site_id: site.id, limit: 2 });
  const rest = await supervisor.call('listAssignees', { site_id: site.id, cursor: first.next_cursor });
  expect([...first.items, ...rest.items]).toMatchObject([
    { name: 'Tomasz', on_site: true, open_orders: 1, on_leave_until: null },
    { name: 'Zoe', on_site: false, open_orders: 0 },
    { name: 'Sofía' },
    { name: 'Test admin' },
    { name: 'Ana', on_leave_until: '2027-01-15' },
  ]);
  expect(namesOf((await admin.call('listAssignees', { q: 'sofia' })).items)).toEqual(['Sofía']);
});

test('a job in progress puts its technician on the roll for 12 hours, or until they check out', async () => {
  const { admin, site, add, addSite } = await server.organization();
  const yard = await addSite();
  const [longAgo, gone, atWork] = await Promise.all([1, 2, 3].map(() => add('technician')));
  await addStartedOrder({ admin, site: yard }, longAgo);
  server.clock.set('2027-01-13T14:00:00Z');
  await checkIn(gone, site, server.clock.now());
  for (const technician of [gone, atWork]) await addStartedOrder({ admin, site: yard }, technician);
  await checkOut(gone, site, server.clock.set('2027-01-13T15:00:00Z'));
  expect((await admin.call('startEvacuation', { site_id: yard.id })).people).toMatchObject([
    { user_id: atWork.id },
  ]);
});
