import type { NoticeKind } from '@keyround/core/inbox/kinds';
import { groupBy } from '@keyround/core/values/groupBy';
import { emit, type Context } from '../platform/context';
import type { Entry } from './risks';

export const askingForCover: NoticeKind[] = ['no_show', 'leave_uncovered'];

/** One hint refreshes all of a site's gaps. */
export async function announceGaps(ctx: Context, gaps: Entry[]) {
  for (const [siteId, [{ id, org_id }]] of groupBy(gaps, (gap) => gap.site_id))
    await emit(ctx, 'record.changed', { type: 'shift_gap', id, orgId: org_id, siteId });
}
