import { settledStatuses } from '@keyround/core/patrols/contract';
import { HOUR_MS, plusMs } from '@keyround/core/values/time';
import { sql } from 'kysely';
import { describe, expect, test } from 'vitest';
import { addAsset } from '@keyround/test/support/assets';
import { addShift, checkIn, putOnShift, siteTime } from '@keyround/test/support/attendance';
import { busyMorning } from '@keyround/test/support/busyMorning';
import { addOrder, addPart, addStartedOrder } from '@keyround/test/support/maintenance';
import { addRoute, startWalk } from '@keyround/test/support/patrols';
import { serverForFile } from '@keyround/test/support/serverForFile';

const server = await serverForFile();
const busy = await busyMorning(server);

/** Each figure, with the list and the filters that stand behind it. */
function figuresAndLists(dashboard, { needs, missed_within }) {
  const { from, to, assets, attendance } = dashboard;
  const needed = (kind) => needs.find((need) => need.kind === kind)?.count;
  return [
    [dashboard.work_orders.open, 'listWorkOrders', { open: true }],
    [dashboard.work_orders.overdue, 'listWorkOrders', { overdue: true }],
    [dashboard.unassigned_work_orders, 'listWorkOrders', { unassigned: true }],
    [dashboard.pm_orders.due, 'listWorkOrders', { compliance: 'counted', from, to }],
    [dashboard.pm_orders.on_time, 'listWorkOrders', { compliance: 'on_time', from, to }],
    [dashboard.patrol_runs.due, 'listRuns', { extra: false, status: settledStatuses, from, to }],
    [dashboard.patrol_runs.completed, 'listRuns', { extra: false, status: 'completed', from, to }],
    [dashboard.open_incidents, 'listIncidents', { open: true }],
    [dashboard.serious_incidents, 'listIncidents', { open: true, severity: ['high', 'critical'] }],
    [dashboard.low_stock_parts, 'listParts', { low_stock: true }],
    ...Object.entries(assets).map(([status, count]) => [count, 'listAssets', { status }]),
    ...Object.entries(attendance).map(([state, count]) => [count, 'listBoard', { state }]),
    [needed('alerts'), 'listAlerts', { status: ['active', 'acknowledged'], site_id: undefined }],
    [needed('no_shows'), 'listShiftGaps', { reason: 'no_show' }],
    [needed('urgent_orders'), 'listWorkOrders', { unassigned: true, priority: 'urgent' }],
    [needed('missed_rounds'), 'listRuns', { status: 'missed', ...missed_within }],
    [needed('requests'), 'listRequests', { status: 'submitted' }],
    [needed('corrections'), 'listStays', { to_settle: true }],
  ];
}

describe('each figure equals its list', () => {
  test.each([
    ['an admin', busy.admin, undefined],
    ['an admin at one site', busy.admin, busy.otherSite.id],
    ['a supervisor', busy.supervisor, undefined],
  ])('for %s', async (_, manager, site_id) => {
    const figures = figuresAndLists(
      await manager.call('getDashboard', { site_id }),
      await manager.call('getNeeds', { site_id }),
    );
    for (const [figure, list, filters] of figures) {
      const { items } = await manager.call(list, { site_id, ...filters });
      const which = `${list} ${JSON.stringify(filters)}`;
      expect(figure, which).toBeGreaterThan(0);
      expect(items, which).toHaveLength(figure);
    }
  });
});

test('each figure still equals its list as time passes, and when the clock is put back', async () => {
  const period = { from: '2027-01-09', to: '2027-01-16' };
  for (const hours of [3, 8, 14.9, 15, 22, 40, 100, 0]) {
    server.clock.set(plusMs(siteTime('01-12 09:00'), hours * HOUR_MS));
    const { admin } = busy;
    if (hours % 2 === 0) await server.sweep('foldTallies');
    const figures = figuresAndLists(await admin.call('getDashboard', period), await admin.call('getNeeds'));
    const { by_status } = (await admin.call('getAttendanceReport', period)).totals;
    const states = Object.entries(by_status).map(([state, count]) => [
      count,
      'listBoard',
      { state, ...period },
    ]);
    for (const [figure = 0, list, filters] of [...figures, ...states])
      expect((await admin.call(list, filters)).items, `${list} after ${hours} h`).toHaveLength(figure);
  }
});

test('a recount finds what the changes add up to', async () => {
  async function totals() {
    await server.sweep('foldTallies');
    return (await sql`select * from site_tallies order by site_tallies`.execute(server.db)).rows;
  }
  const kept = await totals();
  await sql`call recount_tallies()`.execute(server.db);
  expect(new Set(kept.map(({ subject }) => subject)).size).toBeGreaterThan(5);
  expect(await totals()).toEqual(kept);
});

test('a supervisor’s figures are those of their own site, and the comparison repeats them', async () => {
  const figures = {
    work_orders: { open: 5, overdue: 2 },
    overdue_since: '2027-01-10T04:59:59.999Z',
    pm_compliance: 50,
    assets: { operational: 2, needs_attention: 1, down: 1, retired: 1 },
    attendance: { present: 1, late: 1, absent: 2, due: 1 },
    patrol_completion: 20,
    open_incidents: 3,
  };
  expect(await busy.supervisor.call('getDashboard')).toMatchObject({
    ...figures,
    low_stock_parts: 2,
    used_up_parts: 1,
    from: '2026-12-14',
    to: '2027-01-12',
  });
  await busy.addSite({ name: 'Annex' });
  expect((await busy.admin.call('compareSites')).sites).toMatchObject([
    { name: 'Annex', work_orders: { open: 0 }, pm_compliance: null, patrol_completion: null },
    { name: 'Harbour Tower', ...figures },
    { name: 'Mill Yard', ...figures },
  ]);
});

test('the period governs only the percentages, and nothing due is not 0%', async () => {
  const on = (day) => busy.supervisor.call('getDashboard', { from: day, to: day });
  const now = { work_orders: { open: 5 }, attendance: { present: 1 } };
  expect(await on('2027-01-09')).toMatchObject({ ...now, pm_compliance: null, patrol_completion: null });
  expect(await on('2027-01-10')).toMatchObject({ ...now, pm_compliance: 100, patrol_completion: 50 });
  expect(await on('2027-01-11')).toMatchObject({ ...now, pm_compliance: 0, patrol_completion: 0 });
  const outcome = (from, to) => busy.admin.outcome('getDashboard', { from, to });
  expect(await outcome('2027-01-01', '2028-01-02')).toBe('422 range_too_long');
  expect(await outcome('2027-01-02', '2027-01-01')).toMatch('range_backwards');
});

test('each need names the record that has waited longest', async () => {
  expect((await busy.supervisor.call('getNeeds')).needs).toMatchObject([
    { kind: 'alerts', count: 1, title: 'Test guard', site_id: busy.site.id },
    { kind: 'no_shows', count: 2, since: siteTime('01-12 08:00') },
    { kind: 'urgent_orders', count: 2, title: 'Dock door sticks' },
    { kind: 'missed_rounds', count: 3, title: 'Perimeter round', since: siteTime('01-11 02:00') },
    { kind: 'requests', count: 2, title: 'The tap keeps dripping' },
    { kind: 'corrections', count: 1, title: 'Test technician', since: siteTime('01-10 08:00') },
  ]);
});

test('tallied figures follow every change at once, and folding alters none', async () => {
  const organization = await server.organization();
  const { admin, site } = organization;
  const [annex, guard] = [await organization.addSite(), await organization.add('guard')];
  async function expectFigures(inAll, atSite = inAll) {
    for (const folds of [0, 2]) {
      await Promise.all(Array.from({ length: folds }, () => server.sweep('foldTallies')));
      expect(await admin.call('getDashboard')).toMatchObject(inAll);
      expect(await admin.call('getDashboard', { site_id: site.id })).toMatchObject(atSite);
    }
  }

  const [pump, fan] = [await addAsset(organization), await addAsset(organization)];
  await expectFigures({ assets: { operational: 2, down: 0 } });
  await addOrder(organization, { asset_id: pump.id, priority: 'urgent' });
  await admin.call('editAsset', { id: fan.id, site_id: annex.id });
  await expectFigures({ assets: { operational: 1, down: 1 } }, { assets: { operational: 0, down: 1 } });

  const { route, checkpoints } = await addRoute(organization, { names: ['Gate'], times: ['10:00', '20:00'] });
  server.clock.set(siteTime('01-12 11:00'));
  await server.sweep('sweepRuns');
  await expectFigures({ patrol_runs: { completed: 0, due: 1 } });
  const syncedLate = await startWalk(guard, route, siteTime('01-12 10:05'));
  await syncedLate.scan(checkpoints[0], siteTime('01-12 10:10'));
  await syncedLate.finish(siteTime('01-12 10:15'));
  await admin.call('editRoute', { id: route.id, times: [] });
  await expectFigures({ patrol_runs: { completed: 1, due: 1 } });
});

test('with sites in several zones, the period ends on the latest of their todays', async () => {
  const { admin, site, addSite } = await server.organization();
  await addSite({ timezone: 'Pacific/Auckland' });
  expect((await admin.call('getDashboard')).to).toBe('2027-01-13');
  expect((await admin.call('getDashboard', { site_id: site.id })).to).toBe('2027-01-12');
});

test('Acceptance check 2: a late check-in is shown on the dashboard as late', async () => {
  const { admin, site, add } = await server.organization();
  const guard = await add('guard');
  await putOnShift(admin, await addShift(admin, site), guard);
  await checkIn(guard, site, '01-12 08:15');
  expect((await admin.call('getDashboard')).attendance).toEqual({ present: 0, late: 1, absent: 0, due: 0 });
});

test('Acceptance check 6: using a part down to under its minimum raises the dashboard’s count', async () => {
  const organization = await server.organization();
  const technician = await organization.add('technician');
  const part = await addPart(organization, { qty: 5, min_qty: 4 });
  const { id } = await addStartedOrder(organization, technician);
  for (const low of [0, 1]) {
    await technician.call('takePart', { id, part_id: part.id, qty: 1 });
    expect((await organization.admin.call('getDashboard')).low_stock_parts).toBe(low);
  }
});

test('the first day starts with no site, where every figure is empty, and ends with a patrol', async () => {
  const admin = await server.newcomer();
  await admin.call('createOrganization', { name: 'Quay Estates', timezone: 'UTC' });
  expect((await admin.call('getFirstDay')).done).toEqual([]);
  for (const read of [
    'getDashboard',
    'compareSites',
    'getNeeds',
    'getWorkTrend',
    'getCostTrend',
    'getServiceTrend',
  ])
    expect(await admin.outcome(read), read).toBe('200');
  expect((await busy.admin.call('getFirstDay')).done.join()).toBe(
    'site,people,shift,asset,checkpoint,route,patrol',
  );
});
