import { useEffect } from 'react';
import { useDispatch } from 'react-redux';
import { chose } from '../../redux/deviceState';
import { useDeviceState } from '../../redux/store';
import { useSession } from '../../session/useSession';
import { useSignal } from '../../utils/signal';

/** Tells the server of a language that was chosen here, even if that was before signing in or with no signal. */
export function useLanguageForMail() {
  const { api, reachable } = useSession();
  const isReachable = useSignal(reachable);
  const language = useDeviceState((state) => (state.languageUnsent ? state.language : null));
  const dispatch = useDispatch();
  useEffect(() => {
    if (!language || !isReachable) return;
    let isLatest = true;
    api.call('editMe', { language }).then(
      () => isLatest && dispatch(chose({ languageUnsent: false })),
      // It stays unsent, and is tried again when the signal or the app comes back.
      () => {},
    );
    return () => void (isLatest = false);
  }, [api, dispatch, isReachable, language]);
}
