import type { Run } from '@keyround/core/patrols/contract';
import type { ScanSignal } from '../../../domain/signals';
import { isOpen, progressOf } from '../progress';

/** What the guard should hear. Passing over a checkpoint that they said they can't reach is no mistake. */
export function signalFor(run: Run, checkpointId: string | undefined): ScanSignal {
  const stops = progressOf(run);
  const stop = stops.find(({ id }) => id === checkpointId);
  if (!stop) return 'offRoute';
  if (stop.scan) return 'repeated';
  return run.route.strict_order && stops.slice(0, stops.indexOf(stop)).some(isOpen) ? 'outOfOrder' : 'good';
}
