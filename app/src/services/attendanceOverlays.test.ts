import { expect, test } from 'vitest';
import { dutyAt } from '../pages/attendance/dutyAt';
import { withClaimWaiting, withRecordWaiting } from './attendanceOverlays';

const at = (text) => `2027-01-${text}:00.000Z`;
const shiftOn = (day) => ({
  id: `shift ${day}`,
  site_id: 'tower',
  date: `2027-01-${day}`,
  starts_at: at(`${day}T08:00`),
  ends_at: at(`${day}T16:00`),
  grace_min: 10,
  arrived_at: null,
});
const nothingYet = { shifts: [shiftOn(12), shiftOn(13)], stays: [], leaves: [] };
const kept = () => ({ sites: [{ id: 'tower', timezone: 'Asia/Tokyo' }] });

const lay = (data, ...writes) =>
  writes.reduce(
    (soFar, write) =>
      (write.type ? withRecordWaiting : withClaimWaiting)(
        soFar,
        { site_id: 'tower', ...write },
        { id: 'me' },
        kept,
      ),
    data,
  );

const checkIn = { client_id: 'in', type: 'in', at: at('12T08:15') };
const checkOut = { client_id: 'out', type: 'out', at: at('12T15:00'), check_in_id: 'in' };

test('a check-in and check-out that wait get the server’s verdict, and count once', () => {
  const worked = lay(nothingYet, checkIn, checkOut);
  expect(worked.stays).toMatchObject([
    { open: false, in_status: 'late', out_status: 'early_leave', roster_entry_id: 'shift 12' },
  ]);
  expect(lay(worked, checkIn, checkOut)).toBe(worked);
});

test('an unscheduled stay takes the date at its site', () => {
  expect(lay(nothingYet, { ...checkIn, at: at('12T20:00') }).stays).toMatchObject([
    { in_status: 'unscheduled', date: '2027-01-13' },
  ]);
});

test('a second check-in shows nothing until the forgotten check-out is claimed', () => {
  const nextDay = { client_id: 'next', type: 'in', at: at('13T07:55') };
  const claim = { client_id: 'claim', stay_id: 'in', out_at: at('12T16:00') };
  expect(lay(nothingYet, checkIn, nextDay).stays).toHaveLength(1);
  const mended = lay(nothingYet, checkIn, claim, nextDay);
  expect(mended.stays).toMatchObject([
    { problem: 'claimed', open: false },
    { open: true, in_status: 'on_time' },
  ]);
  expect(lay(mended, claim)).toEqual(mended);
});

test('a claimed check-in can be checked out of', () => {
  const { stays } = lay(nothingYet, { client_id: 'in', in_at: at('12T08:00') }, checkOut);
  expect(stays).toMatchObject([{ in_source: 'claim', out_source: 'device', problem: 'claimed' }]);
});

test.each([
  ['12T05:00', [], 'off', 'shift 12'],
  ['12T07:00', [], 'due', 'shift 12'],
  ['12T18:00', [checkIn], 'in', 'shift 12'],
  ['13T07:00', [checkIn], 'forgotten', 'shift 12'],
  ['12T15:30', [checkIn, checkOut], 'out', 'shift 12'],
  ['12T17:00', [checkIn, checkOut], 'off', 'shift 13'],
])('the shift card at %s', (time, writes, kind, id) => {
  expect(dutyAt(lay(nothingYet, ...writes), at(time))).toMatchObject({ kind, shift: { id } });
});
