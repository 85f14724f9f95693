import { createAudioPlayer, setAudioModeAsync, type AudioPlayer } from 'expo-audio';
import { impactAsync, ImpactFeedbackStyle, notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { AppState } from 'react-native';
import type { Haptic, ScanSignal, Sounds, Vibrate } from '../../domain/signals';
import { soundFiles } from '../common/soundFiles';

const players: Partial<Record<ScanSignal, AudioPlayer>> = {};
let alarmsRinging = 0;

/** Only an alarm overrides the silent switch. */
const applyMode = () =>
  setAudioModeAsync({ playsInSilentMode: alarmsRinging > 0, interruptionMode: 'mixWithOthers' });

/** A signal that cannot be given, as during a call, must not fail what it accompanies. */
const tolerate = (signal: Promise<unknown>) => void signal.catch(() => undefined);

async function playFromStart(sound: ScanSignal) {
  const player = (players[sound] ??= createAudioPlayer(soundFiles[sound]));
  // A finished player stays at its end.
  await Promise.all([applyMode(), player.seekTo(0)]);
  player.play();
}

export const sounds: Sounds = {
  play: (sound) => tolerate(playFromStart(sound)),
  startAlarm() {
    const player = createAudioPlayer(soundFiles.alarm);
    player.loop = true;
    let ringing = true;
    alarmsRinging += 1;
    const ring = () => tolerate(applyMode().finally(() => ringing && player.play()));
    // The system pauses the player for a call, and when the app leaves the screen.
    const onReturn = AppState.addEventListener('change', (state) => state === 'active' && ring());
    ring();
    return () => {
      if (!ringing) return;
      ringing = false;
      alarmsRinging -= 1;
      onReturn.remove();
      player.pause();
      player.release();
    };
  },
};

const haptics: Record<Haptic, () => Promise<void>> = {
  tick: () => impactAsync(ImpactFeedbackStyle.Light),
  thud: () => impactAsync(ImpactFeedbackStyle.Heavy),
  success: () => notificationAsync(NotificationFeedbackType.Success),
  warning: () => notificationAsync(NotificationFeedbackType.Warning),
  error: () => notificationAsync(NotificationFeedbackType.Error),
};

export const vibrate: Vibrate = (haptic) => tolerate(haptics[haptic]());
