import type { Endpoints } from '../api/endpoint';

export const pushEndpoints = {} as const satisfies Endpoints;
