import { ADMIN, MANAGERS, STAFF } from '../expectations';

const FIELD_STAFF = ['technician', 'guard'];

/** A fresh alert: the caller's own if they work in the field, else a guard's. */
async function anAlert(place, caller) {
  const sender = caller === place.technician ? caller : place.guard;
  const { id } = await sender.call('raiseAlert', place.server.stamp());
  return { input: { id }, shows: id };
}

async function ownAlert(place, caller) {
  const { id } = await caller.call('raiseAlert', place.server.stamp());
  return { shows: id };
}

const aboutOwnAlert = {
  roles: STAFF,
  personalTo: ['supervisor', ...FIELD_STAFF],
  arrange: async (place, caller) => ({
    ...(await ownAlert(place, caller)),
    input: { ...place.server.stamp(), lat: 40, lng: -74 },
  }),
};

export default {
  raiseAlert: {
    roles: STAFF,
    dropped: ['site_id'],
    arrange: async ({ server, site }) => ({ input: { ...server.stamp(), site_id: site.id }, shows: site.id }),
  },
  locateSos: aboutOwnAlert,
  reportSafe: aboutOwnAlert,
  getMySos: { ...aboutOwnAlert, arrange: ownAlert },
  listAlerts: [
    {
      roles: STAFF,
      personalTo: FIELD_STAFF,
      arrange: async (place, caller) => ({ ...(await anAlert(place, caller)), input: {} }),
    },
    {
      roles: MANAGERS,
      arrange: async (place, caller) => ({
        ...(await anAlert(place, caller)),
        input: { site_id: place.site.id },
      }),
    },
  ],
  getAlert: { roles: STAFF, personalTo: FIELD_STAFF, arrange: anAlert },
  markAlertShown: { roles: MANAGERS, arrange: async (place) => ({ input: (await anAlert(place)).input }) },
  acknowledgeAlert: { roles: MANAGERS, arrange: anAlert },
  resolveAlert: { roles: MANAGERS, arrange: anAlert },
  startDrill: {
    roles: ADMIN,
    arrange: async ({ site }) => ({ input: { site_id: site.id }, shows: site.id }),
  },
  getSosReadiness: { roles: ADMIN, arrange: async ({ site }) => ({ shows: site.id }) },
};
