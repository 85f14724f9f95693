import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';
import { setImmediate as settle } from 'node:timers/promises';
import { network } from './network';

jest.mock('expo-network', () => ({
  NetworkStateType: { UNKNOWN: 'UNKNOWN' },
  addNetworkStateListener: jest.fn(),
  getNetworkStateAsync: jest.fn(),
}));

const [listener, remove] = [jest.fn(), jest.fn()];
const change = (state) => addNetworkStateListener.mock.lastCall[0](state);
const heard = () => settle().then(() => listener.mock.calls.flat());

beforeEach(() => addNetworkStateListener.mockReturnValue({ remove }));

it('counts a network with no way to the internet, and an unknown one, as connected', async () => {
  getNetworkStateAsync.mockResolvedValue({ isConnected: true, isInternetReachable: false });
  network.watch(listener);
  await settle();
  change({ isConnected: false, type: 'NONE' });
  change({ isConnected: false, type: 'UNKNOWN' });
  expect(await heard()).toEqual([true, false, true]);
});

it('assumes a connection when the system will not say', async () => {
  getNetworkStateAsync.mockRejectedValue(new Error('Unable to access network information'));
  network.watch(listener);
  expect(await heard()).toEqual([true]);
});

it('does not let a slow first answer undo a newer change', async () => {
  getNetworkStateAsync.mockResolvedValue({ isConnected: false });
  network.watch(listener);
  change({ isConnected: true });
  expect(await heard()).toEqual([true]);
});

it('says nothing once stopped', async () => {
  getNetworkStateAsync.mockResolvedValue({ isConnected: true });
  network.watch(listener)();
  expect(await heard()).toEqual([]);
  expect(remove).toHaveBeenCalledTimes(1);
});
