import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { createRefresher } from './refresher';

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

test('a burst of changes costs one refetch at once and one for all the rest', async () => {
  const refresh = vi.fn(async () => {});
  const changed = createRefresher(refresh);
  for (let n = 0; n < 100; n++) changed([n % 2 ? 'attendance' : 'work_order']);
  await vi.runAllTimersAsync();
  expect(refresh.mock.calls).toEqual([[['work_order']], [['attendance', 'work_order']]]);
});

test('an alert is fetched at once, even while another refetch hangs', () => {
  const refresh = vi.fn(() => new Promise(() => {}));
  const changed = createRefresher(refresh);
  changed(['work_order']);
  changed(['alert']);
  expect(refresh).toHaveBeenLastCalledWith(['alert']);
});

test('refetches give way to a backlog that is being sent, but an alert does not', async () => {
  const refresh = vi.fn(async () => {});
  const changed = createRefresher(refresh, () => true);
  changed(['patrol_run']);
  changed(['patrol_run', 'alert']);
  await vi.advanceTimersByTimeAsync(4999);
  expect(refresh.mock.calls).toEqual([[['patrol_run']], [['alert']]]);
  await vi.advanceTimersByTimeAsync(1);
  expect(refresh).toHaveBeenLastCalledWith(['patrol_run']);
});
