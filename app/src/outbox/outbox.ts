import type { EndpointName } from '@keyround/core/api/contract';
import { Problem } from '@keyround/core/problems/problem';
import type { Device } from '../domain/device';
import type { KeyValueStore } from '../domain/storage';
import { createDelivery, type DeliveryNeeds } from './delivery';
import { openItemStore } from './itemStore';
import type { OutboxItem } from './queuedWrite';
import { heldUpBy, laneOf } from './sendingOrder';

type Write = Pick<OutboxItem, 'endpoint' | 'input'>;
type Unstamped = { client_id?: string; at?: string } & Record<string, unknown>;

interface Needs extends DeliveryNeeds {
  device: Pick<Device, 'clock' | 'newId' | 'photos' | 'exclusively'>;
  store: KeyValueStore;
  titleOf: (write: Write, earlier: OutboxItem[]) => string;
  timeZoneOf: (write: Write) => string;
  /** Runs `save`, and once more after freeing space if it fails. */
  withRoom: (save: () => Promise<void>) => Promise<void>;
}

/** A second press of the same button is stamped later, and is still the same write. */
const contentOf = ({ endpoint, input }: Write) => JSON.stringify([endpoint, { ...input, at: undefined }]);

const notStored = () => Promise.reject(new Problem('not_stored'));

/** Field writes take one path, online or not: store, then send. */
export async function openOutbox(needs: Needs) {
  const { device, store, kindOf, titleOf, timeZoneOf, withRoom, onAnswered, closed } = needs;
  const stored = await openItemStore(store, device.photos);
  const { items, find } = stored;
  const send = createDelivery(stored, needs);
  const inTurn = <Result>(work: () => Promise<Result>) => device.exclusively('outbox intake', work);
  const save = (item: OutboxItem, photoUri?: string) =>
    withRoom(() => stored.put(item, photoUri)).catch(notStored);

  // The clock orders tabs that have not heard from each other yet, and setting it back reorders nothing.
  const nextPosition = () =>
    Math.max(Date.parse(device.clock.now()), (items.get().at(-1)?.position ?? 0) + 1);

  async function append(write: Write, photoUri?: string) {
    const id = write.input.client_id;
    const twin = find(id);
    // The server kept nothing of a write that it refused, so a corrected one can take its place.
    if (twin && !twin.refusal) {
      if (contentOf(twin) !== contentOf(write)) throw new Problem('client_id_reused');
      return;
    }
    const item = {
      ...write,
      id,
      position: nextPosition(),
      title: titleOf(write, items.get()),
      timeZone: timeZoneOf(write),
      hasPhoto: photoUri !== undefined,
    };
    // A correction goes after whatever was done to mend it. What waits for it moves first, so that it is never ahead.
    const waiting = twin ? heldUpBy([twin], items.get(), kindOf) : [];
    for (const [index, each] of [...waiting.entries()].reverse())
      await save({ ...each, position: item.position + index + 1 });
    // An SOS goes even from a phone that can store nothing.
    if (laneOf(item, kindOf) === 'urgent') await save(item, photoUri).catch(() => stored.hold(item));
    else await save(item, photoUri);
  }

  /** Changes a parked item and sends it again, unless another tab has dealt with it. */
  async function unpark(id: string, changes: Partial<OutboxItem> = {}) {
    const parked = find(id);
    if (parked?.refusal) await save({ ...parked, ...changes, refusal: undefined });
    return parked?.refusal !== undefined;
  }

  const stopFollowing = stored.follow((before) => {
    if (before) onAnswered([before]);
    void send();
  });
  closed.addEventListener('abort', stopFollowing);
  void inTurn(() => stored.dropOrphanedPhotos());

  return {
    items,
    /** Tries now. Resolves when each lane has had its turn. */
    send,
    /** Resolves with the write's id once it is on disk, and rejects with `not_stored` if it isn't. */
    async add(endpoint: EndpointName, given: Unstamped, photoUri?: string) {
      const input = {
        ...given,
        client_id: given.client_id ?? device.newId(),
        at: given.at ?? device.clock.now(),
      };
      const work = () => append({ endpoint, input }, photoUri);
      // One at a time, or a write would overtake the one before it while that one's photo is copied.
      if (kindOf(endpoint)?.lane === 'urgent') await device.exclusively('outbox urgent intake', work);
      else await inTurn(work);
      void send();
      return input.client_id;
    },
    /** Sends a parked item again, unchanged. */
    async retry({ id }: OutboxItem) {
      await unpark(id);
      await send();
    },
    /** Puts another write in a parked item's place and under its id, so that those waiting for it still find it. */
    async replace({ id, input: refused }: OutboxItem, endpoint: EndpointName, given: Unstamped) {
      const write = { endpoint, input: { ...given, client_id: id, at: given.at ?? refused.at } };
      const changes = { ...write, title: titleOf(write, items.get()), hasPhoto: false };
      if (!(await unpark(id, changes))) throw new Problem('not_found');
      await stored.dropPhoto(id);
      void send();
    },
    async discard(item: OutboxItem) {
      await stored.remove([item]);
      void send();
    },
  };
}
