import type { MyPatrols, PatrolScan, Skip, StartedRun } from '@keyround/core/patrols/contract';
import { judgeRun } from '@keyround/core/patrols/judgeRun';
import { fitsSlot } from '@keyround/core/patrols/slots';
import { labelHash, type Scan, type ScanMethod } from '@keyround/core/tags/labelValue';
import type { Stamped } from '../outbox/queuedWrite';
import { cached } from '../utils/cached';

// Every waiting scan is matched again whenever the outbox changes.
const hashOf = cached((method: ScanMethod) => cached((value: string) => labelHash({ method, value })));

export function labelOf({ labels }: MyPatrols, { method, value }: Scan) {
  const scanned = hashOf(method)(value);
  return labels.find(({ hash }) => hash === scanned);
}

export const ownRun = ({ runs }: MyPatrols, id: string) =>
  runs.find((run) => run.client_id === id || run.id === id);

function rejudged(run: StartedRun, evidence: Partial<StartedRun>): StartedRun {
  const changed = { ...run, ...evidence };
  return { ...changed, ...judgeRun(changed) };
}

function withEvidence(data: MyPatrols, id: string, add: (run: StartedRun) => Partial<StartedRun>) {
  const named = ownRun(data, id);
  return { ...data, runs: data.runs.map((run) => (run === named ? rejudged(run, add(run)) : run)) };
}

const including = <Item extends { id: string }>(items: Item[], item: Item) => [
  ...items.filter(({ id }) => id !== item.id),
  item,
];

export function withStart(data: MyPatrols, start: Stamped<'startRun'>, me: { id: string; name: string }) {
  const route = data.routes.find(({ id }) => id === start.route_id);
  if (!route || ownRun(data, start.client_id)) return data;
  const slot = route.free_slots.find((scheduledAt) => fitsSlot(scheduledAt, start.at));
  const evidence = { route, started_at: start.at, finished_at: null, closed_at: null, scans: [] };
  const run: StartedRun = {
    ...evidence,
    ...judgeRun<PatrolScan>(evidence),
    id: start.client_id,
    client_id: start.client_id,
    site_id: route.site_id,
    route_id: route.id,
    route_name: route.name,
    guard_id: me.id,
    guard_name: me.name,
    scheduled_at: slot ?? null,
    checkpoint_count: route.checkpoints.length,
    flags: [],
    skips: [],
  };
  const free_slots = route.free_slots.filter((each) => each !== slot);
  const earlier = data.runs.map((each) => (each.ended_at ? each : rejudged(each, { closed_at: start.at })));
  return {
    ...data,
    routes: data.routes.map((each) => (each === route ? { ...route, free_slots } : each)),
    runs: [run, ...earlier],
  };
}

export const withRun = (data: MyPatrols, run: StartedRun): MyPatrols =>
  ownRun(data, run.client_id)
    ? withEvidence(data, run.client_id, () => run)
    : { ...data, runs: [run, ...data.runs] };

export const withStoredScan = (data: MyPatrols, scan: PatrolScan) =>
  withEvidence(data, scan.run_id, ({ scans }) => ({ scans: including(scans, scan) }));

export function withScan(data: MyPatrols, input: Stamped<'scanCheckpoint'>) {
  const { id, client_id, at, method, lat = null, lng = null, accuracy_m = null, mocked = false } = input;
  const label = labelOf(data, input);
  if (!label || ownRun(data, id)?.scans.some((scan) => scan.id === client_id)) return data;
  return withStoredScan(data, {
    id: client_id,
    client_id,
    run_id: id,
    checkpoint_id: label.checkpoint_id,
    at,
    received_at: at,
    method,
    lat,
    lng,
    accuracy_m,
    mocked,
    flags: [],
    // The verdict fills these in.
    in_order: true,
    distance_m: null,
    doubts: [],
  });
}

export function withSkip(data: MyPatrols, { id, client_id, ...input }: Stamped<'skipCheckpoint'>) {
  const skip: Skip = { ...input, id: client_id, run_id: id, photos: [] };
  return withEvidence(data, id, ({ skips }) => ({
    skips: skips.some((each) => each.id === skip.id) ? skips : [...skips, skip],
  }));
}

export const withFinish = (data: MyPatrols, { id, at }: Stamped<'finishRun'>) =>
  withEvidence(data, id, ({ finished_at }) => ({ finished_at: finished_at ?? at }));
