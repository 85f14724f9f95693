import { expect, test } from 'vitest';
import { suggestedStart } from './suggestedStart';

const at = (time) => `2027-01-12T${time}:00.000Z`;

test.each([
  ['05:00', false, '08:00'],
  ['07:50', false, '08:20'],
  ['08:11', false, '08:45'],
  ['08:11', true, '08:15'],
  ['15:41', false, '15:41'],
])('for 08:00–16:00 at %s (on site: %s), cover is offered from %s', (now, isOnSite, start) => {
  expect(suggestedStart({ starts_at: at('08:00'), ends_at: at('16:00') }, at(now), isOnSite)).toBe(at(start));
});
