import type { Sent } from '@keyround/core/api/contract';
import type { OrderSort } from '@keyround/core/workOrders/contract';
import { type WorkOrder, priorities } from '@keyround/core/workOrders/records';
import { orderStatuses, isClosed } from '@keyround/core/workOrders/transitions';
import { useKept, useQueue } from '../outbox/useOutbox';
import { useMe } from '../session/useSession';
import { sortedBy } from '../utils/sortedBy';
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

export const orderRanks = {
  number: (order) => order.number,
  title: (order) => order.title,
  asset: (order) => order.asset_code ?? '',
  site: (order) => order.site_name,
  assignee: (order) => order.assignee_name ?? '',
  priority: (order) => priorities.indexOf(order.priority),
  due: ({ due_at }) => (due_at ? Date.parse(due_at) : Infinity),
  cost: (order) => Number(order.cost),
  status: (order) => orderStatuses.indexOf(order.status),
} satisfies Record<OrderSort, (order: WorkOrder) => string | number>;

/** A technician's open orders, urgent first and then by when they are due. */
export function useMyOpenOrders() {
  const mine = useKept('getMyWorkOrders');
  const me = useMe();
  const { priority, due, number } = orderRanks;
  const open = mine.data?.orders.filter((order) => order.assignee_id === me.id && !isClosed(order.status));
  return { ...mine, data: open && sortedBy(sortedBy(sortedBy(open, number), due), priority, 'desc') };
}

/** Gives the way to save a photo of an order or of one of its timeline's entries. */
export function useAddOrderPhoto() {
  const [queue, sendPhoto, worksOffline] = [useQueue(), useSendPhoto(), useWorksOffline()];
  return (endpoint: 'addWorkOrderPhoto' | 'addOrderEventPhoto', id: string) =>
    (photo: NewPhoto): Promise<unknown> =>
      worksOffline ? queue(endpoint, { id, client_id: photo.id }, photo.uri) : sendPhoto(endpoint, id, photo);
}
