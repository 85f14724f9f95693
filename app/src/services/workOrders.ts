import type { Sent } from '@keyround/core/api/contract';
import { priorities, type OrderSummary } from '@keyround/core/workOrders/records';
import { isClosed } from '@keyround/core/workOrders/transitions';
import { useKept, useQueue } from '../outbox/useOutbox';
import { useMe } from '../session/useSession';
import { useSendPhoto, type NewPhoto } from './photos';
import { useWrite } from './useWrite';

type ProgressName =
  'setWorkOrderStatus' | 'commentOnWorkOrder' | 'logHours' | 'answerStep' | 'takePart' | 'returnPart';

/** Technicians work from what their phone keeps, through its outbox. Managers work on the server directly. */
export const useWorksOffline = () => useMe().role === 'technician';

export function useProgress() {
  const [queue, write] = [useQueue(), useWrite()];
  const send = useWorksOffline() ? queue : write;
  return send as <Name extends ProgressName>(name: Name, input: Sent<Name>) => Promise<unknown>;
}

const dueMs = ({ due_at }: OrderSummary) => (due_at ? Date.parse(due_at) : Number.MAX_SAFE_INTEGER);

export const orderComparers = {
  number: (a, b) => a.number - b.number,
  title: (a, b) => a.title.localeCompare(b.title),
  priority: (a, b) => priorities.indexOf(a.priority) - priorities.indexOf(b.priority),
  due: (a, b) => dueMs(a) - dueMs(b),
  cost: (a, b) => Number(a.cost) - Number(b.cost),
} satisfies Record<string, (a: OrderSummary, b: OrderSummary) => number>;

/** A technician's open orders, urgent first and then by when they are due. */
export function useMyOpenOrders() {
  const mine = useKept('getMyWorkOrders');
  const me = useMe();
  const { priority, due, number } = orderComparers;
  const open = mine.data?.orders.filter((order) => order.assignee_id === me.id && !isClosed(order.status));
  return { ...mine, data: open?.sort((a, b) => priority(b, a) || due(a, b) || number(a, b)) };
}

/** Gives the way to save a photo of an order or of one of its timeline's entries. */
export function useAddOrderPhoto() {
  const [queue, sendPhoto, worksOffline] = [useQueue(), useSendPhoto(), useWorksOffline()];
  return (endpoint: 'addWorkOrderPhoto' | 'addOrderEventPhoto', id: string) =>
    (photo: NewPhoto): Promise<unknown> =>
      worksOffline ? queue(endpoint, { id, client_id: photo.id }, photo.uri) : sendPhoto(endpoint, id, photo);
}
