import { HOUR_MS, MINUTE_MS, plusMs } from '@keyround/core/values/time';
import { addAsset } from '@keyround/test/support/assets';
import { addOrder, addPart, addStartedOrder, finishOrder } from '@keyround/test/support/maintenance';
import { noticesOf } from '@keyround/test/support/notices';
import { photoFile } from '@keyround/test/support/photos';
import { serverForFile } from '@keyround/test/support/serverForFile';
import { expect, test } from 'vitest';

const server = await serverForFile();
const org = await server.organization();
const { admin } = org;
const technician = await org.add('technician');

test('work that syncs late keeps its own time, and is flagged', async () => {
  const order = await addStartedOrder(org, technician);
  const stamp = server.stamp();
  server.clock.advance(HOUR_MS);
  const done = await finishOrder(technician, order, stamp);
  expect(done.completed_at).toBe(stamp.at);
  expect(done.events.at(-1)).toMatchObject({
    at: stamp.at,
    received_at: server.clock.now(),
    flags: ['received_late'],
  });
});

test('a manager cannot work on a cancelled order, whatever time they give', async () => {
  const { id } = await addOrder(org, { assignee_id: admin.id });
  await admin.call('setWorkOrderStatus', { id, status: 'cancelled' });
  const start = { id, status: 'in_progress', ...server.stamp() };
  expect(await admin.outcome('setWorkOrderStatus', start)).toBe('409 invalid_transition');
});

test('work done offline on an order that was cancelled meanwhile stays on its timeline', async () => {
  const { id } = await addOrder(org, { assignee_id: technician.id });
  const part = await addPart(org);
  await admin.call('setWorkOrderStatus', { id, status: 'cancelled' });
  server.clock.advance(HOUR_MS);
  await technician.call('setWorkOrderStatus', { id, status: 'in_progress', ...server.stamp() });
  await technician.call('logHours', { id, hours: 1, ...server.stamp() });
  await technician.call('takePart', { id, part_id: part.id, qty: 2, ...server.stamp() });
  const order = await finishOrder(technician, { id }, server.stamp());
  expect(order).toMatchObject({ status: 'cancelled', completed_at: null, labour_hours: '1', cost: '20.00' });
  expect(order.events.filter((event) => event.after_close).map(({ kind }) => kind)).toEqual([
    'in_progress',
    'hours',
    'part',
    'done',
  ]);
  expect((await admin.call('getPart', { id: part.id })).qty).toBe('3');
  expect(await technician.outcome('setWorkOrderStatus', { id, status: 'in_progress' })).toBe(
    '409 invalid_transition',
  );
});

test.each([0, HOUR_MS])(
  'a usage refused for lack of stock can be retried once the order is done, by a clock %i ms ahead',
  async (aheadMs) => {
    const stamp = () => ({ ...server.stamp(), at: plusMs(server.clock.now(), aheadMs) });
    const [order, part] = [await addStartedOrder(org, technician), await addPart(org, { qty: 1 })];
    const usage = { id: order.id, part_id: part.id, qty: 2, ...stamp() };
    expect(await technician.outcome('takePart', usage)).toBe('409 insufficient_stock');
    server.clock.advance(MINUTE_MS);
    await finishOrder(technician, order, stamp());
    await admin.call('adjustStock', { id: part.id, delta: 4, reason: 'Delivery was not booked' });
    expect(await technician.call('takePart', usage)).toMatchObject({ status: 'done', cost: '20.00' });
  },
);

test('work made before a reassignment counts, and its reply shows nothing that came after', async () => {
  const { id } = await addStartedOrder(org, technician);
  const before = server.stamp();
  server.clock.advance(HOUR_MS);
  await admin.call('editWorkOrder', { id, assignee_id: (await org.add('technician')).id, labour_rate: 40 });
  await admin.call('commentOnWorkOrder', { id, note: 'Between us' });
  expect(await technician.call('logHours', { id, hours: 1, ...before })).toMatchObject({
    events: [],
    cost: '0',
    labour_rate: '0',
  });
  expect((await admin.call('getWorkOrder', { id })).cost).toBe('40.00');
  expect(await technician.outcome('logHours', { id, hours: 1, ...server.stamp() })).toBe('404 not_found');
});

test('first hours that were logged before a reassignment take the rate of whoever worked them', async () => {
  const [first, second] = [await org.add('technician'), await org.add('technician')];
  await admin.call('editUser', { id: first.id, labour_rate: 20 });
  await admin.call('editUser', { id: second.id, labour_rate: 50 });
  const { id } = await addStartedOrder(org, first);
  const before = server.stamp();
  server.clock.advance(HOUR_MS);
  await admin.call('editWorkOrder', { id, assignee_id: second.id });
  await first.call('logHours', { id, hours: 2, ...before });
  expect(await admin.call('getWorkOrder', { id })).toMatchObject({ labour_rate: '20', cost: '40.00' });
});

test('a phone keeps its owner’s open orders, urgent first, and closed ones for a day', async () => {
  const owner = await org.add('technician');
  const mine = (fields) => addOrder(org, { assignee_id: owner.id, ...fields });
  await finishOrder(owner, await addStartedOrder(org, owner, { title: 'closed', priority: 'urgent' }));
  await mine({ title: 'undated' });
  await mine({ title: 'dated', due_date: '2027-02-01' });
  await mine({ title: 'urgent', priority: 'urgent' });
  const titles = async () => (await owner.call('getMyWorkOrders')).orders.map(({ title }) => title);
  expect(await titles()).toEqual(['urgent', 'dated', 'undated', 'closed']);
  server.clock.advance(25 * HOUR_MS);
  expect(await titles()).toEqual(['urgent', 'dated', 'undated']);
});

test('a photo taken before a reassignment is kept, and one taken after it is not', async () => {
  const { id } = await addStartedOrder(org, technician);
  const [before, file] = [server.stamp(), await photoFile()];
  server.clock.advance(HOUR_MS);
  await admin.call('editWorkOrder', { id, assignee_id: admin.id });
  const send = (stamp) => technician.outcome('addWorkOrderPhoto', { id, ...stamp }, { file });
  expect([await send(before), await send(server.stamp())]).toEqual(['201', '404 not_found']);
});

test('work logged on an asset before it moved to another site is kept', async () => {
  const [near, far] = [await org.addSite(), await org.addSite()];
  const roving = await org.add('technician', { sites: [org.site, near] });
  const [pump, fan] = [await addAsset(org), await addAsset(org)];
  const workOn = ({ id }) => ({
    ...server.stamp(),
    site_id: org.site.id,
    asset_id: id,
    title: 'Oiled',
    priority: 'low',
  });
  const [onPump, onFan] = [workOn(pump), workOn(fan)];
  server.clock.advance(HOUR_MS);
  await admin.call('editAsset', { id: pump.id, site_id: near.id });
  await admin.call('editAsset', { id: fan.id, site_id: far.id });
  expect((await roving.call('createWorkOrder', onPump)).asset_id).toBe(pump.id);
  expect((await roving.call('createWorkOrder', onFan)).asset_id).toBeNull();
  expect(await roving.outcome('createWorkOrder', workOn(pump))).toBe('422 asset_at_other_site');
  expect(await roving.outcome('createWorkOrder', workOn(fan))).toBe('404 not_found');
});

test('a technician sent to a site that is not theirs finds the order in their inbox, and can follow it up', async () => {
  const [site, elsewhere, visitor] = [await org.addSite(), await org.addSite(), await org.add('technician')];
  const { id: asset_id } = await addAsset({ admin, site });
  const { id } = await addOrder({ admin, site }, { assignee_id: visitor.id, asset_id });
  expect(await noticesOf(visitor)).toMatchObject([{ opens: { id } }]);
  const followUp = ({ id: site_id }) =>
    visitor.outcome('createWorkOrder', {
      site_id,
      asset_id,
      follows_id: id,
      title: 'Worn belt',
      priority: 'high',
    });
  expect([await followUp(site), await followUp(elsewhere)]).toEqual(['201', '404 not_found']);
  await admin.call('editWorkOrder', { id, assignee_id: admin.id });
  expect(await noticesOf(visitor)).toEqual([]);
});
