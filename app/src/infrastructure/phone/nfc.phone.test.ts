import { setImmediate as settle } from 'node:timers/promises';
import { Platform } from 'react-native';
import NfcManager from 'react-native-nfc-manager';
import { nfc } from './nfc';

jest.mock('react-native-nfc-manager', () => {
  const methods =
    'start isSupported isEnabled setEventListener registerTagEvent unregisterTagEvent requestTechnology cancelTechnologyRequest getTag';
  const manager = Object.fromEntries(methods.split(' ').map((name) => [name, jest.fn(async () => {})]));
  return { __esModule: true, default: manager, NfcAdapter: {}, NfcEvents: {}, NfcTech: {} };
});

const newListener = () => ({ prompt: 'Hold the phone to the tag', onTag: jest.fn(), onEnd: jest.fn() });

it.each([
  [false, true, 'absent'],
  [true, false, 'off'],
  [true, true, 'ready'],
])('supported %s and enabled %s is %s', async (supported, enabled, state) => {
  NfcManager.isSupported.mockResolvedValue(supported);
  NfcManager.isEnabled.mockResolvedValue(enabled);
  expect(await nfc.state()).toBe(state);
});

if (Platform.OS === 'android') {
  it('gives each tag to the newest listener, and frees the radio after the last', async () => {
    const [under, over] = [newListener(), newListener()];
    const [stopUnder, stopOver] = [nfc.listen(under), nfc.listen(over)];
    const touch = NfcManager.setEventListener.mock.lastCall[1];
    touch({ id: '040A' });
    stopOver();
    touch({});
    touch({ id: '040B' });
    await settle();
    expect([over.onTag.mock.calls, under.onTag.mock.calls]).toEqual([[['040A']], [['040B']]]);
    expect(NfcManager.unregisterTagEvent).not.toHaveBeenCalled();
    stopUnder();
    await settle();
    expect(NfcManager.unregisterTagEvent).toHaveBeenCalledTimes(1);
  });
} else {
  it('reads one tag and closes the sheet', async () => {
    const listener = newListener();
    NfcManager.getTag.mockResolvedValue({ id: '040A' });
    nfc.listen(listener);
    await settle();
    expect(listener.onTag.mock.calls).toEqual([['040A']]);
    expect(NfcManager.cancelTechnologyRequest).toHaveBeenCalledTimes(1);
  });

  it('ends without a tag when the sheet is dismissed', async () => {
    const listener = newListener();
    NfcManager.requestTechnology.mockRejectedValueOnce(new Error('UserCancel'));
    nfc.listen(listener);
    await settle();
    expect(listener.onEnd).toHaveBeenCalledTimes(1);
    expect(listener.onTag).not.toHaveBeenCalled();
  });
}
