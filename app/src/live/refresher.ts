import type { RecordType } from '@keyround/core/api/recordTypes';

const REST_MS = 500;

/** Turns a stream of changes into refetches, one lot at a time, so that a busy site never floods a slow phone. */
export function createRefresher(refresh: (types: RecordType[]) => Promise<unknown>) {
  const changed = new Set<RecordType>();
  let busy = false;

  async function work() {
    busy = true;
    while (changed.size > 0) {
      const types = [...changed];
      changed.clear();
      await refresh(types);
      await new Promise((resolve) => setTimeout(resolve, REST_MS));
    }
    busy = false;
  }

  return (types: readonly RecordType[]) => {
    for (const type of types) changed.add(type);
    // An alert waits behind nothing.
    if (changed.delete('alert')) void refresh(['alert']);
    if (!busy) void work();
  };
}
