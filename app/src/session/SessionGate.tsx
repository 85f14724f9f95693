import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useMemo, useState, type ReactNode } from 'react';
import { useDispatch } from 'react-redux';
import { useDevice } from '../domain/device';
import { keptReads, kindOf } from '../outbox/offlineFeatures';
import { signedOut } from '../redux/deviceState';
import { useDeviceState } from '../redux/store';
import { KeepCurrent } from './KeepCurrent';
import { openSession, type Session } from './openSession';
import { SessionContext, usePublicApi } from './useSession';

const visitorQueries = new QueryClient({
  defaultOptions: { queries: { retry: false }, mutations: { networkMode: 'always' } },
});

/** Opens the session of whoever is signed in, before any screen of theirs is drawn. */
export function SessionGate({ children }: { children: ReactNode }) {
  const device = useDevice();
  const api = usePublicApi();
  const dispatch = useDispatch();
  const me = useDeviceState((state) => state.me);
  const [opened, setOpened] = useState<Session | null>(null);
  const open = useEffectEvent(
    () =>
      me &&
      openSession(me, {
        device,
        publicApi: api,
        features: { keptReads, kindOf },
        onEnded: ({ byForce }) => dispatch(signedOut({ id: me.id, byForce })),
      }),
  );

  useEffect(() => {
    const opening = open();
    void opening?.then(setOpened);
    return () => {
      setOpened(null);
      void opening?.then(({ close }) => close());
    };
  }, [me?.id, api]);

  const session = useMemo(() => (me && opened?.userId === me.id ? { ...opened, me } : null), [me, opened]);
  if (me && !session) return null;
  return (
    <SessionContext value={session} key={session?.userId}>
      <QueryClientProvider client={session?.cache.queries ?? visitorQueries}>
        {session && <KeepCurrent />}
        {children}
      </QueryClientProvider>
    </SessionContext>
  );
}
