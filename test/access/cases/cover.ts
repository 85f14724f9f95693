import { plusDays } from '@keyround/core/values/time';
import { addShift } from '../../support/attendance';
import { MANAGERS } from '../expectations';

let daysUsed = 0;

async function gapAt({ admin, site, guard }) {
  const date = plusDays('2031-01-01', daysUsed++);
  const template_id = (await addShift(admin, site)).id;
  const entry = await admin.call('createRosterEntry', { template_id, user_id: guard.id, date });
  await admin.call('recordLeave', { user_id: guard.id, kind: 'holiday', from: date, to: date });
  return entry;
}

const reliefs = new Map();
function reliefAt({ organization, site }) {
  if (!reliefs.has(site.id))
    reliefs.set(site.id, organization.add('guard', { sites: [site], name: 'Relief' }));
  return reliefs.get(site.id);
}

export default {
  listShiftGaps: {
    roles: MANAGERS,
    async arrange(place) {
      const { id, site_id, user_id } = await gapAt(place);
      return { input: { site_id, user_id, reason: 'leave' }, shows: id };
    },
  },
  getShiftGap: {
    roles: MANAGERS,
    arrange: async (place) => ({ input: { id: (await gapAt(place)).id }, shows: place.guard.id }),
  },
  listCoverCandidates: {
    roles: MANAGERS,
    arrange: async (place) => ({
      input: { id: (await gapAt(place)).id, q: 'Relief' },
      shows: (await reliefAt(place)).id,
    }),
  },
  coverShift: {
    roles: MANAGERS,
    arrange: async (place) => ({
      input: { id: (await gapAt(place)).id, user_id: (await reliefAt(place)).id, start_time: '09:00' },
    }),
  },
  dismissShiftGaps: {
    roles: MANAGERS,
    arrange: async (place) => ({ input: { ids: [(await gapAt(place)).id] } }),
  },
};
