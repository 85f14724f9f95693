import type { Feature } from '../platform/feature';
import { getFirstDay } from './firstDay';
import { getNeeds } from './needs';
import { compareSites, getDashboard } from './readDashboard';
import { foldTallies } from './tallies';
import { getCostTrend, getServiceTrend, getWorkTrend } from './trends';

export const dashboard: Feature = {
  routes: { getDashboard, compareSites, getNeeds, getWorkTrend, getCostTrend, getServiceTrend, getFirstDay },
  sweeps: { foldTallies: { everyMinutes: 1, run: foldTallies } },
};
