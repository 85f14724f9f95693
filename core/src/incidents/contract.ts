import type { Endpoints } from '../api/endpoint';

export const incidentEndpoints = {} as const satisfies Endpoints;
