import { systemClock } from '@keyround/core/values/time';
import { expect, test } from 'vitest';
import { addTexts, textsOf } from '../../i18n/i18n';
import { numberFormats } from '../../i18n/numberFormats';
import { audit } from '../../i18n/texts/audit';
import { timeFormats } from '../../i18n/timeFormats';
import { wordChanges } from './wordChanges';

addTexts({ audit });

const reader = {
  t: textsOf('audit', 'en'),
  common: textsOf('common', 'en'),
  format: { ...timeFormats('en', systemClock), ...numberFormats('en') },
  currency: 'USD',
  timeZone: 'America/New_York',
};

test.each([
  ['role', 'guard', 'admin', 'Role: Guard → Administrator'],
  ['site_ids', ['lost'], ['known'], 'Sites: a removed record → Mill Yard'],
  ['out_at', null, '2027-01-13T03:00:00.000Z', 'Checked out: empty → 12 Jan 2027 22:00'],
  ['weekdays', [1], [6, 7], 'Days: Mon → Sat, Sun'],
  ['shifts', [], ['2027-01-12 Night'], 'Shifts: empty → 12 Jan 2027 Night'],
  ['radius_m', 1210, 1240, 'Radius: 1,210 m → 1,240 m'],
  ['unit_cost', '0', '0.125', 'Unit cost: $0.00 → $0.125'],
])('a change of %s is put in words', (field, before, after, words) => {
  const entry = { action: 'changed', changes: [{ field, before, after }], names: { known: 'Mill Yard' } };
  expect(wordChanges(reader, entry).map(({ label, text }) => `${label}: ${text}`)).toEqual([words]);
});
