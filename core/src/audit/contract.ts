import type { Endpoints } from '../api/endpoint';

export const auditEndpoints = {} as const satisfies Endpoints;
