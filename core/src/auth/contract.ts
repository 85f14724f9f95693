import { z } from 'zod';
import type { Endpoints } from '../api/endpoint';
import * as input from '../api/inputs';
import * as reply from '../api/replies';
import { refusedAs } from '../problems/validation';

export const MIN_PASSWORD_CHARS = 8;

const secret = input.verbatim(512).min(1);
const tokens = z.object({ access_token: z.string(), refresh_token: z.string() });
export type Tokens = z.output<typeof tokens>;

export const authEndpoints = {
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
} as const satisfies Endpoints;
