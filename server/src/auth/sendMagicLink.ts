import type { Received } from '@keyround/core/api/contract';
import { MINUTE_MS, plusMs } from '@keyround/core/values/time';
import { randomInt } from 'node:crypto';
import type { RequestContext } from '../platform/context';
import { queueMail } from '../platform/mail/queue';
import { randomToken, secretHash } from '../platform/secrets';

const LINK_MINUTES = 15;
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

export async function sendMagicLink(ctx: RequestContext, { email }: Received<'sendMagicLink'>) {
  const { db, settings, now, language } = ctx;
  const token = randomToken();
  const code = String(randomInt(10 ** CODE_DIGITS)).padStart(CODE_DIGITS, '0');
  await db
    .insertInto('sign_in_links')
    .values({
      email,
      token_hash: secretHash(settings, token),
      code_hash: secretHash(settings, email + code),
      expires_at: plusMs(now, LINK_MINUTES * MINUTE_MS),
    })
    .execute();
  const words = wording[language];
  const letter = {
    to: email,
    language,
    subject: words.subject,
    paragraphs: [words.text],
    action: { label: words.action, url: `${settings.PUBLIC_URL}/link#token=${token}` },
    code: { label: words.code, value: code },
    footnote: words.footnote,
  };
  await queueMail(ctx, letter, { awaited: true });
  return {};
}
