import type { Endpoints } from '../api/endpoint';

export const pmPlanEndpoints = {} as const satisfies Endpoints;
