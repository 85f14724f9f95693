import type { Point } from '@keyround/core/values/geo';
import type { MapProps } from '../../domain/map';
import { offsetOf, pointAt } from './projection';

export type MapContent = Pick<MapProps, 'fence' | 'position' | 'pins' | 'path'>;

/** A box around an origin, with its edges in metres. */
export interface Extent {
  origin: Point;
  west: number;
  east: number;
  south: number;
  north: number;
}

/** A lone pin is shown with about a building's worth of ground around it. */
const MIN_SPAN_M = 60;

function widen(low: number, high: number) {
  const slack = Math.max(0, MIN_SPAN_M - (high - low)) / 2;
  return [low - slack, high + slack] as const;
}

/** The ground that a map must show, or null when it has nothing to show. */
export function extentOf({ fence, position, pins = [], path = [] }: MapContent): Extent | null {
  const discs = [
    ...(fence ? [{ centre: fence, radius: fence.radius_m }] : []),
    ...[...pins, ...path].map((centre) => ({ centre, radius: 0 })),
    ...(position ? [{ centre: position, radius: position.accuracy_m }] : []),
  ];
  if (!discs[0]) return null;
  const origin = { lat: discs[0].centre.lat, lng: discs[0].centre.lng };
  let [west, east, south, north] = [0, 0, 0, 0];
  for (const { centre, radius } of discs) {
    const offset = offsetOf(origin, centre);
    west = Math.min(west, offset.east - radius);
    east = Math.max(east, offset.east + radius);
    south = Math.min(south, offset.north - radius);
    north = Math.max(north, offset.north + radius);
  }
  [west, east] = widen(west, east);
  [south, north] = widen(south, north);
  return { origin, west, east, south, north };
}

export const cornersOf = ({ origin, west, east, south, north }: Extent) => ({
  southWest: pointAt(origin, { east: west, north: south }),
  northEast: pointAt(origin, { east, north }),
});
