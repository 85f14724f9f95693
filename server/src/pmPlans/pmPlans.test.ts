import { addAsset } from '@keyround/test/support/assets';
import { addOrder, addPlan, finishOrder, weeklyPlan } from '@keyround/test/support/maintenance';
import { serverForFile } from '@keyround/test/support/serverForFile';
import { expect, test } from 'vitest';

const server = await serverForFile();
const ordersOf = async ({ admin }, filters = {}) =>
  (await admin.call('listWorkOrders', { direction: 'asc', ...filters })).items;
const nextDue = async ({ admin }, { id }) => (await admin.call('getPmPlan', { id })).next_due;

function runJobAt(instant) {
  server.clock.set(instant);
  return server.sweep('createDueOrders');
}

test('five simultaneous runs make one order, with the plan’s assignee and checklist', async () => {
  const org = await server.organization();
  const technician = await org.add('technician');
  const plan = await addPlan(org, {
    task: 'Replace filters\nBoth banks',
    assignee_id: technician.id,
    checklist: [{ kind: 'tick', label: 'Isolate' }],
  });
  const runs = await Promise.all(Array.from({ length: 5 }, () => org.admin.call('runPmPlans')));
  expect(runs.map(({ created }) => created).sort()).toEqual([0, 0, 0, 0, 1]);
  const orders = await ordersOf(org);
  expect(orders).toMatchObject([
    {
      source: 'pm',
      source_id: plan.id,
      title: 'Replace filters',
      description: 'Both banks',
      status: 'assigned',
      due_at: '2027-01-13T04:59:59.999Z',
    },
  ]);
  expect((await technician.call('getWorkOrder', { id: orders[0].id })).checklist).toEqual(plan.checklist);
  expect(await nextDue(org, plan)).toBe('2027-01-19');

  await org.admin.call('editPmPlan', { id: plan.id, next_due: '2027-01-12' });
  expect(await org.admin.call('runPmPlans')).toEqual({ created: 0 });
});

test('a plan that is behind makes one order for its newest date, which says what was skipped', async () => {
  const org = await server.organization();
  const plan = await addPlan(org, { next_due: '2027-01-04' });
  await runJobAt('2027-01-26T15:00:00Z');
  expect(await ordersOf(org)).toMatchObject([{ due_date: '2027-01-25', skipped_dates: 3 }]);
  expect(await nextDue(org, plan)).toBe('2027-02-01');
});

test('a monthly plan keeps its day, also when it is saved during a short month', async () => {
  const org = await server.organization();
  const plan = await addPlan(org, { interval_unit: 'month', next_due: '2027-01-31' });
  await runJobAt('2027-01-31T15:00:00Z');
  await org.admin.call('editPmPlan', {
    ...(await org.admin.call('getPmPlan', { id: plan.id })),
    task: 'Descale',
  });
  await runJobAt('2027-02-28T15:00:00Z');
  await runJobAt('2027-03-31T15:00:00Z');
  expect((await ordersOf(org)).map(({ due_date }) => due_date)).toEqual([
    '2027-01-31',
    '2027-02-28',
    '2027-03-31',
  ]);
});

test('the job follows each site’s own day', async () => {
  const org = await server.organization();
  const tokyo = await org.addSite({ timezone: 'Asia/Tokyo' });
  await addPlan(org, { task: 'New York', next_due: '2027-01-13' });
  await addPlan({ ...org, site: tokyo }, { task: 'Tokyo', next_due: '2027-01-13' });
  for (const [instant, titles] of [
    ['2027-01-12T14:59:59Z', []],
    ['2027-01-12T15:00:00Z', ['Tokyo']],
    ['2027-01-13T05:00:00Z', ['Tokyo', 'New York']],
  ]) {
    await runJobAt(instant);
    expect((await ordersOf(org)).map(({ title }) => title)).toEqual(titles);
  }
});

test('paused plans, retired assets and other organizations get no order', async () => {
  const [org, other] = [await server.organization(), await server.organization()];
  await addPlan(other);
  await org.admin.call('editPmPlan', { id: (await addPlan(org)).id, active: false });
  await addPlan(org, { asset_id: (await addAsset(org, { status: 'retired' })).id });
  expect(await org.admin.call('runPmPlans')).toEqual({ created: 0 });
  expect([...(await ordersOf(org)), ...(await ordersOf(other))]).toEqual([]);
});

test('one plan is applied to many assets, and the coming weeks count its repeats', async () => {
  const org = await server.organization();
  const asset_ids = [(await addAsset(org)).id, (await addAsset(org)).id];
  const fortnightly = { ...weeklyPlan, interval_count: 2, next_due: '2027-01-19', asset_ids };
  expect(await org.admin.call('applyPmPlan', fortnightly)).toEqual({ created: 2 });
  await addPlan(org, { task: 'Test generator', interval_unit: 'month', next_due: '2027-01-18' });
  await addPlan(org, { active: false });
  const { weeks } = await org.admin.call('getPmForecast');
  expect(weeks.map(({ orders }) => orders)).toEqual([1, 2, 0, 2, 0, 3, 0, 2]);
  for (const { from, orders } of weeks)
    expect((await org.admin.call('listPmPlans', { week: from })).items).toHaveLength(orders);
});

test('compliance goes by the original due date, counts cancelled orders, and waits for those not yet due', async () => {
  const org = await server.organization();
  const { admin } = org;
  const monthly = { interval_unit: 'month', assignee_id: admin.id };
  for (const task of ['on time', 'postponed', 'cancelled']) await addPlan(org, { ...monthly, task });
  for (const task of ['early', 'waiting']) await addPlan(org, { ...monthly, task, next_due: '2027-01-14' });
  const named = async (q) => ({ id: (await ordersOf(org, { q }))[0].id });
  const complete = async (title) =>
    finishOrder(
      admin,
      await admin.call('setWorkOrderStatus', { ...(await named(title)), status: 'in_progress' }),
    );
  await admin.call('runPmPlans');
  await complete('on time');
  await admin.call('editWorkOrder', { ...(await named('postponed')), due_date: '2027-01-30' });
  await admin.call('setWorkOrderStatus', { ...(await named('cancelled')), status: 'cancelled' });
  await runJobAt('2027-01-14T15:00:00Z');
  await complete('postponed');
  await complete('early');
  const titles = async (compliance) =>
    (await ordersOf(org, { compliance, sort: 'title' })).map(({ title }) => title);
  expect(await titles('on_time')).toEqual(['early', 'on time']);
  expect(await titles('missed')).toEqual(['cancelled', 'postponed']);
  expect(await titles('counted')).toHaveLength(4);
});

test.each([
  ['technician', 'technician', ['kept', 'kept']],
  ['technician', 'supervisor', ['freed', 'kept']],
  ['supervisor', 'supervisor', ['freed', 'kept']],
  ['technician', 'guard', ['freed', 'freed']],
])(
  'a %s who becomes a %s at one site of two keeps only the work that they can open',
  async (was, role, fates) => {
    const org = await server.organization();
    const sites = [org.site, await org.addSite()];
    const { id } = await org.add(was, { sites });
    for (const site of sites) {
      await addPlan({ ...org, site }, { assignee_id: id });
      await addOrder({ ...org, site }, { assignee_id: id });
    }
    await org.admin.call('editUser', { id, role, site_ids: [sites[1].id] });
    for (const list of ['listPmPlans', 'listWorkOrders']) {
      const { items } = await org.admin.call(list);
      const isKeptAt = (site) => items.find(({ site_id }) => site_id === site.id).assignee_id === id;
      expect(
        sites.map((site) => (isKeptAt(site) ? 'kept' : 'freed')),
        list,
      ).toEqual(fates);
    }
  },
);

test('when a site’s time zone is corrected, its open orders fall due at the end of its new day', async () => {
  const org = await server.organization();
  server.clock.set('2027-01-20T15:00:00Z');
  await addPlan(org, { next_due: '2027-01-20', assignee_id: org.admin.id });
  await org.admin.call('runPmPlans');
  await addOrder(org, { due_at: '2027-01-25T10:00:00Z' });
  await org.admin.call('editSite', { id: org.site.id, timezone: 'America/Los_Angeles' });
  server.clock.set('2027-01-21T07:00:00Z');
  const [planned, timed] = await ordersOf(org);
  expect(planned).toMatchObject({ due_at: '2027-01-21T07:59:59.999Z', overdue: false });
  expect(timed.due_at).toBe('2027-01-25T10:00:00.000Z');
  await org.admin.call('setWorkOrderStatus', { id: planned.id, status: 'in_progress' });
  await finishOrder(org.admin, planned);
  expect(await ordersOf(org, { compliance: 'on_time' })).toHaveLength(1);
});

test('once its asset has left the site of the supervisor who had it, a plan makes unassigned orders', async () => {
  const org = await server.organization();
  const plan = await addPlan(org, { assignee_id: (await org.add('supervisor')).id });
  await org.admin.call('editAsset', { id: plan.asset_id, site_id: (await org.addSite()).id });
  await org.admin.call('runPmPlans');
  expect(await ordersOf(org)).toMatchObject([{ status: 'open', assignee_id: null }]);
});

test('an archived plan makes no order and leaves the list, the forecast and the export, until it is restored', async () => {
  const org = await server.organization();
  const { admin } = org;
  const { id } = await addPlan(org, { task: 'Made by mistake' });
  await admin.call('editPmPlan', { id, archived: true });
  expect(await admin.call('runPmPlans')).toEqual({ created: 0 });
  expect((await admin.call('listPmPlans')).items).toEqual([]);
  expect((await admin.call('getPmForecast')).weeks[0].orders).toBe(0);
  expect(String(await admin.call('exportList', { kind: 'pm-plans' }))).not.toContain('Made by mistake');
  expect((await admin.call('listPmPlans', { archived: true })).items).toMatchObject([{ id }]);

  await admin.call('editPmPlan', { id, archived: false });
  expect(await admin.call('runPmPlans')).toEqual({ created: 1 });
});
