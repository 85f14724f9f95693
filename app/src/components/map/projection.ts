import { EARTH_RADIUS_M, metresBetween, type Point } from '@keyround/core/values/geo';

/** Metres from an origin. */
export interface Offset {
  east: number;
  north: number;
}

const RADIAN = Math.PI / 180;
const { sin, cos, atan2, hypot } = Math;

/** Azimuthal equidistant: the distance drawn from the origin is the one that the geofence rule measures. */
export function offsetOf(origin: Point, point: Point): Offset {
  const [from, to, across] = [origin.lat * RADIAN, point.lat * RADIAN, (point.lng - origin.lng) * RADIAN];
  const bearing = atan2(sin(across) * cos(to), cos(from) * sin(to) - sin(from) * cos(to) * cos(across));
  const metres = metresBetween(origin, point);
  return { east: metres * sin(bearing), north: metres * cos(bearing) };
}

export function pointAt(origin: Point, { east, north }: Offset): Point {
  const [from, arc, bearing] = [origin.lat * RADIAN, hypot(east, north) / EARTH_RADIUS_M, atan2(east, north)];
  const up = sin(from) * cos(arc) + cos(from) * sin(arc) * cos(bearing);
  const outward = cos(from) * cos(arc) - sin(from) * sin(arc) * cos(bearing);
  const sideways = sin(arc) * sin(bearing);
  return {
    lat: atan2(up, hypot(outward, sideways)) / RADIAN,
    lng: ((origin.lng + atan2(sideways, outward) / RADIAN + 540) % 360) - 180,
  };
}
