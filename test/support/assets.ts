import { randomUUID } from 'node:crypto';

/** Takes an organization or an access test's place. */
export const addAsset = ({ admin, site }, fields = {}) =>
  admin.call('createAsset', { site_id: site.id, code: randomUUID(), name: 'Booster pump', ...fields });
