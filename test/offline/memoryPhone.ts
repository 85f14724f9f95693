import { createLocalLocks } from '@keyround/app/src/infrastructure/common/localLocks';
import { systemClock } from '@keyround/core/values/time';
import { randomUUID } from 'node:crypto';

const forever = () => new Promise(() => {});

/** A device whose disk can fill up, and whose app can be killed between any two steps or run in several tabs. */
export function createMemoryPhone() {
  const disk = { values: new Map(), secrets: new Map(), photos: new Map(), isFull: () => false };
  const locks = createLocalLocks();
  const watchers = new Set();

  function launch() {
    let stepsLeft = Infinity;
    let die;
    const death = new Promise((resolve) => (die = resolve));

    /** A killed app stops here for good. */
    function step() {
      if (stepsLeft-- > 0) return Promise.resolve();
      die();
      return forever();
    }

    /** The kill may come before the work, or after it and before the app hears of it. */
    const atRisk =
      (work) =>
      (...values) =>
        step()
          .then(() => work(...values))
          .finally(step);

    function write(table, key, value) {
      if (disk.isFull(key)) throw new Error('The disk is full.');
      table.set(key, value);
    }

    const tellOtherTabs = (key) =>
      watchers.forEach(({ tab, listener }) => tab !== device && setTimeout(() => listener(key)));

    const store = (table, onChange = () => {}) => ({
      get: atRisk((key) => table.get(key) ?? null),
      set: atRisk((key, value) => (write(table, key, value), onChange(key))),
      remove: atRisk((key) => (table.delete(key), onChange(key))),
    });

    const device = {
      clock: systemClock,
      newId: randomUUID,
      secrets: store(disk.secrets),
      storage: {
        ...store(disk.values, tellOtherTabs),
        keys: atRisk((prefix) => [...disk.values.keys()].filter((key) => key.startsWith(prefix))),
        onChangeElsewhere(listener) {
          const watcher = { tab: device, listener };
          const stop = () => void watchers.delete(watcher);
          watchers.add(watcher);
          death.then(stop);
          return stop;
        },
      },
      photos: {
        keep: atRisk((key, uri) => write(disk.photos, key, uri)),
        uriOf: atRisk((key) => disk.photos.get(key) ?? Promise.reject(new Error('No such photo.'))),
        remove: atRisk((key) => void disk.photos.delete(key)),
        asPart: async (uri) => ({ uri, name: 'photo.jpg', type: 'image/jpeg' }),
      },
      // The system frees a dead app's locks, and the app never hears of it.
      exclusively: (name, work) => locks(name, () => Promise.race([step().then(work), death])).finally(step),
    };

    return {
      device,
      atRisk,
      death,
      isDead: () => stepsLeft < 0,
      killAfter: (steps) => void (stepsLeft = Math.min(stepsLeft, steps)),
      kill: () => ((stepsLeft = -1), die()),
    };
  }

  return { disk, launch };
}
