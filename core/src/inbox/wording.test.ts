import { expect, test } from 'vitest';
import { noticeKinds } from './kinds';
import { wordNotice } from './wording';

const namesIn = (text) => [...text.matchAll(/\{(\w+)\}/g)].map(([, name]) => name).sort();

test.each(Object.entries(noticeKinds))(
  '%s asks for the same details in both languages',
  (kind, { en, es }) => {
    expect(namesIn(es[1])).toEqual(namesIn(en[1]));
    expect(namesIn(en[0] + es[0])).toEqual([]);
    // With a record's id it names the push, and Apple allows that 64 bytes.
    expect(kind.length).toBeLessThanOrEqual(27);
  },
);

test('people’s text stays text, on one line, and is cut between characters', () => {
  const body = (title) => wordNotice('work_assigned', { number: 7, title }, 'en').body;
  expect(body('{number}\n$& <b>')).toBe('#7 {number} $& <b>');
  expect(body('🔧'.repeat(500))).toBe(`#7 ${'🔧'.repeat(140)}…`);
});
