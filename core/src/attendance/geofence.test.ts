import fc from 'fast-check';
import { expect, test } from 'vitest';
import { positionProblem } from './geofence';

const fence = { lat: 40, lng: -74, radius_m: 100 };
const verdict = (fields) => positionProblem({ ...fence, accuracy_m: 10, ...fields }, fence);

test.each([
  [40.002698, 'Outside site area (300 m)'],
  [40.000899, undefined],
  [40.000903, 'Outside site area (101 m)'],
])('latitude %d gives %s', (lat, message) => {
  expect(verdict({ lat })?.wording('en')).toBe(message);
});

test('accuracy 50 passes and 50.1 does not', () => {
  expect(verdict({ accuracy_m: 50 })).toBeNull();
  expect(verdict({ accuracy_m: 50.1 }).wording('en')).toBe('Location is not accurate enough (±51 m)');
});

test('a mock position is named before poor accuracy, and that before distance', () => {
  expect(verdict({ lat: 41, accuracy_m: 80, mocked: true }).code).toBe('mock_location');
  expect(verdict({ lat: 41, accuracy_m: 80 }).code).toBe('poor_accuracy');
});

/** Where a walk along a great circle ends, by the direct formula rather than the haversine. */
function walk({ lat, lng }, bearing, metres) {
  const [from, arc, perDegree] = [(lat * Math.PI) / 180, metres / 6_371_000, Math.PI / 180];
  const to = Math.asin(Math.sin(from) * Math.cos(arc) + Math.cos(from) * Math.sin(arc) * Math.cos(bearing));
  const east = Math.atan2(
    Math.sin(bearing) * Math.sin(arc) * Math.cos(from),
    Math.cos(arc) - Math.sin(from) * Math.sin(to),
  );
  return { lat: to / perDegree, lng: ((lng + east / perDegree + 540) % 360) - 180, accuracy_m: 5 };
}

test('anywhere on Earth the fence is a circle, and a refusal never shows a distance within it', () => {
  const between = (min, max) => fc.double({ min, max, noNaN: true });
  const fences = fc.record({
    lat: between(-85, 85),
    lng: between(-180, 180),
    radius_m: fc.integer({ min: 20, max: 2000 }),
  });
  fc.assert(
    fc.property(fences, between(0, 2 * Math.PI), between(0.01, 19), (site, bearing, margin) => {
      expect(positionProblem(walk(site, bearing, site.radius_m - margin), site)).toBeNull();
      const { distance } = positionProblem(walk(site, bearing, site.radius_m + margin), site).details;
      expect(distance).toBeGreaterThan(site.radius_m);
      expect(Math.abs(distance - site.radius_m - margin)).toBeLessThan(1);
    }),
  );
});
