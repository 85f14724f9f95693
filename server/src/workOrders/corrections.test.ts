import { addAsset } from '@keyround/test/support/assets';
import { addOrder, addStartedOrder, finishOrder } from '@keyround/test/support/maintenance';
import { staffedWith } from '@keyround/test/support/people';
import { serverForFile } from '@keyround/test/support/serverForFile';
import { expect, test } from 'vitest';

const server = await serverForFile();
const place = await staffedWith(server, 'technician');
const { admin, technician } = place;

test('only its author corrects a note, the first wording is kept, and the asset’s history has the last', async () => {
  const asset = await addAsset(place);
  const { id } = await addStartedOrder(place, technician, { asset_id: asset.id });
  const { events } = await finishOrder(technician, { id }, { note: 'New seel' });
  const correct = (person, entry, note = 'Not mine to say') =>
    person.send('commentOnWorkOrder', { id, corrects_id: entry.id, note });
  const [started, done] = events.slice(-2);
  expect((await correct(admin, done)).status).toBe(404);
  expect((await correct(technician, started)).status).toBe(404);

  await correct(technician, done, 'New seal');
  const timeline = (await correct(technician, done, 'Two new seals')).body.events.slice(-3);
  expect(timeline.map(({ note, detail }) => [note, detail.corrects_id])).toEqual([
    ['New seel', undefined],
    ['New seal', done.id],
    ['Two new seals', done.id],
  ]);
  expect((await correct(technician, timeline[1])).status).toBe(404);
  expect((await admin.call('listAssetHistory', { id: asset.id })).items).toMatchObject([
    { completion_note: 'Two new seals' },
  ]);
});

test('a technician rewords only an order that they logged, while it is open, and it keeps an asset', async () => {
  const [pump, fan] = [await addAsset(place), await addAsset(place)];
  const { id } = await addOrder({ ...place, admin: technician }, { asset_id: pump.id });
  const changes = { title: 'Fan rattles', priority: 'high', asset_id: fan.id };
  const stamp = server.stamp();
  const reworded = await technician.call('rewordWorkOrder', { id, ...changes, ...stamp, labour_rate: 900 });
  expect(reworded).toMatchObject({ ...changes, labour_rate: '0' });
  expect(reworded.events.at(-1)).toMatchObject({ id: stamp.client_id, kind: 'edited' });
  expect(await technician.outcome('rewordWorkOrder', { id, asset_id: null })).toBe(
    '403 own_work_needs_asset',
  );

  const assigned = await addOrder(place, { assignee_id: technician.id });
  expect(await technician.outcome('rewordWorkOrder', { id: assigned.id, title: 'Mine' })).toBe(
    '403 forbidden',
  );
  await technician.call('setWorkOrderStatus', { id, status: 'cancelled' });
  expect(await technician.outcome('rewordWorkOrder', { id, title: 'Too late' })).toBe('409 order_closed');
});
