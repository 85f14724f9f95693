import { contract } from '@keyround/core/api/contract';
import type { Me } from '@keyround/core/users/contract';
import type { Api } from '../api/api';
import type { Device } from '../domain/device';
import { currentLanguage } from '../i18n/i18n';
import type { keptReads } from '../outbox/offlineFeatures';
import { openOutbox } from '../outbox/outbox';
import { createOverlays } from '../outbox/overlays';
import type { KindOf } from '../outbox/queuedWrite';
import { accountKey, cacheStore, dropOtherCaches, outboxStore, tokenStore } from './accountStorage';
import { watchConnection } from './connection';
import { openServerCache } from './serverCache';
import { signApi } from './signedApi';

interface Needs {
  device: Device;
  publicApi: Api;
  features: { keptReads: typeof keptReads; kindOf: KindOf };
  /** `byForce` is for a session that the server refused to renew. */
  onEnded: (how: { byForce: boolean }) => void;
}

/** One person's API, cache and outbox on this device. */
export async function openSession(me: Me, { device, publicApi, features, onEnded }: Needs) {
  const account = accountKey(publicApi.serverUrl, me.id);
  const closing = new AbortController();
  const closed = closing.signal;
  // Named for the account, so that nobody waits behind the last person's request.
  const exclusively: Device['exclusively'] = (lock, work) => device.exclusively(`${account} ${lock}`, work);
  const tokens = tokenStore(device.secrets, account);

  const connection = watchConnection(publicApi);
  const api = signApi(connection.api, {
    store: tokens,
    exclusively,
    closed,
    onRefused: () => void end({ byForce: true }),
  });
  const cache = await openServerCache({
    api,
    store: cacheStore(device.storage, account),
    exclusively,
    keptNames: features.keptReads.map(({ name }) => name),
    closed,
  });
  const overlays = createOverlays(features.kindOf, cache.kept);
  const outbox = await openOutbox({
    device: { ...device, exclusively },
    store: outboxStore(device.storage, account),
    api,
    closed,
    kindOf: features.kindOf,
    language: currentLanguage,
    withRoom: cache.withRoom,
    titleOf: (write, earlier) => overlays.titleOf(write, earlier, me),
    timeZoneOf({ input }) {
      const sites = cache.kept('getMySites')?.sites ?? [];
      const site = sites.find(({ id }) => id === input.site_id) ?? sites[0];
      return (site ?? me.organization)?.timezone ?? device.region().timeZone;
    },
    async onConfirmed(confirmations) {
      for (const name of overlays.readsShowing(confirmations.map(({ item }) => item))) {
        await cache.rewrite(name, (data) => overlays.withConfirmed(name, data, confirmations, me));
      }
    },
    onAnswered(items) {
      const touched = [...items.map(({ endpoint }) => endpoint), ...overlays.readsShowing(items)];
      void cache.refresh([...new Set(touched.flatMap((name) => contract[name]?.records ?? []))]);
    },
  });
  void dropOtherCaches(device.storage, account);

  /** Unsent items stay, for when this person signs in again. */
  async function end(how: { byForce: boolean }) {
    closing.abort();
    onEnded(how);
    await Promise.all([tokens.clear(), cache.clear()]);
  }

  async function signOut() {
    const held = await tokens.read();
    await end({ byForce: false });
    // With no signal the server is never told, but no copy of the token is left to use.
    if (held) await publicApi.call('signOut', { refresh_token: held.refresh_token }).catch(() => {});
  }

  const { reachable } = connection;
  return { userId: me.id, api, reachable, cache, outbox, overlays, signOut, close: () => closing.abort() };
}

export type Session = Awaited<ReturnType<typeof openSession>>;
