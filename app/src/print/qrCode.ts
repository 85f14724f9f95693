import { Html } from './html';

/** An SVG as wide as its parent, with the white border that readers need. */
export async function qrCode(content: string) {
  const { toString } = await import('qrcode');
  return new Html(await toString(content, { type: 'svg', errorCorrectionLevel: 'M' }));
}
