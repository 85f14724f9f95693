import { MINUTE_MS } from '@keyround/core/values/time';
import { addAsset } from '@keyround/test/support/assets';
import { addOrder, addPart, addStartedOrder, finishOrder } from '@keyround/test/support/maintenance';
import { serverForFile } from '@keyround/test/support/serverForFile';
import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';

const server = await serverForFile();
const org = await server.organization();
const { admin } = org;
const technician = await org.add('technician');

test('a usage keeps its cost when the part is repriced, and a return gives that cost back', async () => {
  const [part, { id }] = [await addPart(org), await addOrder(org)];
  await admin.call('editWorkOrder', { id, labour_hours: 2, labour_rate: 20 });
  expect((await admin.call('takePart', { id, part_id: part.id, qty: 2 })).cost).toBe('60.00');
  expect((await admin.call('editPart', { id: part.id, unit_cost: 99 })).qty).toBe('3');
  expect((await admin.call('getWorkOrder', { id })).cost).toBe('60.00');
  expect(await admin.call('returnPart', { id, part_id: part.id, qty: 1 })).toMatchObject({
    cost: '50.00',
    parts: [{ qty: '1', unit_cost: '10' }],
  });
  expect(await admin.outcome('returnPart', { id, part_id: part.id, qty: 2 })).toBe('409 more_than_used');
  expect((await admin.call('listStockMoves', { id: part.id })).items[0]).toMatchObject({
    kind: 'returned',
    delta: '1',
    qty_after: '4',
  });
});

test('a phone is told which of its own moves the stock already counts', async () => {
  const [mine, other] = [await org.add('technician'), await org.add('technician')];
  const [part, { id }] = [await addPart(org), await addStartedOrder(org, mine)];
  const [taken, returned] = [randomUUID(), randomUUID()];
  await mine.call('takePart', { id, client_id: taken, part_id: part.id, qty: 2 });
  await mine.call('returnPart', { id, client_id: returned, part_id: part.id, qty: 1 });
  const keptBy = async (person) => (await person.call('getMyParts')).parts.find(({ id }) => id === part.id);
  expect(await keptBy(mine)).toMatchObject({ qty: '4', own_move_ids: [taken, returned].sort() });
  expect(await keptBy(other)).not.toHaveProperty('own_move_ids');
});

test('a technician takes off hours logged by mistake, but no more than there are', async () => {
  const { id } = await addStartedOrder(org, technician);
  await admin.call('editWorkOrder', { id, labour_rate: 20 });
  await technician.call('logHours', { id, hours: 20 });
  expect(await technician.call('logHours', { id, hours: -18 })).toMatchObject({
    labour_hours: '2',
    cost: '40.00',
  });
  expect(await technician.outcome('logHours', { id, hours: -2.01 })).toBe('409 more_than_logged');
  expect((await technician.send('logHours', { id, hours: 0 })).status).toBe(400);
});

test('the rate is the assignee’s, else the organization’s, as it was when hours were first logged', async () => {
  const own = await server.organization();
  const [rated, unrated] = [await own.add('technician'), await own.add('technician')];
  const [first, second] = [await addStartedOrder(own, rated), await addStartedOrder(own, unrated)];
  await own.admin.call('editOrganization', { id: own.id, labour_rate: 15 });
  await own.admin.call('editUser', { id: rated.id, labour_rate: '20.15' });
  expect((await rated.call('logHours', { id: first.id, hours: 1.5 })).cost).toBe('30.23');
  expect((await unrated.call('logHours', { id: second.id, hours: 2 })).cost).toBe('30.00');
  await own.admin.call('editUser', { id: rated.id, labour_rate: 90 });
  expect(await rated.call('logHours', { id: first.id, hours: '0.5' })).toMatchObject({
    labour_hours: '2',
    labour_rate: '20.15',
    cost: '40.30',
  });
});

test('simultaneous entries all count, and a replayed one counts once', async () => {
  const { id } = await addStartedOrder(org, technician);
  await admin.call('editWorkOrder', { id, labour_rate: 10 });
  const usage = { id, part_id: (await addPart(org)).id, qty: 1, ...server.stamp() };
  const hours = [1, 2, 3].map(() => ({ id, hours: 0.1, ...server.stamp() }));
  await Promise.all([
    ...[usage, usage].map((input) => technician.call('takePart', input)),
    ...[...hours, ...hours].map((input) => technician.call('logHours', input)),
  ]);
  expect(await admin.call('getWorkOrder', { id })).toMatchObject({ labour_hours: '0.3', cost: '13.00' });
});

test('after done only a manager corrects hours and parts, with a reason', async () => {
  const { id } = await finishOrder(technician, await addStartedOrder(org, technician));
  const usage = { id, part_id: (await addPart(org)).id, qty: 1 };
  server.clock.advance(MINUTE_MS);
  expect(await technician.outcome('logHours', { id, hours: 1, ...server.stamp() })).toBe('409 order_closed');
  expect(await technician.outcome('takePart', usage)).toBe('409 order_closed');
  expect(await admin.outcome('editWorkOrder', { id, labour_hours: 3 })).toBe(
    '422 correction_reason_required',
  );
  expect(await admin.outcome('takePart', usage)).toBe('422 correction_reason_required');
  await admin.call('takePart', { ...usage, reason: 'Not booked' });
  const order = await admin.call('editWorkOrder', {
    id,
    labour_hours: 3,
    labour_rate: 5,
    reason: 'From the job sheet',
  });
  expect(order).toMatchObject({ status: 'done', cost: '25.00' });
  expect(order.events.filter((event) => event.after_close)).toMatchObject([
    { kind: 'part', note: 'Not booked' },
    { kind: 'hours', note: 'From the job sheet', detail: { amount: '3' } },
    { kind: 'edited' },
  ]);
});

test('an asset’s history shows a technician everyone’s work, without its cost', async () => {
  const asset = await addAsset(org);
  const order = await addStartedOrder(org, await org.add('technician'), { asset_id: asset.id });
  await admin.call('editWorkOrder', { id: order.id, labour_hours: 1, labour_rate: 77 });
  await finishOrder(admin, order, { note: 'New seal' });
  const [seen] = (await technician.call('listAssetHistory', { id: asset.id })).items;
  expect(seen).toMatchObject({ number: order.number, completion_note: 'New seal' });
  expect(Object.keys(seen).filter((key) => /cost|labour/.test(key))).toEqual([]);
  expect((await admin.call('listAssetHistory', { id: asset.id })).items[0].cost).toBe('77.00');
});
