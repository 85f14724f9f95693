import { z } from 'zod';
import { roles } from '../access/roles';
import type { Endpoints } from '../api/endpoint';
import * as input from '../api/inputs';
import * as reply from '../api/replies';
import { secret } from '../auth/contract';
import { refusedAs } from '../problems/validation';
import { siteIds } from '../users/contract';
import { languages } from '../values/language';
import { MAX_ADDRESSES } from './addresses';

export const INVITE_DAYS = 7;

const invite = z.object({
  id: reply.id,
  email: z.string(),
  role: z.enum(roles),
  site_ids: z.array(reply.id),
  sender_name: z.string(),
  expires_at: reply.instant,
  expired: z.boolean(),
});
export type Invite = z.output<typeof invite>;

const offer = z.object({
  id: reply.id,
  organization_name: z.string(),
  sender_name: z.string(),
  role: z.enum(roles),
});
export type Offer = z.output<typeof offer>;

/** What an invite gives. `language` is the mail's, for a reader who has not chosen one; the sender's unless given. */
export const inviteTerms = z
  .object({ role: z.enum(roles), site_ids: siteIds, language: z.enum(languages).optional() })
  .refine(
    ({ role, site_ids }) => role === 'admin' || site_ids.length > 0,
    refusedAs('too_few', { limit: 1 }, 'site_ids'),
  );

export const inviteInput = inviteTerms.safeExtend({ email: input.email });

export const inviteEndpoints = {
  createInvite: {
    summary: 'Invite someone by mail, in place of any earlier invite to that address',
    method: 'POST',
    path: '/invites',
    permission: 'users.manage',
    input: inviteInput,
    reply: invite,
    status: 201,
    records: ['invite'],
  },
  createInvites: {
    summary: 'Invite several people on the same terms, passing over those who have joined',
    method: 'POST',
    path: '/invites/batch',
    permission: 'users.manage',
    input: inviteTerms.safeExtend({ emails: z.array(input.email).min(1).max(MAX_ADDRESSES) }),
    reply: z.object({ invited: z.number(), already_members: z.number() }),
    status: 201,
    records: ['invite'],
  },
  listInvites: {
    summary: 'List the invites that wait for an answer, by address',
    method: 'GET',
    path: '/invites',
    permission: 'users.manage',
    input: z.object({ q: input.text().optional(), ...input.paging }),
    reply: reply.pageOf(invite),
    records: ['invite'],
  },
  getInvite: {
    summary: 'Read an invite',
    method: 'GET',
    path: '/invites/{id}',
    permission: 'users.manage',
    reply: invite,
    records: ['invite'],
  },
  correctInvite: {
    summary: 'Change an invite’s address, role or sites, and mail it with a new link that replaces the old',
    method: 'PATCH',
    path: '/invites/{id}',
    permission: 'users.manage',
    input: z.object(inviteInput.shape).partial(),
    reply: invite,
    records: ['invite'],
  },
  resendInvite: {
    summary: 'Mail an invite again, with a new link that replaces the old',
    method: 'POST',
    path: '/invites/{id}/resend',
    permission: 'users.manage',
    reply: invite,
    records: ['invite'],
  },
  revokeInvite: {
    summary: 'Take an invite back',
    method: 'DELETE',
    path: '/invites/{id}',
    permission: 'users.manage',
    reply: reply.nothing,
    records: ['invite'],
  },
  getMyOffers: {
    summary: 'Read the invites to one’s address, and whether one may create an organization instead',
    method: 'GET',
    path: '/me/invites',
    permission: 'account',
    reply: z.object({ invites: z.array(offer), may_create_organization: z.boolean() }),
    records: ['invite'],
  },
  acceptInvite: {
    summary: 'Accept an invite to one’s address',
    method: 'POST',
    path: '/me/invites/{id}/accept',
    permission: 'account',
    reply: reply.nothing,
    records: ['user'],
  },
  declineInvite: {
    summary: 'Decline an invite to one’s address',
    method: 'POST',
    path: '/me/invites/{id}/decline',
    permission: 'account',
    reply: reply.nothing,
    records: ['invite'],
  },
  declineMailedInvite: {
    summary: 'Decline an invite by its token, without making an account',
    method: 'POST',
    path: '/invites/decline',
    permission: 'public',
    input: z.object({ token: secret }),
    reply: reply.nothing,
    records: [],
  },
} as const satisfies Endpoints;
