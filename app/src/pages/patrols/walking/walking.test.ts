import { expect, test, vi } from 'vitest';
import { askForLocation } from './askForLocation';
import { nextPatrols } from './nextPatrols';
import { signalFor } from './signalFor';

const at = (time) => `2027-01-12T${time}:00Z`;

test('each kind of scan has its own signal, and passing an unreachable checkpoint is no mistake', () => {
  const route = { strict_order: true, checkpoints: [{ id: 'A' }, { id: 'B' }, { id: 'C' }] };
  const run = { route, scans: [{ checkpoint_id: 'A' }], skips: [] };
  const signals = ['A', 'B', 'C', 'D', undefined].map((id) => signalFor(run, id));
  expect(signals).toEqual(['repeated', 'good', 'outOfOrder', 'offRoute', 'offRoute']);
  expect(signalFor({ ...run, skips: [{ checkpoint_id: 'B' }] }, 'C')).toBe('good');
  expect(signalFor({ ...run, route: { ...route, strict_order: false } }, 'C')).toBe('good');
});

test('the next patrol is the soonest that is not yet missed', () => {
  const routes = [[], [at('02:00'), at('06:00')], [at('04:00')]].map((free_slots) => ({ free_slots }));
  const slotsAt = (time) => nextPatrols(routes, at(time)).map(({ slot }) => slot);
  expect(slotsAt('02:29')).toEqual([at('02:00'), at('04:00'), undefined]);
  expect(slotsAt('02:30')).toEqual([at('04:00'), at('06:00'), undefined]);
});

test.each([
  ['denied', false],
  ['unavailable', true],
  [undefined, true],
])('with no fix and the failure %s, a patrol may start: %s', async (failure, allowed) => {
  const stop = vi.fn();
  const location = {
    isUsable: vi.fn().mockResolvedValueOnce(false).mockResolvedValue(!failure),
    watch(_onFix, onFailure) {
      if (failure) onFailure(failure);
      return stop;
    },
  };
  expect(await askForLocation(location)).toBe(allowed);
  expect(stop).toHaveBeenCalledOnce();
});
