import { textsOf } from '../i18n/i18n';
import { blockStyles, text, type Block, type Strip } from './blocks';
import { chartStyles } from './charts';
import { markup } from './html';
import { colors, inks, pageSize, printPages, wordmark, type PageSetup } from './pages';

interface Document extends PageSetup {
  organization: string;
  title: string;
  subtitle?: string;
  /** At the head of every page: the title, unless given. */
  runningTitle?: string;
  blocks: readonly (Block | false)[];
}

const MARGIN_PT = 42;
/** Each leaves room for the line that is repeated there. */
const TOP_PT = 72;
const BOTTOM_PT = 60;
const BETWEEN_BLOCKS_PT = 16;
const UNDER_HEADING_PT = 4;

const styles = `${blockStyles}${chartStyles}
  header, main, footer { position: absolute; left: ${MARGIN_PT}pt; right: ${MARGIN_PT}pt }
  header, footer { display: flex; justify-content: space-between; gap: 24pt; font-size: 8.5pt; color: ${inks.secondary} }
  header { top: 36pt; padding-bottom: 7pt; border-bottom: 1.5pt solid ${colors.accent} }
  header * { overflow: hidden; white-space: nowrap; text-overflow: ellipsis }
  header b { color: ${inks.text} }
  main { top: ${TOP_PT}pt }
  footer { bottom: 32pt; align-items: center }`;

const heightOf = (strips: readonly Strip[]) => strips.reduce((sum, { heightPt }) => sum + heightPt, 0);

const boxed = ({ content, heightPt }: Strip) => markup`<div style="height: ${heightPt}pt">${content}</div>`;

/** Runs of strips that must share a page. */
function unbrokenRuns(strips: readonly Strip[]) {
  const runs: Strip[][] = [];
  strips.forEach((strip, index) => {
    if (strips[index - 1]?.keepWithNext) runs.at(-1)?.push(strip);
    else runs.push([strip]);
  });
  return runs;
}

function paginate(strips: readonly Strip[], roomPt: number) {
  let page: Strip[] = [];
  const pages = [page];
  for (const run of unbrokenRuns(strips)) {
    if (page.length > 0 && heightOf(page) + heightOf(run) > roomPt) {
      page = [...(run[0]?.heading ?? [])];
      pages.push(page);
    }
    page.push(...run);
  }
  return pages;
}

function withSpaceAfter(strips: Strip[]) {
  const last = strips.at(-1);
  if (!last) return [];
  const spacePt = last.keepWithNext ? UNDER_HEADING_PT : BETWEEN_BLOCKS_PT;
  return [...strips.slice(0, -1), { ...last, content: boxed(last), heightPt: last.heightPt + spacePt }];
}

/** Flows blocks onto numbered pages under a running heading. We do it ourselves, since not every printer's CSS can. */
export function printDocument({ organization, title, subtitle, runningTitle, blocks, ...setup }: Document) {
  const t = textsOf('common');
  const { width, height } = pageSize(setup);
  const widthPt = width - 2 * MARGIN_PT;
  const opening = [...text(title, 'title')(widthPt), ...(subtitle ? text(subtitle, 'note')(widthPt) : [])];
  const strips = [opening, ...blocks.map((block) => (block ? block(widthPt) : []))].flatMap(withSpaceAfter);
  const pages = paginate(strips, height - TOP_PT - BOTTOM_PT).map(
    (page, index, all) => markup`
      <header><b>${organization}</b><span>${runningTitle ?? title}</span></header>
      <main>${page.map(boxed)}</main>
      <footer>${wordmark}<span>${t('partOfWhole', { part: index + 1, whole: all.length })}</span></footer>`,
  );
  return printPages(setup, styles, pages);
}
