import QRCode from 'qrcode';
import { Html } from './html';

/** An SVG as wide as its parent, with the white border that readers need. */
export const qrCode = async (content: string) => new Html(await QRCode.toString(content, { type: 'svg' }));
