import type { Endpoints } from '../api/endpoint';

export const partEndpoints = {} as const satisfies Endpoints;
