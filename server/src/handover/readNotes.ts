import type { Received } from '@keyround/core/api/contract';
import type { Reader } from '@keyround/core/handover/contract';
import type { Instant } from '@keyround/core/values/time';
import { sql } from 'kysely';
import type { Member, MemberContext } from '../platform/context';
import { notFound } from '../platform/database/conditions';
import { instantAsText, lookUp } from '../platform/database/lookUp';
import { readPage } from '../platform/database/paging';
import { atOwnSites, inOrganization } from '../platform/scope';

/** When the caller wrote the enclosing query's note or confirmed reading it; null if neither. */
export const readAt = (caller: Member) => sql<Instant | null>`(
  case when site_notes.author_id = ${caller.id} then site_notes.at else (
    select at from site_note_reads
    where (org_id, note_id) = (site_notes.org_id, site_notes.id) and user_id = ${caller.id}
  ) end
)`;

/** Not yet limited to what the caller may see. */
export const notes = ({ db, caller }: MemberContext) =>
  db
    .selectFrom('site_notes')
    .selectAll()
    .select([
      lookUp('users', 'name', 'site_notes.author_id').$notNull().as('author_name'),
      sql<boolean>`${readAt(caller)} is not null`.as('read'),
    ]);

export const isCurrent = sql<boolean>`not site_notes.archived`;

const readers = sql<Reader[]>`(
  select coalesce(json_agg(json_build_object(
    'user_id', user_id, 'name', ${lookUp('users', 'name', 'reading.user_id')}, 'at', ${instantAsText('reading.at')}
  ) order by reading.at), '[]')
  from site_note_reads reading where (org_id, note_id) = (site_notes.org_id, site_notes.id)
)`;

const managedNotes = (ctx: MemberContext) =>
  notes(ctx).select(readers.as('readers')).where(atOwnSites(ctx.caller, 'site_notes'));

export const getManagedNote = (ctx: MemberContext, { id }: { id: string }) =>
  managedNotes(ctx).where('id', '=', id).executeTakeFirstOrThrow(notFound);

/** Its author may have been moved off the site by the time that it arrives. */
export const getOwnNote = (ctx: MemberContext, { id }: { id: string }) =>
  notes(ctx)
    .where(inOrganization(ctx.caller, 'site_notes'))
    .where((eb) => eb.and({ id, author_id: ctx.caller.id }))
    .executeTakeFirstOrThrow(notFound);

export function listSiteNotes(ctx: MemberContext, { site_id, kind, ...paging }: Received<'listSiteNotes'>) {
  const listed = managedNotes(ctx)
    .where((eb) => eb.and({ site_id, kind }))
    .where(isCurrent);
  return readPage(listed, paging, { by: ['at', 'id'], direction: 'desc' });
}
