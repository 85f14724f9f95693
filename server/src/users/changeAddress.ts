import { INVITE_DAYS } from '@keyround/core/invites/contract';
import { Problem } from '@keyround/core/problems/problem';
import { DAY_MS, plusMs } from '@keyround/core/values/time';
import { spendInvites } from '../organizations/inviteAllowance';
import type { Context, MemberContext } from '../platform/context';
import { queueMail } from '../platform/mail/queue';
import { holdsLiveToken, randomToken, secretHash } from '../platform/secrets';
import { announceUser } from './events';
import { languageAt, linkWith } from './letters';
import { lockUser, type UserRecord } from './userRecord';
import { visibleUsers } from './visibleUsers';

const wording = {
  en: (sender: string, person: string, organization: string) => ({
    subject: 'Confirm your new Keyround address',
    text: `${sender} wants ${person} to sign in to ${organization} with this address from now on.`,
    label: 'Confirm this address',
    footnote: `The link works once, for ${INVITE_DAYS} days. If this is not you, ignore it and nothing changes.`,
  }),
  es: (sender: string, person: string, organization: string) => ({
    subject: 'Confirma tu nuevo correo en Keyround',
    text: `${sender} quiere que ${person} inicie sesión en ${organization} con este correo a partir de ahora.`,
    label: 'Confirmar este correo',
    footnote: `El enlace sirve una vez, durante ${INVITE_DAYS} días. Si no eres tú, ignóralo y nada cambiará.`,
  }),
};

/**
 * Mails the new address a link, and changes nothing until it is used. An admin can therefore neither take a stranger's
 * address nor learn whether it has an account. Naming the present address withdraws an earlier request.
 */
export async function askForAddress(
  ctx: MemberContext,
  user: UserRecord,
  email: string,
  organizationName: string,
) {
  const { db, caller, settings, now } = ctx;
  await db.deleteFrom('address_changes').where('user_id', '=', user.id).execute();
  if (email === user.email) return;
  if (await visibleUsers(ctx).select('id').where('email', '=', email).executeTakeFirst())
    throw new Problem('address_taken');
  await spendInvites(ctx, 1);
  const token = randomToken();
  await db
    .insertInto('address_changes')
    .values({
      user_id: user.id,
      email,
      token_hash: secretHash(settings, token),
      asked_by: caller.id,
      expires_at: plusMs(now, INVITE_DAYS * DAY_MS),
    })
    .execute();
  const language = await languageAt(ctx, user.email, ctx.language);
  const { text, label, ...letter } = wording[language](
    caller.name || caller.email,
    user.name || user.email,
    organizationName,
  );
  await queueMail(ctx, {
    ...letter,
    to: email,
    language,
    paragraphs: [text],
    action: { label, url: linkWith(settings, token) },
  });
}

/** Uses up the address change that holds this token, if any, and gives its account. */
export async function redeemAddressChange(ctx: Context, token: string) {
  const { db } = ctx;
  const change = await db
    .deleteFrom('address_changes')
    .using('users')
    .whereRef('users.id', '=', 'user_id')
    .where(holdsLiveToken(ctx, token))
    .returning(['user_id', 'org_id', 'asked_by', 'address_changes.email'])
    .executeTakeFirst();
  if (!change?.org_id) return undefined;
  const { email } = change;
  const before = await lockUser(ctx, change.org_id, change.user_id);
  // Trying the new address too early makes an account with nothing in it.
  await db.deleteFrom('users').where('email', '=', email).where('org_id', 'is', null).execute();
  await db.updateTable('users').set({ email }).where('id', '=', before.id).execute();
  await announceUser(ctx, change.asked_by, before, { ...before, email });
  return before;
}

export const withdrawAddressChanges = ({ db }: Context, { userId }: { userId: string }) =>
  db.deleteFrom('address_changes').where('asked_by', '=', userId).execute();
