import type { Received } from '@keyround/core/api/contract';
import { photoHandlers } from '../photos/photoHandlers';
import type { MemberContext } from '../platform/context';
import { notFound } from '../platform/database/conditions';
import { inOrganization } from '../platform/scope';
import { announceProgress } from './events';
import { lockOwnRun, refuseIfFinishedBefore } from './evidence';
import { findRun, skips } from './readRuns';

export async function skipCheckpoint(ctx: MemberContext, input: Received<'skipCheckpoint'>) {
  const { client_id: id, checkpoint_id, reason, at } = input;
  const run = await lockOwnRun(ctx, input);
  if (!run.route.checkpoints.some((stop) => stop.id === checkpoint_id)) throw notFound();
  refuseIfFinishedBefore(run, at);
  await ctx.db
    .insertInto('patrol_skips')
    .values({ org_id: run.org_id, id, run_id: run.id, checkpoint_id, reason, at, received_at: ctx.now })
    .execute();
  await announceProgress(ctx, run);
  return id;
}

/** Any of the organization's: whether the caller may have it depends on its run. */
export const readSkip = (ctx: MemberContext, { id }: { id: string }) =>
  skips(ctx)
    .where(inOrganization(ctx.caller, 'patrol_skips'))
    .where('id', '=', id)
    .executeTakeFirstOrThrow(notFound);

export const skipPhotos = photoHandlers('patrol_skip', {
  read: async (ctx, skip) => findRun(ctx, (await readSkip(ctx, skip)).run_id),
  async write(ctx, skip) {
    const { run_id, at } = await readSkip(ctx, skip);
    return lockOwnRun(ctx, { id: run_id, at });
  },
  changed: announceProgress,
});
