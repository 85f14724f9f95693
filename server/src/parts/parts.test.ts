import { byDepth } from '@keyround/test/support/depth';
import { addOrder, addPart } from '@keyround/test/support/maintenance';
import { serverForFile } from '@keyround/test/support/serverForFile';
import fc from 'fast-check';
import { expect, test } from 'vitest';

const server = await serverForFile();
const org = await server.organization();
const { admin } = org;
const movesOf = async ({ id }, reader = admin) => (await reader.call('listStockMoves', { id })).items;

test('opening stock, an adjustment and an edited quantity are each a move', async () => {
  const part = await addPart(org, { qty: 5 });
  const damaged = { ...server.stamp(), id: part.id, delta: '-1.5', reason: 'Damaged' };
  expect([await admin.outcome('adjustStock', damaged), await admin.outcome('adjustStock', damaged)]).toEqual([
    '201',
    '200',
  ]);
  expect(await admin.call('adjustStock', damaged)).toEqual({
    ...(await movesOf(part))[0],
    id: damaged.client_id,
  });
  expect(await admin.call('editPart', { id: part.id, qty: 10 })).toMatchObject({ qty: '10' });
  expect(await movesOf(part)).toMatchObject([
    { kind: 'adjustment', delta: '6.5', qty_after: '10' },
    { kind: 'adjustment', delta: '-1.5', reason: 'Damaged', user_name: 'Test admin' },
    { kind: 'opening', delta: '5' },
  ]);
  expect(await admin.outcome('adjustStock', { id: part.id, delta: -11, reason: 'Lost' })).toBe(
    '409 insufficient_stock',
  );
  expect(await admin.outcome('adjustStock', { id: part.id, delta: 0, reason: ' ' })).toBe(
    '400 invalid_input',
  );
});

test('0.3 less three times 0.1 is exactly nothing', async () => {
  const [part, { id }] = [await addPart(org, { qty: 0.3 }), await addOrder(org)];
  for (let n = 0; n < 3; n++) await admin.call('takePart', { id, part_id: part.id, qty: 0.1 });
  expect((await admin.call('getPart', part)).qty).toBe('0');
});

test('a part is low under its minimum, and not at it', async () => {
  const own = await server.organization();
  const { id } = await addPart(own, { qty: 5, min_qty: 4 });
  async function remove() {
    await own.admin.call('adjustStock', { id, delta: -1, reason: 'Count' });
    return own.admin.call('getPart', { id });
  }
  expect((await remove()).low_stock).toBe(false);
  expect((await remove()).low_stock).toBe(true);
  expect(await own.admin.call('countParts')).toEqual({ total: 1, low_stock: 1 });
  expect((await own.admin.call('listParts', { low_stock: true })).items).toMatchObject([{ id }]);
  await own.admin.call('editPart', { id, archived: true });
  expect(await own.admin.call('countParts')).toEqual({ total: 0, low_stock: 0 });
});

test('of two simultaneous uses of 2 from 3 one succeeds, and the other is told what is left', async () => {
  const part = await addPart(org, { qty: 3 });
  const orders = [await addOrder(org), await addOrder(org)];
  const replies = await Promise.all(
    orders.map(({ id }) => admin.send('takePart', { id, part_id: part.id, qty: 2 })),
  );
  expect(replies.map(({ status }) => status).sort()).toEqual([200, 409]);
  expect(replies.find(({ status }) => status === 409).body.error).toMatchObject({
    code: 'insufficient_stock',
    message: 'Not enough Roller bearing in stock: 1 pcs left.',
  });
  expect((await admin.call('getPart', part)).qty).toBe('1');
});

test('stock equals the sum of its moves, whatever happens at once', async () => {
  const actions = fc.array(
    fc.record({
      kind: fc.constantFrom('take', 'return', 'add', 'remove', 'count'),
      tenths: fc.integer({ min: 1, max: 40 }),
      order: fc.nat(1),
    }),
    { minLength: 4, maxLength: 12 },
  );
  const orders = [await addOrder(org), await addOrder(org)];
  const inTenths = (amount) => Math.round(Number(amount) * 10);
  const total = (amounts) => amounts.reduce((sum, amount) => sum + inTenths(amount), 0);
  await fc.assert(
    fc.asyncProperty(actions, async (steps) => {
      const part = await addPart(org, { qty: 4 });
      const outcomes = await Promise.all(
        steps.map(({ kind, tenths, order }) => {
          const qty = tenths / 10;
          const usage = { id: orders[order].id, part_id: part.id, qty };
          const calls = {
            take: ['takePart', usage],
            return: ['returnPart', usage],
            add: ['adjustStock', { id: part.id, delta: qty, reason: 'Delivery' }],
            remove: ['adjustStock', { id: part.id, delta: -qty, reason: 'Damaged' }],
            count: ['editPart', { id: part.id, qty }],
          };
          return admin.outcome(...calls[kind]);
        }),
      );
      for (const outcome of outcomes)
        expect(outcome).toMatch(/^(20[01]|409 insufficient_stock|409 more_than_used)$/);
      const moves = await movesOf(part);
      expect(inTenths((await admin.call('getPart', part)).qty)).toBe(total(moves.map(({ delta }) => delta)));
      expect(moves.filter(({ qty_after }) => Number(qty_after) < 0)).toEqual([]);
      const held = (await Promise.all(orders.map(({ id }) => admin.call('getWorkOrder', { id })))).flatMap(
        ({ parts }) => parts,
      );
      const onOrders = total(held.filter(({ part_id }) => part_id === part.id).map(({ qty }) => qty));
      expect(onOrders + total(moves.filter((move) => move.work_order_id).map(({ delta }) => delta))).toBe(0);
    }),
    { numRuns: byDepth({ quick: 5, thorough: 15 }) },
  );
});

test('a SKU belongs to one part, whatever its case, and search finds it', async () => {
  const { id } = await addPart(org, { name: 'Válvula', sku: 'VLV-15' });
  await expect(addPart(org, { sku: 'vlv-15' })).rejects.toThrow('sku_taken');
  for (const q of ['valv', 'lv-1'])
    expect((await admin.call('listParts', { q })).items).toMatchObject([{ id }]);
});

test('a move names its work order only to those who may see it', async () => {
  const [part, order] = [await addPart(org), await addOrder(org)];
  await admin.call('takePart', { id: order.id, part_id: part.id, qty: 1 });
  expect((await movesOf(part))[0].work_order_number).toBe(order.number);
  expect((await movesOf(part, await org.add('technician')))[0]).toMatchObject({
    delta: '-1',
    work_order_id: null,
  });
});
