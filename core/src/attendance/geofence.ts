import { Problem } from '../problems/problem';
import { metresBetween, type Point } from '../values/geo';

export const MAX_ACCURACY_M = 50;

export type Fence = Point & { radius_m: number };
export type Position = Point & { accuracy_m: number; mocked?: boolean };

/** Why a check-in or check-out from here is refused, if it is. */
export function positionProblem(position: Position, fence: Fence) {
  if (position.mocked) return new Problem('mock_location');
  if (position.accuracy_m > MAX_ACCURACY_M) {
    return new Problem('poor_accuracy', { accuracy: Math.ceil(position.accuracy_m) });
  }
  const distance = metresBetween(position, fence);
  if (distance <= fence.radius_m) return null;
  // "Outside site area (100 m)" would make no sense at a site whose radius is 100 m.
  return new Problem('outside_geofence', { distance: Math.max(Math.round(distance), fence.radius_m + 1) });
}
