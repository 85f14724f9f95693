import type { Tokens } from '@keyround/core/auth/contract';
import { Problem } from '@keyround/core/problems/problem';
import type { Api } from '../api/api';
import { ApiError } from '../api/apiError';
import type { Device } from '../domain/device';
import type { TokenStore } from './accountStorage';

export interface SignedApi extends Api {
  /** For what the device sends itself, such as a socket's handshake or a download. */
  accessToken(): Promise<string>;
  /** The token to use instead of one that the server refused. */
  renew(refused: string): Promise<string>;
}

const isUnauthorized = (error: unknown) => error instanceof ApiError && error.status === 401;

/** Calls as one person. Any number of 401s cause one refresh, and only a refused refresh ends the session. */
export function signApi(
  api: Api,
  store: TokenStore,
  { exclusively }: Pick<Device, 'exclusively'>,
  onEnded: () => void,
): SignedApi {
  let tokens: Tokens | null = null;

  function end(): never {
    tokens = null;
    onEnded();
    throw new Problem('unauthenticated');
  }

  const accessToken = async () => (tokens ??= (await store.read()) ?? end()).access_token;

  const renew = (refused: string) =>
    exclusively('refresh', async () => {
      // Another call or another tab may have refreshed while this one waited.
      if (tokens && tokens.access_token !== refused) return tokens.access_token;
      tokens = (await store.read()) ?? end();
      if (tokens.access_token !== refused) return tokens.access_token;
      const renewed = await api
        .call('refreshTokens', { refresh_token: tokens.refresh_token })
        .catch(async (error: unknown) => {
          if (!isUnauthorized(error)) throw error;
          await store.clear();
          return end();
        });
      await store.write(renewed);
      tokens = renewed;
      return renewed.access_token;
    });

  return {
    serverUrl: api.serverUrl,
    accessToken,
    renew,
    async call(name, input, options) {
      const first = await accessToken();
      try {
        return await api.call(name, input, { ...options, accessToken: first });
      } catch (error) {
        if (!isUnauthorized(error)) throw error;
        return api.call(name, input, { ...options, accessToken: await renew(first) });
      }
    },
  };
}
