import type { Received } from '@keyround/core/api/contract';
import type { ShiftGap } from '@keyround/core/cover/contract';
import { sql } from 'kysely';
import { nameOf } from '../inbox/details';
import type { MemberContext } from '../platform/context';
import { matching, notFound } from '../platform/database/conditions';
import { lookUp } from '../platform/database/lookUp';
import { inSiteOrder, readPage } from '../platform/database/paging';
import { atOwnSites } from '../platform/scope';
import { orderSummaries } from '../workOrders/readOrders';
import { awaitsCover, gapStatus } from './conditions';
import { isOrderAtRisk, roundsAtRisk, type Entry } from './risks';

type Filters = Pick<Received<'listShiftGaps'>, 'site_id' | 'user_id' | 'reason'>;

const ofItsPerson = <Column extends 'name' | 'sort_name' | 'role' | 'phone'>(column: Column) =>
  lookUp('users', column, 'roster_entries.user_id').$notNull();

const managedEntries = ({ db, caller }: MemberContext) =>
  db.selectFrom('roster_entries').where(atOwnSites(caller, 'roster_entries'));

export const openGaps = (ctx: MemberContext, { site_id, user_id, reason }: Filters) =>
  managedEntries(ctx)
    .where(matching({ site_id, user_id, on_leave: reason && reason === 'leave' }))
    .where(awaitsCover(ctx.now));

const described = ({ now }: MemberContext, entries: ReturnType<typeof managedEntries>) =>
  entries
    .selectAll()
    .select([
      'name as shift_name',
      ofItsPerson('name').as('user_name'),
      ofItsPerson('role').as('role'),
      ofItsPerson('phone').as('phone'),
      sql<ShiftGap['reason']>`case when on_leave then 'leave' else 'no_show' end`.as('reason'),
      gapStatus(now).as('status'),
    ]);

export const findGap = (ctx: MemberContext, id: string) =>
  described(ctx, managedEntries(ctx)).where('id', '=', id).executeTakeFirstOrThrow(notFound);

const sortKeys = {
  time: [],
  name: [ofItsPerson('sort_name')],
  role: [ofItsPerson('role')],
  site: [inSiteOrder('roster_entries')],
  reason: [sql.ref('on_leave')],
};

export const listShiftGaps = (ctx: MemberContext, input: Received<'listShiftGaps'>) =>
  readPage(described(ctx, openGaps(ctx, input)), input, {
    by: [...sortKeys[input.sort], 'starts_at', 'id'],
    direction: input.direction,
  });

export const ordersAtRisk = (ctx: MemberContext, gap: Entry) =>
  orderSummaries(ctx).where(isOrderAtRisk(ctx.now, gap)).orderBy('due_at').orderBy('number').execute();

export async function getShiftGap(ctx: MemberContext, { id }: { id: string }) {
  const gap = await findGap(ctx, id);
  const isEmpty = gap.status === 'open' || gap.status === 'dismissed';
  const cover = gap.cover_entry_id
    ? await managedEntries(ctx)
        .select(['id', 'user_id', 'starts_at', ofItsPerson('name').as('user_name')])
        .where('id', '=', gap.cover_entry_id)
        .executeTakeFirst()
    : null;
  return {
    ...gap,
    settled_by_name: gap.cover_settled_by && (await nameOf(ctx, gap.cover_settled_by)),
    settled_at: gap.cover_settled_at,
    cover: cover ?? null,
    rounds: isEmpty ? await roundsAtRisk(ctx, gap) : [],
    orders: isEmpty ? await ordersAtRisk(ctx, gap) : [],
  };
}
