import { File } from 'expo-file-system';
import { Orientation, printAsync, printToFileAsync } from 'expo-print';
import { paperSizes, type Printer, type Printout } from '../../domain/printer';
import { share } from './sharing';

async function renderPdf({ html, paper, landscape }: Printout) {
  const { width, height } = paperSizes[paper];
  const size = landscape ? { width: height, height: width } : { width, height };
  // Android would otherwise apply the person's text size, and overflow each page.
  return (await printToFileAsync({ html, ...size, textZoom: 100 })).uri;
}

export const printer: Printer = {
  async print(printout) {
    // By way of a PDF, because Android ignores the paper size when it prints HTML.
    const uri = await renderPdf(printout);
    try {
      await printAsync({
        uri,
        orientation: printout.landscape ? Orientation.landscape : Orientation.portrait,
      });
    } catch (error) {
      // This is how iOS says that the dialog was closed.
      if ((error as { code?: string }).code !== 'ERR_PRINT_INCOMPLETE') throw error;
    }
  },
  async sharePdf(printout) {
    const uri = await renderPdf(printout);
    await share({ name: `${printout.name}.pdf`, mimeType: 'application/pdf' }, (file) =>
      new File(uri).move(file),
    );
  },
};
