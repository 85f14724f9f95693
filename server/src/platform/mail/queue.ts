import { compactDecrypt, CompactEncrypt } from 'jose';
import type { Context } from '../context';
import type { Feature } from '../feature';
import { enqueue } from '../jobs/enqueue';
import { derivedKey } from '../secrets';
import { layOut, type Letter } from './letter';

/** Sends after the commit, with retries. A waiting letter is encrypted, since it may hold a sign-in link. */
export async function queueMail(ctx: Context, letter: Letter, { awaited = false } = {}) {
  const sealed = await new CompactEncrypt(Buffer.from(JSON.stringify(letter)))
    .setProtectedHeader({ alg: 'dir', enc: 'A256GCM' })
    .encrypt(derivedKey(ctx.settings, 'mail'));
  await enqueue(ctx, 'sendMail', { sealed }, awaited ? -1 : 0);
}

export const mailDelivery: Feature = {
  jobs: {
    async sendMail({ settings, mailer }, { sealed }) {
      const { plaintext } = await compactDecrypt(sealed, derivedKey(settings, 'mail'));
      await mailer.send(layOut(JSON.parse(Buffer.from(plaintext).toString()) as Letter));
    },
  },
};
