import { contract } from '@keyround/core/api/contract';
import type { Me } from '@keyround/core/users/contract';
import type { Api } from '../api/api';
import type { Device } from '../domain/device';
import { kindOf } from '../outbox/offlineFeatures';
import { openOutbox } from '../outbox/outbox';
import { accountKey, storeUnder, tokenStore } from './accountStorage';
import { createServerCache } from './serverCache';
import { signApi } from './signedApi';

/** One person's API, cache and outbox on this device. */
export async function openSession(device: Device, publicApi: Api, me: Me, onEnded: () => void) {
  const account = accountKey(publicApi.serverUrl, me.id);
  const tokens = tokenStore(device.secrets, account);
  const cache = createServerCache(storeUnder(device.storage, `${account}/cache/`));

  /** Unsent items stay, for when this person signs in again. */
  function end() {
    outbox.close();
    onEnded();
    void cache.clear();
  }

  const api = signApi(publicApi, tokens, device, end);
  const outbox = await openOutbox({
    device,
    api,
    kindOf,
    store: storeUnder(device.storage, `${account}/outbox/`),
    async onConfirmed({ endpoint, input }, reply) {
      const { shows } = kindOf(endpoint);
      if (shows)
        await cache.rewrite(
          shows.in,
          (data) => shows.confirmed?.(data, reply, input) ?? shows.waiting(data, input, me),
        );
    },
    onAnswered: (items) => void cache.refresh(items.flatMap(({ endpoint }) => contract[endpoint].records)),
  });

  async function signOut() {
    const held = await tokens.read();
    await tokens.clear();
    end();
    // With no signal the server is never told, but no copy of the token is left to use.
    if (held) await publicApi.call('signOut', { refresh_token: held.refresh_token }).catch(() => {});
  }

  return { userId: me.id, api, cache, outbox, signOut };
}

export type Session = Awaited<ReturnType<typeof openSession>>;
