import { act, renderHookAsync } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { DeviceContext } from '../domain/device';
import { useCameraConsent } from './useConsent';
import { useLivePosition } from './useLivePosition';
import { useNfcTags } from './useNfcTags';

const on = (device) => ({
  wrapper: ({ children }) => <DeviceContext value={device}>{children}</DeviceContext>,
});
const returnToApp = () => act(async () => AppState.addEventListener.mock.lastCall[1]('active'));

it('notices camera consent given in the settings, without asking again', async () => {
  const camera = { askConsent: jest.fn(async () => 'denied'), consent: async () => 'granted' };
  const { result } = await renderHookAsync(useCameraConsent, on({ camera }));
  expect(result.current.consent).toBe('denied');
  await returnToApp();
  expect(result.current.consent).toBe('granted');
  expect(camera.askConsent).toHaveBeenCalledTimes(1);
});

it('follows the position once it is allowed, and stops when unmounted', async () => {
  const stop = jest.fn();
  const location = { watch: jest.fn(() => stop), isUsable: jest.fn(async () => false) };
  const { result, unmountAsync } = await renderHookAsync(() => useLivePosition(), on({ location }));
  act(() => location.watch.mock.lastCall[1]('denied'));
  await returnToApp();
  expect(result.current.state).toBe('denied');

  location.isUsable.mockResolvedValue(true);
  await returnToApp();
  expect(result.current.state).toBe('waiting');
  act(() => location.watch.mock.lastCall[0]({ lat: 40 }));
  expect(result.current).toMatchObject({ state: 'found', fix: { lat: 40 } });
  await unmountAsync();
  expect(stop).toHaveBeenCalledTimes(2);
});

it('opens an NFC sheet only when asked, and again after it has ended', async () => {
  const nfc = { state: async () => 'ready', showsSheet: true, listen: jest.fn() };
  const { result } = await renderHookAsync(() => useNfcTags({ prompt: '', onTag() {} }), on({ nfc }));
  expect(nfc.listen).not.toHaveBeenCalled();
  act(() => result.current.openSheet());
  act(() => nfc.listen.mock.lastCall[0].onEnd());
  act(() => result.current.openSheet());
  expect(nfc.listen).toHaveBeenCalledTimes(2);
});
