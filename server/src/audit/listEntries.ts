import type { Received } from '@keyround/core/api/contract';
import type { RecordType } from '@keyround/core/api/recordTypes';
import type { Change } from '@keyround/core/audit/contract';
import { sql } from 'kysely';
import type { MemberContext } from '../platform/context';
import { matching } from '../platform/database/conditions';
import { lookUp } from '../platform/database/lookUp';
import { byKeys, byNameOf } from '../platform/database/orders';
import { readPage } from '../platform/database/paging';
import type { DB } from '../platform/database/schema.generated';
import { inOrganization } from '../platform/scope';

/** The tables whose ids stand in the fields of audited records. */
const NAMED_TABLES = ['users', 'sites'] satisfies (keyof DB)[];
const UUID = /[0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12}/g;

const idsIn = (changes: Change[]): string[] => JSON.stringify(changes).match(UUID) ?? [];

async function readNames({ db, caller }: MemberContext, ids: string[]) {
  if (ids.length === 0) return [];
  const selects = NAMED_TABLES.map(
    (table) =>
      sql`select id, name from ${sql.table(table)} where ${inOrganization(caller, table)} and id = any(${ids})`,
  );
  return (await sql<{ id: string; name: string }>`${sql.join(selects, sql` union all `)}`.execute(db)).rows;
}

const byTime = [sql.ref('written_order')];
const orders = {
  time: byKeys(byTime),
  record_type: byKeys([sql.ref('entry.record_type'), ...byTime]),
  actor: byNameOf('users', 'entry.actor_id', byTime),
  action: byKeys([sql.ref('action'), ...byTime]),
};

export async function listAuditEntries(ctx: MemberContext, input: Received<'listAuditEntries'>) {
  const { record_type, record_id, actor_id } = input;
  const entries = ctx.db
    .selectFrom('audit_entries as entry')
    .select(['id', 'at', 'actor_id', 'action', 'record_id', 'site_id'])
    .select([
      sql<RecordType>`record_type`.as('record_type'),
      sql<Change[]>`changes`.as('changes'),
      lookUp('users', 'name', 'entry.actor_id').$notNull().as('actor_name'),
      // Someone who has only just joined has no name yet, so a person goes by their present one.
      sql<string>`case when record_type = 'user' then ${lookUp('users', 'name', 'entry.record_id')} else label end`.as(
        'label',
      ),
      sql<Change[] | null>`case when record_type = 'user' then (
        select changes from audit_contact_details where org_id = entry.org_id and entry_id = entry.id
      ) end`.as('contact_details'),
    ])
    .where(inOrganization(ctx.caller, 'entry'))
    .where(matching({ record_type, record_id, actor_id }));
  const page = await readPage(entries, input, orders[input.sort](ctx, input));
  const named = await readNames(ctx, [...new Set(page.items.flatMap(({ changes }) => idsIn(changes)))]);

  const items = page.items.map(({ changes, contact_details, ...entry }) => {
    const ids = new Set(idsIn(changes));
    return {
      ...entry,
      changes: changes.map(
        (change) => contact_details?.find(({ field }) => field === change.field) ?? change,
      ),
      names: Object.fromEntries(named.filter(({ id }) => ids.has(id)).map(({ id, name }) => [id, name])),
    };
  });
  return { ...page, items };
}
