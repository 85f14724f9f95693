import { expect, test } from 'vitest';
import * as shown from './workOrderOverlays';

const me = { id: 'me', name: 'Technician', organization: { currency: 'USD' } };
const bearing = {
  id: 'bearing',
  name: 'Bearing',
  unit: 'pcs',
  qty: '5',
  min_qty: '4',
  unit_cost: '10',
  low_stock: false,
};
const reads = {
  getMyParts: { parts: [bearing] },
  getMySites: { sites: [{ id: 'tower', name: 'Tower', timezone: 'UTC' }] },
};
const at = '2027-01-12T14:00:00.000Z';
const creation = [
  shown.withNewOrder,
  { client_id: 'order', site_id: 'tower', title: 'Leak', priority: 'high' },
];
const start = [shown.withStatus, { status: 'in_progress' }];
const finish = [shown.withStatus, { status: 'done', note: 'Fixed' }];

const overlay = (writes, mine = { orders: [], labour_rate: '20' }) =>
  writes.reduce(
    (soFar, [waiting, input], n) =>
      waiting(soFar, { id: 'order', client_id: `write ${n}`, at, ...input }, me, (name) => reads[name]),
    mine,
  );

test('an order logged and worked offline shows its cost, and laying the same writes over it again changes nothing', () => {
  const writes = [
    creation,
    start,
    [shown.withHours, { hours: 2 }],
    [shown.withPartTaken, { part_id: 'bearing', qty: '3' }],
    [shown.withPartReturned, { part_id: 'bearing', qty: '1' }],
    [shown.withComment, { note: 'Nearly there' }],
    finish,
  ];
  const mine = overlay(writes);
  expect(mine.orders).toMatchObject([
    { status: 'done', completed_at: at, cost: '60.00', parts: [{ name: 'Bearing', qty: '2' }] },
  ]);
  expect(overlay(writes, mine)).toEqual(mine);
});

test('a required step keeps an order from showing as done, and a reading gets its verdict at once', () => {
  const mine = overlay([creation]);
  mine.orders[0].checklist = [
    { key: 'bar', kind: 'reading', label: 'Pressure', required: true, min: '2', max: null },
  ];
  expect(overlay([start, finish], mine).orders[0].status).toBe('in_progress');
  expect(
    overlay([start, [shown.withAnswer, { step: 'bar', value: 1.5 }], finish], mine).orders,
  ).toMatchObject([{ status: 'done', checklist: [{ answer: { result: 'fail', value: '1.5' } }] }]);
});

test('waiting work does not reopen an order that turns out to be cancelled', () => {
  const mine = overlay([creation]);
  mine.orders[0].status = 'cancelled';
  expect(overlay([start, finish], mine).orders).toMatchObject([
    { status: 'cancelled', events: [{}, { kind: 'in_progress' }, { kind: 'done' }] },
  ]);
});

test('the kept stock follows a usage once, and never goes under zero', () => {
  const usage = { client_id: 'usage', part_id: 'bearing' };
  const moved = shown.withStockMoved(reads.getMyParts, usage, '-2');
  expect(moved.parts).toMatchObject([{ qty: '3', low_stock: true, own_move_ids: ['usage'] }]);
  expect(shown.withStockMoved(moved, usage, '-2')).toEqual(moved);
  expect(shown.withStockMoved(reads.getMyParts, usage, '-6').parts).toEqual([bearing]);
});
