import type { Received } from '@keyround/core/api/contract';
import { kindOfNotice, noticeKindNames, type NoticeKind } from '@keyround/core/inbox/kinds';
import { wordNotice, type NoticeDetails } from '@keyround/core/inbox/wording';
import { sql } from 'kysely';
import type { Member, MemberContext } from '../platform/context';
import { isAnyOf } from '../platform/database/conditions';
import { lookUp } from '../platform/database/lookUp';
import { readPage } from '../platform/database/paging';
import { atOwnSites, inOrganization } from '../platform/scope';

const MAX_COUNTED = 1000;

/** A technician's order is theirs to see at whichever site it is. */
const isOfOwnOrder = ({ id, role }: Member) =>
  role === 'technician'
    ? sql<boolean>`${lookUp('work_orders', 'assignee_id', 'notices.record_id')} = ${id}`
    : sql<boolean>`false`;

/** A notice quotes its record, so it goes out of sight with the role or the site that it came by. */
function visibleNotices({ db, caller }: MemberContext) {
  const kinds = noticeKindNames.filter((kind) => kindOfNotice(kind).for.includes(caller.role));
  return db
    .selectFrom('notices')
    .where(inOrganization(caller, 'notices'))
    .where('user_id', '=', caller.id)
    .where(isAnyOf('kind', kinds))
    .where((eb) => eb.or([eb('site_id', 'is', null), atOwnSites(caller, 'notices'), isOfOwnOrder(caller)]));
}

export async function listNotices(ctx: MemberContext, input: Received<'listNotices'>) {
  let notices = visibleNotices(ctx).selectAll();
  if (input.unread) notices = notices.where('read_at', 'is', null);
  const page = await readPage(notices, input, { by: ['position'], direction: 'desc' });
  const items = page.items.map((row) => {
    const kind = row.kind as NoticeKind;
    const { opens, tone } = kindOfNotice(kind);
    const words = wordNotice(kind, row.details as NoticeDetails, ctx.language);
    return { ...row, ...words, tone: tone ?? ('accent' as const), opens: { type: opens, id: row.record_id } };
  });
  return { ...page, items };
}

export async function getMyInbox(ctx: MemberContext) {
  const unread = visibleNotices(ctx).select('id').where('read_at', 'is', null).limit(sql.lit(MAX_COUNTED));
  const inbox = await ctx.db
    .selectFrom(unread.as('unread'))
    .select([
      sql<number>`count(*)`.as('unread'),
      sql<string[]>`array(select kind from notice_mutes where user_id = ${ctx.caller.id})`.as('muted'),
    ])
    .executeTakeFirstOrThrow();
  return { ...inbox, push_gateway: Boolean(ctx.settings.PUSH_GATEWAY_URL) };
}
