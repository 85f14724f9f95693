import fc from 'fast-check';
import { expect, test } from 'vitest';
import { rowsBetween, stepTowards } from './spans';

test('finds the rows in view, whatever their heights', () => {
  const heightOf = (row) => [100, 50, 50, 200][row];
  expect(rowsBetween(-30, 100, 4, heightOf)).toEqual({ from: 0, to: 1 });
  expect(rowsBetween(149, 201, 4, heightOf)).toEqual({ from: 1, to: 4 });
  expect(rowsBetween(900, 1000, 4, heightOf)).toEqual({ from: 3, to: 4 });
});

test('from anywhere, small steps come to rest on a bounded span that covers the view', () => {
  const span = fc
    .tuple(fc.nat(300), fc.integer({ min: 1, max: 100 }))
    .map(([from, length]) => ({ from, to: from + length }));
  fc.assert(
    fc.property(span, span, fc.nat(100), fc.integer({ min: 1, max: 8 }), (start, inView, below, most) => {
      let drawn = start;
      const step = () => stepTowards(drawn, inView, inView.to + below, most);
      for (let n = 0; n < 300 && step() !== drawn; n++) {
        const next = step();
        const shared = Math.max(0, Math.min(next.to, drawn.to) - Math.max(next.from, drawn.from));
        expect(next.to - next.from - shared).toBeLessThanOrEqual(most);
        drawn = next;
      }
      expect(step()).toBe(drawn);
      const spare = inView.from === 0 ? 4 : 10;
      const near = inView.to + below <= 40 ? 40 : spare;
      expect(drawn.from).toBe(Math.max(0, inView.from - near));
      expect(drawn.to).toBe(inView.to + Math.min(near, below + most));
    }),
  );
});
