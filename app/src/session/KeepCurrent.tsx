import { focusManager, onlineManager, useQueries } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useDispatch } from 'react-redux';
import { useDevice } from '../domain/device';
import { useOnReturn } from '../hooks/useOnReturn';
import { keptReads } from '../outbox/offlineFeatures';
import { meRefreshed } from '../redux/deviceState';
import { readOptions, useRead } from '../services/useRead';
import { useSession } from './useSession';

/** Fetches what a shift needs before it is needed, and sends the outbox whenever there is a new chance. */
export function KeepCurrent() {
  const { api, outbox, me } = useSession();
  const { network } = useDevice();
  const dispatch = useDispatch();

  const kept = keptReads.filter(({ roles }) => me.role && roles.includes(me.role));
  useQueries({
    queries: kept.map(({ name }) => ({ ...readOptions(api, name, {}), notifyOnChangeProps: [] })),
  });

  const { data: latestMe } = useRead('getMe', {}, { persister: undefined });
  useEffect(() => void (latestMe && dispatch(meRefreshed(latestMe))), [latestMe, dispatch]);

  useEffect(() => {
    // The system's word on the network is a hint: a building's own Wi-Fi may reach the server and nothing else.
    void outbox.send();
    return network.watch((connected) => {
      onlineManager.setOnline(connected);
      if (connected) void outbox.send();
    });
  }, [network, outbox]);

  useOnReturn(() => {
    focusManager.onFocus();
    void outbox.send();
  });

  return null;
}
