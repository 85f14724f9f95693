import { judgeStay } from '@keyround/core/attendance/judgeStay';
import { markOverlaps, withStay } from '@keyround/core/attendance/ledger';
import { emit, type Context } from '../platform/context';
import { dateAt } from '../platform/wallClock';
import { shiftsAround } from '../roster/readEntries';
import { announceStay } from './events';
import type { StoredStay } from './storedStays';
import { writeStays } from './writeStays';

/** Holds stays against the roster. Their people must be locked. */
async function judgeStays(ctx: Context, stays: StoredStay[]) {
  const shiftsOf = await shiftsAround(
    ctx,
    stays.map((stay) => stay.user_id),
    stays.flatMap((stay) => [stay.in_at, stay.out_at ?? stay.in_at]).map((at) => at.slice(0, 10)),
  );
  return stays.map((stay) => {
    const { org_id, id: stay_id, user_id, site_id } = stay;
    const shifts = shiftsOf.get(user_id) ?? [];
    const { verdict, parts } = judgeStay(stay, shifts);
    const date = parts[0]?.shift?.date ?? dateAt(stay.in_at, stay.timezone);
    return {
      shifts,
      stay: { ...stay, ...verdict, date },
      parts: parts.map(({ shift, ...part }, position) => ({
        ...part,
        org_id,
        stay_id,
        user_id,
        site_id,
        position,
        roster_entry_id: shift?.id,
        date: shift?.date ?? date,
      })),
    };
  });
}

type Judged = Awaited<ReturnType<typeof judgeStays>>;

/** Stores judged stays with all that follows. */
export async function storeJudged(ctx: Context, orgId: string, judged: Judged) {
  const stays = judged.map(({ stay }) => stay);
  await writeStays(ctx, {
    orgId,
    stayIds: stays.map(({ id }) => id),
    begun: JSON.stringify(stays.filter(({ isNew }) => isNew)),
    changed: JSON.stringify(stays.filter(({ isNew }) => !isNew)),
    parts: JSON.stringify(judged.flatMap(({ parts }) => parts)),
  });
  const entryIds = judged.flatMap(({ parts }) => parts.flatMap((part) => part.roster_entry_id ?? []));
  if (entryIds.length > 0) await emit(ctx, 'shifts.held', { orgId, entryIds });
  for (const stay of stays) await announceStay(ctx, stay);
}

export const saveStays = async (ctx: Context, orgId: string, stays: StoredStay[]) =>
  storeJudged(ctx, orgId, await judgeStays(ctx, stays));

/** Judges one changed stay, and any other whose overlap it makes or mends. */
export const judgeInLedger = (ctx: Context, ledger: StoredStay[], stay: StoredStay) =>
  judgeStays(
    ctx,
    markOverlaps(withStay(ledger, stay)).filter((each) => !ledger.includes(each)),
  );

export const saveInLedger = async (ctx: Context, ledger: StoredStay[], stay: StoredStay) =>
  storeJudged(ctx, stay.org_id, await judgeInLedger(ctx, ledger, stay));
