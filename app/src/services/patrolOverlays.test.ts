import { labelHash } from '@keyround/core/tags/labelValue';
import { expect, test } from 'vitest';
import { withFinish, withScan, withSkip, withStart } from './patrolOverlays';

const at = (time) => `2027-01-12T${time}:00.000Z`;
const me = { id: 'guard', name: 'Guard' };
const kept = {
  routes: [
    {
      id: 'route',
      strict_order: true,
      expected_min: 30,
      tolerance_min: 5,
      checkpoints: ['A', 'B'].map((id) => ({ id, lat: 40, lng: -74 })),
      free_slots: [at('02:00'), at('04:00')],
    },
  ],
  labels: [
    { checkpoint_id: 'A', hash: labelHash({ method: 'qr', value: 'label A' }) },
    { checkpoint_id: 'B', hash: labelHash({ method: 'nfc', value: '040A1B' }) },
  ],
  runs: [],
};
const start = (client_id, time) => (data) =>
  withStart(data, { client_id, route_id: 'route', at: at(time) }, me);
const made = (time) => ({ id: 'run', client_id: time, at: at(time) });
const scan = (method, value, time) => (data) => withScan(data, { ...made(time), method, value });
const after = (writes, data = kept) => writes.reduce((soFar, write) => write(soFar), data);

const round = [
  start('run', '02:05'),
  scan('qr', 'label A', '02:06'),
  scan('qr', 'a cereal box', '02:07'),
  (data) => withSkip(data, { ...made('02:10'), checkpoint_id: 'B', reason: 'Locked' }),
  scan('nfc', '04:0a:1b', '02:20'),
  (data) => withFinish(data, made('02:31')),
];

test('a round walked with no signal takes its slot and gets its verdict at once', () => {
  expect(after(round)).toMatchObject({
    routes: [{ free_slots: [at('04:00')] }],
    runs: [
      { status: 'completed', scheduled_at: at('02:00'), scanned_count: 2, skips: [{ reason: 'Locked' }] },
    ],
  });
});

test('writes that the data already holds change nothing', () => {
  expect(after(round, after(round))).toEqual(after(round));
});

test('a start outside every slot is an extra round, and closes the run before it', () => {
  expect(after([...round.slice(0, 2), start('extra', '03:00')]).runs).toMatchObject([
    { status: 'in_progress', scheduled_at: null },
    { status: 'incomplete', ended_at: at('03:00') },
  ]);
});
