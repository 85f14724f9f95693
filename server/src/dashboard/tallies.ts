import { plusDays, type CalendarDate } from '@keyround/core/values/time';
import { sql, type Expression } from 'kysely';
import type { Context, MemberContext } from '../platform/context';
import { matching } from '../platform/database/conditions';
import type { TallyChanges } from '../platform/database/schema.generated';
import { transact } from '../platform/database/transact';
import { atOwnSites } from '../platform/scope';
import { datedWithin } from '../roster/scope';
import type { Scope } from './scope';

/** As the `tallies_of` functions in the database name them. */
type Subject =
  | 'asset'
  | 'shift'
  | `time_on_${'site' | 'shift'}`
  | 'open_incident'
  | `${'scheduled' | 'extra' | 'doubted'}_run`
  | `${'open' | 'planned'}_order`;

const ofEachSite = sql<TallyChanges>`(table site_tallies union all table tally_changes)`;
const ofAllSites = sql<TallyChanges>`(
  select org_id, subject, null::uuid as site_id, date, status, count from organization_tallies union all table tally_changes
)`;

/** Rows whose counts add up to the number of the subject's records, as they stand in this very statement. */
export function tallies(
  { db, caller }: MemberContext,
  subject: Subject | Subject[],
  { site_id, bySite }: Scope,
) {
  const isWholeOrganization = caller.role === 'admin' && !site_id && !bySite;
  return db
    .selectFrom((isWholeOrganization ? ofAllSites : ofEachSite).as('tally'))
    .where(atOwnSites(caller, 'tally'))
    .where(matching({ subject, site_id }));
}

export const talliesInPeriod = (ctx: MemberContext, subject: Subject | Subject[], scope: Scope) =>
  tallies(ctx, subject, scope).where(datedWithin('date', scope));

/** Adds rows that were counted from the records. They name these same columns, in this order. */
export const withCounted = (
  { db }: Context,
  tallied: ReturnType<typeof tallies>,
  counted: Expression<unknown>,
) =>
  db.selectFrom(
    sql<TallyChanges>`(${tallied.select(['site_id', 'date', 'status', 'count'])} union all ${counted})`.as(
      'tally',
    ),
  );

/** This many days behind the date in UTC, a day is over in every time zone, and so is its last shift. */
const SETTLED_AFTER_DAYS = 3;

/** For a status that the passing of time changes, so that recent days have to be counted from their records. */
export function talliesOnceSettled(
  ctx: MemberContext,
  subject: Subject,
  scope: Scope,
  countAfter: (date: CalendarDate) => Expression<unknown>,
) {
  const lastSettled = plusDays(ctx.now, -SETTLED_AFTER_DAYS);
  const settled = talliesInPeriod(ctx, subject, scope).where('date', '<=', lastSettled);
  return withCounted(ctx, settled, countAfter(lastSettled));
}

export const tallied = (which: Expression<unknown>) =>
  sql<number>`coalesce(sum(count) filter (where ${which}), 0)::bigint`;

export const talliedAs = (...statuses: string[]) =>
  tallied(sql`status in (${sql.join(statuses.map((status) => sql.lit(status)))})`);

const keysOfTotals = {
  site_tallies: sql`org_id, subject, site_id, date, status`,
  organization_tallies: sql`org_id, subject, date, status`,
};

function addChangesTo(table: keyof typeof keysOfTotals) {
  const key = keysOfTotals[table];
  return sql`
    insert into ${sql.table(table)} as total (${key}, count)
    select ${key}, sum(count) from changes group by ${key} having sum(count) <> 0 order by ${key}
    on conflict (${key}) do update set count = total.count + excluded.count`;
}

/** Keeps reads quick, and changes no figure. */
export const foldTallies = (ctx: Context) =>
  transact(ctx, async ({ db }) => {
    await sql`select pg_advisory_xact_lock(hashtext('fold tallies'))`.execute(db);
    await sql`
      with changes as (delete from tally_changes returning *), by_site as (${addChangesTo('site_tallies')})
      ${addChangesTo('organization_tallies')}`.execute(db);
    for (const table of Object.keys(keysOfTotals))
      await sql`delete from ${sql.table(table)} where count = 0`.execute(db);
  });
