import { expect, test } from 'vitest';
import { line } from '../api/inputs';
import { afterReturn, costOf } from './cost';
import { titleAndBody } from './titleAndBody';

const usage = (qty, unit_cost, part_id = 'bearing') => ({ part_id, qty, unit_cost });

test.each([
  ['1.5', '20.15', [], 'USD', '30.23'],
  ['1', '0.004', [usage('1', '0.004')], 'USD', '0.01'],
  ['1', '0.005', [usage('1', '0.005')], 'USD', '0.01'],
  ['1', '1.005', [], 'EUR', '1.01'],
  ['1', '30.495', [], 'JPY', '30'],
  ['1', '1.0005', [], 'KWD', '1.001'],
])(
  '%s h at %s with parts %j in %s is rounded once, to %s',
  (labour_hours, labour_rate, parts, currency, cost) => {
    expect(costOf({ labour_hours, labour_rate, parts }, currency).cost).toBe(cost);
  },
);

test('a return undoes the newest usages of that part first', () => {
  const usages = [usage('2', '10'), usage('1', '12'), usage('4', '1', 'bolt')];
  expect(afterReturn(usages, 'bearing', '1.5')).toEqual([usage('1.5', '10'), usage('0', '12'), usages[2]]);
  expect(afterReturn(usages, 'bearing', '3.1').wording('en')).toBe('This work order used only 3.');
});

test('free text becomes a valid title without losing a word', () => {
  expect(titleAndBody(' Grease the fan\r\nUse the red tin ')).toEqual({
    title: 'Grease the fan',
    description: 'Use the red tin',
  });
  const long = '🔧'.repeat(300);
  expect(titleAndBody(long).description).toBe(long);
  expect(line.safeParse(titleAndBody(long).title).success).toBe(true);
});
