import type { Received } from '@keyround/core/api/contract';
import { isBefore } from '@keyround/core/values/time';
import type { MemberContext } from '../platform/context';
import { timingFlags } from '../platform/timingFlags';
import { lockOwnRun, rejudge } from './evidence';

/** Of two finishes the earlier counts, whichever arrives first. */
export async function finishRun(ctx: MemberContext, input: Received<'finishRun'>) {
  const run = await lockOwnRun(ctx, input);
  if (!run.finished_at || isBefore(input.at, run.finished_at)) {
    await rejudge(ctx, run, { finished_at: input.at, flags: timingFlags(ctx, input.at) });
  }
  return run.id;
}
