import { inGroupsOf } from '@keyround/core/values/inGroupsOf';
import type { Paper } from '../domain/printer';
import { markup } from './html';
import { inks, mark, printPages, type PageSetup } from './pages';
import { qrCode } from './qrCode';

export interface PrintedLabel {
  /** What the QR code holds. */
  content: string;
  title: string;
  /** What to type where the label won't scan. */
  code?: string;
  /** Where it goes. */
  place: string;
}

/** In millimetres. They match the common sheets of 14 (99.1 × 38.1 mm) and of 10 (4 × 2 in). */
const grids = {
  a4: { columns: 2, rows: 7, width: 99.1, height: 38.1, left: 4.65, top: 15.15, gap: 2.5 },
  letter: { columns: 2, rows: 5, width: 101.6, height: 50.8, left: 3.97, top: 12.7, gap: 4.76 },
};

export const labelsPerSheet = (paper: Paper) => grids[paper].columns * grids[paper].rows;

/** `skip` leaves the first places blank, for a sheet that is partly used. */
export async function printLabels(setup: PageSetup, labels: readonly PrintedLabel[], skip = 0) {
  const { columns, width, height, left, top, gap } = grids[setup.paper];
  const styles = `
    .sheet { position: absolute; left: ${left}mm; top: ${top}mm; display: grid; column-gap: ${gap}mm;
      grid-template-columns: repeat(${columns}, ${width}mm); grid-auto-rows: ${height}mm }
    .label { display: flex; align-items: center; padding: 0 4mm 0 1.5mm; overflow: hidden }
    .qr { flex: none; width: ${height - 3}mm }
    .words { min-width: 0 }
    .words div { display: -webkit-box; -webkit-box-orient: vertical; -webkit-line-clamp: 2; overflow: hidden;
      overflow-wrap: anywhere; margin: 1mm 0 }
    .words .name { font-size: 13pt; font-weight: 700; -webkit-line-clamp: 3 }
    .code { font-size: 11pt; font-family: Menlo, Consolas, monospace }
    footer { display: flex; align-items: center; gap: 1.5mm; margin-top: -1mm }
    footer svg { flex: none; width: 4.5mm }
    .place { font-size: 8pt; color: ${inks.secondary} }`;
  const drawn = await Promise.all(
    labels.map(
      async ({ content, title, code, place }) => markup`<div class="label">
        <div class="qr">${await qrCode(content)}</div>
        <div class="words"><div class="name">${title}</div><div class="code">${code}</div><footer>${mark}<div class="place">${place}</div></footer></div>
      </div>`,
    ),
  );
  const blanks = Array.from({ length: skip }, () => markup`<div></div>`);
  const sheets = inGroupsOf(labelsPerSheet(setup.paper), [...blanks, ...drawn]);
  return printPages(
    setup,
    styles,
    sheets.map((sheet) => markup`<div class="sheet">${sheet}</div>`),
  );
}
