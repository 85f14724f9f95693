import AsyncStorage from '@react-native-async-storage/async-storage';
import { CryptoDigestAlgorithm, digestStringAsync } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';
import * as SecureStore from 'expo-secure-store';
import { Platform } from 'react-native';
import type { KeyValueStore, PhotoStore, SecretStore } from '../../domain/storage';
import { PART_MARK, partedStore } from './partedStore';

/** Our keys hold server addresses. SecureStore takes only letters, digits and `._-`, and file names are short. */
const plainName = (key: string) => digestStringAsync(CryptoDigestAlgorithm.SHA256, key);

/** Readable in a pocket, so that sending goes on when the screen locks, and never copied to another phone. */
const keychain = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const secrets: SecretStore = {
  get: async (key) => SecureStore.getItemAsync(await plainName(key), keychain),
  set: async (key, value) => SecureStore.setItemAsync(await plainName(key), value, keychain),
  remove: async (key) => SecureStore.deleteItemAsync(await plainName(key), keychain),
};

const wholeStore: SecretStore = {
  get: (key) => AsyncStorage.getItem(key),
  set: (key, value) => AsyncStorage.setItem(key, value),
  remove: (key) => AsyncStorage.removeItem(key),
};

export const storage: KeyValueStore = {
  ...(Platform.OS === 'android' ? partedStore : wholeStore),
  async keys(prefix) {
    const all = await AsyncStorage.getAllKeys();
    return all.filter((key) => key.startsWith(prefix) && !key.startsWith(PART_MARK)).sort();
  },
  onChangeElsewhere: () => () => undefined,
};

const photoFolder = () => new Directory(Paths.document, 'unsent-photos');
/** Found anew each time, because iOS moves the documents folder when the app is updated. */
const photoFile = async (key: string) => new File(photoFolder(), `${await plainName(key)}.jpg`);

export const photos: PhotoStore = {
  async keep(key, uri) {
    const kept = await photoFile(key);
    if (kept.uri === uri) return;
    photoFolder().create({ idempotent: true });
    await new File(uri).copy(kept, { overwrite: true });
  },
  async uriOf(key) {
    const kept = await photoFile(key);
    if (!kept.exists) throw new Error(`No photo is kept as ${key}.`);
    return kept.uri;
  },
  async remove(key) {
    const kept = await photoFile(key);
    if (kept.exists) kept.delete();
  },
  asPart: (uri) => Promise.resolve({ uri, name: 'photo.jpg', type: 'image/jpeg' }),
};
