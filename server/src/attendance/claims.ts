import type { Received } from '@keyround/core/api/contract';
import {
  checkClaim,
  checkTimes,
  withClaim,
  withClaimApproved,
  withClaimRejected,
} from '@keyround/core/attendance/claims';
import type { Times } from '@keyround/core/attendance/ledger';
import type { Correction } from '@keyround/core/attendance/records';
import { Problem } from '@keyround/core/problems/problem';
import type { MemberContext } from '../platform/context';
import { matching, notFound } from '../platform/database/conditions';
import { newRecordId } from '../platform/http/handler';
import { getSiteAsOf } from '../sites/readSites';
import { checkMayDecide } from './mayDecide';
import { getCorrection } from './readCorrections';
import { addCorrection, applyCorrection, checkNoOverlap, openStay } from './saveCorrection';
import { newStay, openLedger } from './storedStays';

async function stayClaimed(ctx: MemberContext, id: string, input: Received<'claimTime'>) {
  const { orgId, id: userId } = ctx.caller;
  if (input.stay_id) {
    const opened = await openStay(ctx, userId, input.stay_id, input);
    if (opened.stay.site_id !== input.site_id) throw notFound();
    checkClaim(input, opened.stay, ctx.now);
    return opened;
  }
  const at = checkClaim(input, undefined, ctx.now);
  const site = await getSiteAsOf(ctx, input.site_id, at);
  const ledger = await openLedger(ctx, { orgId, userId, at });
  return { ledger, stay: newStay(ledger, site, { id, user_id: userId, in_at: at, in_source: 'claim' }) };
}

export async function claimTime(ctx: MemberContext, input: Received<'claimTime'>) {
  const id = newRecordId(input);
  const { ledger, stay } = await stayClaimed(ctx, id, input);
  await addCorrection(ctx, { ...input, id, kind: 'claim' }, ledger, withClaim(stay, input));
  return id;
}

async function openClaim(ctx: MemberContext, input: Times & { id: string }) {
  const claim = await getCorrection(ctx, input);
  await checkMayDecide(ctx, claim);
  const times = { in_at: input.in_at ?? claim.in_at, out_at: input.out_at ?? claim.out_at };
  return { claim, times, ...(await openStay(ctx, claim.user_id, claim.stay_id, times)) };
}

async function decide(
  { db, caller, now }: MemberContext,
  { id, reason = '' }: { id: string; reason?: string },
  decision: Partial<Pick<Correction, 'status' | 'approved_in_at' | 'approved_out_at'>>,
) {
  await db
    .updateTable('corrections')
    .set({ ...decision, decided_by: caller.id, decided_at: now, decision_note: reason })
    .where(matching({ org_id: caller.orgId, id, status: 'pending' }))
    .returning('id')
    .executeTakeFirstOrThrow(() => new Problem('claim_decided'));
}

export async function approveClaim(ctx: MemberContext, input: Received<'approveClaim'>) {
  const { claim, times, ledger, stay } = await openClaim(ctx, input);
  await decide(ctx, input, {
    status: 'approved',
    approved_in_at: times.in_at,
    approved_out_at: times.out_at,
  });
  checkTimes(times, stay, ctx.now);
  const approved = withClaimApproved(stay, claim, times);
  checkNoOverlap(ledger, approved);
  await applyCorrection(ctx, claim.id, ledger, approved);
  return claim.id;
}

export async function rejectClaim(ctx: MemberContext, input: Received<'rejectClaim'>) {
  const { claim, ledger, stay } = await openClaim(ctx, input);
  await decide(ctx, input, { status: 'rejected' });
  await applyCorrection(ctx, claim.id, ledger, withClaimRejected(stay, claim));
  return claim.id;
}
