import { recordingPush } from '@keyround/dev/server/recordingPush';
import { serverForFile } from '@keyround/test/support/serverForFile';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { json } from 'node:stream/consumers';
import { afterAll, expect, test } from 'vitest';

const posts = [];
/** Answers as Gorush does in its `sync` mode. */
const gateway = createServer(async (request, response) => {
  const [entry] = (await json(request)).notifications;
  posts.push({ path: request.url, authorization: request.headers.authorization, ...entry });
  const logs = entry.tokens[0] === 'expired' ? [{ type: 'failed-push', error: 'Unregistered' }] : [];
  response.end(JSON.stringify({ success: 'ok', counts: 1, logs }));
});
await once(gateway.listen(0, '127.0.0.1'), 'listening');
afterAll(() => void gateway.close());
const server = await serverForFile({
  PUSH_GATEWAY_URL: `http://keyround:p%40ss@127.0.0.1:${gateway.address().port}/api/push`,
});

async function sendSos(guard) {
  const { id } = await guard.call('raiseAlert', server.stamp());
  await server.sweep('sendDueAlerts');
  const sent = posts.filter(({ data }) => data.tag === id).sort((a, b) => a.platform - b.platform);
  return { ...(await guard.call('getAlert', { id })), sent };
}

test('an SOS is posted for each device in Gorush’s form, marked to interrupt', async () => {
  const { admin, add } = await server.organization();
  const [guard, supervisor] = await Promise.all([add('guard'), add('supervisor')]);
  await admin.call('registerPushToken', { platform: 'ios', token: 'apple' });
  await supervisor.call('registerPushToken', { platform: 'android', token: 'google' });
  expect((await guard.call('getMyInbox')).push_gateway).toBe(true);

  const { id, sent } = await sendSos(guard);
  const common = {
    path: '/api/push',
    authorization: `Basic ${btoa('keyround:p@ss')}`,
    title: 'SOS: Test guard needs help',
    priority: 'high',
    data: { body: { opens: { type: 'alert', id } } },
  };
  expect(sent).toMatchObject([
    {
      ...common,
      platform: 1,
      tokens: ['apple'],
      topic: 'app.keyround',
      interruption_level: 'time-sensitive',
    },
    { ...common, platform: 2, tokens: ['google'], android: { notification: { channel_id: 'sos' } } },
  ]);
});

test('a phone gets nothing for someone who signed out of it, or handed it on', async () => {
  const { admin, add } = await server.organization();
  const [guard, supervisor] = await Promise.all([add('guard'), add('supervisor')]);
  await supervisor.call('registerPushToken', { platform: 'android', token: 'own' });
  await supervisor.call('signOut', supervisor.tokens);
  for (const holder of [admin, guard])
    await holder.call('registerPushToken', { platform: 'ios', token: 'shared' });
  expect((await sendSos(guard)).sent).toEqual([]);
});

test('a push that the gateway reports as refused does not count as having reached anyone', async () => {
  const { admin, add } = await server.organization();
  await admin.call('registerPushToken', { platform: 'ios', token: 'expired' });
  const { sent, reaches } = await sendSos(await add('guard'));
  expect(sent).toHaveLength(1);
  expect(reaches.filter(({ reached_at }) => reached_at).map(({ way }) => way)).toEqual(['mail']);
});

test('the recording PushService keeps each send, and fires the handler directly', async () => {
  const push = recordingPush(server.clock);
  const received = [];
  const stop = push.onReceive((payload) => received.push(payload));
  await push.send(['one'], { title: 'First' });
  stop();
  await push.send(['one'], { title: 'Second' });
  expect([received, push.sends.length]).toEqual([[{ title: 'First' }], 2]);
});
