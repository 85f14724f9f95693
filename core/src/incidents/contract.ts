import { z } from 'zod';
import type { Endpoints } from '../api/endpoint';
import * as input from '../api/inputs';
import * as reply from '../api/replies';
import { photo, photoEndpoints } from '../photos/contract';
import { refusedAs } from '../problems/validation';
import { priorities, workOrder } from '../workOrders/records';
import { orderStatuses } from '../workOrders/transitions';
import { incidentCategories, incidentStatuses, severities } from './rules';
import { thread } from './thread';

/** What the reporter fills in. */
export const incidentForm = z.object({
  site_id: input.id,
  category: z.enum(incidentCategories),
  severity: z.enum(severities),
  description: input.note,
  location: input.text().optional(),
  asset_id: input.id.nullish(),
  checkpoint_id: input.id.nullish(),
});

const incidentInput = incidentForm
  .extend({
    ...input.stamp,
    /** The run's id, or the `client_id` of its start. */
    run_id: input.id.nullish(),
    lat: input.latitude.nullish(),
    lng: input.longitude.nullish(),
    accuracy_m: input.accuracy.nullish(),
    mocked: z.boolean().optional(),
  })
  .refine(({ lat, lng }) => lat != null || lng == null, refusedAs('required', undefined, 'lat'))
  .refine(({ lat, lng }) => lng != null || lat == null, refusedAs('required', undefined, 'lng'));

const listedIncident = z.object({
  id: reply.id,
  site_id: reply.id,
  reporter_id: reply.id,
  reporter_name: z.string(),
  run_id: reply.id.nullable(),
  checkpoint_id: reply.id.nullable(),
  checkpoint_name: z.string().nullable(),
  asset_id: reply.id.nullable(),
  asset_name: z.string().nullable(),
  category: z.enum(incidentCategories),
  severity: z.enum(severities),
  description: z.string(),
  location: z.string(),
  photo_paths: z.array(z.string()),
  lat: z.number().nullable(),
  lng: z.number().nullable(),
  accuracy_m: z.number().nullable(),
  at: reply.instant,
  received_at: reply.instant,
  flags: z.array(z.string()),
  status: z.enum(incidentStatuses),
  work_order_id: reply.id.nullable(),
});
export type ListedIncident = z.output<typeof listedIncident>;

const review = z.object({
  at: reply.instant,
  user_name: z.string(),
  status: z.enum(incidentStatuses).nullable(),
  work_order_number: z.number().nullable(),
  note: z.string().meta({ description: 'Unless it is an addition, empty for all but managers' }),
  addition: z.boolean().meta({ description: 'The reporter added the note to their report' }),
});
export type Review = z.output<typeof review>;

const incident = listedIncident.extend({
  work_order_number: z.number().nullable(),
  work_order_status: z.enum(orderStatuses).nullable(),
  photos: z.array(photo),
  reviews: z.array(review),
  thread,
});
export type Incident = z.output<typeof incident>;

const incidentFilters = z
  .object({
    q: input.text(),
    site_id: input.id,
    reporter_id: input.id,
    run_id: input.id,
    asset_id: input.id,
    status: input.anyOf(incidentStatuses),
    category: input.anyOf(incidentCategories),
    severity: input.anyOf(severities),
    /** Not closed. */
    open: input.flag,
    /** Still open after its latest repair was checked. */
    not_fixed: input.flag,
    /** Site-local dates, both included. */
    from: input.date,
    to: input.date,
  })
  .partial();
export type IncidentFilters = z.output<typeof incidentFilters>;

const photos = photoEndpoints('incident', { read: 'incidents.report', records: ['incident'] });

export const incidentSorts = ['time', 'severity', 'site', 'reporter', 'status'] as const;

export const incidentEndpoints = {
  listIncidents: {
    summary: 'List incidents, newest first',
    method: 'GET',
    path: '/incidents',
    permission: 'incidents.report',
    input: incidentFilters.extend({ ...input.sorting(incidentSorts, 'desc'), ...input.paging }),
    reply: reply.pageOf(listedIncident),
    records: ['incident'],
  },
  countIncidents: {
    summary: 'Count the incidents that are not closed, and the high and critical ones among them',
    method: 'GET',
    path: '/incident-counts',
    permission: 'incidents.manage',
    input: z.object({ site_id: input.id.optional() }),
    reply: z.object({ open: z.number(), serious: z.number() }),
    records: ['incident'],
  },
  getMyIncidents: {
    summary: 'Read one’s latest reports and, for a guard, the open hazards and faults, to keep on the device',
    method: 'GET',
    path: '/me/incidents',
    permission: 'incidents.report',
    reply: z.object({ items: z.array(incident) }),
    records: ['incident', 'user'],
  },
  getIncident: {
    summary: 'Read an incident',
    method: 'GET',
    path: '/incidents/{id}',
    permission: 'incidents.report',
    reply: incident,
    records: ['incident'],
  },
  reportIncident: {
    summary: 'Report an incident, hazard or fault',
    method: 'POST',
    path: '/incidents',
    permission: 'incidents.report',
    input: incidentInput,
    reply: incident,
    status: 201,
    records: ['incident'],
  },
  addToIncident: {
    summary: 'Add a correction or a later fact to one’s own report, which itself stays as it was written',
    method: 'POST',
    path: '/incidents/{id}/additions',
    permission: 'incidents.report',
    input: z.object({ ...input.stamp, note: input.note }),
    reply: incident,
    records: ['incident'],
  },
  reviewIncident: {
    summary: 'Change an incident’s status or add a review note. The report itself is never edited',
    method: 'PATCH',
    path: '/incidents/{id}',
    permission: 'incidents.manage',
    input: z.object({ status: z.enum(incidentStatuses), note: input.text(input.MAX_NOTE_CHARS) }).partial(),
    reply: incident,
    records: ['incident'],
  },
  orderIncidentRepair: {
    summary:
      'Create the work order for a hazard or fault, or the follow-up to a failed repair, or return the one that it has',
    method: 'POST',
    path: '/incidents/{id}/work-order',
    permission: 'incidents.manage',
    input: z.object({
      priority: z.enum(priorities).optional(),
      asset_id: input.id.nullish(),
      assignee_id: input.id.nullish(),
      due_date: input.date.nullish(),
    }),
    reply: workOrder,
    status: 201,
    records: ['incident', 'work_order', 'asset'],
  },
  verifyRepair: {
    summary:
      'Say whether a finished repair fixed the fault. Yes closes the incident, and no tells the managers',
    method: 'POST',
    path: '/incidents/{id}/verify',
    permission: 'patrols.walk',
    input: z.object({
      ...input.stamp,
      fixed: z.boolean(),
      /** The repair that was looked at. Unless given, the latest. */
      work_order_id: input.id.optional(),
      note: input.text(input.MAX_NOTE_CHARS).optional(),
    }),
    // Once it is closed, the rest is no longer a guard's to read.
    reply: listedIncident.pick({ id: true, status: true }),
    records: ['incident', 'work_order'],
  },
  getAssetFaults: {
    summary: 'Read the latest faults on an asset, each with its thread',
    method: 'GET',
    path: '/assets/{id}/faults',
    permission: 'assets.read',
    reply: z.object({
      faults: z.array(z.object({ id: reply.id, site_id: reply.id, title: z.string(), thread })),
    }),
    records: ['incident', 'work_order'],
  },
  addIncidentPhoto: photos.add,
  getIncidentPhoto: photos.get,
} as const satisfies Endpoints;
