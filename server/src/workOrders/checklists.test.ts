import { DAY_MS } from '@keyround/core/values/time';
import { addAsset } from '@keyround/test/support/assets';
import { addOrder, addStartedOrder, finishOrder } from '@keyround/test/support/maintenance';
import { serverForFile } from '@keyround/test/support/serverForFile';
import { expect, test } from 'vitest';

const server = await serverForFile();
const org = await server.organization();
const technician = await org.add('technician');
const checklist = [
  { key: 'isolate', kind: 'tick', label: 'Isolate', required: true },
  { key: 'seal', kind: 'pass_fail', label: 'Seal is dry', required: true },
  { key: 'pressure', kind: 'reading', label: 'Pressure', unit: 'bar', min: 2, max: '3.5' },
];
const answer = ({ id }, step, given = {}) => technician.call('answerStep', { id, step, ...given });

test('required steps block completion until each has an answer, even a failing one', async () => {
  const order = await addStartedOrder(org, technician, { checklist });
  await answer(order, 'isolate', { result: 'done' });
  await expect(finishOrder(technician, order)).rejects.toThrow('Next: Seal is dry');
  await answer(order, 'seal', { result: 'fail' });
  await answer(order, 'isolate');
  await expect(finishOrder(technician, order)).rejects.toThrow('Next: Isolate');
  await answer(order, 'isolate', { result: 'done' });
  expect((await finishOrder(technician, order)).status).toBe('done');
  await expect(answer(order, 'seal', { result: 'pass' })).rejects.toThrow('order_closed');
});

test('a reading passes on its limits and fails outside them, whatever the sender says', async () => {
  const order = await addStartedOrder(org, technician, { checklist });
  for (const [value, result] of [
    [2, 'pass'],
    ['3.50', 'pass'],
    [3.5001, 'fail'],
    [-1, 'fail'],
  ]) {
    expect((await answer(order, 'pressure', { value, result: 'pass' })).checklist[2].answer.result).toBe(
      result,
    );
  }
  await expect(answer(order, 'pressure', { result: 'pass' })).rejects.toThrow('wrong_answer_kind');
  await expect(answer(order, 'seal', { result: 'done' })).rejects.toThrow('wrong_answer_kind');
  await expect(answer(order, 'gone', { result: 'done' })).rejects.toThrow('unknown_step');
  await expect(addOrder(org, { checklist: [{ ...checklist[2], min: 4 }] })).rejects.toThrow(
    'checklist.0.max',
  );
});

test('editing a checklist neither rewords nor drops a step that was answered', async () => {
  const order = await addStartedOrder(org, technician, { checklist });
  await answer(order, 'pressure', { value: 9 });
  await answer(order, 'seal', { result: 'fail' });
  const edited = await org.admin.call('editWorkOrder', {
    id: order.id,
    checklist: [
      { kind: 'tick', label: 'Sweep up' },
      { ...checklist[2], max: 10 },
    ],
  });
  expect(edited.checklist).toMatchObject([
    { label: 'Sweep up' },
    { max: '3.5', answer: { result: 'fail' } },
    { key: 'seal' },
  ]);
});

test('a failed step is tied to its follow-up order', async () => {
  const order = await addStartedOrder(org, technician, { checklist });
  await answer(order, 'seal', { result: 'fail' });
  const followUp = await technician.call('createWorkOrder', {
    site_id: order.site_id,
    title: 'Replace seal',
    priority: 'high',
    follows_id: order.id,
    follows_step: 'seal',
  });
  const after = await technician.call('getWorkOrder', { id: order.id });
  expect(after.checklist[1].follow_up_id).toBe(followUp.id);
  expect(after.events.at(-1)).toMatchObject({ kind: 'follow_up', detail: { name: 'Replace seal' } });
});

test('an asset’s readings from several orders form one series, oldest first', async () => {
  const { id } = await addAsset(org);
  for (const value of [3, 2.4, 1.9]) {
    await answer(await addStartedOrder(org, technician, { asset_id: id, checklist }), 'pressure', { value });
    server.clock.advance(DAY_MS);
  }
  expect((await technician.call('getAssetReadings', { id })).series).toMatchObject([
    {
      label: 'Pressure',
      unit: 'bar',
      readings: [
        { value: '3' },
        { value: '2.4', within_limits: true },
        { value: '1.9', within_limits: false },
      ],
    },
  ]);
});
