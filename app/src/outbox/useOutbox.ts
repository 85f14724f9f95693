import type { Reply, Sent } from '@keyround/core/api/contract';
import { NavigationContext } from '@react-navigation/native';
import { weakMapMemoize } from '@reduxjs/toolkit';
import { useCallback, useContext, useMemo, useSyncExternalStore } from 'react';
import type { Loadable } from '../components/states/QueryState';
import { useRead } from '../services/useRead';
import { useSession } from '../session/useSession';
import { useSignal } from '../utils/signal';
import type { KeptName, QueuedName } from './offlineFeatures';
import type { OutboxItem } from './queuedWrite';

type Unstamped<Name extends QueuedName> = Omit<Sent<Name>, 'client_id' | 'at'> & {
  client_id?: string;
  at?: string;
};
type Queue = <Name extends QueuedName>(
  endpoint: Name,
  input: Unstamped<Name>,
  photoUri?: string,
) => Promise<string>;

/** Stores a field write, stamped now unless it has a stamp, and resolves with its id once it is on disk. */
export const useQueue = (): Queue => useSession().outbox.add;

export const useOutboxItems = () => useSignal(useSession().outbox.items);

/** The write with this id while it is only on this device. It has a `refusal` if it needs attention. */
export function useUnsent(id: string | null | undefined) {
  const { items } = useSession().outbox;
  return useSyncExternalStore(items.subscribe, () => items.get().find((item) => item.id === id));
}

/** Tells of changes to the outbox. A covered screen hears of them only as it comes back. */
function useOutboxChanges() {
  const { items } = useSession().outbox;
  const navigation = useContext(NavigationContext);
  return useCallback(
    (onChange: () => void) => {
      const stops = [
        items.subscribe(() => navigation?.isFocused() !== false && onChange()),
        navigation?.addListener('focus', onChange),
      ];
      return () => stops.forEach((stop) => stop?.());
    },
    [items, navigation],
  );
}

/** A kept read, with the writes that are waiting laid over it. */
export function useKept<Name extends KeptName>(name: Name): Loadable<Reply<Name>> {
  const { data, error, isFetching, isPaused, refetch } = useRead(name, {} as Sent<Name>);
  const { outbox, overlays, me } = useSession();
  const withWaiting = useMemo(
    () => weakMapMemoize((items: OutboxItem[]) => data && overlays.withWaiting(name, data, items, me)),
    [overlays, name, data, me],
  );
  // Drawn again only for a write that shows in this read.
  const overlaid = useSyncExternalStore(useOutboxChanges(), () => withWaiting(outbox.items.get()));
  return { data: overlaid, error, isFetching, isPaused, refetch };
}
