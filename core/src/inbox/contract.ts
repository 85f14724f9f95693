import { z } from 'zod';
import type { Endpoints } from '../api/endpoint';
import * as input from '../api/inputs';
import { recordTypes } from '../api/recordTypes';
import * as reply from '../api/replies';
import { noticeKindNames } from './kinds';

const notice = z.object({
  id: reply.id,
  /** A newer server may name kinds that an installed app doesn't know, so a notice brings its own words. */
  kind: z.string(),
  title: z.string(),
  body: z.string(),
  tone: z.enum(['accent', 'good', 'warning', 'danger']),
  opens: z.object({ type: z.enum(recordTypes), id: reply.id }),
  site_id: reply.id.nullable(),
  created_at: reply.instant,
  read_at: reply.instant.nullable(),
});
export type Notice = z.output<typeof notice>;

const myInbox = z.object({
  /** Counted up to 1000. */
  unread: z.number(),
  muted: z.array(z.string()),
  /** Whether the server can reach a closed app, and so has a use for the device's push token. */
  push_gateway: z.boolean(),
});

export const inboxEndpoints = {
  listNotices: {
    summary: 'List one’s own notices, newest first, in the language asked for',
    method: 'GET',
    path: '/notices',
    permission: 'inbox.read',
    input: z.object({ unread: input.flag.optional(), ...input.paging }),
    reply: reply.pageOf(notice),
    records: ['notice'],
  },
  getMyInbox: {
    summary: 'Read one’s unread count and muted kinds',
    method: 'GET',
    path: '/me/inbox',
    permission: 'inbox.read',
    reply: myInbox,
    records: ['notice'],
  },
  markNoticesRead: {
    summary: 'Mark one’s notices as read: those about one record, or all',
    method: 'POST',
    path: '/notices/read',
    permission: 'inbox.read',
    input: z.object({ record_id: input.id.optional() }),
    reply: myInbox,
    records: ['notice'],
  },
  muteNotices: {
    summary: 'Mute or unmute a kind of notice',
    method: 'PATCH',
    path: '/me/inbox',
    permission: 'inbox.read',
    input: z.object({ kind: z.enum(noticeKindNames), muted: z.boolean() }),
    reply: myInbox,
    records: ['notice'],
  },
} as const satisfies Endpoints;
