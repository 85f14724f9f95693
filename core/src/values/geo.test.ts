import fc from 'fast-check';
import { expect, test } from 'vitest';
import { metresBetween } from './geo';

const degrees = (limit) => fc.integer({ min: -limit * 1e6, max: limit * 1e6 }).map((micro) => micro / 1e6);
const point = fc.record({ lat: degrees(90), lng: degrees(180) });

test('known distances', () => {
  expect(metresBetween({ lat: 40, lng: -74 }, { lat: 40.002698, lng: -74 })).toBeCloseTo(300, 1);
  expect(metresBetween({ lat: 0, lng: 179.9995 }, { lat: 0, lng: -179.9995 })).toBeCloseTo(111.2, 1);
  expect(metresBetween({ lat: 60, lng: 10 }, { lat: 60, lng: 10.001 })).toBeCloseTo(55.6, 1);
});

test('distance is the same both ways, and no detour is shorter', () => {
  fc.assert(
    fc.property(point, point, point, (a, b, c) => {
      expect(metresBetween(a, b)).toBeCloseTo(metresBetween(b, a), 3);
      expect(metresBetween(a, b)).toBeLessThanOrEqual(metresBetween(a, c) + metresBetween(c, b) + 1);
    }),
  );
});
