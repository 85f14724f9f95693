import type { Endpoints } from '../api/endpoint';

export const checkpointEndpoints = {} as const satisfies Endpoints;
