import { z } from 'zod';
import * as reply from '../api/replies';
import { thread } from '../incidents/thread';
import { photo } from '../photos/contract';
import { step, stepResult } from './checklist';
import { orderStatuses } from './transitions';

export const priorities = ['low', 'medium', 'high', 'urgent'] as const;
export type Priority = (typeof priorities)[number];
export const orderSources = ['manual', 'pm', 'request', 'incident'] as const;

/** A work order as lists show it. */
export const orderSummary = z.object({
  id: reply.id,
  org_id: reply.id,
  number: z.number(),
  site_id: reply.id,
  asset_id: reply.id.nullable(),
  asset_code: z.string().nullable(),
  asset_name: z.string().nullable(),
  source: z.enum(orderSources),
  source_id: reply.id.nullable(),
  title: z.string(),
  description: z.string(),
  priority: z.enum(priorities),
  status: z.enum(orderStatuses),
  assignee_id: reply.id.nullable(),
  assignee_name: z.string().nullable(),
  due_at: reply.instant.nullable(),
  /** Set where `due_at` is the end of this day at the site. */
  due_date: reply.date.nullable(),
  overdue: z.boolean(),
  /** How many of its plan's earlier dates got no order. */
  skipped_dates: z.number(),
  labour_hours: reply.decimal,
  /** Until hours are logged, the rate that they would get. */
  labour_rate: reply.decimal,
  cost: reply.decimal,
  created_by: reply.id,
  created_at: reply.instant,
  completed_at: reply.instant.nullable(),
});
export type OrderSummary = z.output<typeof orderSummary>;

/** Where to go and whom to ask, from a request or incident that the order serves. */
const origin = z.object({
  source: z.enum(['request', 'incident']),
  id: reply.id,
  location: z.string(),
  contact_name: z.string(),
  contact_phone: z.string(),
  lat: z.number().nullish(),
  lng: z.number().nullish(),
  /** The timeline entry with its words and photos, where it joined an order that was already open. */
  event_id: reply.id.optional(),
});
export type Origin = z.output<typeof origin>;

const orderEvent = z.object({
  id: reply.id,
  work_order_id: reply.id,
  kind: z.enum([
    'created',
    'assigned',
    'unassigned',
    'in_progress',
    'on_hold',
    'done',
    'cancelled',
    'comment',
    'edited',
    'hours',
    'part',
    'step',
    'follow_up',
    'attached',
  ]),
  note: z.string(),
  detail: z
    .object({
      /** The assignee, part, step, follow-up order or attached request's place, as it was called then. */
      name: z.string(),
      /** Hours, a quantity or a reading. Negative for hours taken off and parts returned. */
      amount: reply.decimal,
      unit: z.string(),
      result: stepResult,
      fields: z.array(z.string()),
      /** The entry whose note this comment takes the place of. */
      corrects_id: reply.id,
    })
    .partial(),
  /** It reached the server after the order was closed. */
  after_close: z.boolean(),
  flags: z.array(z.enum(['received_late', 'clock_skew'])),
  user_id: reply.id.nullable(),
  user_name: z.string().nullable(),
  at: reply.instant,
  received_at: reply.instant,
  photos: z.array(photo),
});
export type OrderEvent = z.output<typeof orderEvent>;

const partUsage = z.object({
  id: reply.id,
  work_order_id: reply.id,
  part_id: reply.id,
  name: z.string(),
  unit: z.string(),
  qty: reply.decimal,
  unit_cost: reply.decimal,
});
export type PartUsage = z.output<typeof partUsage>;

export const workOrder = orderSummary.extend({
  /** An assignee may be no member of the site, and so have no other way to know these. */
  site_name: z.string(),
  timezone: z.string(),
  asset_location: z.string().nullable(),
  origins: z.array(origin),
  /** Of the incident that it comes from. */
  thread,
  checklist: z.array(step),
  parts: z.array(partUsage),
  events: z.array(orderEvent),
  photos: z.array(photo),
});
export type WorkOrder = z.output<typeof workOrder>;

export const assetHistoryEntry = orderSummary
  .pick({
    id: true,
    number: true,
    site_id: true,
    source: true,
    title: true,
    priority: true,
    status: true,
    assignee_id: true,
    assignee_name: true,
    due_at: true,
    created_at: true,
    completed_at: true,
  })
  .extend({
    completion_note: z.string().nullable(),
    /** For managers only. */
    cost: reply.decimal.optional(),
  });

export const readingSeries = z.object({
  label: z.string(),
  unit: z.string(),
  /** The limits of the newest reading. */
  min: reply.decimal.nullable(),
  max: reply.decimal.nullable(),
  /** Oldest first. */
  readings: z.array(z.object({ value: reply.decimal, within_limits: z.boolean(), at: reply.instant })),
});
export type ReadingSeries = z.output<typeof readingSeries>;

export const assignableRoles = ['technician', 'supervisor', 'admin'] as const;
