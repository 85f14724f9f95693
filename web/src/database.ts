import { promisifyRequest, type UseStore } from 'idb-keyval';

const tables = ['secrets', 'values', 'photos'] as const;

let connection: Promise<IDBDatabase> | undefined;
let persistence: Promise<boolean> | undefined;

function open() {
  const request = indexedDB.open('keyround', 1);
  request.onupgradeneeded = () => tables.forEach((name) => request.result.createObjectStore(name));
  const opening = promisifyRequest(request);
  // Safari closes idle connections, so the next use opens another.
  const forget = () => (connection = undefined);
  opening.then((database) => database.addEventListener('close', forget), forget);
  return opening;
}

/** idb-keyval's own stores confirm a write before it reaches the disk. These confirm it after. */
export function durableTable(name: (typeof tables)[number]): UseStore {
  return async (mode, work) => {
    const database = await (connection ??= open());
    // Without this the browser may evict unsent records when the disk runs low.
    if (mode === 'readwrite') persistence ??= navigator.storage?.persist().catch(() => false);
    return work(database.transaction(name, mode, { durability: 'strict' }).objectStore(name));
  };
}
