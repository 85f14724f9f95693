import { EARLY_START_MS, MISSED_AFTER_MS } from '@keyround/core/patrols/slots';
import { plusMs, type Instant } from '@keyround/core/values/time';
import type { Context } from '../platform/context';
import { dateAt } from '../platform/wallClock';
import { announceRun } from './events';

interface Start {
  org_id: string;
  route_id: string;
  started_at: Instant;
}

/** The earliest scheduled time that a start fits, among those that are free or held by a later start. */
export const slotFor = ({ db }: Context, { org_id, route_id, started_at }: Start) =>
  db
    .selectFrom('patrol_runs')
    .select(['org_id', 'id', 'site_id', 'route_id', 'scheduled_at', 'started_at', 'date'])
    .where((eb) => eb.and({ org_id, route_id }))
    .where('scheduled_at', '>', plusMs(started_at, -MISSED_AFTER_MS))
    .where('scheduled_at', '<=', plusMs(started_at, EARLY_START_MS))
    .where((eb) => eb('started_at', 'is', null).or('started_at', '>', started_at))
    .orderBy('scheduled_at')
    .limit(1)
    .forUpdate()
    .executeTakeFirst();

type Slot = NonNullable<Awaited<ReturnType<typeof slotFor>>>;

async function schedule(
  ctx: Context,
  run: Slot,
  { scheduled_at, date }: Pick<Slot, 'scheduled_at' | 'date'>,
) {
  await ctx.db
    .updateTable('patrol_runs')
    .set({ scheduled_at, date })
    .where((eb) => eb.and({ org_id: run.org_id, id: run.id }))
    .execute();
  await announceRun(ctx, run);
}

/**
 * Frees a scheduled time for `occupy` to take. A run that was started in it keeps its id and its evidence, and moves
 * to the next time that it fits, or else becomes an extra round.
 */
export async function handOver(ctx: Context, slot: Slot, timeZone: string, occupy: () => Promise<unknown>) {
  const { org_id, id, started_at } = slot;
  if (!started_at) {
    await ctx.db
      .deleteFrom('patrol_runs')
      .where((eb) => eb.and({ org_id, id }))
      .execute();
    await occupy();
    return;
  }
  await schedule(ctx, slot, { scheduled_at: null, date: dateAt(started_at, timeZone) });
  await occupy();
  const next = await slotFor(ctx, { ...slot, started_at });
  if (next) await handOver(ctx, next, timeZone, () => schedule(ctx, slot, next));
}
