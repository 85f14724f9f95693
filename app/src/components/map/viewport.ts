import type { Point } from '@keyround/core/values/geo';
import type { PixelSize } from '../../domain/photo';
import type { Extent } from './extent';
import { offsetOf, pointAt, type Offset } from './projection';

export interface Pixel {
  x: number;
  y: number;
}

export interface Viewport extends PixelSize {
  origin: Point;
  middle: Offset;
  metresPerPixel: number;
}

/** Room for a pin at the very edge of the content. */
export const MARGIN_PX = 28;
const SCALE_BAR_MAX_PX = 80;
const ZOOM_SPAN_M = { min: 15, max: 100_000 };

const middleOf = ({ west, east, south, north }: Extent) => ({
  east: (west + east) / 2,
  north: (south + north) / 2,
});

export function fitViewport(extent: Extent, size: PixelSize): Viewport {
  const usable = (pixels: number) => Math.max(1, pixels - 2 * MARGIN_PX);
  const metresPerPixel = Math.max(
    (extent.east - extent.west) / usable(size.width),
    (extent.north - extent.south) / usable(size.height),
  );
  return { ...size, origin: extent.origin, middle: middleOf(extent), metresPerPixel };
}

export function toPixel({ origin, middle, metresPerPixel, width, height }: Viewport, point: Point): Pixel {
  const { east, north } = offsetOf(origin, point);
  return {
    x: width / 2 + (east - middle.east) / metresPerPixel,
    y: height / 2 - (north - middle.north) / metresPerPixel,
  };
}

export function toPoint({ origin, middle, metresPerPixel, width, height }: Viewport, { x, y }: Pixel): Point {
  return pointAt(origin, {
    east: middle.east + (x - width / 2) * metresPerPixel,
    north: middle.north - (y - height / 2) * metresPerPixel,
  });
}

/** Magnifies around `anchor`, which stays where it is on the screen. Null past the limits of zoom. */
export function zoomExtent(extent: Extent, factor: number, anchor: Point | null): Extent | null {
  const span = Math.max(extent.east - extent.west, extent.north - extent.south) / factor;
  if (factor > 1 ? span < ZOOM_SPAN_M.min : span > ZOOM_SPAN_M.max) return null;
  const fixed = anchor ? offsetOf(extent.origin, anchor) : middleOf(extent);
  const pull = (edge: number, towards: number) => towards + (edge - towards) / factor;
  return {
    origin: extent.origin,
    west: pull(extent.west, fixed.east),
    east: pull(extent.east, fixed.east),
    south: pull(extent.south, fixed.north),
    north: pull(extent.north, fixed.north),
  };
}

/** The longest round distance that fits the scale bar. */
export function scaleBarOf({ metresPerPixel }: Viewport) {
  const most = SCALE_BAR_MAX_PX * metresPerPixel;
  const magnitude = 10 ** Math.floor(Math.log10(most));
  const metres = magnitude * ([5, 2].find((step) => step * magnitude <= most) ?? 1);
  return { metres, pixels: metres / metresPerPixel };
}
