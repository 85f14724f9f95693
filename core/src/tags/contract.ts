import type { Endpoints } from '../api/endpoint';

export const tagEndpoints = {} as const satisfies Endpoints;
