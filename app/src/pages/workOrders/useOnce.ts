import { useRef } from 'react';

/** For a form that saves in several writes: trying again after a failure repeats none that succeeded. */
export function useOnce() {
  const saved = useRef(new Set<string>());
  return async (name: string, save: () => Promise<unknown>) => {
    if (!saved.current.has(name)) await save();
    saved.current.add(name);
  };
}
