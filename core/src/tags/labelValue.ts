import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';

export const scanMethods = ['qr', 'nfc'] as const;
export type ScanMethod = (typeof scanMethods)[number];

/** What a reader gave. `qr` stands for anything that the camera reads. */
export interface Scan {
  method: ScanMethod;
  value: string;
}

const LABEL_URL = /^[a-z]+:\/[^?#\s]*\/t\/([0-9a-f]{32})\/?(?:[?#].*)?$/i;
const UPC_A_AS_EAN_13 = /^0\d{12}$/;
const ISO_15693_BYTES = 8;
const HASH_BYTES = 16;

/** What an asset's label encodes, so that any phone's camera can open it. A checkpoint's encodes the bare value. */
export const labelUrl = (publicUrl: string, qrValue: string) =>
  `${publicUrl.replace(/\/$/, '')}/t/${qrValue}`;

function printedValue(scanned: string) {
  const text = scanned.trim();
  // Some readers give a UPC-A barcode a leading zero, and others don't.
  if (UPC_A_AS_EAN_13.test(text)) return text.slice(1);
  return LABEL_URL.exec(text)?.[1]?.toLowerCase() ?? text;
}

function nfcValue(scanned: string) {
  const id = scanned.replace(/[\s:.,_-]/g, '').toUpperCase();
  if (id.length !== ISO_15693_BYTES * 2) return id;
  // ISO 15693 ids start with E0, and reach us in either byte order. Sorting settles one that also ends in E0.
  const reversed = (id.match(/../g) ?? []).reverse().join('');
  return [id, reversed].sort().find((order) => order.startsWith('E0')) ?? id;
}

/** The one spelling in which a label is stored and compared. */
export const labelValue = ({ method, value }: Scan) =>
  method === 'nfc' ? nfcValue(value) : printedValue(value);

/** Lets a device recognise a label with no signal, without holding what it would need to print a copy. */
export const labelHash = (scan: Scan) =>
  bytesToHex(sha256(utf8ToBytes(`${scan.method}:${labelValue(scan)}`)).subarray(0, HASH_BYTES));

export interface Labels {
  qr_value: string;
  barcode: string | null;
  nfc_uid: string | null;
}

/** The hash of each label that is on an asset or checkpoint. */
export const labelHashes = ({ qr_value, barcode, nfc_uid }: Labels, hash = labelHash) => [
  hash({ method: 'qr', value: qr_value }),
  ...(barcode ? [hash({ method: 'qr', value: barcode })] : []),
  ...(nfc_uid ? [hash({ method: 'nfc', value: nfc_uid })] : []),
];
