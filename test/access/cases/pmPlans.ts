import { addPlan, weeklyPlan } from '../../support/maintenance';
import { MANAGERS } from '../expectations';

const onAPlan = (inputFor, shown = 'id') => ({
  roles: MANAGERS,
  async arrange(place) {
    const plan = await addPlan(place, { assignee_id: place.technician.id });
    return { input: inputFor(plan), shows: plan[shown] };
  },
});

export default {
  listPmPlans: [
    onAPlan(({ asset_code }) => ({ q: asset_code })),
    onAPlan(({ site_id, asset_id }) => ({ site_id, asset_id })),
  ],
  getPmPlan: onAPlan(({ id }) => ({ id })),
  editPmPlan: onAPlan(({ id, asset_id, assignee_id }) => ({ id, asset_id, assignee_id })),
  createPmPlan: onAPlan(({ asset_id, assignee_id }) => ({ ...weeklyPlan, asset_id, assignee_id }), null),
  applyPmPlan: onAPlan(
    ({ asset_id, assignee_id }) => ({ ...weeklyPlan, asset_ids: [asset_id], assignee_id }),
    null,
  ),
  getPmForecast: onAPlan(({ site_id }) => ({ site_id }), null),
  runPmPlans: { roles: MANAGERS },
};
