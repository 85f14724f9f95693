import { paperSizes, type Paper, type Printout } from '../domain/printer';
import { keyOutline } from '../theme/keyOutline';
import { palettes } from '../theme/palette';
import { Html, markup } from './html';

export type PageSetup = Omit<Printout, 'html'>;

/** Paper is always dark on white. */
export const { colors, inks } = palettes.light;

export const mark = markup`<svg viewBox="0 0 80 80">
  <rect width="80" height="80" rx="22" fill="${colors.accent}"/>
  <path d="${keyOutline.body}" fill="none" stroke="${inks.onAccent}" stroke-width="8" stroke-linecap="round"/>
  <path d="${keyOutline.teeth}" stroke="${inks.onAccent}" stroke-width="6" stroke-linecap="round"/>
</svg>`;

/** The mark and the name, in the size of the text around them. */
export const wordmark = markup`<span class="wordmark">${mark}Keyround</span>`;

const LETTER_REGIONS = /-(US|CA|MX|PR|PH|CL|CO|CR|DO|GT|NI|PA|SV|VE|BZ)\b/;

export const usualPaper = (locale: string): Paper => (LETTER_REGIONS.test(locale) ? 'letter' : 'a4');

/** In points. */
export function pageSize({ paper, landscape }: PageSetup) {
  const { width, height } = paperSizes[paper];
  return landscape ? { width: height, height: width } : { width, height };
}

/** One sheet of paper for each of `pages`, with no margins. Labels and posters place their own content on it. */
export function printPages(setup: PageSetup, styles: string, pages: readonly Html[]): Printout {
  const { name, paper, landscape } = setup;
  const { width, height } = pageSize(setup);
  // A page is a point short, since rounding up would spill it onto a blank one.
  const base = `
    @page { size: ${width}pt ${height}pt; margin: 0 }
    * { box-sizing: border-box; margin: 0; -webkit-print-color-adjust: exact; print-color-adjust: exact }
    body { font-family: Helvetica, Arial, Roboto, sans-serif; color: ${colors.paperInk};
      background: ${colors.paper}; -webkit-text-size-adjust: none }
    svg { display: block; width: 100% }
    .wordmark { display: inline-flex; align-items: center; gap: 0.45em; font-weight: 700; color: ${inks.text} }
    .wordmark svg { width: 1.5em }
    .page { position: relative; width: ${width}pt; height: ${height - 1}pt; overflow: hidden }
    .page + .page { page-break-before: always }`;
  const head = markup`<meta charset="utf-8"><title>${name}</title><style>${new Html(base + styles)}</style>`;
  const body = pages.map((page) => markup`<section class="page">${page}</section>`);
  return {
    name,
    paper,
    landscape,
    html: markup`<!doctype html><head>${head}</head><body>${body}</body>`.markup,
  };
}
