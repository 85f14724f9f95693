import { useDeferredValue, type ReactNode } from 'react';

/** A lesser part of a screen. The screen opens without it, and it joins while the rest is still fading in. */
export const AfterFirstFrame = ({ children }: { children: ReactNode }) =>
  useDeferredValue(true, false) && children;
