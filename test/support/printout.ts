import { PDFiumLibrary } from '@hyzyla/pdfium';
import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import sharp from 'sharp';

const PIXELS_PER_MM = 8;
const MM_PER_PT = 25.4 / 72;

let library;

async function readPdf(pdf, read) {
  const document = await (await (library ??= PDFiumLibrary.init())).loadDocument(pdf);
  try {
    return await read(document);
  } finally {
    document.destroy();
  }
}

async function cutOut(sheet, box) {
  const { data, width, height } = await sheet.render({ scale: PIXELS_PER_MM * MM_PER_PT, render: 'bitmap' });
  const inPixels = Object.entries(box).map(([side, mm]) => [side, Math.round(mm * PIXELS_PER_MM)]);
  return sharp(data, { raw: { width, height, channels: 4 } })
    .extract(Object.fromEntries(inPixels))
    .png()
    .toBuffer();
}

/** Takes what the app last sent to the print dialog, and gives the pages of its PDF. With SCREENSHOTS set, saves that too. */
export async function printedPages(page, name) {
  const frame = page.locator('iframe#printout');
  const printer = await page.context().newPage();
  await printer.setContent(await frame.getAttribute('srcdoc'));
  const pdf = await printer.pdf({ preferCSSPageSize: true });
  await printer.close();
  await frame.evaluate((element) => element.remove());
  if (process.env.SCREENSHOTS) await writeFile(join(process.env.SCREENSHOTS, `${name}.pdf`), pdf);

  function describe(sheet, index) {
    const { originalWidth, originalHeight } = sheet.getOriginalSize();
    return {
      /** PDFium guesses the spaces and line breaks, and on a nearly empty page may guess wrong. */
      text: sheet.getText(),
      sizePt: [Math.round(originalWidth), Math.round(originalHeight)],
      /** A picture of the part at `left`, `top`, `width` and `height`, in millimetres. */
      cut: (box) => readPdf(pdf, (document) => cutOut(document.getPage(index), box)),
    };
  }
  return readPdf(pdf, (document) => [...document.pages()].map(describe));
}
