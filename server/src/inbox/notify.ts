import { kindOfNotice, type NoticeKind } from '@keyround/core/inbox/kinds';
import { wordNotice, type DetailsOf } from '@keyround/core/inbox/wording';
import { languages, type Language } from '@keyround/core/values/language';
import { sql, type Expression } from 'kysely';
import { emit, type Context } from '../platform/context';
import { compiledOnce, type Blanks } from '../platform/database/compiledOnce';
import { idList, isAnyOf } from '../platform/database/conditions';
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

type Notice = Required<Pick<News<NoticeKind>, 'orgId' | 'siteId' | 'recordId' | 'except'>> &
  Record<'kind' | 'details' | 'now', string> &
  Record<'roles' | 'userIds', readonly (string | null)[]>;

/** A muted notice is stored as read, so that it can be found but draws no attention. */
const storingFor = (addressed: (notice: Blanks<Notice>) => Expression<unknown>) =>
  compiledOnce((_db, notice: Blanks<Notice>) => {
    const { orgId, siteId, recordId, except, kind, details, now, roles } = notice;
    return sql<Reader>`
      with readers as (
        select id, email, language, ${mustStaySilent} as silent,
          exists (select from notice_mutes where user_id = users.id and kind = ${kind}) as muted
        from users
        where org_id = ${orgId} and active and role = any(${roles}) and id is distinct from ${except} and ${addressed(notice)}
      ), stored as (
        insert into notices (org_id, user_id, site_id, kind, record_id, details, created_at, read_at)
        select ${orgId}, id, ${siteId}, ${kind}, ${recordId}, ${details}, ${now}, case when muted then ${now}::timestamptz end
        from readers
      )
      select * from readers`;
  });
const storeForPeople = storingFor(({ userIds }) => isAnyOf('users.id', idList(userIds)));
const storeForSite = storingFor(({ siteId }) => managesSite(siteId));
const storeForAllManagers = storingFor(() => sql`users.role in ('admin', 'supervisor')`);

function store(ctx: Context, kind: NoticeKind, news: News<NoticeKind>) {
  const { orgId, siteId, recordId, to, except = null } = news;
  const forManagers = siteId ? storeForSite : storeForAllManagers;
  const [statement, userIds] = to === 'managers' ? [forManagers, []] : [storeForPeople, to];
  const [details, roles] = [JSON.stringify(news.details), kindOfNotice(kind).for];
  return statement(ctx, { orgId, siteId, recordId, except, kind, details, now: ctx.now, roles, userIds });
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
    if (listening.length === 0) continue;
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
