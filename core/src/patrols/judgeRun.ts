import type { RouteVersion, Stop } from '../patrolRoutes/contract';
import type { ScanMethod } from '../tags/labelValue';
import { metresBetween } from '../values/geo';
import { isBefore, MINUTE_MS, msBetween, SECOND_MS, type Instant } from '../values/time';

const FAR_FROM_CHECKPOINT_M = 75;
const FASTEST_M_PER_S = 15;

/** Why a scan makes its run suspect. */
export const doubts = ['far', 'mocked', 'too_fast'] as const;
export type Doubt = (typeof doubts)[number];

interface RecordedScan {
  id: string;
  checkpoint_id: string;
  at: Instant;
  received_at?: Instant;
  method: ScanMethod;
  lat: number | null;
  lng: number | null;
  accuracy_m: number | null;
  mocked: boolean;
}

interface Evidence<Scan extends RecordedScan> {
  route: RouteVersion;
  started_at: Instant;
  finished_at: Instant | null;
  /** When it was closed for want of a finish. Scans made later still count. */
  closed_at: Instant | null;
  /** In any order, repeats included. */
  scans: readonly Scan[];
}

export const allowedMs = (route: Pick<RouteVersion, 'expected_min' | 'tolerance_min'>) =>
  (route.expected_min + route.tolerance_min) * MINUTE_MS;

/** Of two scans of one instant, the one that arrived first counts. */
const turnOf = ({ received_at = '', id }: RecordedScan) => received_at + id;

/** Each checkpoint's first scan, in the order made. */
function visitsOf<Scan extends RecordedScan>({ route, scans, finished_at }: Evidence<Scan>) {
  const firsts = new Map<string, Scan>();
  for (const scan of scans) {
    if (finished_at && isBefore(finished_at, scan.at)) continue;
    const rival = firsts.get(scan.checkpoint_id);
    const leadMs = rival ? msBetween(scan.at, rival.at) : Infinity;
    if (leadMs > 0 || (leadMs === 0 && rival && turnOf(scan) < turnOf(rival)))
      firsts.set(scan.checkpoint_id, scan);
  }
  // The sort is stable, so scans of one instant stand in the route's order.
  return route.checkpoints
    .flatMap((stop) => {
      const scan = firsts.get(stop.id);
      return scan ? [{ stop, scan }] : [];
    })
    .sort((a, b) => msBetween(b.scan.at, a.scan.at));
}

type Visit = { stop: Stop; scan: RecordedScan };

function weigh({ stop, scan }: Visit, previous: Visit | undefined) {
  const { lat, lng, accuracy_m } = scan;
  const distance_m = lat === null || lng === null ? null : metresBetween({ lat, lng }, stop);
  const holds: Record<Doubt, boolean> = {
    far: distance_m !== null && distance_m - (accuracy_m ?? 0) > FAR_FROM_CHECKPOINT_M,
    mocked: scan.mocked,
    // Pins, not positions: copies of the labels scanned at a desk with GPS off are caught too.
    too_fast:
      previous !== undefined &&
      metresBetween(previous.stop, stop) >
        (FASTEST_M_PER_S * msBetween(previous.scan.at, scan.at)) / SECOND_MS,
  };
  return { distance_m, doubts: doubts.filter((doubt) => holds[doubt]) };
}

function judgeScans<Scan extends RecordedScan>(evidence: Evidence<Scan>) {
  const unscanned = [...evidence.route.checkpoints];
  return visitsOf(evidence).map((visit, index, visits) => {
    const place = unscanned.indexOf(visit.stop);
    unscanned.splice(place, 1);
    return { ...visit.scan, in_order: place === 0, ...weigh(visit, visits[index - 1]) };
  });
}

function statusOf(route: RouteVersion, scans: { in_order: boolean }[], durationMs: number) {
  if (scans.length < route.checkpoints.length) return 'incomplete';
  if (durationMs > allowedMs(route)) return 'late';
  return route.strict_order && scans.some((scan) => !scan.in_order) ? 'out_of_order' : 'completed';
}

/** The verdict on a started run. It depends only on the evidence, so the phone and the server agree. */
export function judgeRun<Scan extends RecordedScan>(evidence: Evidence<Scan>) {
  const { route, started_at, finished_at, closed_at } = evidence;
  const scans = judgeScans(evidence);
  const last = scans.at(-1);
  const ended_at = finished_at ?? (closed_at && last && isBefore(closed_at, last.at) ? last.at : closed_at);
  return {
    status: ended_at ? statusOf(route, scans, msBetween(started_at, ended_at)) : 'in_progress',
    ended_at,
    suspect: scans.some((scan) => scan.doubts.length > 0),
    unverified: scans.length > 0 && scans.every((scan) => scan.distance_m === null && scan.method === 'qr'),
    scanned_count: scans.length,
    last_checkpoint_id: last?.checkpoint_id ?? null,
    last_scan_at: last?.at ?? null,
    scans,
  } as const;
}
