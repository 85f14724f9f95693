import fc from 'fast-check';
import { expect, test } from 'vitest';
import { z } from 'zod';
import { validate } from '../problems/validation';
import { pastedAddresses } from './addresses';

const read = (emails) => validate(z.object({ emails: pastedAddresses }), { emails });

test.each([
  'ana@example.com, bo@example.com',
  ' Ana@Example.com\r\n\r\nbo@example.com\nana@example.com\n',
  '"Ruiz, Ana" <ana@example.com>; Bo J. Li <mailto:bo@example.com>',
  'Ana Ruiz\tana@example.com\nBo Li\u00a0bo@example.com',
])('%j holds the same two addresses', (pasted) => {
  expect(read(pasted)).toEqual({ emails: ['ana@example.com', 'bo@example.com'] });
});

test.each([
  ['ana@example.com, bo@example', 'bo@example'],
  ['ana@example.com, bo.example.com', 'bo.example.com'],
  ['ana@example.com\nBo Li', 'Bo Li'],
])('nobody in %j is left out unseen', (pasted, named) => {
  expect(read(pasted).body('en').fields).toEqual({ emails: `“${named}” is not an e-mail address.` });
});

test('any separators give the same list', () => {
  const address = fc.stringMatching(/^[a-z]{1,8}([.+'][a-z]{1,4})?@[a-z]{1,8}\.com$/);
  const separator = fc.constantFrom(',', '; ', ' ', '\n', '\r\n', '\t', ' ,\n');
  fc.assert(
    fc.property(fc.uniqueArray(address, { minLength: 1 }), separator, (emails, between) => {
      expect(read(emails.join(between) + between)).toEqual({ emails });
    }),
  );
});
