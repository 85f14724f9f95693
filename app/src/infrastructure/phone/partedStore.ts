import AsyncStorage from '@react-native-async-storage/async-storage';
import type { SecretStore } from '../../domain/storage';
import { createLocalLocks } from '../common/localLocks';

/** At three bytes to a character, still under 2 MB. */
const PART_LENGTH = 600_000;
/** Starts the key of a part, and a value that only counts its parts. */
export const PART_MARK = '\u001f';

const exclusively = createLocalLocks();
const partKey = (key: string, index: number) => `${PART_MARK}${index} ${key}`;

function partKeysOf(key: string, head: string | null) {
  const length = head?.startsWith(PART_MARK) ? Number(head.slice(1)) : 0;
  return Array.from({ length }, (_, index) => partKey(key, index));
}

function partsOf(value: string) {
  if (value.length <= PART_LENGTH && !value.startsWith(PART_MARK)) return [];
  const parts = [];
  for (let start = 0, end; start < value.length; start = end) {
    end = start + PART_LENGTH;
    // Half of an emoji would not survive being stored.
    if (/[\ud800-\udbff]/.test(value.charAt(end - 1))) end -= 1;
    parts.push(value.slice(start, end));
  }
  return parts;
}

/** Android writes a value of over 2 MB and then cannot read it, so a large one is kept in parts. */
export const partedStore: SecretStore = {
  get: (key) =>
    exclusively(key, async () => {
      const head = await AsyncStorage.getItem(key);
      const keys = partKeysOf(key, head);
      if (keys.length === 0) return head;
      const parts = new Map(await AsyncStorage.multiGet(keys));
      return keys.map((each) => parts.get(each)).join('');
    }),
  set: (key, value) =>
    exclusively(key, async () => {
      const parts = partsOf(value);
      const surplus = partKeysOf(key, await AsyncStorage.getItem(key)).slice(parts.length);
      // One transaction, so a kill leaves the old value or the new one.
      await AsyncStorage.multiSet([
        [key, parts.length > 0 ? PART_MARK + parts.length : value],
        ...parts.map((part, index): [string, string] => [partKey(key, index), part]),
      ]);
      if (surplus.length > 0) await AsyncStorage.multiRemove(surplus);
    }),
  remove: (key) =>
    exclusively(key, async () =>
      AsyncStorage.multiRemove([key, ...partKeysOf(key, await AsyncStorage.getItem(key))]),
    ),
};
