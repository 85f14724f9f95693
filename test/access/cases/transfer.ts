import { randomUUID } from 'node:crypto';
import { addAsset } from '../../support/assets';
import { photoFile } from '../../support/photos';
import { fileOf } from '../../support/spreadsheets';
import { ADMIN } from '../expectations';

export default {
  importList: {
    roles: ADMIN,
    arrange: async ({ site }) => ({
      input: { kind: 'assets', site_id: site.id },
      ...fileOf(`code,name\n${randomUUID()},Imported pump`),
    }),
  },
  // A template is the same for everyone, so there is no record for it to show.
  getImportTemplate: { roles: ADMIN, sameForAll: true, arrange: async () => ({ input: { kind: 'parts' } }) },
  exportList: [
    {
      roles: ADMIN,
      arrange: async (place) => ({ input: { kind: 'assets' }, shows: (await addAsset(place)).code }),
    },
    { roles: ADMIN, arrange: async ({ guard }) => ({ input: { kind: 'users' }, shows: guard.email }) },
  ],
  exportOrganization: {
    roles: ADMIN,
    // The archive's contents are compressed, but a photo's path names its asset in plain text.
    async arrange(place) {
      const { id } = await addAsset(place);
      await place.admin.call('addAssetPhoto', { id, client_id: randomUUID() }, { file: await photoFile() });
      return { shows: id };
    },
  },
};
