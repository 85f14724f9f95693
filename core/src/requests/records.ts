import { z } from 'zod';
import * as reply from '../api/replies';
import { photo } from '../photos/contract';
import { DAY_MS, isBefore, plusMs, type Instant } from '../values/time';
import { orderStatuses } from '../workOrders/transitions';

export const requestStatuses = ['submitted', 'accepted', 'rejected', 'resolved', 'withdrawn'] as const;
export type RequestStatus = (typeof requestStatuses)[number];

export const suggestedPriority = ({ urgent }: { urgent: boolean }) => (urgent ? 'urgent' : 'medium');

export const MAX_RATING = 5;
/** These notify the site's supervisors. */
export const isPoorRating = (rating: number) => rating <= 2;

const DAYS_TO_CHANGE_RATING = 7;
export const isRatingFinal = ({ rated_at }: { rated_at: Instant | null }, now: Instant) =>
  rated_at ? !isBefore(now, plusMs(rated_at, DAYS_TO_CHANGE_RATING * DAY_MS)) : false;

const step = z.object({
  id: reply.id,
  kind: z.enum([
    'received',
    'accepted',
    'in_progress',
    'on_hold',
    'resolved',
    'rejected',
    'withdrawn',
    'returned',
    'team_reply',
    'requester_reply',
  ]),
  at: reply.instant,
  note: z.string(),
  user_name: z.string().nullable().meta({ description: 'Null for all but managers' }),
  corrects_id: reply.id.nullable().meta({ description: 'The message that this one replaces' }),
  correctable: z.boolean().meta({ description: 'Whether it is a message of the reader’s own' }),
});
export type RequestStep = z.output<typeof step>;

/** All that a request's sender may know of it. */
const sendersFields = z.object({
  category: z.string(),
  location: z.string(),
  description: z.string(),
  urgent: z.boolean(),
  status: z.enum(requestStatuses),
  progress: z
    .enum([...requestStatuses, 'in_progress', 'on_hold'])
    .meta({ description: 'The status, or where work has begun, how it stands' }),
  reject_reason: z.string().nullable(),
  rating: z.number().nullable(),
  feedback: z.string().nullable(),
  rated_at: reply.instant.nullable().meta({ description: 'When it was first rated' }),
  created_at: reply.instant,
  resolved_at: reply.instant.nullable(),
});

/** A request as its private link shows it. */
export const followedRequest = sendersFields.extend({ photos: z.array(photo), steps: z.array(step) });
export type FollowedRequest = z.output<typeof followedRequest>;

const similarRequest = z.object({
  id: reply.id,
  location: z.string(),
  description: z.string().meta({ description: 'Its opening words' }),
  created_at: reply.instant,
  work_order_id: reply.id.nullable(),
  work_order_number: z.number().nullable(),
});
export type SimilarRequest = z.output<typeof similarRequest>;

export const listedRequest = sendersFields.extend({
  id: reply.id,
  site_id: reply.id,
  channel: z.enum(['app', 'phone', 'poster']),
  requester_id: reply.id.nullable(),
  contact_name: z.string(),
  contact_phone: z.string(),
  asset_id: reply.id.nullable(),
  asset_name: z.string().nullable(),
  work_order_id: reply.id.nullable(),
  similar: z.array(similarRequest).meta({ description: 'For managers, while it waits for triage' }),
});
export type ListedRequest = z.output<typeof listedRequest>;

const servingOrder = z.object({
  number: z.number(),
  title: z.string(),
  status: z.enum(orderStatuses),
  assignee_name: z.string().nullable(),
});
export type ServingOrder = z.output<typeof servingOrder>;

export const serviceRequest = listedRequest.extend({
  ...followedRequest.shape,
  work_order: servingOrder.nullable().meta({ description: 'Null for all but managers' }),
});
export type ServiceRequest = z.output<typeof serviceRequest>;
