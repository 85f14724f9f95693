import { positionProblem } from '@keyround/core/attendance/geofence';
import { stayInTheWay } from '@keyround/core/attendance/ledger';
import type { MyAttendance, Stay } from '@keyround/core/attendance/records';
import { matchShift } from '@keyround/core/attendance/shiftMatch';
import { Problem } from '@keyround/core/problems/problem';
import type { Site } from '@keyround/core/sites/contract';
import { metresBetween } from '@keyround/core/values/geo';
import type { Instant } from '@keyround/core/values/time';
import type { Consent } from '../../../domain/consent';
import type { Fix } from '../../../domain/location';
import type { LivePosition } from '../../../hooks/useLivePosition';

export type OpenGate = { kind: 'ready' | 'unscheduled'; site: Site; fix: Fix; closes?: Stay };

/** Whether a check-in or check-out can be made now and, if not, the first reason why. */
export type Gate =
  | OpenGate
  | { kind: 'mock_location' | 'outside_geofence'; site: Site; fix: Fix; problem: Problem }
  | { kind: 'inaccurate'; fix: Fix | null }
  | { kind: 'already_in'; stay: Stay }
  | {
      kind:
        | 'no_site'
        | 'location_denied'
        | 'location_unavailable'
        | 'location_approximate'
        | 'not_in'
        | 'camera_denied'
        | 'camera_unavailable';
    };

interface Situation {
  type: 'in' | 'out';
  site: Site | undefined;
  position: LivePosition;
  isApproximate: boolean;
  camera: Consent | null;
  mine: MyAttendance;
  now: Instant;
}

/** The server's checks, in the server's order. */
export function gateOf({ type, site, position, isApproximate, camera, mine, now }: Situation): Gate {
  if (!site) return { kind: type === 'in' || mine.stays.some(({ open }) => open) ? 'no_site' : 'not_in' };
  if (position.state === 'denied' || position.state === 'unavailable')
    return { kind: `location_${position.state}` };
  const { fix } = position;
  const problem = fix && positionProblem(fix, site);
  if (!fix || problem?.code === 'poor_accuracy')
    return isApproximate ? { kind: 'location_approximate' } : { kind: 'inaccurate', fix };
  if (problem) return { kind: fix.mocked ? 'mock_location' : 'outside_geofence', site, fix, problem };

  if (type === 'out') {
    const closes = mine.stays.find(({ open }) => open);
    return closes ? { kind: 'ready', site, fix, closes } : { kind: 'not_in' };
  }
  const stay = stayInTheWay(mine.stays, now);
  if (stay) return { kind: 'already_in', stay };
  if (site.selfie_required && (camera === 'denied' || camera === 'unavailable'))
    return { kind: `camera_${camera}` };
  return { kind: shiftAt(site, mine, now) ? 'ready' : 'unscheduled', site, fix };
}

export const isOpen = (gate: Gate): gate is OpenGate => gate.kind === 'ready' || gate.kind === 'unscheduled';

export const shiftAt = (site: Site, { shifts }: MyAttendance, now: Instant) =>
  matchShift(
    shifts.filter((shift) => shift.site_id === site.id),
    now,
  );

/** The site that the person is standing in, or else where they are due, or else the nearest. */
export function likeliestSite(sites: Site[], fix: Fix | null, mine: MyAttendance, now: Instant) {
  const beyondFence = (site: Site) => (fix ? metresBetween(fix, site) - site.radius_m : 1);
  const nearestFirst = [...sites].sort((a, b) => beyondFence(a) - beyondFence(b));
  const around = nearestFirst.filter((site) => beyondFence(site) <= 0);
  const candidates = around.length > 0 ? around : nearestFirst;
  return candidates.find((site) => shiftAt(site, mine, now)) ?? candidates[0];
}
