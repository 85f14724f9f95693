import type { Role } from '@keyround/core/access/roles';
import type { Reply } from '@keyround/core/api/contract';
import { MAX_CHUNKS_PER_READ, type KeptAsset } from '@keyround/core/assets/contract';
import { inGroupsOf } from '@keyround/core/values/inGroupsOf';
import type { Api } from '../api/api';
import type { KeyValueStore } from '../domain/storage';
import { CACHE_FORMAT, fitsContract } from '../session/cacheFormat';
import { createSignal } from '../utils/signal';
import { pack, unpack } from '../utils/storedFormat';

type Chunk = Reply<'getMyAssets'>['chunks'][number];

/** The assets of one person's sites, on the device. Each chunk is stored, and fetched again, by itself. */
export function createAssetRegister(api: Pick<Api, 'call'>, store: KeyValueStore, role: Role) {
  const chunks = new Map<number, Chunk>();
  /** Chunks that differ from the disk, which stay so while it is full. */
  const unsaved = new Set<number>();
  const assets = createSignal<KeptAsset[] | undefined>(undefined);
  const publish = () => assets.set([...chunks.values()].flatMap((chunk) => chunk.assets));

  async function restore() {
    for (const key of await store.keys('')) {
      const stored = unpack<Chunk & { role: Role }>(CACHE_FORMAT, await store.get(key));
      // Another role was sent other fields.
      if (stored?.role === role && fitsContract('getMyAssets', { chunks: [stored] }))
        chunks.set(stored.chunk, stored);
      else await store.remove(key);
    }
    if (chunks.size > 0) publish();
  }
  // What the disk won't give is fetched again.
  const restored = restore().catch(() => {});

  async function save() {
    for (const number of unsaved) {
      const chunk = chunks.get(number);
      const key = String(number);
      await (chunk ? store.set(key, pack(CACHE_FORMAT, { ...chunk, role })) : store.remove(key));
      if (chunks.get(number) === chunk) unsaved.delete(number);
    }
  }

  async function update(signal?: AbortSignal) {
    await restored;
    const latest = await api.call('getMyAssetStamps', {}, { signal });
    const stamps = new Map(latest.chunks.map(({ chunk, stamp }) => [chunk, stamp]));
    const changed = [...new Set([...stamps.keys(), ...chunks.keys()])].filter(
      (number) => chunks.get(number)?.stamp !== stamps.get(number),
    );
    for (const numbers of inGroupsOf(MAX_CHUNKS_PER_READ, changed)) {
      for (const chunk of (await api.call('getMyAssets', { chunks: numbers }, { signal })).chunks) {
        if (chunk.assets.length > 0) chunks.set(chunk.chunk, chunk);
        else chunks.delete(chunk.chunk);
        unsaved.add(chunk.chunk);
      }
      // A first copy is not shown until it is whole.
      if (assets.get()) publish();
    }
    if (!assets.get()) publish();
    await save().catch(() => {});
  }

  return { assets, restored, update };
}

export type AssetRegister = ReturnType<typeof createAssetRegister>;
