import { MINUTE_MS, plusMs, SECOND_MS } from '@keyround/core/values/time';
import { Actor } from '@keyround/dev/server/actor';
import { freePort } from '@keyround/dev/server/freePort';
import { hungServer, secondInstance } from '@keyround/test/support/instances';
import { listenAs } from '@keyround/test/support/liveSocket';
import { staffedWith } from '@keyround/test/support/people';
import { serverForFile } from '@keyround/test/support/serverForFile';
import { startTestServer } from '@keyround/test/support/testServer';
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { expect, onTestFinished, test } from 'vitest';
import { queueMail } from '../platform/mail/queue';
import { realAdapters } from '../platform/realAdapters';
import { createServer } from '../server';

const server = await serverForFile();
const patiently = { timeout: 40_000 };

async function staffedSite(on = server) {
  const { admin, guard, supervisor } = await staffedWith(on, 'guard', 'supervisor');
  return {
    admin,
    guard,
    supervisor,
    pushTimes: () =>
      on.push.sends.filter(({ userIds }) => userIds.includes(supervisor.id)).map(({ at }) => at),
    mailCount: () =>
      on.mailbox.mails.filter(({ to, subject }) => to === supervisor.email && /SOS/.test(subject)).length,
  };
}

test('received 02:14 and acknowledged 02:19:30, two instances send at 02:14, 02:16 and 02:18, once each', async () => {
  const { guard, supervisor, pushTimes, mailCount } = await staffedSite();
  const at = (time) => `2027-01-13T${time}.000Z`;
  server.clock.set(at('02:14:00'));
  const { id } = await guard.call('raiseAlert', server.stamp());
  await server.sweep('sendDueAlerts');
  server.clock.set(at('02:15:00'));
  const other = await secondInstance(server);
  async function passTime(...times) {
    for (const time of times) {
      server.clock.set(at(time));
      await Promise.all([server, other, server, other].map((each) => each.sweep('sendDueAlerts')));
    }
  }
  await passTime('02:15:59', '02:16:00', '02:17:59', '02:18:00', '02:19:30');
  await supervisor.call('acknowledgeAlert', { id });
  await passTime('02:20:00', '02:22:00', '03:00:00');
  expect(pushTimes()).toEqual(['02:14:00', '02:16:00', '02:18:00'].map(at));
  expect(mailCount()).toBe(3);
});

test('a server that is killed between two sends, or in the middle of one, loses neither', async () => {
  const survivor = await startTestServer();
  onTestFinished(() => survivor.stop());
  const { guard, supervisor, admin, pushTimes } = await staffedSite(survivor);
  // The doomed server runs on the real clock. Far behind it, the survivor finds nothing due.
  survivor.clock.set(new Date().toISOString());
  const signedIn = async (person) => survivor.visitor.call('refreshTokens', person.tokens);
  await survivor.db.updateTable('session_tokens').set({ refresh_expires_at: '2199-01-01' }).execute();
  const tokens = await Promise.all([guard, admin].map(signedIn));
  survivor.clock.set('2020-01-01T00:00:00Z');

  const gateway = await hungServer();
  onTestFinished(gateway.stop);
  const PORT = await freePort();
  const env = { ...process.env, ...survivor.settings, PORT, PUSH_GATEWAY_URL: `http://${gateway.host}/` };
  const doomed = spawn(process.execPath, ['--import', 'tsx', 'server/src/main.ts'], {
    env,
    stdio: 'inherit',
  });
  onTestFinished(() => void doomed.kill('SIGKILL'));
  const url = `http://127.0.0.1:${PORT}`;
  await expect.poll(async () => (await fetch(`${url}/healthz`)).ok, patiently).toBe(true);
  const raise = (by) => new Actor(url, by).call('raiseAlert', survivor.stamp());
  const stored = ({ id }) =>
    survivor.db.selectFrom('alerts').selectAll().where('id', '=', id).executeTakeFirst();

  const between = await raise(tokens[0]);
  await expect.poll(() => stored(between), patiently).toMatchObject({ sends: 1, leased_until: null });
  await supervisor.call('registerPushToken', { platform: 'android', token: 'hangs' });
  const midway = await raise(tokens[1]);
  await expect.poll(() => gateway.links.length, patiently).toBe(1);
  doomed.kill('SIGKILL');
  await once(doomed, 'exit');

  const afterLease = survivor.clock.set((await stored(midway)).leased_until);
  await expect.poll(pushTimes, patiently).toEqual([afterLease]);
  await survivor.sweep('sendDueAlerts');
  const onTime = survivor.clock.set(plusMs(between.received_at, 2 * MINUTE_MS));
  await expect.poll(pushTimes, patiently).toEqual([afterLease, onTime]);
});

/** An instance with one way broken, on a clock ahead of the sound one's, which so leaves its alerts alone. */
async function brokenInstance(broken) {
  const settings = { ...server.settings, PORT: await freePort(), LOG_LEVEL: 'silent', ...broken.settings };
  const clock = { now: () => plusMs(server.clock.now(), SECOND_MS) };
  const instance = await createServer(settings, {
    ...realAdapters(settings),
    clock,
    push: server.push,
    ...broken.adapters,
  });
  await instance.start({ scheduleSweeps: false });
  onTestFinished(async () => {
    broken.mend?.();
    await instance.stop();
  });
  const url = `http://127.0.0.1:${settings.PORT}`;
  return { ...instance, raise: ({ tokens }) => new Actor(url, tokens).call('raiseAlert', server.stamp()) };
}

test('a hung mail server delays neither the push nor the socket', async () => {
  const { guard, supervisor, pushTimes } = await staffedSite();
  const smtp = await hungServer();
  const instance = await brokenInstance({ settings: { SMTP_URL: `smtp://${smtp.host}` }, mend: smtp.stop });
  const heard = await listenAs(supervisor);
  const { id } = await instance.raise(guard);
  await expect.poll(() => [heard.notices.length, pushTimes().length], patiently).toEqual([1, 1]);
  expect(heard.changes).toContainEqual({ type: 'alert', id });
  expect((await guard.call('getAlert', { id })).reaches.map(({ way }) => way)).not.toContain('mail');
});

test('a hung gateway delays neither the mail nor the socket', async () => {
  const { guard, supervisor, mailCount } = await staffedSite();
  await supervisor.call('registerPushToken', { platform: 'ios', token: 'abc' });
  const gateway = await hungServer();
  const settings = { PUSH_GATEWAY_URL: `http://${gateway.host}/api/push` };
  const instance = await brokenInstance({ settings, mend: gateway.stop });
  const heard = await listenAs(supervisor);
  const { id } = await instance.raise(guard);
  await expect.poll(() => [heard.notices.length, mailCount()], patiently).toEqual([1, 1]);
  expect((await guard.call('getAlert', { id })).reaches.map(({ way }) => way)).not.toContain('push');
});

test('its mail waits behind no other, and is tried again soon if it is refused', async () => {
  const { guard, supervisor } = await staffedSite();
  const stuck = new AbortController();
  const tries = [];
  async function send({ to, subject }) {
    if (!/SOS/.test(subject)) return stuck.signal.aborted || once(stuck.signal, 'abort');
    if (to === supervisor.email && tries.push(subject) === 1) throw new Error('421 Try again later');
  }
  const instance = await brokenInstance({ adapters: { mailer: { send } }, mend: () => stuck.abort() });
  const letter = { to: 'other@example.com', language: 'en', subject: 'Other mail', paragraphs: [] };
  await Promise.all(Array.from({ length: 30 }, () => queueMail(instance.newContext(), letter)));
  await instance.raise(guard);
  await expect.poll(() => tries, patiently).toHaveLength(2);
});
