import { configureStore } from '@reduxjs/toolkit';
import { useSelector } from 'react-redux';
import type { KeyValueStore } from '../domain/storage';
import { deviceState, restored, type DeviceState } from './deviceState';

const STORAGE_KEY = 'device-state';

/** The store as it was left. It saves each change, and follows other tabs. */
export async function openStore(storage: KeyValueStore) {
  const store = configureStore({ reducer: deviceState.reducer });
  let saved: string;

  async function restore() {
    saved = (await storage.get(STORAGE_KEY)) ?? '{}';
    store.dispatch(restored(JSON.parse(saved) as Partial<DeviceState>));
  }

  await restore();
  storage.onChangeElsewhere((key) => void (key === STORAGE_KEY && restore()));
  store.subscribe(() => {
    const state = JSON.stringify(store.getState());
    if (state !== saved) void storage.set(STORAGE_KEY, (saved = state));
  });
  return store;
}

export const useDeviceState = useSelector.withTypes<DeviceState>();
