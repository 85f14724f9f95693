import fc from 'fast-check';
import { expect, test } from 'vitest';
import { plusMs } from '../values/time';
import { judgeRun } from './judgeRun';
import { fitsSlot } from './slots';

const START = '2027-01-12T07:00:00.000Z';
const METRE_IN_DEGREES = 1 / 111_194.9266;
const after = (seconds) => plusMs(START, seconds * 1000);
const north = (metres) => ({ lat: 40 + metres * METRE_IN_DEGREES, lng: -74 });
const noPosition = { lat: null, lng: null, accuracy_m: null, mocked: false };

const route = {
  strict_order: true,
  expected_min: 30,
  tolerance_min: 5,
  checkpoints: ['A', 'B', 'C'].map((id, index) => ({ id, ...north(index * 150) })),
};
const scan = (checkpoint_id, seconds, fields = {}) => ({
  id: `${checkpoint_id} ${seconds}`,
  checkpoint_id,
  at: after(seconds),
  method: 'qr',
  ...noPosition,
  ...fields,
});
const walk = (letters) => [...letters].map((letter, index) => scan(letter, 60 + index * 120));
const judge = (fields) =>
  judgeRun({ route, started_at: START, finished_at: null, closed_at: null, scans: [], ...fields });

test.each([
  ['AC', 20 * 60, 'incomplete'],
  ['AC', 50 * 60, 'incomplete'],
  ['ABC', 35 * 60 + 1, 'late'],
  ['ACB', 35 * 60 + 1, 'late'],
  ['ACB', 20 * 60, 'out_of_order'],
  ['ABC', 35 * 60, 'completed'],
])('%s in %i s is %s', (letters, seconds, status) => {
  expect(judge({ scans: walk(letters), finished_at: after(seconds) }).status).toBe(status);
});

test('any order completes a route that is not strict', () => {
  const relaxed = { ...route, strict_order: false };
  expect(judge({ route: relaxed, scans: walk('ACB'), finished_at: after(1200) }).status).toBe('completed');
});

test('a scan is in order when it is the first checkpoint not yet scanned, and a repeat is ignored', () => {
  expect(judge({ scans: walk('ACBC') })).toMatchObject({
    status: 'in_progress',
    last_checkpoint_id: 'B',
    scans: [
      { checkpoint_id: 'A', in_order: true },
      { checkpoint_id: 'C', in_order: false },
      { checkpoint_id: 'B', in_order: true },
    ],
  });
});

test('a scan made after the finish does not count, but one after a provisional close does', () => {
  const scans = [...walk('AB'), scan('C', 3000)];
  expect(judge({ scans, finished_at: after(600) }).status).toBe('incomplete');
  expect(judge({ scans, closed_at: after(600) })).toMatchObject({ status: 'late', ended_at: after(3000) });
});

test.each([
  ['3 km away', { ...north(3000), accuracy_m: 10 }, ['far']],
  ['just within 75 m after its accuracy', { ...north(124.9), accuracy_m: 50 }, []],
  ['just over 75 m after its accuracy', { ...north(125.1), accuracy_m: 50 }, ['far']],
  ['76 m away with no stated accuracy', north(76), ['far']],
  ['with a mock position', { ...north(0), mocked: true }, ['mocked']],
  ['with no GPS', {}, []],
])('a scan %s', (_, position, doubts) => {
  const verdict = judge({ scans: [scan('A', 60, position)] });
  expect(verdict).toMatchObject({ suspect: doubts.length > 0, scans: [{ doubts }] });
});

test('covering the way between two checkpoints at over 15 m/s is suspect, and leaves the status alone', () => {
  const reachingB = (seconds) =>
    judge({ scans: [scan('A', 0), scan('B', seconds), scan('C', 200)], finished_at: after(300) });
  expect(reachingB(10.01)).toMatchObject({ status: 'completed', suspect: false });
  expect(reachingB(9.99)).toMatchObject({ status: 'completed', suspect: true });
});

test('a round is unverified while no scan has a position or came by NFC', () => {
  expect(judge({ scans: walk('AB') }).unverified).toBe(true);
  expect(judge({ scans: [scan('A', 1), scan('B', 99, { method: 'nfc' })] }).unverified).toBe(false);
  expect(judge({ scans: [scan('A', 1, north(0)), scan('B', 99)] }).unverified).toBe(false);
});

test('a slot takes starts from 15 minutes before to just under 30 after', () => {
  const fits = [-901, -900, 1799.999, 1800].map((seconds) => fitsSlot(START, after(seconds)));
  expect(fits).toEqual([false, true, true, false]);
});

test('the verdict is the same in whatever order the scans arrive, judged at once or one by one', () => {
  const moment = fc.nat(12).map((step) => step * 200);
  const scans = fc
    .array(fc.tuple(fc.constantFrom('A', 'B', 'C'), moment, fc.option(fc.nat(400))), { maxLength: 8 })
    .map((drawn) =>
      drawn.map(([letter, seconds, metres], id) =>
        scan(letter, seconds, { id: String(id), ...(metres !== null && north(metres)) }),
      ),
    );
  const twoOrders = scans.chain((made) =>
    fc.tuple(fc.constant(made), fc.shuffledSubarray(made, { minLength: made.length })),
  );
  const end = fc.option(moment.map(after));
  fc.assert(
    fc.property(twoOrders, end, end, ([made, arrived], finished_at, closed_at) => {
      const verdictOn = (scans) => judge({ scans, finished_at, closed_at });
      const oneByOne = arrived.reduce((soFar, next) => verdictOn([...soFar.scans, next]), verdictOn([]));
      expect(verdictOn(arrived)).toEqual(verdictOn(made));
      expect(oneByOne).toEqual(verdictOn(made));
    }),
  );
});
