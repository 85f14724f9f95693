import { z } from 'zod';
import { roles } from '../access/roles';
import type { Endpoints } from '../api/endpoint';
import * as input from '../api/inputs';
import * as reply from '../api/replies';
import { refusedAs } from '../problems/validation';
import { user } from '../users/contract';

export const MIN_PASSWORD_CHARS = 8;
export const LINK_MINUTES = 15;
export const signUpModes = ['open', 'invite'] as const;

export const secret = input.verbatim(512).min(1);
const tokens = z.object({ access_token: z.string(), refresh_token: z.string() });
export type Tokens = z.output<typeof tokens>;

export const authEndpoints = {
  describeServer: {
    summary: 'Tell a phone that this is a Keyround server, who may sign up, and how long selfies are kept',
    method: 'GET',
    path: '/server',
    permission: 'public',
    reply: z.object({
      product: z.literal('Keyround'),
      sign_up: z.enum(signUpModes),
      selfie_days: z.number(),
    }),
    records: [],
  },
  sendMagicLink: {
    summary: 'Mail a sign-in link and code',
    method: 'POST',
    path: '/auth/magic-link',
    permission: 'public',
    input: z.object({ email: input.email }),
    reply: reply.nothing,
    status: 202,
    records: [],
  },
  describeLink: {
    summary: 'Tell what a mailed token would do, without using it up',
    method: 'POST',
    path: '/auth/link',
    permission: 'public',
    input: z.object({ token: secret }),
    reply: z.object({
      purpose: z.enum(['sign_in', 'invite', 'address_change']),
      email: z.string(),
      invite: z
        .object({ organization_name: z.string(), sender_name: z.string(), role: z.enum(roles) })
        .optional(),
    }),
    records: [],
  },
  verifySignIn: {
    summary: 'Sign in with a mailed token, or with an address and its code',
    method: 'POST',
    path: '/auth/verify',
    permission: 'public',
    input: z
      .object({ token: secret, email: input.email, code: input.text(20) })
      .partial()
      .refine(({ token, email, code }) => token ?? (email && code), refusedAs('required', {}, 'code')),
    reply: tokens,
    records: [],
  },
  signIn: {
    summary: 'Sign in with a password',
    method: 'POST',
    path: '/auth/sign-in',
    permission: 'public',
    input: z.object({ email: input.email, password: secret }),
    reply: tokens,
    records: [],
  },
  refreshTokens: {
    summary: 'Trade a refresh token for new tokens',
    method: 'POST',
    path: '/auth/refresh',
    permission: 'public',
    input: z.object({ refresh_token: secret }),
    reply: tokens,
    records: [],
  },
  signOut: {
    summary: 'End the session that holds this refresh token',
    method: 'POST',
    path: '/auth/sign-out',
    permission: 'public',
    input: z.object({ refresh_token: secret }),
    reply: reply.nothing,
    records: [],
  },
  signOutEverywhere: {
    summary: 'End all of one’s sessions',
    method: 'POST',
    path: '/me/sign-out',
    permission: 'account',
    reply: reply.nothing,
    records: [],
  },
  signOutUser: {
    summary: 'End all of a person’s sessions, as when their phone is lost',
    method: 'POST',
    path: '/users/{id}/sign-out',
    permission: 'users.manage',
    reply: user,
    records: ['user'],
  },
  getSignInState: {
    summary: 'Read how one’s account is signed in to',
    method: 'GET',
    path: '/me/sign-in',
    permission: 'account',
    reply: z.object({ has_password: z.boolean(), needs_current_password: z.boolean(), sessions: z.number() }),
    records: ['user'],
  },
  setPassword: {
    summary: 'Set or change one’s password',
    method: 'PUT',
    path: '/me/password',
    permission: 'account',
    input: z.object({
      password: secret.min(MIN_PASSWORD_CHARS),
      current_password: input.verbatim(512).optional(),
    }),
    reply: reply.nothing,
    records: ['user'],
  },
  leaveOrganization: {
    summary:
      'Leave an organization that nobody else has joined, and carry on in a new account with these tokens',
    method: 'POST',
    path: '/me/leave',
    permission: 'account',
    reply: tokens,
    records: [],
  },
} as const satisfies Endpoints;
