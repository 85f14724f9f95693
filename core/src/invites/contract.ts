import { z } from 'zod';
import { roles } from '../access/roles';
import type { Endpoints } from '../api/endpoint';
import * as input from '../api/inputs';
import * as reply from '../api/replies';
import { refusedAs } from '../problems/validation';

const invite = z.object({
  id: reply.id,
  email: z.string(),
  role: z.enum(roles),
  site_ids: z.array(reply.id),
  expires_at: reply.instant,
});

export const inviteEndpoints = {
  createInvite: {
    summary: 'Invite someone by mail',
    method: 'POST',
    path: '/invites',
    permission: 'users.manage',
    input: z
      .object({ email: input.email, role: z.enum(roles), site_ids: input.ids(1000) })
      .refine(
        ({ role, site_ids }) => role === 'admin' || site_ids.length > 0,
        refusedAs('too_few', { limit: 1 }, 'site_ids'),
      ),
    reply: invite,
    status: 201,
    records: ['invite'],
  },
} as const satisfies Endpoints;
