import { sql } from 'kysely';
import type { Context, MemberContext } from '../platform/context';
import { matching } from '../platform/database/conditions';
import type { TallyChanges, TallySubject } from '../platform/database/schema.generated';
import { transact } from '../platform/database/transact';
import { atOwnSites } from '../platform/scope';
import type { Scope } from './scope';

const ofEachSite = sql<TallyChanges>`(table site_tallies union all table tally_changes)`;
const ofAllSites = sql<TallyChanges>`(
  table organization_tallies union all select org_id, subject, date, status, count from tally_changes
)`;

/** Rows whose counts add up to the number of the subject's records, as they stand in this very statement. */
export function tallies({ db, caller }: MemberContext, subject: TallySubject, { site_id, bySite }: Scope) {
  const isWholeOrganization = caller.role === 'admin' && !site_id && !bySite;
  return db
    .selectFrom((isWholeOrganization ? ofAllSites : ofEachSite).as('tally'))
    .where(atOwnSites(caller, 'tally'))
    .where(matching({ subject, site_id }));
}

export const talliedAs = (...statuses: string[]) =>
  sql<number>`coalesce(sum(count) filter (where status in (${sql.join(statuses.map((status) => sql.lit(status)))})), 0)`;

function addChangesTo(table: 'site_tallies' | 'organization_tallies', columns: (keyof TallyChanges)[]) {
  const key = sql.join(columns.map((column) => sql.ref(column)));
  return sql`
    insert into ${sql.table(table)} as total (${key}, count)
    select ${key}, sum(count) from changes group by ${key} having sum(count) <> 0 order by ${key}
    on conflict (${key}) do update set count = total.count + excluded.count`;
}

/** Keeps reads quick, and changes no figure. */
export const foldTallies = (ctx: Context) =>
  transact(ctx, ({ db }) =>
    sql`
      with changes as (delete from tally_changes returning *),
        by_site as (${addChangesTo('site_tallies', ['org_id', 'subject', 'site_id', 'date', 'status'])})
      ${addChangesTo('organization_tallies', ['org_id', 'subject', 'date', 'status'])}`.execute(db),
  );
