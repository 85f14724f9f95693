import { readFile } from 'node:fs/promises';
import { prepareZXingModule, readBarcodes } from 'zxing-wasm/reader';

// Left to itself, the library would download its decoder.
const wasmBinary = await readFile(new URL(import.meta.resolve('zxing-wasm/reader/zxing_reader.wasm')));
prepareZXingModule({ overrides: { wasmBinary } });

/** What a phone's camera app would make of this picture. */
export const readQrCode = async (picture) => (await readBarcodes(picture, { formats: ['QRCode'] }))[0]?.text;
