import fc from 'fast-check';
import { expect, test } from 'vitest';
import { labelHash, labelHashes, labelUrl, labelValue } from './labelValue';

const nfc = (value) => labelValue({ method: 'nfc', value });
const qr = (value) => labelValue({ method: 'qr', value });
const ISSUED = '0123456789abcdef0123456789abcdef';
const hex = (bytes, separator = '') =>
  bytes.map((byte) => byte.toString(16).padStart(2, '0')).join(separator);

test('an NFC id ignores case and separators', () => {
  for (const id of ['04:0a:1b', '04-0A-1B', ' 04 0a 1b\n', '040A1B']) expect(nfc(id)).toBe('040A1B');
});

test('an ISO 15693 id is one tag in either byte order, and no other id is', () => {
  expect(nfc('44332211000104E0')).toBe('E004010011223344');
  expect(nfc('E004010011223344')).toBe('E004010011223344');
  expect(nfc('041122334455E0')).toBe('041122334455E0');
  const serial = fc.array(fc.oneof(fc.nat(255), fc.constant(0xe0)), { minLength: 7, maxLength: 7 });
  fc.assert(
    fc.property(serial, (rest) => {
      const bytes = [0xe0, ...rest];
      expect(nfc(hex(bytes.toReversed(), ':'))).toBe(nfc(hex(bytes)));
    }),
  );
});

test('a label gives its value whatever the host', () => {
  for (const text of [
    ISSUED,
    labelUrl('https://keyround.example.com', ISSUED),
    labelUrl('http://10.0.0.4:3000/app/', ISSUED),
    `HTTPS://OLD.EXAMPLE.COM/T/${ISSUED.toUpperCase()}`,
    `keyround://t/${ISSUED}`,
    ` https://example.com/t/${ISSUED}/?utm_source=camera\n`,
  ]) {
    expect(qr(text), text).toBe(ISSUED);
  }
});

test('other codes keep every character that can tell two apart', () => {
  for (const text of [
    '00123',
    'Ab-12',
    `https://maker.example/p/${ISSUED}`,
    `${ISSUED}#2`,
    `${ISSUED}?unit=2`,
  ]) {
    expect(qr(text)).toBe(text);
  }
  expect(qr('0036000291452')).toBe(qr('036000291452'));
});

test('a stored value is already in its one spelling, so its hash is the scan’s', () => {
  const text = fc.oneof(
    fc.string(),
    fc.stringMatching(/^[0-9a-fE:]{14,34}$/),
    fc.stringMatching(/^0{1,3}\d{11}$/),
  );
  fc.assert(
    fc.property(fc.constantFrom('qr', 'nfc'), text, (method, value) => {
      expect(labelHash({ method, value: labelValue({ method, value }) })).toBe(labelHash({ method, value }));
    }),
  );
});

test('a QR code of a tag’s id does not pass for the tag', () => {
  const hashes = labelHashes({ qr_value: ISSUED, barcode: null, nfc_uid: '040A1B' });
  expect(hashes).toContain(labelHash({ method: 'nfc', value: '04:0a:1b' }));
  expect(hashes).not.toContain(labelHash({ method: 'qr', value: '040A1B' }));
  expect(hashes).not.toContain(ISSUED);
});
