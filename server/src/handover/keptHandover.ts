import type { SiteNote } from '@keyround/core/handover/contract';
import { sql } from 'kysely';
import type { MemberContext } from '../platform/context';
import { atOwnSites, inOrganization } from '../platform/scope';
import { absencesOf, asAwayTable, horizon, type Absences } from './absences';
import { happeningsDuring } from './happenings';
import { isCurrent, notes, readAt } from './readNotes';

const HANDOVER_NOTES_PER_SITE = 20;

/** The standing notes, and the handover notes that the caller had not read by the end of their last shift. */
async function notesFor(ctx: MemberContext, absences: Absences) {
  const { caller } = ctx;
  const ofKind = (kind: SiteNote['kind']) => notes(ctx).where('kind', '=', sql.lit(kind)).where(isCurrent);
  const standing = ofKind('standing').where(atOwnSites(caller, 'site_notes'));
  const handedOver = ofKind('handover')
    .where(inOrganization(caller, 'site_notes'))
    .where(sql<boolean>`site_id = away.site_id and coalesce(${readAt(caller)}, 'infinity') >= away.since`)
    .where('at', '>', horizon(ctx.now))
    .orderBy('at', 'desc')
    .limit(sql.lit(HANDOVER_NOTES_PER_SITE));
  const { rows } = await sql<SiteNote>`
    ${standing} union all select note.* from ${asAwayTable(absences)}, lateral ${handedOver} as note
    order by at desc, id`.execute(ctx.db);
  return rows;
}

export async function getMyHandover(ctx: MemberContext) {
  const absences = await absencesOf(ctx);
  return { notes: await notesFor(ctx, absences), happenings: await happeningsDuring(ctx, absences) };
}
