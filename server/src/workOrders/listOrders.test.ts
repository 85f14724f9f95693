import { orderSummary } from '@keyround/core/workOrders/records';
import { addAsset } from '@keyround/test/support/assets';
import { addOrder, addStartedOrder, finishOrder } from '@keyround/test/support/maintenance';
import { serverForFile } from '@keyround/test/support/serverForFile';
import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { insertRows } from '../platform/database/manyRows';

const server = await serverForFile();
const org = await server.organization();
const technician = await org.add('technician');
const auckland = await org.addSite({ timezone: 'Pacific/Auckland' });
const lift = await addAsset(org, { code: 'LIFT-02', name: 'Ascensor pequeño' });
await addOrder(org, { title: 'Stuck', priority: 'urgent', asset_id: lift.id, due_date: '2027-01-11' });
await addStartedOrder(org, technician, { title: 'Émbolo 100%', priority: 'low', due_date: '2027-01-20' });
await finishOrder(
  technician,
  await addStartedOrder(org, technician, { title: 'belt', due_date: '2027-01-01' }),
);
await addOrder({ ...org, site: auckland }, { title: 'Roof' });

test.each([
  [{}, ['Roof', 'belt', 'Émbolo 100%', 'Stuck']],
  [{ status: 'done,in_progress' }, ['belt', 'Émbolo 100%']],
  [{ priority: 'urgent' }, ['Stuck']],
  [{ assignee_id: technician.id, open: true }, ['Émbolo 100%']],
  [{ overdue: true }, ['Stuck']],
  [{ overdue: false }, ['Roof', 'belt', 'Émbolo 100%']],
  [{ unassigned: true, site_id: auckland.id }, ['Roof']],
  [{ q: 'EMBOLO' }, ['Émbolo 100%']],
  [{ q: '%' }, ['Émbolo 100%']],
  [{ q: 'pequeno' }, ['Stuck']],
  [{ q: '#1003' }, ['belt']],
  [{ from: '2027-01-13', to: '2027-01-13' }, ['Roof']],
  [{ from: '2027-01-12', dated: 'completed' }, ['belt']],
  [{ sort: 'title', direction: 'asc' }, ['belt', 'Émbolo 100%', 'Roof', 'Stuck']],
  [{ sort: 'due', direction: 'asc' }, ['belt', 'Stuck', 'Émbolo 100%', 'Roof']],
  [{ sort: 'due' }, ['Roof', 'Émbolo 100%', 'Stuck', 'belt']],
  [{ sort: 'priority' }, ['Stuck', 'Roof', 'belt', 'Émbolo 100%']],
  [{ sort: 'cost' }, ['Roof', 'belt', 'Émbolo 100%', 'Stuck']],
])('%j lists %j, page by page', async (filters, expected) => {
  const titles = [];
  let cursor;
  do {
    const page = await org.admin.call('listWorkOrders', { ...filters, limit: 1, cursor });
    titles.push(...page.items.map(({ title }) => title));
    cursor = page.next_cursor;
  } while (cursor);
  expect(titles).toEqual(expected);
});

test('the counts are those of the lists', async () => {
  expect(await org.admin.call('countWorkOrders')).toEqual({ open: 3, overdue: 1, unassigned: 2 });
});

test.each([
  ['few', 2, 0],
  ['most', 5, 0],
  ['many, but none of the first', 250, 400],
])('a search finds orders by their asset when %s of the assets match', async (_, matching, others) => {
  const ours = await server.organization();
  const row = (name, first) => ({
    org_id: ours.id,
    id: randomUUID().replace(/^./, first),
    site_id: ours.site.id,
    code: randomUUID(),
    name,
    qr_value: randomUUID(),
    labelled_at: server.clock.now(),
    created_at: server.clock.now(),
  });
  const pumps = Array.from({ length: matching }, () => row('Sump pump', 'f'));
  const fans = Array.from({ length: others + 1 }, () => row('Fan', '0'));
  await insertRows(server, 'assets', [...pumps, ...fans]);
  await addOrder(ours, { title: 'Leak', asset_id: pumps.at(-1).id });
  await addOrder(ours, { title: 'Rattle', asset_id: fans[0].id });
  await addOrder(ours, { title: 'Order a pump' });
  for (const q of ['PUMP', 'mp']) {
    const { items } = await ours.admin.call('listWorkOrders', { q });
    expect(items.map(({ title }) => title)).toEqual(['Order a pump', 'Leak']);
  }
});

test('a listed order is spelled exactly as when it is read alone', async () => {
  const ours = await server.organization();
  const technician = await ours.add('technician');
  const { id } = await addStartedOrder(ours, technician, { title: '"Ñ" \\ <b>', due_date: '2027-01-20' });
  await technician.call('logHours', { id, hours: '1.50' });
  const done = await finishOrder(technician, { id });
  expect((await technician.send('listWorkOrders')).body).toEqual({
    items: [orderSummary.parse(done)],
    next_cursor: null,
  });
});
