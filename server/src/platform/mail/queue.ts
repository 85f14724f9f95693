import { isBefore, type Instant } from '@keyround/core/values/time';
import { compactDecrypt, CompactEncrypt } from 'jose';
import type { Context } from '../context';
import type { Feature } from '../feature';
import { enqueue } from '../jobs/enqueue';
import { derivedKey } from '../secrets';
import { layOut, type Letter } from './letter';
import { NoSuchRecipient } from './mailer';

interface Urgency {
  /** Someone is waiting for it, so it goes first. It is of no use after this, and is then dropped. */
  awaitedUntil?: Instant;
}

/** Sends after the commit, with retries. A waiting letter is encrypted, since it may hold a sign-in link. */
export async function queueMail(ctx: Context, letter: Letter, { awaitedUntil }: Urgency = {}) {
  const sealed = await new CompactEncrypt(Buffer.from(JSON.stringify(letter)))
    .setProtectedHeader({ alg: 'dir', enc: 'A256GCM' })
    .encrypt(derivedKey(ctx.settings, 'mail'));
  await enqueue(ctx, 'sendMail', { sealed, staleAt: awaitedUntil }, awaitedUntil ? -1 : 0);
}

export const mailDelivery: Feature = {
  jobs: {
    async sendMail({ settings, mailer, now, log }, { sealed, staleAt }) {
      if (staleAt && !isBefore(now, staleAt)) return log.warn('a mail expired before it could be sent');
      const { plaintext } = await compactDecrypt(sealed, derivedKey(settings, 'mail'));
      try {
        await mailer.send(layOut(JSON.parse(Buffer.from(plaintext).toString()) as Letter));
      } catch (err) {
        if (!(err instanceof NoSuchRecipient)) throw err;
        log.warn({ err }, 'a mail was dropped');
      }
    },
  },
};
