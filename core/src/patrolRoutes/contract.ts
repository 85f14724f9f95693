import type { Endpoints } from '../api/endpoint';

export const patrolRouteEndpoints = {} as const satisfies Endpoints;
