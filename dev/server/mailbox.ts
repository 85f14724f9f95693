import { simpleParser } from 'mailparser';
import { EventEmitter, once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { SMTPServer, type SMTPServerOptions } from 'smtp-server';

export interface ReceivedMail {
  to: string;
  subject: string;
  text: string;
  html: string;
}

const WAIT_FOR_MAIL_MS = 30_000;

/** An SMTP server on loopback that keeps what it is sent and passes nothing on. */
export async function startMailbox(port = 0, options: SMTPServerOptions = {}) {
  const mails: ReceivedMail[] = [];
  const taken = new WeakSet<ReceivedMail>();
  const arrivals = new EventEmitter().setMaxListeners(0);
  const smtp = new SMTPServer({
    ...options,
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onData(stream, { envelope }, done) {
      simpleParser(stream, { skipTextToHtml: true }).then(({ subject = '', text = '', html }) => {
        for (const { address } of envelope.rcptTo)
          mails.push({ to: address, subject, text, html: html || '' });
        arrivals.emit('mail');
        done();
      }, done);
    },
  });
  // A sender that hangs up is not the mailbox's problem.
  smtp.on('error', () => {});
  await once(smtp.listen(port, '127.0.0.1'), 'listening');

  return {
    url: `smtp://127.0.0.1:${(smtp.server.address() as AddressInfo).port}`,
    mails,
    /** The oldest mail to this address that has not been taken yet. Waits for it. */
    async take(to: string, subject = /(?:)/) {
      const signal = AbortSignal.timeout(WAIT_FOR_MAIL_MS);
      for (;;) {
        const mail = mails.find((each) => each.to === to && subject.test(each.subject) && !taken.has(each));
        if (mail) {
          taken.add(mail);
          return mail;
        }
        await once(arrivals, 'mail', { signal }).catch(() =>
          Promise.reject(new Error(`No mail came for ${to}.`)),
        );
      }
    },
    stop: () => new Promise<void>((resolve) => smtp.close(resolve)),
  };
}

export type Mailbox = Awaited<ReturnType<typeof startMailbox>>;

export const linkIn = (mail: ReceivedMail) => /https?:\/\/\S+/.exec(mail.text)?.[0];
export const tokenIn = (mail: ReceivedMail) => linkIn(mail)?.split('#token=')[1];
