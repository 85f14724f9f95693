import { addRoute, startWalk } from '../../support/patrols';
import { MANAGERS } from '../expectations';

async function underWay({ server, admin, site, guard }) {
  await startWalk(guard, (await addRoute({ admin, site }, { names: ['A'] })).route, server.clock.now());
  return admin.call('startEvacuation', { site_id: site.id });
}

const named = async (place) => ({ input: { id: (await underWay(place)).id }, shows: place.guard.id });

export default {
  listAssignees: {
    roles: MANAGERS,
    arrange: async ({ site, technician }) => ({
      input: { site_id: site.id, limit: 200 },
      shows: technician.id,
    }),
  },
  startEvacuation: { roles: MANAGERS, arrange: async ({ site }) => ({ input: { site_id: site.id } }) },
  getEvacuation: { roles: MANAGERS, arrange: named },
  endEvacuation: { roles: MANAGERS, arrange: named },
  markEvacuee: {
    roles: MANAGERS,
    arrange: async (place) => ({
      input: { id: (await underWay(place)).id, user_id: place.guard.id, accounted_for: true },
    }),
  },
  getMyEvacuations: { roles: MANAGERS, arrange: async (place) => ({ shows: (await underWay(place)).id }) },
  listEvacuations: {
    roles: MANAGERS,
    async arrange(place) {
      const { id, site_id } = await place.admin.call('endEvacuation', { id: (await underWay(place)).id });
      return { input: { site_id }, shows: id };
    },
  },
};
