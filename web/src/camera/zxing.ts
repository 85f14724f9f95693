import { Asset } from 'expo-asset';
import {
  prepareZXingModule,
  purgeZXingModule,
  readBarcodes,
  type ReaderOptions,
  type ReadResult,
} from 'zxing-wasm/reader';
import decoderFile from 'zxing-wasm/reader/zxing_reader.wasm';

const overrides = { locateFile: () => Asset.fromModule(decoderFile).uri };
const readerOptions: ReaderOptions = {
  formats: [
    'QRCode',
    'DataMatrix',
    'Aztec',
    'PDF417',
    'Code128',
    'Code39',
    'Code93',
    'EAN13',
    'EAN8',
    'UPCA',
  ],
  maxNumberOfSymbols: 1,
  textMode: 'Plain',
};

export async function loadDecoder() {
  try {
    await prepareZXingModule({ overrides, fireImmediately: true });
  } catch (error) {
    // The library would otherwise remember the failure for good.
    purgeZXingModule();
    throw error;
  }
}

/** Phones read a UPC-A code as 12 digits, and this decoder pads it to 13. */
const textOf = ({ text, symbology }: ReadResult) =>
  symbology === 'EANUPC' ? text.replace(/^0(?=\d{12}$)/, '') : text;

export async function readCode(frame: ImageData) {
  await loadDecoder();
  const [result] = await readBarcodes(frame, readerOptions);
  return result ? textOf(result) : null;
}
