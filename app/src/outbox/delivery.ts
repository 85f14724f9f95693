import { Problem, type ErrorBody } from '@keyround/core/problems/problem';
import type { Language } from '@keyround/core/values/language';
import type { Api } from '../api/api';
import { isRefusal } from '../api/failure';
import type { Device } from '../domain/device';
import type { ItemStore } from './itemStore';
import { lanes, type KindOf, type Lane, type OutboxItem } from './queuedWrite';
import { createSender, insist } from './sender';
import { nextToSend } from './sendingOrder';

export interface Confirmation {
  item: OutboxItem;
  reply: unknown;
}

export interface DeliveryNeeds {
  device: Pick<Device, 'photos' | 'exclusively'>;
  api: Pick<Api, 'call'>;
  kindOf: KindOf;
  language: () => Language;
  /** Stores the server's replies. Their items leave only after that. */
  onConfirmed: (confirmations: Confirmation[]) => Promise<void>;
  /** Tells of items that the server has answered, here or in another tab. */
  onAnswered: (items: OutboxItem[]) => void;
  /** Ends sending for good. */
  closed: AbortSignal;
}

/** A backlog is written off in batches: the disk and the screen would otherwise set its pace. */
const WRITE_OFF_EVERY_MS = 3000;
/** How long the records behind a selfie wait for it, on each try. */
const SELFIE_HEAD_START_MS = 3000;

/** Gives the function that sends what is stored. That resolves when each lane has had its turn. */
export function createDelivery(stored: ItemStore, needs: DeliveryNeeds) {
  const { device, api, kindOf, language, onConfirmed, onAnswered, closed } = needs;
  const confirmedIds = new Set<string>();
  let isSelfieSlow = false;

  const nextIn = (lane: Lane) =>
    closed.aborted
      ? undefined
      : nextToSend(
          stored.items.get().filter(({ id }) => !confirmedIds.has(id)),
          lane,
          kindOf,
          isSelfieSlow,
        );

  const photoOf = ({ id }: OutboxItem) =>
    device.photos.uriOf(id).then(
      (uri) => device.photos.asPart(uri),
      () => null,
    );

  /** Rejects if there was no definite answer. */
  async function ask(
    item: OutboxItem,
    urgent: boolean,
  ): Promise<{ reply: unknown } | { refusal: ErrorBody }> {
    if (!kindOf(item.endpoint)) return { refusal: new Problem('other_version').body(language()) };
    const file = item.hasPhoto ? await photoOf(item) : undefined;
    if (file === null) return { refusal: new Problem('photo_lost').body(language()) };
    try {
      return { reply: await api.call(item.endpoint, item.input, { file, urgent, signal: closed }) };
    } catch (error) {
      if (isRefusal(error)) return { refusal: error.body };
      throw error;
    }
  }

  async function park(item: OutboxItem, refusal: ErrorBody) {
    const wasDiscarded = !stored.find(item.id);
    if (wasDiscarded) return;
    // A full disk must not keep the items behind it from going.
    await stored.put({ ...item, refusal }).catch(() => stored.hold({ ...item, refusal }));
  }

  async function writeOff(confirmations: Confirmation[]) {
    if (confirmations.length === 0) return;
    await onConfirmed(confirmations);
    await stored.remove(confirmations.map(({ item }) => item));
  }

  async function drain(lane: Lane) {
    const answered: OutboxItem[] = [];
    const batch: Confirmation[] = [];
    let writtenOff = Promise.resolve();
    let timer: ReturnType<typeof setTimeout> | undefined;

    function writeOffBatch() {
      clearTimeout(timer);
      timer = undefined;
      return (writtenOff = writtenOff.then(() => writeOff(batch.splice(0))));
    }

    try {
      for (let item = nextIn(lane); item; item = nextIn(lane)) {
        const answer = await (lane === 'urgent' ? insist(ask.bind(null, item, true)) : ask(item, false));
        answered.push(item);
        if ('refusal' in answer) await park(item, answer.refusal);
        else {
          confirmedIds.add(item.id);
          batch.push({ item, reply: answer.reply });
          // A failure stays in the chain, and is thrown below.
          timer ??= setTimeout(
            () => void writeOffBatch().catch(() => {}),
            lane === 'urgent' ? 0 : WRITE_OFF_EVERY_MS,
          );
        }
      }
    } finally {
      await writeOffBatch().finally(() => answered.forEach(({ id }) => confirmedIds.delete(id)));
      if (answered.length > 0) {
        onAnswered(answered);
        // Items in other lanes may have waited for these.
        void wake(lanes.filter((other) => other !== lane));
      }
    }
  }

  async function drainInTurn(lane: Lane) {
    if (!nextIn(lane)) return;
    await device.exclusively(`outbox ${lane}`, async () => {
      // Sending again what another tab has sent does no harm, so a disk that can't be read stops nothing.
      await stored.catchUp().catch(() => {});
      await drain(lane);
    });
  }

  function letRecordsPass() {
    isSelfieSlow = true;
    void wake(['record']);
  }

  /** The head start includes the wait for the lane, which another tab may hold with a stalled upload of its own. */
  async function drainSelfies() {
    isSelfieSlow = false;
    const headStart = setTimeout(letRecordsPass, SELFIE_HEAD_START_MS);
    try {
      await drainInTurn('selfie');
    } catch (error) {
      letRecordsPass();
      throw error;
    } finally {
      clearTimeout(headStart);
    }
  }

  const senders = new Map(
    lanes.map((lane) => [
      lane,
      createSender(lane, lane === 'selfie' ? drainSelfies : () => drainInTurn(lane), closed),
    ]),
  );

  async function wake(chosen: readonly Lane[]): Promise<void> {
    await Promise.all(chosen.map(async (lane) => senders.get(lane)?.()));
  }

  return () => wake(lanes);
}
