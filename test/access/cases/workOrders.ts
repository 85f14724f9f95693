import { randomUUID } from 'node:crypto';
import { addAsset } from '../../support/assets';
import { addOrder, addPart, addPlan } from '../../support/maintenance';
import { addPhoto, photoFile } from '../../support/photos';
import { MANAGERS } from '../expectations';

const WORKERS = [...MANAGERS, 'technician'];
const checklist = [{ key: 'belt', kind: 'tick', label: 'Check the belt' }];

/** A case on a fresh order of the place's technician, with the input that `inputFor` makes of it. */
const onAnOrder = (roles, inputFor = async ({ id }) => ({ id }), { shown = 'id', file, ...more } = {}) => ({
  roles,
  personalTo: ['technician'],
  siteless: ['part_id'],
  ...more,
  async arrange(place, caller) {
    const asset = await addAsset(place);
    const order = await addOrder(place, { asset_id: asset.id, assignee_id: place.technician.id, checklist });
    return { input: await inputFor(order, place, caller), shows: order[shown], file: await file?.() };
  },
});

/** Work is tried both live and as a phone's queue sends it, since the second is let in more widely. */
const atWork = (fieldsFor) => [
  onAnOrder(WORKERS, async (order, place) => ({ id: order.id, ...(await fieldsFor(order, place)) })),
  onAnOrder(['technician'], async (order, place) => ({
    id: order.id,
    ...(await fieldsFor(order, place)),
    ...place.server.stamp(),
  })),
];

async function ownComment({ id }, caller) {
  const client_id = randomUUID();
  await caller.call('commentOnWorkOrder', { id, client_id, note: 'See the photo' });
  return { id: client_id };
}

const withPhoto = async (caller, endpoint, owner) => ({
  id: owner.id,
  photo_id: (await addPhoto(caller, endpoint, owner)).id,
});
const itsPhoto = (order, _place, caller) => withPhoto(caller, 'addWorkOrderPhoto', order);
const upload = { shown: null, file: photoFile };

export default {
  listWorkOrders: [
    onAnOrder(WORKERS, async () => ({})),
    onAnOrder(WORKERS, async ({ site_id, asset_id, assignee_id }) => ({ site_id, asset_id, assignee_id })),
    {
      roles: MANAGERS,
      async arrange(place) {
        const plan = await addPlan(place);
        await place.admin.call('runPmPlans');
        return { input: { source_id: plan.id }, shows: plan.id };
      },
    },
  ],
  countWorkOrders: {
    roles: MANAGERS,
    async arrange(place, caller) {
      const input = { site_id: (await addOrder(place)).site_id };
      return { input, shows: `"open":${(await caller.call('countWorkOrders', input)).open},` };
    },
  },
  getMyWorkOrders: {
    roles: WORKERS,
    personalTo: ['supervisor', 'technician'],
    arrange: async (place, caller) => ({ shows: (await addOrder(place, { assignee_id: caller.id })).id }),
  },
  getWorkOrder: onAnOrder(WORKERS),
  createWorkOrder: [
    onAnOrder(
      MANAGERS,
      async ({ id, site_id, asset_id, assignee_id }) => ({
        site_id,
        asset_id,
        assignee_id,
        follows_id: id,
        title: 'Leak',
        priority: 'low',
      }),
      { shown: null },
    ),
    onAnOrder(
      ['technician'],
      async ({ id, site_id, asset_id }) => ({
        site_id,
        asset_id,
        follows_id: id,
        title: 'Leak',
        priority: 'low',
      }),
      { shown: null },
    ),
  ],
  editWorkOrder: onAnOrder(MANAGERS, async ({ id, asset_id, assignee_id }) => ({
    id,
    asset_id,
    assignee_id,
  })),
  rewordWorkOrder: {
    roles: WORKERS,
    personalTo: ['technician'],
    async arrange(place) {
      const asset_id = (await addAsset(place)).id;
      const { id } = await addOrder({ ...place, admin: place.technician }, { asset_id });
      return { input: { id, asset_id, title: 'Reworded' }, shows: id };
    },
  },
  assignWorkOrders: onAnOrder(MANAGERS, async ({ id, assignee_id }) => ({ ids: [id], assignee_id }), {
    shown: null,
  }),
  setWorkOrderStatus: atWork(async () => ({ status: 'in_progress' })),
  commentOnWorkOrder: [
    ...atWork(async () => ({ note: 'On my way' })),
    onAnOrder(['technician'], async (order, _place, caller) => ({
      id: order.id,
      corrects_id: (await ownComment(order, caller)).id,
      note: 'See both photos',
    })),
  ],
  logHours: atWork(async () => ({ hours: 1 })),
  answerStep: atWork(async () => ({ step: 'belt', result: 'done' })),
  takePart: atWork(async (_order, place) => ({ part_id: (await addPart(place)).id, qty: 1 })),
  returnPart: atWork(async ({ id }, place) => {
    const usage = { part_id: (await addPart(place)).id, qty: 1 };
    await place.admin.call('takePart', { id, ...usage });
    return usage;
  }),
  addWorkOrderPhoto: onAnOrder(WORKERS, async ({ id }) => ({ id, client_id: randomUUID() }), upload),
  getWorkOrderPhoto: onAnOrder(WORKERS, itsPhoto, { shown: null }),
  removeWorkOrderPhoto: onAnOrder(MANAGERS, itsPhoto, { shown: null }),
  addOrderEventPhoto: onAnOrder(
    WORKERS,
    async (order, _place, caller) => ({ ...(await ownComment(order, caller)), client_id: randomUUID() }),
    upload,
  ),
  getOrderEventPhoto: onAnOrder(
    WORKERS,
    async (order, _place, caller) => withPhoto(caller, 'addOrderEventPhoto', await ownComment(order, caller)),
    { shown: null },
  ),
  listAssetHistory: onAnOrder(WORKERS, async ({ asset_id }) => ({ id: asset_id }), { personalTo: [] }),
  getAssetReadings: onAnOrder(WORKERS, async ({ asset_id }) => ({ id: asset_id }), {
    personalTo: [],
    shown: null,
  }),
};
