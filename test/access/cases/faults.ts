import { addAsset } from '../../support/assets';
import { repair, reportIncident } from '../../support/incidents';
import { MANAGERS } from '../expectations';

async function repairedFault(place, fields = {}) {
  const fault = await reportIncident(place.server, place.supervisor, place.site, fields);
  return { id: fault.id, work_order_id: (await repair(place, fault)).id };
}

export default {
  verifyRepair: {
    roles: [...MANAGERS, 'guard'],
    arrange: async (place) => ({
      input: { ...(await repairedFault(place)), ...place.server.stamp(), fixed: true },
    }),
  },
  getAssetFaults: {
    roles: [...MANAGERS, 'technician'],
    async arrange(place) {
      const { id } = await addAsset(place);
      return { input: { id }, shows: (await repairedFault(place, { asset_id: id })).id };
    },
  },
};
