import type { Received } from '@keyround/core/api/contract';
import { DAY_MS, plusMs } from '@keyround/core/values/time';
import { readOrganization } from '../organizations/readOrganization';
import type { MemberContext } from '../platform/context';
import { columnsOf } from '../platform/database/conditions';
import { newRecordId } from '../platform/http/handler';
import { queueMail } from '../platform/mail/queue';
import { inOrganization } from '../platform/scope';
import { randomToken, secretHash } from '../platform/secrets';
import { getSite } from '../sites/readSites';

const INVITE_DAYS = 7;

const wording = {
  en: (sender: string, organization: string) => ({
    subject: `Join ${organization} on Keyround`,
    text: `${sender} has invited you to ${organization}.`,
    label: 'Accept the invite',
    footnote: `The link works once, for ${INVITE_DAYS} days.`,
  }),
  es: (sender: string, organization: string) => ({
    subject: `Únete a ${organization} en Keyround`,
    text: `${sender} te ha invitado a ${organization}.`,
    label: 'Aceptar la invitación',
    footnote: `El enlace sirve una vez, durante ${INVITE_DAYS} días.`,
  }),
};

export async function createInvite(ctx: MemberContext, input: Received<'createInvite'>) {
  const { db, caller, now, settings, language } = ctx;
  for (const id of input.site_ids) await getSite(ctx, { id });
  const organization = await readOrganization(ctx, { id: caller.orgId });
  const token = randomToken();
  const { text, label, ...letter } = wording[language](caller.name || caller.email, organization.name);
  await queueMail(ctx, {
    ...letter,
    to: input.email,
    language,
    paragraphs: [text],
    action: { label, url: `${settings.PUBLIC_URL}/link#token=${token}` },
  });
  await db
    .deleteFrom('invites')
    .where(inOrganization(caller, 'invites'))
    .where('email', '=', input.email)
    .execute();
  return db
    .insertInto('invites')
    .values({
      ...columnsOf(input),
      org_id: caller.orgId,
      id: newRecordId(input),
      token_hash: secretHash(settings, token),
      invited_by: caller.id,
      created_at: now,
      expires_at: plusMs(now, INVITE_DAYS * DAY_MS),
    })
    .returning(['id', 'email', 'role', 'site_ids', 'expires_at'])
    .executeTakeFirstOrThrow();
}
