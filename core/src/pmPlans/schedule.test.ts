import fc from 'fast-check';
import { expect, test } from 'vitest';
import { plusDays } from '../values/time';
import { catchUp, dayOfMonth, dueDatesBetween, intervalUnits } from './schedule';

const every = (interval_count, interval_unit, next_due) => ({
  interval_count,
  interval_unit,
  next_due,
  anchor_day: dayOfMonth(next_due),
});
const dates = fc.integer({ min: 0, max: 3000 }).map((days) => plusDays('2027-01-01', days));
const isLastOfMonth = (date) => dayOfMonth(plusDays(date, 1)) === 1;

test('a monthly plan goes back to its day after a short month', () => {
  expect(dueDatesBetween(every(1, 'month', '2027-01-31'), '2027-01-01', '2027-04-30')).toEqual([
    '2027-01-31',
    '2027-02-28',
    '2027-03-31',
    '2027-04-30',
  ]);
  expect(dueDatesBetween(every(12, 'month', '2028-02-29'), '2031-01-01', '2032-12-31')).toEqual([
    '2031-02-28',
    '2032-02-29',
  ]);
});

test('monthly plans never drift, however irregularly the job runs', () => {
  const monthEnds = fc.constantFrom('2027-01-29', '2027-01-30', '2027-01-31', '2027-08-31', '2028-02-29');
  const delays = fc.array(fc.integer({ min: 0, max: 200 }), { minLength: 20, maxLength: 60 });
  fc.assert(
    fc.property(
      fc.oneof(dates, monthEnds),
      fc.integer({ min: 1, max: 13 }),
      delays,
      (start, months, daysLate) => {
        const plan = every(months, 'month', start);
        const monthOf = (date) => new Date(date).getUTCFullYear() * 12 + new Date(date).getUTCMonth();
        for (const days of daysLate) {
          plan.next_due = catchUp(plan, plusDays(plan.next_due, days)).next_due;
          const day = dayOfMonth(plan.next_due);
          expect(day === plan.anchor_day || (day < plan.anchor_day && isLastOfMonth(plan.next_due))).toBe(
            true,
          );
          expect((monthOf(plan.next_due) - monthOf(start)) % months).toBe(0);
        }
      },
    ),
  );
});

test('one late run ends where a run on every due date would', () => {
  const plans = fc.tuple(fc.integer({ min: 1, max: 20 }), fc.constantFrom(...intervalUnits), dates);
  fc.assert(
    fc.property(plans, fc.integer({ min: 0, max: 400 }), (settings, daysLate) => {
      const plan = every(...settings);
      const today = plusDays(plan.next_due, daysLate);
      const punctual = { ...plan };
      const passed = [];
      while (punctual.next_due <= today) {
        passed.push(punctual.next_due);
        punctual.next_due = catchUp(punctual, punctual.next_due).next_due;
      }
      expect(catchUp(plan, today)).toEqual({
        due: passed.at(-1),
        skipped: passed.length - 1,
        next_due: punctual.next_due,
      });
      expect(dueDatesBetween(plan, plan.next_due, today)).toEqual(passed);
    }),
  );
});
