import { z } from 'zod';
import type { Endpoints } from '../api/endpoint';
import * as input from '../api/inputs';
import * as reply from '../api/replies';

export const alertStatuses = ['active', 'acknowledged', 'resolved'] as const;
export const alertWays = ['screen', 'push', 'mail'] as const;
export type AlertWay = (typeof alertWays)[number];

/** An SOS is never refused for a detail: one that makes no sense is left out. */
const ifSound = <Schema extends z.ZodType>(schema: Schema) => schema.optional().catch(undefined).optional();

const position = {
  lat: ifSound(input.latitude),
  lng: ifSound(input.longitude),
  accuracy_m: ifSound(input.accuracy),
  /** When the fix was taken, where that was before `at`. */
  located_at: ifSound(input.instant),
};

const person = z.object({ name: z.string(), phone: z.string() });

const alert = z.object({
  id: reply.id,
  user_id: reply.id,
  site_id: reply.id.nullable(),
  status: z.enum(alertStatuses),
  drill: z.boolean(),
  /** By the sender's clock. `raised_at` and `located_at` are put right for how far that is out. */
  at: reply.instant,
  raised_at: reply.instant,
  received_at: reply.instant,
  lat: z.number().nullable(),
  lng: z.number().nullable(),
  accuracy_m: z.number().nullable(),
  located_at: reply.instant.nullable(),
  safe_at: reply.instant.nullable(),
  ack_by: reply.id.nullable(),
  ack_at: reply.instant.nullable(),
  resolved_by: reply.id.nullable(),
  resolved_at: reply.instant.nullable(),
  sends: z.number(),
  sender: person,
  acknowledger: person.nullable(),
  resolver: person.nullable(),
  last_checkpoint: z.object({ name: z.string(), at: reply.instant }).nullable(),
});
export type Alert = z.output<typeof alert>;

const alertDetail = alert.extend({
  timeline: z.array(
    z.object({
      kind: z.enum(['raised', 'raised_again', 'located', 'safe', 'sent', 'acknowledged', 'resolved']),
      at: reply.instant,
      user_name: z.string().nullable(),
      note: z.string(),
    }),
  ),
  /** Each way by which each person was tried, and when it first worked. */
  reaches: z.array(
    z.object({
      user_id: reply.id,
      name: z.string(),
      way: z.enum(alertWays),
      reached_at: reply.instant.nullable(),
    }),
  ),
});
export type AlertDetail = z.output<typeof alertDetail>;

/** A site's duty phone has no name. An admin has no site. */
const contact = z.object({ site_id: reply.id.nullable(), name: z.string().nullable(), phone: z.string() });
export type Contact = z.output<typeof contact>;

const mySos = z.object({
  /** One's open alert, or else one that was resolved in the last hour. */
  alert: alert.nullable(),
  /** Whether there is another manager for that alert to go to. */
  has_responders: z.boolean(),
  /** The best to call come first. */
  contacts: z.array(contact),
  emergency_phone: z.string(),
});
export type MySos = z.output<typeof mySos>;

export const alertSorts = ['time', 'sender', 'site', 'acknowledger', 'answered_in', 'status'] as const;

export const alertEndpoints = {
  raiseAlert: {
    summary: 'Send an SOS. With one open already, this updates it, and makes it active again',
    method: 'POST',
    path: '/alerts',
    permission: 'alerts.raise',
    input: z.object({ ...input.stamp, site_id: ifSound(input.id), ...position }),
    reply: alertDetail,
    status: 201,
    records: ['alert'],
  },
  locateSos: {
    summary: 'Add a fresh position to one’s open SOS. With none open, nothing is stored',
    method: 'POST',
    path: '/me/sos/position',
    permission: 'alerts.raise',
    input: z.object({ ...input.stamp, ...position }),
    reply: mySos,
    records: ['alert'],
  },
  reportSafe: {
    summary: 'Add “I’m safe” to one’s open SOS. A manager still resolves it',
    method: 'POST',
    path: '/me/sos/safe',
    permission: 'alerts.raise',
    input: z.object(input.stamp),
    reply: mySos,
    records: ['alert'],
  },
  getMySos: {
    summary: 'Read one’s own SOS and the numbers to call, to keep on the device',
    method: 'GET',
    path: '/me/sos',
    permission: 'alerts.raise',
    reply: mySos,
    records: ['alert', 'site', 'user', 'organization'],
  },
  listAlerts: {
    summary: 'List alerts, newest first: one’s own, and for a manager those of their sites',
    method: 'GET',
    path: '/alerts',
    permission: 'alerts.raise',
    input: z
      .object({ status: input.anyOf(alertStatuses), site_id: input.id })
      .partial()
      .extend({ ...input.sorting(alertSorts, 'desc'), ...input.paging }),
    reply: reply.pageOf(alert),
    records: ['alert'],
  },
  getAlert: {
    summary: 'Read an alert with its timeline, and whom it reached',
    method: 'GET',
    path: '/alerts/{id}',
    permission: 'alerts.raise',
    reply: alertDetail,
    records: ['alert'],
  },
  markAlertShown: {
    summary: 'Record that an alert has appeared on one’s screen',
    method: 'POST',
    path: '/alerts/{id}/shown',
    permission: 'alerts.manage',
    reply: reply.nothing,
    records: [],
  },
  acknowledgeAlert: {
    summary: 'Acknowledge an alert, which stops its re-sends. The first to do so is the one recorded',
    method: 'POST',
    path: '/alerts/{id}/acknowledge',
    permission: 'alerts.manage',
    reply: alertDetail,
    records: ['alert'],
  },
  resolveAlert: {
    summary: 'Resolve an alert',
    method: 'POST',
    path: '/alerts/{id}/resolve',
    permission: 'alerts.manage',
    input: z.object({ note: input.text(input.MAX_NOTE_CHARS).optional() }),
    reply: alertDetail,
    records: ['alert'],
  },
  startDrill: {
    summary: 'Send a marked test alert to a site’s managers',
    method: 'POST',
    path: '/drills',
    permission: 'alerts.drill',
    input: z.object({ site_id: input.id }),
    reply: alertDetail,
    status: 201,
    records: ['alert'],
  },
  getSosReadiness: {
    summary: 'Read what would keep an SOS from reaching someone',
    method: 'GET',
    path: '/drills/readiness',
    permission: 'alerts.drill',
    reply: z.object({
      push_gateway: z.boolean(),
      has_emergency_phone: z.boolean(),
      sites: z.array(
        z.object({ id: reply.id, name: z.string(), has_supervisor: z.boolean(), has_phone: z.boolean() }),
      ),
      managers: z.array(z.object({ id: reply.id, name: z.string(), has_push_token: z.boolean() })),
    }),
    records: ['site', 'user', 'organization'],
  },
} as const satisfies Endpoints;
