import { metresBetween, type Point } from '@keyround/core/values/geo';
import { useState } from 'react';
import type { MapProps } from '../../domain/map';
import { extentOf, type Extent } from './extent';

/** A form may round the coordinates that it is given. */
const SAME_PLACE_M = 1.5;

interface Hold {
  extent: Extent | null;
  placed: Point | null;
  radius: number | undefined;
  signature: string;
}

/** Six decimals are about 10 cm. */
const rounded = (degrees: number) => Number(degrees.toFixed(6));

/**
 * What a map shows. It frames its content, but holds still after a tap or a zoom, until the content changes in
 * some other way: pasted coordinates, say, or a new radius.
 */
export function useFraming(props: MapProps) {
  const { fence, pins = [], onPlace } = props;
  const [lastHold, setHold] = useState<Hold | null>(null);
  const marks = fence ? [fence, ...pins] : pins;
  const signature = marks.map(({ lat, lng }) => `${lat},${lng}`).join(' ');
  const radius = fence?.radius_m;

  const isMarked = (point: Point | null) =>
    point && marks.some((mark) => metresBetween(mark, point) < SAME_PLACE_M);
  const holds =
    lastHold && lastHold.radius === radius && (lastHold.signature === signature || isMarked(lastHold.placed));
  const { extent, placed } = holds ? lastHold : { extent: extentOf(props), placed: null };

  return {
    extent,
    placed,
    show: (chosen: Extent | null) => setHold({ extent: chosen, placed, radius, signature }),
    place({ lat, lng }: Point) {
      if (!onPlace) return;
      const point = { lat: rounded(lat), lng: rounded(lng) };
      // The first tap on a map of the whole world is rough, so the map does close in on that one.
      if (extent) setHold({ extent, placed: point, radius, signature });
      onPlace(point);
    },
  };
}
