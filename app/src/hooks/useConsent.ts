import { useCallback, useEffect, useState } from 'react';
import type { Consent, NeedsConsent } from '../domain/consent';
import { useDevice } from '../domain/device';
import { useOnReturn } from './useOnReturn';

/** A permission, kept up to date. `consent` is null until the device has answered. */
export function useConsent(part: NeedsConsent, { askAtOnce = false } = {}) {
  const [consent, setConsent] = useState<Consent | null>(null);
  const ask = useCallback(() => void part.askConsent().then(setConsent), [part]);
  const check = useCallback(() => void part.consent().then(setConsent), [part]);

  useEffect(() => (askAtOnce ? ask() : check()), [askAtOnce, ask, check]);
  // Android's own prompt also leaves and returns, so asking here would never end.
  useOnReturn(check);

  return { consent, ask };
}

/** For a screen that shows a camera preview: asks when it opens. */
export function useCameraConsent() {
  return useConsent(useDevice().camera, { askAtOnce: true });
}
