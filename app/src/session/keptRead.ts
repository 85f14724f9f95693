import type { EndpointName } from '@keyround/core/api/contract';
import type { Api, Tagged } from '../api/api';
import type { Device } from '../domain/device';
import type { KeyValueStore } from '../domain/storage';
import { pack, unpack } from '../utils/storedFormat';
import { CACHE_FORMAT, fitsContract } from './cacheFormat';

/** Live events are only hints, and a new day brings new shifts and runs without any. */
export const KEPT_REFRESH_MS = 5 * 60_000;

const COPY = 'copy';
/** Apart from the copy, so that "nothing changed" doesn't write it all again. */
const CHECKED_AT = 'checked-at';

interface Needs {
  api: Api;
  store: KeyValueStore;
  exclusively: Device['exclusively'];
  /** Hands the screens data that came by another way than `fetch`, with when the server last vouched for it. */
  show: (data: unknown, checkedAt: number) => void;
}

/** One read that is always on the device. Fetches, confirmed writes and other tabs change it in turn. */
export function createKeptRead(name: EndpointName, { api, store, exclusively, show }: Needs) {
  let copy: Tagged<unknown> | undefined;
  let checkedAt = 0;
  let changes = 0;
  let textOnDisk: string | null = null;

  async function takeInDisk() {
    const [text, checked] = await Promise.all([store.get(COPY), store.get(CHECKED_AT)]);
    if (text === textOnDisk) return;
    textOnDisk = text;
    const stored = unpack<Tagged<unknown>>(CACHE_FORMAT, text);
    if (!stored || !fitsContract(name, stored.data)) return;
    copy = stored;
    changes += 1;
    checkedAt = Math.max(checkedAt, Number(checked));
    show(copy.data, checkedAt);
  }

  // While the disk fails, the app carries on from memory.
  const inTurn = <Result>(work: () => Promise<Result> | Result) =>
    exclusively(`kept ${name}`, () => takeInDisk().then(work, work));

  async function save(next: Tagged<unknown>) {
    const text = pack(CACHE_FORMAT, next);
    try {
      await store.set(COPY, text);
      textOnDisk = text;
      copy = next;
    } catch {
      // Without its tag, the next fetch brings it whole and tries the disk again.
      copy = { data: next.data };
    }
  }

  async function fetch(signal: AbortSignal): Promise<unknown> {
    const before = changes;
    const changed = await api.readIfChanged(name, copy?.etag, { signal });
    const isCurrent = await inTurn(async () => {
      // A write was confirmed meanwhile, and this answer may be from before it.
      if (changes !== before || signal.aborted) return false;
      checkedAt = Date.now();
      await store.set(CHECKED_AT, String(checkedAt)).catch(() => {});
      if (changed) await save(changed);
      return true;
    });
    return isCurrent || signal.aborted ? copy?.data : fetch(signal);
  }

  const restore = () => inTurn(() => {});

  return {
    fetch,
    restore,
    follow: () => store.onChangeElsewhere((key) => void (key === COPY && restore())),
    /** Resolves once the change is on disk. */
    rewrite: (change: (data: unknown) => unknown) =>
      inTurn(async () => {
        changes += 1;
        if (!copy) return;
        await save({ data: change(copy.data) });
        show(copy.data, checkedAt);
      }),
  };
}
