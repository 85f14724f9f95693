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
const reason = 'Phone died';

const times = (from, to) => ({ in_at: from && siteTime(from), out_at: to && siteTime(to) });
const claim = (person, site, from, to, stay) =>
  person.call('claimTime', { site_id: site.id, stay_id: stay?.id, ...times(from, to), reason });

async function forgottenCheckOut() {
  const place = await guardedSite(server);
  const stay = await checkIn(place.guard, place.site, '01-11 08:00');
  return { ...place, stay, claimed: await claim(place.guard, place.site, undefined, '01-11 16:00', stay) };
}

test('a claimed check-out lets the person check in at once, and is paid only when approved', async () => {
  const { admin, guard, site, claimed } = await forgottenCheckOut();
  await checkIn(guard, site, '12-31 08:00');
  expect(await timesheetOf(admin, guard)).toMatchObject({ worked_min: 0, unsettled_min: 480, to_settle: 1 });
  expect(await admin.call('approveClaim', { id: claimed.id })).toMatchObject({
    status: 'approved',
    decided_by: admin.id,
  });
  expect(await timesheetOf(admin, guard)).toMatchObject({ worked_min: 480, unsettled_min: 0, to_settle: 0 });
});

test('a manager can change the time, and the claim keeps what was asked', async () => {
  const { admin, guard, claimed } = await forgottenCheckOut();
  const changed = await admin.call('approveClaim', {
    id: claimed.id,
    out_at: siteTime('01-11 15:00'),
    reason: 'Gate log',
  });
  expect(changed).toMatchObject({
    out_at: siteTime('01-11 16:00'),
    approved_out_at: siteTime('01-11 15:00'),
    reason,
    decision_note: 'Gate log',
  });
  expect(await timesheetOf(admin, guard)).toMatchObject({ worked_min: 420 });
});

test('a rejected check-out leaves the stay unpaid and closed, and can be claimed again', async () => {
  const { admin, guard, site, stay, claimed } = await forgottenCheckOut();
  const again = { site_id: site.id, stay_id: stay.id, out_at: siteTime('01-11 12:00'), reason };
  expect(await guard.outcome('claimTime', again)).toBe('409 claim_waiting');
  await admin.call('rejectClaim', { id: claimed.id, reason: 'Not seen after noon' });
  expect(await admin.call('getStay', { id: stay.id })).toMatchObject({
    out_at: null,
    open: false,
    problem: 'no_check_out',
  });
  expect(await timesheetOf(admin, guard)).toMatchObject({ worked_min: 0, to_settle: 1 });
  expect(await guard.outcome('claimTime', again)).toBe('201');
});

test('of two decisions at once, one stands', async () => {
  const { admin, add, claimed } = await forgottenCheckOut();
  const supervisor = await add('supervisor');
  const input = { id: claimed.id, reason };
  const outcomes = await Promise.all([
    admin.outcome('approveClaim', input),
    supervisor.outcome('rejectClaim', input),
  ]);
  expect(outcomes.sort()).toEqual(['200', '409 claim_decided']);
});

test('a check-out that turns up later replaces a claim, but not a manager’s time', async () => {
  for (const [isApproved, worked_min] of [
    [false, 450],
    [true, 480],
  ]) {
    const { admin, guard, site, stay, claimed } = await forgottenCheckOut();
    if (isApproved) await admin.call('approveClaim', { id: claimed.id });
    await checkOut(guard, site, '01-11 15:30', { check_in_id: stay.id });
    expect(await timesheetOf(admin, guard)).toMatchObject({ worked_min });
  }
});

test('a claimed check-in puts the person on the roll call and can be checked out of, but proves nothing until approved', async () => {
  const { admin, site, add } = await server.organization();
  const guard = await add('guard');
  await putOnShift(admin, await addShift(admin, site), guard);
  const { id } = await claim(guard, site, '01-12 08:00');
  expect((await admin.call('listOnSite', site)).items).toMatchObject([{ user_id: guard.id, claimed: true }]);
  expect(await admin.call('getBoardCounts')).toMatchObject({ absent: 1, present: 0, to_settle: 1 });
  await checkOut(guard, site, '01-12 09:00', { check_in_id: id });
  await admin.call('approveClaim', { id });
  expect(await admin.call('getBoardCounts')).toMatchObject({ absent: 0, present: 1, to_settle: 0 });
  expect(await timesheetOf(admin, guard)).toMatchObject({ worked_min: 60 });
});

test('a rejected claim of a whole stay counts for nothing, and is in nothing’s way', async () => {
  const { admin, guard, site } = await guardedSite(server);
  const { id } = await claim(guard, site, '01-11 08:00', '01-11 16:00');
  await admin.call('rejectClaim', { id, reason: 'Not on site' });
  await work(guard, site, '01-11 09:00', '01-11 10:00');
  expect(await timesheetOf(admin, guard)).toMatchObject({ worked_min: 60, unsettled_min: 0, to_settle: 0 });
});

test('a correction is added with who and why, and what the device recorded stays', async () => {
  const { admin, guard, site } = await guardedSite(server);
  await putOnShift(admin, await addShift(admin, site), guard);
  const stay = await work(guard, site, '01-12 08:40', '01-12 16:00');
  const corrected = await admin.call('correctStay', {
    id: stay.id,
    ...times('01-12 08:00'),
    reason: 'No fix in the lobby',
  });
  expect(corrected).toMatchObject({
    in_status: 'on_time',
    records: stay.records,
    corrections: [{ kind: 'entry', decided_by_name: 'Test admin', reason: 'No fix in the lobby' }],
  });
  expect(await timesheetOf(admin, guard)).toMatchObject({ worked_min: 480, late_count: 0 });
});

test('a stay over 16 hours that no shift explains is unsettled until approved or corrected', async () => {
  const { admin, guard, site } = await guardedSite(server);
  const day = await addShift(admin, site);
  for (const date of ['01-11', '01-12']) await putOnShift(admin, day, guard, date);
  await work(guard, site, '01-02 06:00', '01-02 22:00');
  const long = await work(guard, site, '01-04 06:00', '01-04 22:01');
  const forgotten = await work(guard, site, '01-11 08:00', '01-12 16:00');
  expect(await timesheetOf(admin, guard)).toMatchObject({
    worked_min: 960,
    unsettled_min: 961 + 1920,
    to_settle: 2,
  });
  await admin.call('approveStay', { id: long.id });
  await admin.call('correctStay', { id: forgotten.id, out_at: siteTime('01-11 16:00'), reason });
  expect(await timesheetOf(admin, guard)).toMatchObject({
    worked_min: 960 + 961 + 480,
    unsettled_min: 0,
    to_settle: 0,
  });
});

test('a manager’s check-in for someone does not vouch for a check-out two days later', async () => {
  const { admin, guard, site } = await guardedSite(server);
  const { id } = await admin.call('recordStay', {
    user_id: guard.id,
    site_id: site.id,
    ...times('01-11 08:00'),
    reason,
  });
  await checkOut(guard, site, '01-13 08:00');
  expect(await admin.call('getStay', { id })).toMatchObject({ in_source: 'manager', problem: 'too_long' });
});

test('managers decide on their own hours only when they are the only one', async () => {
  const { admin, site, add } = await guardedSite(server);
  const [first, second] = [
    await claim(admin, site, '01-10 08:00', '01-10 16:00'),
    await claim(admin, site, '01-11 08:00', '01-11 16:00'),
  ];
  expect(await admin.outcome('approveClaim', { id: first.id })).toBe('200');
  const supervisor = await add('supervisor');
  const own = { user_id: admin.id, site_id: site.id, ...times('01-09 08:00', '01-09 16:00'), reason };
  for (const [action, id] of [
    ['approveClaim', second.id],
    ['rejectClaim', second.id],
    ['correctStay', first.id],
    ['approveStay', first.id],
    ['recordStay'],
  ]) {
    expect(await admin.outcome(action, { ...own, id }), action).toBe('422 own_attendance');
  }
  expect(await supervisor.outcome('approveClaim', { id: second.id })).toBe('200');
});

test('a manager who is deactivated or at another site does not count as a second one', async () => {
  const { admin, site, add, addSite } = await guardedSite(server);
  await add('supervisor', { sites: [await addSite()] });
  await admin.call('editUser', { id: (await add('supervisor')).id, active: false });
  const { id } = await claim(admin, site, '01-11 08:00', '01-11 16:00');
  expect(await admin.outcome('approveClaim', { id })).toBe('200');
});

test('times that cannot be true are refused', async () => {
  const { admin, guard, site } = await guardedSite(server);
  const stay = await work(guard, site, '01-11 08:00', '01-11 16:00');
  const outcome = (fields) => guard.outcome('claimTime', { site_id: site.id, reason, ...fields });
  expect(await outcome({ stay_id: stay.id })).toBe('400 time_missing');
  expect(await outcome(times(undefined, '01-10 16:00'))).toBe('400 time_missing');
  expect(await outcome({ ...times('01-10 08:00'), reason: ' ' })).toBe('400 invalid_input');
  expect(await outcome(times('12-31 13:00'))).toBe('422 time_in_future');
  expect(await outcome({ stay_id: stay.id, ...times(undefined, '01-11 07:00') })).toBe('422 out_before_in');
  const twice = await claim(guard, site, '01-11 15:00', '01-11 18:00');
  expect(await admin.outcome('approveClaim', { id: twice.id })).toBe('409 stay_overlaps');
  expect(await admin.outcome('approveClaim', { id: twice.id, ...times('01-11 16:00') })).toBe('200');
});

test('someone whose claimed check-out was rejected can still check in again', async () => {
  const { admin, guard, site } = await guardedSite(server);
  const stay = await checkIn(guard, site, '01-11 08:00');
  const { id } = await claim(guard, site, undefined, '01-11 08:30', stay);
  await admin.call('rejectClaim', { id, reason });
  const again = await checkIn(guard, site, '01-11 09:00');
  expect((await admin.call('listStays', { open: true })).items).toMatchObject([{ id: again.id }]);
});

test('an admin who steps down in mid-shift can still check out of a site that is no longer theirs', async () => {
  const { admin, site, add, addSite } = await guardedSite(server);
  const deputy = await add('admin', { sites: [await addSite()] });
  await checkIn(deputy, site, '12-31 08:00');
  expect((await admin.call('editUser', { id: deputy.id, role: 'supervisor' })).site_ids).toHaveLength(1);
  expect(await checkOut(deputy, site, '12-31 12:00')).toMatchObject({ flags: ['left_site'] });
});
