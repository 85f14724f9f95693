import { ADMIN, MANAGERS } from '../expectations';

const ofTheSite = { roles: MANAGERS, arrange: async ({ site }) => ({ input: { site_id: site.id } }) };

export default {
  getDashboard: ofTheSite,
  compareSites: [ofTheSite, { roles: MANAGERS, arrange: async ({ site }) => ({ shows: site.id }) }],
  getNeeds: ofTheSite,
  getWorkTrend: ofTheSite,
  getCostTrend: ofTheSite,
  getServiceTrend: ofTheSite,
  getFirstDay: { roles: ADMIN, arrange: async ({ organization }) => ({ shows: organization.id }) },
};
