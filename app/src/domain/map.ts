import type { Point } from '@keyround/core/values/geo';
import type { ComponentType } from 'react';

export interface MapPin extends Point {
  id: string;
  /** A character or two inside the pin, such as its place on a route. */
  label?: string;
  tone?: 'accent' | 'good' | 'warning' | 'danger' | 'neutral';
}

/** A map frames all that it is given. */
export interface MapProps {
  accessibilityLabel: string;
  height: number;
  fence?: Point & { radius_m: number };
  /** A person, with the circle of their accuracy. */
  position?: Point & { accuracy_m: number; tone?: 'danger' };
  pins?: readonly MapPin[];
  path?: readonly Point[];
  onPlace?: (point: Point) => void;
}

export type MapView = ComponentType<MapProps>;
