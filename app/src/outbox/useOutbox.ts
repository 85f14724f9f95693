import type { Reply, Sent } from '@keyround/core/api/contract';
import { weakMapMemoize } from '@reduxjs/toolkit';
import { useMemo, useSyncExternalStore } from 'react';
import type { Loadable } from '../components/states/QueryState';
import { useIsShown, useRead } from '../services/useRead';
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

const neverNotified = () => () => {};

/** A kept read, with the writes that are waiting laid over it. */
export function useKept<Name extends KeptName>(name: Name): Loadable<Reply<Name>> {
  const { data, error, isFetching, isPaused, refetch } = useRead(name, {} as Sent<Name>);
  const { outbox, overlays, me } = useSession();
  const withWaiting = useMemo(
    () => weakMapMemoize((items: OutboxItem[]) => data && overlays.withWaiting(name, data, items, me)),
    [overlays, name, data, me],
  );
  // Drawn again only for a write that shows in this read, and not while the screen is covered.
  const subscribe = useIsShown() ? outbox.items.subscribe : neverNotified;
  const overlaid = useSyncExternalStore(subscribe, () => withWaiting(outbox.items.get()));
  return { data: overlaid, error, isFetching, isPaused, refetch };
}
