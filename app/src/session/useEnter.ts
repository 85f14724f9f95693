import type { Tokens } from '@keyround/core/auth/contract';
import { useDispatch } from 'react-redux';
import { useDevice } from '../domain/device';
import { signedIn } from '../redux/deviceState';
import { accountKey, tokenStore } from './accountStorage';
import { usePublicApi } from './useSession';

/** Starts a session with the tokens that any way of signing in gave. */
export function useEnter() {
  const api = usePublicApi();
  const { secrets } = useDevice();
  const dispatch = useDispatch();
  return async (tokens: Tokens) => {
    const me = await api.call('getMe', {}, { accessToken: tokens.access_token });
    await tokenStore(secrets, accountKey(api.serverUrl, me.id)).write(tokens);
    dispatch(signedIn(me));
  };
}
