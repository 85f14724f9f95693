import { auth } from './auth/feature';
import { invites } from './invites/feature';
import { organizations } from './organizations/feature';
import type { Feature } from './platform/feature';
import { mailDelivery } from './platform/mail/queue';
import { sites } from './sites/feature';
import { users } from './users/feature';

/**
 * The features, lowest first. One imports only from those before it, and reaches those after it by events,
 * whose handlers also run in this order.
 */
export const createFeatures = (): Feature[] => [mailDelivery, organizations, sites, users, invites, auth];
