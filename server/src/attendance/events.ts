import type { Correction } from '@keyround/core/attendance/records';
import { emit, type Context, type MemberContext } from '../platform/context';
import type { StoredStay } from './storedStays';

declare module '../platform/events' {
  interface Events {
    /** A stay, recorded or only claimed, covers these shifts. */
    'shifts.held': { orgId: string; entries: { id: string; cover_asked: boolean }[] };
    /** It waits for the site's managers, other than its own person. */
    'correction.claimed': { orgId: string; correction: Correction };
    /** A manager decided a claim, or recorded, approved or cancelled a time themselves. Its person should be told. */
    'correction.decided': { orgId: string; correction: Correction };
  }
}

export const announceStay = (
  ctx: Context,
  stay: { org_id: string; id: string; site_id: string; user_id: string },
) =>
  emit(ctx, 'record.changed', {
    type: 'attendance',
    id: stay.id,
    orgId: stay.org_id,
    siteId: stay.site_id,
    alsoUsers: [stay.user_id],
  });

const auditedFacts = ({ site_id, in_at, out_at, cancelled, approved }: StoredStay) => ({
  site_id,
  in_at,
  out_at,
  cancelled,
  approved,
});

export async function announceCorrection(
  ctx: MemberContext,
  correction: Correction,
  before: StoredStay | undefined,
  after: StoredStay,
) {
  const { orgId, id: actorId } = ctx.caller;
  const { id, site_id: siteId, user_id, status } = correction;
  await emit(ctx, status === 'pending' ? 'correction.claimed' : 'correction.decided', { orgId, correction });
  await emit(ctx, 'record.changed', { type: 'correction', id, orgId, siteId, alsoUsers: [user_id] });
  await emit(ctx, 'record.audited', {
    type: 'attendance',
    id: after.id,
    orgId,
    actorId,
    label: correction.user_name,
    before: before ? auditedFacts(before) : null,
    after: { ...auditedFacts(after), status, reason: correction.decision_note || correction.reason },
  });
}
