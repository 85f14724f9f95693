import type { MyPatrols } from '@keyround/core/patrols/contract';
import { textsOf } from '../i18n/i18n';
import { queuedWrite, type OfflineFeature } from '../outbox/queuedWrite';
import {
  labelOf,
  ownRun,
  withFinish,
  withRun,
  withScan,
  withSkip,
  withStart,
  withStoredScan,
} from './patrolOverlays';
import { queuedPhoto } from './photosOffline';

const routeOfRun = (kept: MyPatrols | undefined, id: string) => kept && ownRun(kept, id)?.route;

const start = queuedWrite<'startRun', 'getMyPatrols'>({
  endpoint: 'startRun',
  describe: ({ route_id }, kept) =>
    textsOf('walking')('queued.start', { name: kept?.routes.find(({ id }) => id === route_id)?.name ?? '' }),
  shows: { in: 'getMyPatrols', waiting: withStart, confirmed: withStartedRun },
});

/** The reply holds the run alone, and not the slot that it took or the run that it closed. */
function withStartedRun(data: MyPatrols, run: MyPatrols['runs'][number]) {
  const guard = { id: run.guard_id ?? '', name: run.guard_name ?? '' };
  return withRun(withStart(data, { ...run, at: run.started_at }, guard), run);
}

const scan = queuedWrite<'scanCheckpoint', 'getMyPatrols'>({
  endpoint: 'scanCheckpoint',
  describe(input, kept) {
    const label = kept && labelOf(kept, input);
    return textsOf('walking')(label ? 'queued.scan' : 'queued.unknownScan', label);
  },
  shows: { in: 'getMyPatrols', waiting: withScan, confirmed: withStoredScan },
});

const skip = queuedWrite<'skipCheckpoint', 'getMyPatrols'>({
  endpoint: 'skipCheckpoint',
  describe({ id, checkpoint_id, reason }, kept) {
    const stop = routeOfRun(kept, id)?.checkpoints.find((each) => each.id === checkpoint_id);
    return textsOf('walking')('queued.skip', { name: stop?.name ?? '', reason });
  },
  shows: { in: 'getMyPatrols', waiting: withSkip },
});

const finish = queuedWrite<'finishRun', 'getMyPatrols'>({
  endpoint: 'finishRun',
  describe: ({ id }, kept) => textsOf('walking')('queued.finish', { name: routeOfRun(kept, id)?.name ?? '' }),
  shows: { in: 'getMyPatrols', waiting: withFinish, confirmed: withRun },
});

export const patrolsOffline = {
  kept: { getMyPatrols: ['guard'] },
  writes: [start, scan, skip, queuedPhoto('addSkipPhoto'), finish],
} satisfies OfflineFeature;
