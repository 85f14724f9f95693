import { startMailbox } from '@keyround/dev/server/mailbox';
import { expect, onTestFinished, test, vi } from 'vitest';
import { describeError } from '../logging';
import { NoSuchRecipient, smtpMailer, transportOptions } from './mailer';
import { mailDelivery } from './queue';

async function failureOfSending(responseCode, text) {
  const mailbox = await startMailbox(0, {
    onRcptTo: ({ address }, _session, done) =>
      done(Object.assign(new Error(`${text} <${address}>`), { responseCode })),
  });
  onTestFinished(mailbox.stop);
  const mailer = smtpMailer({ SMTP_URL: mailbox.url, MAIL_FROM: 'k@example.com' });
  return mailer
    .send({ to: 'ana@example.com', subject: 'Hello', text: 'Hello', html: 'Hello' })
    .catch((error) => error);
}

test.each([
  [550, '5.1.1 No such user', true],
  [550, '5.7.1 Relaying denied', false],
  [450, '4.2.0 Greylisted', false],
  [552, '5.2.2 Mailbox full', false],
])('after “%i %s” the mail is given up: %s', async (code, text, isFinal) => {
  const error = await failureOfSending(code, text);
  expect(error instanceof NoSuchRecipient).toBe(isFinal);
  expect(JSON.stringify(describeError(error))).toContain(`${text} [hidden]`);
});

test.each([
  ['smtp://user:secret@mail.example.com:587', true],
  ['smtp://user:secret@mail.example.com:587?requireTLS=false', false],
  ['smtp://user:secret@localhost', false],
  ['smtp://relay.example.com', false],
])('%s insists on TLS: %s', (address, requireTLS) => {
  expect(transportOptions(address)).toMatchObject({ requireTLS });
});

test('a sign-in mail that has outlived its link is dropped', async () => {
  const now = '2027-01-12T14:15:00.000Z';
  const ctx = { now, mailer: { send: vi.fn() }, log: { warn: vi.fn() } };
  await mailDelivery.jobs.sendMail(ctx, { sealed: '', staleAt: now });
  expect(ctx.mailer.send).not.toHaveBeenCalled();
  expect(ctx.log.warn).toHaveBeenCalledOnce();
});
