import type { Reply } from '@keyround/core/api/contract';
import { stockAfter } from '@keyround/core/parts/stock';
import { Problem } from '@keyround/core/problems/problem';
import type { Me } from '@keyround/core/users/contract';
import { negated, sumOf } from '@keyround/core/values/decimals';
import { answeredStep, stepDetail, withStep } from '@keyround/core/workOrders/checklist';
import { afterReturn, costOf } from '@keyround/core/workOrders/cost';
import type { OrderEvent, WorkOrder } from '@keyround/core/workOrders/records';
import { transitionProblem } from '@keyround/core/workOrders/transitions';
import type { LookUpKept, Stamped } from '../outbox/queuedWrite';
import { changedFields } from '../utils/changedFields';
import { keptSite } from './sitesOffline';

// How a technician's orders look while their writes wait in the outbox.

type Mine = Reply<'getMyWorkOrders'>;
type Stamp = { client_id: string; at: string };
type Entry = Pick<OrderEvent, 'kind'> & Partial<OrderEvent>;

/** Until the server has given the names. */
const unnamedAsset = { asset_code: null, asset_name: null, asset_location: null };

const eventOf = (work_order_id: string, { client_id, at }: Stamp, me: Me, entry: Entry): OrderEvent => ({
  id: client_id,
  work_order_id,
  at,
  received_at: at,
  user_id: me.id,
  user_name: me.name,
  note: '',
  detail: {},
  after_close: false,
  flags: [],
  photos: [],
  ...entry,
});

const holdsWrite = (order: WorkOrder, { client_id }: Stamp) =>
  order.events.some(({ id }) => id === client_id);

/** Makes an overlay of one step on an order: its timeline entry, and the fields that it changes. */
const progress =
  <Input extends Stamp & { id: string }>(
    step: (order: WorkOrder, input: Input, kept: LookUpKept) => [Entry, Partial<WorkOrder>?] | undefined,
  ) =>
  (mine: Mine, input: Input, me: Me, kept: LookUpKept): Mine => ({
    ...mine,
    orders: mine.orders.map((order) => {
      const [entry, changes] =
        (order.id === input.id && !holdsWrite(order, input) && step(order, input, kept)) || [];
      if (!entry) return order;
      const changed = {
        ...order,
        ...changes,
        events: [...order.events, eventOf(order.id, input, me, entry)],
      };
      return me.organization ? { ...changed, cost: costOf(changed, me.organization.currency).cost } : changed;
    }),
  });

export const withStatus = progress<Stamped<'setWorkOrderStatus'>>((order, { status, note = '', at }) => {
  if (status === 'open') return undefined;
  const moved = transitionProblem(order, status, note)
    ? {}
    : { status, completed_at: status === 'done' ? at : null };
  return [{ kind: status, note }, moved];
});

export const withComment = progress<Stamped<'commentOnWorkOrder'>>((_order, { note, corrects_id }) => [
  { kind: 'comment', note, detail: { corrects_id } },
]);

export const withRewording = progress<Stamped<'rewordWorkOrder'>>((order, input) => {
  const {
    title = order.title,
    description = order.description,
    priority = order.priority,
    asset_id = order.asset_id,
  } = input;
  const changes = changedFields(order, { title, description, priority, asset_id });
  const fields = Object.keys(changes);
  if (fields.length === 0) return undefined;
  return [
    { kind: 'edited', detail: { fields } },
    { ...changes, ...(asset_id !== order.asset_id && unnamedAsset) },
  ];
});

export const withHours = progress<Stamped<'logHours'>>((order, { hours }) => [
  { kind: 'hours', detail: { amount: String(hours) } },
  { labour_hours: sumOf([order.labour_hours, String(hours)]) },
]);

export const withAnswer = progress<Stamped<'answerStep'>>(({ checklist }, input) => {
  const step = answeredStep(checklist, { ...input, value: input.value?.toString() });
  if (step instanceof Problem) return undefined;
  return [{ kind: 'step', detail: stepDetail(step) }, { checklist: withStep(checklist, step.key, step) }];
});

export const withPartTaken = progress<Stamped<'takePart'>>((order, input, kept) => {
  const part = kept('getMyParts')?.parts.find(({ id }) => id === input.part_id);
  if (!part) return undefined;
  const { id: part_id, name, unit, unit_cost } = part;
  const qty = String(input.qty);
  return [
    { kind: 'part', detail: { name, unit, amount: qty } },
    {
      parts: [
        ...order.parts,
        { id: input.client_id, work_order_id: order.id, part_id, name, unit, qty, unit_cost },
      ],
    },
  ];
});

export const withPartReturned = progress<Stamped<'returnPart'>>((order, { part_id, qty }) => {
  const parts = afterReturn(order.parts, part_id, String(qty));
  if (parts instanceof Problem) return undefined;
  const { name, unit } = parts.find((usage) => usage.part_id === part_id) ?? {};
  return [
    { kind: 'part', detail: { name, unit, amount: negated(String(qty)) } },
    { parts: parts.filter((usage) => usage.qty !== '0') },
  ];
});

export function withNewOrder(mine: Mine, input: Stamped<'createWorkOrder'>, me: Me, kept: LookUpKept): Mine {
  const { client_id: id, follows_id, follows_step } = input;
  // An order can be followed up at a site that is not one's own.
  const followed = mine.orders.find((order) => order.id === follows_id);
  const site =
    keptSite(kept, input.site_id) ??
    (followed && { ...followed, id: followed.site_id, name: followed.site_name });
  if (!site || mine.orders.some((order) => order.id === id)) return mine;
  const created: WorkOrder = {
    id,
    org_id: site.org_id,
    site_id: site.id,
    site_name: site.name,
    timezone: site.timezone,
    title: input.title,
    description: input.description ?? '',
    priority: input.priority,
    // The server gives it its number.
    number: 0,
    asset_id: input.asset_id ?? null,
    ...unnamedAsset,
    status: 'assigned',
    assignee_id: me.id,
    assignee_name: me.name,
    source: 'manual',
    source_id: null,
    created_by: me.id,
    created_at: input.at,
    completed_at: null,
    due_at: null,
    due_date: null,
    overdue: false,
    skipped_dates: 0,
    labour_hours: '0',
    labour_rate: mine.labour_rate,
    cost: '0',
    origins: [],
    thread: [],
    checklist: [],
    parts: [],
    photos: [],
    events: [eventOf(input.client_id, input, me, { kind: 'created' })],
  };
  const others = mine.orders.map((order) =>
    order.id === follows_id
      ? { ...order, checklist: withStep(order.checklist, follows_step, { follow_up_id: id }) }
      : order,
  );
  return { ...mine, orders: [...others, created] };
}

/** The server's own version of an order takes the place of the kept one. */
export const withReply = (mine: Mine, reply: WorkOrder): Mine => ({
  ...mine,
  orders: [...mine.orders.filter(({ id }) => id !== reply.id), reply],
});

export const withStockMoved = (
  { parts }: Reply<'getMyParts'>,
  { client_id, part_id }: { client_id: string; part_id: string },
  delta: string,
) => ({
  parts: parts.map((part) => {
    const counted = part.own_move_ids ?? [];
    const qty = part.id === part_id && !counted.includes(client_id) && stockAfter(part, delta);
    if (typeof qty !== 'string') return part;
    const low_stock = Number(qty) < Number(part.min_qty);
    return { ...part, qty, low_stock, own_move_ids: [...counted, client_id] };
  }),
});
