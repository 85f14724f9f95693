import type { RecordType } from '@keyround/core/api/recordTypes';

const REST_MS = 500;
/** Each write of a backlog comes back as a change, and each refetch lays the whole backlog over its data again. */
const BACKLOG_REST_MS = 5000;

/** Turns a stream of changes into refetches, one lot at a time, so that a busy site never floods a slow phone. */
export function createRefresher(
  refresh: (types: RecordType[]) => Promise<unknown>,
  hasBacklog = () => false,
) {
  const changed = new Set<RecordType>();
  let busy = false;

  async function work() {
    busy = true;
    while (changed.size > 0) {
      const types = [...changed];
      changed.clear();
      await refresh(types);
      await new Promise((resolve) => setTimeout(resolve, hasBacklog() ? BACKLOG_REST_MS : REST_MS));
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
