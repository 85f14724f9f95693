import { notifyManager, type Query } from '@tanstack/react-query';
import { useCallback, useSyncExternalStore } from 'react';
import { useNow } from '../../hooks/useNow';
import { useFormat } from '../../i18n/useFormat';
import { useSession } from '../../session/useSession';

const REWORD_EVERY_MS = 20_000;

/** Covered screens switch their reads off, so these are the ones in front. */
export const isOnScreen = ({ observers }: Query) =>
  observers.some(({ options }) => options.enabled !== false && !options.meta?.unseen);

export const isKeptCurrent = ({ observers }: Query) => observers.some(({ options }) => options.meta?.unseen);

/** "12 min ago": when the server last vouched for the oldest of some reads. Null if none has data. */
export function useDataAge(counts: (query: Query) => boolean) {
  const reads = useSession().cache.queries.getQueryCache();
  const format = useFormat();
  useNow(REWORD_EVERY_MS);
  const subscribe = useCallback(
    (onChange: () => void) => reads.subscribe(notifyManager.batchCalls(onChange)),
    [reads],
  );
  const oldest = useSyncExternalStore(subscribe, () =>
    Math.min(...reads.findAll({ predicate: counts }).map(({ state }) => state.dataUpdatedAt || Infinity)),
  );
  return oldest === Infinity ? null : format.ago(new Date(oldest).toISOString());
}
