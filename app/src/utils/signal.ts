import { useSyncExternalStore } from 'react';

/** A passing piece of interface state that code outside components sets, and components watch. */
export function createSignal<Value>(initial: Value) {
  let value = initial;
  const listeners = new Set<() => void>();
  return {
    get: () => value,
    set(next: Value) {
      value = next;
      listeners.forEach((listener) => listener());
    },
    subscribe(listener: () => void) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
}

export const useSignal = <Value>(signal: ReturnType<typeof createSignal<Value>>) =>
  useSyncExternalStore(signal.subscribe, signal.get);
