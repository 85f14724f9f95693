import type { Endpoints } from '../api/endpoint';

export const workOrderEndpoints = {} as const satisfies Endpoints;
