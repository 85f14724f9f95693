export interface Point {
  lat: number;
  lng: number;
}

export const EARTH_RADIUS_M = 6_371_000;

const radians = (degrees: number) => (degrees * Math.PI) / 180;

/** Great-circle distance, by the haversine formula. */
export function metresBetween(a: Point, b: Point) {
  const northSouth = Math.sin(radians(b.lat - a.lat) / 2) ** 2;
  const eastWest = Math.sin(radians(b.lng - a.lng) / 2) ** 2;
  const chord = northSouth + Math.cos(radians(a.lat)) * Math.cos(radians(b.lat)) * eastWest;
  return 2 * EARTH_RADIUS_M * Math.asin(Math.min(1, Math.sqrt(chord)));
}
