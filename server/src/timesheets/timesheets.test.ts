import {
  addShift,
  checkIn,
  guardedSite,
  putOnShift,
  siteTime,
  timesheetOf,
  work,
} from '@keyround/test/support/attendance';
import { serverForFile } from '@keyround/test/support/serverForFile';
import { expect, test } from 'vitest';

const server = await serverForFile();
const january = { from: '2027-01-01', to: '2027-01-31' };

const payrollLines = async (manager, period = january) =>
  (await manager.call('downloadPayroll', period)).toString().split('\r\n').slice(0, -1);

test('22 stays of 7 h 50 are 172.33 hours, in the timesheet and in the sum of the payroll file', async () => {
  const { admin, guard, site } = await guardedSite(server);
  for (let day = 10; day < 32; day++) await work(guard, site, `01-${day} 08:00`, `01-${day} 15:50`);
  expect((await admin.call('listTimesheets', january)).items).toMatchObject([
    { user_id: guard.id, worked_min: 10_340, worked_hours: '172.33' },
  ]);
  const hours = (await payrollLines(admin)).slice(1).map((line) => Number(line.split(',')[6]));
  expect(hours.reduce((sum, each) => sum + each).toFixed(2)).toBe('172.33');
});

test('seconds are summed before they are rounded', async () => {
  const { guard, site } = await guardedSite(server);
  for (const day of [10, 11, 12]) await work(guard, site, `01-${day} 08:00`, `01-${day} 09:00:20`);
  expect(await timesheetOf(guard, guard)).toMatchObject({ worked_min: 181 });
});

test('hours belong to the date on which their shift starts, and follow the clock changes', async () => {
  const { admin, guard, site } = await guardedSite(server);
  const night = await addShift(admin, site, '22:00-06:00');
  for (const day of ['01-31', '03-13', '11-06']) await putOnShift(admin, night, guard, day);
  await putOnShift(admin, await addShift(admin, site, '06:00-10:00'), guard, '02-01');
  await work(guard, site, '01-31 22:00', '02-01 10:00');
  await work(guard, site, '03-13 22:00', '03-14 06:00');
  await work(guard, site, '11-06 22:00', '11-07 06:00');
  const hoursOn = async (day) => (await timesheetOf(admin, guard, day, day)).worked_hours;
  expect(await Promise.all(['01-31', '02-01', '03-13', '03-14', '11-06'].map(hoursOn))).toEqual([
    '8.00',
    '4.00',
    '7.00',
    '0.00',
    '9.00',
  ]);
});

test('the timesheet and the payroll file tell the same week', async () => {
  const { admin, guard, site } = await guardedSite(server);
  await admin.call('editUser', { id: guard.id, name: '=Жанна "J"', staff_number: '-042' });
  const dates = ['11', '12', '13', '14', '15', '18'].map((day) => `2027-01-${day}`);
  await admin.call('assignShifts', {
    template_id: (await addShift(admin, site)).id,
    user_ids: [guard.id],
    dates,
  });
  await work(guard, site, '01-11 08:15', '01-11 17:00');
  await work(guard, site, '01-13 08:00', '01-14 04:00');
  await work(guard, site, '01-14 08:00', '01-14 12:00');
  await admin.call('recordLeave', {
    user_id: guard.id,
    kind: 'holiday',
    from: '2027-01-15',
    to: '2027-01-16',
  });
  await checkIn(guard, site, '01-18 08:00');

  expect(await timesheetOf(admin, guard)).toMatchObject({
    scheduled_min: 2400,
    worked_min: 765,
    inside_min: 705,
    outside_min: 60,
    unsettled_min: 1200,
    late_count: 1,
    late_min: 15,
    early_leave_count: 1,
    absences: 1,
    leave_days: 2,
    to_settle: 2,
  });
  const who = `'-042,"'=Жанна ""J"""`;
  expect(await payrollLines(admin)).toEqual([
    '\uFEFFStaff number,Name,Date,Site,Scheduled hours,Hours inside shift,Hours outside shift,Unsettled hours,Leave,Leave hours,Flags',
    `${who},2027-01-11,Harbour Tower,8.0000,7.7500,1.0000,0.0000,,0.0000,late received_late`,
    `${who},2027-01-12,Harbour Tower,8.0000,0.0000,0.0000,0.0000,,0.0000,absent`,
    `${who},2027-01-13,Harbour Tower,8.0000,0.0000,0.0000,20.0000,,0.0000,received_late too_long`,
    `${who},2027-01-14,Harbour Tower,8.0000,4.0000,0.0000,0.0000,,0.0000,early_leave received_late`,
    `${who},2027-01-15,Harbour Tower,0.0000,0.0000,0.0000,0.0000,holiday,8.0000,`,
    `${who},2027-01-16,,0.0000,0.0000,0.0000,0.0000,holiday,0.0000,`,
    `${who},2027-01-18,Harbour Tower,8.0000,0.0000,0.0000,0.0000,,0.0000,no_check_out received_late`,
  ]);
});

test('a supervisor gets only the hours at their own sites', async () => {
  const { admin, site, add, addSite } = await guardedSite(server);
  const yard = await addSite();
  const [guard, supervisor] = [await add('guard', { sites: [site, yard] }), await add('supervisor')];
  await work(guard, site, '01-11 08:00', '01-11 09:00');
  await work(guard, yard, '01-11 10:00', '01-11 12:00');
  const minutes = async (manager, site_id) =>
    (await manager.call('listTimesheets', { ...january, site_id })).items.map((sheet) => sheet.worked_min);
  expect([await minutes(admin), await minutes(admin, yard.id)]).toEqual([[180], [120]]);
  expect([await minutes(supervisor), await minutes(supervisor, yard.id)]).toEqual([[60], []]);
  expect(await payrollLines(supervisor)).toHaveLength(2);
});

test('a period counts both its ends, and may be 366 days but no more', async () => {
  const { admin } = await server.organization();
  for (const endpoint of ['listTimesheets', 'downloadPayroll']) {
    const until = (to) => admin.outcome(endpoint, { from: '2027-01-01', to });
    expect([await until('2028-01-01'), await until('2028-01-02'), await until('2026-12-31')]).toEqual([
      '200',
      '422 range_too_long',
      '422 range_backwards',
    ]);
  }
});

test('the payroll file names someone who has given no name by their address', async () => {
  const { admin, guard, site } = await guardedSite(server);
  await server.db.updateTable('users').set({ name: '' }).where('id', '=', guard.id).execute();
  await work(guard, site, '01-11 08:00', '01-11 09:00');
  expect((await payrollLines(admin))[1]).toContain(`,${guard.email},2027-01-11,`);
});

test('a shift that was worked on a day of leave, or whose check-out is missing, has no leave hours', async () => {
  const { admin, guard, site } = await guardedSite(server);
  const shift = await addShift(admin, site);
  for (const day of ['01-05', '01-06', '01-07']) await putOnShift(admin, shift, guard, day);
  await work(guard, site, '01-05 08:04', '01-05 15:58');
  await work(guard, site, '01-06 12:00', '01-06 16:00');
  await checkIn(guard, site, '01-07 09:00');
  await admin.call('recordLeave', { user_id: guard.id, kind: 'sick', from: '2027-01-05', to: '2027-01-07' });
  const rows = (await payrollLines(admin)).slice(1).map((line) => line.split(',').map(Number));
  expect(rows.map((cells) => ({ scheduled: cells[4], leave: cells[9] }))).toEqual([
    { scheduled: 8, leave: 0 },
    { scheduled: 4, leave: 4 },
    { scheduled: 8, leave: 0 },
  ]);
});

test('leave keeps its kind at each site of the day, less what was worked, wherever its person is by then', async () => {
  const { admin, guard, site, add, addSite } = await guardedSite(server);
  const [yard, annex, supervisor] = [
    await addSite(),
    await addSite({ name: 'Annex' }),
    await add('supervisor'),
  ];
  await putOnShift(admin, await addShift(admin, site, '08:00-12:00'), guard, '01-05');
  await putOnShift(admin, await addShift(admin, yard, '13:00-17:00'), guard, '01-05');
  await admin.call('editUser', { id: guard.id, site_ids: [annex.id] });
  await admin.call('editUser', { id: guard.id, active: false });
  const hour = { in_at: siteTime('01-05 08:00'), out_at: siteTime('01-05 09:00') };
  await supervisor.call('recordStay', { ...hour, user_id: guard.id, site_id: site.id, reason: 'Went home' });
  await admin.call('recordLeave', { user_id: guard.id, kind: 'sick', from: '2027-01-05', to: '2027-01-05' });

  const leaveAt = async (place) =>
    (await payrollLines(admin, { ...january, site_id: place?.id }))
      .slice(1)
      .map((line) => line.split(',').slice(8, 10).join());
  expect(await leaveAt()).toEqual(['sick,3.0000', 'sick,4.0000']);
  expect(await leaveAt(site)).toEqual(['sick,3.0000']);
  expect(await leaveAt(annex)).toEqual([]);
});
