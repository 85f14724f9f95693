import { z } from 'zod';
import type { Endpoints } from '../api/endpoint';
import * as input from '../api/inputs';
import * as reply from '../api/replies';
import { refusedAs } from '../problems/validation';

const currency = z
  .string()
  .trim()
  .toUpperCase()
  .refine((code) => /^[A-Z]{3}$/.test(code), refusedAs('invalid_currency'));

export const organization = z.object({
  id: reply.id,
  name: z.string(),
  timezone: z.string(),
  currency: z.string(),
  emergency_phone: z.string(),
  created_at: reply.instant,
});

export const organizationEndpoints = {
  createOrganization: {
    summary: 'Create an organization, with the caller as its admin',
    method: 'POST',
    path: '/organizations',
    permission: 'account',
    input: z.object({ name: input.line, timezone: input.timeZone, currency: currency.optional() }),
    reply: organization,
    status: 201,
    records: ['organization', 'user'],
  },
} as const satisfies Endpoints;
