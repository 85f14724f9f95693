import { z } from 'zod';
import type { Endpoints } from '../api/endpoint';
import * as input from '../api/inputs';
import * as reply from '../api/replies';
import { pushPlatforms } from './pushService';

export const pushEndpoints = {
  registerPushToken: {
    summary: 'Have pushes sent to this device for as long as it is signed in',
    method: 'PUT',
    path: '/me/push-token',
    permission: 'inbox.read',
    input: z.object({ platform: z.enum(pushPlatforms), token: input.text(600).min(1) }),
    reply: reply.nothing,
    records: [],
  },
} as const satisfies Endpoints;
