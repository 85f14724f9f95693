import { z } from 'zod';
import type { Endpoints } from '../api/endpoint';
import * as input from '../api/inputs';
import * as reply from '../api/replies';

export const MIN_RADIUS_M = 20;
export const MAX_RADIUS_M = 2000;

// No defaults here: a PATCH would apply them to the fields that it leaves out.
const siteInput = z.object({
  name: input.line,
  lat: input.latitude,
  lng: input.longitude,
  radius_m: z.int().min(MIN_RADIUS_M).max(MAX_RADIUS_M),
  selfie_required: z.boolean().optional(),
  timezone: input.timeZone.optional(),
  address_note: input.text(1000).optional(),
  duty_phone: input.phone.optional(),
});

export const site = z.object({
  id: reply.id,
  org_id: reply.id,
  name: z.string(),
  lat: z.number(),
  lng: z.number(),
  radius_m: z.number(),
  selfie_required: z.boolean(),
  timezone: z.string(),
  address_note: z.string(),
  duty_phone: z.string(),
  archived: z.boolean(),
});
export type Site = z.output<typeof site>;

export const siteSorts = ['name', 'timezone', 'radius_m'] as const;

export const siteEndpoints = {
  listSites: {
    summary: 'List one’s sites, by name',
    method: 'GET',
    path: '/sites',
    permission: 'sites.read',
    input: z.object({
      q: input.text().optional(),
      archived: input.flag.default(false),
      ...input.sorting(siteSorts),
      ...input.paging,
    }),
    reply: reply.pageOf(site),
    records: ['site'],
  },
  getMySites: {
    summary: 'Read all of one’s sites at once, archived ones too, to keep on the device',
    method: 'GET',
    path: '/me/sites',
    permission: 'sites.read',
    reply: z.object({
      sites: z.array(
        site.extend({
          left_at: reply.instant
            .nullish()
            .describe('Set on a site that one has been moved off, and has recent hours at.'),
        }),
      ),
    }),
    records: ['site', 'user'],
  },
  getSite: {
    summary: 'Read a site',
    method: 'GET',
    path: '/sites/{id}',
    permission: 'sites.read',
    reply: site,
    records: ['site'],
  },
  createSite: {
    summary: 'Create a site with its geofence',
    method: 'POST',
    path: '/sites',
    permission: 'sites.manage',
    input: siteInput,
    reply: site,
    status: 201,
    records: ['site'],
  },
  editSite: {
    summary: 'Edit, archive or restore a site',
    method: 'PATCH',
    path: '/sites/{id}',
    permission: 'sites.manage',
    input: siteInput.extend({ archived: z.boolean() }).partial(),
    reply: site,
    records: ['site'],
  },
} as const satisfies Endpoints;
