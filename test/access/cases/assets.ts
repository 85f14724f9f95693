import { randomUUID } from 'node:crypto';
import { addAsset } from '../../support/assets';
import { addPhoto, photoFile } from '../../support/photos';
import { ADMIN, MANAGERS, STAFF } from '../expectations';

const READERS = [...MANAGERS, 'technician'];

/** A case on a fresh asset, with the input that `inputFor` makes of it. */
const onAnAsset = (roles, inputFor = ({ id }) => ({ id }), shown = 'id') => ({
  roles,
  async arrange(place) {
    const asset = await addAsset(place, { category: randomUUID() });
    return { input: inputFor(asset), shows: asset[shown] };
  },
});

async function itsPhoto(place) {
  const asset = await addAsset(place);
  const photo = await addPhoto(place.admin, 'addAssetPhoto', asset);
  return { input: { id: asset.id, photo_id: photo.id } };
}

const chunkOf = ({ id }) => parseInt(id.slice(-2), 16);

export default {
  listAssets: [
    onAnAsset(READERS, ({ code }) => ({ q: code })),
    onAnAsset(READERS, ({ code, site_id }) => ({ q: code, site_id })),
  ],
  countAssets: [
    onAnAsset(READERS, () => ({}), 'category'),
    onAnAsset(READERS, ({ site_id }) => ({ site_id }), 'category'),
  ],
  getAsset: onAnAsset(READERS),
  editAsset: onAnAsset(ADMIN, ({ id, site_id }) => ({ id, site_id })),
  replaceAssetLabel: onAnAsset(ADMIN),
  createAsset: {
    roles: ADMIN,
    arrange: async ({ site }) => ({ input: { site_id: site.id, code: randomUUID(), name: 'Boiler' } }),
  },
  addAssetPhoto: {
    roles: ADMIN,
    arrange: async (place) => ({
      input: { id: (await addAsset(place)).id, client_id: randomUUID() },
      file: await photoFile(),
    }),
  },
  getAssetPhoto: { roles: READERS, arrange: itsPhoto },
  removeAssetPhoto: { roles: ADMIN, arrange: itsPhoto },
  getMyAssets: onAnAsset(STAFF, (asset) => ({ chunks: [chunkOf(asset)] })),
  getMyAssetStamps: {
    roles: STAFF,
    async arrange(place, caller) {
      const { chunks } = await caller.call('getMyAssets', { chunks: [chunkOf(await addAsset(place))] });
      return { shows: `"stamp":${chunks[0].stamp}}` };
    },
  },
  resolveTag: [
    onAnAsset(STAFF, ({ qr_value }) => ({ method: 'qr', value: qr_value })),
    onAnAsset(STAFF, ({ code }) => ({ method: 'code', value: code })),
  ],
};
