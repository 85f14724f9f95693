import { z } from 'zod';
import type { Endpoints } from '../api/endpoint';
import * as input from '../api/inputs';
import * as reply from '../api/replies';
import { incidentEndpoints } from '../incidents/contract';
import { photoEndpoints } from '../photos/contract';
import { MAX_CATEGORIES } from './categories';
import { categoryInput, contactInput, ratingInput, replyInput, requestWords } from './inputs';
import { posterEndpoints } from './posterContract';
import { listedRequest, requestStatuses, serviceRequest } from './records';

const requestFields = requestWords.extend({ category: categoryInput, ...contactInput.shape });

const requestFilters = z
  .object({
    q: input.text(),
    site_id: input.id,
    work_order_id: input.id,
    status: input.anyOf(requestStatuses),
    category: input.text(),
    urgent: input.flag,
    /** Site-local dates, both included. */
    from: input.date,
    to: input.date,
  })
  .partial();
export type RequestFilters = z.output<typeof requestFilters>;

const categories = z.object({ names: z.array(z.string()) });
const triage = { method: 'POST', permission: 'requests.triage', reply: serviceRequest } as const;
const photos = photoEndpoints('request', { read: 'requests.submit', records: ['request'] });

export const requestSorts = ['triage', 'newest', 'place', 'rating', 'status'] as const;

export const requestEndpoints = {
  listRequests: {
    summary:
      'List requests: for managers urgent ones first and then the oldest, for occupants the newest first',
    method: 'GET',
    path: '/requests',
    permission: 'requests.submit',
    input: requestFilters.extend({
      ...input.sorting(requestSorts),
      /** Unless given, `triage` for a manager and `newest` for anyone else. */
      sort: z.enum(requestSorts).optional(),
      ...input.paging,
    }),
    reply: reply.pageOf(listedRequest),
    records: ['request'],
  },
  countRequests: {
    summary: 'Count the requests that wait for triage, the urgent among them, and those accepted',
    method: 'GET',
    path: '/request-counts',
    permission: 'requests.triage',
    input: z.object({ site_id: input.id.optional() }),
    reply: z.object({ submitted: z.number(), urgent: z.number(), accepted: z.number() }),
    records: ['request'],
  },
  getRequest: {
    summary: 'Read a request with its timeline',
    method: 'GET',
    path: '/requests/{id}',
    permission: 'requests.submit',
    reply: serviceRequest,
    records: ['request', 'work_order'],
  },
  submitRequest: {
    summary: 'Send a request or, as a manager, enter one for the occupant or contact who phoned',
    method: 'POST',
    path: '/requests',
    permission: 'requests.submit',
    input: requestFields.extend({
      site_id: input.id,
      requester_id: input.id.nullish(),
      label: input.text().optional().meta({ description: 'The qr_value of an asset at that site' }),
    }),
    reply: serviceRequest,
    status: 201,
    records: ['request'],
  },
  editRequest: {
    summary: 'Correct a request that still waits for triage',
    method: 'PATCH',
    path: '/requests/{id}',
    permission: 'requests.submit',
    input: requestFields.partial(),
    reply: serviceRequest,
    records: ['request'],
  },
  withdrawRequest: {
    summary: 'Take back one’s own request while it waits for triage',
    method: 'POST',
    path: '/requests/{id}/withdraw',
    permission: 'requests.withdraw',
    reply: serviceRequest,
    records: ['request'],
  },
  convertRequest: {
    ...triage,
    summary: 'Accept a request as a new work order. One that has an order keeps it',
    path: '/requests/{id}/convert',
    input: incidentEndpoints.orderIncidentRepair.input,
    records: ['request', 'work_order', 'asset'],
  },
  attachRequest: {
    ...triage,
    summary: 'Accept a request into a work order that is already open',
    path: '/requests/{id}/attach',
    input: z.object({ work_order_id: input.id }),
    records: ['request', 'work_order'],
  },
  rejectRequest: {
    ...triage,
    summary: 'Reject a request, with a reason that its sender reads',
    path: '/requests/{id}/reject',
    input: z.object({ reason: input.note }),
    records: ['request'],
  },
  replyToRequest: {
    summary: 'Write to the team, or as a manager to the sender, or correct such a message',
    method: 'POST',
    path: '/requests/{id}/replies',
    permission: 'requests.submit',
    input: replyInput,
    reply: serviceRequest,
    records: ['request'],
  },
  rateRequest: {
    summary: 'Rate one’s own resolved request, or change that rating within a week',
    method: 'POST',
    path: '/requests/{id}/feedback',
    permission: 'requests.rate',
    input: ratingInput,
    reply: serviceRequest,
    records: ['request'],
  },
  addRequestPhoto: photos.add,
  getRequestPhoto: photos.get,
  getRequestCategories: {
    summary: 'Read the categories that the request form offers',
    method: 'GET',
    path: '/request-categories',
    permission: 'requests.submit',
    reply: categories,
    records: ['organization'],
  },
  setRequestCategories: {
    summary: 'Replace those categories. Requests keep the one that they were sent with',
    method: 'PUT',
    path: '/request-categories',
    permission: 'organization.manage',
    input: z.object({ names: z.array(categoryInput).min(1).max(MAX_CATEGORIES) }),
    reply: categories,
    records: ['organization'],
  },
  ...posterEndpoints,
} as const satisfies Endpoints;
