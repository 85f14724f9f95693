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

const user = z.object({
  id: reply.id,
  name: z.string(),
  phone: z.string(),
  role: z.enum(roles),
  site_ids: z.array(reply.id),
  active: z.boolean(),
});
export type User = z.output<typeof user>;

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
  listUsers: {
    summary: 'List the people that the caller may see, by name',
    method: 'GET',
    path: '/users',
    permission: 'users.read',
    input: z
      .object({ q: input.text(), role: input.anyOf(roles), site_id: input.id, active: input.flag })
      .partial()
      .extend(input.paging),
    reply: reply.pageOf(user),
    records: ['user'],
  },
  getUser: {
    summary: 'Read a person',
    method: 'GET',
    path: '/users/{id}',
    permission: 'users.read',
    reply: user,
    records: ['user'],
  },
} as const satisfies Endpoints;
