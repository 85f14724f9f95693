import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { sendSos } from './sendSos';

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

const never = () => new Promise(() => {});
const fix = (accuracy_m) => ({ lat: 1, lng: 2, accuracy_m, mocked: false, at: '2027-01-12T02:00:00Z' });

test.each([never, () => Promise.reject(new Error('No GPS'))])(
  'it goes when the position hangs or fails',
  async (ask) => {
    const queue = vi.fn();
    void sendSos({ lastKnown: ask, isUsable: ask }, queue, 'tower');
    await vi.advanceTimersByTimeAsync(250);
    expect(queue.mock.calls).toEqual([['raiseAlert', { site_id: 'tower' }]]);
  },
);

test('fresh fixes follow as they get better, until one is good', async () => {
  const [queue, stop] = [vi.fn(), vi.fn()];
  function watch(onFix) {
    for (const accuracy of [400, 390, 100, 12]) onFix(fix(accuracy));
    return stop;
  }
  await sendSos({ lastKnown: async () => fix(5), isUsable: async () => true, watch }, queue, undefined);
  await vi.advanceTimersByTimeAsync(10);
  expect(queue.mock.calls.map(([, input]) => input.accuracy_m)).toEqual([5, 400, 100, 12]);
  expect(stop).toHaveBeenCalled();
});
