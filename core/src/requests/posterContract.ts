import { z } from 'zod';
import type { Endpoints } from '../api/endpoint';
import * as reply from '../api/replies';
import { photoEndpoints } from '../photos/contract';
import { categoryInput, contactInput, ratingInput, replyInput, requestWords } from './inputs';
import { followedRequest } from './records';

const poster = z.object({
  site_id: reply.id,
  url: z.string().nullable().meta({ description: 'What its QR code holds. Null while it is off' }),
});

const place = z.object({ kind: z.enum(['site', 'asset']), name: z.string() });
export type Place = z.output<typeof place>;

const ofSite = {
  path: '/sites/{id}/poster',
  permission: 'sites.manage',
  reply: poster,
  records: ['site'],
} as const;
const byLink = {
  method: 'POST',
  permission: 'public',
  reply: followedRequest.extend({ timezone: z.string() }),
  records: [],
} as const;
const photos = photoEndpoints('request', { read: 'requests.submit', records: [] });

/** Requests without an account. `code` is a poster's or an asset's `qr_value`; `token` is from the private link. */
export const posterEndpoints = {
  getPoster: { ...ofSite, summary: 'Read a site’s request poster', method: 'GET' },
  issuePoster: { ...ofSite, summary: 'Switch the poster on, unless it is on already', method: 'POST' },
  revokePoster: { ...ofSite, summary: 'Switch the poster off. Its code never works again', method: 'DELETE' },
  getOwnPlace: {
    summary: 'Find which of one’s own sites a poster or asset label is at',
    method: 'GET',
    path: '/request-places/{code}',
    permission: 'requests.submit',
    reply: place.extend({ site_id: reply.id }),
    records: ['site'],
  },
  getPublicPlace: {
    summary: 'Read the name of the site or asset that a code stands for, and the categories to choose from',
    method: 'GET',
    path: '/public/places/{code}',
    permission: 'public',
    reply: place.extend({ categories: z.array(z.string()) }),
    records: [],
  },
  submitPublicRequest: {
    summary: 'Send a request without an account, and get the token of its private link',
    method: 'POST',
    path: '/public/places/{code}/requests',
    permission: 'public',
    input: requestWords.extend({
      ...contactInput.shape,
      category: categoryInput.optional().meta({ description: 'Other, unless it is one of the place’s' }),
    }),
    reply: z.object({ token: z.string() }),
    status: 201,
    records: [],
  },
  getPublicRequest: {
    ...byLink,
    summary: 'Follow that request',
    method: 'GET',
    path: '/public/requests/{token}',
  },
  editPublicRequest: {
    ...byLink,
    summary: 'Correct that request while it waits for triage',
    method: 'PATCH',
    path: '/public/requests/{token}',
    input: requestWords.partial(),
  },
  withdrawPublicRequest: {
    ...byLink,
    summary: 'Take that request back while it waits for triage',
    path: '/public/requests/{token}/withdraw',
  },
  replyToPublicRequest: {
    ...byLink,
    summary: 'Write to the team about that request, or correct such a message',
    path: '/public/requests/{token}/replies',
    input: replyInput,
  },
  ratePublicRequest: {
    ...byLink,
    summary: 'Rate that request once it is resolved',
    path: '/public/requests/{token}/feedback',
    input: ratingInput,
  },
  addPublicRequestPhoto: { ...photos.add, ...byLink, path: '/public/requests/{token}/photos' },
  getPublicRequestPhoto: {
    ...photos.get,
    permission: 'public',
    path: '/public/requests/{token}/photos/{photo_id}',
  },
} as const satisfies Endpoints;
