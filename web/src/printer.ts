import type { Printer, Printout } from '@keyround/app/src/domain/printer';

const FRAME_ID = 'printout';

async function loadFrame({ name, html }: Printout) {
  // A frame stays until the next printout, since phones' browsers read it after `print` has returned.
  document.getElementById(FRAME_ID)?.remove();
  const frame = Object.assign(document.createElement('iframe'), { id: FRAME_ID, title: name, srcdoc: html });
  frame.sandbox.add('allow-same-origin', 'allow-modals');
  frame.style.cssText = 'position: fixed; width: 0; height: 0; border: 0; visibility: hidden';
  await new Promise((resolve) => {
    // Called during the load event, `print` returns at once and opens its dialog later.
    frame.onload = () => setTimeout(resolve);
    document.body.append(frame);
  });
  return frame;
}

async function print(printout: Printout) {
  const frame = await loadFrame(printout);
  // The dialog names a PDF after the outer page.
  const { title } = document;
  document.title = printout.name;
  frame.contentWindow?.print();
  document.title = title;
}

export const printer: Printer = { print, sharePdf: print };
