import type { Haptic, Sounds, Vibrate } from '@keyround/app/src/domain/signals';
import { soundFiles } from '@keyround/app/src/infrastructure/common/soundFiles';
import { Asset } from 'expo-asset';

const audioOf = (sound: keyof typeof soundFiles) => new Audio(Asset.fromModule(soundFiles[sound]).uri);
/** A browser refuses sound until the page has been touched. */
const tryToPlay = (audio: HTMLAudioElement) => void audio.play().catch(() => undefined);

export const sounds: Sounds = {
  play: (sound) => tryToPlay(audioOf(sound)),
  startAlarm() {
    const alarm = Object.assign(audioOf('alarm'), { loop: true });
    const ringing = new AbortController();
    for (const touch of ['pointerup', 'keydown']) {
      window.addEventListener(touch, () => tryToPlay(alarm), { capture: true, signal: ringing.signal });
    }
    tryToPlay(alarm);
    return () => {
      ringing.abort();
      alarm.pause();
    };
  },
};

const patternsMs: Record<Haptic, number[]> = {
  tick: [10],
  thud: [60],
  success: [30, 60, 30],
  warning: [120, 80, 120],
  error: [200, 80, 200, 80, 200],
};

export const vibrate: Vibrate = (haptic) => {
  if (navigator.userActivation?.hasBeenActive) navigator.vibrate?.(patternsMs[haptic]);
};
