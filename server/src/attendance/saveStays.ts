import { judgeStay } from '@keyround/core/attendance/judgeStay';
import { markOverlaps, withStay } from '@keyround/core/attendance/ledger';
import { plusDays, type Instant } from '@keyround/core/values/time';
import { emit, type Context } from '../platform/context';
import { dateAt } from '../platform/wallClock';
import { shiftsAround } from '../roster/readEntries';
import { announceStay } from './events';
import type { StoredStay } from './storedStays';
import { writeStays } from './writeStays';

/** The shifts that the usual check-in or check-out is judged by, which can be asked for before its stay is known. */
export async function shiftsUpTo(ctx: Context, userId: string, at: Instant) {
  const dates = [plusDays(at, -1), plusDays(at, 0)];
  return { dates, shiftsOf: await shiftsAround(ctx, [userId], dates) };
}
type KnownShifts = Awaited<ReturnType<typeof shiftsUpTo>>;

/** Holds stays against the roster. Their people must be locked. */
async function judgeStays(ctx: Context, stays: StoredStay[], known?: KnownShifts) {
  const userIds = stays.map((stay) => stay.user_id);
  const dates = stays.flatMap((stay) => [stay.in_at, stay.out_at ?? stay.in_at]).map((at) => at.slice(0, 10));
  const isKnown = known && dates.every((date) => known.dates.includes(date));
  const shiftsOf = isKnown ? known.shiftsOf : await shiftsAround(ctx, userIds, dates);
  return stays.map((stay) => {
    const { org_id, id: stay_id, user_id, site_id } = stay;
    const shifts = shiftsOf.get(user_id) ?? [];
    const { verdict, parts } = judgeStay(stay, shifts);
    const date = parts[0]?.shift?.date ?? dateAt(stay.in_at, stay.timezone);
    return {
      shifts,
      stay: Object.assign({}, stay, verdict, { date }),
      parts: parts.map(({ shift, ...part }, position) => ({
        org_id,
        stay_id,
        user_id,
        site_id,
        position,
        roster_entry_id: shift?.id,
        date: shift?.date ?? date,
        ...part,
      })),
    };
  });
}

type Judged = Awaited<ReturnType<typeof judgeStays>>;

/** Stores judged stays with all that follows. */
export async function storeJudged(ctx: Context, orgId: string, judged: Judged) {
  const stays = judged.map(({ stay }) => stay);
  const entries = await writeStays(ctx, {
    orgId,
    stayIds: stays.map(({ id }) => id),
    begun: JSON.stringify(stays.filter(({ isNew }) => isNew)),
    changed: JSON.stringify(stays.filter(({ isNew }) => !isNew)),
    parts: JSON.stringify(judged.flatMap(({ parts }) => parts)),
  });
  if (entries.length > 0) await emit(ctx, 'shifts.held', { orgId, entries });
  for (const stay of stays) await announceStay(ctx, stay);
}

export const saveStays = async (ctx: Context, orgId: string, stays: StoredStay[]) =>
  storeJudged(ctx, orgId, await judgeStays(ctx, stays));

/** Judges one changed stay, and any other whose overlap it makes or mends. */
export const judgeInLedger = (ctx: Context, ledger: StoredStay[], stay: StoredStay, known?: KnownShifts) =>
  judgeStays(
    ctx,
    markOverlaps(withStay(ledger, stay)).filter((each) => !ledger.includes(each)),
    known,
  );

export const saveInLedger = async (ctx: Context, ledger: StoredStay[], stay: StoredStay) =>
  storeJudged(ctx, stay.org_id, await judgeInLedger(ctx, ledger, stay));
