import type { Endpoints } from '../api/endpoint';

export const inboxEndpoints = {} as const satisfies Endpoints;
