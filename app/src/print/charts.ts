import { inGroupsOf } from '@keyround/core/values/inGroupsOf';
import { palettes, type Tone } from '../theme/palette';
import type { Block } from './blocks';
import { markup } from './html';
import { colors, inks } from './pages';
import { wrapText } from './wrapText';

const { fills } = palettes.light;

const GAP_PT = 8;
const TILE_PADDING_PT = 9;
const FIGURE_SIZE_PT = 16;
const DIGIT_EMS = 0.6;
const FIGURE_LINE_PT = 22;
const LINE_PT = 11;
const TITLE_PT = 20;
const BAR_ROW_PT = 14;
const PLOT_PT = 46;
const MAX_COLUMN_PT = 32;
const LETTERS_PT = 8;

export const chartStyles = `
  .across { display: flex; gap: ${GAP_PT}pt; font-size: ${LETTERS_PT}pt; line-height: ${LINE_PT}pt; white-space: pre }
  .across > * { flex: 1; min-width: 0 }
  .across .quiet { color: ${inks.secondary} }
  .tile { padding: ${TILE_PADDING_PT}pt; border-radius: 8pt; background: ${colors.field} }
  .figure { line-height: ${FIGURE_LINE_PT}pt; font-weight: 700 }
  .chart-title { display: block; font-size: 10.5pt; line-height: ${TITLE_PT}pt }
  .columns { gap: 2pt; text-align: center }
  .track { display: flex; align-items: flex-end; overflow: hidden; border-radius: 4pt; background: ${colors.field} }
  .columns .track { height: ${PLOT_PT}pt; max-width: ${MAX_COLUMN_PT}pt; margin: 2pt auto }
  .bar { display: flex; align-items: center; gap: 6pt; height: ${BAR_ROW_PT}pt }
  .bar span { width: 70pt }
  .bar .track { flex: 1; height: 7pt }
  .bar b { width: 28pt; text-align: right }`;

interface Figure {
  label: string;
  value: string;
  note?: string | false;
}

/** Large figures in rows of tiles. */
export const figureTiles =
  (figures: readonly Figure[], across: number): Block =>
  (widthPt) =>
    inGroupsOf(across, figures).map((row, index) => {
      const roomPt = (widthPt + GAP_PT) / row.length - GAP_PT - 2 * TILE_PADDING_PT;
      const tiles = row.map(({ value, label, note }) => ({
        value,
        label: wrapText(label, roomPt, { sizePt: LETTERS_PT, bold: true }),
        note: note ? wrapText(note, roomPt, { sizePt: LETTERS_PT }) : [],
      }));
      const lines = Math.max(...tiles.map(({ label, note }) => label.length + note.length));
      const sizePt = Math.min(FIGURE_SIZE_PT, ...row.map(({ value }) => roomPt / (value.length * DIGIT_EMS)));
      const abovePt = index === 0 ? 0 : GAP_PT;
      const heightPt = abovePt + 2 * TILE_PADDING_PT + FIGURE_LINE_PT + lines * LINE_PT;
      const drawn = tiles.map(
        ({ value, label, note }) =>
          markup`<div class="tile"><div class="figure" style="font-size: ${sizePt}pt">${value}</div><b>${label.join('\n')}</b><div class="quiet">${note.join('\n')}</div></div>`,
      );
      return {
        heightPt,
        content: markup`<div class="across" style="height: ${heightPt}pt; padding-top: ${abovePt}pt">${drawn}</div>`,
      };
    });

const titled = (title: string) => markup`<b class="chart-title">${title}</b>`;

const track = (width: number, height: number, tone: Tone) =>
  markup`<div class="track"><div style="width: ${100 * width}%; height: ${100 * height}%; background: ${fills[tone]}"></div></div>`;

/** Up to 15 columns, each filled to a share from 0 to 1. */
export const shareColumns =
  (title: string, columns: readonly { label: string; figure: string; share: number }[]): Block =>
  () => [
    {
      heightPt: TITLE_PT + PLOT_PT + 2 * LINE_PT + 4,
      content: markup`${titled(title)}<div class="across columns">${columns.map(
        ({ label, figure, share }) =>
          markup`<div><b>${figure}</b>${track(1, share, 'accent')}<div class="quiet">${label}</div></div>`,
      )}</div>`,
    },
  ];

interface Breakdown {
  title: string;
  parts: readonly { label: string; value: number; tone: Tone }[];
}

/** Parts of a whole, two charts across. Each part has a labelled bar of its own, so that it reads without colour. */
export const breakdowns =
  (charts: readonly Breakdown[], figureOf: (value: number) => string): Block =>
  () => {
    function draw({ title, parts }: Breakdown) {
      const largest = Math.max(...parts.map(({ value }) => value));
      const bars = parts.map(
        ({ label, value, tone }) =>
          markup`<div class="bar"><span>${label}</span>${track(value && value / largest, 1, tone)}<b>${figureOf(value)}</b></div>`,
      );
      return markup`<div>${titled(title)}${bars}</div>`;
    }
    return inGroupsOf(2, charts).map((pair) => ({
      heightPt: TITLE_PT + GAP_PT + BAR_ROW_PT * Math.max(...pair.map(({ parts }) => parts.length)),
      content: markup`<div class="across" style="gap: 28pt">${pair.map(draw)}</div>`,
    }));
  };
