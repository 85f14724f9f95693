import { restsOnClaim, staysOverlap, type Times } from '@keyround/core/attendance/ledger';
import type { Correction } from '@keyround/core/attendance/records';
import { Problem } from '@keyround/core/problems/problem';
import type { MemberContext } from '../platform/context';
import { notFound } from '../platform/database/conditions';
import { announceCorrection } from './events';
import { rematchRecords } from './matchRecords';
import { getCorrection } from './readCorrections';
import { saveInLedger } from './saveStays';
import { openLedger, type StoredStay } from './storedStays';

/** Locks a stay's person, and reads it afresh among the others that these times could bear on. */
export async function openStay(ctx: MemberContext, userId: string, id: string, times: Times = {}) {
  const ledger = await openLedger(ctx, {
    orgId: ctx.caller.orgId,
    userId,
    at: times.in_at ?? ctx.now,
    stay: { id },
  });
  const stay = ledger.find((each) => each.id === id);
  if (!stay) throw notFound();
  return { ledger, stay };
}

/** What a manager writes never puts a person in two places at once. */
export function checkNoOverlap(ledger: StoredStay[], stay: StoredStay) {
  const counts = (each: StoredStay) =>
    !each.cancelled && !restsOnClaim(each) && (each.open || each.out_at !== null);
  if (!stay.cancelled && ledger.some((other) => counts(other) && staysOverlap(stay, other)))
    throw new Problem('stay_overlaps');
}

/** Stores what a correction, already stored itself, has made of its stay. */
export async function applyCorrection(
  ctx: MemberContext,
  id: string,
  ledger: StoredStay[],
  stay: StoredStay,
) {
  await saveInLedger(ctx, ledger, stay);
  await rematchRecords(ctx, stay.org_id, [stay]);
  await announceCorrection(
    ctx,
    await getCorrection(ctx, { id }),
    ledger.find((each) => each.id === stay.id),
    stay,
  );
}

export async function addCorrection(
  ctx: MemberContext,
  {
    id,
    kind,
    in_at,
    out_at,
    reason,
    at = ctx.now,
  }: Times & Pick<Correction, 'id' | 'kind' | 'reason'> & { at?: string },
  ledger: StoredStay[],
  stay: StoredStay,
) {
  const { org_id, id: stay_id, user_id, site_id } = stay;
  const approval = {
    approved_in_at: in_at,
    approved_out_at: out_at,
    decided_by: ctx.caller.id,
    decided_at: ctx.now,
  };
  const standing =
    kind === 'claim' ? ({ status: 'pending' } as const) : ({ status: 'approved', ...approval } as const);
  await ctx.db
    .insertInto('corrections')
    .values({ org_id, id, stay_id, user_id, site_id, kind, in_at, out_at, reason, at, ...standing })
    .execute();
  await applyCorrection(ctx, id, ledger, stay);
}
