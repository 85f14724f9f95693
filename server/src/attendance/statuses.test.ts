import {
  addShift,
  checkIn,
  checkOut,
  guardedSite,
  putOnShift,
  siteTime,
  timesheetOf,
  work,
} from '@keyround/test/support/attendance';
import { serverForFile } from '@keyround/test/support/serverForFile';
import { expect, test } from 'vitest';

const server = await serverForFile();

async function rostered(...shifts) {
  const place = await guardedSite(server);
  const { admin, site, guard } = place;
  const entries = [];
  for (const hours of shifts)
    entries.push(await putOnShift(admin, await addShift(admin, site, hours), guard));
  return { ...place, entries };
}

test.each([
  ['01-12 19:59', 'unscheduled', '01-13 06:00', 'unscheduled'],
  ['01-12 20:00', 'on_time', '01-13 05:49:59', 'early_leave'],
  ['01-12 22:10:00', 'on_time', '01-13 05:50:00', 'on_time'],
  ['01-12 22:10:01', 'late', '01-13 07:00', 'on_time'],
  ['01-13 00:20', 'late', '01-13 06:00', 'on_time'],
  ['01-13 06:00', 'unscheduled', '01-13 07:00', 'unscheduled'],
])('for 22:00–06:00, in at %s is %s and out at %s is %s', async (from, inStatus, to, outStatus) => {
  const { guard, site, entries } = await rostered('22:00-06:00');
  const roster_entry_id = inStatus === 'unscheduled' ? null : entries[0].id;
  expect(await checkIn(guard, site, from)).toMatchObject({ status: inStatus, roster_entry_id });
  expect(await checkOut(guard, site, to)).toMatchObject({ status: outStatus, roster_entry_id });
});

test('out and in at the same second are both kept, each with its own shift', async () => {
  const { guard, site, entries } = await rostered('06:00-14:00', '14:00-22:00');
  await work(guard, site, '01-12 06:00', '01-12 14:00');
  await checkIn(guard, site, '01-12 14:00');
  expect((await guard.call('listAttendance')).items).toMatchObject([
    { type: 'in', status: 'on_time', roster_entry_id: entries[1].id },
    { type: 'out', status: 'on_time', roster_entry_id: entries[0].id },
    { type: 'in', roster_entry_id: entries[0].id },
  ]);
  expect(await checkOut(guard, site, '01-12 14:00')).toMatchObject({
    status: 'early_leave',
    roster_entry_id: entries[1].id,
  });
});

test.each([
  ['15:00', 'early_leave', { inside_min: 540, outside_min: 10, early_leave_count: 1 }],
  ['22:10', 'on_time', { inside_min: 960, outside_min: 20, early_leave_count: 0 }],
])('one stay covers back-to-back shifts: out at %s is %s', async (time, status, totals) => {
  const { guard, site, entries } = await rostered('06:00-14:00', '14:00-22:00');
  await checkIn(guard, site, '01-12 05:50');
  expect(await checkOut(guard, site, `01-12 ${time}`)).toMatchObject({
    status,
    roster_entry_id: entries[0].id,
  });
  expect(await timesheetOf(guard, guard)).toMatchObject({
    ...totals,
    absences: 0,
    late_count: 0,
    unsettled_min: 0,
  });
});

test('someone who came very early and stayed is not absent from their shift', async () => {
  const { guard, site } = await rostered('22:00-06:00');
  await work(guard, site, '01-12 19:00', '01-13 06:00');
  expect(await timesheetOf(guard, guard)).toMatchObject({ absences: 0, inside_min: 480, outside_min: 180 });
});

test('rostering a past date matches the stay that was unscheduled', async () => {
  const { admin, guard, site } = await guardedSite(server);
  const stay = await work(guard, site, '01-13 00:20', '01-13 05:00');
  expect(stay).toMatchObject({ date: '2027-01-13', in_status: 'unscheduled' });
  const { id } = await putOnShift(admin, await addShift(admin, site, '22:00-06:00'), guard, '01-12');
  expect(await guard.call('getStay', stay)).toMatchObject({
    date: '2027-01-12',
    records: [
      { status: 'late', roster_entry_id: id },
      { status: 'early_leave', roster_entry_id: id },
    ],
  });
});

test('today’s counts are of shifts that start today or still run, and never overlap', async () => {
  const { admin, site, add } = await server.organization();
  const [day, night] = [await addShift(admin, site), await addShift(admin, site, '22:00-10:00')];
  async function person(name, template, date, arrival) {
    const guard = await add('guard', { name });
    if (template) await putOnShift(admin, template, guard, date);
    if (arrival) await checkIn(guard, site, arrival);
    return guard;
  }
  const punctual = await person('Punctual', day, '01-12', '01-12 08:10:00');
  await checkOut(punctual, site, '01-12 08:30');
  await checkIn(punctual, site, '01-12 08:45');
  await person('Late', day, '01-12', '01-12 08:10:01');
  await person('Absent', day, '01-12');
  await person('Overnight', night, '01-11', '01-11 22:00');
  await person('Tonight', night, '01-12');
  await person('Yesterday', day, '01-11');
  await person('Tomorrow', day, '01-13');
  const extra = await person('Extra');
  await work(extra, site, '01-11 20:00', '01-11 21:00');
  await work(extra, site, '01-12 06:00', '01-12 07:00');
  await work(extra, site, '01-12 07:30', '01-12 08:00');
  const away = await person('Away', day, '01-12');
  await admin.call('recordLeave', { user_id: away.id, kind: 'sick', from: '2027-01-12', to: '2027-01-12' });

  const counts = {
    absent: 1,
    late: 1,
    present: 2,
    due: 1,
    unscheduled: 1,
    on_leave: 1,
    on_site: 3,
    to_settle: 0,
  };
  expect(await admin.call('getBoardCounts')).toEqual(counts);
  const first = await admin.call('listBoard', { limit: 3 });
  const rest = await admin.call('listBoard', { cursor: first.next_cursor });
  expect([...first.items, ...rest.items].map((row) => `${row.name} ${row.state}`)).toEqual([
    'Absent absent',
    'Late late',
    'Overnight present',
    'Punctual present',
    'Tonight due',
    'Extra unscheduled',
    'Away on_leave',
  ]);
  server.clock.set(siteTime('01-12 22:10:00'));
  expect(await admin.call('getBoardCounts')).toMatchObject({ present: 1, due: 1, absent: 1, unscheduled: 1 });
  server.clock.set(siteTime('01-12 22:10:01'));
  expect(await admin.call('getBoardCounts')).toMatchObject({ due: 0, absent: 2 });
});

test('staying on makes the next shift present when it starts, but a forgotten check-out does not cover tomorrow’s', async () => {
  const { admin, site, add } = await server.organization();
  const guard = await add('guard');
  const early = await addShift(admin, site, '06:00-14:00');
  await putOnShift(admin, early, guard);
  await putOnShift(admin, await addShift(admin, site, '14:00-22:00'), guard);
  await putOnShift(admin, early, guard, '01-13');
  await checkIn(guard, site, '01-12 06:00');
  expect(await admin.call('getBoardCounts')).toMatchObject({ present: 1, due: 1 });
  server.clock.set(siteTime('01-12 15:00'));
  expect(await admin.call('getBoardCounts')).toMatchObject({ present: 2, absent: 0, to_settle: 0 });
  server.clock.set(siteTime('01-13 07:00'));
  expect(await admin.call('getBoardCounts')).toMatchObject({ present: 0, absent: 1, to_settle: 1 });
});
