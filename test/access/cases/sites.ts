import { ADMIN, EVERYONE } from '../expectations';

const theSite = async ({ site }) => ({ input: { id: site.id }, shows: site.id });
const showingTheSite = async ({ site }) => ({ shows: site.id });

export default {
  listSites: { roles: EVERYONE, arrange: showingTheSite },
  getMySites: { roles: EVERYONE, arrange: showingTheSite },
  getSite: { roles: EVERYONE, arrange: theSite },
  editSite: { roles: ADMIN, arrange: theSite },
  createSite: {
    roles: ADMIN,
    arrange: async () => ({ input: { name: 'Annex', lat: 1, lng: 2, radius_m: 50 } }),
  },
};
