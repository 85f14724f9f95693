import { PDFiumLibrary } from '@hyzyla/pdfium';
import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import sharp from 'sharp';

const PIXELS_PER_MM = 8;
const MM_PER_PT = 25.4 / 72;

async function readSheet(sheet) {
  // Rendering closes the page.
  const text = sheet.getText();
  const { data, width, height, originalWidth, originalHeight } = await sheet.render({
    scale: PIXELS_PER_MM * MM_PER_PT,
    render: 'bitmap',
  });
  const inPixels = (box) =>
    Object.fromEntries(Object.entries(box).map(([side, mm]) => [side, Math.round(mm * PIXELS_PER_MM)]));
  return {
    /** PDFium guesses the spaces and line breaks, and on a nearly empty page may guess wrong. */
    text,
    sizePt: [Math.round(originalWidth), Math.round(originalHeight)],
    /** A picture of the part at `left`, `top`, `width` and `height`, in millimetres. */
    cut: (box) =>
      sharp(data, { raw: { width, height, channels: 4 } })
        .extract(inPixels(box))
        .png()
        .toBuffer(),
  };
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

  const library = await PDFiumLibrary.init();
  const document = await library.loadDocument(pdf);
  const sheets = [];
  for (const sheet of document.pages()) sheets.push(await readSheet(sheet));
  document.destroy();
  library.destroy();
  return sheets;
}
