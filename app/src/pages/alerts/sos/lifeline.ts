import type { Contact } from '@keyround/core/alerts/contract';
import { useEffect, useState } from 'react';
import { useStore } from 'react-redux';
import { useDevice } from '../../../domain/device';
import type { DeviceState } from '../../../redux/deviceState';
import { accountKey } from '../../../session/accountStorage';
import { useMe, usePublicApi } from '../../../session/useSession';

/** Kept apart from the cache, so that someone who is signed out by force can still call for help. */
interface Lifeline {
  contacts: Contact[];
  emergencyPhone: string;
  hasUnsentSos: boolean;
}

const useKeyOf = (userId: string) => `${accountKey(usePublicApi().serverUrl, userId)}/lifeline`;

export function useKeepLifeline(lifeline: Lifeline | undefined) {
  const { storage } = useDevice();
  const store = useStore<DeviceState>();
  const { id } = useMe();
  const key = useKeyOf(id);
  const text = lifeline && JSON.stringify(lifeline);
  // On a full disk the earlier copy stays.
  useEffect(() => void (text && storage.set(key, text).catch(() => {})), [storage, key, text]);
  useEffect(
    () => () => {
      const { me, ended } = store.getState();
      const leftByChoice = me?.id !== id && ended?.id !== id;
      if (leftByChoice) void storage.remove(key);
    },
    [storage, store, key, id],
  );
}

export function useLifelineOf(userId: string) {
  const { storage } = useDevice();
  const key = useKeyOf(userId);
  const [text, setText] = useState<string | null>(null);
  useEffect(() => void storage.get(key).then(setText), [storage, key]);
  return JSON.parse(text ?? 'null') as Lifeline | null;
}
