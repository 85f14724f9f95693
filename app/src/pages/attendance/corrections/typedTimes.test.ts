import { instantAt } from '@keyround/server/platform/wallClock';
import { expect, test } from 'vitest';
import { typedInstant } from './typedInstant';
import { changedTimes, fromTyped, toTyped } from './typedTimes';

test.each([
  ['America/New_York', '2027-03-14'],
  ['America/New_York', '2027-11-07'],
  ['Europe/Madrid', '2027-10-31'],
  ['America/Santiago', '2027-09-05'],
  ['Australia/Lord_Howe', '2027-04-04'],
  ['Pacific/Chatham', '2027-09-26'],
])('a time typed in %s on %s means what it does on the server', (zone, date) => {
  for (let quarter = 0; quarter < 96; quarter++) {
    const time = new Date(quarter * 900_000).toISOString().slice(11, 16);
    expect(typedInstant(date, time, zone), time).toBe(instantAt(date, time, zone));
  }
});

test('a time that is left alone is no correction, even in the repeated hour', () => {
  const zone = 'America/New_York';
  const stay = { in_at: '2027-11-07T06:30:41.000Z', out_at: '2027-11-07T11:00:09.000Z' };
  const typed = { ...toTyped(stay, zone), out_time: '07:00' };
  expect(changedTimes(fromTyped(typed, zone, stay), stay)).toEqual({ out_at: '2027-11-07T12:00:00.000Z' });
});
