import { z } from 'zod';
import { roles } from '../access/roles';
import type { Endpoints } from '../api/endpoint';
import * as reply from '../api/replies';
import * as input from '../api/inputs';
import { organization } from '../organizations/contract';
import { languages } from '../values/language';

const me = z.object({
  id: reply.id,
  name: z.string(),
  email: z.string(),
  phone: z.string(),
  language: z.enum(languages),
  role: z.enum(roles).nullable(),
  org_id: reply.id.nullable(),
  site_ids: z.array(reply.id),
  organization: organization.nullable(),
});
export type Me = z.output<typeof me>;

export const user = z.object({
  id: reply.id,
  org_id: reply.id,
  name: z.string(),
  phone: z.string(),
  role: z.enum(roles),
  site_ids: z.array(reply.id),
  active: z.boolean(),
  deleted: z.boolean(),
  // Only managers are told the rest.
  email: z.string().optional(),
  staff_number: z.string().optional(),
  labour_rate: reply.decimal.nullable().optional(),
  last_seen_at: reply.instant.nullable().optional(),
});
export type User = z.output<typeof user>;

const userInFull = user.extend({ pending_email: z.string().nullable().optional() });

export const siteIds = input.ids(1000);

export const userSorts = ['name', 'role'] as const;

export const userEndpoints = {
  getMe: {
    summary: 'Read the signed-in user',
    method: 'GET',
    path: '/me',
    permission: 'account',
    reply: me,
    records: ['user', 'organization'],
  },
  editMe: {
    summary: 'Edit one’s own profile',
    method: 'PATCH',
    path: '/me',
    permission: 'account',
    input: z.object({ name: input.line, phone: input.phone, language: z.enum(languages) }).partial(),
    reply: me,
    records: ['user'],
  },
  deleteMe: {
    summary:
      'Delete one’s account. Contact details and selfies go, and the organization keeps its work records',
    method: 'DELETE',
    path: '/me',
    permission: 'account',
    reply: reply.nothing,
    records: [],
  },
  listUsers: {
    summary: 'List the people that the caller may see, by name',
    method: 'GET',
    path: '/users',
    permission: 'users.read',
    input: z
      .object({ q: input.text(), role: input.anyOf(roles), site_id: input.id, active: input.flag })
      .partial()
      .extend({ ...input.sorting(userSorts), ...input.paging }),
    reply: reply.pageOf(user),
    records: ['user'],
  },
  getUser: {
    summary: 'Read a person',
    method: 'GET',
    path: '/users/{id}',
    permission: 'users.read',
    reply: userInFull,
    records: ['user'],
  },
  editUser: {
    summary: 'Edit, deactivate or reactivate a person. A new address counts once they confirm it by mail',
    method: 'PATCH',
    path: '/users/{id}',
    permission: 'users.manage',
    input: z
      .object({
        name: input.line,
        email: input.email,
        phone: input.phone,
        staff_number: input.text(40),
        role: z.enum(roles),
        site_ids: siteIds,
        labour_rate: input.price.nullable(),
        active: z.boolean(),
        /** Who takes over the work of someone being deactivated. */
        successor_id: input.id.nullable(),
      })
      .partial(),
    reply: userInFull,
    records: ['user', 'roster_entry', 'work_order', 'pm_plan'],
  },
  getHandover: {
    summary: 'Count the work that deactivating a person would hand over',
    method: 'GET',
    path: '/users/{id}/handover',
    permission: 'users.manage',
    reply: z.object({ user, shifts: z.number(), work_orders: z.number(), pm_plans: z.number() }),
    records: ['user', 'roster_entry', 'work_order', 'pm_plan'],
  },
  deleteUser: {
    summary: 'Delete the account of a deactivated person, who cannot sign in to do it',
    method: 'DELETE',
    path: '/users/{id}',
    permission: 'users.manage',
    reply: userInFull,
    records: ['user'],
  },
} as const satisfies Endpoints;
