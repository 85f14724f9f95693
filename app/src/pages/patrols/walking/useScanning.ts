import type { MyPatrols, StartedRun } from '@keyround/core/patrols/contract';
import type { Scan } from '@keyround/core/tags/labelValue';
import { msBetween, SECOND_MS } from '@keyround/core/values/time';
import { useEffect, useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useDevice } from '../../../domain/device';
import type { Fix } from '../../../domain/location';
import type { Haptic, ScanSignal } from '../../../domain/signals';
import { toast } from '../../../feedback/toast';
import { useTexts } from '../../../i18n/useTexts';
import { useQueue } from '../../../outbox/useOutbox';
import { labelOf } from '../../../services/patrolOverlays';
import { useSession } from '../../../session/useSession';
import { signalFor } from './signalFor';

/** An older fix is from somewhere else, and would make an honest scan in a basement look suspect. */
const FRESH_FIX_MS = 30 * SECOND_MS;

/** Long enough to read, and gone before the next checkpoint. */
const HEARD_FOR_MS = 10 * SECOND_MS;

const haptics: Record<ScanSignal, Haptic> = {
  good: 'success',
  repeated: 'tick',
  outOfOrder: 'warning',
  offRoute: 'error',
};

interface Heard {
  signal: ScanSignal;
  message: string;
  /** For a code that the phone doesn't know, which may be a label put up since it last had signal. */
  keepAnyway?: () => void;
}

/** Stores each scan with whatever fix is at hand, then tells the guard how it went. */
export function useScanning(kept: MyPatrols, run: StartedRun, fix: Fix | null) {
  const t = useTexts('walking');
  const { clock, newId, sounds, vibrate } = useDevice();
  const queue = useQueue();
  const { items } = useSession().outbox;
  const [heard, setHeard] = useState<Heard>();
  useEffect(() => {
    const timer = setTimeout(() => setHeard(undefined), HEARD_FOR_MS);
    return () => clearTimeout(timer);
  }, [heard]);

  async function take(scan: Scan) {
    const [client_id, at] = [newId(), clock.now()];
    const position = fix && msBetween(fix.at, at) <= FRESH_FIX_MS ? fix : null;
    const store = () => queue('scanCheckpoint', { ...position, ...scan, id: run.client_id, client_id, at });
    const label = labelOf(kept, scan);
    const signal = signalFor(run, label?.checkpoint_id);

    function keepAnyway() {
      setHeard(undefined);
      store().then(() => toast.info(t('sentAnyway')), toast.failure);
    }
    const message = label ? t(`heard.${signal}`, label) : t('heard.unknown');
    const verdict = { signal, message, keepAnyway: label ? undefined : keepAnyway };
    if (signal === 'good' || signal === 'outOfOrder') {
      // The outbox lists a write once it is on disk. That renders the round, and the tick needn't wait for another render.
      const stop = items.subscribe(() => items.get().some(({ id }) => id === client_id) && setHeard(verdict));
      await store().finally(stop);
    }
    setHeard(verdict);
    sounds.play(signal);
    vibrate(haptics[signal]);
    AccessibilityInfo.announceForAccessibility(message);
  }

  function onNotStored(error: unknown) {
    setHeard(undefined);
    vibrate('error');
    toast.failure(error);
  }

  return { heard, onScan: (scan: Scan) => void take(scan).catch(onNotStored) };
}
