import { useCallback, useEffect, useEffectEvent, useState } from 'react';
import { useDevice } from '../domain/device';
import type { NfcState, TagListener } from '../domain/nfc';
import { useOnReturn } from './useOnReturn';

/** Reports tags while mounted and enabled. Where `openSheet` is not null, reading starts from a button that calls it. */
export function useNfcTags({
  prompt,
  onTag,
  enabled = true,
}: Omit<TagListener, 'onEnd'> & { enabled?: boolean }) {
  const { nfc } = useDevice();
  const [state, setState] = useState<NfcState | null>(null);
  const [sheetOpen, setSheetOpen] = useState(false);
  const check = useCallback(() => void nfc.state().then(setState), [nfc]);
  useEffect(check, [check]);
  useOnReturn(check);

  const report = useEffectEvent(onTag);
  const listening = enabled && state === 'ready' && (sheetOpen || !nfc.showsSheet);
  useEffect(() => {
    if (listening) return nfc.listen({ prompt, onTag: (id) => report(id), onEnd: () => setSheetOpen(false) });
  }, [nfc, listening, prompt]);

  return { state, openSheet: state === 'ready' && nfc.showsSheet ? () => setSheetOpen(true) : null };
}
