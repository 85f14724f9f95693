import { addAsset } from '@keyround/test/support/assets';
import { addOrder, addStartedOrder, finishOrder } from '@keyround/test/support/maintenance';
import { serverForFile } from '@keyround/test/support/serverForFile';
import { expect, test } from 'vitest';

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
