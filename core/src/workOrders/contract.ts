import { z } from 'zod';
import type { Endpoints } from '../api/endpoint';
import * as input from '../api/inputs';
import * as reply from '../api/replies';
import { someQuantity } from '../parts/contract';
import { photoEndpoints } from '../photos/contract';
import { refusedAs } from '../problems/validation';
import { checklistInput, readingValue, stepResult } from './checklist';
import {
  assetHistoryEntry,
  orderSources,
  orderSummary,
  priorities,
  readingSeries,
  workOrder,
} from './records';
import { orderStatuses } from './transitions';

const MIN_HOURS_PER_ENTRY = 0.01;
const MAX_HOURS_PER_ENTRY = 1000;

const orderFields = z.object({
  title: input.line,
  priority: z.enum(priorities),
  description: input.text(input.MAX_NOTE_CHARS).optional(),
  asset_id: input.id.nullish(),
  assignee_id: input.id.nullish(),
  due_at: input.instant.nullish(),
  /** The end of that day at the site, unless `due_time` is given. */
  due_date: input.date.nullish(),
  due_time: input.wallTime.nullish(),
  checklist: checklistInput.optional(),
});
export type DueInput = Pick<z.output<typeof orderFields>, 'due_at' | 'due_date' | 'due_time'>;

const oneDue = [
  z.refine<DueInput>(
    (due) => !(due.due_at && due.due_date),
    refusedAs('due_given_twice', undefined, 'due_date'),
  ),
  z.refine<DueInput>(
    (due) => !due.due_time || Boolean(due.due_date),
    refusedAs('required', undefined, 'due_date'),
  ),
];

/** Needed for a correction to a closed order. */
const reason = input.text(1000).optional();
const partAndQuantity = z.object({ part_id: input.id, qty: someQuantity, reason });
const stepKey = input.text(40);

export const orderSorts = [
  'number',
  'title',
  'asset',
  'site',
  'assignee',
  'priority',
  'due',
  'cost',
  'status',
] as const;
export type OrderSort = (typeof orderSorts)[number];

const orderFilters = z
  .object({
    /** Part of the title or of the asset's code or name, or the number. */
    q: input.text(),
    status: input.anyOf(orderStatuses),
    priority: input.anyOf(priorities),
    source: input.anyOf(orderSources),
    source_id: input.id,
    site_id: input.id,
    asset_id: input.id,
    assignee_id: input.id,
    /** Neither done nor cancelled. */
    open: input.flag,
    overdue: input.flag,
    unassigned: input.flag,
    /** The preventive orders that compliance counts, and its two parts. */
    compliance: z.enum(['counted', 'on_time', 'missed']),
    /** Site-local dates, both included, of what `dated` names. */
    from: input.date,
    to: input.date,
    dated: z.enum(['created', 'completed', 'planned']),
  })
  .partial();
export type OrderFilters = z.output<typeof orderFilters>;

const progress = { method: 'POST', permission: 'work_orders.work', reply: workOrder } as const;

const ofPhotos = { read: 'work_orders.work', records: ['work_order'] } as const;
const orderPhotos = photoEndpoints('work_order', ofPhotos);
const eventPhotos = photoEndpoints('work_order_event', ofPhotos);

export const workOrderEndpoints = {
  listWorkOrders: {
    summary: 'List work orders, newest first unless sorted',
    method: 'GET',
    path: '/work-orders',
    permission: 'work_orders.work',
    input: orderFilters.extend({
      /** Unless given, by number, or by the date that `from` and `to` limit. */
      sort: z.enum(orderSorts).optional(),
      direction: z.enum(['asc', 'desc']).default('desc'),
      ...input.paging,
    }),
    reply: reply.pageOf(orderSummary),
    records: ['work_order'],
  },
  countWorkOrders: {
    summary: 'Count the open work orders',
    method: 'GET',
    path: '/work-orders/counts',
    permission: 'work_orders.manage',
    input: z.object({ site_id: input.id.optional() }),
    reply: z.object({ open: z.number(), overdue: z.number(), unassigned: z.number() }),
    records: ['work_order'],
  },
  getMyWorkOrders: {
    summary: 'Read one’s open and just closed work orders in full, to keep on the device',
    method: 'GET',
    path: '/me/work-orders',
    permission: 'work_orders.work',
    reply: z.object({
      orders: z.array(workOrder),
      /** The rate of an order that they log themselves. */
      labour_rate: reply.decimal,
    }),
    records: ['work_order'],
  },
  getWorkOrder: {
    summary: 'Read a work order with its checklist, parts and timeline',
    method: 'GET',
    path: '/work-orders/{id}',
    permission: 'work_orders.work',
    reply: workOrder,
    records: ['work_order'],
  },
  createWorkOrder: {
    summary: 'Create a work order. A technician’s is for themselves, on an asset or after a failed step',
    method: 'POST',
    path: '/work-orders',
    permission: 'work_orders.work',
    input: orderFields
      .extend({ site_id: input.id, follows_id: input.id.optional(), follows_step: stepKey.optional() })
      .check(...oneDue),
    reply: workOrder,
    status: 201,
    records: ['work_order', 'asset'],
  },
  editWorkOrder: {
    summary: 'Edit or reassign a work order, or correct its hours and rate',
    method: 'PATCH',
    path: '/work-orders/{id}',
    permission: 'work_orders.manage',
    input: orderFields
      .extend({ labour_hours: input.decimal({ places: 4, max: 100_000 }), labour_rate: input.price, reason })
      .partial()
      .check(...oneDue),
    reply: workOrder,
    records: ['work_order', 'asset'],
  },
  rewordWorkOrder: {
    ...progress,
    summary: 'Correct an open work order that one logged oneself',
    path: '/work-orders/{id}/reword',
    input: orderFields.pick({ title: true, description: true, priority: true, asset_id: true }).partial(),
    records: ['work_order', 'asset'],
  },
  assignWorkOrders: {
    summary: 'Assign many work orders to one person. Closed ones are passed over',
    method: 'POST',
    path: '/work-orders/assign',
    permission: 'work_orders.manage',
    input: z.object({ ids: input.ids(input.MAX_PAGE_ITEMS).min(1), assignee_id: input.id }),
    reply: z.object({ assigned: z.number() }),
    records: ['work_order'],
  },
  setWorkOrderStatus: {
    ...progress,
    summary: 'Start, hold, resume, complete or cancel a work order',
    path: '/work-orders/{id}/status',
    input: z.object({ status: z.enum(orderStatuses), note: input.text(input.MAX_NOTE_CHARS).optional() }),
    records: ['work_order', 'asset', 'request', 'incident'],
  },
  commentOnWorkOrder: {
    ...progress,
    summary: 'Comment on a work order, or correct a note of one’s own on its timeline',
    path: '/work-orders/{id}/comments',
    input: z.object({ note: input.note, corrects_id: input.id.optional() }),
    records: ['work_order'],
  },
  logHours: {
    ...progress,
    summary: 'Add a labour entry. One under zero takes off hours that were logged by mistake',
    path: '/work-orders/{id}/hours',
    input: z.object({
      hours: input
        .decimal({ places: 4, min: -MAX_HOURS_PER_ENTRY, max: MAX_HOURS_PER_ENTRY })
        .refine(
          (hours) => Math.abs(Number(hours)) >= MIN_HOURS_PER_ENTRY,
          refusedAs('too_low', { limit: MIN_HOURS_PER_ENTRY }),
        ),
      reason,
    }),
    records: ['work_order'],
  },
  takePart: {
    ...progress,
    summary: 'Use a part from stock, at its present cost',
    path: '/work-orders/{id}/parts',
    input: partAndQuantity,
    records: ['work_order', 'part'],
  },
  returnPart: {
    ...progress,
    summary: 'Return a used part to stock',
    path: '/work-orders/{id}/returns',
    input: partAndQuantity,
    records: ['work_order', 'part'],
  },
  answerStep: {
    ...progress,
    summary: 'Answer a checklist step, or with neither result nor value take the answer back',
    path: '/work-orders/{id}/steps',
    input: z.object({ step: stepKey, result: stepResult.optional(), value: readingValue.optional() }),
    records: ['work_order'],
  },
  addWorkOrderPhoto: orderPhotos.add,
  getWorkOrderPhoto: orderPhotos.get,
  removeWorkOrderPhoto: { ...orderPhotos.remove, permission: 'work_orders.manage' },
  addOrderEventPhoto: eventPhotos.add,
  getOrderEventPhoto: eventPhotos.get,
  listAssetHistory: {
    summary: 'List every work order on an asset, newest first. Technicians get no costs',
    method: 'GET',
    path: '/assets/{id}/history',
    permission: 'assets.read',
    input: z.object(input.paging),
    reply: reply.pageOf(assetHistoryEntry),
    records: ['work_order', 'asset'],
  },
  getAssetReadings: {
    summary: 'Read the readings that checklists have taken on an asset',
    method: 'GET',
    path: '/assets/{id}/readings',
    permission: 'assets.read',
    reply: z.object({ series: z.array(readingSeries) }),
    records: ['work_order'],
  },
} as const satisfies Endpoints;
