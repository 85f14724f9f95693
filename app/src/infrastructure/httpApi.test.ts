import { once } from 'node:events';
import { createServer } from 'node:http';
import { afterEach, expect, onTestFinished, test, vi } from 'vitest';
import { isRefusal } from '../api/failure';
import { connectApi } from './httpApi';

const NOW = '2027-01-12T14:00:00.000Z';

afterEach(() => void vi.useRealTimers());

async function apiOf(handler) {
  const server = createServer(handler).listen(0, '127.0.0.1');
  await once(server, 'listening');
  onTestFinished(() => server.close().closeAllConnections());
  const serverUrl = `http://127.0.0.1:${server.address().port}`;
  return { server, api: connectApi({ serverUrl, clock: { now: () => NOW }, language: () => 'es' }) };
}

test('a call times out after 20 s', async () => {
  const { server, api } = await apiOf(() => {});
  vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] });
  const failed = vi.fn();
  const call = api.call('getMe', {}).catch(failed);
  await once(server, 'request');
  await vi.advanceTimersByTimeAsync(19_999);
  expect(failed).not.toHaveBeenCalled();
  await vi.advanceTimersByTimeAsync(1);
  expect(failed).toHaveBeenCalledWith(expect.objectContaining({ code: 'unreachable' }));
  await call;
});

test('each attempt carries the token, the language and the device’s clock', async () => {
  const { api } = await apiOf(({ headers }, response) => response.end(JSON.stringify(headers)));
  expect(await api.call('getMe', {}, { accessToken: 'abc' })).toMatchObject({
    authorization: 'Bearer abc',
    'accept-language': 'es',
    'x-device-time': NOW,
  });
});

test.each([200, 403, 404, 502])(
  'a Wi-Fi login page with status %i neither confirms nor refuses',
  async (status) => {
    const { api } = await apiOf((_, response) => response.writeHead(status).end('<h1>Guest Wi-Fi</h1>'));
    await expect(api.call('getMe', {})).rejects.toThrow('unreachable');
  },
);

test('a proxy’s size limit is a refusal, since trying again would never end', async () => {
  const { api } = await apiOf((_, response) => response.writeHead(413).end('<h1>Too large</h1>'));
  await expect(api.call('getMe', {})).rejects.toSatisfy(isRefusal);
});
