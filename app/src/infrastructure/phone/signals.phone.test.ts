import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import { impactAsync, notificationAsync } from 'expo-haptics';
import { setImmediate as settle } from 'node:timers/promises';
import { AppState } from 'react-native';
import { sounds, vibrate } from './signals';

jest.mock('expo-audio', () => ({
  createAudioPlayer: jest.fn(() => ({
    play: jest.fn(),
    pause: jest.fn(),
    release: jest.fn(),
    seekTo: jest.fn(async () => {}),
  })),
  setAudioModeAsync: jest.fn(async () => {}),
}));
jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  impactAsync: jest.fn(async () => {}),
  notificationAsync: jest.fn(async () => {}),
}));

const newestPlayer = () => createAudioPlayer.mock.results.at(-1).value;
const overridesSilence = () => setAudioModeAsync.mock.lastCall[0].playsInSilentMode;

it('rewinds a scan sound each time, and respects the silent switch', async () => {
  sounds.play('good');
  sounds.play('good');
  await settle();
  expect(createAudioPlayer).toHaveBeenCalledTimes(1);
  expect(newestPlayer().seekTo.mock.calls).toEqual([[0], [0]]);
  expect(newestPlayer().play).toHaveBeenCalledTimes(2);
  expect(overridesSilence()).toBe(false);
});

it('loops an alarm on a silenced phone, through a scan sound and after a call', async () => {
  const stop = sounds.startAlarm();
  const alarm = newestPlayer();
  sounds.play('repeated');
  await settle();
  expect([alarm.loop, overridesSilence()]).toEqual([true, true]);
  AppState.addEventListener.mock.lastCall[1]('active');
  await settle();
  expect(alarm.play).toHaveBeenCalledTimes(2);
  stop();
  sounds.play('repeated');
  expect(overridesSilence()).toBe(false);
});

it('never touches an alarm’s player after releasing it, which would throw', async () => {
  const stop = sounds.startAlarm();
  stop();
  stop();
  await settle();
  expect(newestPlayer().release).toHaveBeenCalledTimes(1);
  expect(newestPlayer().play).not.toHaveBeenCalled();
});

it('rings even if the audio mode cannot be set', async () => {
  setAudioModeAsync.mockRejectedValueOnce(new Error('The audio session is in use'));
  const stop = sounds.startAlarm();
  await settle();
  expect(newestPlayer().play).toHaveBeenCalledTimes(1);
  stop();
});

it('gives each haptic its own pattern, and carries on where there is no motor', async () => {
  impactAsync.mockRejectedValueOnce(new Error('Haptics are not available'));
  ['tick', 'thud', 'success', 'warning', 'error'].forEach(vibrate);
  await settle();
  expect(impactAsync.mock.calls.flat()).toEqual(['light', 'heavy']);
  expect(notificationAsync.mock.calls.flat()).toEqual(['success', 'warning', 'error']);
});
