import { randomUUID } from 'node:crypto';
import { addPart } from '../../support/maintenance';
import { MANAGERS } from '../expectations';

const READERS = [...MANAGERS, 'technician'];

const onAPart = (roles, inputFor = ({ id }) => ({ id })) => ({
  roles,
  siteless: true,
  async arrange(place) {
    const part = await addPart(place);
    return { input: inputFor(part), shows: part.id };
  },
});

export default {
  listParts: onAPart(READERS, ({ sku }) => ({ q: sku })),
  getMyParts: onAPart(READERS, () => ({})),
  getPart: onAPart(READERS),
  listStockMoves: onAPart(READERS),
  editPart: onAPart(MANAGERS),
  adjustStock: onAPart(MANAGERS, ({ id }) => ({ id, delta: 1, reason: 'Delivery' })),
  createPart: {
    roles: MANAGERS,
    siteless: true,
    arrange: async () => ({
      input: { name: 'Fuse', sku: randomUUID(), unit: 'pcs', qty: 1, min_qty: 0, unit_cost: 1 },
    }),
  },
  countParts: {
    roles: READERS,
    siteless: true,
    async arrange(place, caller) {
      await addPart(place, { min_qty: 9 });
      return { shows: `"low_stock":${(await caller.call('listParts', { low_stock: true })).items.length}}` };
    },
  },
};
