import AsyncStorage from '@react-native-async-storage/async-storage';
import { File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';
import { photos, secrets, storage } from './storage';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('expo-crypto', () => ({
  CryptoDigestAlgorithm: { SHA256: 'sha256' },
  digestStringAsync: async (algorithm, text) =>
    jest.requireActual('node:crypto').createHash(algorithm).update(text).digest('hex'),
}));
jest.mock('expo-secure-store', () => {
  // The library's own functions still run first, since they check the key.
  const real = jest.requireActual('expo-secure-store');
  const kept = new Map();
  return {
    getItemAsync: (key) => real.getItemAsync(key).then(() => kept.get(key) ?? null),
    setItemAsync: (key, value) => real.setItemAsync(key, value).then(() => kept.set(key, value)),
    deleteItemAsync: (key) => real.deleteItemAsync(key).then(() => kept.delete(key)),
  };
});

it('keeps secrets apart under keys that SecureStore would refuse', async () => {
  await secrets.set('https://a.example:1/token', 'first');
  await secrets.set('https://a.example/1/token', 'second');
  await secrets.remove('https://a.example/1/token');
  expect(await secrets.get('https://a.example:1/token')).toBe('first');
  expect(await secrets.get('https://a.example/1/token')).toBeNull();
});

it('lists keys by prefix, in order', async () => {
  for (const key of ['outbox/2', 'cache/1', 'outbox/1']) await storage.set(key, '{}');
  expect(await storage.keys('outbox/')).toEqual(['outbox/1', 'outbox/2']);
});

it('keeps a value of any size in rows that Android can read back, and leaves none behind', async () => {
  await AsyncStorage.clear();
  const large = `€${'🔑'.repeat(400_000)}${'€'.repeat(1_500_000)}`;
  await storage.set('assets', large);
  const rows = (await AsyncStorage.multiGet(await AsyncStorage.getAllKeys())).map(([, row]) => row);
  const limit = Platform.OS === 'android' ? 2_000_000 : Infinity;
  expect(rows.every((row) => Buffer.byteLength(row) < limit && row.isWellFormed())).toBe(true);
  expect((await storage.get('assets')) === large).toBe(true);
  expect(await storage.keys('')).toEqual(['assets']);

  await storage.set('parts', large);
  await Promise.all([storage.set('assets', 'small'), storage.remove('parts')]);
  expect(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys())).toEqual([['assets', 'small']]);
});

it('keeps a photo after the cache is cleared, until it is removed', async () => {
  const key = 'https://a.example/user/selfie';
  const taken = new File(Paths.cache, 'taken.jpg');
  taken.write('jpeg');
  await photos.keep(key, taken.uri);
  taken.delete();
  await photos.keep(key, await photos.uriOf(key));
  expect(await new File(await photos.uriOf(key)).text()).toBe('jpeg');
  await photos.remove(key);
  await photos.remove(key);
  await expect(photos.uriOf(key)).rejects.toThrow('No photo');
});
