import { judgeStay } from '@keyround/core/attendance/judgeStay';
import { beginStay, withTimes } from '@keyround/core/attendance/ledger';
import { matchShift } from '@keyround/core/attendance/shiftMatch';
import { HOUR_MS, msBetween, plusDays, plusMs } from '@keyround/core/values/time';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { dateAt } from '../platform/wallClock';
import { shiftOn } from '../roster/shiftTimes';

const clockChanges = [
  ['America/New_York', '2027-03-14'],
  ['America/New_York', '2027-11-07'],
  ['Europe/Madrid', '2027-10-31'],
  ['America/Santiago', '2027-09-05'],
  ['Australia/Lord_Howe', '2027-04-04'],
  ['Pacific/Kiritimati', '2027-01-01'],
];
const halfHours = fc.nat(47).map((n) => `${String(n >> 1).padStart(2, '0')}:${n % 2 ? '30' : '00'}`);

const rosters = fc
  .tuple(
    fc.constantFrom(...clockChanges),
    fc.array(fc.tuple(fc.integer({ min: -1, max: 1 }), halfHours, halfHours), { minLength: 1, maxLength: 4 }),
  )
  .map(([[timezone, date], shifts]) =>
    shifts.map(([offset, start_time, end_time], n) => ({
      ...shiftOn({ site_id: 'site', start_time, end_time, grace_min: 10, timezone }, plusDays(date, offset)),
      id: `shift ${n}`,
      timezone,
    })),
  );

test('a shift starts on its own date, and takes check-ins from two hours before it until it ends', () => {
  fc.assert(
    fc.property(rosters, ([shift]) => {
      expect(dateAt(shift.starts_at, shift.timezone)).toBe(shift.date);
      const opens = plusMs(shift.starts_at, -2 * HOUR_MS);
      const edges = [plusMs(opens, -1), opens, plusMs(shift.ends_at, -1), shift.ends_at];
      expect(edges.map((at) => matchShift([shift], at))).toEqual([undefined, shift, shift, undefined]);
    }),
  );
});

test('a 16-hour shift explains a stay of two hours more, and not a second beyond', () => {
  const template = {
    site_id: 'site',
    start_time: '06:00',
    end_time: '22:00',
    grace_min: 10,
    timezone: 'UTC',
  };
  const shift = { ...shiftOn(template, '2027-01-12'), id: 'double' };
  const begun = beginStay([], { id: 'stay', site_id: 'site', in_at: shift.starts_at, in_source: 'device' });
  const problemAfter = (ms) =>
    judgeStay(withTimes(begun, { out_at: plusMs(shift.ends_at, ms) }, 'device'), [shift]).verdict.problem;
  expect([problemAfter(2 * HOUR_MS), problemAfter(2 * HOUR_MS + 1000)]).toEqual([null, 'too_long']);
});

test('whatever the roster, a stay’s every minute is counted exactly once', () => {
  const MINUTE = 60_000;
  fc.assert(
    fc.property(rosters, fc.integer({ min: -400, max: 900 }), fc.nat(2400), (shifts, offset, minutes) => {
      const in_at = plusMs(shifts[0].starts_at, offset * MINUTE);
      const begun = beginStay([], { id: 'stay', site_id: 'site', in_at, in_source: 'device' });
      const stay = withTimes(begun, { out_at: plusMs(in_at, minutes * MINUTE) }, 'device');
      const { parts, verdict, matched } = judgeStay(stay, shifts);

      const rostered = Array.from({ length: minutes }, (_, n) => plusMs(in_at, n * MINUTE)).filter((at) =>
        shifts.some((shift) => shift.starts_at <= at && at < shift.ends_at),
      ).length;
      const sum = (field) => parts.reduce((total, part) => total + Math.abs(part[field]), 0) / MINUTE;
      const isUnexplained = minutes > 16 * 60 && minutes - rostered > 120;
      expect(['inside_ms', 'outside_ms', 'unsettled_ms'].map(sum)).toEqual(
        isUnexplained ? [0, 0, minutes] : [rostered, minutes - rostered, 0],
      );

      const candidates = shifts.filter((shift) => matchShift([shift], in_at));
      const distanceTo = (shift) => Math.abs(msBetween(shift.starts_at, in_at));
      expect(matched ? distanceTo(matched) : Infinity).toBe(Math.min(...candidates.map(distanceTo)));
      const { roster_entry_id, ...statuses } = verdict;
      expect(judgeStay(stay, shifts.toReversed()).verdict).toMatchObject(statuses);
    }),
  );
});
