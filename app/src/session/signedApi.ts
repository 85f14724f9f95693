import type { Tokens } from '@keyround/core/auth/contract';
import { Problem } from '@keyround/core/problems/problem';
import { wrapApi, type Api } from '../api/api';
import { ApiError } from '../api/apiError';
import type { Device } from '../domain/device';
import type { TokenStore } from './accountStorage';

export interface SignedApi extends Api {
  /** For what the device sends itself, such as a socket's handshake or a download. */
  accessToken(): Promise<string>;
  /** The token to use instead of one that the server refused. */
  renew(refused: string): Promise<string>;
}

interface Needs {
  store: TokenStore;
  exclusively: Device['exclusively'];
  /** After this nothing is sent as this person, and no token is stored. */
  closed: AbortSignal;
  onRefused: () => void;
}

const isUnauthorized = (error: unknown) => error instanceof ApiError && error.status === 401;

/** Calls as one person. Any number of 401s cause one refresh, and only a refused refresh ends the session. */
export function signApi(api: Api, { store, exclusively, closed, onRefused }: Needs): SignedApi {
  let tokens: Tokens | null = null;
  /** The refresh token last seen on disk. It lags behind `tokens` while the disk is full. */
  let onDisk: string | undefined;
  const issuedHere = new Set<string>();
  let renewing: Promise<string> | undefined;

  function requireOpen() {
    if (closed.aborted) throw new Problem('unauthenticated');
  }

  function refuse(): never {
    requireOpen();
    onRefused();
    throw new Problem('unauthenticated');
  }

  /** Takes in tokens that another tab has stored. */
  async function latestTokens() {
    const stored = (await store.read()) ?? refuse();
    if (!tokens || stored.refresh_token !== onDisk) tokens = stored;
    onDisk = stored.refresh_token;
    // Using an unstored successor would end the stored token, and a restart would then sign the person out.
    return { access_token: tokens.access_token, refresh_token: stored.refresh_token };
  }

  async function accessToken() {
    const { access_token } = tokens ?? (await latestTokens());
    requireOpen();
    return access_token;
  }

  async function exchange(refresh_token: string) {
    const issued = await api.call('refreshTokens', { refresh_token }, { signal: closed });
    issuedHere.add(issued.access_token);
    return issued;
  }

  async function refresh(refused: string) {
    const { access_token, refresh_token } = await latestTokens();
    requireOpen();
    if (access_token !== refused) return access_token;
    const renewed = await exchange(refresh_token).catch((error: unknown) => {
      if (isUnauthorized(error)) refuse();
      throw error;
    });
    requireOpen();
    // A full disk must not stop the sending that would empty it.
    await store.write(renewed).then(
      () => (onDisk = renewed.refresh_token),
      () => {},
    );
    tokens = renewed;
    return renewed.access_token;
  }

  const renew = (refused: string) =>
    (renewing ??= exclusively('refresh', () => refresh(refused)).finally(() => (renewing = undefined)));

  /**
   * Goes beside the shared refresh, which may hang here or in another tab. Being outside the lock, it stores nothing and
   * ends no session: the stored token goes on working, since its successor from here is never used.
   */
  async function renewAtOnce(refused: string) {
    const { access_token, refresh_token } = await latestTokens();
    requireOpen();
    if (access_token !== refused) return access_token;
    try {
      tokens = await exchange(refresh_token);
      return tokens.access_token;
    } catch (error) {
      if (isUnauthorized(error)) return renew(refused);
      throw error;
    }
  }

  return {
    ...wrapApi(api, async (send, options) => {
      let token = await accessToken();
      for (let isRetry = false; ; isRetry = true) {
        try {
          return await send({ ...options, accessToken: token });
        } catch (error) {
          // A token taken from another tab may have expired too, and so earns one more try.
          if (!isUnauthorized(error) || (isRetry && issuedHere.has(token))) throw error;
          token = await (options.urgent ? renewAtOnce : renew)(token);
        }
      }
    }),
    accessToken,
    renew,
  };
}
