import type { EndpointName } from '@keyround/core/api/contract';
import { Problem } from '@keyround/core/problems/problem';
import type { Api } from '../api/api';
import { isRefusal } from '../api/failure';
import type { Device } from '../domain/device';
import type { KeyValueStore } from '../domain/storage';
import { openItemStore } from './itemStore';
import { lanes, type AnyQueuedWrite, type Lane, type OutboxItem } from './queuedWrite';
import { createSender } from './sender';

interface Needs {
  device: Pick<Device, 'clock' | 'newId' | 'photos' | 'exclusively'>;
  store: KeyValueStore;
  api: Api;
  kindOf: (endpoint: EndpointName) => Pick<AnyQueuedWrite, 'lane' | 'waitsFor'>;
  /** Stores the server's reply. The item leaves only after that. */
  onConfirmed: (item: OutboxItem, reply: unknown) => Promise<void>;
  /** Tells of items that the server has answered, here or in another tab. */
  onAnswered: (items: OutboxItem[]) => void;
}

const namesIt = (input: OutboxItem['input'], earlier: OutboxItem) =>
  Object.values(input).includes(earlier.id);

/** Field writes take one path, online or not: store, then send. */
export async function openOutbox({ device, store, api, kindOf, onConfirmed, onAnswered }: Needs) {
  const stored = await openItemStore(store);
  const { items } = stored;
  let lastPosition = 0;
  let closed = false;

  const find = (id: string) => items.get().find((item) => item.id === id);

  const nextIn = (lane: Lane) =>
    items.get().find((item, index, all) => {
      const { lane: itsLane = 'record', waitsFor = namesIt } = kindOf(item.endpoint);
      return (
        itsLane === lane &&
        !item.refusal &&
        !all.slice(0, index).some((earlier) => waitsFor(item.input, earlier))
      );
    });

  async function discard({ id, hasPhoto }: OutboxItem) {
    await stored.remove(id);
    if (hasPhoto) await device.photos.remove(id);
  }

  async function send(item: OutboxItem) {
    const file = item.hasPhoto ? await device.photos.asPart(await device.photos.uriOf(item.id)) : undefined;
    try {
      await onConfirmed(item, await api.call(item.endpoint, item.input, { file }));
      await discard(item);
    } catch (error) {
      if (!isRefusal(error)) throw error;
      await stored.put({ ...item, refusal: error.body });
    }
  }

  async function drain(lane: Lane) {
    const answered: OutboxItem[] = [];
    try {
      for (let item = nextIn(lane); item && !closed; item = nextIn(lane)) {
        // Another tab may have sent it while this one waited for the lock.
        if (await store.get(item.id)) await send(item);
        else await stored.reload(item.id);
        answered.push(item);
      }
    } finally {
      if (answered.length > 0) {
        onAnswered(answered);
        // Items in other lanes may have waited for these.
        for (const other of senders) if (other.lane !== lane) void other.wake();
      }
    }
  }

  const senders = lanes.map((lane) => ({
    lane,
    wake: createSender(lane, () => device.exclusively(`outbox ${lane}`, () => drain(lane))),
  }));
  const sendAll = async () => void (await Promise.all(senders.map(({ wake }) => wake())));

  const stopWatching = store.onChangeElsewhere((id) => {
    const known = find(id);
    void stored.reload(id).then(() => (known ? onAnswered([known]) : sendAll()));
  });

  return {
    items,
    /** Tries now. Resolves when each lane is empty or has failed. */
    send: sendAll,
    /** Resolves with the write's id once it is on disk, and rejects with `not_stored` if it isn't. */
    async add(endpoint: EndpointName, given: { client_id?: string; at?: string }, photoUri?: string) {
      const input = {
        ...given,
        client_id: given.client_id ?? device.newId(),
        at: given.at ?? device.clock.now(),
      };
      if (find(input.client_id)) return input.client_id;
      lastPosition = Math.max(lastPosition, items.get().at(-1)?.position ?? 0) + 1;
      const item = {
        id: input.client_id,
        position: lastPosition,
        endpoint,
        input,
        hasPhoto: photoUri !== undefined,
      };
      try {
        if (photoUri) await device.photos.keep(item.id, photoUri);
        await stored.put(item);
      } catch {
        throw new Problem('not_stored');
      }
      void sendAll();
      return item.id;
    },
    /** Sends a parked item again, unchanged. */
    async retry({ refusal, ...item }: OutboxItem) {
      await stored.put(item);
      await sendAll();
    },
    async discard(item: OutboxItem) {
      await discard(item);
      void sendAll();
    },
    close() {
      closed = true;
      stopWatching();
    },
  };
}
