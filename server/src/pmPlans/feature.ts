import type { Feature } from '../platform/feature';
import { write, writeRecord } from '../platform/http/handler';
import { createDueOrders, runPmPlans } from './createDueOrders';
import { getPmForecast, getPmPlan, listPmPlans } from './readPlans';
import { applyPmPlan, createPmPlan, editPmPlan, handOverPlans } from './savePlans';

export const pmPlans: Feature = {
  routes: {
    listPmPlans,
    getPmForecast,
    getPmPlan,
    createPmPlan: writeRecord(createPmPlan, getPmPlan),
    applyPmPlan: write(applyPmPlan),
    editPmPlan: writeRecord(editPmPlan, getPmPlan),
    runPmPlans,
  },
  on: {
    'user.deactivated': handOverPlans,
    'user.moved': handOverPlans,
  },
  // Somewhere a day begins at each quarter of an hour.
  sweeps: { createDueOrders: { everyMinutes: 15, run: createDueOrders } },
};
