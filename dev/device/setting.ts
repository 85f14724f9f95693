import { useSyncExternalStore } from 'react';

export interface Setting<Value> {
  get(): Value;
  set(value: Value): void;
  subscribe(listener: () => void): () => void;
}

/** A value that the panel changes and a stand-in follows. */
export function createSetting<Value>(value: Value): Setting<Value> {
  const listeners = new Set<() => void>();
  return {
    get: () => value,
    set(next) {
      value = next;
      [...listeners].forEach((listener) => listener());
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
}

export const useSetting = <Value>(setting: Setting<Value>) =>
  useSyncExternalStore(setting.subscribe, setting.get);

/** Adds an item to a list. Returns the way to take it out. */
export function enlist<Item>(list: Setting<Item[]>, item: Item) {
  list.set([...list.get(), item]);
  return () => list.set(list.get().filter((other) => other !== item));
}
