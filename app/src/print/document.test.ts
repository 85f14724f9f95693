import fc from 'fast-check';
import { expect, test } from 'vitest';
import { facts, heading, table, text } from './blocks';
import { printDocument } from './document';
import { printLabels } from './labelSheets';
import { usualPaper } from './pages';
import { wrapText } from './wrapText';

const pagesIn = ({ html }) => html.split('<section').slice(1);
const pagesOf = (...blocks) =>
  pagesIn(printDocument({ name: 'Report', paper: 'a4', organization: 'Estates', title: 'Patrols', blocks }));
const lines = (count) => Array.from({ length: count }, (_, n) => `line ${n}.`);

test('wrapping loses no letter, and keeps a text’s own line breaks', () => {
  expect(wrapText('one two three\r\n\nfour', 50, { sizePt: 10 })).toEqual(['one two', 'three', '', 'four']);
  fc.assert(
    fc.property(
      fc.string({ unit: 'grapheme', maxLength: 200 }),
      fc.integer({ min: 5, max: 300 }),
      (words, widthPt) => {
        const wrapped = wrapText(words, widthPt, { sizePt: 10 });
        expect(wrapped.join('').replace(/\s/g, '')).toBe(words.replace(/\s/g, ''));
      },
    ),
  );
});

test('a long table has every row once, under its headings on each numbered page', () => {
  const rows = lines(100).map((line) => [line]);
  const pages = pagesOf(table({ columns: [{ label: 'Guard' }], rows, totals: ['In all'] }));
  expect(pages).toHaveLength(3);
  pages.forEach((page, index) =>
    expect(page).toMatch(new RegExp(`Estates.*Guard.*line.*${index + 1} of 3`, 's')),
  );
  expect(pages.join().match(/line \d+\.|In all/g)).toEqual([...lines(100), 'In all']);
});

test('a cell taller than a page carries on overleaf', () => {
  const pages = pagesOf(facts([['Notes', lines(120).join('\n')]]));
  expect(pages.length).toBeGreaterThan(2);
  expect(pages.join().match(/line \d+\./g)).toEqual(lines(120));
});

test('a heading stays with what follows it', () => {
  for (let count = 40; count < 52; count++) {
    const pages = pagesOf(text(lines(count).join('\n')), heading('Review'), text('Closed'));
    expect(pages.find((page) => page.includes('Review'))).toContain('Closed');
  }
});

test('people’s text is never markup', async () => {
  const words = '</style><img src=x onerror="1">';
  const blocks = [
    text(words),
    heading(words),
    facts([[words, words]]),
    table({ columns: [{ label: words }], rows: [[words]] }),
  ];
  const setup = { name: words, paper: 'letter' };
  const report = printDocument({ ...setup, organization: words, title: words, subtitle: words, blocks });
  const labels = await printLabels(setup, [{ content: words, title: words, code: words, place: words }]);
  for (const { html } of [report, labels]) expect(html).not.toContain('<img');
});

test('labels fill 14 to an A4 sheet and 10 to a Letter one, after those already used', async () => {
  const labels = lines(14).map((title) => ({ content: title, title, place: '' }));
  const sheets = async (paper, skip) =>
    pagesIn(await printLabels({ name: 'Labels', paper }, labels, skip)).map(
      (page) => page.match(/class="qr"><svg/g).length,
    );
  expect([await sheets('a4'), await sheets('a4', 3), await sheets('letter')]).toEqual([
    [14],
    [11, 3],
    [10, 4],
  ]);
  expect(['en-US', 'es-MX', 'en-GB', 'es', 'ca-ES'].map(usualPaper)).toEqual([
    'letter',
    'letter',
    'a4',
    'a4',
    'a4',
  ]);
});
