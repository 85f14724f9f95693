import type { Endpoints } from '../api/endpoint';

export const patrolEndpoints = {} as const satisfies Endpoints;
