import { isStaff } from '@keyround/core/access/roles';
import type { Received } from '@keyround/core/api/contract';
import { checkTimes } from '@keyround/core/attendance/claims';
import { withTimes, type Times } from '@keyround/core/attendance/ledger';
import { Problem } from '@keyround/core/problems/problem';
import type { NotNull } from 'kysely';
import type { Context, MemberContext } from '../platform/context';
import type { Events } from '../platform/events';
import { newRecordId } from '../platform/http/handler';
import { getSite } from '../sites/readSites';
import { getUser } from '../users/readUsers';
import { checkMayDecide } from './mayDecide';
import { findStay } from './readStays';
import { addCorrection, checkNoOverlap, openStay } from './saveCorrection';
import { saveInLedger } from './saveStays';
import { newStay, openLedger } from './storedStays';

/** Someone who has been moved off the site since, and whose hours there are still its managers' to mend. */
const formerMember = ({ db }: MemberContext, { user_id, site_id, in_at }: Received<'recordStay'>) =>
  db
    .selectFrom('site_members')
    .innerJoin('users', 'users.id', 'user_id')
    .select(['users.id', 'name', 'role', 'active'])
    .$narrowType<{ role: NotNull }>()
    .where((eb) => eb.and({ user_id, site_id }))
    .whereRef('users.org_id', '=', 'site_members.org_id')
    .where('left_at', '>', in_at)
    .executeTakeFirst();

/** A deactivated person's time can be recorded too, since their phone can no longer send it. */
export async function recordStay(ctx: MemberContext, input: Received<'recordStay'>) {
  const site = await getSite(ctx, { id: input.site_id });
  const person = (await formerMember(ctx, input)) ?? (await getUser(ctx, { id: input.user_id }));
  if (!isStaff(person.role) || !(person.active || input.out_at))
    throw new Problem('not_active_staff', { name: person.name });
  await checkMayDecide(ctx, input);
  const at = checkTimes(input, undefined, ctx.now);
  const id = newRecordId(input);
  const ledger = await openLedger(ctx, { orgId: site.org_id, userId: person.id, at });
  const stay = withTimes(
    newStay(ledger, site, { id, user_id: person.id, in_at: at, in_source: 'manager' }),
    input,
    'manager',
  );
  checkNoOverlap(ledger, stay);
  await addCorrection(ctx, { ...input, id, kind: 'entry' }, ledger, stay);
  return id;
}

/** Claims are decided first, so that none is left waiting on times that have since changed. */
async function openForManager(ctx: MemberContext, input: Times & { id: string }) {
  const found = await findStay(ctx, input.id);
  await checkMayDecide(ctx, found);
  const opened = await openStay(ctx, found.user_id, found.id, input);
  if (opened.stay.in_claimed || opened.stay.out_claimed) throw new Problem('claim_waiting');
  return opened;
}

export async function correctStay(ctx: MemberContext, input: Received<'correctStay'>) {
  const { ledger, stay } = await openForManager(ctx, input);
  // Whoever brings a cancelled stay back vouches for its start too.
  const times = { in_at: input.in_at ?? (stay.cancelled ? stay.in_at : null), out_at: input.out_at };
  checkTimes(times, stay, ctx.now);
  const corrected = withTimes({ ...stay, cancelled: false }, times, 'manager');
  checkNoOverlap(ledger, corrected);
  await addCorrection(
    ctx,
    { ...times, id: newRecordId(input), kind: 'entry', reason: input.reason },
    ledger,
    corrected,
  );
  return stay.id;
}

export async function approveStay(ctx: MemberContext, input: Received<'approveStay'>) {
  const { ledger, stay } = await openForManager(ctx, input);
  if (!stay.out_at) throw new Problem('stay_unfinished');
  checkNoOverlap(ledger, stay);
  const approval = { id: newRecordId(input), kind: 'approval', reason: input.reason ?? '' } as const;
  await addCorrection(ctx, approval, ledger, { ...stay, approved: true });
  return stay.id;
}

export async function cancelStay(ctx: MemberContext, input: Received<'cancelStay'>) {
  const { ledger, stay } = await openForManager(ctx, input);
  const cancellation = { id: newRecordId(input), kind: 'cancellation', reason: input.reason } as const;
  await addCorrection(ctx, cancellation, ledger, { ...stay, cancelled: true, open: false });
  return stay.id;
}

/** Someone deactivated can no longer check out. Their stay leaves the roll call, and waits for a manager. */
export async function signOffSite(ctx: Context, { orgId, userId }: Events['user.deactivated']) {
  const ledger = await openLedger(ctx, { orgId, userId, at: ctx.now });
  const stay = ledger.find(({ open }) => open);
  if (stay) await saveInLedger(ctx, ledger, { ...stay, open: false });
}
