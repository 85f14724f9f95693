import { Actor } from '@keyround/dev/server/actor';
import { once } from 'node:events';
import { request } from 'node:http';
import { expect, onTestFinished, test, vi } from 'vitest';
import { hungServer, secondInstance } from '../support/instances';
import { listenAs } from '../support/liveSocket';
import { photoFile } from '../support/photos';
import { serverForFile } from '../support/serverForFile';
import { bucketAt } from '../support/smallBucket';

const server = await serverForFile({ RATE_LIMIT_PER_MINUTE: '', LOG_LEVEL: 'silent' });
const { admin, site, add } = await server.organization();
const guard = await add('guard');
const bearer = { authorization: `Bearer ${admin.tokens.access_token}` };
const json = { 'content-type': 'application/json' };

const times = (count, work) => Promise.all(Array.from({ length: count }, (_, index) => work(index)));
const anIncident = () => ({
  ...server.stamp(),
  site_id: site.id,
  category: 'hazard',
  severity: 'low',
  description: 'Wet floor',
});

/** The status of the reply to a request that announces a body, and sends only its beginning. */
async function statusBeforeBody(path, headers, beginning = '') {
  const sending = request(`${server.url}/api/v1${path}`, { method: 'POST', headers }).on('error', () => {});
  sending.flushHeaders();
  sending.write(beginning);
  const [{ statusCode }] = await once(sending, 'response');
  sending.destroy();
  return statusCode;
}

test('a stranger, a wrong role and an oversized body are refused before the body is read', async () => {
  const { id } = await admin.call('reportIncident', anIncident());
  const [small, huge] = [{ 'content-length': 1000 }, { 'content-length': 10 ** 10 }];
  const form = { ...bearer, 'content-type': 'multipart/form-data; boundary=b' };
  const asGuard = { authorization: `Bearer ${guard.tokens.access_token}` };
  expect(await statusBeforeBody('/sites', { ...json, ...small })).toBe(401);
  expect(await statusBeforeBody('/sites', { ...json, ...small, ...asGuard })).toBe(403);
  expect(await statusBeforeBody('/sites', { ...json, ...huge, ...bearer })).toBe(413);
  expect(await statusBeforeBody(`/incidents/${id}/photos`, { ...form, ...huge })).toBe(413);
});

test('a body of unannounced length is refused when it passes the limit, not when it ends', async () => {
  const { id } = await admin.call('reportIncident', anIncident());
  const form = { ...bearer, 'content-type': 'multipart/form-data; boundary=b' };
  const part = '--b\r\ncontent-disposition: form-data; name="photo"; filename="a.jpg"\r\n\r\n';
  expect(await statusBeforeBody('/sites', { ...json, ...bearer }, ' '.repeat(300_000))).toBe(413);
  expect(await statusBeforeBody(`/incidents/${id}/photos`, form, part + 'x'.repeat(22_000_000))).toBe(413);
}, 20_000);

test('nesting, the number of values and the length of a refusal are bounded', async () => {
  async function post(site_ids) {
    const body = `{"email":"a@example.com","role":"guard","site_ids":${site_ids}}`;
    const response = await fetch(`${server.url}/api/v1/invites`, {
      method: 'POST',
      body,
      headers: { ...json, ...bearer },
    });
    return (await response.json()).error;
  }
  expect(await post('['.repeat(100_000) + ']'.repeat(100_000))).toMatchObject({ code: 'malformed' });
  expect(await post(JSON.stringify(Array(100_000).fill(1)))).toMatchObject({ code: 'too_large' });
  expect(Object.keys((await post(JSON.stringify(Array(9000).fill(1)))).fields).length).toBeLessThanOrEqual(
    200,
  );
});

test('a socket that sends more than a handshake needs is closed', async () => {
  const { socket } = await listenAs(guard);
  socket.emit('anything', 'x'.repeat(40_000));
  await vi.waitFor(() => expect(socket.connected).toBe(false), 10_000);
});

test('an outbox of 300 items that drains at once meets no limit', async () => {
  const outcomes = new Set();
  await times(10, async () => {
    for (let sent = 0; sent < 30; sent++) outcomes.add(await guard.outcome('reportIncident', anIncident()));
  });
  expect(outcomes).toEqual(new Set(['201']));
});

test('someone past the rate limit can still raise and answer an SOS, and holds nobody else up', async () => {
  const { url } = await secondInstance(server, { RATE_LIMIT_PER_MINUTE: 5 });
  const [sender, responder] = [guard, admin].map(({ tokens }) => new Actor(url, tokens));
  for (const person of [sender, responder]) {
    expect(await times(5, () => person.outcome('getMe'))).toEqual(Array(5).fill('200'));
    const { status, body, headers } = await person.send('listSites');
    expect([status, body.error.code]).toEqual([429, 'too_many_requests']);
    expect(Number(headers.get('retry-after'))).toBeGreaterThan(0);
  }
  sender.tokens = await sender.call('refreshTokens', sender.tokens);
  const { id } = await sender.call('raiseAlert', server.stamp());
  await sender.call('locateSos', { ...server.stamp(), lat: 40, lng: -74 });
  expect((await responder.call('listAlerts')).items).toMatchObject([{ id }]);
  await responder.call('acknowledgeAlert', { id });
  await sender.call('reportSafe', server.stamp());
  expect(await responder.call('resolveAlert', { id })).toMatchObject({ status: 'resolved' });
});

test.each([
  [undefined, 429],
  [['loopback'], 400],
])(
  'with TRUST_PROXY %j, a second forwarded address gets %i once the first is limited',
  async (TRUST_PROXY, status) => {
    const visitor = new Actor((await secondInstance(server, { TRUST_PROXY })).url);
    const sendFrom = async (address) =>
      (
        await visitor.send(
          'addPublicRequestPhoto',
          { token: 'x' },
          { headers: { 'x-forwarded-for': address } },
        )
      ).status;
    await times(120, () => sendFrom('203.0.113.1'));
    // The proxy adds the address that it saw after whatever the sender claimed.
    expect(await sendFrom('203.0.113.2, 203.0.113.1')).toBe(429);
    expect(await sendFrom('203.0.113.2')).toBe(status);
  },
);

test('uploads to a file store that hangs leave connections free for an SOS', async () => {
  const store = await hungServer();
  const { url } = await secondInstance(server, { ...bucketAt(store.host), S3_REGION: 'us-east-1' });
  onTestFinished(store.stop);
  const sender = new Actor(url, (await add('guard')).tokens);
  const file = await photoFile();
  const incidents = await times(15, () => sender.call('reportIncident', anIncident()));
  const outcomes = [];
  const uploads = incidents.map(async ({ id }) =>
    outcomes.push(await sender.outcome('addIncidentPhoto', { ...server.stamp(), id }, { file })),
  );
  await vi.waitFor(() => expect(store.links.length).toBeGreaterThanOrEqual(5), 10_000);
  expect(await sender.outcome('raiseAlert', server.stamp())).toBe('201');
  expect([outcomes, store.links.length]).toEqual([[], 5]);
  store.stop();
  await Promise.all(uploads);
  expect(outcomes).toEqual(Array(15).fill('503 unavailable'));
});
