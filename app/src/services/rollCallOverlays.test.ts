import { expect, test } from 'vitest';
import { withEvacuation, withWaitingMark } from './rollCallOverlays';

const people = ['nadia', 'tomasz'].map((user_id) => ({ user_id, accounted_for: false }));
const [tower, yard] = ['tower', 'yard'].map((id) => ({ id, ended_at: null, people }));
const underWay = { evacuations: [tower, yard] };

test('a waiting tick shows on that person in that evacuation alone', () => {
  const mark = { id: 'tower', user_id: 'nadia', accounted_for: true, at: '2027-01-12T14:00:00.000Z' };
  const ticked = { user_id: 'nadia', accounted_for: true, marked_at: mark.at, marked_by_name: 'Sofía' };
  expect(withWaitingMark(underWay, mark, { name: 'Sofía' }).evacuations).toEqual([
    { ...tower, people: [ticked, people[1]] },
    yard,
  ]);
});

test('a reply that says the evacuation has ended takes it off the device', () => {
  expect(withEvacuation(underWay, { ...tower, ended_at: '2027-01-12T14:06:00.000Z' }).evacuations).toEqual([
    yard,
  ]);
});
