import { HOUR_MS, msBetween, plusDays, plusMs } from '@keyround/core/values/time';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { dateAt, endOfDay, instantAt, startOfDay } from './wallClock';

const NEW_YORK = 'America/New_York';

test('a time that the clocks skip moves forward', () => {
  expect(instantAt('2027-03-14', '02:30', NEW_YORK)).toBe(instantAt('2027-03-14', '03:30', NEW_YORK));
  expect(instantAt('2027-03-14', '02:30', NEW_YORK)).toBe('2027-03-14T07:30:00.000Z');
});

test('a time that the clocks repeat is its first occurrence', () => {
  expect(instantAt('2027-11-07', '01:30', NEW_YORK)).toBe('2027-11-07T05:30:00.000Z');
});

test('a day lasts 23 or 25 hours when the clocks change', () => {
  const hoursOf = (date) => (msBetween(startOfDay(date, NEW_YORK), endOfDay(date, NEW_YORK)) + 1) / HOUR_MS;
  expect(['2027-03-13', '2027-03-14', '2027-11-07'].map(hoursOf)).toEqual([24, 23, 25]);
});

test('one instant has different dates in different zones', () => {
  expect(dateAt('2027-01-01T03:00:00Z', NEW_YORK)).toBe('2026-12-31');
  expect(dateAt('2027-01-01T11:00:00Z', 'Pacific/Kiritimati')).toBe('2027-01-02');
});

test('days follow each other with no gap, even where midnight is skipped or repeated', () => {
  const zones = fc.constantFrom(NEW_YORK, 'America/Santiago', 'America/Havana', 'Australia/Lord_Howe', 'UTC');
  const dates = fc.oneof(
    fc.constantFrom('2027-03-14', '2027-04-04', '2027-09-05', '2027-10-03', '2027-11-07'),
    fc.nat(730).map((days) => plusDays('2027-01-01', days)),
  );
  fc.assert(
    fc.property(zones, dates, (zone, date) => {
      const [first, last] = [startOfDay(date, zone), endOfDay(date, zone)];
      const seen = [plusMs(first, -1), first, last, plusMs(last, 1)].map((at) => dateAt(at, zone));
      expect(seen).toEqual([plusDays(date, -1), date, date, plusDays(date, 1)]);
    }),
  );
});
