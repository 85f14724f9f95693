import type { Received } from '@keyround/core/api/contract';
import { boardStates, type BoardState } from '@keyround/core/attendance/records';
import { checkRange } from '@keyround/core/values/dateRange';
import { sql, type Expression, type NotNull } from 'kysely';
import type { MemberContext } from '../platform/context';
import { holdsText, matching } from '../platform/database/conditions';
import { readPage } from '../platform/database/paging';
import { atOwnSites } from '../platform/scope';
import { datedWithin } from '../roster/scope';
import { isTodayAtItsSite } from '../sites/today';
import { isTodaysShift, needsSettling, shiftState } from './conditions';

type Filters = Received<'getBoardCounts'>;

function periodOf({ from, to }: Filters) {
  if (!from || !to) return null;
  checkRange({ from, to });
  return { from, to };
}

/** The shifts on the board. Count them by `shiftState`. */
export function boardShifts({ db, caller, now }: MemberContext, filters: Filters) {
  const period = periodOf(filters);
  return db
    .selectFrom('roster_entries')
    .where(atOwnSites(caller, 'roster_entries'))
    .where(matching({ 'roster_entries.site_id': filters.site_id }))
    .where(period ? datedWithin('roster_entries.date', period) : isTodaysShift(now));
}

const staysAt = ({ db, caller }: MemberContext, { site_id }: Filters) =>
  db.selectFrom('stays').where(atOwnSites(caller, 'stays')).where(matching({ site_id }));

const isTodaysStay = async (ctx: MemberContext) =>
  sql<boolean>`(stays.open or ${await isTodayAtItsSite(ctx, 'stays')})`;

/** One row for each person, site and date, however often they came and went. */
async function unscheduledStays(ctx: MemberContext, filters: Filters) {
  const period = periodOf(filters);
  return staysAt(ctx, filters)
    .where(period ? datedWithin('date', period) : await isTodaysStay(ctx))
    .where(sql<boolean>`roster_entry_id is null and not cancelled`)
    .distinctOn(['user_id', 'site_id', 'date'])
    .orderBy(sql`user_id, site_id, date, in_at desc`);
}

/** A sort key, with those who need a manager first. */
export const urgencyOf = (state: Expression<unknown>) =>
  sql`array_position(${sql.lit(`{${boardStates.join()}}`)}::text[], ${state})`;

export async function listBoard(ctx: MemberContext, input: Received<'listBoard'>) {
  const stays = await unscheduledStays(ctx, input);
  const unscheduled = stays.select([
    'id',
    'user_id',
    'site_id',
    'date',
    sql<BoardState>`'unscheduled'`.as('state'),
    sql<string | null>`null::text`.as('shift_name'),
    sql<string | null>`null::timestamptz`.as('starts_at'),
    sql<string | null>`null::timestamptz`.as('ends_at'),
    sql<string | null>`in_at`.as('arrived_at'),
    'out_at as left_at',
  ]);
  const rostered = boardShifts(ctx, input).select([
    'id',
    'user_id',
    'site_id',
    'date',
    shiftState(ctx.now).as('state'),
    'name as shift_name',
    'starts_at',
    'ends_at',
    'arrived_at',
    'left_at',
  ]);
  const latestStay = sql<string | null>`case when board.state = 'unscheduled' then board.id else (
    select stay_id from stay_parts where org_id = users.org_id and roster_entry_id = board.id order by arrived_at desc limit 1
  ) end`;
  let rows = ctx.db
    .selectFrom(ctx.db.selectFrom(unscheduled.as('unscheduled')).selectAll().unionAll(rostered).as('board'))
    .innerJoin('users', 'users.id', 'board.user_id')
    .selectAll('board')
    .select(['users.name', 'users.role', 'users.phone', latestStay.as('stay_id')])
    .$narrowType<{ role: NotNull }>()
    .where(matching({ 'users.org_id': ctx.caller.orgId, state: input.state }));
  if (input.q) rows = rows.where(holdsText('sort_name', input.q));
  const start = sql`coalesce(starts_at, arrived_at)`;
  const sortKeys = {
    state: [urgencyOf(sql.ref('state')), start],
    name: [],
    shift: [start],
    site: [
      sql`(select sites.sort_name from sites where sites.org_id = users.org_id and sites.id = board.site_id)`,
    ],
    arrival: [sql`coalesce(arrived_at, 'infinity')`],
    departure: [sql`coalesce(left_at, 'infinity')`],
  };
  return readPage(rows, input, {
    by: [...sortKeys[input.sort], 'sort_name', 'board.id'],
    direction: input.direction,
  });
}

export async function getBoardCounts(ctx: MemberContext, filters: Filters) {
  const stays = await unscheduledStays(ctx, filters);
  const count = sql<number>`count(*)`.as('count');
  const inState = <State extends BoardState>(state: State) =>
    sql<number>`count(*) filter (where state = ${sql.lit(state)})`.as(state);
  return ctx.db
    .selectFrom(boardShifts(ctx, filters).select(shiftState(ctx.now).as('state')).as('shifts'))
    .select([inState('present'), inState('late'), inState('absent'), inState('due'), inState('on_leave')])
    .select([
      sql<number>`(select count(*) from ${stays.select('id')} as stay)`.as('unscheduled'),
      sql<number>`${staysAt(ctx, filters)
        .select(count)
        .where(sql<boolean>`open`)}`.as('on_site'),
      sql<number>`${staysAt(ctx, filters).select(count).where(needsSettling(ctx.now))}`.as('to_settle'),
    ])
    .executeTakeFirstOrThrow();
}
