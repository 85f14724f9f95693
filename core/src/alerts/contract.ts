import type { Endpoints } from '../api/endpoint';

export const alertEndpoints = {} as const satisfies Endpoints;
