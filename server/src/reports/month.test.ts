import { reportReads } from '@keyround/core/reports/contract';
import { siteTime, work } from '@keyround/test/support/attendance';
import { reportIncident } from '@keyround/test/support/incidents';
import { addStartedOrder, finishOrder } from '@keyround/test/support/maintenance';
import { serverForFile } from '@keyround/test/support/serverForFile';
import { AWKWARD, smallMonth } from '@keyround/test/support/smallMonth';
import { parse } from 'csv-parse/sync';
import { beforeEach, describe, expect, test } from 'vitest';

const server = await serverForFile();
const { admin, supervisor, site, addSite, add } = await smallMonth(server);
beforeEach(() => void server.clock.set(siteTime('03-02 12:00')));

// A second site, where it is already March at 10:00 on the 28th in New York.
const tokyo = await addSite({ name: 'Tokyo', timezone: 'Asia/Tokyo' });
const local = await add('technician', { sites: [tokyo] });
await work(local, tokyo, '02-28 08:00', '02-28 09:00');
for (const time of ['09:59', '10:00']) {
  server.clock.set(siteTime(`02-28 ${time}`));
  await reportIncident(server, local, tokyo);
  await finishOrder(local, await addStartedOrder({ admin, site: tokyo }, local));
}

const FEBRUARY = { from: '2027-02-01', to: '2027-02-28' };
const sum = (items, valueOf) => items.reduce((total, item) => total + Number(valueOf(item)), 0);

// Worked out from the records in smallMonth, with none of the product's code.
const minutes = {
  rostered: 4 * 8 * 60,
  // The night of the 10th, the two stays of the 12th, the night of the 28th.
  insideShifts: 480 + (240 + 150) + 460,
  // Ten minutes early and five late on the 10th; the technician's call on the 16th.
  outsideShifts: 10 + 5 + 70,
  unsettled: 17 * 60,
};
const worked = minutes.insideShifts + minutes.outsideShifts;
const patrols = {
  rows: 7,
  due: 6,
  by_status: { completed: 3, late: 1, incomplete: 1, missed: 1, out_of_order: 0 },
  extra: 1,
  suspect: 1,
  unverified: 2,
};
const incidents = {
  rows: 3,
  by_category: { incident: 1, hazard: 1, maintenance: 1 },
  by_severity: { low: 0, medium: 1, high: 1, critical: 1 },
  by_status: { open: 1, in_review: 1, closed: 1 },
};
// 2 h × 20 + 2 × 10 is 60, and 1.5 h × 20.15 + 0.333 is 30.558.
const cost = { labour_hours: '3.5', labour_cost: '70.23', parts_cost: '20.33', cost: '90.56' };
const minutesToComplete = (180 + 180 + 150 + 150 + 270 + 870) / 6;

describe.each([
  ['an admin who chooses the site', admin, { ...FEBRUARY, site_id: site.id }],
  ['its supervisor', supervisor, FEBRUARY],
])('February, for %s', (_, manager, period) => {
  const read = (name, more = {}) => manager.call(name, { ...period, ...more });

  test('attendance has the night that ends in March, not the one that began in January, as the timesheets do', async () => {
    const { totals, items } = await read('getAttendanceReport');
    expect(totals).toEqual({
      rows: 7,
      by_status: { present: 2, late: 1, absent: 1, on_leave: 1, unscheduled: 2, due: 0 },
      early_leaves: 1,
      scheduled_min: minutes.rostered,
      worked_min: worked,
      unsettled_min: minutes.unsettled,
    });
    expect(
      items.map((row) => [row.date, row.status, row.stays, Number(row.worked_hours), ...row.flags]),
    ).toEqual([
      ['2027-02-10', 'present', 1, 8.25, 'received_late'],
      ['2027-02-11', 'absent', 0, 0],
      ['2027-02-12', 'present', 2, 6.5, 'early_leave', 'received_late'],
      ['2027-02-15', 'on_leave', 0, 0],
      ['2027-02-16', 'unscheduled', 1, 1.1667, 'received_late'],
      ['2027-02-20', 'unscheduled', 1, 0, 'received_late', 'too_long'],
      ['2027-02-28', 'late', 1, 7.6667, 'received_late'],
    ]);

    const sheets = (await read('listTimesheets')).items;
    const ofSheets = ['scheduled_min', 'worked_min', 'inside_min', 'unsettled_min', 'late_count', 'absences'];
    expect(ofSheets.map((figure) => sum(sheets, (sheet) => sheet[figure]))).toEqual([
      minutes.rostered,
      worked,
      minutes.insideShifts,
      minutes.unsettled,
      1,
      1,
    ]);
    const { spans } = await read('getServiceTrend');
    expect([sum(spans, (span) => span.arrivals.on_time), sum(spans, (span) => span.arrivals.all)]).toEqual([
      2, 3,
    ]);
  });

  test('patrols count as on the dashboard, with extra, suspect and unverified rounds apart', async () => {
    const { totals, items } = await read('getPatrolReport');
    expect(totals).toEqual(patrols);
    expect(items.map((run) => run.status).join()).toBe(
      'completed,late,incomplete,completed,missed,completed,completed',
    );
    expect(await read('getDashboard')).toMatchObject({
      patrol_runs: { completed: 3, due: 6 },
      patrol_completion: 50,
      pm_orders: { on_time: 1, due: 2 },
      pm_compliance: 50,
    });
  });

  test('incidents run from midnight to midnight at the site', async () => {
    const { totals, items } = await read('getIncidentReport');
    expect(totals).toEqual(incidents);
    expect(items.map(({ at }) => at)).toEqual(['02-01 00:00', '02-27 09:00', '02-28 23:59'].map(siteTime));
  });

  test('cost is that of the work done, as in the dashboard’s trend, and other spending is told apart', async () => {
    const { totals, items } = await read('getCostReport');
    expect(totals).toEqual({ rows: 6, ...cost, cancelled_cost: '15.00', open_cost: '7.00' });
    expect(items.map((order) => Number(order.cost))).toEqual([60, 0, 0, 0, 0, 30.56]);
    expect((await read('getCostTrend')).months).toMatchObject([{ cost: cost.cost }]);
  });

  test('the service report repeats all of these, and the dashboard’s trends', async () => {
    const { totals } = await read('getServiceReport', { site_id: site.id });
    expect(totals).toMatchObject({
      rows: 6,
      minutes_to_complete: minutesToComplete,
      hours: { covered_min: minutes.insideShifts, rostered_min: minutes.rostered },
      patrols,
      patrol_completion: 50,
      pm_orders: { on_time: 1, due: 2 },
      pm_compliance: 50,
      incidents,
      requests: {
        received: 3,
        answered: 2,
        resolved: 2,
        minutes_to_answer: (30 + 90) / 2,
        minutes_to_resolve: (180 + 360) / 2,
      },
      ratings: { given: 2, mean: 3.5, by_stars: [0, 1, 0, 0, 1] },
    });
    expect(totals.spans.map(({ hours }) => `${hours.covered_min}/${hours.rostered_min}`).join()).toBe(
      '0/0,870/1440,0/0,460/480',
    );
    const [service, work] = [await read('getServiceTrend'), await read('getWorkTrend')];
    expect(totals.spans.map((span) => span.patrol_runs)).toEqual(
      service.spans.map((span) => span.patrol_runs),
    );
    expect(service.spans.at(-1).ratings).toEqual({ stars: 7, given: 2 });
    expect(work.spans.at(-1)).toMatchObject({ done: 6, hours_to_complete: minutesToComplete / 60 });
  });
});

const fileOf = async (name, more = {}) =>
  parse(await admin.call(name, { ...FEBRUARY, format: 'csv', limit: 1, ...more }), {
    bom: true,
    columns: true,
  });

describe('a CSV file has every row, with names as they were typed and each site’s own time', () => {
  test('attendance, where a leading = stays text and a negative number stays a number', async () => {
    const rows = await fileOf('getAttendanceReport');
    expect(rows).toMatchObject([
      { Site: AWKWARD.site, Name: AWKWARD.nightGuard, 'Minutes after start': '-10' },
      { Name: AWKWARD.dayGuard, Status: 'absent', 'Check-in': '', 'Scheduled hours': '8.0000' },
      { 'Check-in': '2027-02-12 08:00:00', 'Check-out': '2027-02-12 15:00:00', Stays: '2' },
      { Status: 'on_leave' },
      { Name: `'${AWKWARD.technician}` },
      { 'Unsettled hours': '17.0000' },
      { Site: 'Tokyo', 'Check-in': '2027-02-28 22:00:00', 'Time zone': 'Asia/Tokyo' },
      { 'Check-in': '2027-02-28 22:20:00', 'Check-out': '2027-03-01 06:00:00' },
    ]);
    expect(sum(rows, (row) => row['Worked hours'])).toBeCloseTo(worked / 60 + 1, 3);
  });

  test('patrols', async () => {
    const rows = await fileOf('getPatrolReport');
    expect(rows).toHaveLength(7);
    expect(rows.at(-1)).toMatchObject({
      Route: AWKWARD.route,
      Guard: AWKWARD.nightGuard,
      Scheduled: '2027-02-28 23:30:00',
      Ended: '2027-03-01 00:05:00',
    });
  });

  test('incidents', async () => {
    expect(await fileOf('getIncidentReport')).toMatchObject([
      { Time: '2027-02-01 00:00:00', Description: AWKWARD.incident },
      { Asset: 'Air handler', 'Reported by': AWKWARD.dayGuard },
      { Site: 'Tokyo', Time: '2027-02-28 23:59:00' },
      { Site: AWKWARD.site, Time: '2027-02-28 23:59:00' },
    ]);
  });

  test('cost', async () => {
    const rows = await fileOf('getCostReport');
    expect(rows).toHaveLength(7);
    expect(rows[0]).toMatchObject({
      Title: AWKWARD.order,
      Assignee: `'${AWKWARD.technician}`,
      Cost: '60.00',
    });
    expect(rows.slice(-2)).toMatchObject([
      { Site: 'Tokyo', Completed: '2027-02-28 23:59:00' },
      { Completed: '2027-02-28 23:30:00', 'Labour cost': '30.23', 'Parts cost': '0.33', Cost: '30.56' },
    ]);
  });
});

test('the service report holds no names, nobody’s own words and no money, as JSON or as CSV', async () => {
  const report = await admin.call('getServiceReport', { ...FEBRUARY, site_id: site.id });
  expect(report.items).toMatchObject([
    { title: AWKWARD.order },
    { title: 'Replace filters', asset_name: 'Air handler' },
    { title: null, source: 'request', request_category: 'Plumbing' },
    { title: null, source: 'incident', asset_name: 'Air handler' },
    { title: null, source: 'request', request_category: null },
    { title: 'Tighten belt' },
  ]);
  const file = await fileOf('getServiceReport', { site_id: site.id });
  expect(file).toContainEqual(expect.objectContaining({ Section: 'hours', Item: 'covered', Value: '22.17' }));
  expect(file.filter((line) => line.Section === 'finished_work')).toHaveLength(6);
  expect(JSON.stringify([report, file])).not.toMatch(
    /Ruiz|Жанна|SUM|Test |Bob|dripping|Loud|kitchen|Took|ramp|Intruder|sticks|Police|ourselves|Fixed|20\.15|cost|"lat"|selfie/,
  );
});

test('a shift that is still under way is no shortfall in the hours covered', async () => {
  server.clock.set(siteTime('03-01 05:00'));
  const { totals } = await admin.call('getServiceReport', { ...FEBRUARY, site_id: site.id });
  expect(totals.hours).toEqual({
    covered_min: minutes.insideShifts - 460,
    rostered_min: minutes.rostered - 480,
  });
});

describe.each(Object.values(reportReads))('%s', (name) => {
  const period = { ...FEBRUARY, site_id: site.id };

  test('gives the same rows two at a time, with the totals once', async () => {
    const pages = [await admin.call(name, { ...period, limit: 2 })];
    while (pages.at(-1).next_cursor)
      pages.push(await admin.call(name, { ...period, limit: 2, cursor: pages.at(-1).next_cursor }));
    const { items, totals } = await admin.call(name, period);
    expect(items).toHaveLength(totals.rows);
    expect(pages.flatMap((page) => page.items)).toEqual(items);
    expect(pages.flatMap((page) => page.totals ?? [])).toEqual([totals]);
  });

  test.each(['json', 'csv'])('as %s, takes 366 days and refuses what it cannot answer', async (format) => {
    const outcome = (changes, by = admin) => by.outcome(name, { ...period, format, ...changes });
    expect(await outcome({ from: '2027-01-01', to: '2028-01-01' })).toBe('200');
    expect(await outcome({ from: '2020-01-01', to: '2020-01-01' })).toBe('200');
    expect(await outcome({ from: '2027-01-01', to: '2028-01-02' })).toBe('422 range_too_long');
    expect(await outcome({ to: '2027-01-31' })).toMatch('range_backwards');
    expect(await outcome({ from: '2027-02-30' })).toBe('400 invalid_input');
    expect(await outcome({ site_id: tokyo.id }, supervisor)).toBe('404 not_found');
    expect(await outcome({ site_id: undefined })).toBe(
      name === 'getServiceReport' ? '400 invalid_input' : '200',
    );
  });
});
