import type { Feature } from '../platform/feature';
import { write } from '../platform/http/handler';
import { createInvite } from './createInvite';

export const invites: Feature = {
  routes: { createInvite: write(createInvite) },
};
