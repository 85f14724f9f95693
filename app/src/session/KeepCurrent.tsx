import type { Me } from '@keyround/core/users/contract';
import { focusManager, onlineManager, useQueries, useQuery } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import { useDispatch } from 'react-redux';
import { useDevice } from '../domain/device';
import { useOnReturn } from '../hooks/useOnReturn';
import { keepers, keptReads } from '../outbox/offlineFeatures';
import { meRefreshed } from '../redux/deviceState';
import { useSignal } from '../utils/signal';
import { KEPT_REFRESH_MS } from './keptRead';
import { useSession } from './useSession';

/** A signal often comes back with no word from the system. */
const PROBE_MS = 10_000;

const unseen = {
  refetchInterval: KEPT_REFRESH_MS,
  refetchIntervalInBackground: true,
  meta: { unseen: true },
};

/** Fetches what a shift needs before it is needed, and sends the outbox whenever there is a new chance. */
export function KeepCurrent() {
  const { cache, outbox, reachable, me } = useSession();
  const { network } = useDevice();
  const dispatch = useDispatch();
  const isReachable = useSignal(reachable);

  const kept = keptReads.filter(({ roles }) => me.role && roles.includes(me.role));
  useQueries({
    queries: kept.map(({ name }) => ({ ...cache.readOptions(name, {}), ...unseen, notifyOnChangeProps: [] })),
  });

  const { data: latestMe } = useQuery({
    ...cache.readOptions('getMe', {}),
    ...unseen,
    ...(!isReachable && { refetchInterval: PROBE_MS }),
    persister: undefined,
  });
  const follow = useEffectEvent((latest: Me) => {
    const hasLostReach = latest.role !== me.role || me.site_ids.some((id) => !latest.site_ids.includes(id));
    if (hasLostReach) void cache.forgetLists();
    dispatch(meRefreshed(latest));
  });
  useEffect(() => latestMe && follow(latestMe), [latestMe]);

  // The system's word is only a hint, which the next request confirms or overturns.
  useEffect(() => network.watch((connected) => reachable.set(connected)), [network, reachable]);

  useEffect(() => {
    onlineManager.setOnline(isReachable);
    if (isReachable) void outbox.send();
  }, [isReachable, outbox]);

  useOnReturn(() => {
    focusManager.onFocus();
    void outbox.send();
  });

  return keepers.map((Keeper, index) => <Keeper key={index} />);
}
