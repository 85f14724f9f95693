import type { Received } from '@keyround/core/api/contract';
import { MAX_STANDING_NOTES, type SiteNote } from '@keyround/core/handover/contract';
import { Problem } from '@keyround/core/problems/problem';
import { isBefore } from '@keyround/core/values/time';
import { emit, type MemberContext } from '../platform/context';
import { notFound } from '../platform/database/conditions';
import { madeAt, onOurClock } from '../platform/deviceClock';
import type { Events } from '../platform/events';
import { newRecordId } from '../platform/http/handler';
import { atOwnSites, inOrganization } from '../platform/scope';
import { getSiteAsOf, visibleSites } from '../sites/readSites';
import { isCurrent } from './readNotes';

type Audience = Pick<Events['record.changed'], 'alsoRoles' | 'alsoUsers'>;

const announceNote = (
  ctx: MemberContext,
  { id, site_id }: Pick<SiteNote, 'id' | 'site_id'>,
  audience: Audience = { alsoRoles: ['guard', 'technician'] },
) =>
  emit(ctx, 'record.changed', {
    type: 'site_note',
    id,
    orgId: ctx.caller.orgId,
    siteId: site_id,
    ...audience,
  });

async function addNote(ctx: MemberContext, note: Pick<SiteNote, 'id' | 'site_id' | 'kind' | 'text' | 'at'>) {
  await ctx.db
    .insertInto('site_notes')
    .values({ ...note, org_id: ctx.caller.orgId, author_id: ctx.caller.id })
    .execute();
  await announceNote(ctx, note);
  return note.id;
}

export async function leaveHandoverNote(ctx: MemberContext, input: Received<'leaveHandoverNote'>) {
  const { client_id: id, site_id, text } = input;
  const at = madeAt(ctx, input);
  await getSiteAsOf(ctx, site_id, at);
  return addNote(ctx, { id, site_id, kind: 'handover', text, at });
}

export async function createStandingNote(ctx: MemberContext, input: Received<'createStandingNote'>) {
  const { site_id, text } = input;
  const { org_id } = await visibleSites(ctx)
    .where('id', '=', site_id)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(notFound);
  const standing = await ctx.db
    .selectFrom('site_notes')
    .select('id')
    .where((eb) => eb.and({ org_id, site_id, kind: 'standing' }))
    .where(isCurrent)
    .execute();
  if (standing.length >= MAX_STANDING_NOTES)
    throw new Problem('too_many_standing_notes', { limit: MAX_STANDING_NOTES });
  return addNote(ctx, { id: newRecordId(input), site_id, kind: 'standing', text, at: ctx.now });
}

export async function editSiteNote(ctx: MemberContext, { id, text, archived }: Received<'editSiteNote'>) {
  const { db, caller, now } = ctx;
  const note = await db
    .selectFrom('site_notes')
    .selectAll()
    .where(atOwnSites(caller, 'site_notes'))
    .where('id', '=', id)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(notFound);
  const isReworded = text !== undefined && text !== note.text;
  if (isReworded) {
    if (note.kind === 'handover') throw new Problem('handover_note_final');
    await db
      .deleteFrom('site_note_reads')
      .where((eb) => eb.and({ org_id: note.org_id, note_id: id }))
      .execute();
  } else if (!archived) return id;
  await db
    .updateTable('site_notes')
    .set({ archived, ...(isReworded && { text, author_id: caller.id, at: now }) })
    .where((eb) => eb.and({ org_id: note.org_id, id }))
    .execute();
  await announceNote(ctx, note);
  return id;
}

export async function withdrawHandoverNote(ctx: MemberContext, { id }: Received<'withdrawHandoverNote'>) {
  const { orgId, id: author_id } = ctx.caller;
  const note = await ctx.db
    .updateTable('site_notes')
    .set({ archived: true })
    .where((eb) => eb.and({ org_id: orgId, id, author_id, kind: 'handover' }))
    .returningAll()
    .executeTakeFirstOrThrow(notFound);
  await announceNote(ctx, note);
  return {};
}

export async function confirmNoteRead(ctx: MemberContext, input: Received<'confirmNoteRead'>) {
  const { db, caller } = ctx;
  // With no allowance, or a phone that runs a little slow would seem to have read the wording before this one.
  const at = onOurClock(ctx, input.at, 0);
  const note = await db
    .selectFrom('site_notes')
    .select(['id', 'site_id', 'kind', 'at'])
    .where(inOrganization(caller, 'site_notes'))
    .where('id', '=', input.id)
    .forShare()
    .executeTakeFirstOrThrow(notFound);
  await getSiteAsOf(ctx, note.site_id, at);
  if (note.kind === 'standing' && isBefore(at, note.at)) return {};
  await db
    .insertInto('site_note_reads')
    .values({ org_id: caller.orgId, note_id: note.id, user_id: caller.id, at })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  await announceNote(ctx, note, { alsoUsers: [caller.id] });
  return {};
}
