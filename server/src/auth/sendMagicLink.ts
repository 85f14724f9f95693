import type { Received } from '@keyround/core/api/contract';
import { LINK_MINUTES } from '@keyround/core/auth/contract';
import { MINUTE_MS, plusMs } from '@keyround/core/values/time';
import { randomInt } from 'node:crypto';
import type { RequestContext } from '../platform/context';
import { transact } from '../platform/database/transact';
import { queueMail } from '../platform/mail/queue';
import { randomToken, secretHash } from '../platform/secrets';
import { spend } from '../platform/throttle';
import { languageAt, linkWith } from '../users/letters';
import { linksFromOneSender, unusedLinks } from './throttles';

const CODE_DIGITS = 6;

const wording = {
  en: {
    subject: 'Sign in to Keyround',
    text: 'Open this link on the device where you want to sign in.',
    action: 'Sign in',
    code: 'Or type this code',
    footnote: `Either works once, for ${LINK_MINUTES} minutes. If you did not ask for this, ignore it.`,
  },
  es: {
    subject: 'Inicia sesión en Keyround',
    text: 'Abre este enlace en el dispositivo donde quieras iniciar sesión.',
    action: 'Iniciar sesión',
    code: 'O escribe este código',
    footnote: `Sirven una sola vez, durante ${LINK_MINUTES} minutos. Si no lo pediste, ignora este correo.`,
  },
};

async function mailLink(ctx: RequestContext, email: string) {
  const { db, settings, now } = ctx;
  await spend(ctx, unusedLinks, email);
  const language = await languageAt(ctx, email, ctx.language);
  const token = randomToken();
  const code = String(randomInt(10 ** CODE_DIGITS)).padStart(CODE_DIGITS, '0');
  const expires_at = plusMs(now, LINK_MINUTES * MINUTE_MS);
  await db
    .insertInto('sign_in_links')
    .values({
      email,
      token_hash: secretHash(settings, token),
      code_hash: secretHash(settings, email + code),
      expires_at,
    })
    .execute();
  const words = wording[language];
  const letter = {
    to: email,
    language,
    subject: words.subject,
    paragraphs: [words.text],
    action: { label: words.action, url: linkWith(settings, token) },
    code: { label: words.code, value: code },
    footnote: words.footnote,
  };
  await queueMail(ctx, letter, { awaitedUntil: expires_at });
}

export async function sendMagicLink(ctx: RequestContext, { email }: Received<'sendMagicLink'>) {
  // Counted before the transaction, so that a shift behind one address doesn't queue on one row.
  await spend(ctx, linksFromOneSender, ctx.ip);
  await transact(ctx, (tx) => mailLink(tx, email));
  return {};
}
