import { MINUTE_MS, plusMs } from '@keyround/core/values/time';
import { sql, type Expression } from 'kysely';
import type { Context, MemberContext } from '../platform/context';
import { matching } from '../platform/database/conditions';
import type { TallyChanges } from '../platform/database/schema.generated';
import { transact } from '../platform/database/transact';
import { atOwnSites } from '../platform/scope';
import { datedWithin } from '../roster/scope';
import type { Scope } from './scope';

// As the `tallies_of` functions in the database name them.
type UndatedSubject = 'asset' | 'open_incident' | 'open_order' | 'todays_shift';
type DatedSubject = 'shift' | 'time_on_site' | 'planned_order' | `${'scheduled' | 'extra' | 'doubted'}_run`;

/** Room for instances whose clocks differ. */
const MERGED_AFTER_MS = 10 * MINUTE_MS;

const ofEachSite = sql<TallyChanges>`(table site_tallies union all table tally_changes)`;
const ofAllSites = sql<TallyChanges>`(
  table organization_tallies union all select org_id, subject, date, since, status, count from tally_changes
)`;

const isOneOf = (column: string, values: string[]) =>
  sql<boolean>`${sql.raw(column)} in (${sql.join(values.map((value) => sql.lit(value)))})`;

/** Rows whose counts add up to the number of the subject's records, as they stand in this very statement. */
function allTallies(
  { db, caller, now }: MemberContext,
  subject: string | string[],
  { site_id, bySite }: Scope,
) {
  const isWholeOrganization = caller.role === 'admin' && !site_id && !bySite;
  return (
    db
      .selectFrom((isWholeOrganization ? ofAllSites : ofEachSite).as('tally'))
      .where(atOwnSites(caller, 'tally'))
      .where(matching({ site_id }))
      .where(isOneOf('subject', [subject].flat()))
      // The subquery hides the instant, or PostgreSQL would plan again for each one.
      .where('since', '<=', sql<string>`(select ${now}::timestamptz)`)
  );
}

export const tallies = (ctx: MemberContext, subject: UndatedSubject, scope: Scope) =>
  allTallies(ctx, subject, scope).where(sql<boolean>`date = 'infinity'`);

export const talliesInPeriod = (ctx: MemberContext, subject: DatedSubject | DatedSubject[], scope: Scope) =>
  allTallies(ctx, subject, scope).where(datedWithin('date', scope));

export const talliedAs = (...statuses: string[]) =>
  sql<number>`coalesce(sum(count) filter (where ${isOneOf('status', statuses)}), 0)`;

function addChangesTo(table: 'site_tallies' | 'organization_tallies', key: Expression<unknown>) {
  const horizon = sql`(table tally_horizon)`;
  return sql`
    ${sql.id(`passed_${table}`)} as (delete from ${sql.table(table)} where since > '-infinity' and since <= ${horizon} returning *),
    ${sql.id(`added_${table}`)} as (
      insert into ${sql.table(table)} as total (since, ${key}, count)
      select case when since > ${horizon} then since else '-infinity' end, ${key}, sum(count)
      from (select since, ${key}, count from changes union all select since, ${key}, count from ${sql.id(`passed_${table}`)}) as moved
      group by 1, ${key} having sum(count) <> 0
      on conflict (since, ${key}) do update set count = total.count + excluded.count
    )`;
}

/** Keeps reads quick, and changes no figure. */
export const foldTallies = (ctx: Context) =>
  transact(ctx, async ({ db, now }) => {
    const { clockWentBack } = await db
      .selectFrom('tally_horizon')
      .select((eb) => eb('merged_until', '>', now).as('clockWentBack'))
      .forUpdate()
      .executeTakeFirstOrThrow();
    if (clockWentBack) await sql`call recount_tallies()`.execute(db);
    await sql`update tally_horizon set merged_until = greatest(merged_until, ${plusMs(now, -MERGED_AFTER_MS)})`.execute(
      db,
    );
    await sql`with changes as (delete from tally_changes returning *),
      ${addChangesTo('site_tallies', sql`org_id, subject, site_id, date, status`)},
      ${addChangesTo('organization_tallies', sql`org_id, subject, date, status`)}
      select`.execute(db);
    for (const table of ['site_tallies', 'organization_tallies'] as const)
      await db.deleteFrom(table).where('count', '=', sql.lit(0)).execute();
  });
