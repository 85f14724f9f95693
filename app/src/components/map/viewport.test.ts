import { metresBetween } from '@keyround/core/values/geo';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { extentOf } from './extent';
import { pointAt } from './projection';
import { fitViewport, MARGIN_PX, scaleBarOf, toPixel, toPoint, zoomExtent } from './viewport';

const between = (min, max) => fc.double({ min, max, noNaN: true });
const offset = fc.record({
  east: fc.integer({ min: -5000, max: 5000 }),
  north: fc.integer({ min: -5000, max: 5000 }),
});

const scene = fc
  .record({
    fence: fc.record({
      lat: between(-89.9, 89.9),
      lng: between(-180, 180),
      radius_m: fc.integer({ min: 20, max: 2000 }),
    }),
    offsets: fc.array(offset, { minLength: 1, maxLength: 8 }),
    size: fc.record({
      width: fc.integer({ min: 240, max: 1400 }),
      height: fc.integer({ min: 140, max: 600 }),
    }),
  })
  .map(({ fence, offsets, size }) => {
    const pins = offsets.map((each) => pointAt(fence, each));
    const extent = extentOf({ fence, pins });
    return { fence, pins, size, extent, view: fitViewport(extent, size) };
  });

const forAnyScene = (check) => fc.assert(fc.property(scene, (each) => void check(each)));
const pixelsBetween = (a, b) => Math.hypot(a.x - b.x, a.y - b.y);

describe('the plan, anywhere on Earth', () => {
  it('draws the distance that the geofence measures', () =>
    forAnyScene(({ fence, pins: [pin], view }) => {
      const drawn = pixelsBetween(toPixel(view, fence), toPixel(view, pin)) * view.metresPerPixel;
      expect(drawn).toBeCloseTo(metresBetween(fence, pin), 2);
    }));

  it('turns a tap on a pin into the place of that pin', () =>
    forAnyScene(({ pins: [pin], view }) => {
      const tapped = toPoint(view, toPixel(view, pin));
      expect(metresBetween(tapped, pin)).toBeLessThan(0.01);
      expect(Math.abs(tapped.lng)).toBeLessThanOrEqual(180);
    }));

  it('keeps every pin and the whole fence inside its margins', () =>
    forAnyScene(({ fence, pins, view }) => {
      for (const mark of [fence, ...pins]) {
        const { x, y } = toPixel(view, mark);
        const clearance = Math.min(x, y, view.width - x, view.height - y);
        expect(clearance - (mark.radius_m ?? 0) / view.metresPerPixel).toBeGreaterThan(MARGIN_PX - 0.01);
      }
    }));

  it('zooms around the placed point without moving it', () =>
    forAnyScene(({ pins: [pin], extent, size, view }) => {
      const closer = fitViewport(zoomExtent(extent, 2, pin), size);
      expect(view.metresPerPixel / closer.metresPerPixel).toBeCloseTo(2);
      expect(pixelsBetween(toPixel(view, pin), toPixel(closer, pin))).toBeLessThan(0.01);
    }));

  it('has a scale bar of a round length that is easy to see', () =>
    forAnyScene(({ view }) => {
      const { metres, pixels } = scaleBarOf(view);
      expect(String(metres)).toMatch(/^[125]0*$/);
      expect(pixels).toBeGreaterThan(31);
      expect(pixels).toBeLessThan(81);
    }));

  it('has north up and east to the right, across the date line too', () => {
    const pins = [
      { lat: -16.8, lng: 179.999 },
      { lat: -16.799, lng: -179.999 },
    ];
    const view = fitViewport(extentOf({ pins }), { width: 300, height: 300 });
    const [southWest, northEast] = pins.map((pin) => toPixel(view, pin));
    expect(northEast.x).toBeGreaterThan(southWest.x);
    expect(northEast.y).toBeLessThan(southWest.y);
    expect(view.metresPerPixel).toBeLessThan(1);
  });
});
