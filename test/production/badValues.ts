import { randomUUID } from 'node:crypto';

const WRONG_TYPES = [null, '', 'text', 0, false, [], [[]], [null], {}, { toString: 1 }];
const TEXTS = ['a\0b', '\ud800', 'a\udc00b', ' ', `'"\\%_ & | ! :*`, 'a\r\nBcc: b', '\u202e😀'];
const DATES = ['2027-02-30', '2027-13-01', '0000-01-01', '9999-12-31', '1800-01-01', '2199-12-31'];
const INSTANTS = [...DATES.map((date) => `${date}T23:59:59.999999-23:59`), '2027-01-12T24:00:60Z'];
const TIMES = ['24:00', '25:61', '00:00', '23:59'];
const NUMBERS = [
  -1,
  0.5,
  1e-320,
  2 ** 31,
  2 ** 53,
  1e308,
  -1e308,
  999_999_999,
  '9'.repeat(39),
  'NaN',
  '1e999',
];

const asCursor = (keys) => Buffer.from(JSON.stringify(keys)).toString('base64url');
const CURSORS = [
  '%%%',
  asCursor({}),
  ...[1, 2, 3, 4].flatMap((length) => ['x\0', 1e308].map((key) => asCursor(Array(length).fill(key)))),
];

/** Does not compress, so it takes its full size in an index. */
const longText = (length) =>
  Array.from({ length }, (_, index) => String.fromCharCode(0x4e00 + ((index * 7919) % 20_000))).join('');

const byFormat = {
  uuid: () => [randomUUID(), '00000000-0000-0000-0000-000000000000'],
  email: () => [`${randomUUID()}@example.com`, `${'a'.repeat(240)}@example.com`],
  date: () => ['2027-01-12', ...DATES],
  'date-time': () => ['2027-01-12T14:00:00Z', ...INSTANTS],
};

/** Something that the JSON Schema accepts. */
export function plausibleValue(schema) {
  const { anyOf = schema.oneOf, type, format, properties, required = [] } = schema;
  if (anyOf) return plausibleValue(anyOf[0]);
  if (schema.enum || 'const' in schema) return schema.enum?.[0] ?? schema.const;
  if (type === 'object')
    return Object.fromEntries(required.map((key) => [key, plausibleValue(properties[key])]));
  if (type === 'array') return [plausibleValue(schema.items ?? {})];
  if (type === 'boolean') return false;
  if (type === 'number' || type === 'integer') return Math.max(schema.minimum ?? 1, 1);
  return byFormat[format]?.()[0] ?? 'x'.repeat(schema.minLength ?? 1);
}

function aimedAt(schema, field) {
  const { anyOf = schema.oneOf, type, format, minimum = 0, maximum = 0, maxLength = 300 } = schema;
  if (anyOf) return anyOf.flatMap((each) => aimedAt(each, field));
  if (field === 'cursor') return CURSORS;
  if (type === 'object') {
    return Object.entries(schema.properties ?? {}).flatMap(([key, member]) =>
      badValues(member, key).map((value) => ({ ...plausibleValue(schema), [key]: value })),
    );
  }
  if (type === 'array') {
    const item = plausibleValue(schema.items ?? {});
    return [[item, item], ...badValues(schema.items ?? {}, field).map((value) => [value])];
  }
  if (type === 'number' || type === 'integer') return [...NUMBERS, minimum, maximum];
  if (type !== 'string') return [];
  if (format in byFormat) return [...TEXTS, ...byFormat[format]()];
  return [...TEXTS, ...(schema.pattern ? TIMES : []), longText(maxLength), longText(maxLength + 1)];
}

/** Values of the wrong type, and of the right one but impossible, unstorable or extreme, at any depth of the field. */
export const badValues = (schema, field) => [...new Set([...WRONG_TYPES, ...aimedAt(schema, field)])];
