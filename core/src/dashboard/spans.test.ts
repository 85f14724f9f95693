import fc from 'fast-check';
import { expect, test } from 'vitest';
import { datesIn } from '../values/dateRange';
import { plusDays } from '../values/time';
import { spansOf, unitFor } from './spans';

test('the spans of any period hold each of its dates once, and are few enough to draw', () => {
  fc.assert(
    fc.property(fc.nat(1500), fc.nat(365), (start, length) => {
      const range = { from: plusDays('2026-01-01', start), to: plusDays('2026-01-01', start + length) };
      const spans = spansOf(range, unitFor(range));
      expect(spans.flatMap(datesIn)).toEqual(datesIn(range));
      expect(spans.length).toBeLessThanOrEqual(15);
    }),
  );
});
