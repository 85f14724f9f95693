import * as Gps from 'expo-location';
import { setImmediate as settle } from 'node:timers/promises';
import { Platform } from 'react-native';
import { createLocation } from './location';

let mockIsDevice;
jest.mock('expo-device', () => ({
  __esModule: true,
  get isDevice() {
    return mockIsDevice;
  },
}));
jest.mock('expo-location', () => ({
  Accuracy: { Highest: 5 },
  getForegroundPermissionsAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(async () => ({ granted: false })),
  hasServicesEnabledAsync: jest.fn(),
  watchPositionAsync: jest.fn(),
  getLastKnownPositionAsync: jest.fn(),
}));

const now = '2027-01-12T22:00:00.000Z';
const location = createLocation({ now: () => now });
const [onFix, onFailure, remove] = [jest.fn(), jest.fn(), jest.fn()];
const position = ({ accuracy = 12, ...rest } = {}) => ({
  coords: { latitude: 40, longitude: -74, accuracy },
  timestamp: Date.parse(now),
  ...rest,
});

async function watchAndReceive(...positions) {
  location.watch(onFix, onFailure);
  await settle();
  positions.forEach((each) => Gps.watchPositionAsync.mock.lastCall[1](each));
  return onFix.mock.calls.flat();
}

beforeEach(() => {
  mockIsDevice = true;
  Gps.getForegroundPermissionsAsync.mockResolvedValue({ granted: true });
  Gps.hasServicesEnabledAsync.mockResolvedValue(true);
  Gps.watchPositionAsync.mockResolvedValue({ remove });
});

it('passes on the mock flag, which iOS leaves out', async () => {
  const fix = { lat: 40, lng: -74, accuracy_m: 12, at: now };
  expect(await watchAndReceive(position(), position({ mocked: true }))).toEqual([
    { ...fix, mocked: false },
    { ...fix, mocked: true },
  ]);
});

it('counts an emulator as mocked', async () => {
  mockIsDevice = false;
  expect(await watchAndReceive(position({ mocked: false }))).toMatchObject([{ mocked: true }]);
});

it('never takes an unknown accuracy for a perfect one', async () => {
  expect(await watchAndReceive(...[-1, 0, null].map((accuracy) => position({ accuracy })))).toEqual([]);
});

it("drops iOS's cached position, and forgives a wrong clock on Android", async () => {
  const fixes = await watchAndReceive(position({ timestamp: Date.parse(now) - 600_000 }));
  expect(fixes).toMatchObject(Platform.select({ ios: [], android: [{ at: now }] }));
});

it('tells a refusal from location that is switched off', async () => {
  Gps.getForegroundPermissionsAsync.mockResolvedValueOnce({ granted: false });
  await watchAndReceive();
  Gps.hasServicesEnabledAsync.mockResolvedValue(false);
  await watchAndReceive();
  expect(onFailure.mock.calls.flat()).toEqual(['denied', 'unavailable']);
});

it('frees the GPS when stopped while it is starting', async () => {
  const stop = location.watch(onFix, onFailure);
  Gps.watchPositionAsync.mockImplementation(async () => {
    stop();
    return { remove };
  });
  await settle();
  expect(remove).toHaveBeenCalledTimes(1);
});

it('gives the last fix with its own time, and none without permission', async () => {
  Gps.getLastKnownPositionAsync.mockResolvedValueOnce(position({ timestamp: Date.parse(now) - 60_000 }));
  expect(await location.lastKnown()).toMatchObject({ at: '2027-01-12T21:59:00.000Z' });
  Gps.getLastKnownPositionAsync.mockRejectedValueOnce(new Error('Not authorized to use location services'));
  expect(await location.lastKnown()).toBeNull();
  expect(Gps.requestForegroundPermissionsAsync).not.toHaveBeenCalled();
});

it('tells when only a rough position is allowed, and still reports it, as an SOS needs', async () => {
  const allow = (accuracy) =>
    Gps.getForegroundPermissionsAsync.mockResolvedValue({
      granted: true,
      [Platform.OS]: { accuracy: Platform.select(accuracy) },
    });
  allow({ ios: 'full', android: 'fine' });
  expect(await location.isApproximate()).toBe(false);
  allow({ ios: 'reduced', android: 'coarse' });
  expect(await location.isApproximate()).toBe(true);
  expect(await watchAndReceive(position({ accuracy: 2000 }))).toMatchObject([{ accuracy_m: 2000 }]);
});
