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

const organizationInput = z.object({
  name: input.line,
  timezone: input.timeZone,
  currency: currency.optional(),
  labour_rate: input.price.optional(),
});
/** Only managers are told the rate. */
export const ratedOrganization = organization.extend({ labour_rate: reply.decimal.optional() });

export const organizationEndpoints = {
  createOrganization: {
    summary: 'Create an organization, with the caller as its admin',
    method: 'POST',
    path: '/organizations',
    permission: 'account',
    input: organizationInput,
    reply: ratedOrganization,
    status: 201,
    records: ['organization', 'user'],
  },
  getOrganization: {
    summary: 'Read one’s organization',
    method: 'GET',
    path: '/organizations/{id}',
    permission: 'organization.read',
    reply: ratedOrganization,
    records: ['organization'],
  },
  editOrganization: {
    summary: 'Edit one’s organization',
    method: 'PATCH',
    path: '/organizations/{id}',
    permission: 'organization.manage',
    input: organizationInput.extend({ emergency_phone: input.phone }).partial(),
    reply: ratedOrganization,
    records: ['organization'],
  },
} as const satisfies Endpoints;
