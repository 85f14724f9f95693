import type { Feature } from '../platform/feature';
import { write, writeRecord } from '../platform/http/handler';
import { getPatrolCompletion } from './completion';
import { finishRun } from './finishRun';
import { getMyPatrols } from './keptPatrols';
import { planRuns, replanRoute, replanSite } from './planRuns';
import { getOwnRun, getRun, listRuns } from './readRuns';
import { scanCheckpoint } from './scanCheckpoint';
import { readSkip, skipCheckpoint, skipPhotos } from './skipCheckpoint';
import { startRun } from './startRun';
import { sweepRuns } from './sweepRuns';

export const patrols: Feature = {
  routes: {
    listRuns,
    getRun,
    getPatrolCompletion,
    getMyPatrols,
    startRun: writeRecord(startRun, getOwnRun),
    scanCheckpoint: write(scanCheckpoint),
    skipCheckpoint: writeRecord(skipCheckpoint, readSkip),
    addSkipPhoto: skipPhotos.add,
    getSkipPhoto: skipPhotos.get,
    finishRun: writeRecord(finishRun, getOwnRun),
  },
  on: { 'route.saved': replanRoute, 'site.edited': replanSite },
  sweeps: {
    planRuns: { everyMinutes: 1, run: planRuns },
    sweepRuns: { everyMinutes: 1, run: sweepRuns },
  },
};
