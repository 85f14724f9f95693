import type { Run } from '@keyround/core/patrols/contract';

/** The route's checkpoints in order, each with what became of it on this run. */
export const progressOf = ({ route, scans, skips }: Run) =>
  route.checkpoints.map((stop, index) => ({
    ...stop,
    number: index + 1,
    scan: scans.find(({ checkpoint_id }) => checkpoint_id === stop.id),
    skip: skips.find(({ checkpoint_id }) => checkpoint_id === stop.id),
  }));

export type StopProgress = ReturnType<typeof progressOf>[number];

export const isOpen = ({ scan, skip }: StopProgress) => !scan && !skip;
