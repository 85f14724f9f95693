import fc from 'fast-check';
import { expect, test } from 'vitest';
import { DAY_MS, msBetween, plusMs } from '../values/time';
import { newestPresence, nextSendAt, RESEND_MS } from './rules';

const due = '2027-01-12T02:16:00.000Z';

test('a send that is a few seconds late does not shift the next', () => {
  expect(nextSendAt(due, '2027-01-12T02:16:15.000Z')).toBe('2027-01-12T02:18:00.000Z');
});

test('however late a send is, the next follows in one to two minutes', () => {
  fc.assert(
    fc.property(fc.oneof(fc.nat(2 * RESEND_MS), fc.nat(DAY_MS)), (lateMs) => {
      const sentAt = plusMs(due, lateMs);
      const waitMs = msBetween(sentAt, nextSendAt(due, sentAt));
      expect(waitMs).toBeGreaterThan(RESEND_MS / 2);
      expect(waitMs).toBeLessThanOrEqual(RESEND_MS);
    }),
  );
});

test('of a check-in and a run, the newer says where someone is', () => {
  const checkIn = { site_id: 'tower', since: '2027-01-12T01:00:00Z' };
  const run = { site_id: 'yard', since: '2027-01-12T02:00:00Z' };
  expect([newestPresence([checkIn, run]), newestPresence([run, checkIn])]).toEqual([run, run]);
  expect(newestPresence([])).toBeUndefined();
});
