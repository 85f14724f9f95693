import { allowedMs } from '@keyround/core/patrols/judgeRun';
import { earlierOf, HOUR_MS, isBefore, msBetween, plusMs, type Instant } from '@keyround/core/values/time';
import { emit, type Context } from '../platform/context';
import { announceRun } from './events';
import { lockedRuns, newsOf, rejudge, routeOfRun, type RunRow, type WalkedRun } from './evidence';
import { inBatches } from './inBatches';

const ABANDONED_AFTER_MS = 2 * HOUR_MS;
/** After an outage, days of missed runs would bury the notices that can still be acted on. */
const NEWS_FOR_MS = 24 * HOUR_MS;
const RUNS_PER_BATCH = 100;

/** The first instant at which finishing would be late. */
export const overrunAt = (run: Pick<WalkedRun, 'started_at' | 'route'>) =>
  plusMs(run.started_at, allowedMs(run.route) + 1);

const abandonedAt = (run: WalkedRun) => plusMs(run.started_at, allowedMs(run.route) + ABANDONED_AFTER_MS);

/** Provisional: a later scan or finish judges the run again. */
export const closeRun = (ctx: Context, run: WalkedRun, at: Instant) =>
  rejudge(ctx, run, { closed_at: earlierOf(at, abandonedAt(run)) });

const dueRuns = (ctx: Context, status: RunRow['status']) =>
  lockedRuns(ctx)
    .where('sweep_at', '<=', ctx.now)
    .where('status', '=', status)
    .orderBy('sweep_at')
    .limit(RUNS_PER_BATCH)
    .skipLocked();

const markMissed = (ctx: Context) =>
  ctx.db
    .with('due', () => dueRuns(ctx, 'scheduled').clearSelect().select(['org_id', 'id']))
    .updateTable('patrol_runs')
    .from('due')
    .set({ status: 'missed', sweep_at: null })
    .whereRef('patrol_runs.org_id', '=', 'due.org_id')
    .whereRef('patrol_runs.id', '=', 'due.id')
    .returningAll('patrol_runs')
    .returning(routeOfRun)
    .execute();

async function reportMissed(ctx: Context, run: RunRow) {
  await announceRun(ctx, run);
  if (msBetween(run.listed_at, ctx.now) > NEWS_FOR_MS) return;
  await emit(ctx, 'patrol.missed', { ...newsOf(run), scheduledAt: run.listed_at });
}

async function chaseOverdue(ctx: Context, run: WalkedRun) {
  const givenUpAt = abandonedAt(run);
  const isReported = run.sweep_at === givenUpAt;
  if (!isReported) {
    const last = run.route.checkpoints.find(({ id }) => id === run.last_checkpoint_id);
    await emit(ctx, 'patrol.overrun', {
      ...newsOf(run),
      guardId: run.guard_id,
      guardName: run.guard_name,
      startedAt: run.started_at,
      lastCheckpoint: last && run.last_scan_at ? { name: last.name, at: run.last_scan_at } : null,
    });
  }
  if (!isBefore(ctx.now, givenUpAt)) return closeRun(ctx, run, givenUpAt);
  return ctx.db
    .updateTable('patrol_runs')
    .set({ sweep_at: givenUpAt })
    .where((eb) => eb.and({ org_id: run.org_id, id: run.id }))
    .execute();
}

/** Marks missed runs, reports those that overrun, and closes the abandoned. */
export async function sweepRuns(ctx: Context) {
  await inBatches(ctx, (tx) => dueRuns(tx, 'in_progress').$castTo<WalkedRun>().execute(), chaseOverdue);
  await inBatches(ctx, markMissed, reportMissed);
}
