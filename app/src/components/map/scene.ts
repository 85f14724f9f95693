import { metresBetween, type Point } from '@keyround/core/values/geo';
import type { MapPin } from '../../domain/map';
import { palettes, type Ink, type Palette, type Tone } from '../../theme/palette';
import type { MapContent } from './extent';

export interface SceneMark {
  key: string;
  at: Point;
  size: number;
  fill: string;
  label?: string;
  ink?: Ink;
}

/** What to draw, in order. The plan and both street maps draw the same scene. */
export interface Scene {
  discs: { key: string; centre: Point; radius_m: number; fill: string; stroke: string }[];
  lines: { key: string; points: readonly Point[]; stroke: string; width: number; dashed: boolean }[];
  marks: SceneMark[];
}

/** As `rgba()`, since Google Maps documents no eight-digit colours. */
const withOpacity = (hex: string, opacity: number) =>
  `rgba(${[1, 3, 5].map((at) => parseInt(hex.slice(at, at + 2), 16)).join()},${opacity})`;

// Pins keep their colours in the dark, where their white ring sets them off.
const { fills, inks, colors } = palettes.light;
const pinLooks: Record<Tone, { fill: string; ink: Ink }> = {
  accent: { fill: fills.accent, ink: 'onAccent' },
  good: { fill: inks.good, ink: 'onMain' },
  warning: { fill: palettes.dark.inks.warning, ink: 'onAccent' },
  danger: { fill: colors.alarm, ink: 'onMain' },
  neutral: { fill: inks.neutral, ink: 'onMain' },
};

const pinMark = ({ id, lat, lng, label, tone = 'accent' }: MapPin): SceneMark => ({
  key: `pin ${id}`,
  at: { lat, lng },
  size: label ? 28 : 20,
  label,
  ...pinLooks[tone],
});

export function sceneOf({ fence, position, pins = [], path = [] }: MapContent, palette: Palette): Scene {
  const { discs, lines, marks }: Scene = { discs: [], lines: [], marks: [] };
  const { accent, alarm, outline } = palette.colors;

  if (fence) {
    discs.push({
      key: 'fence',
      centre: fence,
      radius_m: fence.radius_m,
      fill: withOpacity(accent, 0.13),
      stroke: accent,
    });
    // Among pins, the centre would pass for one of them.
    if (pins.length === 0) marks.push({ key: 'centre', at: fence, size: 14, fill: accent });
  }
  if (path.length > 1) lines.push({ key: 'path', points: path, stroke: outline, width: 2.5, dashed: false });
  marks.push(...pins.map(pinMark));

  if (position) {
    const fill = position.tone === 'danger' ? alarm : palette.chartSeries[2];
    const wash = withOpacity(fill, 0.22);
    discs.push({
      key: 'accuracy',
      centre: position,
      radius_m: position.accuracy_m,
      fill: wash,
      stroke: wash,
    });
    marks.push({ key: 'position', at: position, size: position.tone ? 22 : 17, fill });
    if (fence && metresBetween(fence, position) > fence.radius_m) {
      lines.push({ key: 'distance', points: [fence, position], stroke: outline, width: 1.5, dashed: true });
    }
  }
  return { discs, lines, marks };
}
