import type { Endpoints } from '../api/endpoint';

export const rosterEndpoints = {} as const satisfies Endpoints;
