import { kindOfNotice, type NoticeKind } from '@keyround/core/inbox/kinds';
import { wordNotice, type DetailsOf } from '@keyround/core/inbox/wording';
import { languages, type Language } from '@keyround/core/values/language';
import { sql } from 'kysely';
import { emit, type Context } from '../platform/context';
import { queueMail } from '../platform/mail/queue';
import { mustStaySilent, queuePush } from '../push/sendPush';

interface News<Kind extends NoticeKind> {
  orgId: string;
  siteId: string | null;
  /** The record that it opens. */
  recordId: string;
  /** These people, or the site's managers (every manager, with no site). */
  to: 'managers' | readonly (string | null)[];
  /** Whoever did it needs no telling. */
  except?: string | null;
  details: DetailsOf<Kind>;
}

interface Reader {
  id: string;
  email: string;
  language: Language;
  muted: boolean;
  silent: boolean;
}

const openLabel = { en: 'Open in Keyround', es: 'Abrir en Keyround' };

/** Whether the `users` row in the enclosing query manages this site. */
export const managesSite = (siteId: unknown) => sql<boolean>`(users.role = 'admin' or (
  users.role = 'supervisor'
  and exists (select from site_members where user_id = users.id and site_id = ${siteId} and left_at is null)
))`;

function addressed({ to, siteId }: News<NoticeKind>) {
  if (to !== 'managers') return sql`users.id = any(${to})`;
  return siteId ? managesSite(siteId) : sql`users.role in ('admin', 'supervisor')`;
}

/** A muted notice is stored as read, so that it can be found but draws no attention. */
async function store({ db, now }: Context, kind: NoticeKind, news: News<NoticeKind>) {
  const { orgId, siteId, recordId, except = null, details } = news;
  const { rows } = await sql<Reader>`
    with readers as (
      select id, email, language, ${mustStaySilent} as silent,
        exists (select from notice_mutes where user_id = users.id and kind = ${kind}) as muted
      from users
      where org_id = ${orgId} and active and role = any(${kindOfNotice(kind).for})
        and id is distinct from ${except} and ${addressed(news)}
    ), stored as (
      insert into notices (org_id, user_id, site_id, kind, record_id, details, created_at, read_at)
      select ${orgId}, id, ${siteId}, ${kind}, ${recordId}, ${JSON.stringify(details)}, ${now},
        case when muted then ${now}::timestamptz end
      from readers
    )
    select * from readers`.execute(db);
  return rows;
}

/** Puts a notice in people's inboxes, pushes it, and mails it if its kind is mailed. */
export async function notify<Kind extends NoticeKind>(ctx: Context, kind: Kind, given: News<Kind>) {
  const news = given as News<NoticeKind>;
  if (news.to !== 'managers' && news.to.every((id) => !id || id === news.except)) return;
  const readers = await store(ctx, kind, news);
  const { opens: type, mailed } = kindOfNotice(kind);
  const id = news.recordId;
  await emit(ctx, 'people.told', { userIds: readers.map((each) => each.id), change: { type: 'notice', id } });

  for (const language of languages) {
    const listening = readers.filter((each) => each.language === language && !each.muted);
    const words = wordNotice(kind, news.details, language);
    const pushedTo = listening.filter((each) => !each.silent).map((each) => each.id);
    if (pushedTo.length > 0) {
      await queuePush(ctx, pushedTo, { ...words, id: `${kind} ${id}`, urgent: false, opens: { type, id } });
    }
    for (const { email } of mailed ? listening : []) {
      await queueMail(ctx, {
        to: email,
        language,
        subject: words.title,
        paragraphs: [words.body],
        action: { label: openLabel[language], url: `${ctx.settings.PUBLIC_URL}/inbox/${type}/${id}` },
      });
    }
  }
}
