import { readFileSync } from 'node:fs';
import { createTransport } from 'nodemailer';
import { MARK_PICTURE } from '../paths';
import { isLoopback, type Settings } from '../settings';

export interface Mail {
  to: string;
  subject: string;
  text: string;
  html: string;
}

export interface Mailer {
  send(mail: Mail): Promise<void>;
}

/** The mail server will never take mail for this address, so trying again would only harm the sender's name. */
export class NoSuchRecipient extends Error {}

/** The mark travels in each mail, since most mail apps block pictures from a server. */
export const MARK_CID = 'mark@keyround';

const SMTP_TIMEOUT_MS = 20_000;
/** A final refusal of the mailbox. Class 5.7 is about the sender's rights, which the operator can mend. */
const BAD_MAILBOX = /^(501|55[013])[ -](?!5\.7\.)/;

export function transportOptions(address: string) {
  const { password, hostname, searchParams } = new URL(address);
  return {
    url: address,
    // nodemailer would otherwise send the password in the clear to a server that offers no STARTTLS.
    requireTLS: password !== '' && !isLoopback(hostname) && !searchParams.has('requireTLS'),
    dnsTimeout: SMTP_TIMEOUT_MS,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  };
}

export function smtpMailer({ SMTP_URL, MAIL_FROM }: Settings): Mailer {
  const transport = createTransport(transportOptions(SMTP_URL));
  // Keeps out-of-office replies from being sent back.
  const headers = { 'Auto-Submitted': 'auto-generated' };
  const attachments = [{ cid: MARK_CID, filename: 'keyround.png', content: readFileSync(MARK_PICTURE) }];
  return {
    async send({ to, ...content }) {
      try {
        await transport.sendMail({
          ...content,
          headers,
          attachments,
          from: MAIL_FROM,
          to: { name: '', address: to },
        });
      } catch (cause) {
        const { command, response = '' } = cause as { command?: string; response?: string };
        if (command !== 'RCPT TO' || !BAD_MAILBOX.test(response)) throw cause;
        throw new NoSuchRecipient('The mail server refused the recipient.', { cause });
      }
    },
  };
}
