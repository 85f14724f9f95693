import type { Endpoints } from '../api/endpoint';

export const requestEndpoints = {} as const satisfies Endpoints;
